// Queries over many rows, in chunks that stay under both databases' limits on parameters.

const CHUNK_ROWS = 500;

export function* chunks(items, size = CHUNK_ROWS) {
	for (let i = 0; i < items.length; i += size) yield items.slice(i, i + size);
}

/** The rows of `query` whose `column` is one of `values`. No values give no rows. */
export async function selectIn(query, column, values) {
	const found = [];
	for (const chunk of chunks([...new Set(values)])) {
		found.push(await query.where(column, "in", chunk).execute());
	}
	return found.flat();
}

export async function updateIn(query, column, values) {
	for (const chunk of chunks([...new Set(values)]))
		await query.where(column, "in", chunk).execute();
}

/** Chunks of one size share their SQL, since building it costs as much as running it. */
async function insertChunks(db, rows, insertOf) {
	const names = new Set();
	for (const row of rows) for (const name in row) names.add(name);
	const blank = Object.fromEntries([...names].map((name) => [name, null]));
	let compiled;
	for (const chunk of chunks(rows)) {
		const parameters = [];
		for (const row of chunk) for (const name of names) parameters.push(row[name] ?? null);
		if (compiled?.parameters.length !== parameters.length) {
			compiled = insertOf(chunk.map(() => blank)).compile();
		}
		await db.executeQuery({ ...compiled, parameters });
	}
}

export const insertAll = (db, table, rows) =>
	insertChunks(db, rows, (chunk) => db.insertInto(table).values(chunk));

/** Inserts rows. One that is already there, by `keys`, takes the new values of `columns`. */
export function upsertAll(db, table, rows, columns, keys = ["id"]) {
	const excluded = (eb) => Object.fromEntries(columns.map((c) => [c, eb.ref(`excluded.${c}`)]));
	return insertChunks(db, rows, (chunk) =>
		db
			.insertInto(table)
			.values(chunk)
			.onConflict((conflict) => conflict.columns(keys).doUpdateSet(excluded)),
	);
}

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
