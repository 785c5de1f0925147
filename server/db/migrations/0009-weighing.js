// Scales, and the batch size that an order was released with.
import { createIndex, createRecordTable } from "../tables.js";

export async function up(db) {
	await createRecordTable(db, "scales", {
		version: "integer",
		sortKey: "text",
		code: "text",
		capacityKg: "double precision",
		readabilityKg: "double precision",
		checkDueOn: "text?",
	});
	await createIndex(db, "scales", ["companyId", "sortKey"]);
	await db.schema.alterTable("orders").addColumn("batchQty", "bigint").execute();
}
