// Queries over many rows, in chunks that stay under both databases' limits on parameters.

const CHUNK_ROWS = 500;

function* chunks(items) {
	for (let i = 0; i < items.length; i += CHUNK_ROWS) yield items.slice(i, i + CHUNK_ROWS);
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

export async function insertAll(db, table, rows) {
	for (const chunk of chunks(rows)) await db.insertInto(table).values(chunk).execute();
}

/** Inserts rows. One that is already there, by `keys`, takes the new values of `columns`. */
export async function upsertAll(db, table, rows, columns, keys = ["id"]) {
	const excluded = (eb) => Object.fromEntries(columns.map((c) => [c, eb.ref(`excluded.${c}`)]));
	for (const chunk of chunks(rows)) {
		await db
			.insertInto(table)
			.values(chunk)
			.onConflict((conflict) => conflict.columns(keys).doUpdateSet(excluded))
			.execute();
	}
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
