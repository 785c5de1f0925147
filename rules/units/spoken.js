// The unit in which a person would say an amount: 0.4 g, and not 0.0004 kg.
import Big from "big.js";
import { kgIn, knownUnit } from "./table.js";

/** Each is a thousandth of its key. */
const SMALLER_UNITS = { t: "kg", kg: "g", l: "ml", m3: "l" };

/** People say "0.5 kg", but "50 g". */
const SMALL = 0.1;

/** Above this, nobody reads out a fraction of a gram. */
const HEAVY_KG = 10;

const hasAtMost = (decimals, number) => new Big(number).round(decimals).eq(number);

/** Also one below 1 that three decimals would blur, such as a target of 0.1234 kg. */
const isSmall = (number) =>
	number !== 0 && (Math.abs(number) < SMALL || (Math.abs(number) < 1 && !hasAtMost(3, number)));

/** `{code, times}`: the unit to say `qty` of `unitCode` in, and how many of it make one of those. */
export function spokenUnit(qty, unitCode) {
	const smaller = isSmall(qty) && SMALLER_UNITS[knownUnit(unitCode)?.symbol];
	if (!smaller) return { code: unitCode, times: 1 };
	const { code, times } = spokenUnit(new Big(qty).times(1000).toNumber(), smaller);
	return { code, times: times * 1000 };
}

export const KILOGRAMS = { code: "kg", times: 1 };
export const GRAMS = { code: "g", times: 1000 };

/** As `spokenUnit`, for a weight. It is g or kg, as on a scale, and g for a product that is kept so. */
export function spokenWeightUnit(kg, product) {
	if (Math.abs(kg) >= HEAVY_KG) return KILOGRAMS;
	const keptInGrams = Number(kgIn(product?.baseUnit) ?? 1) <= 0.001;
	// As a scale shows it, such as 1234.5 g. A sum that runs to the milligram is rounded instead.
	const splitsAGram = !hasAtMost(3, kg) && hasAtMost(5, kg);
	return isSmall(kg) || keptInGrams || splitsAGram ? GRAMS : KILOGRAMS;
}

/** The figure for an amount in a spoken unit, to three decimals. */
export const figureIn = ({ times }, amount) =>
	new Big(amount).times(times).round(3, Big.roundHalfUp).toNumber();
