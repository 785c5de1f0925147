// GS1 labels: a product's GTIN or a pallet's SSCC, with lot, serial, expiry, count and net weight.
import Big from "big.js";
import parser from "gs1-barcode-parser-mod";
import { elementsOfLink } from "./digitalLink.js";
import { hasRightCheckDigit } from "./gtin.js";
import { codeRefusals } from "./refusals/codes.js";
import { kgIn } from "./units/table.js";

const SEPARATOR = "\x1d";
const HAS_KEY = /0[12]\)?\d{14}|00\)?\d{18}/;
const LONGEST_LABEL = 200;

/** The first three digits of a net weight's identifier. The fourth is its number of decimals. */
const NET_WEIGHT_UNITS = { 310: "kg", 320: "lb", 357: "oz" };

/** The fields that only a separator ends, and what each may hold. */
const OPEN_ENDED = {
	10: /^.{1,20}$/,
	21: /^.{1,20}$/,
	30: /^\d{1,8}$/,
	37: /^\d{1,8}$/,
	240: /^.{1,30}$/,
	241: /^.{1,30}$/,
};

/** What suppliers print after such a field: lot, dates, serial, item numbers, count and measures. */
const FOLLOWERS = /^(1[0-35-7]|21|24[01]|3[07]|3[1-3]\d\d|357\d)/;

function elementsOf(text) {
	try {
		return parser.parseBarcode(text).parsedCodeItems;
	} catch {
		return null;
	}
}

/** Day 00 is a month's last. The parser rolls a day that does not exist into the next month. */
function hasFalseDate({ raw, isoDate }) {
	if (!isoDate || raw.length !== 6) return false;
	const [, month, day] = isoDate.split("-");
	return raw.slice(2, 4) !== month || !["00", day].includes(raw.slice(4));
}

const isSound = (element) =>
	(OPEN_ENDED[element.ai] ?? /^\d+$/).test(element.raw) && !hasFalseDate(element);

/** Each way to read a label whose open-ended fields may have lost the separators that ended them. */
function readingsOf(elements) {
	const last = elements.at(-1);
	if (!OPEN_ENDED[last.ai]) return [elements];
	const splits = [...last.raw].flatMap((_, end) => {
		const head = { ...last, raw: last.raw.slice(0, end) };
		const tail = last.raw.slice(end);
		const rest = isSound(head) && FOLLOWERS.test(tail) && elementsOf(tail);
		const isNew = (element) => !elements.some(({ ai }) => ai === element.ai);
		const fits = (element) => isNew(element) && (OPEN_ENDED[element.ai] || isSound(element));
		return rest && rest.every(fits) ? readingsOf([...elements.slice(0, -1), head, ...rest]) : [];
	});
	return isSound(last) ? [elements, ...splits] : splits;
}

function netKgOf(elements) {
	const unitOf = ({ ai }) => ai.length === 4 && NET_WEIGHT_UNITS[ai.slice(0, 3)];
	const weights = elements.filter((element) => unitOf(element) && isSound(element));
	// Where a label states both, its pounds are the rounded copy.
	const weight = weights.find((element) => unitOf(element) === "kg") ?? weights[0];
	if (!weight) return undefined;
	const number = new Big(`${weight.raw}e-${weight.ai[3]}`);
	return (
		number
			.times(kgIn(unitOf(weight)))
			.round(6)
			.toNumber() || undefined
	);
}

function factsOf(elements) {
	const find = (...ais) => elements.find(({ ai }) => ais.includes(ai));
	const count = find("30", "37");
	return {
		sscc: find("00")?.raw,
		gtin: find("01", "02")?.raw,
		lot: find("10")?.raw || undefined,
		serial: find("21")?.raw || undefined,
		expiry: (find("17") ?? find("15"))?.isoDate,
		count: (count && isSound(count) && Number(count.raw)) || undefined,
		weightKg: netKgOf(elements),
	};
}

/**
 * Each way to read `text` as a GS1 label, the plain one first; none when it is no such label.
 * There are several only where a scanner may have dropped the separator.
 */
export function readGs1(text) {
	if (text.length > LONGEST_LABEL) return [];
	const link = elementsOfLink(text);
	const joined = (link ?? text.split(SEPARATOR).filter(Boolean)).join(SEPARATOR);
	const elements = (HAS_KEY.test(joined) && elementsOf(joined)) || [];
	const { gtin, sscc } = factsOf(elements);
	const keys = [gtin, sscc].filter(Boolean);
	if (keys.length === 0 || !keys.every((key) => /^\d+$/.test(key))) return [];
	const misread = keys.find((key) => !hasRightCheckDigit(key));
	if (misread) throw codeRefusals.gs1CheckDigit(misread);
	const badDate = elements.find(hasFalseDate);
	if (badDate) throw codeRefusals.gs1Date(badDate.raw);

	const isDelimited = link || text.includes(SEPARATOR) || text.startsWith("(");
	const readings = isDelimited ? [] : readingsOf(elements);
	return (readings.length > 0 ? readings : [elements]).map(factsOf);
}
