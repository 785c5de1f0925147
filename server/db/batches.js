// Queries over many rows, in chunks that stay under both databases' limits on parameters.
import { prepared } from "./prepared.js";

const CHUNK_ROWS = 500;

/** Building a 500-row statement is slow, so only an import that reuses it many times gets one. */
const rowsAnInsert = (rows) => (rows.length < 4 * CHUNK_ROWS ? 32 : CHUNK_ROWS);

export function* chunks(items, size = CHUNK_ROWS) {
	for (let i = 0; i < items.length; i += size) yield items.slice(i, i + size);
}

/** All the rows that `run(chunk)` gives for the distinct `values`. */
export async function inChunks(values, run) {
	const found = [];
	for (const chunk of chunks([...new Set(values)])) found.push(await run(chunk));
	return found.length === 1 ? found[0] : found.flat();
}

/** The rows of `query` whose `column` is one of `values`. No values give no rows. */
export const selectIn = (query, column, values) =>
	inChunks(values, (chunk) => query.where(column, "in", chunk).execute());

export const updateIn = selectIn;

const selectWhereIn = prepared((db, slots, table, column) =>
	db.selectFrom(table).selectAll().where(column, "in", slots),
);

/** As `selectIn` for the whole rows of a table, and quicker. */
export const rowsBy = (db, table, column, values) =>
	inChunks(values, (chunk) => selectWhereIn(db, chunk, table, column));

const rowOf = (names, values) => Object.fromEntries(names.map((name, i) => [name, values[i]]));

const updateByIds = prepared((db, slots, table, names) =>
	db.updateTable(table).set(rowOf(names, slots)).where("id", "in", slots.slice(names.length)),
);

/** Gives the rows with these ids the same `changes`. */
export const updateRows = (db, table, changes, ids) =>
	inChunks(ids, (chunk) =>
		updateByIds(db, [...Object.values(changes), ...chunk], table, Object.keys(changes)),
	);

const insertRows = prepared((db, slots, table, names, columns, keys) => {
	const rows = [...chunks(slots, names.length)].map((row) => rowOf(names, row));
	const insert = db.insertInto(table).values(rows);
	if (!columns) return insert;
	const excluded = (eb) => Object.fromEntries(columns.map((c) => [c, eb.ref(`excluded.${c}`)]));
	return insert.onConflict((conflict) => conflict.columns(keys).doUpdateSet(excluded));
});

/** Inserts rows. One that is already there, by `keys`, takes the new values of `columns`. */
export async function upsertAll(db, table, rows, columns, keys = ["id"]) {
	const found = new Set();
	for (const row of rows) for (const name in row) found.add(name);
	const names = [...found];
	for (const chunk of chunks(rows, rowsAnInsert(rows))) {
		const values = [];
		for (const row of chunk) for (const name of names) values.push(row[name]);
		await insertRows(db, values, table, names, columns, keys);
	}
}

export const insertAll = (db, table, rows) => upsertAll(db, table, rows, null);

export function groupBy(items, keyOf) {
	const groups = new Map();
	for (const item of items) {
		const key = keyOf(item);
		if (groups.has(key)) groups.get(key).push(item);
		else groups.set(key, [item]);
	}
	return groups;
}

export const byId = (items) => new Map(items.map((item) => [item.id, item]));
