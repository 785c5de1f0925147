// Recording and storing what an order has produced or scrapped, and undoing or correcting that.
import * as z from "zod";
import { correctOutput, recordOutput, undoOutput } from "../production/output.js";
import { recordScrap, undoScrap } from "../production/scrap.js";
import { outcomeOf } from "../refusal.js";
import * as field from "../schemas/fields.js";
import { weighingOf } from "../weights.js";
import { kgText, qtyText } from "../wording.js";
import { defineAction } from "./define.js";
import { ON_AN_ORDER, orderFor, outputNeeds, SEEN_PRODUCT, withSeenProduct } from "./orderFacts.js";
import { outputDecision } from "./plannedUse.js";
import { holderName, nameIn } from "./words.js";

/**
 * An action that changes one order by `rule(facts, order, action, actor)`.
 * `words(body, amount, facts)` says what it does, where `amount(qty)` adds the unit.
 */
const orderChange = ({ route, rule, words, lowers, ...definition }) =>
	defineAction({
		...ON_AN_ORDER,
		path: `/production-orders/:id/${route}`,
		needs: (action, facts) =>
			outputNeeds(action, facts, { stores: action.body.store || action.body.productId, lowers }),
		describe(facts, { params, body }) {
			const madeId = body.seenProductId ?? facts.orders.get(params.id)?.productId;
			const product = facts.products.get(body.productId ?? madeId);
			const amount = (qty) => qtyText(qty, body.unitCode ?? product?.baseUnit ?? "").trim();
			return `${words(body, amount, facts)} for ${nameIn(facts.orders, params.id)}`;
		},
		decide: (facts, action, actor) =>
			outputDecision(rule(facts, orderFor(facts, action), action, actor)),
		...definition,
	});

function outputText(body, amount, facts) {
	if (body.producedQty != null) return `Set produced to ${amount(body.producedQty)}`;
	const weighing = outcomeOf(() => weighingOf(body)).value;
	const added = body.addQty == null ? weighing && kgText(weighing.weightKg) : amount(body.addQty);
	if (!body.store && !body.productId)
		return added ? `Add ${added} produced` : "Set the output location";
	const name = facts.products.get(body.productId)?.name;
	const holder = { containerId: body.containerId, locationId: body.outputLocationId };
	const place = (holder.containerId || holder.locationId) && `at ${holderName(facts, holder)}`;
	const recorded = body.storeQty == null ? "the output" : amount(body.storeQty);
	return ["Store", added ?? recorded, name, place].filter(Boolean).join(" ");
}

export const output = orderChange({
	kind: "output",
	route: "output",
	summary: "Set the produced quantity, add to it, store it, or name the output location",
	body: {
		id: field.opId.optional(),
		producedQty: field.quantity.nullish(),
		seenQty: field.quantity.nullish(),
		addQty: field.quantity.nullish(),
		unitCode: field.name.nullish(),
		...field.weight,
		outputLocationId: field.id.nullish(),
		store: z
			.boolean()
			.nullish()
			.describe("Puts it in stock. With no quantity, all that is not yet"),
		storeQty: field.quantity.nullish().describe("Stores just this much of what is recorded"),
		containerId: field.id.nullish(),
		lot: field.optionalLabel,
		expiry: field.day.nullish(),
		serials: field.serials,
		productId: field.id.nullish().describe("A by-product of the recipe, which is stored at once"),
		...SEEN_PRODUCT,
	},
	withSeen: withSeenProduct,
	movementTypes: { produce: "Produced" },
	words: outputText,
	rule: (facts, order, { body }, actor) => recordOutput(facts, order, body, actor),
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
		...SEEN_PRODUCT,
	},
	withSeen: withSeenProduct,
	words: ({ qty }, amount) => `Scrap ${amount(qty)}`,
	rule: (facts, order, { body }, actor) => recordScrap(facts, order, body, actor),
});

const undoing = (kind, what, rule) =>
	orderChange({
		kind,
		route: `${what}/:entryId/reverse`,
		summary: `Undo one ${what} entry`,
		lowers: true,
		words: () => `Undo ${what}`,
		undoes: ({ params }) => [params.entryId],
		rule: (facts, order, { params }, actor) => rule(facts, order, params.entryId, actor),
	});

export const undoOutputEntry = undoing("undoOutput", "output", undoOutput);
export const undoScrapEntry = undoing("undoScrap", "scrap", undoScrap);

export const correctProduced = orderChange({
	kind: "correctProduced",
	route: "corrections",
	role: "supervisor",
	summary: "Correct the produced quantity of a finished order",
	body: {
		id: field.opId.optional(),
		producedQty: field.quantity,
		reason: field.note.min(1, "is required"),
		seenQty: field.quantity.nullish(),
		outputLocationId: field.id.nullish().describe("Where more goes, or where the excess lies now"),
		serials: field.serials.describe("Those that are added, or those that go"),
	},
	lowers: true,
	words: ({ producedQty }, amount) => `Correct produced to ${amount(producedQty)}`,
	rule: (facts, order, { body }, actor) => correctOutput(facts, order, body, actor),
});
