// Upgrading marks as divisible each product that already has a fraction somewhere.
import assert from "node:assert/strict";
import { writeFileSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { databaseFile, openDatabase, withDatabase } from "../../server/db/open.js";
import { releaseFile } from "../support/releases.js";
import { scratchFolder } from "../support/storage.js";

const NEW_PRODUCTS = ["whole", "stock", "recipe", "ordered", "scrapped", "picked", "counted"];

/** The database of 0.1.0, with a product for each place in which a fraction can hide. */
function databaseWithFractions() {
	const data = scratchFolder();
	const file = databaseFile(data);
	writeFileSync(file, gunzipSync(readFileSync(releaseFile("0.1.0", "database.sqlite.gz"))));
	const old = new Database(file);
	function copyRow(table, changes) {
		const row = { ...old.prepare(`select * from ${table}`).get(), ...changes };
		const names = Object.keys(row);
		old.prepare(`insert into ${table} (${names}) values (${names.map((n) => `@${n}`)})`).run(row);
	}
	const named = (id) => ({ id, key: id });
	const half = (productId) => JSON.stringify([{ productId, qtyBase: 2.5 }]);

	for (const id of NEW_PRODUCTS) copyRow("products", { ...named(id), recipe: null, rev: 1 });
	copyRow("stockLines", { ...named("a"), productId: "whole", qty: 3000 });
	copyRow("stockLines", { ...named("b"), productId: "stock", qty: 2500 });
	copyRow("products", { ...named("kit"), recipe: `{"perQty":1,"components":${half("recipe")}}` });
	const order = { productId: "scrapped", plannedQty: 1000, producedQty: 0 };
	copyRow("orders", { ...named("c"), ...order, components: half("ordered") });
	const scrap = { id: "spilled", userId: "operator", at: "2027-01-01T08:00:00.000Z", qtyBase: 0.5 };
	copyRow("orderEntries", { orderId: "c", list: "scraps", entry: JSON.stringify(scrap) });
	copyRow("pickOrders", { ...named("d"), lines: half("picked") });
	copyRow("countLines", { id: "e", productId: "counted", line: '{"countedQty":0.5}' });
	const { rev } = old.prepare("select rev from companies").get();
	old.close();
	return { data, rev };
}

test("only the products with a fraction become divisible, and devices fetch them again", async () => {
	const { data, rev } = databaseWithFractions();
	const rows = await withDatabase(openDatabase({ data }), (db) =>
		db.selectFrom("products").selectAll().where("id", "in", NEW_PRODUCTS).execute(),
	);
	assert.equal(rows.length, NEW_PRODUCTS.length);
	for (const row of rows) {
		const marked = row.id !== "whole";
		assert.deepEqual([row.divisible === 1, row.rev > rev], [marked, marked], row.id);
	}
});
