// Work centers, registrations and production orders.
import { createIndex, createRecordTable, createTable } from "../tables.js";

export async function up(db) {
	await createRecordTable(db, "workCenters", {
		code: "text",
		name: "text",
		outputLocationId: "text?",
	});

	await createTable(db, "registrations", {
		id: "text",
		companyId: "text",
		userId: "text",
		workCenterId: "text",
		startedAt: "text",
		endedAt: "text?",
		rev: "bigint",
	});
	await createIndex(db, "registrations", ["userId", "startedAt", "rev"]);

	await createRecordTable(db, "orders", {
		number: "text",
		workCenterId: "text",
		productId: "text",
		plannedQty: "bigint",
		producedQty: "bigint",
		dueDate: "text?",
		outputLocationId: "text?",
		components: "text",
		status: "text",
		statusAt: "text",
		runMs: "bigint",
		pausedMs: "bigint",
		operatorId: "text?",
		pauseReason: "text?",
		lot: "text?",
		expiry: "text?",
		serials: "text",
	});
	await createIndex(db, "orders", ["companyId", "status", "statusAt"]);
	await createIndex(db, "orders", ["workCenterId", "key"]);

	await createTable(
		db,
		"orderEntries",
		{
			orderId: "text",
			entryId: "text",
			rev: "bigint",
			companyId: "text",
			list: "text",
			entry: "text",
		},
		["orderId", "entryId", "rev"],
	);
}
