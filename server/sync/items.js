// Turns rows into the items of an answer, as far as it has room.
import { chunks } from "../db/batches.js";

const ROWS_AT_ONCE = 100;

/** The items of the first rows that fit in `room` bytes, or with `atLeastOne` of the first anyway. */
export async function itemsWithin(room, rows, toItems, { atLeastOne = false } = {}) {
	const items = [];
	let bytes = 0;
	for (const some of chunks(rows, ROWS_AT_ONCE)) {
		for (const item of await toItems(some)) {
			const size = Buffer.byteLength(JSON.stringify(item));
			if (bytes + size > room && !(atLeastOne && items.length === 0)) return { items, bytes };
			items.push(item);
			bytes += size;
		}
	}
	return { items, bytes };
}
