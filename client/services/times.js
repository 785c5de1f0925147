// How moments and spans read on screen.

const two = (number) => String(number).padStart(2, "0");

/** "14:05" today, and "3 Jan, 14:05" on another day, in the device's own format. */
export function momentText(at, now = Date.now()) {
	const date = new Date(at);
	const time = date.toLocaleTimeString(undefined, { hour: "2-digit", minute: "2-digit" });
	if (date.toDateString() === new Date(now).toDateString()) return time;
	return `${date.toLocaleDateString(undefined, { day: "numeric", month: "short" })}, ${time}`;
}

/** "1:05:09". */
export function spanText(ms) {
	const seconds = Math.floor(ms / 1000);
	return `${Math.floor(seconds / 3600)}:${two(Math.floor(seconds / 60) % 60)}:${two(seconds % 60)}`;
}
