// Using one line of an order as planned. It is what a supervisor books when output could not take it.
import { followComponentExpiry } from "../production/expiry.js";
import { checkTakesOutput, inTurn } from "../production/output.js";
import { takeLine, unusedForOutput } from "../production/plannedUse.js";
import { lineIdOf } from "../production/recipe.js";
import { orderRefusals } from "../refusals/orders.js";
import * as field from "../schemas/fields.js";
import { deduct } from "./components.js";
import { defineAction } from "./define.js";
import { componentIdsOf, entryNeeds, ON_AN_ORDER, orderIn, storedIdsOf } from "./orderFacts.js";
import { nameIn, productIn } from "./words.js";

const lineIn = (order, { lineId }) => order?.components.find((line) => lineIdOf(line) === lineId);

export const plannedUse = defineAction({
	...ON_AN_ORDER,
	kind: "plannedUse",
	path: "/production-orders/:id/planned-uses",
	summary: "Use what is still unused of one line, for the output so far",
	body: { id: field.opId.optional(), lineId: field.id },
	needs({ params, body }, facts) {
		const order = facts.orders.get(params.id);
		const productId = lineIn(order, body)?.productId;
		const earlier = order?.uses.filter((use) => use.productId === productId) ?? [];
		const supplyId = facts.workCenters.get(order?.workCenterId)?.supplyLocationId;
		return {
			...entryNeeds({ params, body }, facts),
			products: order ? [productId, ...componentIdsOf(order), ...storedIdsOf(order)] : [],
			workCenters: [order?.workCenterId],
			locations: [supplyId, ...earlier.map(({ locationId }) => locationId)],
			containers: earlier.map(({ containerId }) => containerId),
			stockAnywhere: [productId],
		};
	},
	describe(facts, { params, body }) {
		const { name } = productIn(facts, lineIn(facts.orders.get(params.id), body) ?? {});
		return `Use ${name} as planned for ${nameIn(facts.orders, params.id)}`;
	},
	decide(facts, { params, body }, actor) {
		const before = orderIn(facts, params);
		checkTakesOutput(before, actor);
		const line = lineIn(before, body);
		if (!line || unusedForOutput(facts, before, line) === 0) {
			throw orderRefusals.nothingUnused(null, { moot: true });
		}
		const taken = takeLine(facts, before, line, actor, { findsMissing: actor.approved });
		if (taken.refusal) throw taken.refusal;
		return outputDecision(
			inTurn(
				before,
				() => taken,
				(one) => followComponentExpiry(facts, one),
			),
		);
	},
});

/** The decision for what a rule of rules/production gave. */
export function outputDecision({ order, remainder, movements, referred = [] }) {
	return {
		records: { orders: remainder ? [order, remainder] : [order] },
		movements,
		referred: referred.map(({ id, lineId, stop, refusal }) => ({
			action: {
				definition: stop ? deduct : plannedUse,
				params: { id: order.id },
				body: { id: id.slice(-64), lineId, ...stop },
			},
			refusal,
		})),
	};
}
