// Numbers and dates as people type them in a form. What could be read in two ways is refused.
import Big from "big.js";
import { typedRefusals } from "./refusals/typed.js";
import { dateReadings } from "./files/dates.js";
import { numberReadings } from "./files/numbers.js";

const DOTTED_DAY = /^\d\d?\. ?\d\d?\. ?\d{4}/;

const meaningsOf = (readings) => [...new Set(Object.values(readings))].filter((one) => one != null);

/** A number as its reader writes it, in a form that `readTypedNumber` gives back unchanged. */
export const typedNumberText = (number, decimalMark) =>
	new Big(number).toFixed().replace(".", decimalMark);

/** Reads "12.5", "12,5" or "1 250,5". Blank is null, never 0. */
export function readTypedNumber(typed, decimalMark) {
	const text = typed.trim();
	if (text === "") return null;
	// In a form, "1e3" is a slip of the finger or a scanned code.
	const meanings = /e/i.test(text) ? [] : meaningsOf(numberReadings(text));
	if (meanings.length === 0) throw typedRefusals.numberExpected(decimalMark);
	const [fraction, thousands] = meanings.sort((a, b) => Math.abs(a) - Math.abs(b));
	// "1.125" in the reader's own mark is a fraction. Nobody needs the zeros of "1.500" for one.
	if (!thousands || (text.includes(decimalMark) && !text.endsWith("0"))) return fraction;
	throw typedRefusals.twoMeanings([thousands, typedNumberText(fraction, decimalMark)]);
}

/** Reads "2027-04-03", "3.4.2027", "3 Apr 2027", or "25/4/2027" in either order, as `YYYY-MM-DD`. */
export function readTypedDay(typed) {
	const text = typed.trim();
	if (text === "") return null;
	const readings = dateReadings(text);
	// Dots put the day first. With other marks, half the world puts the month first.
	const days = meaningsOf(DOTTED_DAY.test(text) ? [readings.dmy] : readings);
	if (days.length === 0) throw typedRefusals.notADay();
	if (days.length > 1) throw typedRefusals.twoMeanings(days);
	return days[0];
}
