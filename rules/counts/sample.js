// Counting by weight: a sample `{qty, weightKg}` tells what one piece weighs.
import Big from "big.js";

const LEAST_PIECES = 10;

/** On a scale that shows grams, one gram is 1% of this. */
const LEAST_KG = 0.1;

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
