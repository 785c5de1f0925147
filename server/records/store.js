// Reads and saves any kind of record, always inside one company.
//
// A kind is `{table, noun, keyField, fromRow(row), toRow(write, record, before)}`. It may add
// `searchText(record)`, `topics(record)`, `afterSave(write, record, before, fields)`, and
// `withDetails(scope, records, query)` for what lives in other tables. With `listed`, which is
// `{columns, fromRow}`, its list gives fewer fields. `fixedFieldChanged(record, before)` names a
// field that cannot change while the record is in use (see uses.js).
//
// One record is saved by `saveRecord`. Many are each judged by `draftRow`, which runs the same
// `toRow`, and then written together by `saveRows`.
import { generalRefusals } from "../../rules/refusals/general.js";
import { fold, searchable, sortable } from "../../rules/text.js";
import { byId, rowsBy, selectIn, upsertAll } from "../db/batches.js";
import { newId } from "../db/ids.js";

const FIXED_COLUMNS = ["id", "companyId", "createdAt"];

const capitalised = (noun) => noun[0].toUpperCase() + noun.slice(1);

export const notFound = (kind) => generalRefusals.notFound(capitalised(kind.noun));

export const rowsOf = ({ db, companyId }, { table }) =>
	db.selectFrom(table).selectAll(table).where(`${table}.companyId`, "=", companyId);

export function toRecord(kind, row) {
	const { id, archived, version } = row;
	return Object.assign(kind.fromRow(row), { id, archived: archived === 1, version });
}

async function loadRecords(scope, kind, ids) {
	// By id alone, or SQLite may walk the company's index instead. The company is checked after.
	const rows = await rowsBy(scope.db, kind.table, "id", ids);
	const own = rows.filter((row) => row.companyId === scope.companyId);
	return byId(own.map((row) => toRecord(kind, row)));
}

/** A scope for judging many records, in which each record that they refer to is read once. */
export const remembering = (scope) => ({ ...scope, remembered: new Map() });

function rememberedOf({ remembered }, kind) {
	if (remembered && !remembered.has(kind)) remembered.set(kind, new Map());
	return remembered?.get(kind);
}

/** The records with these ids that exist in the company, by id. */
export async function findRecords(scope, kind, ids) {
	const known = rememberedOf(scope, kind);
	if (!known) return loadRecords(scope, kind, ids);
	const unread = [...ids].filter((id) => !known.has(id));
	if (unread.length > 0) {
		for (const [id, record] of await loadRecords(scope, kind, unread)) known.set(id, record);
	}
	return byId([...ids].flatMap((id) => known.get(id) ?? []));
}

/** The company's records with these codes, SKUs or numbers, by their folded form. */
export async function findByKeys(scope, kind, values) {
	// An accent may be stored as a character of its own.
	const keys = values.flatMap((value) => [fold(value), fold(value).normalize("NFD")]);
	const rows = await selectIn(rowsOf(scope, kind), "key", keys);
	const records = new Map(rows.map((row) => [row.key.normalize(), toRecord(kind, row)]));
	for (const record of records.values()) rememberedOf(scope, kind)?.set(record.id, record);
	return records;
}

/** The records with these ids, by id. Null ids are passed over, and an unknown one is a 404. */
export async function requireRecords(scope, kind, ids) {
	const wanted = new Set(ids.filter(Boolean));
	const records = await findRecords(scope, kind, wanted);
	if (records.size < wanted.size) throw notFound(kind);
	return records;
}

export const requireRecord = async (scope, kind, id) =>
	id ? (await requireRecords(scope, kind, [id])).get(id) : undefined;

/** As `requireRecords`, for what new work is about to refer to. `kept` ids may stay archived. */
export async function requireInUse(scope, kind, ids, kept = []) {
	const records = await requireRecords(scope, kind, ids);
	for (const record of records.values()) {
		if (record.archived && !kept.includes(record.id)) {
			throw generalRefusals.archived(record[kind.keyField], { id: record.id });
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
	if (!other || other.id === record.id) return;
	const field = kind.keyField;
	if (other.archived) throw generalRefusals.archived(other[field], { field, id: other.id });
	throw generalRefusals.duplicate({ noun: kind.noun, field, value }, { field });
}

/** The columns that every record table has. Work on the floor goes past this, and keeps `version`. */
function commonColumns(write, kind, record) {
	const key = fold(record[kind.keyField]);
	return {
		id: record.id,
		companyId: write.companyId,
		key,
		// count alike, and a page must end between two different values.
		sortKey: `${sortable(key)}\x01${key}`,
		search: searchable(kind.searchText?.(record) ?? record[kind.keyField]),
		archived: record.archived ? 1 : 0,
		version: (record.version ?? 0) + 1,
		rev: write.rev,
		updatedAt: write.now,
	};
}

/** What `fields` make of `before`, or a new record of them. */
export const changedRecord = (fields, before) => ({
	...before,
	...fields,
	id: before?.id ?? newId(),
});

/** Judges a record by the rules of its kind, and gives its row. */
export async function draftRow(write, kind, record, before) {
	const own = await kind.toRow(write, record, before);
	return Object.assign(commonColumns(write, kind, record), own);
}

/** Notes who should hear that a record has changed. */
export function noteChange({ topics }, kind, record, before) {
	for (const version of [record, before].filter(Boolean)) {
		for (const topic of kind.topics?.(version) ?? ["catalogue"]) topics.add(topic);
	}
}

/** Stamps and writes drafted rows, new and changed alike. Each key must be free or its own. */
export async function saveRows({ db, rev, now }, kind, rows) {
	if (rows.length === 0) return;
	const changeable = Object.keys(rows[0]).filter((name) => !FIXED_COLUMNS.includes(name));
	const stamp = { rev, updatedAt: now, createdAt: now };
	for (const row of rows) Object.assign(row, stamp);
	await upsertAll(db, kind.table, rows, changeable);
}

/** Creates a record, or changes `before` by `fields`. Gives the record as saved. */
export async function saveRecord(write, kind, fields, before = null) {
	const record = changedRecord(fields, before);
	const row = await draftRow(write, kind, record, before);
	await checkKeyIsFree(write, kind, record);
	const query = before
		? write.db.updateTable(kind.table).set(row).where("id", "=", row.id)
		: write.db.insertInto(kind.table).values({ ...row, createdAt: write.now });
	const saved = toRecord(kind, await query.returningAll().executeTakeFirst());
	await kind.afterSave?.(write, saved, before, fields);
	noteChange(write, kind, saved, before);
	return saved;
}
