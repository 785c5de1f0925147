// What the actions on an order's output have in common: the facts that they need, and their decision.
import { need } from "../facts/view.js";
import { isFinished } from "../production/order.js";
import { plannedLines } from "../production/plannedUse.js";
import { productIdsIn } from "../production/recipe.js";
import { earlierIdOf } from "../production/remainder.js";
import { storedEntries } from "../production/storing.js";

export const orderIn = (facts, { id }) => need(facts.orders, id, "Production order");

/** A remainder that a device made offline never comes to be if colleagues had filled the plan. */
export const ON_AN_ORDER = { role: "operator", document: "orders", standInId: earlierIdOf };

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
	const own = isWhole
		? { wholeOrders: [params.id] }
		: { orderTotals: [{ id: params.id, entryId: body.id }] };
	if (!order) return own;
	const productId = body.productId ?? order.productId;
	const books = stores || isFinished(order);
	const lines = books ? plannedLines(order, body) : [];
	const stored = isWhole ? storedEntries(order) : [];
	const judgesLines = isWhole || lines.length > 0 || body.remainder;
	return {
		...own,
		products: [
			productId,
			order.productId,
			...(judgesLines ? componentIdsOf(order) : []),
			...order.outputs.map((entry) => entry.productId),
		],
		workCenters: books ? [order.workCenterId] : [],
		locations: [body.outputLocationId],
		containers: [body, ...stored].map(({ containerId }) => containerId),
		serials: (body.serials ?? []).map((serial) => ({ productId, serial })),
		stockAnywhere: lines.map((line) => line.productId),
		stock: stored.map(({ locationId, containerId }) => ({
			productId,
			locationId,
			containerId,
		})),
	};
}

/** The order that an action names, once the place that it names is known to exist. */
export function orderFor(facts, { params, body }) {
	const order = orderIn(facts, params);
	if (body.outputLocationId) need(facts.locations, body.outputLocationId, "Location");
	if (body.containerId) need(facts.containers, body.containerId, "Container");
	return order;
}
