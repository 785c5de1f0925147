// The mass that went into an order, the mass that came out, and the yield.
import Big from "big.js";
import { minus, total } from "../quantities.js";
import { isKeptByWeight, kgPerUnit, sumKg } from "../weights.js";
import { inEffect } from "./order.js";
import { percentOf } from "./targets.js";

/** What was weighed, or else what the quantity stands for. Null when nobody can tell. */
function massOf(product, { qtyBase, weightKg }) {
	const perUnit = kgPerUnit(product);
	return weightKg ?? (perUnit === null ? null : new Big(qtyBase).times(perUnit));
}

/** What was weighed, and the rest by its unit. A total below what was weighed takes its share. */
function ownMassOut(order, product) {
	const weighed = inEffect(order.outputs).filter((one) => one.weightKg !== null && !one.productId);
	if (isKeptByWeight(product) || weighed.length === 0) {
		return massOf(product, { qtyBase: order.producedQty });
	}
	const weighedKg = sumKg(weighed.map(({ weightKg }) => weightKg));
	const restQty = minus(order.producedQty, total(weighed));
	if (restQty < 0) return new Big(weighedKg).times(order.producedQty).div(total(weighed));
	return sumKg([weighedKg, massOf(product, { qtyBase: restQty })]);
}

function massOut(order, productOf) {
	const byProducts = inEffect(order.outputs).filter(({ productId }) => productId);
	return sumKg([
		ownMassOut(order, productOf(order.productId)),
		...byProducts.map((entry) => massOf(productOf(entry.productId), entry)),
	]);
}

/** Gives `{inKg, outKg, yieldPct, unweighed}`, the last being the used products of unknown mass. */
export function massBalance(order, productOf) {
	const uses = inEffect(order.uses);
	const masses = uses.map((use) => massOf(productOf(use.productId), use));
	const inKg = sumKg(masses);
	const outKg = massOut(order, productOf);
	const unweighed = uses.filter((_, i) => masses[i] === null).map(({ productId }) => productId);
	return {
		inKg,
		outKg,
		yieldPct: outKg > 0 ? percentOf(outKg, inKg) : null,
		unweighed: [...new Set(unweighed)].map(productOf),
	};
}
