// A number or a date in words that cannot be read in two ways.

const LONG_DATE = { day: "numeric", month: "long", year: "numeric", timeZone: "UTC" };

export function readingText(value) {
	if (typeof value === "string") return new Date(value).toLocaleDateString("en-GB", LONG_DATE);
	const below = Math.floor(value);
	const above = Math.ceil(value);
	return `${value} (${below === above ? "a whole number" : `between ${below} and ${above}`})`;
}
