// Recording what an order has produced or scrapped, and undoing that.
import { recordOutput, undoOutput } from "../../../rules/production/output.js";
import { recordScrap, undoScrap } from "../../../rules/production/scrap.js";
import { weighingOf } from "../../../rules/weights.js";
import { kgText, qtyText } from "../../../rules/wording.js";
import { onOrder, orderContext, orderIn } from "./orders.js";

/** An action that changes one order by `rule(order, action, context)`, and moves no stock. */
const orderChange = (create, rule) => ({
	role: "operator",
	create,
	apply(draft, action, context) {
		const order = orderIn(draft, action.params.orderId);
		draft.put("orders", rule(order, action, orderContext(draft, order, context)));
	},
});

const recording = (route, rule, describe) =>
	orderChange(
		(view, { orderId, ...body }, id) =>
			onOrder(view, orderId, {
				route,
				body: { id, ...body },
				label({ number, productId }) {
					const unit = body.unitCode ?? view.products.get(productId).baseUnit;
					return `${describe(body, (qty) => qtyText(qty, unit))} for ${number}`;
				},
			}),
		(order, { body }, context) => rule(order, body, context),
	);

const undoing = (route, rule) =>
	orderChange(
		(view, { orderId, entryId }) =>
			onOrder(view, orderId, {
				route: `${route}/${entryId}/reverse`,
				params: { entryId },
				label: ({ number }) => `Undo ${route} for ${number}`,
			}),
		(order, { params }, context) => rule(order, params.entryId, context),
	);

function outputText(body, amount) {
	if (body.producedQty != null) return `Set produced to ${amount(body.producedQty)}`;
	if (body.addQty != null) return `Add ${amount(body.addQty)} produced`;
	const weighing = weighingOf(body);
	return weighing ? `Add ${kgText(weighing.weightKg)} produced` : "Set the output location";
}

export const outputActions = {
	output: recording("output", recordOutput, outputText),
	undoOutput: undoing("output", undoOutput),
	scrap: recording("scrap", recordScrap, ({ qty }, amount) => `Scrap ${amount(qty)}`),
	undoScrap: undoing("scrap", undoScrap),
};
