// Whether an order's material is there, and how much of it has not been booked.
import { batchCount } from "../../../rules/production/batches.js";
import { inEffect } from "../../../rules/production/order.js";
import { isShortForOutput, unusedForOutput } from "../../../rules/production/plannedUse.js";
import { materialNeeds } from "../../../rules/production/shortage.js";
import { shortComponents } from "../../../rules/production/targets.js";
import { plus } from "../../../rules/quantities.js";

/** The products that the order still needs more of than is in stock. Null when it needs nothing. */
export function productsLacking(view, order, actor) {
	const needs = materialNeeds(view, [order], actor);
	if (needs.length === 0) return null;
	return needs.filter(({ lacking }) => lacking.length > 0).map(({ product }) => product);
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
