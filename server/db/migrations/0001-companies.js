// Companies, their people, and the log that makes each write happen once.
import { createIndex, createRecordTable, createTable } from "../tables.js";

export async function up(db) {
	await createTable(db, "companies", {
		id: "text",
		serverName: "text",
		name: "text",
		timeZone: "text",
		rev: "bigint",
		epoch: "text",
		createdAt: "text",
		expiresAt: "text?",
	});
	await createIndex(db, "companies", ["serverName"], { unique: true });

	await createRecordTable(db, "members", {
		email: "text",
		name: "text",
		passwordHash: "text",
		roles: "text",
		active: "integer",
	});
	await createIndex(db, "members", ["email"]);

	await createTable(
		db,
		"tokens",
		{ hash: "text", companyId: "text", memberId: "text", createdAt: "text", lastUsedAt: "text" },
		["hash"],
	);
	await createIndex(db, "tokens", ["memberId"]);

	await createTable(db, "failedTries", { key: "text", failures: "integer", expiresAt: "text" }, [
		"key",
	]);
	await createTable(db, "setUpTokens", { hash: "text" }, ["hash"]);

	await createTable(
		db,
		"operations",
		{
			companyId: "text",
			clientOpId: "text",
			userId: "text",
			originalUserId: "text?",
			fingerprint: "text",
			status: "integer",
			result: "text",
			at: "text",
			refusedRequest: "text?",
		},
		["companyId", "clientOpId"],
	);
	await createIndex(db, "operations", ["userId", "at"]);
	await createIndex(db, "operations", ["companyId", "at"], { whereSet: "refusedRequest" });
}
