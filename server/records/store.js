// Reads and saves any kind of record, always inside one company.
//
// A kind is `{table, noun, keyField, fromRow(row), toRow(write, record, before)}`. It may add
// `searchText(record)`, `topics(record)`, `afterSave(write, record, before, fields)`, and
// `withDetails(scope, records, query)` for what lives in other tables.
import { generalRefusals } from "../../rules/refusals/general.js";
import { fold, searchable } from "../../rules/text.js";
import { byId, selectIn } from "../db/batches.js";
import { newId } from "../db/ids.js";

const capitalised = (noun) => noun[0].toUpperCase() + noun.slice(1);

export const notFound = (kind) => generalRefusals.notFound(capitalised(kind.noun));

export const rowsOf = ({ db, companyId }, { table }) =>
	db.selectFrom(table).selectAll(table).where(`${table}.companyId`, "=", companyId);

export function toRecord(kind, row) {
	return { id: row.id, ...kind.fromRow(row), archived: row.archived === 1 };
}

/** The records with these ids that exist in the company, by id. */
export async function findRecords(scope, kind, ids) {
	// By id alone, or SQLite may walk the company's index instead. The company is checked after.
	const rows = await selectIn(scope.db.selectFrom(kind.table).selectAll(), "id", ids);
	const own = rows.filter((row) => row.companyId === scope.companyId);
	return byId(own.map((row) => toRecord(kind, row)));
}

/** The records with these ids, by id. Null ids are passed over, and an unknown one is a 404. */
export async function requireRecords(scope, kind, ids) {
	const wanted = new Set(ids.filter(Boolean));
	const records = await findRecords(scope, kind, wanted);
	if (records.size < wanted.size) throw notFound(kind);
	return records;
}

export const requireRecord = async (scope, kind, id) =>
	(await requireRecords(scope, kind, [id])).get(id);

/** As `requireRecords`, for what new work is about to refer to. `kept` ids may stay archived. */
export async function requireInUse(scope, kind, ids, kept = []) {
	const records = await requireRecords(scope, kind, ids);
	for (const record of records.values()) {
		if (record.archived && !kept.includes(record.id)) {
			throw generalRefusals.archived(record[kind.keyField]);
		}
	}
	return records;
}

export const withDetails = async (scope, kind, records, query = {}) =>
	kind.withDetails ? kind.withDetails(scope, records, query) : records;

/** One record as GET by id returns it. */
export async function readRecord(scope, kind, id, query) {
	const record = await requireRecord(scope, kind, id);
	return (await withDetails(scope, kind, [record], query))[0];
}

async function checkKeyIsFree(write, kind, record) {
	const value = record[kind.keyField];
	const other = await rowsOf(write, kind).where("key", "=", fold(value)).executeTakeFirst();
	if (other && other.id !== record.id) {
		throw generalRefusals.duplicate(
			{ noun: kind.noun, field: kind.keyField, value },
			{ field: kind.keyField },
		);
	}
}

/** The columns that every record table has. */
export function commonColumns(write, kind, record) {
	return {
		id: record.id,
		companyId: write.companyId,
		key: fold(record[kind.keyField]),
		search: searchable(kind.searchText?.(record) ?? record[kind.keyField]),
		archived: record.archived ? 1 : 0,
		rev: write.rev,
		updatedAt: write.now,
	};
}

/** Creates a record, or changes `before` by `fields`. Gives the record as saved. */
export async function saveRecord(write, kind, fields, before = null) {
	const record = { ...before, ...fields, id: before?.id ?? newId() };
	const own = await kind.toRow(write, record, before);
	await checkKeyIsFree(write, kind, record);
	const row = { ...commonColumns(write, kind, record), ...own };
	const query = before
		? write.db.updateTable(kind.table).set(row).where("id", "=", row.id)
		: write.db.insertInto(kind.table).values({ ...row, createdAt: write.now });
	const saved = toRecord(kind, await query.returningAll().executeTakeFirst());
	await kind.afterSave?.(write, saved, before, fields);
	for (const version of [saved, before].filter(Boolean)) {
		for (const topic of kind.topics?.(version) ?? ["catalogue"]) write.topics.add(topic);
	}
	return saved;
}
