// How what was used stands against a component's target. Tolerance guides, and never refuses.
import Big from "big.js";
import { minus } from "../quantities.js";
import { usedQty } from "./components.js";

/** A scale that is set to the wrong unit is off by far more than this. */
const IMPLAUSIBLE_TIMES = 10;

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

export const remainingOf = (target, sum) => Math.max(0, minus(target.qtyBase, sum));

/** `part` as a percentage of `whole`, to one decimal. */
export const percentOf = (part, whole) =>
	whole > 0 ? new Big(part).times(100).div(whole).round(1).toNumber() : null;

/** Each product that an order lists or has used, as `{productId, target, used, standing}`. */
export function componentProgress(order) {
	const targets = new Map(order.components.map((component) => [component.productId, component]));
	const productIds = new Set([...targets.keys(), ...order.uses.map((use) => use.productId)]);
	return [...productIds].map((productId) => {
		const [target = null, used] = [targets.get(productId), usedQty(order, productId)];
		return { productId, target, used, standing: target && standing(target, used) };
	});
}

export const shortComponents = (order) =>
	componentProgress(order).filter((component) => component.standing === "under");
