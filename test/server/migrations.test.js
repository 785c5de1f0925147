// Migrating is all or nothing, and only ever forwards.
import assert from "node:assert/strict";
import { test } from "node:test";
import { appliedMigrations, loadMigrations, migrate } from "../../server/db/migrate.js";
import { openDatabase, openExisting, withDatabase } from "../../server/db/open.js";
import { createTable } from "../../server/db/tables.js";
import { assertRefused, serveDuring } from "../support/processes.js";
import { keptData } from "../support/releases.js";
import { runCommand } from "../support/serveCommand.js";
import { newStorage, storageArgs } from "../support/storage.js";

const released = await loadMigrations();
const later = { up: (db) => createTable(db, "later", { id: "text" }) };

test("a migration that fails leaves the database as it was", async () => {
	await withDatabase(openDatabase(await newStorage()), async (db) => {
		const state = async () => [await db.introspection.getTables(), await appliedMigrations(db)];
		const before = await state();
		const failing = {
			async up(trx) {
				await trx.schema.dropTable("tokens").execute();
				throw new Error("half-way");
			},
		};
		await assert.rejects(migrate(db, { ...released, 9998: later, 9999: failing }), /half-way/);
		assert.deepEqual(await state(), before);
	});
});

test("serve shows the steps of an upgrade, and none for a new database", async (t) => {
	const upgraded = await serveDuring(t, { data: keptData("0.1.0") });
	const steps = upgraded.output().match(/^Upgrading the database: .*/gm);
	const total = Object.keys(released).length - 5;
	assert.equal(steps.length, total);
	assert.equal(steps.at(-1), `Upgrading the database: step ${total} of ${total}`);
	assert.doesNotMatch((await serveDuring(t, await newStorage())).output(), /Upgrading/);
});

test("the server refuses a database from a newer release", async () => {
	const storage = await newStorage();
	await withDatabase(openDatabase(storage), (db) => migrate(db, { ...released, 9999: later }));
	for (const args of [["serve", "--port", "0"], ["verify"]]) {
		await assertRefused(runCommand([...args, ...storageArgs(storage)]), /from a newer release/);
	}
});

test("a command that only inspects a database does not migrate an older one", async () => {
	const storage = await newStorage();
	const newest = Object.keys(released).sort().at(-1);
	await withDatabase(openDatabase(storage), (db) =>
		db.deleteFrom("kysely_migration").where("name", "=", newest).execute(),
	);
	await assert.rejects(openExisting(storage), /from an older release/);
});
