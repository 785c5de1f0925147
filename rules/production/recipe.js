// An order's lines: its product's recipe scaled to the plan, or those that a supervisor listed.
//
// A line is `{productId, qtyBase, tolerancePct}`, and may add a `stage`, `strict`, `automatic` and
// `substitutes`. `qtyBase` has stock's three decimals, so a line keeps its `exactQty` beside it.
import Big from "big.js";
import { checkLargest, roundQty, toBaseQty } from "../quantities.js";
import { takesWholeNumbers } from "../units/table.js";
import { kgPerUnit, roundKg } from "../weights.js";

const DEFAULT_TOLERANCE_PCT = 2;
const LEAST_QTY = 0.001;

/** A product's first line goes by the product's id. Only its later stages have their own. */
export const lineIdOf = (line) => line.id ?? line.productId;

export const exactQtyOf = (line) => line.exactQty ?? line.qtyBase;

/** The products that may be used for these lines. */
export const productIdsIn = (lines = []) =>
	lines.flatMap(({ productId, substitutes }) => [productId, ...(substitutes ?? [])]);

export const takesProduct = (line, productId) => productIdsIn([line]).includes(productId);

/** Half a carton takes a whole one. A third that was scaled back up to a whole does not take two. */
export const wholeAbove = (qty) => new Big(qty).round(6).round(0, Big.roundUp).toNumber();

function sizedLine(line, product, needed) {
	const exactQty = new Big(needed).prec(12).toNumber();
	const isWhole = takesWholeNumbers(product);
	const qtyBase = isWhole
		? checkLargest(Math.max(wholeAbove(exactQty), 1))
		: Math.max(roundQty(exactQty), LEAST_QTY);
	const perUnit = kgPerUnit(product);
	const { id, stage, strict, automatic, substitutes } = line;
	return {
		...(id && { id }),
		productId: product.id,
		qtyBase,
		...(exactQty !== qtyBase && { exactQty }),
		...(perUnit && { targetKg: roundKg(new Big(isWhole ? qtyBase : exactQty).times(perUnit)) }),
		tolerancePct: line.tolerancePct ?? DEFAULT_TOLERANCE_PCT,
		...(stage && { stage }),
		...(strict && { strict }),
		...(automatic && { automatic }),
		...(substitutes?.length > 0 && { substitutes }),
	};
}

/** A line keeps the id that it came with, so that what was used for it stays with it. */
function withIds(lines) {
	const owners = new Map();
	for (const line of lines) {
		if (line.id?.startsWith(`${line.productId}-`) && !owners.has(line.id))
			owners.set(line.id, line);
	}
	const stages = new Map();
	return lines.map((line) => {
		if (owners.get(line.id) === line) return line;
		let stage = (stages.get(line.productId) ?? 0) + 1;
		while (owners.has(`${line.productId}-${stage}`)) stage++;
		stages.set(line.productId, stage);
		return { ...line, id: stage > 1 ? `${line.productId}-${stage}` : undefined };
	});
}

/** Lines that make `fromQty`, for `toQty`. */
export const scaledLines = (lines, fromQty, toQty, productOf) =>
	withIds(lines).map((line) => {
		const needed = new Big(exactQtyOf(line)).times(toQty).div(fromQty);
		return sizedLine(line, productOf(line.productId), needed);
	});

export const recipeLines = ({ recipe }, plannedQty, productOf) =>
	recipe ? scaledLines(recipe.components, recipe.perQty, plannedQty, productOf) : [];

/** The lines that a form or a request lists. One that came back unchanged keeps its exact quantity. */
export function listedLines(listed, earlier, productOf) {
	const before = new Map(earlier.map((line) => [lineIdOf(line), line]));
	return withIds(listed).map((line) => {
		const product = productOf(line.productId);
		const old = before.get(lineIdOf(line));
		if (old?.qtyBase === line.qtyBase) return sizedLine(line, product, exactQtyOf(old));
		const isWhole = takesWholeNumbers(product);
		return sizedLine(line, product, isWhole ? toBaseQty(product, line.qtyBase) : line.qtyBase);
	});
}
