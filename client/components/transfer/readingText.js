// A number or a date in words that cannot be read in two ways.
import { plural } from "../../../rules/text";

const LONG_DATE = { day: "numeric", month: "long", year: "numeric", timeZone: "UTC" };

export function readingText(value) {
	if (typeof value === "string") return new Date(value).toLocaleDateString("en-GB", LONG_DATE);
	const decimals = String(value).split(".")[1]?.length;
	return `${value} (${decimals ? plural(decimals, "decimal") : "a whole number"})`;
}
