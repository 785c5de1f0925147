// Follows goods through the orders that used them, or back through those that made them.
import { flowsOf, goodsOfOrders, isLink, keyOf } from "./flows.js";

/** Each way crosses an order from one side of it to the other. */
export const DOWNSTREAM = { into: "consume", outOf: "produce" };
export const UPSTREAM = { into: "produce", outOf: "consume" };

/**
 * Gives the `nodes`, each goods once with its `level` and `flows`, and what lies `beyond` each order
 * on the way. A lot that was reworked into itself ends there, and so does what has no lot.
 */
export async function follow(scope, roots, way) {
	const nodes = [];
	const beyond = new Map();
	const seen = new Set(roots.map(keyOf));
	let next = roots;
	for (let level = 0; next.length > 0; level++) {
		const flows = await flowsOf(scope, next, { byUser: way === DOWNSTREAM });
		const reached = next.map((goods) => ({
			...goods,
			level,
			flows: flows.get(keyOf(goods)) ?? [],
		}));
		const orderIds = reached
			.flatMap((node) => node.flows)
			.filter((flow) => flow.type === way.into && isLink(flow) && !beyond.has(flow.documentId))
			.map(({ documentId }) => documentId);
		for (const node of reached) nodes.push(node);

		next = [];
		for (const [orderId, found] of await goodsOfOrders(scope, orderIds, way.outOf)) {
			beyond.set(orderId, found);
			for (const { productId, lot, serial } of found) {
				const goods = { productId, lot, serial };
				if ((lot || serial) && !seen.has(keyOf(goods))) next.push(goods);
				seen.add(keyOf(goods));
			}
		}
	}
	return { nodes, beyond };
}
