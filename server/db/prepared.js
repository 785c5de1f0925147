// Queries that are built once. Building them each time adds half to the work of an action, and Kysely
// keeps no compiled query.
import { OperationNodeTransformer, ValueNode } from "kysely";
import { LRUCache } from "lru-cache";
import { isPostgres, nameStatement } from "./postgres.js";

const FEW_VALUES = 40;

class Slot {
	constructor(index) {
		this.index = index;
	}
}

/** SQLite plans a statement anew at each run if its limit, or the use of an index, hangs on a parameter. */
class NumbersInText extends OperationNodeTransformer {
	transformValue(node) {
		return Number.isInteger(node.value) ? ValueNode.createImmediate(node.value) : node;
	}
}

const numbersInText = {
	transformQuery: ({ node }) => new NumbersInText().transformNode(node),
	transformResult: ({ result }) => result,
};

/**
 * Gives `run(db, values, ...names)`, which gives the rows of `build(db, slots, ...names)` with each
 * value in the place of its slot. `names` are the tables or columns that the query differs by.
 */
export function prepared(build) {
	const queries = new LRUCache({
		maxSize: 100_000,
		sizeCalculation: ({ parameters }) => parameters.length + 100,
	});
	return async (db, values, ...names) => {
		const key = `${values.length} ${isPostgres(db)} ${names.join(" ")}`;
		let query = queries.get(key);
		if (!query) {
			const slots = values.map((_, index) => new Slot(index));
			query = build(db.withPlugin(numbersInText), slots, ...names).compile();
			queries.set(key, query);
			if (values.length <= FEW_VALUES) nameStatement(query.sql);
		}
		const parameters = query.parameters.map((part) =>
			part instanceof Slot ? (values[part.index] ?? null) : part,
		);
		return (await db.executeQuery({ ...query, parameters })).rows;
	};
}
