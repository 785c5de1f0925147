// Whether an order's material is there, and how much of it has not been booked.
import { batchCount } from "../../../rules/production/batches.js";
import { inEffect, isFinished } from "../../../rules/production/order.js";
import { isShortForOutput, unusedForOutput } from "../../../rules/production/plannedUse.js";
import { productIdsIn } from "../../../rules/production/recipe.js";
import { amountUsed, remainingOf, shortComponents } from "../../../rules/production/targets.js";
import { plus, total } from "../../../rules/quantities.js";
import { isSuggestable } from "../../../rules/stock/lines.js";

/** The products that the order still needs more of than is in stock. Null when it needs nothing. */
export function productsLacking({ products, stockLines }, order, actor) {
	const productOf = (id) => products.get(id);
	const short = isFinished(order) ? [] : shortComponents(order, productOf);
	if (short.length === 0) return null;
	const inStock = (productId) => ({
		productId,
		qtyBase: total(
			stockLines.by("product", productId).filter((line) => isSuggestable(line, actor)),
		),
	});
	const needed = new Map();
	const lacking = new Set();
	for (const { line, productId, target, used } of short) {
		const product = productOf(productId);
		needed.set(product, (needed.get(product) ?? 0) + remainingOf(target, used));
		const there = amountUsed(productIdsIn([line]).map(inStock), product, productOf);
		if (there < needed.get(product)) lacking.add(product);
	}
	return [...lacking];
}

/**
 * What "use as planned" would book for these orders, as `items: [{product, qty}]`, and the `orderIds`
 * that it is worth offering for. Automatic lines are booked anyway.
 */
export function unusedMaterial(view, orders) {
	const quantities = new Map();
	const orderIds = new Set();
	for (const order of orders) {
		const lines = order.components.filter(({ automatic }) => !automatic);
		if (!lines.some((line) => isShortForOutput(view, order, line))) continue;
		orderIds.add(order.id);
		for (const line of lines) {
			const product = view.products.get(line.productId);
			quantities.set(
				product,
				plus(quantities.get(product) ?? 0, unusedForOutput(view, order, line)),
			);
		}
	}
	const items = [...quantities].map(([product, qty]) => ({ product, qty }));
	return { items: items.filter(({ qty }) => qty > 0), orderIds };
}

/** The batches that were begun and lack something, which an excess in another would hide in the total. */
export function batchesShort({ products }, order) {
	if (batchCount(order) === 1) return [];
	const begun = new Set(inEffect(order.uses).map(({ batch }) => batch));
	const isShort = (batch) =>
		shortComponents(order, (id) => products.get(id), batch).some(({ line }) => !line.automatic);
	return [...begun].filter((batch) => batch && isShort(batch));
}

/** What a decision could not take as planned, as rows for a SkippedDialog. */
export const notTakenIn = (view, { referred = [] }) =>
	referred.map(({ action: { params, body }, refusal }) => ({
		id: `${params.id} ${body.lineId}`,
		name: view.orders.get(params.id).number,
		message: `${refusal.message}. A supervisor has it on their list.`,
	}));
