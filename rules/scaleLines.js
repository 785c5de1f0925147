// The lines that scales send, in their makers' formats, and the code that a stable weight becomes.
import { scaleCodeFor, toKg } from "./weights.js";

/** Scales write "t" for taels and "gr" for grains, so only these are taken from one. */
const SCALE_UNITS = ["mg", "g", "kg", "lb", "oz"];

/** A scale prints no thousands separator, so a comma is a decimal point. */
const NUMBER = String.raw`([+-]? *\d+(?:[.,]\d+)?)`;
const pattern = (text) => new RegExp(`^${text.replace("#", NUMBER)}$`);

const A_AND_D_WEIGHT = pattern(String.raw`(ST|US|QT),(?:GS,|NT,)?# *(\S+)`);
const SICS_WEIGHT = pattern(String.raw`S +([SD]) +# +(\S+)`);
const SBI_WEIGHT = pattern(String.raw`(?:N1? *)?#(?: *([^\s\d.,]\S*))?`);
const BARE_WEIGHT = pattern("#");

function weight(digits, unit, isStable) {
	const number = Number(digits.replace(",", ".").replaceAll(" ", ""));
	if (!isStable) return { state: "unstable", number, unit };
	if (!SCALE_UNITS.includes(unit)) return { state: "otherUnit", number, unit };
	return { state: number > 0 ? "stable" : "empty", number, unit };
}

/** `ST,+001234.5  g`. The header is ST when stable, US when not, and OL beyond the range. */
function readAandD(line) {
	if (line.startsWith("OL,")) return { state: line.includes(",-") ? "underload" : "overload" };
	if (line.startsWith("EC,")) return { state: "error" };
	const [, header, digits, unit] = A_AND_D_WEIGHT.exec(line) ?? [];
	return header && weight(digits, unit, header !== "US");
}

const SICS_STATES = { "S +": "overload", "S -": "underload", "S I": "unstable" };

/** `S S     100.00 g`. The second letter is S when stable, and D when not. */
function readSics(line) {
	if (Object.hasOwn(SICS_STATES, line)) return { state: SICS_STATES[line] };
	if (/^E[STL]$|^S S +Error/.test(line)) return { state: "error" };
	const [, status, digits, unit] = SICS_WEIGHT.exec(line) ?? [];
	return status && weight(digits, unit, status === "S");
}

/** `+   1255.7 g`, with or without `N` before it. The unit is there only while it is stable. */
function readSbi(line) {
	const status = line.replace(/^Stat +/, "");
	if (/^(H|High)$/.test(status)) return { state: "overload" };
	if (/^(L|Low)$/.test(status)) return { state: "underload" };
	if (/err/i.test(status)) return { state: "error" };
	// A verified balance puts its last digit in brackets.
	const [, digits, unit] = SBI_WEIGHT.exec(line.replace(/[[\]]/g, "")) ?? [];
	return digits && weight(digits, unit, Boolean(unit));
}

/** A scale that acts as a keyboard often types just the number, and only once it is stable. */
const readNumberIn = (unit) => (line) => BARE_WEIGHT.test(line) && weight(line, unit, true);

/** `request` asks the scale for its weight. `baudRate` and `frame` are the usual factory settings. */
export const SCALE_FORMATS = {
	aAndD: { label: "A&D", read: readAandD, request: "Q\r\n", baudRate: 2400, frame: "7E1" },
	sics: { label: "MT-SICS", read: readSics, request: "SI\r\n", baudRate: 9600, frame: "8N1" },
	sbi: { label: "SBI", read: readSbi, request: "\x1bP\r\n", baudRate: 1200, frame: "7O1" },
	grams: { label: "Number in g", read: readNumberIn("g") },
	kilograms: { label: "Number in kg", read: readNumberIn("kg") },
};

/**
 * Gives `{state, number?, unit?}`. The state is "stable", "unstable", "empty", "overload",
 * "underload", "otherUnit", "error", or "unreadable" with the `line`.
 */
export const readScaleLine = (format, line) =>
	SCALE_FORMATS[format].read(line.trim()) || { state: "unreadable", line };

/** The code for what `readScaleLine` gave, or null unless that is a stable weight. */
export function codeOfReading(scaleId, { state, number, unit }) {
	if (state !== "stable" || toKg(number, unit) === 0) return null;
	const isMetric = unit === "kg" || unit === "g";
	return isMetric
		? scaleCodeFor(scaleId, number, unit)
		: scaleCodeFor(scaleId, toKg(number, unit), "kg");
}
