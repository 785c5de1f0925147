// How a table joins a device's working set.
//
// A collection is `{table, toItems(scope, rows)}`. It may add:
// - `role`, which a user needs for it;
// - `inUse`, filters `(query, scope)` that each pick some of the rows that a device starts with.
//   From then on it gets every row that changes;
// - `visible(query, scope)`, or `isPersonal` if `toItems` goes by the user;
// - `keys`, the columns that tell its rows apart, and `hasLongRows`, for smaller pages.
import { isoTime } from "../../rules/time.js";
import { toRecord } from "./store.js";

const RECENT_MS = 12 * 3_600_000;

/** Finished work stays on a device for about a shift. */
export const recently = () => isoTime(Date.now() - RECENT_MS);

/** A collection whose rows each become an item by themselves. */
export const rowCollection = (table, toItem, options) => ({
	table,
	toItems: (_scope, rows) => rows.map(toItem),
	...options,
});

export const recordCollection = (kind, options) =>
	rowCollection(kind.table, (row) => toRecord(kind, row), options);
