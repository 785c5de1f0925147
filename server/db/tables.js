// Short forms for the tables and indexes that migrations create.
import { sql } from "kysely";
import { isPostgres } from "./postgres.js";

/** Text sorts by its bytes in both databases, whatever the locale of a PostgreSQL installation. */
const columnType = (db, type) => (type === "text" && isPostgres(db) ? sql`text collate "C"` : type);

/**
 * Creates a table from `{column: type}`. A type that ends in `?` may be null.
 * `primaryKey` lists the key's columns.
 */
export function createTable(db, name, columns, primaryKey = ["id"]) {
	let table = db.schema.createTable(name);
	for (const [column, type] of Object.entries(columns)) {
		const nullable = type.endsWith("?");
		table = table.addColumn(column, columnType(db, type.replace("?", "")), (c) =>
			nullable ? c : c.notNull(),
		);
	}
	return table.addPrimaryKeyConstraint(`${name}_key`, primaryKey).execute();
}

/** Adds columns that may be null, from `{column: type}`. */
export async function addColumns(db, table, columns) {
	for (const [column, type] of Object.entries(columns)) {
		await db.schema.alterTable(table).addColumn(column, columnType(db, type)).execute();
	}
}

/** `whereSet` leaves out the rows in which that column is null. */
export function createIndex(db, table, columns, { unique = false, whereSet } = {}) {
	let index = db.schema
		.createIndex(`${table}_by_${columns.join("_")}`)
		.on(table)
		.columns(columns);
	if (unique) index = index.unique();
	if (whereSet) index = index.where(sql.ref(whereSet), "is not", null);
	return index.execute();
}

/** A table of records: each has a folded `key` that is unique in its company, and a revision. */
export async function createRecordTable(db, name, columns) {
	await createTable(db, name, {
		id: "text",
		companyId: "text",
		key: "text",
		search: "text",
		archived: "integer",
		rev: "bigint",
		createdAt: "text",
		updatedAt: "text",
		...columns,
	});
	await createIndex(db, name, ["companyId", "key"], { unique: true });
	await createIndex(db, name, ["companyId", "rev"]);
}
