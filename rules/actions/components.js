// Deducting components for an order, and undoing that.
import { linesAt, needPlace, placeNeeds } from "../facts/stock.js";
import { deductComponent, undoComponent } from "../production/components.js";
import * as field from "../schemas/fields.js";
import { placeOf } from "../stock/lines.js";
import { sameText } from "../text.js";
import { defineAction } from "./define.js";
import { orderIn } from "./orders.js";
import { goodsText, holderName, nameIn, productIn } from "./words.js";

const consumption = (order, entryId, product, place, qtyBase) => ({
	type: "consume",
	product,
	qtyBase,
	from: placeOf(place),
	ref: order.id,
	orderId: order.id,
	entryId,
});

export const deduct = defineAction({
	kind: "deduct",
	path: "/production-orders/:id/component-uses",
	role: "operator",
	summary: "Deduct a component, by quantity or by weight",
	body: {
		id: field.opId.optional(),
		...field.place,
		qty: field.quantity.nullish(),
		unitCode: field.name.nullish(),
		...field.weight,
		seenQty: field.quantity.nullish(),
	},
	document: "orders",
	movementTypes: { consume: "Consumed" },
	needs: ({ params, body }) => ({
		ordersWithEntry: [{ id: params.id, entryId: body.id }],
		...placeNeeds([body]),
	}),
	describe: (facts, { params, body }) =>
		`Deduct ${goodsText(productIn(facts, body), body)} from ${holderName(facts, body)} for ${nameIn(facts.orders, params.id)}`,
	decide(facts, { params, body }, actor) {
		const before = orderIn(facts, params);
		const { product } = needPlace(facts, body);
		const context = { ...actor, product, lines: linesAt(facts, body) };
		const { order, draws, shortfall } = deductComponent(before, body, context);
		const movements = draws.map(({ line, qtyBase }) => ({
			...consumption(order, actor.entryId, product, line, qtyBase),
			shortfall,
		}));
		return { records: { orders: [order] }, movements };
	},
});

export const undoDeduction = defineAction({
	kind: "undoDeduction",
	path: "/production-orders/:id/component-uses/:useId/reverse",
	role: "operator",
	summary: "Undo a deduction by a linked reversal",
	document: "orders",
	undoes: ({ params }) => [params.useId],
	needs: ({ params }, facts) => ({
		ordersWithEntry: [{ id: params.id, entryId: params.useId }],
		products: [
			facts.orders.get(params.id)?.uses?.find(({ id }) => sameText(id, params.useId))?.productId,
		],
	}),
	describe: (facts, { params }) => `Undo a deduction for ${nameIn(facts.orders, params.id)}`,
	decide(facts, { params }, actor) {
		const { order, use, returns } = undoComponent(orderIn(facts, params), params.useId, actor);
		// The material never left, so the reversal is dated like the mistake.
		const movements = returns.map((draw) => ({
			...consumption(order, use.id, productIn(facts, use), draw, -draw.qtyBase),
			at: use.at,
			datedLike: use.id,
		}));
		return { records: { orders: [order] }, movements };
	},
});
