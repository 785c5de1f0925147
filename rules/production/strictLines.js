// A strict line that is short at Complete does not block it, but a supervisor has to approve it.
import { productsIn } from "../facts/view.js";
import { componentRefusals } from "../refusals/components.js";
import { orderRefusals } from "../refusals/orders.js";
import { placeOf } from "../stock/lines.js";
import { batchCount } from "./batches.js";
import { inEffect } from "./order.js";
import { isShortForOutput } from "./plannedUse.js";
import { lineIdOf } from "./recipe.js";
import { isToWeigh, lineProgress } from "./targets.js";

/** The first batch in which a line is short and was not stopped, with the line's progress in it. */
function firstShortBatch(order, lineId, productOf) {
	for (let number = 1; number <= batchCount(order); number++) {
		const batch = order.batchQty ? number : null;
		const progress = lineProgress(order, lineId, productOf, batch);
		if (isToWeigh(progress)) return { batch, ...progress };
	}
	return null;
}

/**
 * Gives `{id, lineId, refusal}` for each such line that is not `referred` yet. One that was begun
 * adds `stop`, the deduction that ends it short. One that was never weighed is to be used as planned.
 */
export function strictLinesLeftShort(facts, { order, referred }, actor) {
	const productOf = productsIn(facts);
	return order.components.flatMap((line, index) => {
		const lineId = lineIdOf(line);
		if (!line.strict || referred.some((one) => one.lineId === lineId)) return [];
		const short = isShortForOutput(facts, order, line) && firstShortBatch(order, lineId, productOf);
		if (!short) return [];
		const { batch, used, target } = short;
		const product = productOf(line.productId);
		const about = { id: `${actor.entryId}-${index}-short`, lineId };
		const last = inEffect(short.uses).at(-1);
		if (!last) return [{ ...about, refusal: orderRefusals.plannedNeedsWeighing(product) }];
		const refusal = componentRefusals.deviationNeedsApproval({ product, used, target });
		return [{ ...about, stop: { ...placeOf(last), batch, closesShort: true }, refusal }];
	});
}
