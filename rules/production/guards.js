// What makes a use doubtful: a strict line, a product that is not listed, or the scale it came from.
import Big from "big.js";
import { fold } from "../text.js";
import { takesWholeNumbers } from "../units/table.js";
import { kgPerUnit } from "../weights.js";
import { takesProduct } from "./recipe.js";
import { isOver, judgedKgPerUnit } from "./targets.js";

/**
 * What a supervisor has to approve of a use: any of "unlisted", "over", "under" and "typed".
 * `progress` is its line's with the use in it. Under target, the next bag may still follow.
 */
export function approvalsFor(order, use, progress, { product, isKeyed }) {
	const { line, standing } = progress;
	const isListed = line ? takesProduct(line, use.productId) : order.components.length === 0;
	const isTyped = use.typed || (isKeyed && judgedKgPerUnit(product) !== null);
	const takes = use.qtyBase > 0 || use.weightKg > 0;
	return [
		!isListed && "unlisted",
		line?.strict && takes && isOver(standing) && "over",
		line?.strict && use.closesShort && standing === "under" && "under",
		line?.strict && isTyped && "typed",
	].filter(Boolean);
}

/** How far a weighing may be off, in kg. Pieces are told apart by half of one. */
function slackKgOf(target, product) {
	const slack = new Big(target.qtyBase).times(target.tolerancePct).div(100);
	const least = takesWholeNumbers(product) ? 0.5 : 0;
	return (slack.gt(least) ? slack : new Big(least)).times(kgPerUnit(product));
}

export const scaleNamed = (facts, scaleId) =>
	scaleId ? facts.scales.by("code", fold(scaleId)).find(({ archived }) => !archived) : undefined;

/** Any of "overloaded", "overdue" and "coarse". A scale that is no record has none. */
export function scaleDoubts(scale, { grossKg }, { today, target, product }) {
	if (!scale) return [];
	const hasTolerance = target && kgPerUnit(product) !== null;
	return [
		grossKg > scale.capacityKg && "overloaded",
		scale.checkDueOn && scale.checkDueOn < today && "overdue",
		hasTolerance && slackKgOf(target, product).lt(scale.readabilityKg) && "coarse",
	].filter(Boolean);
}
