// How a kind of record is loaded for an action's decision. See server/actions/tables.js.
import { findRecords, readRecord } from "./store.js";

export const loaderOf = (kind) => async (scope, ids) => ({
	[kind.table]: [...(await findRecords(scope, kind, ids)).values()],
});

/** An action answers with the record as GET by id gives it. */
export function answerOf(kind) {
	const read = (scope, { id }) => readRecord(scope, kind, id);
	return { answer: read, keep: ({ id }) => ({ id }), reread: read };
}
