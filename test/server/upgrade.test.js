// What migrating does to the rows of 0.1.0, on whichever database the tests run on.
import assert from "node:assert/strict";
import { test } from "node:test";
import Database from "better-sqlite3";
import { Kysely } from "kysely";
import { insertAll } from "../../server/db/batches.js";
import { loadMigrations, migrate } from "../../server/db/migrate.js";
import { databaseFile, withDatabase } from "../../server/db/open.js";
import { postgresDialect } from "../../server/db/postgres.js";
import { EmbeddedDialect } from "../../server/db/sqlite.js";
import { apiClient } from "../support/api.js";
import { keptData, readContent, readKept } from "../support/releases.js";
import { startServer } from "../support/server.js";
import { newStorage } from "../support/storage.js";

const RELEASE = "0.1.0";

/** Today's server on that release's rows, after `change(sqlite)` has edited them. */
async function upgraded(context, change = () => {}) {
	const kept = new Database(databaseFile(keptData(RELEASE)));
	change(kept);
	const names = (sql) => kept.prepare(sql).pluck().all();
	const all = await loadMigrations();
	const storage = await newStorage();
	const dialect = storage.databaseUrl
		? postgresDialect(storage.databaseUrl)
		: new EmbeddedDialect(databaseFile(storage.data));
	await withDatabase(new Kysely({ dialect }), async (db) => {
		await migrate(
			db,
			Object.fromEntries(
				names("select name from kysely_migration").map((name) => [name, all[name]]),
			),
		);
		for (const table of names(
			"select name from sqlite_master where type = 'table' and name not like 'kysely%'",
		)) {
			await insertAll(db, table, kept.prepare(`select * from "${table}"`).all());
		}
	});
	kept.close();
	const server = await startServer({ storage });
	context.after(server.close);
	const { token } = await apiClient(server.url).post(
		"/auth/sign-in",
		readKept(RELEASE, "requests").signIn,
	);
	return apiClient(server.url, token);
}

test("all of its content is there", async (t) => {
	assert.deepEqual(await readContent(await upgraded(t)), readKept(RELEASE, "content"));
});

test("what it had refused is open, and can be booked", async (t) => {
	const api = await upgraded(t);
	const [item, ...others] = await api.list("/refused-actions?status=open");
	assert.deepEqual([item.code, others], ["stock_changed", []]);
	assert.match(item.action, /^Deduct 10 kg Cane sugar, lot SU-0460 from A-02 for MO-1002$/);
	const { stock } = await api.post("/refused-actions/settle", { ids: [item.id], decision: "book" });
	assert.deepEqual(
		stock.map(({ beforeQty, foundQty, afterQty }) => [beforeQty, foundQty, afterQty]),
		[[5, 5, 0]],
	);
});

test("work that a supervisor sent for a colleague names the colleague", async (t) => {
	const api = await upgraded(t, (sqlite) =>
		sqlite.exec(`
			update operations set originalUserId = 'colleague'
			where clientOpId = (select clientOpId from movements where entryId = 'taken-meanwhile');
			update orderEntries set entry = json_set(entry, '$.originalUserId', 'colleague')
			where entryId = 'taken-meanwhile';
		`),
	);
	const [{ userId: supervisorId }] = await api.list("/memberships");
	const [movement, ...others] = (await api.list("/movements")).filter(({ sentBy }) => sentBy);
	const use = (await api.get(`/production-orders/${movement.orderId}`)).uses.find(
		({ id }) => id === "taken-meanwhile",
	);
	for (const { userId, sentBy, originalUserId } of [movement, use]) {
		assert.deepEqual([userId, sentBy, originalUserId], ["colleague", supervisorId, undefined]);
	}
	assert.deepEqual(others, []);
});
