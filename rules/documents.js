// What picking orders and receipts share: a number, and lines that are worked one by one.
import { generalRefusals } from "./refusals/general.js";
import { warehouseRefusals } from "./refusals/warehouse.js";

const withId = (lines, lineId) => lines?.find(({ id }) => id === lineId);

/** A line that a document has, or once had. The document itself may be lost. */
export const knownLine = (document, lineId) =>
	withId(document?.lines, lineId) ?? withId(document?.removedLines, lineId);

/** An offline worker may still have a line that an edit removes, so the document remembers it. */
export function removedLinesOf(before, lines) {
	const kept = new Set(lines.map(({ id }) => id));
	const known = new Map(
		[...(before.removedLines ?? []), ...before.lines].map((line) => [line.id, line]),
	);
	return [...known.values()].filter(({ id }) => !kept.has(id));
}

/** The line to work on. Archiving a document withdraws it from the floor. */
export function lineOf(document, lineId) {
	const line = withId(document.lines, lineId);
	if (!line && knownLine(document, lineId)) throw warehouseRefusals.lineRemoved(document.number);
	if (!line) throw generalRefusals.notFound("Line");
	if (document.archived) throw generalRefusals.archived(document.number);
	return line;
}

/** The lines with this one changed, or added. */
export const linesWith = ({ lines }, changed) =>
	withId(lines, changed.id)
		? lines.map((line) => (line.id === changed.id ? changed : line))
		: [...lines, changed];

/** What a worker confirmed is never booked as another product. */
export function checkSameProduct(line, product, productOf) {
	if (line.productId === product.id) return;
	throw warehouseRefusals.otherProduct({ given: product.name, wanted: productOf(line).name });
}

/**
 * Finds the earlier line that each edited one stands for, so that work done or queued on it stays
 * with it: by id, or without one by `likeness`, and then by product. A line never changes product.
 * Gives `earlier`, in the order of `edited`, and the lines that were `dropped`.
 */
export function traceLines(before, edited, likeness) {
	const dropped = new Set(before);
	const earlier = edited.map(() => undefined);
	const tests = [
		(line, old) => line.id === old.id,
		(line, old) => !line.id && likeness(line, old),
		(line) => !line.id,
	];
	for (const fits of tests) {
		edited.forEach((line, index) => {
			earlier[index] ??= before.find(
				(old) => old.productId === line.productId && dropped.has(old) && fits(line, old),
			);
			dropped.delete(earlier[index]);
		});
	}
	return { earlier, dropped: [...dropped] };
}
