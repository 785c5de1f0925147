// How a kind of record joins a device's working set.
import { isoTime } from "../../rules/time.js";
import { rowsOf, toRecord, withDetails } from "../records/store.js";

const RECENT_MS = 12 * 3_600_000;

/** Finished work stays on a device for about a shift. */
export const recently = () => isoTime(Date.now() - RECENT_MS);

/**
 * A collection is `{role?, read(scope, since)}`. It gives the rows changed after the revision
 * `since`, or with `since` null those that a device starts with, which `current(query, scope)` picks.
 */
export function recordCollection(kind, { role, current = (query) => query, details = false } = {}) {
	return {
		role,
		async read(scope, since) {
			const all = rowsOf(scope, kind);
			const rows = await (
				since === null ? current(all, scope) : all.where("rev", ">", since)
			).execute();
			const records = rows.map((row) => toRecord(kind, row));
			return details ? withDetails(scope, kind, records) : records;
		},
	};
}
