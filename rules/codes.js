// The grammar of the product's own codes, for reading and for printing.
import { cleanScan } from "./scanText.js";
import { fold } from "./text.js";
import { readScaleCode } from "./weights.js";

const PREFIXES = {
	order: "KB",
	container: "CT",
	workCenter: "WC",
	location: "LC",
	count: "IC",
	pickOrder: "PK",
	receipt: "RC",
	badge: "US",
	product: "PR",
};
const KINDS = new Map(Object.entries(PREFIXES).map(([kind, prefix]) => [fold(prefix), kind]));
const TAGS = { lot: "L", serial: "S", email: "E" };

/** The text of a label: `codeFor("product", "FLOUR", {lot: "L1"})` is `PR:FLOUR;L:L1`. */
export function codeFor(kind, value, extras) {
	const code = `${PREFIXES[kind]}:${value}`;
	if (!extras) return code;
	const given = Object.entries(TAGS).filter(([name]) => extras[name]);
	return code + given.map(([name, tag]) => `;${tag}:${extras[name]}`).join("");
}

function extrasOf(parts) {
	const extras = {};
	for (const [name, tag] of Object.entries(TAGS)) {
		const part = parts.find((text) => fold(text).startsWith(`${fold(tag)}:`));
		if (part) extras[name] = part.trim().slice(2).trim() || undefined;
	}
	return extras;
}

/**
 * Reads a scan as `{kind, value, lot?, serial?, email?}`, a scale reading, or `{kind: "bare"}`
 * for text with none of our prefixes. Only a malformed scale code is refused here.
 */
export function parseCode(raw) {
	const text = cleanScan(raw);
	const prefix = text[2] === ":" ? fold(text.slice(0, 2)) : null;
	if (prefix === "sc") return { kind: "scale", scaleCode: text, ...readScaleCode(text) };
	if (!KINDS.has(prefix)) return { kind: "bare", value: text };
	const [value, ...parts] = text.slice(3).split(";");
	return { kind: KINDS.get(prefix), value: value.trim(), ...extrasOf(parts) };
}

const CODE_START = new RegExp(`(\\][a-z]\\d)?(${[...KINDS.keys(), "sc"].join("|")}):`, "gi");

/** Each way to read a field's text as `{typed, code}`: what was typed, and then one of our codes. */
export const splitsAtCode = (text) =>
	[...text.matchAll(CODE_START)].map(({ index }) => ({
		typed: text.slice(0, index),
		code: text.slice(index),
	}));
