// Importing files that have a row for each line: recipes, receipts and pick orders.
import assert from "node:assert/strict";
import { test } from "node:test";
import { csvApi } from "../support/csvApi.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays } from "../support/warehouse.js";

const RECIPES = "sku,perQty,component,qty,unit";
const RECEIPTS = "number,sku,qty,unit,location,lot,serial,expiry";
const PICKS = "number,sku,qty,location";

const server = await serverForSuite();

async function bakery() {
	const plant = await createPlant(server);
	const units = [{ code: "sack", factor: 25 }];
	const flour = await plant.product({
		sku: "FLOUR",
		name: "Flour",
		baseUnit: "kg",
		tracking: "batch",
		units,
	});
	const salt = await plant.product({ sku: "SALT", name: "Salt", baseUnit: "kg" });
	const bag = await plant.product({ sku: "BAG", name: "Bag" });
	const bread = await plant.product({ sku: "BREAD" });
	return { plant, csv: csvApi(server, plant), flour, salt, bag, bread };
}

const amounts = (lines) => lines.map(({ productId, qtyBase }) => [productId, qtyBase]);

test("the rows of a recipe may stand apart, and give their own units", async () => {
	const { plant, csv, flour, salt, bread } = await bakery();
	const file = [RECIPES, "BREAD,100,FLOUR,2,sack", "BAG,1,SALT,1,", "bread,,salt,19.13,G"];
	assert.deepEqual(await csv.imports("recipes", file), { created: 2, updated: 0 });
	const saved = await plant.get(`/products/${bread.id}`);
	assert.equal(saved.recipe.perQty, 100);
	assert.deepEqual(amounts(saved.recipe.components), [
		[flour.id, 50],
		[salt.id, 0.01913],
	]);

	assert.deepEqual(await csv.imports("recipes", file), { created: 0, updated: 2 });
	assert.deepEqual(await plant.get(`/products/${bread.id}`), saved);
});

test("a file replaces a recipe's lines, and keeps what it has no column for", async () => {
	const { plant, csv, flour, salt, bag, bread } = await bakery();
	const components = [
		{ productId: flour.id, qtyBase: 50, tolerancePct: 0.5 },
		{ productId: salt.id, qtyBase: 1 },
	];
	await plant.patch(`/products/${bread.id}`, { recipe: { perQty: 100, components } });
	const file = [RECIPES, "BREAD,100,FLOUR,55,", "BREAD,100,BAG,100,"];
	assert.deepEqual((await csv.imports("recipes", file, { dryRun: true })).changes[0].cells, [
		{ column: "FLOUR", from: "50 kg · ±0.5%", to: "55 kg · ±0.5%" },
		{ column: "BAG", from: null, to: "100 pcs" },
		{ column: "SALT", from: "1 kg", to: null },
	]);
	await csv.imports("recipes", file);
	assert.deepEqual((await plant.get(`/products/${bread.id}`)).recipe.components, [
		{ productId: flour.id, qtyBase: 55, tolerancePct: 0.5 },
		{ productId: bag.id, qtyBase: 100 },
	]);
});

test("one component at two stages keeps each stage's settings, in whatever order the rows come", async () => {
	const { plant, csv, flour, bread } = await bakery();
	const header = "sku,perQty,component,qty,stage,strict,batchQty";
	await csv.imports("recipes", [
		header,
		"BREAD,1,FLOUR,24,Dough,yes,50",
		"BREAD,1,FLOUR,4,Dusting,,",
	]);
	await csv.imports("recipes", [header, "BREAD,1,FLOUR,3,Dusting,,", "BREAD,1,FLOUR,25,Dough,,"]);
	assert.deepEqual((await plant.get(`/products/${bread.id}`)).recipe, {
		perQty: 1,
		batchQty: 50,
		components: [
			{ productId: flour.id, qtyBase: 3, stage: "Dusting" },
			{ productId: flour.id, qtyBase: 25, stage: "Dough", strict: true },
		],
	});
	const file = await (await csv.download("/exports/recipes")).text();
	assert.equal((await csv.imports("recipes", file, { dryRun: true })).unchanged, 1);
});

test("a recipe's errors come with the row of their line", async () => {
	const { plant, csv } = await bakery();
	await plant.product({ sku: "OLD", archived: true });
	const file = [
		RECIPES,
		"BREAD,100,FLOUR,50,",
		"BREAD,10,SALT,1,",
		"BREAD,100,BREAD,1,",
		"BREAD,100,YEAST,1,",
		"BREAD,100,BAG,1,kg",
		"CAKE,1,FLOUR,1,",
		"BAG,,SALT,1,",
		"SALT,1,BAG,1,",
		"SALT,1,OLD,1,",
	];
	assert.deepEqual(await csv.errors("recipes", file), [
		[3, "perQty", "perQty is 100 in row 2"],
		[4, "component", "BREAD cannot be its own component"],
		[5, "component", "There is no product YEAST"],
		[6, "unit", 'Bag has no unit "kg"'],
		[7, "sku", "There is no product CAKE"],
		[8, "perQty", "perQty is required"],
		[10, "component", "OLD is archived"],
	]);
	assert.deepEqual(await csv.exported("recipes"), []);
});

test("an imported receipt is stored, and the same file then changes nothing", async () => {
	const { plant, csv, flour } = await bakery();
	const file = [RECEIPTS, "GR-1,FLOUR,4,sack,A-01,L1,,2030-04-03", "GR-1,BAG,500,,a-01,,,"];
	assert.deepEqual(await csv.imports("receipts", file), { created: 1, updated: 0 });
	const [{ id, lines }] = await plant.list("/receipts");
	await plant.post(`/receipts/${id}/lines/${lines[0].id}/store`, {
		locationId: plant.shelf.id,
		qtyBase: 98,
	});
	assert.equal(await plant.balance(flour, "L1"), 98);
	const [{ qty, storedQty, storedLot }, pending] = await csv.exportedRows(
		`receipts?from=${inDays(-1)}`,
	);
	assert.deepEqual([qty, storedQty, storedLot, pending.storedQty], ["100", "98", "L1", ""]);

	const stored = await plant.get(`/receipts/${id}`);
	await csv.imports("receipts", file);
	assert.deepEqual(await plant.get(`/receipts/${id}`), stored);

	await csv.imports("receipts", file.with(2, "GR-1,BAG,450,,A-01,,,"));
	assert.deepEqual((await plant.get(`/receipts/${id}`)).lines, [
		stored.lines[0],
		{ ...stored.lines[1], qtyBase: 450 },
	]);
	const [[row, , message]] = await csv.errors("receipts", file.toSpliced(1, 1));
	assert.equal(row, 2);
	assert.match(message, /Flour.*stored/);
});

test("a receipt's rows obey the rules of lots and pieces", async () => {
	const { csv } = await bakery();
	const rows = [
		"GR-1,SALT,1,,A-01,,,",
		"GR-1,FLOUR,1,,A-01,,,",
		"GR-1,BAG,1.5,,A-01,,,",
		"GR-1,BAG,1,,Z,,,",
	];
	const errors = await csv.errors("receipts", [RECEIPTS, ...rows]);
	assert.deepEqual(
		errors.map(([row, column]) => [row, column]),
		[
			[3, "lot"],
			[4, "qty"],
			[5, "location"],
		],
	);
	assert.deepEqual(await csv.errors("receipts", [RECEIPTS, ...Array(1001).fill(rows[0])]), [
		[2, "number", "GR-1 has more than 1000 lines"],
	]);
});

test("an imported pick order keeps what was picked, and its export shows that", async () => {
	const { plant, csv, flour } = await bakery();
	await plant.stock(flour, 10, { lot: "L1" });
	await csv.imports("pick-orders", [`${PICKS},Customer`, "SO-1,FLOUR,6,,Deli", "SO-1,BAG,2,A-01,"]);
	const [{ id, lines }] = await plant.list("/pick-orders");
	const path = `/pick-orders/${id}/lines`;
	await plant.post(`${path}/${lines[0].id}/pick`, {
		locationId: plant.shelf.id,
		lot: "L1",
		qty: 4,
	});
	await plant.post(`${path}/${lines[1].id}/close`);

	await csv.imports("pick-orders", [PICKS, "SO-1,FLOUR,8,", "SO-1,BAG,2,A-01"]);
	assert.deepEqual(await csv.exported(`pick-orders?from=${inDays(-1)}`), [
		"SO-1,FLOUR,8,kg,,Deli,4,0,L1",
		"SO-1,BAG,2,pcs,A-01,Deli,0,2,",
	]);
	assert.equal((await csv.upload("pick-orders", [PICKS, "SO-1,FLOUR,3,"])).status, 422);
});

test("a partner is the same with a no-break space", async () => {
	const { plant, csv } = await bakery();
	await csv.imports("pick-orders", [
		`${PICKS},Customer`,
		"SO-1,FLOUR,6,,Café Rose",
		"SO-1,BAG,2,,Café\u00a0Rose",
	]);
	assert.equal((await plant.list("/pick-orders"))[0].partner, "Café Rose");
});

test("a recipe's by-products follow a new perQty, and its batch size stays", async () => {
	const { plant, csv, flour, salt, bread } = await bakery();
	const components = [{ productId: flour.id, qtyBase: 0.5, tolerancePct: 5 }];
	const byProducts = [{ productId: salt.id, qtyBase: 0.07 }];
	const path = `/products/${bread.id}`;
	await plant.patch(path, { recipe: { perQty: 1, batchQty: 40, components, byProducts } });
	await csv.imports("recipes", [RECIPES, "BREAD,100,FLOUR,50,"]);
	const { recipe } = await plant.get(path);
	assert.deepEqual(
		[recipe.byProducts[0].qtyBase, recipe.batchQty, recipe.components[0].tolerancePct],
		[7, 40, 5],
	);
});
