// A text field reports its whole content at each change. This works out the keys behind a change.
import { BACKSPACE } from "./keyReader.js";

const MOST_HELD = 2000;

/** Whether it is time to empty a hidden field. */
export const isFull = (text) => text.length > MOST_HELD;

/** `caret` is where the edit ended. An arrow key may have moved it into the older text. */
export function keysBetween(before, after, caret) {
	const grown = after.length - before.length;
	if (grown > 0 && after.startsWith(before)) return after.slice(before.length);
	if (grown > 0 && after.slice(0, caret - grown) + after.slice(caret) === before)
		return after.slice(caret - grown, caret);

	const most = Math.min(before.length, after.length);
	let head = 0;
	while (head < most && before[head] === after[head]) head++;
	let tail = 0;
	while (head + tail < most && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
	return after.slice(head, after.length - tail) || (grown < 0 ? BACKSPACE : "");
}

/**
 * Follows a hidden field, and gives the keys behind each change. A field ignores `clear()` when a
 * newer key has arrived, so only its next change shows whether it was emptied.
 */
export function hiddenFieldKeys() {
	let held = "";
	return (text, caret) => {
		const wasCleared = isFull(held) && text.length < held.length / 2;
		const keys = keysBetween(wasCleared ? "" : held, text, caret);
		held = text;
		return keys;
	};
}
