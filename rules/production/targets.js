// How what was used stands against each line's target.
//
// Targets and sums are in the base unit of the line's product. Where that has a weight, they go by
// the weights, to the milligram, and so have more decimals than stock does.
import Big from "big.js";
import { roundQty, total } from "../quantities.js";
import { knownUnit, takesWholeNumbers } from "../units/table.js";
import { kgPerUnit, roundKg, totalKgOf } from "../weights.js";
import { batchCount, madeByBatches } from "./batches.js";
import { inEffect, isFinished, madeQtyOf } from "./order.js";
import { exactQtyOf, lineIdOf, wholeAbove } from "./recipe.js";

/** A scale that is set to the wrong unit is off by far more than this. */
const IMPLAUSIBLE_TIMES = 10;

const settled = (big) => big.prec(13).toNumber();

/** What a base unit weighs, if this product is judged by weight. Whole pieces are judged by count. */
export const judgedKgPerUnit = (product) =>
	takesWholeNumbers(product) ? null : kgPerUnit(product);

export function toleranceBand({ qtyBase, tolerancePct }) {
	const slack = new Big(qtyBase).times(tolerancePct).div(100);
	return { least: slack.neg().plus(qtyBase).toNumber(), most: slack.plus(qtyBase).toNumber() };
}

/** "under", "within", "over" or "implausible", for a target `{qtyBase, tolerancePct}`. */
export function standing(target, sum) {
	const { least, most } = toleranceBand(target);
	if (new Big(target.qtyBase).times(IMPLAUSIBLE_TIMES).lt(sum)) return "implausible";
	if (sum > most) return "over";
	return sum < least ? "under" : "within";
}

export const isOver = (stands) => stands === "over" || stands === "implausible";

/** Above 0 when the sum is over its target. */
export const deviationOf = (target, sum) => settled(new Big(sum).minus(target.qtyBase));

export const remainingOf = (target, sum) => Math.max(0, -deviationOf(target, sum));

/** `part` as a percentage of `whole`, to one decimal. */
export const percentOf = (part, whole) =>
	whole > 0 ? new Big(part).times(100).div(whole).round(1).toNumber() : null;

function neededFor(order, line, product, madeQty) {
	const needed = new Big(exactQtyOf(line)).times(madeQty).div(order.plannedQty);
	return takesWholeNumbers(product) ? new Big(wholeAbove(needed)) : needed;
}

/** What follows the output is judged, in the end, by what was made. The rest was weighed for the plan. */
function judgedQty(order, line, uses) {
	const follows = isFinished(order) && (line.automatic || uses.some(({ assumed }) => assumed));
	return (follows && madeQtyOf(order)) || order.plannedQty;
}

/** The line's target for one batch, or with none for the whole order. */
function targetOf(order, line, product, batch, uses) {
	const upTo = (count) => neededFor(order, line, product, madeByBatches(order, count));
	const needed = batch
		? upTo(batch).minus(upTo(batch - 1))
		: neededFor(order, line, product, judgedQty(order, line, uses));
	const perUnit = judgedKgPerUnit(product);
	const exact = perUnit ? new Big(roundKg(needed.times(perUnit))).div(perUnit) : needed.round(3);
	return { qtyBase: settled(exact), tolerancePct: line.tolerancePct };
}

/** A weighing that waits for a supervisor has booked nothing, but its material is in the mix. */
export const asEntered = (use) => (use.referred ? { ...use, ...use.referred } : use);

/** How many base units of `product` one of `used` stands for. */
function worthOf(used, product) {
	if (used === product) return 1;
	if (judgedKgPerUnit(product) && kgPerUnit(used)) {
		return new Big(kgPerUnit(used)).div(kgPerUnit(product));
	}
	const from = knownUnit(used.baseUnit);
	const to = knownUnit(product.baseUnit);
	return from && from.kind === to?.kind ? new Big(from.size).div(to.size) : 1;
}

/** What these uses come to in units of `product`, its substitutes and returns included. */
export function amountUsed(uses, product, productOf) {
	const perUnit = judgedKgPerUnit(product);
	// Until a correction is booked, the entry that it replaces still counts.
	const entered = uses.filter(({ referred, replaces }) => !(referred && replaces)).map(asEntered);
	const isWeighed = ({ weightKg }) => perUnit && weightKg != null;
	const counted = entered.filter((use) => !isWeighed(use));
	let qty = perUnit ? totalKgOf(entered.filter(isWeighed)).div(perUnit) : new Big(0);
	for (const productId of new Set(counted.map((use) => use.productId))) {
		const own = total(counted.filter((use) => use.productId === productId));
		qty = qty.plus(new Big(own).times(worthOf(productOf(productId), product)));
	}
	return settled(qty);
}

/** Each line's uses by its id. What no line lists goes by its product's. */
function usesByLine(order) {
	const groups = new Map(order.components.map((line) => [lineIdOf(line), []]));
	for (const use of order.uses) {
		const id = groups.has(use.lineId) ? use.lineId : use.productId;
		if (!groups.has(id)) groups.set(id, []);
		groups.get(id).push(use);
	}
	return groups;
}

function progressOf(order, [id, allUses], line, productOf, givenBatch) {
	const batch = line?.automatic || batchCount(order) === 1 ? null : givenBatch;
	const uses = batch ? allUses.filter((use) => use.batch === batch) : allUses;
	const product = productOf(line?.productId ?? id);
	const target = line ? targetOf(order, line, product, batch, uses) : null;
	const used = amountUsed(inEffect(uses), product, productOf);
	const stands = target && standing(target, used);
	return { id, line, productId: product.id, target, used, uses, standing: stands };
}

/**
 * `{id, line, productId, target, used, uses, standing}` for each line of an order, and with no line
 * or target for each other product that it has used. Given a `batch`, only that one counts.
 */
export const componentProgress = (order, productOf, batch) =>
	[...usesByLine(order)].map((group, index) =>
		progressOf(order, group, order.components[index], productOf, batch),
	);

/** One item of `componentProgress`, by the id of its line or of its unlisted product. */
export function lineProgress(order, id, productOf, batch) {
	const line = order.components.find((other) => lineIdOf(other) === id);
	return progressOf(order, [id, usesByLine(order).get(id) ?? []], line, productOf, batch);
}

export const shortComponents = (order, productOf, batch) =>
	componentProgress(order, productOf, batch).filter((item) => item.standing === "under");

/** Whether an item of `componentProgress` is still to be weighed. */
export const isToWeigh = ({ line, standing: stands, uses }) =>
	stands === "under" && !line.automatic && !inEffect(uses).some(({ closesShort }) => closesShort);

/** The `{line, batch}` to weigh next, in this batch or else a later one. Null when none is left. */
export function nextComponent(order, productOf, from) {
	const groups = [...usesByLine(order)];
	for (let batch = from ?? 1; batch <= batchCount(order); batch++) {
		const line = order.components.find((one, index) =>
			isToWeigh(progressOf(order, groups[index], one, productOf, from && batch)),
		);
		if (line) return { line, batch: from && batch };
	}
	return null;
}

/** The quantity of a line's product that is still unused, for `madeQty` of output. */
export function unusedQty(order, line, productOf, madeQty = order.plannedQty) {
	const product = productOf(line.productId);
	const { used } = lineProgress(order, lineIdOf(line), productOf);
	const unused = neededFor(order, line, product, madeQty).minus(used);
	if (unused.lte(0)) return 0;
	return takesWholeNumbers(product) ? wholeAbove(unused) : roundQty(unused);
}
