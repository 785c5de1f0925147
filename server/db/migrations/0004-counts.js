// Inventory counts. A line is stored once someone has counted it; the others come from the books.
import { createIndex, createRecordTable, createTable } from "../tables.js";

export async function up(db) {
	await createRecordTable(db, "counts", {
		code: "text",
		status: "text",
		locationIds: "text",
		productIds: "text",
		finishedLocationIds: "text",
		openedAt: "text",
		postedAt: "text?",
		postedBy: "text?",
	});
	await createIndex(db, "counts", ["companyId", "status"]);

	const ofCount = { countId: "text", id: "text", companyId: "text", rev: "bigint" };
	for (const [table, columns] of Object.entries({
		countLines: { productId: "text", containerId: "text?", line: "text" },
		countNotes: { locationId: "text", note: "text", userId: "text", at: "text" },
	})) {
		await createTable(db, table, { ...ofCount, ...columns }, ["countId", "id"]);
		await createIndex(db, table, ["companyId", "rev"]);
	}
	await createIndex(db, "countLines", ["countId", "productId"]);
	await createIndex(db, "countLines", ["containerId"], { whereSet: "containerId" });

	// Every entry id that was ever taken, and the line that holds the entry.
	await createTable(
		db,
		"countEntries",
		{ countId: "text", id: "text", companyId: "text", lineId: "text" },
		["countId", "id"],
	);

	// The lines and container moves of a count, as they stood when it was posted.
	await createTable(db, "countResults", { id: "text", companyId: "text", result: "text" });
}
