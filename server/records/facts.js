// How a kind of record is loaded for an action's decision. See server/actions/tables.js.
import { findRecords, readRecord } from "./store.js";

export const loaderOf = (kind) => async (scope, ids) => ({
	[kind.table]: [...(await findRecords(scope, kind, ids)).values()],
});

/** An action answers with the record as GET by id gives it. */
export const answerOf = (kind) => ({ answer: (write, { id }) => readRecord(write, kind, id) });
