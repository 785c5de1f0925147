// Taking a quantity out of a place, where a container's stock includes its nested packages'.
import { minus, total } from "../quantities.js";
import { checkTracking, chooseLine, matchingLines, shortfallRefusal } from "./lines.js";

/** Takes up to `qtyBase` from the lines in turn. Gives `[{line, qtyBase}]`. */
export function spreadOver(lines, qtyBase) {
	const draws = [];
	let left = qtyBase;
	for (const line of lines) {
		if (left === 0) break;
		if (line.qtyBase === 0) continue;
		draws.push({ line, qtyBase: Math.min(left, line.qtyBase) });
		left = minus(left, draws.at(-1).qtyBase);
	}
	return draws;
}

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
	return { line, draws: spreadOver([line, ...others], qtyBase), shortfall: null };
}
