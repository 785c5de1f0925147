// Registering at a work center, and moving its orders along, one or many at a time.
import * as z from "zod";
import { meIn, need, needInUse } from "../facts/view.js";
import { cancel, complete } from "../production/finishing.js";
import { takeStep } from "../production/lifecycle.js";
import { withEntry } from "../production/order.js";
import { remainderIdOf, remainderNumber } from "../production/remainder.js";
import * as field from "../schemas/fields.js";
import { plural } from "../text.js";
import { amountText } from "../wording.js";
import { decideParts, defineAction, needsOfAll } from "./define.js";
import {
	ON_AN_ORDER,
	orderFor,
	orderIn,
	outputNeeds,
	SEEN_PRODUCT,
	withSeenProduct,
} from "./orderFacts.js";
import { outputDecision } from "./plannedUse.js";
import { nameIn, productIn } from "./words.js";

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
const entryId = { id: field.opId.optional() };

const stepAction = (step, verb, differences) =>
	defineAction({
		...ON_AN_ORDER,
		kind: step,
		verb,
		path: `/production-orders/:id/${step}`,
		summary: `${verb} an order`,
		body: reason,
		changesBooks: false,
		needs: ({ params }) => ({ orders: [params.id], me: step === "accept" ? ["me"] : [] }),
		describe: (facts, { params }) => `${verb} ${nameIn(facts.orders, params.id)}`,
		decide(facts, { params, body }, actor) {
			const context = { registeredAt: meIn(facts)?.workCenterId, ...actor };
			return { records: { orders: [takeStep(orderIn(facts, params), step, body, context)] } };
		},
		...differences,
	});

export const acceptOrder = stepAction("accept", "Accept");
export const startOrder = stepAction("start", "Start");
export const pauseOrder = stepAction("pause", "Pause");

const storage = {
	outputLocationId: field.id.nullish(),
	lot: field.optionalLabel,
	serials: field.serials,
	containerId: field.id.nullish(),
	expiry: field.day.nullish(),
};

const finishing = (rule) => ({
	changesBooks: true,
	needs: (action, facts) => outputNeeds(action, facts, { stores: true }),
	decide(facts, { params, body }, actor) {
		const decision = outputDecision(rule(facts, orderFor(facts, { params, body }), body, actor));
		return { ...decision, settles: body.replaces ? [{ params, entryId: body.replaces }] : [] };
	},
});

export const cancelOrder = stepAction("cancel", "Cancel", {
	...finishing(cancel),
	role: "supervisor",
	body: { ...reason, ...storage, ...entryId },
});

const completion = {
	producedQty: field.quantity.nullish(),
	seenQty: field.quantity.nullish(),
	...storage,
	useAsPlanned: z.boolean().nullish().describe("Books what is still unused of each line"),
	remainder: z.boolean().nullish().describe("Releases an order for what is short of the plan"),
	replaces: field.opId.nullish().describe("The id of a refused Complete that this one settles"),
	...SEEN_PRODUCT,
};

export const completeOrder = stepAction("complete", "Complete", {
	...finishing(complete),
	body: { ...completion, ...entryId },
	withSeen: withSeenProduct,
	needs(action, facts) {
		const needs = outputNeeds(action, facts, { stores: true });
		const order = action.body.remainder && facts.orders.get(action.params.id);
		if (!order) return needs;
		return {
			...needs,
			orders: [remainderIdOf(order)],
			ordersByNumber: [remainderNumber(facts, order)],
		};
	},
	describe(facts, { params, body }) {
		const order = facts.orders.get(params.id);
		const qty = body.producedQty ?? body.seenQty;
		const productId = body.seenProductId ?? order?.productId;
		const made = order && qty ? ` with ${amountText(productIn(facts, { productId }), qty)}` : "";
		return `Complete ${nameIn(facts.orders, params.id)}${made}`;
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
		...entryId,
	},
	withSeen(facts, action) {
		const { body } = action;
		if (body.action !== "complete") return body;
		const outputs = body.orderIds.map((id) => [id, withSeenProduct(facts, stepOf(action, id))]);
		return { ...body, outputs: Object.fromEntries(outputs) };
	},
	partIds: ({ body }) => body.orderIds,
	partOf: stepOf,
	needs: (action, facts) => needsOfAll(stepsOf(action).values(), facts),
	describe: (_facts, { body }) =>
		`${ORDER_STEPS[body.action].verb} ${plural(body.orderIds.length, "order")}`,
	decide: (facts, action, actor) => decideParts(facts, stepsOf(action), actor),
});

export const noteOrder = defineAction({
	...ON_AN_ORDER,
	kind: "noteOrder",
	path: "/production-orders/:id/notes",
	summary: "Leave a note on an order, for whoever works on it next",
	body: { text: field.note.min(1, "is required") },
	changesBooks: false,
	needs: ({ params }) => ({ orders: [params.id] }),
	describe: (facts, { params }) => `Leave a note on ${nameIn(facts.orders, params.id)}`,
	decide(facts, { params, body: { text } }, actor) {
		const order = withEntry(orderIn(facts, params), "events", { step: "note", text }, actor);
		return { records: { orders: [order] } };
	},
});
