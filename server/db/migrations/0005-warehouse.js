// Picking orders and receipts. Their lines are always read together, so they are kept as JSON.
import { createIndex, createRecordTable } from "../tables.js";

export async function up(db) {
	for (const table of ["pickOrders", "receipts"]) {
		await createRecordTable(db, table, { number: "text", status: "text", lines: "text" });
		await createIndex(db, table, ["companyId", "status", "updatedAt"]);
	}
}
