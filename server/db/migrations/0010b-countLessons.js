// Samples, tares and barcodes that counters have found out, and how long a tally took.
import { addColumns, createIndex, createTable } from "../tables.js";

export async function up(db) {
	const columns = { companyId: "text", id: "text", rev: "bigint", lesson: "text" };
	await createTable(db, "countLessons", columns, ["companyId", "id"]);
	await createIndex(db, "countLessons", ["companyId", "rev"]);

	// The time of a tally's first entry. Its observation has that of the last.
	await addColumns(db, "observations", { startedAt: "text" });
}
