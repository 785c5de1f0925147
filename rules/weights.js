// Scale codes, and how a weight becomes a quantity. Weights are kg, kept to the milligram.
import Big from "big.js";
import { readGs1 } from "./gs1.js";
import { LIMITS } from "./limits.js";
import { checkAboveZero, roundQty, toBaseQty } from "./quantities.js";
import { codeRefusals } from "./refusals/codes.js";
import { stockRefusals } from "./refusals/stock.js";
import { cleanScan } from "./scanText.js";
import { fold, sameText } from "./text.js";
import { kgIn, takesWholeNumbers } from "./units/table.js";

export { isKeptByWeight } from "./units/table.js";

const SCALE_CODE_UNITS = ["kg", "g"];

/** The scale id in a code for a weight that someone keyed on the scale screen. */
export const TYPED_SCALE = "TYPED";
const PLAIN_NUMBER = /^(\d+(\.\d*)?|\.\d+)$/;

export const roundKg = (value) => new Big(value).round(6, Big.roundHalfUp).toNumber();

/** The sum of weights that are whole milligrams, as a Big. An order may hold hundreds of them. */
export const totalKgOf = (entries) =>
	new Big(entries.reduce((mg, { weightKg }) => mg + Math.round(weightKg * 1e6), 0)).times(1e-6);

export const sumKg = (masses) => roundKg(masses.reduce((sum, kg) => sum.plus(kg ?? 0), new Big(0)));

export const toKg = (number, unitCode) => roundKg(new Big(number).times(kgIn(unitCode)));

function checkWeight(value) {
	if (new Big(value).gt(LIMITS.quantity)) throw codeRefusals.weightTooLarge();
	const weightKg = roundKg(value);
	if (weightKg <= 0) throw codeRefusals.weightNotPositive();
	return weightKg;
}

function valueOf(part, tag, name) {
	const value = fold(part).startsWith(tag) ? part.trim().slice(tag.length).trim() : "";
	if (!value) throw codeRefusals.scalePartMissing(name);
	return value;
}

function digitsOf(text) {
	const digits = text.replace(/^[+-] */, "");
	if (digits.includes(",")) throw codeRefusals.scaleComma();
	if (/^[\d.]+e[+-]?\d+$/i.test(digits)) throw codeRefusals.scaleExponent();
	if (!PLAIN_NUMBER.test(digits)) throw codeRefusals.scaleNotNumber(text);
	if (text.startsWith("-")) throw codeRefusals.weightNotPositive();
	return digits.replace(/\.$/, "");
}

/** Reads `SC:<scaleId>;W:<number>;U:kg|g` as `{scaleId, weightKg}`, or names what is wrong. */
export function readScaleCode(code) {
	const [scale, weight, unit, ...rest] = cleanScan(code).split(";");
	const scaleId = valueOf(scale, "sc:", "scale id");
	const digits = digitsOf(valueOf(weight, "w:", "weight"));
	const unitCode = valueOf(unit, "u:", "unit");
	if (!SCALE_CODE_UNITS.includes(fold(unitCode))) throw codeRefusals.scaleUnit(unitCode);
	if (rest.length > 0) throw codeRefusals.scaleExtraPart();
	return { scaleId, weightKg: checkWeight(new Big(digits).times(kgIn(unitCode))) };
}

/** Whether text was meant as a scale's code, however wrong the rest of it is. */
export const isScaleCode = (text) => fold(cleanScan(text)).startsWith("sc:");

export const scaleCodeFor = (scaleId, number, unit) => `SC:${scaleId};W:${number};U:${unit}`;

/** A GS1 label's net weight counts as a reading too. */
function readingOf(code) {
	const label = readGs1(cleanScan(code)).find(({ weightKg }) => weightKg);
	return label ? { scaleId: null, weightKg: checkWeight(label.weightKg) } : readScaleCode(code);
}

/** The weighing that a body's `scaleCode`, `weightKg` and `tareKg` describe, or null. */
export function weighingOf({ scaleCode, weightKg, tareKg }) {
	const typed = weightKg != null;
	if (scaleCode != null && typed) throw codeRefusals.weightTwice();
	if (scaleCode == null && !typed) {
		if (tareKg) throw codeRefusals.tareWithoutWeight();
		return null;
	}
	const reading = typed ? { scaleId: null, weightKg: checkWeight(weightKg) } : readingOf(scaleCode);
	const weights = { grossKg: reading.weightKg, tareKg: roundKg(tareKg ?? 0) };
	const netKg = roundKg(new Big(weights.grossKg).minus(weights.tareKg));
	if (netKg <= 0) throw codeRefusals.tareTooHeavy(weights);
	const wasKeyed = sameText(reading.scaleId, TYPED_SCALE);
	return {
		weightKg: netKg,
		...weights,
		scaleId: wasKeyed ? null : reading.scaleId,
		scaleCode: scaleCode ?? null,
		typed: typed || wasKeyed,
	};
}

/** A product in litres with the unit "kg × 1.087" has said what a litre weighs. */
function kgByOtherUnit({ units }) {
	const unit = units.find(({ code }) => kgIn(code) !== null);
	return unit ? new Big(kgIn(unit.code)).div(unit.factor).toNumber() : null;
}

/** What one base unit weighs in kg, or null when nobody has said. */
export const kgPerUnit = (product, unitWeightKg) =>
	kgIn(product.baseUnit) ?? unitWeightKg ?? product.unitWeightKg ?? kgByOtherUnit(product);

/** The quantity that a net weight stands for, or null when the product's unit does not tell. */
export function qtyFromWeight(product, netKg, unitWeightKg) {
	const perUnit = kgPerUnit(product, unitWeightKg);
	if (perUnit === null) return null;
	// A third of a kilogram has no exact decimal, which must not tip a half the wrong way.
	const qty = new Big(netKg).div(perUnit).prec(14);
	return roundQty(qty, takesWholeNumbers(product) ? 0 : 3);
}

/** The `{qtyBase, weighing}` of a body with `qty` and `unitCode`, a weight, or both. */
export function measure(product, body) {
	const weighing = weighingOf(body);
	if (body.qty == null && !weighing) throw stockRefusals.quantityMissing();
	const qtyBase =
		body.qty == null
			? qtyFromWeight(product, weighing.weightKg, body.unitWeightKg)
			: toBaseQty(product, body.qty, body.unitCode);
	if (qtyBase === null) throw codeRefusals.weightNeedsQuantity(product);
	return { qtyBase: checkAboveZero(qtyBase), weighing };
}
