// Writes each kind of export as CSV, a page at a time.
//
// An export has its `columns`, and `pages(scope, span)`, which yields lists of rows. One that
// `takesDates` keeps to the moments of the `span`, `{from?, until?}`.
import { setImmediate as otherRequests } from "node:timers/promises";
import { csvHeader, csvRows } from "../../rules/csv.js";
import { RECORD_EXPORTS } from "./recordExports.js";
import { movementExport, stockExport } from "./stockExports.js";

export const EXPORTS = { ...RECORD_EXPORTS, stock: stockExport, movements: movementExport };

/** The text of an export in pieces. No transaction stays open while a slow reader takes them. */
export async function* exportText(scope, kind, span) {
	const { columns, pages } = EXPORTS[kind];
	yield csvHeader(columns);
	for await (const rows of pages(scope, span)) {
		if (rows.length > 0) yield csvRows(columns, rows);
		await otherRequests();
	}
}
