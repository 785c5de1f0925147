// The kinds of record that are a number and lines: picking orders and receipts.
import * as z from "zod";
import { removedLinesOf } from "../../rules/documents.js";
import * as field from "../../rules/schemas/fields.js";
import { newId } from "../db/ids.js";
import { locations } from "./locations.js";
import { products } from "./products.js";
import { requireInUse, rowsOf } from "./store.js";

/**
 * `revise(before, edited, {productOf, newId})` gives the lines after a supervisor's edit, and
 * `statusOf(lines)` the document's state. `locationField` names a line's location.
 */
export function documentKind({ locationField, revise, statusOf, ...kind }) {
	async function editedLines(write, edited, before = []) {
		const named = (recordKind, name) => {
			const kept = before.map((line) => line[name]);
			return requireInUse(write, recordKind, [...kept, ...edited.map((line) => line[name])], kept);
		};
		await named(locations, locationField);
		const found = await named(products, "productId");
		return revise(before, edited, { productOf: ({ productId }) => found.get(productId), newId });
	}

	return {
		keyField: "number",
		topics: () => [kind.table],
		searchText: ({ number, partner }) => `${number} ${partner ?? ""}`.trim(),
		fromRow: ({ number, partner, status, lines, removedLines }) => ({
			number,
			partner,
			status,
			lines: JSON.parse(lines),
			...(removedLines && { removedLines: JSON.parse(removedLines) }),
		}),
		async toRow(write, { number, partner, lines: given }, before) {
			const lines =
				given === before?.lines ? given : await editedLines(write, given, before?.lines);
			const removed = before ? removedLinesOf(before, lines) : [];
			return {
				number,
				partner: partner || null,
				status: statusOf(lines),
				lines: JSON.stringify(lines),
				removedLines: removed.length > 0 ? JSON.stringify(removed) : null,
			};
		},
		...kind,
	};
}

/** Saves what work on the floor did to a document's lines. */
export async function saveProgress({ db, rev, now, topics }, { table }, { id, status, lines }) {
	const progress = { status, lines: JSON.stringify(lines), rev, updatedAt: now };
	await db.updateTable(table).set(progress).where("id", "=", id).execute();
	topics.add(table);
}

/**
 * The options of `recordRoutes` that filter a list by a comma-separated `status`. Records pile up in
 * the status `final`. The others are set apart first, or SQLite would walk the pile to avoid a sort.
 */
export const statusFilter = (statuses, final) => ({
	filters: {
		status: field.name
			.transform((text) => text.split(","))
			.pipe(z.array(z.enum(statuses)))
			.optional(),
	},
	source(scope, kind, { status }) {
		if (!status) return rowsOf(scope, kind);
		const rows = rowsOf(scope, kind).where("status", "in", status);
		if (status.includes(final)) return rows;
		const apart = (name) => name("few").materialized();
		return scope.db
			.with(apart, () => rows)
			.selectFrom("few")
			.selectAll();
	},
});
