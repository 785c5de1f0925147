// Taking a quantity out of a place, where a container's stock includes its nested packages'.
import { minus, total } from "./quantities.js";
import { checkTracking, chooseLine, matchingLines, shortfallRefusal } from "./stock.js";

/**
 * Splits `qtyBase` of one lot over the lines that hold it, the named place's own line first.
 * Gives `{line, draws: [{line, qtyBase}]}`. What the lines cannot cover is left on the first draw,
 * for the ledger to judge: a late action may already be part of a counted balance.
 */
export function planDraws(product, lines, wanted, qtyBase) {
	const line = chooseLine(product, lines, wanted);
	if (line.qtyBase > 0 || line.lot || line.serial) checkTracking(product, line, qtyBase);
	const others = matchingLines(lines, line).filter((other) => other !== line);
	const available = total([line, ...others]);
	const shortfall = () =>
		shortfallRefusal(product, { ...line, qtyBase: available }, qtyBase, wanted.seenQty);
	if (available < qtyBase) return { line, draws: [{ line, qtyBase }], shortfall };

	const draws = [];
	let left = qtyBase;
	for (const source of [line, ...others]) {
		if (left === 0) break;
		draws.push({ line: source, qtyBase: Math.min(left, source.qtyBase) });
		left = minus(left, draws.at(-1).qtyBase);
	}
	return { line, draws, shortfall: null };
}
