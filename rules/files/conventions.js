// Works out from a whole file how it writes numbers and dates. What stays open is never guessed.
import { fileRefusals } from "../refusals/files.js";
import { DATE_ORDERS, dateReadings } from "./dates.js";
import { DECIMAL_MARKS, numberReadings } from "./numbers.js";

/**
 * `learn` every cell, then `read` each. A cell with one meaning has that meaning. One with several
 * follows the `chosen` way, or else the ways that fit all other cells, and among those the `usual`.
 */
function convention({ ways, readingsOf, chosen, usual, unreadable, ambiguous }) {
	let fitting = ways;
	let example = null;
	const meanings = (readings, among) =>
		[...new Set(among.map((way) => readings[way]))].filter((value) => value !== undefined);

	function likelyWays(text) {
		if (chosen) return [chosen];
		return fitting.includes(usual(text)) ? [usual(text)] : fitting;
	}

	return {
		learn(text) {
			const readings = readingsOf(text);
			const fits = (way) => readings[way] !== undefined;
			if (ways.some(fits)) fitting = fitting.filter(fits);
		},

		read(text) {
			const readings = readingsOf(text);
			const possible = meanings(readings, ways);
			if (possible.length === 0) throw unreadable(text);
			if (possible.length === 1) return possible[0];
			const likely = meanings(readings, likelyWays(text));
			if (likely.length !== 1) throw ambiguous({ text, possible }, { text, readings });
			example ??= { text, value: likely[0] };
			return likely[0];
		},

		/** The first cell that could have been read otherwise, as `{text, value}`. */
		example: () => example,
	};
}

/** `decimalMark` and `dateOrder` are the user's answers, if any. */
export const conventionsOf = ({ delimiter, decimalMark, dateOrder }) => ({
	number: convention({
		ways: DECIMAL_MARKS,
		readingsOf: numberReadings,
		chosen: decimalMark,
		// A spreadsheet with decimal commas cannot part its cells with commas too.
		usual: (text) => delimiter === "," && !text.includes(",") && "point",
		unreadable: fileRefusals.notANumber,
		ambiguous: fileRefusals.numberAmbiguous,
	}),
	date: convention({
		ways: DATE_ORDERS,
		readingsOf: dateReadings,
		chosen: dateOrder,
		// No country that writes 03.04.2027 puts the month first.
		usual: (text) => /^\d+\. ?\d+\. ?\d{4}/.test(text) && "dmy",
		unreadable: fileRefusals.notADate,
		ambiguous: fileRefusals.dateAmbiguous,
	}),
});
