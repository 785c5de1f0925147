// Picking orders and receipts for tests. Each has its URL as `path`, and so has each of its lines.
import { addDays, dayAt, isoTime } from "../../rules/time.js";

let serial = 0;

export const inDays = (days) => addDays(dayAt(Date.now(), "UTC"), days);

export const minutesAgo = (minutes) => isoTime(Date.now() - minutes * 60_000);

/** A `minutesAgo` that counts from one moment, so that the spans between its times are exact. */
export function minutesBeforeNow() {
	const now = Date.now();
	return (minutes) => isoTime(now - minutes * 60_000);
}

async function createDocument(plant, route, prefix, lines) {
	const document = await plant.post(route, {
		number: `${prefix}-${++serial}`,
		lines: lines.map(([product, qtyBase, more]) => ({ productId: product.id, qtyBase, ...more })),
	});
	const path = `${route}/${document.id}`;
	const listed = document.lines.toSorted((a, b) => (a.position ?? 0) - (b.position ?? 0));
	return {
		...document,
		path,
		lines: listed.map((line) => ({ ...line, path: `${path}/lines/${line.id}` })),
	};
}

/** `lines` are `[product, qtyBase, fields?]`, and come back in the same order. */
export const pickOrderOf = (plant, lines) => createDocument(plant, "/pick-orders", "PO", lines);

/** As `pickOrderOf`. A line's target is the plant's shelf unless it names another. */
export const receiptOf = (plant, lines) =>
	createDocument(
		plant,
		"/receipts",
		"GR",
		lines.map(([product, qty, more]) => [
			product,
			qty,
			{ targetLocationId: plant.shelf.id, ...more },
		]),
	);
