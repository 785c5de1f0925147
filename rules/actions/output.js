// Recording what an order has produced or scrapped, and undoing that.
import { need } from "../facts/view.js";
import { recordOutput, undoOutput } from "../production/output.js";
import { recordScrap, undoScrap } from "../production/scrap.js";
import { outcomeOf } from "../refusal.js";
import * as field from "../schemas/fields.js";
import { weighingOf } from "../weights.js";
import { kgText, qtyText } from "../wording.js";
import { defineAction } from "./define.js";
import { orderIn } from "./orders.js";
import { nameIn, productIn } from "./words.js";

/**
 * An action that changes one order by `rule(order, action, context)`, and moves no stock.
 * `words(body, amount)` says what it does, where `amount(qty)` adds the unit.
 */
const orderChange = ({ route, rule, words, ...definition }) =>
	defineAction({
		path: `/production-orders/:id/${route}`,
		role: "operator",
		document: "orders",
		needs: ({ params, body }, facts) => ({
			wholeOrders: [params.id],
			products: [facts.orders.get(params.id)?.productId],
			locations: [body.outputLocationId],
		}),
		describe(facts, { params, body }) {
			const product = facts.products.get(facts.orders.get(params.id)?.productId);
			const amount = (qty) => qtyText(qty, body.unitCode ?? product?.baseUnit ?? "").trim();
			return `${words(body, amount)} for ${nameIn(facts.orders, params.id)}`;
		},
		decide(facts, action, actor) {
			const order = orderIn(facts, action.params);
			const { outputLocationId } = action.body;
			if (outputLocationId) need(facts.locations, outputLocationId, "Location");
			const context = { ...actor, product: productIn(facts, order) };
			return { records: { orders: [rule(order, action, context)] } };
		},
		...definition,
	});

function outputText(body, amount) {
	if (body.producedQty != null) return `Set produced to ${amount(body.producedQty)}`;
	if (body.addQty != null) return `Add ${amount(body.addQty)} produced`;
	const weighing = outcomeOf(() => weighingOf(body)).value;
	return weighing ? `Add ${kgText(weighing.weightKg)} produced` : "Set the output location";
}

export const output = orderChange({
	kind: "output",
	route: "output",
	summary: "Set the produced quantity, add to it, or name the output location",
	body: {
		id: field.opId.optional(),
		producedQty: field.quantity.nullish(),
		seenQty: field.quantity.nullish(),
		addQty: field.quantity.nullish(),
		unitCode: field.name.nullish(),
		...field.weight,
		outputLocationId: field.id.nullish(),
	},
	words: outputText,
	rule: (order, { body }, context) => recordOutput(order, body, context),
});

export const scrap = orderChange({
	kind: "scrap",
	route: "scrap",
	summary: "Record scrap, which never enters stock",
	body: {
		id: field.opId.optional(),
		qty: field.quantity,
		unitCode: field.name.nullish(),
		reason: field.name,
	},
	words: ({ qty }, amount) => `Scrap ${amount(qty)}`,
	rule: (order, { body }, context) => recordScrap(order, body, context),
});

const undoing = (kind, what, rule) =>
	orderChange({
		kind,
		route: `${what}/:entryId/reverse`,
		summary: `Undo one ${what} entry`,
		words: () => `Undo ${what}`,
		undoes: ({ params }) => [params.entryId],
		rule: (order, { params }, context) => rule(order, params.entryId, context),
	});

export const undoOutputEntry = undoing("undoOutput", "output", undoOutput);
export const undoScrapEntry = undoing("undoScrap", "scrap", undoScrap);
