// Numbers and dates as people type them in a form. What could be read in two ways is refused.
import Big from "big.js";
import { typedRefusals } from "./refusals/typed.js";

const PLAIN_NUMBER = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** A number as its reader writes it, in a form that `readTypedNumber` gives back unchanged. */
export const typedNumberText = (number, decimalMark) =>
	new Big(number).toFixed().replace(".", decimalMark);

function unsignedNumber(text, decimalMark) {
	const [plain, grouped] = [PLAIN_NUMBER.exec(text), GROUPED_NUMBER.exec(text)];
	if (!/\d/.test(text) || !(plain || grouped)) throw typedRefusals.notANumber(decimalMark);
	const asGrouped = grouped && Number(`${grouped[1].replace(/\D/g, "")}.${grouped[3] ?? ""}`);
	if (!plain) return asGrouped;

	const asDecimal = Number(`0${plain[1]}.${plain[3] ?? ""}`);
	// "1.125" in the reader's own mark is a fraction. Nobody needs the zeros of "1.500" for one.
	if (grouped && (plain[2] !== decimalMark || text.endsWith("0"))) {
		throw typedRefusals.twoMeanings([asGrouped, typedNumberText(asDecimal, decimalMark)]);
	}
	return asDecimal;
}

/** Reads "12.5", "12,5" or "1 250,5". Blank is null, never 0. */
export function readTypedNumber(typed, decimalMark) {
	const text = typed.trim().replace(/\s+/g, " ");
	if (text === "") return null;
	const number = unsignedNumber(text.replace(/^[+-] ?/, ""), decimalMark);
	return text.startsWith("-") ? -number : number;
}

function calendarDay(year, month, day) {
	const iso = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
	return new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(iso) ? [iso] : [];
}

/** Reads "2027-04-03", "3.4.2027", or "25/4/2027" in either order, as `YYYY-MM-DD`. */
export function readTypedDay(typed) {
	const text = typed.trim();
	if (text === "") return null;
	const [, first, mark, second, third] =
		/^(\d{4}|\d\d?) ?([-./ ]) ?(\d\d?) ?\2 ?(\d{4}|\d\d?)\.?$/.exec(text) ?? [];
	if (!first || (first.length === 4) === (third.length === 4)) throw typedRefusals.notADay();

	// Dots always put the day first. With other marks, half the world puts the month first.
	const days =
		first.length === 4
			? calendarDay(first, second, third)
			: [
					...calendarDay(third, second, first),
					...(mark === "." ? [] : calendarDay(third, first, second)),
				];
	if (days.length === 0) throw typedRefusals.noSuchDay();
	if (new Set(days).size > 1) throw typedRefusals.twoMeanings(days);
	return days[0];
}
