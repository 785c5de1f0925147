// The app's process: its tasks and timers, which end with it, and a list of what it threw.

const FRAME_MS = 16;

export function appProcess() {
	const timers = new Map();
	let lastTimerId = 0;
	let tasksDue = 0;

	const app = {
		/** The app's `globalThis`. */
		global: null,
		errors: [],
		stopped: false,
		onStop: [() => timers.forEach(({ timeout }) => clearTimeout(timeout))],

		run(job) {
			try {
				if (!app.stopped) job();
			} catch (error) {
				app.errors.push(String(error?.stack ?? error));
			}
		},

		/** What the native side does or reports comes as a later task, in order. */
		later(job) {
			tasksDue++;
			setImmediate(() => {
				tasksDue--;
				app.run(job);
			});
		},

		emit: (name, body) => app.later(() => app.global.__rctDeviceEventEmitter.emit(name, body)),

		/** Whether it has work that waits for nothing but its turn, or for the next frame. */
		isBusy: () => tasksDue > 0 || [...timers.values()].some(({ isImminent }) => isImminent),

		stop() {
			app.stopped = true;
			for (const end of app.onStop) end();
		},
	};

	// An animation asks for frame after frame, and nobody waits for it to end.
	let inImminentTimer = false;

	function startTimer(job, ms, repeats) {
		const id = ++lastTimerId;
		const isImminent = !repeats && !inImminentTimer && !(ms > FRAME_MS);
		function fire() {
			if (!repeats) timers.delete(id);
			inImminentTimer = !(ms > FRAME_MS);
			app.run(job);
			inImminentTimer = false;
		}
		if (app.stopped) return id;
		timers.set(id, { isImminent, timeout: (repeats ? setInterval : setTimeout)(fire, ms) });
		return id;
	}

	function clearTimer(id) {
		clearTimeout(timers.get(id)?.timeout);
		timers.delete(id);
	}

	app.timers = {
		setTimeout: (job, ms, ...args) => startTimer(() => job(...args), ms, false),
		setInterval: (job, ms, ...args) => startTimer(() => job(...args), ms, true),
		requestAnimationFrame: (job) => startTimer(() => job(performance.now()), FRAME_MS, false),
		clearTimeout: clearTimer,
		clearInterval: clearTimer,
		cancelAnimationFrame: clearTimer,
	};
	return app;
}
