// What picking orders and receipts share: a number, and lines that are worked one by one.
import { generalRefusals } from "./refusals/general.js";

/** The line to work on. Archiving a document withdraws it from the floor. */
export function lineOf(document, lineId) {
	const line = document.lines.find(({ id }) => id === lineId);
	if (!line) throw generalRefusals.notFound("Line");
	if (document.archived) throw generalRefusals.archived(document.number);
	return line;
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
