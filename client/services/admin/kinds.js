// Every kind of record that a supervisor keeps. One list screen and one form screen draw them all.
//
// A kind's id is its REST path. It has a `noun`, its `keyField`, its working-set `table`, a
// `purpose` for its empty list, the `schema` and `fields` of its form, `describe(record, view, now)` for
// its row, and `label(record, view, session)`. It may name the kind of code that it is `scanned` as
// and its `stockFilter`, be `importable`, offer a `copy(record, view)`, give `readParams` for
// reading one, and replace any default.
//
// With `columns`, its list is a table at a desk. A column is `{sort, title, share, isFigure?, cell}`:
// the API's name for its order, its share of the width, and `cell(record, view, now)`, which gives
// `{text, tone?, bold?}` or a `{state}`.
import { fold } from "../../../rules/text.js";
import { COMPANY_KINDS } from "./companyKinds.js";
import { nextCode } from "./names.js";
import { ARCHIVED_TAB, WORK_KINDS } from "./workKinds.js";

const ARCHIVING = {
	action: "Archive",
	done: "Archived",
	change: { archived: true },
	question: "It leaves lists, choosers and scans. Its history stays, and you can restore it.",
};
const RESTORING = { action: "Restore", done: "Restored", change: { archived: false } };

const withDefaults = (id, kind) => ({
	id,
	path: `/${id}`,
	labelNoun: "label",
	tabs: [{ label: "In use", params: {} }, ARCHIVED_TAB],
	/** The fields of a saved record. */
	fieldsOf: () => kind.fields,
	/** A saved record as its form takes it. */
	toForm: (record) => record,
	/** What is sent for the edited fields, given all of them and the saved record. */
	toPatch: (edited) => edited,
	/** What "Save and add another" carries over. */
	carried: () => ({}),
	/** Other screens about a record, as `{title, icon, to: [route, params]}`. */
	links: () => [],
	/** What the floor has done on it, as Rows' props with an `id`. */
	progress: () => [],
	isWork: id in WORK_KINDS,
	retirement: ({ archived }) => (archived ? RESTORING : ARCHIVING),
	/** Why a record cannot be archived yet, if so. */
	whyKept: () => false,
	...kind,
});

const KINDS = new Map(
	Object.entries({ ...COMPANY_KINDS, ...WORK_KINDS }).map(([id, kind]) => [
		id,
		withDefaults(id, kind),
	]),
);

export const kindOf = (id) => KINDS.get(id);

export const SCANNED_KINDS = [...KINDS.values()].filter(({ scanned }) => scanned);

/** The code or number for the record that follows this one, as `{number: "MO-13"}`. */
export function keyAfter({ keyField, table }, record, view) {
	if (keyField !== "code" && keyField !== "number") return {};
	const isTaken = (code) => view[table].by("code", fold(code)).length > 0;
	return { [keyField]: nextCode(record[keyField], isTaken) };
}

/** A new document is numbered after the newest that this device holds. Ids sort by age. */
export function nextNumber(kind, view) {
	const held = kind.keyField === "number" ? view[kind.table].all() : [];
	return held.length > 0
		? keyAfter(
				kind,
				held.reduce((a, b) => (a.id > b.id ? a : b)),
				view,
			)
		: {};
}

/** How many records of a kind of work are under its Open tab. Other sections have none. */
export function openCount(id, view) {
	const { table, tabs } = kindOf(id) ?? {};
	const open = tabs?.[0].params.status?.split(",");
	if (!open) return 0;
	return view[table].all().filter(({ status, archived }) => !archived && open.includes(status))
		.length;
}
