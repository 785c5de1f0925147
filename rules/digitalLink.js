// A GS1 Digital Link: a web address that spells out a label's fields. It is read, never opened.

/** A brand may put its own path before the GTIN or SSCC. */
const FIELDS_IN_PATH = /\/(01\/\d{8,14}|00\/\d{18})(\/\d{2,4}\/[^/]+)*(?=\/?$)/;
const IDENTIFIER = /^\d{2,4}$/;

function fieldsIn({ pathname, searchParams }) {
	const parts = FIELDS_IN_PATH.exec(pathname)?.[0].split("/").slice(1).map(decodeURIComponent);
	if (!parts) return null;
	const fields = parts.flatMap((part, index) => (index % 2 ? [] : [[part, parts[index + 1]]]));
	return [...fields, ...searchParams].filter(([identifier]) => IDENTIFIER.test(identifier));
}

/** The link's fields as element strings, such as "10ABC". Null for any other text. */
export function elementsOfLink(text) {
	if (!/^https?:\/\//i.test(text)) return null;
	try {
		const written = ([ai, value]) => ai + (ai === "01" ? value.padStart(14, "0") : value);
		return fieldsIn(new URL(text))?.map(written) ?? null;
	} catch {
		return null;
	}
}
