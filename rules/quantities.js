// Quantities: numbers with at most 3 decimals, added as integer thousandths and scaled in decimal.
import Big from "big.js";
import { LIMITS } from "./limits.js";
import { stockRefusals } from "./refusals/stock.js";
import { sameText } from "./text.js";
import { takesWholeNumbers } from "./units/table.js";

export const toThousandths = (qty) => Math.round(qty * 1000);
export const fromThousandths = (count) => count / 1000;

export const plus = (a, b) => fromThousandths(toThousandths(a) + toThousandths(b));
export const minus = (a, b) => fromThousandths(toThousandths(a) - toThousandths(b));
export const total = (items, qtyOf = (item) => item.qtyBase) =>
	fromThousandths(items.reduce((sum, item) => sum + toThousandths(qtyOf(item)), 0));

export function checkLargest(qty) {
	if (qty > LIMITS.quantity) throw stockRefusals.quantityTooLarge();
	return qty;
}

/** Rounds a number or a Big once, half up. In floats, 0.5005 would round down. */
export const roundQty = (value, decimals = 3) =>
	checkLargest(new Big(value).round(decimals, Big.roundHalfUp).toNumber());

/** The product's units, the base unit first. */
export const unitsOf = (product) => [{ code: product.baseUnit, factor: 1 }, ...product.units];

export function findUnit(product, unitCode) {
	const unit = unitsOf(product).find(({ code }) => sameText(code, unitCode ?? product.baseUnit));
	if (!unit) throw stockRefusals.unknownUnit({ product, unitCode });
	return unit;
}

/** A quantity that someone keyed, planned or sent, in base units. Half a piece is refused. */
export function toBaseQty(product, qty, unitCode) {
	const qtyBase = roundQty(new Big(qty).times(findUnit(product, unitCode).factor));
	if (takesWholeNumbers(product) && !Number.isInteger(qtyBase)) {
		throw stockRefusals.notWhole({ product, qtyBase });
	}
	return qtyBase;
}

export function checkAboveZero(qtyBase) {
	if (!(qtyBase > 0)) throw stockRefusals.quantityZero();
	return qtyBase;
}
