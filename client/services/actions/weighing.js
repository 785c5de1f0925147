// Deducting components for an order, and undoing that.
import { deductComponent, undoComponent } from "../../../rules/production/components.js";
import { placeKey } from "../../../rules/stock/lines.js";
import { measure } from "../../../rules/weights.js";
import { amountText, itemText } from "../../../rules/wording.js";
import { linesAt, moveStock } from "../../../rules/facts/stock.js";
import { need } from "../../../rules/facts/view.js";
import { onOrder, orderIn } from "./orders.js";

const productIn = (view, { productId }) => need(view.products, productId, "Product");

export const weighingActions = {
	deduct: {
		role: "operator",
		create(view, { orderId, ...body }, id) {
			const product = productIn(view, body);
			const amount = amountText(product, measure(product, body).qtyBase);
			return onOrder(view, orderId, {
				route: "component-uses",
				body: { id, ...body },
				label: ({ number }) => `Deduct ${amount} ${itemText(product, body)} for ${number}`,
				touches: [placeKey(body)],
			});
		},
		apply(draft, { params, body }, context) {
			const product = productIn(draft, body);
			const facts = { ...context, product, lines: linesAt(draft, body) };
			const { order, draws, shortfall } = deductComponent(
				orderIn(draft, params.orderId),
				body,
				facts,
			);
			if (shortfall) throw shortfall();
			for (const { line, qtyBase } of draws) moveStock(draft, { product, qtyBase, from: line });
			draft.put("orders", order);
		},
	},

	undoDeduction: {
		role: "operator",
		create: (view, { orderId, entryId }) =>
			onOrder(view, orderId, {
				route: `component-uses/${entryId}/reverse`,
				params: { entryId },
				label: ({ number }) => `Undo a deduction for ${number}`,
				touches: orderIn(view, orderId)
					.uses.filter(({ id }) => id === entryId)
					.map(placeKey),
			}),
		apply(draft, { params }, context) {
			const { order, use, returns } = undoComponent(
				orderIn(draft, params.orderId),
				params.entryId,
				context,
			);
			const product = productIn(draft, use);
			for (const to of returns) moveStock(draft, { product, qtyBase: to.qtyBase, to, at: use.at });
			draft.put("orders", order);
		},
	},
};
