// Registering at a work center, and moving its orders along, one or many at a time.
import * as z from "zod";
import { meIn, need, needInUse } from "../facts/view.js";
import { checkSerialsAreNew, producedStock, takeStep } from "../production/lifecycle.js";
import * as field from "../schemas/fields.js";
import { plural } from "../text.js";
import { amountText } from "../wording.js";
import { decideParts, defineAction, needsOfAll } from "./define.js";
import { nameIn, productIn } from "./words.js";

export const orderIn = (facts, { id }) => need(facts.orders, id, "Production order");

export const register = defineAction({
	kind: "register",
	path: "/registrations",
	role: "operator",
	status: 201,
	summary: "Register at a work center, which ends the previous registration",
	body: { workCenterId: field.id },
	changesBooks: false,
	answersWith: "me",
	needs: ({ body }) => ({ workCenters: [body.workCenterId], me: ["me"] }),
	describe: (facts, { body }) =>
		`Register at ${need(facts.workCenters, body.workCenterId, "Work center").name}`,
	decide(facts, { body: { workCenterId } }, actor) {
		needInUse(facts.workCenters, workCenterId, "Work center");
		// A supervisor who sends a colleague's queue stays where they are.
		const me = meIn(facts);
		return { records: { me: me.userId === actor.userId ? [{ ...me, workCenterId }] : [] } };
	},
});

const reason = { reason: field.note.nullish() };

const stepAction = (step, verb, differences) =>
	defineAction({
		kind: step,
		verb,
		path: `/production-orders/:id/${step}`,
		role: "operator",
		summary: `${verb} an order`,
		body: reason,
		document: "orders",
		changesBooks: false,
		needs: ({ params }) => ({ orders: [params.id], me: step === "accept" ? ["me"] : [] }),
		describe: (facts, { params }) => `${verb} ${nameIn(facts.orders, params.id)}`,
		decide(facts, { params, body }, actor) {
			const context = { ...actor, registeredAt: meIn(facts)?.workCenterId };
			return { records: { orders: [takeStep(orderIn(facts, params), step, body, context)] } };
		},
		...differences,
	});

export const acceptOrder = stepAction("accept", "Accept");
export const startOrder = stepAction("start", "Start");
export const pauseOrder = stepAction("pause", "Pause");
export const cancelOrder = stepAction("cancel", "Cancel", { role: "supervisor" });

const completion = {
	producedQty: field.quantity.nullish(),
	seenQty: field.quantity.nullish(),
	outputLocationId: field.id.nullish(),
	lot: field.optionalLabel,
	serials: field.listOf(field.label, 10_000).nullish(),
};

export const completeOrder = stepAction("complete", "Complete", {
	body: completion,
	changesBooks: true,
	movementTypes: { produce: "Produced" },
	needs({ params, body }, facts) {
		const { productId, workCenterId } = facts.orders.get(params.id) ?? {};
		return {
			orders: [params.id],
			products: [productId],
			workCenters: [workCenterId],
			locations: [body.outputLocationId],
			serials: productId ? (body.serials ?? []).map((serial) => ({ productId, serial })) : [],
		};
	},
	describe(facts, { params, body }) {
		const order = facts.orders.get(params.id);
		const qty = body.producedQty ?? body.seenQty;
		const made = order && qty ? ` with ${amountText(productIn(facts, order), qty)}` : "";
		return `Complete ${nameIn(facts.orders, params.id)}${made}`;
	},
	decide(facts, { params, body }, actor) {
		const before = orderIn(facts, params);
		if (body.outputLocationId) need(facts.locations, body.outputLocationId, "Location");
		const product = productIn(facts, before);
		const workCenter = need(facts.workCenters, before.workCenterId, "Work center");
		const order = takeStep(before, "complete", body, { ...actor, product, workCenter });
		checkSerialsAreNew(facts, product.id, order.serials);
		const movements = producedStock(order, product).map(({ qtyBase, expiry, ...to }) => ({
			type: "produce",
			product,
			qtyBase,
			expiry,
			to,
			ref: order.id,
			orderId: order.id,
		}));
		return { records: { orders: [order] }, movements };
	},
});

/** The definition of each step, by its name. */
export const ORDER_STEPS = {
	accept: acceptOrder,
	start: startOrder,
	pause: pauseOrder,
	complete: completeOrder,
	cancel: cancelOrder,
};

const stepOf = ({ body }, id) => ({
	definition: ORDER_STEPS[body.action],
	params: { id },
	body: body.action === "complete" ? (body.outputs?.[id] ?? {}) : { reason: body.reason },
});

const stepsOf = (action) => new Map(action.body.orderIds.map((id) => [id, stepOf(action, id)]));

export const stepOrders = defineAction({
	kind: "bulkStep",
	path: "/production-orders/bulk",
	role: "operator",
	summary: "Take one step on many orders, and list those that were skipped",
	body: {
		action: z.enum(["accept", "start", "pause", "complete"]),
		orderIds: field.listOf(field.id),
		outputs: z.record(field.id, z.strictObject(completion)).nullish(),
		...reason,
	},
	partIds: ({ body }) => body.orderIds,
	partOf: stepOf,
	needs: (action, facts) => needsOfAll(stepsOf(action).values(), facts),
	describe: (_facts, { body }) =>
		`${ORDER_STEPS[body.action].verb} ${plural(body.orderIds.length, "order")}`,
	decide: (facts, action, actor) => decideParts(facts, stepsOf(action), actor),
});
