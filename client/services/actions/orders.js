// Registering at a work center, and moving its orders along, one or many at a time.
import { producedStock, takeStep } from "../../../rules/production/lifecycle.js";
import { refusalOf } from "../../../rules/refusal.js";
import { stockRefusals } from "../../../rules/refusals/stock.js";
import { fold, plural } from "../../../rules/text.js";
import { STEP_LABELS } from "../../constants/orderStates.js";
import { moveStock } from "../../../rules/facts/stock.js";
import { meIn, need } from "../../../rules/facts/view.js";

export const orderIn = (view, orderId) => need(view.orders, orderId, "Order");

/** The frozen form of an action on one order. `label` gets the order. */
export function onOrder(view, orderId, { route, body = {}, label, touches = [], params }) {
	return {
		path: `/production-orders/${orderId}/${route}`,
		body,
		params: { orderId, ...params },
		label: label(orderIn(view, orderId)),
		touches: [orderId, ...touches],
	};
}

/** What the rules need to know beside the order. */
export function orderContext(view, order, context) {
	return {
		...context,
		registeredAt: context.workCenterId,
		product: need(view.products, order.productId, "Product"),
		workCenter: need(view.workCenters, order.workCenterId, "Work center"),
	};
}

export function checkSerialsAreNew(view, productId, serials) {
	const held = new Set(view.stockLines.by("product", productId).map(({ serial }) => fold(serial)));
	const twice = serials.find((serial) => held.has(fold(serial)));
	if (twice) throw stockRefusals.serialInStock(twice);
}

function applyStep(draft, orderId, step, body, actor) {
	const before = orderIn(draft, orderId);
	const context = orderContext(draft, before, actor);
	const order = takeStep(before, step, body, context);
	if (step === "complete") {
		const { product, at } = context;
		if (order.serials.length > 0) checkSerialsAreNew(draft, product.id, order.serials);
		for (const { qtyBase, expiry, ...to } of producedStock(order, product)) {
			moveStock(draft, { product, qtyBase, to, expiry, at });
		}
	}
	draft.put("orders", order);
}

/** Takes a step on each order that allows it. Gives the others as `{id, refusal}`. */
export function applyBulkStep(draft, { action, orderIds, outputs, reason }, actor) {
	return orderIds.flatMap((id) => {
		const refusal = refusalOf(() =>
			applyStep(draft, id, action, outputs?.[id] ?? { reason }, actor),
		);
		return refusal ? { id, refusal } : [];
	});
}

const needsRegistration = (step) => (step === "accept" ? ["registration"] : []);

export const orderActions = {
	register: {
		role: "operator",
		create: (view, { workCenterId }) => ({
			path: "/registrations",
			body: { workCenterId },
			label: `Register at ${need(view.workCenters, workCenterId, "Work center").name}`,
			touches: ["registration"],
		}),
		apply(draft, { body, originalUserId }) {
			if (!originalUserId) draft.put("me", { ...meIn(draft), workCenterId: body.workCenterId });
		},
	},

	step: {
		role: "operator",
		create: (view, { orderId, step, ...body }) =>
			onOrder(view, orderId, {
				route: step,
				body,
				params: { step },
				label: ({ number }) => `${STEP_LABELS[step]} ${number}`,
				touches: needsRegistration(step),
			}),
		apply: (draft, { params, body }, context) =>
			applyStep(draft, params.orderId, params.step, body, context),
	},

	bulkStep: {
		role: "operator",
		create: (view, body) => ({
			path: "/production-orders/bulk",
			body,
			label: `${STEP_LABELS[body.action]} ${plural(body.orderIds.length, "order")}`,
			names: Object.fromEntries(body.orderIds.map((id) => [id, orderIn(view, id).number])),
			touches: [...body.orderIds, ...needsRegistration(body.action)],
		}),
		apply: (draft, { body }, context) => applyBulkStep(draft, body, context),
	},
};
