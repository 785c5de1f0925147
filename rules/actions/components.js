// Deducting components for an order, returning part of one, and undoing either.
import * as z from "zod";
import { placeNeeds } from "../facts/stock.js";
import { deductComponent } from "../production/components.js";
import {
	checkReasonGiven,
	checkTakesComponents,
	findUse,
	returnPart,
	undoUse,
} from "../production/corrections.js";
import { followComponentExpiry } from "../production/expiry.js";
import { inTurn } from "../production/output.js";
import { withLateUse } from "../production/plannedUse.js";
import { lineIdOf, takesProduct } from "../production/recipe.js";
import { outcomeOf } from "../refusal.js";
import * as field from "../schemas/fields.js";
import { weighingOf } from "../weights.js";
import { defineAction } from "./define.js";
import { componentIdsOf, entryNeeds, ON_AN_ORDER, orderIn, storedIdsOf } from "./orderFacts.js";
import { goodsText, holderName, measuredText, nameIn, productIn } from "./words.js";

const PATH = "/production-orders/:id/component-uses";

const AMOUNT = { qty: field.quantity.nullish(), unitCode: field.name.nullish(), ...field.weight };
const reason = field.note
	.nullish()
	.describe("Needed on a finished order, or for an unlisted product");

/** Whether a deduction may count for a line that has been used as planned. */
const meetsAssumed = (order, { productId, lineId }) =>
	order.components.some(
		(line) =>
			(takesProduct(line, productId) || lineIdOf(line) === lineId) &&
			order.uses.some((use) => use.assumed && use.productId === line.productId),
	);

/** The order with its uses, and every product that its lines are judged by. */
function orderNeeds({ params, body }, facts, productIds = []) {
	const order = facts.orders.get(params.id);
	const judgedBy = order?.uses ? [...componentIdsOf(order), ...storedIdsOf(order)] : [];
	// A new use is judged against totals, so it costs the same on a long order.
	const isNewUse = body.productId && !body.replaces && !(order?.uses && meetsAssumed(order, body));
	const own = entryNeeds({ params, body }, facts, !isNewUse);
	return { ...own, products: [...productIds, ...judgedBy] };
}

const decisionOf = ({ order, movements = [] }) => ({ records: { orders: [order] }, movements });

/** Takes a referred weighing off its order, once it is dismissed or undone. */
const withdrawal = {
	document: "orders",
	needs: orderNeeds,
	decide(facts, { params, body }, actor) {
		const order = facts.orders.get(params.id);
		const use = order && findUse(order, params.useId ?? body.id);
		if (!use?.referred || use.reversed) return {};
		return decisionOf(undoUse(facts, order, use.id, params.useId ? body : {}, actor));
	},
};

function deductionText(product, body) {
	const goods = goodsText(product, body);
	if (body.closesShort) return `Stop short after ${goods}`;
	if (body.emptied && !measuredText(product, body)) return `Write off the rest of ${goods}`;
	return `${body.replaces ? "Correct to" : "Deduct"} ${goods}${body.emptied ? ", the last of it," : ""}`;
}

export const deduct = defineAction({
	...ON_AN_ORDER,
	kind: "deduct",
	path: PATH,
	summary: "Deduct a component, by quantity or by weight",
	body: {
		id: field.opId.optional(),
		...field.place,
		...AMOUNT,
		seenQty: field.quantity.nullish(),
		lineId: field.id.nullish().describe("Which of its product's stages, or whose substitute it is"),
		batch: field.whole.min(1, "counts from 1").nullish(),
		expiry: field.day.nullish().describe("As on the supplier's label"),
		emptied: z.boolean().nullish().describe("Writes off what the books still have there"),
		closesShort: z.boolean().nullish().describe("Ends a strict line under its target"),
		replaces: field.opId.nullish().describe("The use that this one corrects, at its moment"),
		reason,
		refer: z.boolean().nullish().describe("Rather than be refused, it waits for a supervisor"),
	},
	movementTypes: { consume: "Consumed" },
	needs(action, facts) {
		const { body } = action;
		const scaleId = body.scaleCode && outcomeOf(() => weighingOf(body)).value?.scaleId;
		return {
			...placeNeeds([body]),
			...orderNeeds(action, facts, [body.productId]),
			scalesByCode: [scaleId],
		};
	},
	describe: (facts, { params, body }) =>
		`${deductionText(productIn(facts, body), body)} from ${holderName(facts, body)} for ${nameIn(facts.orders, params.id)}`,
	decide(facts, { params, body }, actor) {
		const { referral, ...outcome } = deductComponent(facts, orderIn(facts, params), body, actor);
		if (!referral) {
			const booked = () => withLateUse(facts, outcome, actor);
			return decisionOf(inTurn(outcome.order, booked, (one) => followComponentExpiry(facts, one)));
		}
		const { refer, ...listed } = { ...body, id: actor.entryId };
		const action = { definition: deduct, params, body: listed };
		return { ...decisionOf(outcome), referred: [{ action, refusal: referral }] };
	},
	withdrawal,
});

/** An action on one use of an order, by `rule(facts, order, useId, body, actor)`. */
const onUse = ({ route, rule, ...definition }) =>
	defineAction({
		...ON_AN_ORDER,
		path: `${PATH}/:useId/${route}`,
		needs: orderNeeds,
		decide(facts, { params, body }, actor) {
			const order = orderIn(facts, params);
			checkTakesComponents(order, actor);
			checkReasonGiven(order, body, actor);
			return decisionOf(rule(facts, order, params.useId, body, actor));
		},
		...definition,
	});

export const undoDeduction = onUse({
	kind: "undoDeduction",
	route: "reverse",
	summary: "Undo a deduction or a return by a linked reversal",
	body: { reason },
	undoes: ({ params }) => [params.useId],
	describe: (facts, { params }) => `Undo a deduction for ${nameIn(facts.orders, params.id)}`,
	rule: undoUse,
	withdrawal,
});

export const returnComponent = onUse({
	kind: "returnComponent",
	route: "return",
	summary: "Return part of a deduction to where it came from, by quantity or by weight",
	body: { id: field.opId.optional(), ...AMOUNT, reason },
	describe(facts, { params, body }) {
		const order = facts.orders.get(params.id);
		const use = order?.uses && findUse(order, params.useId);
		const product = facts.products.get(use?.productId);
		const what = product
			? goodsText(product, { ...use, scaleCode: null, weightKg: null, tareKg: null, ...body })
			: `${measuredText({ baseUnit: "", units: [] }, body).trim()} of a deduction`;
		return `Return ${what} from ${nameIn(facts.orders, params.id)}`;
	},
	rule: returnPart,
});
