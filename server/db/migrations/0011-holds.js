// Quality holds. Picking orders and receipts gain a partner, and remember their removed lines.
import { sql } from "kysely";
import { addColumns, createIndex, createTable } from "../tables.js";

export async function up(db) {
	await createTable(db, "lotHolds", {
		id: "text",
		companyId: "text",
		key: "text",
		search: "text",
		productId: "text",
		lot: "text?",
		serial: "text?",
		reason: "text",
		userId: "text",
		at: "text",
		heldRev: "bigint",
		releaseReason: "text?",
		releasedBy: "text?",
		releasedAt: "text?",
		rev: "bigint",
	});
	await createIndex(db, "lotHolds", ["key"]);
	await createIndex(db, "lotHolds", ["companyId", "rev"]);
	// A recall finds an untracked product's order by the output lot on its batch record.
	await sql`create index orders_by_lot on orders (lower(lot)) where lot is not null`.execute(db);
	await addColumns(db, "stockLines", { hold: "text" });
	for (const table of ["pickOrders", "receipts"]) {
		await addColumns(db, table, { partner: "text", removedLines: "text" });
	}
}
