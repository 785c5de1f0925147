// Holds work back until the next frame is on screen.

/** Gives a function that calls the job off. */
export function afterPaint(job) {
	let timer;
	const frame = requestAnimationFrame(() => (timer = setTimeout(job)));
	return () => {
		cancelAnimationFrame(frame);
		clearTimeout(timer);
	};
}
