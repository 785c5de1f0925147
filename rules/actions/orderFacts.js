// What the actions on an order's output have in common: the facts that they need, and their decision.
import { need, productsIn } from "../facts/view.js";
import { componentDatedEntries } from "../production/expiry.js";
import { isFinished, productIdOf } from "../production/order.js";
import { plannedLines } from "../production/plannedUse.js";
import { productIdsIn } from "../production/recipe.js";
import { earlierIdOf } from "../production/remainder.js";
import { storedEntries } from "../production/storing.js";
import { orderRefusals } from "../refusals/orders.js";
import * as field from "../schemas/fields.js";

export const orderIn = (facts, { id }) => need(facts.orders, id, "Production order");

/** A remainder that a device made offline never comes to be if colleagues had filled the plan. */
export const ON_AN_ORDER = { role: "operator", document: "orders", standInId: earlierIdOf };

/** A supervisor can change a released order's product while a device works on it offline. */
export const SEEN_PRODUCT = {
	seenProductId: field.id.nullish().describe("The order's product, as the worker saw it"),
};

export const withSeenProduct = (facts, { params, body }) => ({
	seenProductId: facts.orders.get(params.id)?.productId,
	...body,
});

/** The products that an order has put into stock. */
export const storedIdsOf = (order) =>
	order.outputs.filter(({ storedQty }) => storedQty > 0).map((entry) => productIdOf(order, entry));

/** The order with totals for its entries, unless it `isWhole` or a use can change their expiry. */
export function entryNeeds({ params, body }, facts, isWhole) {
	const order = facts.orders.get(params.id);
	return isWhole || (order && componentDatedEntries(facts, order).length > 0)
		? { wholeOrders: [params.id] }
		: { orderTotals: [{ id: params.id, entryId: body.id }] };
}

/** Every product that an order's lines are judged by. */
export const componentIdsOf = (order) => [
	...productIdsIn(order.components),
	...order.uses.map(({ productId }) => productId),
];

/**
 * An action that `stores` may use material as planned. One that `lowers` the output takes back
 * single entries. Any other needs only the order's totals, however long the order is.
 */
export function outputNeeds({ params, body }, facts, { stores, lowers } = {}) {
	const order = facts.orders.get(params.id);
	const isWhole = lowers || (body.producedQty != null && order?.storedQty > 0);
	const own = entryNeeds({ params, body }, facts, isWhole);
	if (!order) return own;
	const productId = productIdOf(order, body);
	const books = stores || isFinished(order);
	const lines = books ? plannedLines(order, body) : [];
	const stored = isWhole ? storedEntries(order) : [];
	const isStrict = stores && order.components.some(({ strict }) => strict);
	const judgesLines = isWhole || isStrict || lines.length > 0 || body.remainder;
	return {
		...own,
		products: [
			productId,
			order.productId,
			body.seenProductId,
			...(judgesLines ? componentIdsOf(order) : []),
			...order.outputs.map((entry) => entry.productId),
		],
		workCenters: books ? [order.workCenterId] : [],
		locations: [body.outputLocationId],
		containers: [body, ...stored].map(({ containerId }) => containerId),
		serials: (body.serials ?? []).map((serial) => ({ productId, serial })),
		stockAnywhere: [...lines.map((line) => line.productId), ...(lowers ? storedIdsOf(order) : [])],
		stock: stored.map(({ locationId, containerId }) => ({
			productId,
			locationId,
			containerId,
		})),
	};
}

/** The order that an action names, once its product and the place that it names hold. */
export function orderFor(facts, { params, body }) {
	const order = orderIn(facts, params);
	if (body.seenProductId && body.seenProductId !== order.productId) {
		const productOf = productsIn(facts);
		const seen = productOf(body.seenProductId);
		throw orderRefusals.orderProductChanged({ seen, product: productOf(order.productId) });
	}
	if (body.outputLocationId) need(facts.locations, body.outputLocationId, "Location");
	if (body.containerId) need(facts.containers, body.containerId, "Container");
	return order;
}
