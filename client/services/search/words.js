// How well typed words fit a name, in any order and whatever their case, accents and punctuation.
import { searchable } from "../../../rules/text.js";

const SEPARATORS = /[\s!-/:-@[-`{-~]+/g;
const MISFIT = { whole: 0, start: 1, inside: 2, typo: 4 };

const plain = (text) => searchable(text).replace(/×/g, "x");

/** Numbers stand apart, so that "M8x30", "M8 × 30" and "m8 30" share their words. */
const spaced = (text) => text.replace(/\d+/g, " $& ").replace(SEPARATORS, " ").trim();

/** The form in which a name is searched: each of its words between spaces. */
export const searchText = (name) => ` ${spaced(plain(name))} `;

export const typedWords = (query) =>
	[...new Set(plain(query).split(SEPARATORS))]
		.filter(Boolean)
		.map(spaced)
		.map((inside) => ({ inside, start: ` ${inside}`, whole: ` ${inside} `, corrections: [] }));

function wordMisfit(text, { whole, start, inside, corrections }) {
	if (!text.includes(inside)) {
		return corrections.some((correction) => text.includes(correction)) ? MISFIT.typo : Infinity;
	}
	if (text.includes(whole)) return MISFIT.whole;
	return text.includes(start) ? MISFIT.start : MISFIT.inside;
}

/** 0 when every word is a whole word of the text, more for a looser fit, and Infinity for none. */
export function misfitOf(text, words) {
	let misfit = 0;
	for (let i = 0; i < words.length && misfit < Infinity; i++) misfit += wordMisfit(text, words[i]);
	return misfit;
}
