// Turns a record into what a form holds, and back.
//
// A field is `{name, label, type}`. Its type is "text" (the default), "password", "number", "day", "flag",
// "choice" or "choices" (of `options`), "ref" or "refs" (to rows of a `table`), "texts", "lines"
// (of `fields`) or "group" (of `fields`). It may add `initial`, `required`, and `when(values, view)`
// if it applies only at times. Its `hint` may be a function of the same two, as its `unit` is.
// Lines that stand for others while they are empty give those by `implied(values, view)`.
// `optional`, `wide` and `input` (a text box's props) only change how it is drawn.
import { refusalOf } from "../../../rules/refusal.js";
import { typedRefusals } from "../../../rules/refusals/typed.js";
import { readTypedDay, readTypedNumber, typedNumberText } from "../../../rules/typed.js";

export const DECIMAL_MARK = (0.5).toLocaleString().includes(",") ? "," : ".";
const LIST_TYPES = ["choices", "refs", "texts", "lines"];

export const applies = (field, values, view) => !field.when || Boolean(field.when(values, view));

function valueOf(field, saved) {
	const value = saved ?? field.initial;
	if (field.type === "group") return formValues(field.fields, value);
	if (field.type === "flag") return Boolean(value);
	if (value == null) return LIST_TYPES.includes(field.type) ? [] : "";
	if (field.type === "number") return typedNumberText(value, DECIMAL_MARK);
	if (field.type !== "lines") return value;
	return value.map((line) => ({
		...(line.id && { id: line.id }),
		...formValues(field.fields, line),
	}));
}

/** What a form starts with: the record's values as text, or blanks. */
export const formValues = (fields, record) =>
	Object.fromEntries(fields.map((field) => [field.name, valueOf(field, record?.[field.name])]));

function orRefusal(read) {
	let value;
	return refusalOf(() => (value = read())) ?? value;
}

function inputOf(field, value, view) {
	switch (field.type) {
		case "number":
			return orRefusal(() => readTypedNumber(value, DECIMAL_MARK));
		case "day":
			return orRefusal(() => readTypedDay(value));
		case "ref":
			return value || null;
		case "password":
			return value || undefined;
		case "texts":
			return value.filter((text) => text.trim() !== "");
		case "lines":
			return value.map((line) => ({
				...(line.id && { id: line.id }),
				...formInput(field.fields, line, view),
			}));
		case "group":
			return formInput(field.fields, value, view);
		default:
			return value;
	}
}

/** What the schema takes, from the fields that apply. What cannot be read becomes a Refusal. */
export function formInput(fields, values, view) {
	const read = (field) =>
		field.required && values[field.name].trim() === ""
			? typedRefusals.blank()
			: inputOf(field, values[field.name], view);
	const applying = fields.filter((field) => applies(field, values, view));
	return Object.fromEntries(applying.map((field) => [field.name, read(field)]));
}

/** Only what was edited is sent, so a save never undoes what changed on the floor meanwhile. */
export function editedFields(input, before, after) {
	const edited = ([name]) => JSON.stringify(before[name]) !== JSON.stringify(after[name]);
	return Object.fromEntries(Object.entries(input).filter(edited));
}
