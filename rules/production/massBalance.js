// The mass that went into an order, the mass that came out, and the yield.
import Big from "big.js";
import { isKeptByWeight, kgPerUnit, roundKg } from "../weights.js";
import { inEffect } from "./order.js";
import { percentOf } from "./targets.js";

const sumKg = (masses) => roundKg(masses.reduce((sum, kg) => sum.plus(kg ?? 0), new Big(0)));

/** What was weighed, or else what the quantity stands for. Null when nobody can tell. */
function massOf(product, { qtyBase, weightKg }) {
	const perUnit = kgPerUnit(product);
	return weightKg ?? (perUnit === null ? null : new Big(qtyBase).times(perUnit));
}

function massOut(order, product) {
	const whole = massOf(product, { qtyBase: order.producedQty });
	const weighed = inEffect(order.outputs).filter(({ weightKg }) => weightKg !== null);
	if (isKeptByWeight(product) || weighed.length === 0) return sumKg([whole]);
	const unweighedQty = weighed.reduce(
		(qty, { qtyBase }) => qty.minus(qtyBase),
		new Big(order.producedQty),
	);
	const rest = unweighedQty.gt(0) ? massOf(product, { qtyBase: unweighedQty }) : null;
	return sumKg([...weighed.map(({ weightKg }) => weightKg), rest]);
}

/** Gives `{inKg, outKg, yieldPct, unweighed}`, the last being the used products of unknown mass. */
export function massBalance(order, productOf) {
	const uses = inEffect(order.uses);
	const masses = uses.map((use) => massOf(productOf(use.productId), use));
	const [inKg, outKg] = [sumKg(masses), massOut(order, productOf(order.productId))];
	const unweighed = uses.filter((_, i) => masses[i] === null).map(({ productId }) => productId);
	return {
		inKg,
		outKg,
		yieldPct: outKg > 0 ? percentOf(outKg, inKg) : null,
		unweighed: [...new Set(unweighed)].map(productOf),
	};
}
