// Picking a line, and closing one short.
import { lineOf } from "../../../rules/documents.js";
import { closeShort, pickLine } from "../../../rules/picking/picks.js";
import { total } from "../../../rules/quantities.js";
import { placeKey } from "../../../rules/stock/lines.js";
import { amountText, itemText } from "../../../rules/wording.js";
import { linesAt, moveStock } from "../../../rules/facts/stock.js";
import { need } from "../../../rules/facts/view.js";

function lineIn(view, { orderId, lineId }) {
	const order = need(view.pickOrders, orderId, "Picking order");
	const product = need(view.products, lineOf(order, lineId).productId, "Product");
	return { order, product, path: `/pick-orders/${orderId}/lines/${lineId}` };
}

export const pickingActions = {
	pick: {
		role: "picker",
		create(view, { parts, ...params }) {
			const { order, product, path } = lineIn(view, params);
			const single = parts.length === 1 ? parts[0] : undefined;
			const qtyBase = total(parts, ({ qty }) => qty);
			return {
				path: `${path}/${single ? "pick" : "pick-parts"}`,
				body: single ?? { parts },
				params,
				label: `Pick ${amountText(product, qtyBase)} ${itemText(product, single)} for ${order.number}`,
				touches: [order.id, ...parts.map((part) => placeKey({ ...part, productId: product.id }))],
			};
		},
		apply(draft, { params, body }, context) {
			const { order: before, product } = lineIn(draft, params);
			const { order, taken } = pickLine(before, params.lineId, body.parts ?? [body], {
				...context,
				product,
				locationOf: (id) => id && need(draft.locations, id, "Location"),
				holderOf: (part) => ({
					container: draft.containers.get(part.containerId),
					lines: linesAt(draft, part),
				}),
			});
			const short = taken.find(({ shortfall }) => shortfall);
			if (short) throw short.shortfall();
			for (const { line, qtyBase } of taken.flatMap(({ draws }) => draws)) {
				moveStock(draft, { product, qtyBase, from: line });
			}
			draft.put("pickOrders", order);
		},
	},

	closeShort: {
		role: "picker",
		create(view, { locationId, ...params }) {
			const { order, product, path } = lineIn(view, params);
			return {
				path: `${path}/close`,
				body: { locationId },
				params,
				label: `Close ${product.name} short on ${order.number}`,
				touches: [order.id],
			};
		},
		apply(draft, { params, body }, context) {
			const { order, product } = lineIn(draft, params);
			draft.put("pickOrders", closeShort(order, params.lineId, body, { ...context, product }));
		},
	},
};
