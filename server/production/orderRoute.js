// Declares a route that changes one order and moves no stock.
import { writeRoute } from "../http/routes.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { readRecord, requireRecord } from "../records/store.js";
import { ANSWER_WITH_ORDER } from "./entries.js";
import { orders, saveOrder } from "./orders.js";

/** `rule(order, request, context)` gives the changed order. */
export function orderRoute(app, { rule, ...route }) {
	writeRoute(app, {
		...route,
		role: "operator",
		async run(write, request) {
			const order = await readRecord(write, orders, request.params.id);
			await requireRecord(write, locations, request.body.outputLocationId);
			const product = await requireRecord(write, products, order.productId);
			return saveOrder(write, order, rule(order, request, { ...write, product }));
		},
		...ANSWER_WITH_ORDER,
	});
}
