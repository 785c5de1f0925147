// Queries that are built once, since building one costs more than running it.
import { LRUCache } from "lru-cache";
import { isPostgres, nameStatement } from "./postgres.js";

const FEW_VALUES = 25;

class Slot {
	constructor(index) {
		this.index = index;
	}
}

const queries = new LRUCache({
	max: 1000,
	maxSize: 100_000,
	sizeCalculation: ({ parameters }) => parameters.length + 1,
});

/**
 * The rows of the query `build(slots)`, with each of `values` in the place of its slot. Queries
 * that differ in more than those values and their number need different names.
 */
export async function runPrepared(db, name, values, build) {
	const key = `${name} ${values.length} ${isPostgres(db)}`;
	let query = queries.get(key);
	if (!query) {
		query = build(values.map((_, index) => new Slot(index))).compile();
		queries.set(key, query);
		if (values.length <= FEW_VALUES) nameStatement(query.sql);
	}
	const parameters = query.parameters.map((part) =>
		part instanceof Slot ? (values[part.index] ?? null) : part,
	);
	return (await db.executeQuery({ ...query, parameters })).rows;
}
