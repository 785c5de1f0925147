// How well typed words fit a name, in any order and whatever their case, accents and punctuation.
import { searchable } from "../../../rules/text.js";

const SEPARATORS = /[\s!-/:-@[-`{-~]+/g;

export const MISFIT = { whole: 1, start: 2, inside: 3, typo: 5, none: 255 };

const plain = (text) => searchable(text).replace(/×/g, "x");

/** Numbers stand apart, so that "M8x30", "M8 × 30" and "m8 30" share their words. */
const spaced = (text) => text.replace(/\d+/g, " $& ").replace(SEPARATORS, " ").trim();

/** The form in which a name is searched: each of its words between spaces. */
export const searchText = (name) => ` ${spaced(plain(name))} `;

export const typedWords = (query) =>
	[...new Set(plain(query).split(SEPARATORS))]
		.filter(Boolean)
		.map(spaced)
		.map((inside) => ({ inside, start: ` ${inside}`, whole: ` ${inside} ` }));

export function misfitOf(text, { whole, start, inside }) {
	if (!text.includes(inside)) return MISFIT.none;
	if (!text.includes(start)) return MISFIT.inside;
	return text.includes(whole) ? MISFIT.whole : MISFIT.start;
}

export const hasWords = (text, words) => words.every(({ inside }) => text.includes(inside));
