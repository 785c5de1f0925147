// What orders still need, against the stock that may be used.
import Big from "big.js";
import { total } from "../quantities.js";
import { isSuggestable } from "../stock/lines.js";
import { isFinished } from "./order.js";
import { productIdsIn } from "./recipe.js";
import { amountUsed, remainingOf, shortComponents } from "./targets.js";

/**
 * `{product, neededQty, stockQty, lacking}` for each product that these orders still need. Stock,
 * with a line's substitutes, goes to the orders in turn. `lacking` are those that it does not cover.
 */
export function materialNeeds({ products, stockLines }, orders, actor) {
	const productOf = (id) => products.get(id);
	const usable = new Map();
	function inStock(productId) {
		if (!usable.has(productId)) {
			const lines = stockLines.by("product", productId);
			usable.set(productId, total(lines.filter((line) => isSuggestable(line, actor))));
		}
		return { productId, qtyBase: usable.get(productId) };
	}
	const needs = new Map();
	for (const order of orders.filter((one) => !isFinished(one))) {
		for (const { line, productId, target, used } of shortComponents(order, productOf)) {
			const product = productOf(productId);
			if (!needs.has(productId)) needs.set(productId, { product, neededQty: 0, lacking: [] });
			const need = needs.get(productId);
			const stockQty = amountUsed(productIdsIn([line]).map(inStock), product, productOf);
			need.neededQty = new Big(need.neededQty).plus(remainingOf(target, used)).toNumber();
			const isLacking = stockQty < need.neededQty;
			if (isLacking || need.lacking.length === 0) need.stockQty = stockQty;
			if (isLacking && need.lacking.at(-1) !== order) need.lacking.push(order);
		}
	}
	return [...needs.values()];
}
