// Deducting components, and undoing a deduction.
import { deductComponent, undoComponent } from "../../rules/production/components.js";
import * as field from "../../rules/schemas/fields.js";
import { placeOf } from "../../rules/stock/lines.js";
import { writeRoute } from "../http/routes.js";
import { products } from "../records/products.js";
import { requireRecord } from "../records/store.js";
import { bookMovements } from "../stock/ledger.js";
import { loadPlace } from "../stock/places.js";
import { ANSWER_WITH_ORDER, withOneEntry } from "./entries.js";
import { orders, saveOrder } from "./orders.js";

const consumption = (order, entryId, product, place, qtyBase) => ({
	type: "consume",
	product,
	qtyBase,
	from: placeOf(place),
	ref: order.id,
	orderId: order.id,
	entryId,
});

const readOrder = async (write, id, useId) =>
	withOneEntry(write, await requireRecord(write, orders, id), useId);

async function deduct(write, { params, body }) {
	const before = await readOrder(write, params.id, write.entryId);
	const { product, lines } = await loadPlace(write, body);
	const { order, draws, shortfall } = deductComponent(before, body, { product, lines, ...write });
	const movements = draws.map(({ line, qtyBase }) => ({
		shortfall,
		...consumption(order, write.entryId, product, line, qtyBase),
	}));
	await bookMovements(write, movements);
	return saveOrder(write, before, order);
}

async function undo(write, { params }) {
	const before = await readOrder(write, params.id, params.useId);
	const { order, use, returns } = undoComponent(before, params.useId, write);
	const product = await requireRecord(write, products, use.productId);
	// The material never left, so the reversal is dated like the mistake.
	const movements = returns.map((draw) => ({
		...consumption(order, use.id, product, draw, -draw.qtyBase),
		at: use.at,
	}));
	await bookMovements(write, movements);
	return saveOrder(write, before, order);
}

export function componentRoutes(app) {
	const onOrder = { role: "operator", ...ANSWER_WITH_ORDER };

	writeRoute(app, {
		...onOrder,
		path: "/production-orders/:id/component-uses",
		summary: "Deduct a component, by quantity or by weight",
		body: {
			id: field.opId.optional(),
			...field.place,
			qty: field.quantity.nullish(),
			unitCode: field.name.nullish(),
			...field.weight,
			seenQty: field.quantity.nullish(),
		},
		run: deduct,
	});

	writeRoute(app, {
		...onOrder,
		path: "/production-orders/:id/component-uses/:useId/reverse",
		summary: "Undo a deduction by a linked reversal",
		run: undo,
	});
}
