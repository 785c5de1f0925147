// Importing each kind of CSV file.
import assert from "node:assert/strict";
import { test } from "node:test";
import { isoTime } from "../../rules/time.js";
import { planImport, saveImport } from "../../server/files/plan.js";
import { csvApi } from "../support/csvApi.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { minutesAgo } from "../support/warehouse.js";

const PRODUCTS = "sku,name,baseUnit,tracking,barcode,unitWeightKg";
const STOCK = "sku,location,container,lot,serial,expiry,qty";
const ORDERS = "number,workCenter,sku,plannedQty,dueDate";

const server = await serverForSuite();

async function stockedPlant() {
	const plant = await createPlant(server);
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt", barcodes: ["B1", "B2"] });
	const flour = await plant.product({
		sku: "FLOUR",
		name: "Flour",
		tracking: "batch",
		divisible: true,
	});
	const motor = await plant.product({ sku: "MOTOR", name: "Motor", tracking: "serial" });
	await plant.location({ code: "B-01" });
	return { plant, csv: csvApi(server, plant), bolt, flour, motor };
}

test("the same file again creates no duplicates, and sends devices nothing", async () => {
	const { plant, csv } = await stockedPlant();
	const files = {
		products: [PRODUCTS, "NUT,Nut,pcs,,4006381333931,0.002"],
		locations: ["code,zone,sequence", "C-01,C,30"],
		"production-orders": [ORDERS, "MO-1,wc-a,nut,10,2027-04-03"],
	};
	for (const [kind, file] of Object.entries(files)) {
		assert.deepEqual(await csv.imports(kind, file), { created: 1, updated: 0 });
		const { cursor } = await plant.get("/working-set");
		assert.deepEqual(await csv.imports(kind, file), { created: 0, updated: 1 });
		assert.deepEqual((await plant.get(`/working-set?cursor=${cursor}`)).changes, {});
	}
	assert.equal((await plant.list("/products?q=4006381333931"))[0].unitWeightKg, 0.002);
	assert.match((await csv.exported("production-orders")).join(), /^MO-1,WC-A,NUT,10,2027-04-03,/);
});

test("a row changes only what it names, and reaches the devices' working set", async () => {
	const { plant, csv, bolt } = await stockedPlant();
	const extras = { units: [{ code: "box", factor: 12 }], unitWeightKg: 0.01, shelfLifeDays: 9 };
	const before = await plant.patch(`/products/${bolt.id}`, extras);
	const { cursor } = await plant.get("/working-set");
	await csv.imports("products", [PRODUCTS, "bolt,Bolt M8,pcs,,B1,"]);
	const { changes } = await plant.get(`/working-set?cursor=${cursor}`);
	assert.deepEqual(changes.products, [{ ...before, name: "Bolt M8", version: before.version + 1 }]);
});

test("products take a shelf life and other units, and KG is no change from kg", async () => {
	const { plant, csv } = await stockedPlant();
	const file = (unit, units) => [
		"SKU;Name;UOM;Tracking;Shelf life (days);Other units",
		`SAUCE;Sauce;${unit};batch;90;"${units}"`,
	];
	await csv.imports("products", file("kg", "jar=0,25; case = 1.200,5"));
	const [sauce] = await plant.list("/products?q=sauce");
	assert.deepEqual(
		[sauce.shelfLifeDays, sauce.units],
		[
			90,
			[
				{ code: "jar", factor: 0.25 },
				{ code: "case", factor: 1200.5 },
			],
		],
	);

	await plant.stock(sauce, 5, { lot: "L1" });
	for (const unit of ["KG", "Kilogram"]) {
		await csv.imports("products", file(unit, "JAR=0,25;case=1200,5"));
		assert.deepEqual(await plant.get(`/products/${sauce.id}`), sauce);
	}
	assert.deepEqual(await csv.errors("products", file("kg", "jar 0,25")), [
		[2, "units", '"jar 0,25" is not a list of units, such as box=12;pallet=480'],
	]);
	assert.deepEqual(await csv.errors("products", file("kg", "jar=1;Jar=2")), [
		[2, "units", "Unit jar is listed twice"],
	]);
});

test("a dry run tells what would change, changes nothing, and leaves its id unused", async () => {
	const { plant, csv } = await stockedPlant();
	const file = [
		"sku,name,baseUnit,Price",
		"NUT,Nut,pcs,1",
		"BOLT,Bolt M8,pcs,2",
		"FLOUR,Flour,pcs,3",
	];
	const clientOpId = "dry-then-real";
	assert.deepEqual(await csv.imports("products", file, { clientOpId, dryRun: true }), {
		created: 1,
		updated: 2,
		unchanged: 1,
		archived: 0,
		ignoredColumns: ["Price"],
		readAs: [],
		changes: [
			{
				row: 3,
				isNew: false,
				title: "BOLT",
				cells: [{ column: "name", from: "Bolt", to: "Bolt M8" }],
			},
			{
				row: 2,
				isNew: true,
				title: "NUT",
				cells: [
					{ column: "name", from: null, to: "Nut" },
					{ column: "baseUnit", from: null, to: "pcs" },
				],
			},
		],
	});
	assert.equal((await plant.list("/products")).length, 3);

	const answer = { created: 1, updated: 2, ignoredColumns: ["Price"] };
	assert.deepEqual(await csv.imports("products", file, { clientOpId }), answer);
	assert.deepEqual(await csv.imports("products", file, { clientOpId }), answer);
	const other = await csv.upload("products", file.slice(0, 2), { clientOpId });
	assert.equal(other.body.code, "op_id_reused");
});

test("every error comes with its row and column, and nothing is imported", async () => {
	const { plant, csv, bolt } = await stockedPlant();
	await plant.stock(bolt, 1);
	const file = [
		"Products of March",
		PRODUCTS,
		"GOOD,Good,pcs,,G1,",
		"",
		'"A;B",,pcs,lots,,0',
		"BOLT,Bolt,kg,,,",
		"COPY,Copy,pcs,,G1,",
		"good,Again,pcs,,,",
		"THIEF,Thief,pcs,,b2,",
	];
	assert.deepEqual(await csv.errors("products", file), [
		[5, "sku", "sku cannot contain ; or control characters"],
		[5, "name", "name is required"],
		[5, "tracking", "tracking must be none, batch or serial"],
		[5, "unitWeightKg", "unitWeightKg must be above 0"],
		[
			6,
			"baseUnit",
			"BOLT is in use, so its base unit and tracking are fixed: stock on hand, stock movements",
		],
		[7, "barcode", "Barcode G1 already belongs to GOOD"],
		[8, "sku", "good is also in row 3"],
		[9, "barcode", "Barcode b2 already belongs to BOLT"],
	]);
	assert.equal((await plant.list("/products")).length, 3);
});

test("a barcode can pass from one product to another within a long file", async () => {
	const { plant, csv } = await stockedPlant();
	const between = Array.from({ length: 600 }, (_, i) => `P${i},Part,pcs,,,`);
	await csv.imports("products", [PRODUCTS, "NUT,Nut,pcs,,B1,", ...between, "BOLT,Bolt,pcs,,B3,"]);
	const another = (barcode) => ({ sku: "X", name: "X", baseUnit: "pcs", barcodes: [barcode] });
	assert.deepEqual(await plant.refusal("/products", another("B1")), [
		422,
		"Barcode B1 already belongs to NUT",
	]);
	assert.deepEqual((await plant.post("/products", another("B2"))).barcodes, ["B2"]);
});

test("stock rows set balances, and book only the differences", async () => {
	const { plant, csv, bolt, flour } = await stockedPlant();
	await plant.container({ code: "BIN" });
	await plant.stock(bolt, 10);
	const rows = ["BOLT,A-01,,,,,7", "FLOUR,A-01,BIN,L1,,2027-04-03,12.5", "MOTOR,B-01,,,S1,,1"];
	const { changes } = await csv.imports("stock", [STOCK, ...rows], { dryRun: true });
	assert.deepEqual(changes[0].cells, [{ column: "qty", from: 10, to: 7 }]);
	assert.deepEqual(await csv.imports("stock", [STOCK, ...rows]), { created: 2, updated: 1 });
	assert.deepEqual(await csv.imports("stock", [STOCK, ...rows]), { created: 0, updated: 3 });
	assert.deepEqual(
		await csv.exported("stock"),
		rows.map((row) => `${row},`),
	);
	const booked = (await plant.list("/movements")).map(({ qtyBase }) => qtyBase);
	assert.deepEqual(booked, [10, -3, 12.5, 1]);

	await csv.imports("stock", [STOCK, "FLOUR,,BIN,,,,0.5005"]);
	assert.equal(await plant.balance(flour, "L1"), 0.501);
});

test("stock rows obey the rules of lots, serials and containers", async () => {
	const { plant, csv, motor } = await stockedPlant();
	await plant.container({ code: "BIN" });
	await plant.stock(motor, 1, { serial: "S1" });
	const faulty = {
		"NONE,A-01,,,,,1": ["sku", "There is no product NONE"],
		"BOLT,Z-99,,,,,1": ["location", "There is no location Z-99"],
		"BOLT,,,,,,1": ["location", "location is required"],
		"BOLT,A-01,,,,,": ["qty", "qty is required"],
		"BOLT,A-01,,,,,-1": ["qty", "qty cannot be negative"],
		"BOLT,A-01,,L1,,,1": ["lot", "Bolt is not tracked by lot"],
		"BOLT,A-01,,,,2027-04-03,1": ["expiry", "An expiry belongs to a lot, and Bolt has none"],
		"BOLT,B-01,BIN,,,,1": [
			"location",
			"BIN is not at B-01. Move it there first, or leave the location blank",
		],
		"FLOUR,A-01,,,,,1": ["lot", "Flour is tracked by batch and needs a lot"],
		"FLOUR,A-01,,l1,,,2": ["sku", "FLOUR, lot l1 at A-01 is also in row 2"],
		"FLOUR,B-01,,L1,,2027-05-01,1": ["expiry", "Lot L1 has the expiry 2027-04-03 in row 2"],
		"MOTOR,A-01,,,S2,,2": ["qty", "A serial always has quantity 1"],
		"MOTOR,B-01,,,S1,,1": ["serial", "Serial S1 is already in stock"],
	};
	assert.deepEqual(
		await csv.errors("stock", [STOCK, "FLOUR,A-01,,L1,,2027-04-03,1", ...Object.keys(faulty)]),
		Object.values(faulty).map((error, index) => [index + 3, ...error]),
	);
	assert.deepEqual(await csv.exported("stock"), ["MOTOR,A-01,,,S1,,1,"]);

	await csv.imports("stock", [STOCK, "MOTOR,B-01,,,S1,,1", "MOTOR,A-01,,,S1,,0"]);
	assert.deepEqual(await csv.exported("stock"), ["MOTOR,B-01,,,S1,,1,"]);
});

test("an imported order takes its recipe, scales its own lines, and keeps its progress and its fixed plan", async () => {
	const { plant, csv, bolt, flour } = await stockedPlant();
	const recipe = { perQty: 2, components: [{ productId: bolt.id, qtyBase: 3 }] };
	const frame = await plant.product({ sku: "FRAME", recipe });
	await csv.imports("production-orders", [ORDERS, "MO-1,WC-A,FRAME,30,"]);
	const path = `/production-orders/${(await plant.list("/production-orders"))[0].id}`;
	await (await plant.operator()).post(`${path}/accept`);

	await plant.patch(`/products/${frame.id}`, { recipe: { ...recipe, perQty: 1 } });
	await csv.imports("production-orders", [ORDERS, "MO-1,WC-A,FRAME,300,"]);
	const { status, components } = await plant.get(path);
	assert.deepEqual([status, components[0].qtyBase], ["accepted", 450]);

	await plant.patch(`/products/${flour.id}`, { archived: true });
	const file = [ORDERS, "MO-1,WC-A,BOLT,20,", "MO-2,WC-Z,BOLT,1,", "MO-3,WC-A,FLOUR,1,"];
	assert.deepEqual(await csv.errors("production-orders", [...file, "MO-4,WC-A,BOLT,0.0001,"]), [
		[2, "sku", "The product cannot change once work on the order has begun"],
		[3, "workCenter", "There is no work center WC-Z"],
		[4, "sku", "FLOUR is archived"],
		[5, "plannedQty", "The quantity must be above 0"],
	]);
});

/** Plans an import, and gives the function that saves it. */
async function planned(plant, kind, lines) {
	const scope = { db: server.db, companyId: plant.company.id };
	const plan = await planImport(scope, kind, Buffer.from(lines.join("\n")), {});
	const write = { ...scope, rev: 1e6, now: new Date().toISOString(), topics: new Set() };
	const save = () => server.db.transaction().execute((db) => saveImport({ ...write, db }, plan));
	return Object.assign(save, { topics: write.topics });
}

test("work done between the judging of a file and its saving is respected", async () => {
	const { plant, bolt } = await stockedPlant();
	const order = await plant.order({ number: "MO-1", productId: bolt.id });
	const orders = [ORDERS, "MO-1,WC-A,BOLT,99,", "MO-2,WC-A,BOLT,5,"];
	const saveOrders = await planned(plant, "production-orders", orders);
	await (await plant.operator()).post(`${order.path}/accept`);
	await plant.order({ number: "MO-2", productId: bolt.id });
	assert.deepEqual(await saveOrders(), { created: 0, updated: 2 });
	const { status, plannedQty } = await plant.get(order.path);
	assert.deepEqual([status, plannedQty], ["accepted", 99]);

	const washer = await plant.product({ sku: "WASHER" });
	const saveUnit = await planned(plant, "products", [PRODUCTS, "WASHER,Washer,kg,,,"]);
	await plant.order({ number: "MO-3", productId: washer.id });
	await assert.rejects(saveUnit, /Row 2, baseUnit: WASHER is in use.*production order MO-3/);

	const saveBarcode = await planned(plant, "products", [PRODUCTS, "NUT,Nut,pcs,,N1,"]);
	await plant.product({ sku: "FIRST", barcodes: ["N1"] });
	await assert.rejects(saveBarcode, /Barcode N1 already belongs to FIRST/);
});

test("files are the supervisor's, and stay inside the company", async () => {
	const { plant, csv } = await stockedPlant();
	const picker = csvApi(server, await plant.member("picker"));
	for (const dryRun of [true, false]) {
		assert.equal((await picker.upload("locations", "code\nX", { dryRun })).status, 403);
	}
	assert.equal((await picker.download("/exports/products")).status, 403);
	assert.equal((await csv.upload("movements", "at")).status, 404);

	const stranger = csvApi(server, await createPlant(server));
	assert.deepEqual(await stranger.exported("products"), []);
	assert.deepEqual(await stranger.errors("stock", [STOCK, "BOLT,A-01,,,,,1"]), [
		[2, "sku", "There is no product BOLT"],
	]);
});

test("an unchanged row of an imported export lets a deduction that syncs late count", async () => {
	const { plant, csv, bolt, flour } = await stockedPlant();
	const early = { at: minutesAgo(30) };
	await plant.stock(bolt, 100, early);
	await plant.stock(flour, 100, { ...early, lot: "L1" });
	await plant.stock(flour, 5, { ...early, lot: "L2" });
	const operator = await plant.operator();
	const order = await plant.runningOrder(operator);
	const exported = await csv.exported("stock");
	const takenAt = isoTime();

	const { cursor } = await plant.get("/working-set");
	await csv.imports("stock", [`${STOCK},hold`, ...exported, "MOTOR,A-01,,,S1,,0,"]);
	assert.deepEqual((await plant.get(`/working-set?cursor=${cursor}`)).changes, {});

	const edited = exported.map((row) =>
		row.replace(/,5,$/, ",6,").replace("L1,,", "L1,,2030-01-31"),
	);
	await csv.imports("stock", [`${STOCK},hold`, ...edited]);
	const use = { locationId: plant.shelf.id, qty: 30, at: takenAt };
	await operator.post(`${order.path}/component-uses`, { ...use, productId: bolt.id });
	await operator.post(`${order.path}/component-uses`, { ...use, productId: flour.id, lot: "L1" });
	assert.deepEqual(await csv.exported("stock"), [
		"BOLT,A-01,,,,,70,",
		"FLOUR,A-01,,L1,,2030-01-31,70,",
		"FLOUR,A-01,,L2,,,6,",
	]);
});

test("an import that changes nothing wakes no device", async () => {
	const { plant, csv, bolt } = await stockedPlant();
	await plant.stock(bolt, 100);
	await plant.order({ productId: bolt.id });
	for (const kind of ["products", "locations", "stock", "production-orders"]) {
		const file = (await (await csv.download(`/exports/${kind}`)).text()).split("\r\n");
		const save = await planned(plant, kind, file);
		await save();
		assert.deepEqual([...save.topics], [], kind);
	}
});
