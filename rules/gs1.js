// GS1 element strings: a product's GTIN with its lot, serial, expiry, count and net weight.
import parser from "gs1-barcode-parser-mod";
import { hasRightCheckDigit } from "./gtin.js";
import { codeRefusals } from "./refusals/codes.js";

const SEPARATOR = "\x1d";
const HAS_GTIN = /0[12]\)?\d{14}/;
const LONGEST_LABEL = 200;
const NET_KG = /^310\d$/;
const OPEN_ENDED = ["10", "21"];
/** What a product's label carries after a lot or a serial. */
const FOLLOWERS = /^(10|11|13|15|17|21|30|37|310\d)/;

function elementsOf(text) {
	try {
		return parser.parseBarcode(text).parsedCodeItems;
	} catch {
		return null;
	}
}

/** Day 00 is a month's last. The parser rolls a day that does not exist into the next month. */
function isRealDate({ raw, isoDate }) {
	const [, month, day] = isoDate.split("-");
	return raw.slice(2, 4) === month && ["00", day].includes(raw.slice(4));
}

const isSound = (element) =>
	element.raw !== "" &&
	(OPEN_ENDED.includes(element.ai) || /^\d+$/.test(element.raw)) &&
	(!element.isoDate || isRealDate(element));

/** The other ways to read a label whose last field may have lost the separator that ended it. */
function splitReadings(elements) {
	const last = elements.at(-1);
	if (!OPEN_ENDED.includes(last.ai)) return [];
	return [...last.raw].flatMap((_, end) => {
		const tail = last.raw.slice(end);
		const rest = end > 0 && FOLLOWERS.test(tail) && elementsOf(tail);
		const fits = (element) => isSound(element) && !elements.some(({ ai }) => ai === element.ai);
		if (!rest || !rest.every(fits)) return [];
		const split = [...elements.slice(0, -1), { ...last, raw: last.raw.slice(0, end) }, ...rest];
		return [split, ...splitReadings(split)];
	});
}

function factsOf(elements) {
	const find = (pattern) => elements.find(({ ai }) => pattern.test(ai));
	const weight = find(NET_KG);
	return {
		gtin: find(/^0[12]$/)?.raw,
		lot: find(/^10$/)?.raw || undefined,
		serial: find(/^21$/)?.raw || undefined,
		expiry: find(/^17$/)?.isoDate,
		count: Number(find(/^3[07]$/)?.raw) || undefined,
		weightKg: (weight && Number(`${weight.raw}e-${weight.ai[3]}`)) || undefined,
	};
}

/**
 * Each way to read `text` as a GS1 label, the plain one first; none when it is no such label.
 * There are several only where a scanner may have dropped the separator.
 */
export function readGs1(text) {
	if (text.length > LONGEST_LABEL || !HAS_GTIN.test(text)) return [];
	const elements = elementsOf(text.split(SEPARATOR).filter(Boolean).join(SEPARATOR));
	const { gtin } = factsOf(elements ?? []);
	if (!/^\d{14}$/.test(gtin)) return [];
	if (!hasRightCheckDigit(gtin)) throw codeRefusals.gs1CheckDigit(gtin);
	const badDate = elements.find((element) => element.isoDate && !isRealDate(element));
	if (badDate) throw codeRefusals.gs1Date(badDate.raw);

	const isDelimited = text.includes(SEPARATOR) || text.startsWith("(");
	return [elements, ...(isDelimited ? [] : splitReadings(elements))].map(factsOf);
}
