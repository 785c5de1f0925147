// How a kind of record joins a device's working set.
import { isoTime } from "../../rules/time.js";
import { prepared } from "../db/prepared.js";
import { rowsOf, toRecord, withDetails } from "./store.js";

const RECENT_MS = 12 * 3_600_000;

/** Finished work stays on a device for about a shift. */
export const recently = () => isoTime(Date.now() - RECENT_MS);

export const changedQuery = (db, table, companyId, since) =>
	db.selectFrom(table).selectAll().where("companyId", "=", companyId).where("rev", ">", since);

const selectChanged = prepared((db, [companyId, since], table) =>
	changedQuery(db, table, companyId, since),
);

/** The company's rows of a table that changed after the revision `since`. */
export const changedRows = ({ db, companyId }, table, since) =>
	selectChanged(db, [companyId, since], table);

/**
 * A collection is `{role?, read(scope, since)}`. It gives the rows changed after the revision
 * `since`, or with `since` null those that a device starts with, which `current(query, scope)` picks.
 */
export function recordCollection(kind, { role, current = (query) => query, details = false } = {}) {
	return {
		role,
		async read(scope, since) {
			const rows = await (since === null
				? current(rowsOf(scope, kind), scope).execute()
				: changedRows(scope, kind.table, since));
			const records = rows.map((row) => toRecord(kind, row));
			return details ? withDetails(scope, kind, records) : records;
		},
	};
}
