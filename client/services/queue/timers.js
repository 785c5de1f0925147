// Timers by name, of which at most one each is set.

export function namedTimers() {
	const timers = new Map();
	let stopped = false;

	function cancel(name) {
		clearTimeout(timers.get(name));
		timers.delete(name);
	}

	return {
		cancel,
		has: (name) => timers.has(name),

		/** Does nothing while a timer of that name is set. */
		later(name, ms, job) {
			if (stopped || timers.has(name)) return;
			const run = () => {
				timers.delete(name);
				job();
			};
			timers.set(name, setTimeout(run, ms));
		},

		stop() {
			stopped = true;
			for (const name of [...timers.keys()]) cancel(name);
		},
	};
}
