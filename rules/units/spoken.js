// The unit in which a person would say an amount: 0.4 g, and not 0.0004 kg.
import Big from "big.js";
import { kgIn, knownUnit } from "./table.js";

/** Each is a thousandth of its key. */
const SMALLER_UNITS = { t: "kg", kg: "g", l: "ml", m3: "l" };

/** People say "0.5 kg", but "50 g". */
const SMALL = 0.1;

/** Above this, nobody reads out a fraction of a gram. */
const HEAVY_KG = 10;

const isSmall = (number) => number !== 0 && Math.abs(number) < SMALL;

/** `{code, times}`: the unit to say `qty` of `unitCode` in, and how many of it make one of those. */
export function spokenUnit(qty, unitCode) {
	const smaller = isSmall(qty) && SMALLER_UNITS[knownUnit(unitCode)?.symbol];
	if (!smaller) return { code: unitCode, times: 1 };
	const { code, times } = spokenUnit(qty * 1000, smaller);
	return { code, times: times * 1000 };
}

const KILOGRAMS = { code: "kg", times: 1 };
const GRAMS = { code: "g", times: 1000 };

/** As `spokenUnit`, for a weight. It is g or kg, as on a scale, and g for a product that is kept so. */
export function spokenWeightUnit(kg, product) {
	if (Math.abs(kg) >= HEAVY_KG) return KILOGRAMS;
	const keptInGrams = Number(kgIn(product?.baseUnit) ?? 1) <= 0.001;
	const splitsAGram = !new Big(kg).round(3).eq(kg);
	return isSmall(kg) || keptInGrams || splitsAGram ? GRAMS : KILOGRAMS;
}

/** The figure for an amount in a spoken unit, to three decimals. */
export const figureIn = ({ times }, amount) =>
	new Big(amount).times(times).round(3, Big.roundHalfUp).toNumber();
