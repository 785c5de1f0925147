// A change to a record never corrupts the stock and the open work that depend on it.
import assert from "node:assert/strict";
import { test } from "node:test";
import { openCount } from "../support/counting.js";
import { csvApi } from "../support/csvApi.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { pickOrderOf, receiptOf } from "../support/warehouse.js";

const server = await serverForSuite();

async function patchRefusal(plant, path, change) {
	const { status, body } = await plant.send("PATCH", path, change);
	return [status, body.message];
}

const recipeOf = (...parts) => ({
	perQty: 1,
	components: parts.map(({ id }) => ({ productId: id, qtyBase: 500 })),
});

/** Each puts a never-stocked product to use, and gives the use's name and the way to end it. */
const PRODUCT_USES = {
	async "a recipe"(plant, salt) {
		const { id } = await plant.product({ sku: "SAUCE", recipe: recipeOf(salt) });
		return ["the recipe of SAUCE", () => plant.patch(`/products/${id}`, { recipe: null })];
	},
	async "an order's component"(plant, salt) {
		const order = await plant.order({ components: recipeOf(salt).components });
		return [`production order ${order.number}`, () => plant.post(`${order.path}/cancel`)];
	},
	async "an order's product"(plant, salt) {
		const order = await plant.order({ productId: salt.id });
		return [`production order ${order.number}`, () => plant.post(`${order.path}/cancel`)];
	},
	async "a receipt"(plant, salt) {
		const { number, path } = await receiptOf(plant, [[salt, 5]]);
		const { id } = await plant.product();
		const lines = [{ productId: id, qtyBase: 1, targetLocationId: plant.shelf.id }];
		return [`receipt ${number}`, () => plant.patch(path, { lines })];
	},
	async "a pick order"(plant, salt) {
		const { number, lines } = await pickOrderOf(plant, [[salt, 5]]);
		return [`picking order ${number}`, () => plant.post(`${lines[0].path}/close`)];
	},
	async "a count's selection"(plant, salt) {
		const count = await openCount(plant, { productIds: [salt.id] });
		return [`count ${count.code}`, count.post];
	},
	async "a count's entry"(plant, salt) {
		const count = await openCount(plant);
		await count.enter(salt, 0);
		return [`count ${count.code}`, count.post];
	},
};

for (const [what, use] of Object.entries(PRODUCT_USES)) {
	test(`${what} fixes a product's unit and tracking, and keeps it from being archived`, async () => {
		const plant = await createPlant(server);
		const salt = await plant.product({ sku: "SALT", baseUnit: "g" });
		const path = `/products/${salt.id}`;
		const [name, end] = await use(plant, salt);

		const fixed = `SALT is in use, so its base unit and tracking are fixed: ${name}`;
		assert.deepEqual(await patchRefusal(plant, path, { baseUnit: "kg" }), [422, fixed]);
		assert.deepEqual(await patchRefusal(plant, path, { tracking: "batch" }), [422, fixed]);
		const file = ["sku,name,baseUnit", "SALT,Salt,kg"];
		assert.deepEqual(await csvApi(server, plant).errors("products", file), [
			[2, "baseUnit", fixed],
		]);
		assert.deepEqual(await patchRefusal(plant, path, { archived: true }), [
			422,
			`SALT cannot be archived while it is in use: ${name}`,
		]);
		assert.deepEqual(await plant.get(path), salt);

		await end();
		const freed = await plant.patch(path, { baseUnit: "kg", tracking: "batch", archived: true });
		assert.deepEqual([freed.baseUnit, freed.tracking, freed.archived], ["kg", "batch", true]);
	});
}

test("a product's own recipe fixes its unit, unless the recipe comes with the new unit", async () => {
	const plant = await createPlant(server);
	const recipe = { ...recipeOf(await plant.product()), perQty: 1000 };
	const path = `/products/${(await plant.product({ sku: "SAUCE", baseUnit: "g", recipe })).id}`;
	assert.deepEqual(await patchRefusal(plant, path, { baseUnit: "kg" }), [
		422,
		"SAUCE is in use, so its base unit and tracking are fixed: its own recipe",
	]);
	const changed = await plant.patch(path, { baseUnit: "kg", recipe: { ...recipe, perQty: 1 } });
	assert.deepEqual([changed.baseUnit, changed.recipe.perQty], ["kg", 1]);
	assert.equal((await plant.patch(path, { archived: true })).archived, true);
});

test("a location is kept by stock, containers, defaults and open work, which the refusal names", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product({ sku: "BOLT" });
	const uses = {
		"stock of BOLT": ({ id }) => plant.stock(bolt, 1, { locationId: id }),
		"container BIN": ({ id }) => plant.container({ code: "BIN", locationId: id }),
		"work center WC-A": ({ id }) =>
			plant.patch(`/work-centers/${plant.workCenter.id}`, { outputLocationId: id }),
		"production order MO-A": ({ id }) => plant.order({ number: "MO-A", outputLocationId: id }),
		"picking order PO-A": ({ id }) =>
			plant.post("/pick-orders", {
				number: "PO-A",
				lines: [{ productId: bolt.id, qtyBase: 1, locationId: id }],
			}),
		"receipt GR-A": ({ id }) =>
			plant.post("/receipts", {
				number: "GR-A",
				lines: [{ productId: bolt.id, qtyBase: 1, targetLocationId: id }],
			}),
		"count IC-A": ({ id }) => openCount(plant, { code: "IC-A", locationIds: [id] }),
	};
	for (const [name, use] of Object.entries(uses)) {
		const location = await plant.location();
		await use(location);
		assert.deepEqual(await patchRefusal(plant, `/locations/${location.id}`, { archived: true }), [
			422,
			`${location.code} cannot be archived while it is in use: ${name}`,
		]);
	}
});

test("a work center is kept by its open orders, of which the refusal names a few", async () => {
	const plant = await createPlant(server);
	const orders = [];
	for (let i = 0; i < 6; i++) orders.push(await plant.order());
	const path = `/work-centers/${plant.workCenter.id}`;
	const [, message] = await patchRefusal(plant, path, { archived: true });
	assert.match(message, /in use: (production order MO-\d+(, )?){4} and 2 more$/);
	for (const order of orders) await plant.post(`${order.path}/cancel`);
	assert.equal((await plant.patch(path, { archived: true })).archived, true);
});

test("a container and a product are archived once they are empty, with their history", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product({ sku: "BOLT" });
	const pallet = await plant.container({ code: "PALLET" });
	const box = await plant.container({ code: "BOX", kind: "package", parentId: pallet.id });
	const inBox = { containerId: box.id, locationId: null };
	await plant.stock(bolt, 3, inBox);
	const paths = {
		[`/containers/${box.id}`]: "BOX cannot be archived while it is in use: stock of BOLT",
		[`/containers/${pallet.id}`]: "PALLET cannot be archived while it is in use: package BOX",
		[`/products/${bolt.id}`]: "BOLT cannot be archived while it is in use: stock on hand",
	};
	for (const [path, message] of Object.entries(paths)) {
		assert.deepEqual(await patchRefusal(plant, path, { archived: true }), [422, message]);
	}
	await plant.stock(bolt, 0, inBox);
	for (const path of Object.keys(paths)) await plant.patch(path, { archived: true });
	assert.deepEqual(await patchRefusal(plant, `/containers/${box.id}`, { archived: false }), [
		422,
		"PALLET is archived",
	]);
});

test("a withdrawn receipt still fixes its product's unit, and comes back only with its product", async () => {
	const plant = await createPlant(server);
	const salt = await plant.product({ sku: "SALT", baseUnit: "g" });
	const receipt = await receiptOf(plant, [[salt, 500]]);
	const path = `/products/${salt.id}`;
	await plant.patch(receipt.path, { archived: true });
	assert.equal((await patchRefusal(plant, path, { baseUnit: "kg" }))[0], 422);
	await plant.patch(path, { archived: true });
	assert.deepEqual(await patchRefusal(plant, receipt.path, { archived: false }), [
		422,
		"SALT is archived",
	]);
	await plant.patch(path, { archived: false });
	assert.equal((await plant.patch(receipt.path, { archived: false })).archived, false);
});

test("creating what is archived says so, for its code and for its barcode", async () => {
	const plant = await createPlant(server);
	const old = await plant.product({ sku: "OLD", barcodes: ["4006381333931"] });
	await plant.patch(`/products/${old.id}`, { archived: true });
	const again = { name: "Again", baseUnit: "pcs" };
	assert.deepEqual(await plant.refusal("/products", { ...again, sku: "old" }), [
		422,
		"OLD is archived",
	]);
	assert.deepEqual(
		await plant.refusal("/products", { ...again, sku: "N", barcodes: old.barcodes }),
		[422, "Barcode 4006381333931 already belongs to OLD, which is archived"],
	);
});

test("stock that an earlier release left in an archived place can be emptied, and not added to", async () => {
	const plant = await createPlant(server);
	const csv = csvApi(server, plant);
	const bolt = await plant.product({ sku: "BOLT" });
	const bin = await plant.container();
	await plant.stock(bolt, 10);
	await server.db
		.updateTable("locations")
		.set({ archived: 1 })
		.where("id", "=", plant.shelf.id)
		.execute();
	const file = (qty) => ["sku,location,qty", `BOLT,A-01,${qty}`];
	assert.deepEqual(await csv.errors("stock", file(11)), [[2, "location", "A-01 is archived"]]);
	await csv.imports("stock", file(10));
	await csv.imports("stock", file(4));
	await assert.rejects(plant.stock(bolt, 5), /422 A-01 is archived/);
	await assert.rejects(plant.stock(bolt, 1, { containerId: bin.id }), /422 A-01 is archived/);
	await plant.post(`/containers/${bin.id}/add`, { productId: bolt.id, qty: 4 });
	await plant.post(`/containers/${bin.id}/remove`, { productId: bolt.id, qty: 4 });
	assert.equal(await plant.balance(bolt), 4);
	await plant.stock(bolt, 0);
	assert.equal(await plant.balance(bolt), 0);
});

test("no count, adjustment or undo books into what was archived while it was empty", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product({ sku: "BOLT" });
	const bin = await plant.container({ code: "BIN" });
	const inBin = { productId: bolt.id, containerId: bin.id, locationId: null };
	await plant.stock(bolt, 3, inBin);
	const order = await plant.runningOrder(await plant.operator());
	await plant.post(`${order.path}/component-uses`, { ...inBin, qty: 3, id: "last-three" });
	await plant.patch(`/containers/${bin.id}`, { archived: true });
	const undo = await plant.refusal(`${order.path}/component-uses/last-three/reverse`);
	assert.deepEqual(undo, [422, "BIN is archived"]);

	await plant.patch(`/products/${bolt.id}`, { archived: true });
	await assert.rejects(plant.stock(bolt, 1), /422 BOLT is archived/);
	const count = await openCount(plant);
	await assert.rejects(count.enter(bolt, 2).then(count.post), /BOLT is archived/);
	assert.equal(await plant.balance(bolt), 0);
});

test("a product is not its own component, but may come back through another recipe", async () => {
	const plant = await createPlant(server);
	const cap = await plant.product({ sku: "CAP" });
	const path = `/products/${cap.id}`;
	assert.deepEqual(await patchRefusal(plant, path, { recipe: recipeOf(cap) }), [
		422,
		"CAP cannot be its own component",
	]);
	await assert.rejects(
		plant.order({ productId: cap.id, ...recipeOf(cap) }),
		/CAP cannot be its own/,
	);
	const regrind = await plant.product({ recipe: recipeOf(cap) });
	const { recipe } = await plant.patch(path, { recipe: recipeOf(regrind) });
	assert.equal(recipe.components[0].productId, regrind.id);
});

test("the second of two editors is told, and the first one's line stays", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const nut = await plant.product();
	const order = await pickOrderOf(plant, [[bolt, 5]]);
	const withNuts = (qtyBase) => ({
		seenVersion: order.version,
		lines: [
			{ id: order.lines[0].id, productId: bolt.id, qtyBase: 5 },
			{ productId: nut.id, qtyBase },
		],
	});
	// Work on the floor is no edit.
	await plant.post(`${order.lines[0].path}/close`);
	assert.equal((await plant.patch(order.path, withNuts(7))).version, 2);
	assert.deepEqual(await patchRefusal(plant, order.path, withNuts(9)), [
		409,
		`Someone else has changed ${order.number} meanwhile`,
	]);
	const { lines, version } = await plant.get(order.path);
	assert.deepEqual([lines.map(({ qtyBase }) => qtyBase).sort(), version], [[5, 7], 2]);
});

test("every kind of record has a version, which an edit raises", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	await Promise.all([
		plant.container(),
		plant.runningOrder(await plant.operator()),
		pickOrderOf(plant, [[bolt, 1]]),
		receiptOf(plant, [[bolt, 1]]),
		openCount(plant),
	]);
	const kinds =
		"products locations containers work-centers memberships production-orders pick-orders receipts counts";
	for (const kind of kinds.split(" ")) {
		const [{ id, version }] = await plant.list(`/${kind}`);
		const edit = () => plant.send("PATCH", `/${kind}/${id}`, { seenVersion: 1 });
		assert.deepEqual(
			[version, (await edit()).body.version, (await edit()).status],
			[1, 2, 409],
			kind,
		);
	}
});
