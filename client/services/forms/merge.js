// Joins what two people changed in one form. values.js says what a field is.
import { formValues } from "./values.js";

const TYPED_TYPES = [undefined, "text", "number", "day", "choice"];
const SET_TYPES = ["choices", "refs", "texts"];

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The change of whoever made one, or else what `whenBoth()` makes of the two. */
function eitherChange({ base, mine, theirs }, whenBoth) {
	if (same(mine, base)) return theirs;
	return same(theirs, base) || same(theirs, mine) ? mine : whenBoth();
}

const ofEach = ({ base, mine, theirs }, pick) => ({
	base: pick(base),
	mine: pick(mine),
	theirs: pick(theirs),
});

/** A line without an id is known by its first field: the first flour, the second flour. */
function byIdentity(lines, [{ name }]) {
	const seen = new Map();
	const identityOf = (line) => {
		seen.set(line[name], (seen.get(line[name]) ?? 0) + 1);
		return `${seen.get(line[name])} ${line[name]}`;
	};
	return new Map(lines.map((line) => [line.id ?? identityOf(line), line]));
}

function mergeLines({ fields, label, noun }, versions, clashes) {
	const known = ofEach(versions, (lines) => byIdentity(lines, fields));
	return [...new Set([...known.theirs.keys(), ...known.mine.keys()])].flatMap((identity) => {
		const line = ofEach(known, (lines) => lines.get(identity));
		const merged = eitherChange(line, () => {
			if (!line.mine || !line.theirs) {
				clashes.push(`${label} (a ${noun} that one of you removed is kept)`);
				return line.mine ?? line.theirs;
			}
			return mergeFields(fields, { ...line, base: line.base ?? formValues(fields) }, clashes);
		});
		return merged ?? [];
	});
}

function mergeField(field, versions, clashes) {
	const { base, mine, theirs } = versions;
	if (field.type === "group") return mergeFields(field.fields, versions, clashes);
	if (field.type === "lines") return mergeLines(field, versions, clashes);
	if (SET_TYPES.includes(field.type)) {
		const stays = (one) => !base.includes(one) || (mine.includes(one) && theirs.includes(one));
		return [...new Set([...theirs, ...mine])].filter(stays);
	}
	const isTyped = TYPED_TYPES.includes(field.type);
	clashes.push(isTyped ? `${field.label} (they have ${theirs || "none"})` : field.label);
	return mine;
}

function mergeFields(fields, versions, clashes) {
	const merged = { ...versions.mine };
	for (const field of fields) {
		const values = ofEach(versions, (all) => all[field.name]);
		merged[field.name] = eitherChange(values, () => mergeField(field, values, clashes));
	}
	return merged;
}

/**
 * `versions` are the form's values: the `base` that both began with, `mine` and `theirs`. Gives the
 * joined `values`, and in `clashes` words for each place that both changed, where mine stands.
 */
export function mergeEdits(fields, versions) {
	const clashes = [];
	return { values: mergeFields(fields, versions, clashes), clashes };
}
