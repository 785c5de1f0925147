// A line in which async jobs wait their turn.

export function oneAtATime() {
	let last = Promise.resolve();
	return (job) => {
		const result = last.then(job);
		last = result.catch(() => {});
		return result;
	};
}
