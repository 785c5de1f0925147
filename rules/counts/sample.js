// Counting by weight: a sample `{qty, weightKg}` tells what one piece weighs.
import Big from "big.js";
import { roundQty } from "../quantities.js";
import { fold } from "../text.js";
import { takesWholeNumbers } from "../units/table.js";

const LEAST_PIECES = 10;

/** On a scale that shows grams, one gram is 1% of this. */
const LEAST_KG = 0.1;

/** A scale that has no record is taken to show grams. */
const readabilityOf = (facts, code) =>
	facts.scales.by("code", fold(code))[0]?.readabilityKg ?? 0.001;

/** How far off an estimated amount may be, if the sample and the lot are each one scale step off. */
export function plusMinusOf(facts, product, amount, { sampleKg, sampleScale }) {
	if (!amount.estimated || !amount.unitWeightKg) return 0;
	const bySample = sampleKg ? (amount.qtyBase * readabilityOf(facts, sampleScale)) / sampleKg : 0;
	const byScale = readabilityOf(facts, amount.scaleId) / amount.unitWeightKg;
	return roundQty(bySample + byScale, takesWholeNumbers(product) ? 0 : 3);
}

export const unitWeightOf = ({ qty, weightKg }) => new Big(weightKg).div(qty).toNumber();

/** "12 g", to six figures. */
export const gramsText = (kg) => `${new Big(kg).times(1000).prec(6).toFixed()} g`;

/** Why a count from this sample should not be trusted, or null. */
export function sampleDoubt({ qty, weightKg }) {
	const heavyEnough = new Big(LEAST_KG).times(qty).div(weightKg).round(0, Big.roundUp).toNumber();
	const enough = Math.max(heavyEnough, LEAST_PIECES);
	if (qty >= enough) return null;
	return `The sample is too ${weightKg < LEAST_KG ? "light" : "small"} to trust. Weigh ${enough} or more`;
}
