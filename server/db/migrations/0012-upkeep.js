// A row for each wrong password, so that a new password starts afresh, the earlier epochs, and what
// shows that the server's clock went back.
import { addColumns, createIndex, createTable } from "../tables.js";

export async function up(db) {
	await db.schema.dropTable("failedTries").execute();
	await createTable(db, "failedTries", { id: "text", key: "text", expiresAt: "text" });
	await createIndex(db, "failedTries", ["key"]);
	await addColumns(db, "members", { passwordSetAt: "text" });
	await addColumns(db, "companies", {
		pastEpochs: "text",
		lastWriteAt: "text",
		clockSetBackRev: "bigint",
	});
}
