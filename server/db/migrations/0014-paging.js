// Indexes by which a device downloads in pages, and only what is in use. An entry notes its last change.
import { sql } from "kysely";
import { addColumns, createIndex } from "../tables.js";

/** One import or one posting gives thousands of rows the same revision. */
const KEYS = {
	products: ["id"],
	locations: ["id"],
	stockLines: ["id"],
	orders: ["id"],
	pickOrders: ["id"],
	receipts: ["id"],
	countLines: ["countId", "id"],
};

export async function up(db) {
	for (const [table, keys] of Object.entries(KEYS)) {
		await db.schema.dropIndex(`${table}_by_companyId_rev`).execute();
		await createIndex(db, table, ["companyId", "rev", ...keys]);
	}
	// With `>`, SQLite would plan each query that says `qty > ?` anew every time that it runs.
	await db.schema
		.createIndex("stockLines_in_stock")
		.on("stockLines")
		.columns(["companyId", "rev", "id"])
		.where(sql.ref("qty"), "!=", 0)
		.execute();
	await createIndex(db, "containers", ["companyId", "kind", "updatedAt"]);
	await addColumns(db, "orderEntries", { changedRev: "bigint" });
}
