// A double tap must not press what its first tap uncovered, such as a dialog's final button.

const WITHIN_MS = 350;
const WITHIN_POINTS = 24;
let last = {};

/** Whether a press is the second of a double tap, and has landed on another control. */
export function isStrayTap(event) {
	const { detail, timestamp, pageX, pageY } = event?.nativeEvent ?? {};
	const first = last;
	last = { control: event?.currentTarget, timestamp, pageX, pageY };
	if (last.control === first.control) return false;
	// A browser counts the taps itself.
	if (detail !== undefined) return detail === 2;
	const apart = Math.hypot(pageX - first.pageX, pageY - first.pageY);
	return timestamp - first.timestamp < WITHIN_MS && apart < WITHIN_POINTS;
}
