// Registering at a work center, and moving its orders along.
import { producedStock, takeStep } from "../../../rules/production/lifecycle.js";
import { recordOutput } from "../../../rules/production/output.js";
import { moveStock } from "../workingSet/stock.js";
import { meIn, need } from "../workingSet/view.js";

const STEP_LABELS = {
	accept: "Accept",
	start: "Start",
	pause: "Pause",
	complete: "Complete",
	cancel: "Cancel",
};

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

function applyStep(draft, orderId, step, body, context) {
	const before = orderIn(draft, orderId);
	const { product } = orderContext(draft, before, context);
	const order = takeStep(before, step, body, orderContext(draft, before, context));
	if (step === "complete") {
		for (const { qtyBase, expiry, ...to } of producedStock(order, product)) {
			moveStock(draft, { product, qtyBase, to, expiry, at: context.at });
		}
	}
	draft.put("orders", order);
}

export const orderActions = {
	register: {
		role: "operator",
		create: (view, { workCenterId }) => ({
			path: "/registrations",
			body: { workCenterId },
			label: `Register at ${need(view.workCenters, workCenterId, "Work center").name}`,
			touches: ["registration"],
		}),
		apply: (draft, { body }) =>
			draft.put("me", { ...meIn(draft), workCenterId: body.workCenterId }),
	},

	step: {
		role: "operator",
		create: (view, { orderId, step, ...body }) =>
			onOrder(view, orderId, {
				route: step,
				body,
				params: { step },
				label: ({ number }) => `${STEP_LABELS[step]} ${number}`,
				touches: step === "accept" ? ["registration"] : [],
			}),
		apply: (draft, { params, body }, context) =>
			applyStep(draft, params.orderId, params.step, body, context),
	},

	output: {
		role: "operator",
		create: (view, { orderId, ...body }, id) =>
			onOrder(view, orderId, {
				route: "output",
				body: { id, ...body },
				label: ({ number }) => `Output of ${number}`,
			}),
		apply(draft, { params, body }, context) {
			const order = orderIn(draft, params.orderId);
			draft.put("orders", recordOutput(order, body, orderContext(draft, order, context)));
		},
	},
};
