// A view is the tables of facts by name: on a device its working set with the queued actions
// applied, and on the server just the rows that one action needs. Only a draft of one is changed.
import { withFields } from "../objects.js";
import { generalRefusals } from "../refusals/general.js";
import { Table } from "./table.js";
import { TABLES } from "./tables.js";

export const viewOf = (rowsByTable = {}) =>
	Object.fromEntries(
		Object.entries(TABLES).map(([name, table]) => [name, new Table(table, rowsByTable[name])]),
	);

/** The view with the server's changed rows. Tables without changes stay the same objects. */
export function mergeChanges(view, changes) {
	const merged = Object.entries(changes).filter(([name]) => name in TABLES);
	return {
		...view,
		...Object.fromEntries(merged.map(([name, rows]) => [name, view[name].merged(rows)])),
	};
}

/** A view that actions change with `put(table, row)`, leaving `view` as it is. */
export function draftOf(view) {
	const draft = withFields(view, {
		put(name, row) {
			if (draft[name] === view[name]) draft[name] = view[name].fork();
			draft[name].put(row);
		},
	});
	return draft;
}

/** The signed-in user: `{userId, roles, timeZone, workCenterId}`. */
export const meIn = (view) => view.me.get("me");

/** The row, or a refusal that fresher data may lift. */
export function need(table, id, noun) {
	const row = table.get(id);
	if (!row) throw generalRefusals.notFound(noun);
	return row;
}

export const productsIn = (facts) => (id) => need(facts.products, id, "Product");

/** As `need`, for what new work is about to refer to. */
export function needInUse(table, id, noun) {
	const row = need(table, id, noun);
	if (row.archived) throw generalRefusals.archived(row.code ?? row.sku ?? row.number, { id });
	return row;
}
