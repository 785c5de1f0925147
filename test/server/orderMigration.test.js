// The orders of 0.1.0 keep their totals when their entries get columns.
import assert from "node:assert/strict";
import { test } from "node:test";
import { Kysely } from "kysely";
import { loadMigrations, migrate } from "../../server/db/migrate.js";
import { withDatabase } from "../../server/db/open.js";
import { EmbeddedDialect } from "../../server/db/sqlite.js";
import { findOrders } from "../../server/production/orders.js";

const at = (minute) => `2026-01-01T10:${String(minute).padStart(2, "0")}:00.000Z`;

/** An order on which a Set replaced an entry that was then undone, and Complete changed the total. */
const ENTRIES = [
	["events", { step: "start" }],
	["outputs", { id: "first-entry", qtyBase: 30, weightKg: 30, reversed: false }],
	["outputs", { id: "other-entry", qtyBase: 5, weightKg: null, reversed: false }],
	["events", { step: "pause", reason: "Cleaning" }],
	["events", { step: "set", producedQty: 10, replaces: 2 }],
	["outputs", { id: "first-entry", qtyBase: 30, weightKg: 30, reversed: true }],
	["scraps", { id: "scrap-entry", qtyBase: 2, reason: "Spilled", reversed: false }],
	["events", { step: "complete" }],
];

/** Each column that must be filled gets an empty value. */
async function insertRow(db, table, values) {
	const { columns } = (await db.introspection.getTables()).find(({ name }) => name === table);
	const blanks = columns
		.filter(({ isNullable }) => !isNullable)
		.map(({ name, dataType }) => [name, /text/i.test(dataType) ? "[]" : 0]);
	await db
		.insertInto(table)
		.values({ ...Object.fromEntries(blanks), companyId: "c", ...values })
		.execute();
}

test("Sets and Complete become entries that add up to the order's totals", async () => {
	const all = await loadMigrations();
	const earlier = Object.fromEntries(Object.entries(all).filter(([name]) => name < "0008"));
	await withDatabase(new Kysely({ dialect: new EmbeddedDialect(":memory:") }), async (db) => {
		await migrate(db, earlier);
		await insertRow(db, "products", { id: "p", tracking: "batch" });
		const finished = { status: "completed", producedQty: 12_000, outputLocationId: "l", lot: "L1" };
		await insertRow(db, "orders", { id: "o", productId: "p", ...finished });
		for (const [rev, [list, fields]] of ENTRIES.entries()) {
			const entry = JSON.stringify({ userId: "u", at: at(rev), ...fields });
			await insertRow(db, "orderEntries", {
				orderId: "o",
				entryId: fields.id ?? "",
				rev,
				list,
				entry,
			});
		}
		await migrate(db, all);

		const order = (await findOrders({ db, companyId: "c" }, ["o"])).get("o");
		assert.deepEqual([order.producedQty, order.storedQty], [12, 12]);
		assert.deepEqual(
			order.outputs.map(({ qtyBase, storedQty, reversed, lot }) => [
				qtyBase,
				storedQty,
				reversed,
				lot,
			]),
			[
				[30, 0, true, undefined],
				[5, 0, false, undefined],
				[5, 0, false, undefined],
				[2, 12, false, "L1"],
			],
		);
		const totals = await db
			.selectFrom("orderEntries")
			.select(({ fn }) => ["list", fn.sum("qty").as("qty"), fn.sum("pausedMs").as("ms")])
			.where("reversedRev", "is", null)
			.groupBy("list")
			.orderBy("list")
			.execute();
		assert.deepEqual(totals.map(Object.values), [
			["events", null, 4 * 60_000],
			["outputs", 12_000, null],
			["scraps", 2000, null],
		]);
	});
});
