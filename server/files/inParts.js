// Long work in short parts, with a turn for every other request in between.
import { setImmediate as otherRequests } from "node:timers/promises";

export const PART_ROWS = 500;

/** Saving holds the write lock anyway, and larger parts give it back sooner. */
export const SAVED_ROWS = 5000;

/** The slices of a list or a text, one after another. */
export async function* inParts(items, size = PART_ROWS) {
	for (let start = 0; start < items.length; start += size) {
		yield items.slice(start, start + size);
		await otherRequests();
	}
}
