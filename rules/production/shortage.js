// What orders still need, against the stock that may be used.
import { total } from "../quantities.js";
import { isSuggestable } from "../stock/lines.js";
import { takesWholeNumbers } from "../units/table.js";
import { isFinished } from "./order.js";
import { exactQtyOf, productIdsIn } from "./recipe.js";
import { amountUsed, remainingOf, shortComponents } from "./targets.js";

/** Sums keep a milligram of a tonne, and lose what floats add to tenths. */
const PARTS = 1e9;

/** A deduction changes one order, and the cards of all the others ask again. */
const knownNeeds = new WeakMap();

function remainingLines(order, productOf) {
	if (order.uses.length === 0) {
		const isWhole = (line) => takesWholeNumbers(productOf(line.productId));
		return order.components.map((line) => ({
			line,
			qty: isWhole(line) ? line.qtyBase : exactQtyOf(line),
		}));
	}
	return shortComponents(order, productOf).map(({ line, target, used }) => ({
		line,
		qty: remainingOf(target, used),
	}));
}

/** `{line, qty}` for each line that the order is short of. */
function stillNeeded(order, products) {
	if (knownNeeds.get(order)?.products !== products) {
		knownNeeds.set(order, { products, lines: remainingLines(order, (id) => products.get(id)) });
	}
	return knownNeeds.get(order).lines;
}

/** Gives `(line) => qty`: the usable stock of a line's product and its substitutes, in its unit. */
function stockForLines({ products, stockLines }, actor) {
	const productOf = (id) => products.get(id);
	const inStock = (productId) => ({
		productId,
		qtyBase: total(stockLines.by("product", productId).filter((one) => isSuggestable(one, actor))),
	});
	const known = new Map();
	return (line) => {
		const key = line.substitutes ? productIdsIn([line]).join() : line.productId;
		if (!known.has(key)) {
			const stock = productIdsIn([line]).map(inStock);
			known.set(key, amountUsed(stock, productOf(line.productId), productOf));
		}
		return known.get(key);
	};
}

/**
 * `{product, neededQty, stockQty, lacking}` for each product that these orders still need. Stock,
 * with a line's substitutes, goes to the orders in turn. `lacking` are those that it does not cover.
 */
export function materialNeeds(view, orders, actor) {
	const stockFor = stockForLines(view, actor);
	const needs = new Map();
	for (const order of orders.filter((one) => !isFinished(one))) {
		for (const { line, qty } of stillNeeded(order, view.products)) {
			const { productId } = line;
			if (!needs.has(productId)) {
				needs.set(productId, { product: view.products.get(productId), neededQty: 0, lacking: [] });
			}
			const need = needs.get(productId);
			const stockQty = stockFor(line);
			need.neededQty = Math.round((need.neededQty + qty) * PARTS) / PARTS;
			const isLacking = stockQty < need.neededQty;
			if (isLacking || need.lacking.length === 0) need.stockQty = stockQty;
			if (isLacking && need.lacking.at(-1) !== order) need.lacking.push(order);
		}
	}
	return [...needs.values()];
}
