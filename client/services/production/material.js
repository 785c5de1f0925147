// Whether an order's material is there, and how much of it has not been booked.
import { batchCount } from "../../../rules/production/batches.js";
import { firstToExpire } from "../../../rules/production/expiry.js";
import { inEffect } from "../../../rules/production/order.js";
import {
	isShortForOutput,
	takeAsPlanned,
	unusedForOutput,
} from "../../../rules/production/plannedUse.js";
import { materialNeeds } from "../../../rules/production/shortage.js";
import { shortComponents } from "../../../rules/production/targets.js";
import { plus } from "../../../rules/quantities.js";
import { outcomeOf } from "../../../rules/refusal.js";
import { shortages } from "../../../rules/reports/outlook.js";

/** All the cards on screen ask about the same tables, so the plant's stock is shared out once. */
let sharedOut = {};

function shortagesOnce(view, actor) {
	if (Object.keys(view).some((name) => view[name] !== sharedOut.view?.[name])) {
		const found = shortages(view, actor);
		const lacks = found.map(({ product, lacking }) => ({ product, orders: new Set(lacking) }));
		sharedOut = { view, lacks };
	}
	return sharedOut.lacks;
}

/**
 * Gives the products that are `short` even for this order alone, and those that are `promised` to
 * orders whose turn comes first. Null when it needs nothing.
 */
export function materialOf(view, order, actor) {
	const needs = materialNeeds(view, [order], actor);
	if (needs.length === 0) return null;
	const listed = view.orders.get(order.id);
	const products = (items) => items.map(({ product }) => product);
	return {
		short: products(needs.filter(({ lacking }) => lacking.length > 0)),
		promised: products(shortagesOnce(view, actor).filter(({ orders }) => orders.has(listed))),
	};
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

/** The order with its automatic lines booked, or with `useAsPlanned` all. They can shorten its expiry. */
export function withPlannedUses(view, order, actor, body = {}) {
	const preview = () => takeAsPlanned(view, order, body, { ...actor, entryId: "preview" });
	return outcomeOf(preview).value?.order ?? order;
}

/** The use whose lot expires first, with those that "Use as planned" would add. */
export const firstToExpireAsPlanned = (view, order, actor) =>
	firstToExpire(withPlannedUses(view, order, actor, { useAsPlanned: true }));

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
