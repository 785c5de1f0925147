// Files as spreadsheets really save them, and exports that come back unchanged.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { IMPORT_COLUMNS } from "../../rules/files/columns.js";
import { LIMITS } from "../../rules/limits.js";
import { csvApi } from "../support/csvApi.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

async function emptyPlant() {
	const plant = await createPlant(server);
	return { plant, csv: csvApi(server, plant) };
}

const bytesOf = async (csv, path) => Buffer.from(await (await csv.download(path)).arrayBuffer());

async function assertRefused(sending, row, column, cause) {
	const [[...place], ...others] = await sending;
	assert.match(place.pop(), cause);
	assert.deepEqual([place, others], [[row, column], []]);
}

test("a byte-order mark and CR LF leave SKU 00123 as it is", async () => {
	const { csv } = await emptyPlant();
	await csv.imports("products", "\uFEFFSKU,Name,Base Unit\r\n00123,Käse,kg\r\n");
	assert.deepEqual(await csv.exported("products"), ["00123,Käse,kg,none,,,,,"]);
});

test("a code is the same whether its accent is one character or two", async () => {
	const { plant, csv } = await emptyPlant();
	await plant.product({ sku: "KÄSE" });
	await plant.product({ sku: "ÖL".normalize("NFD") });
	const file = ["sku,name,baseUnit", "KÄSE,Cheese,pcs".normalize("NFD"), "ÖL,Oil,pcs"];
	assert.deepEqual(await csv.imports("products", file), { created: 0, updated: 2 });
});

test("a file as a spreadsheet saves it gives the same as the clean one", async () => {
	const { plant, csv } = await emptyPlant();
	await plant.product({ sku: "FLOUR", baseUnit: "kg", tracking: "batch" });
	const saved = [
		"sku,location,lot,expiry,qty\nFLOUR,A-01,L1,2027-04-25,1012.5\n",
		"Stock, March;;;;\r\n;;;;\r\nSKU;Location;Lot;Expiry Date;Quantity\r\n\r\nFLOUR;A-01;L1;25.04.2027;1.012,5\r\n;;;;\r\n",
		"qty\texpiry\tlot\tlocation\tsku\r1012,5\t4/25/2027\tL1\tA-01\tFLOUR",
		'sep=,\n"sku","location","lot","expiry","qty",\r\n" FLOUR ","A-01",="L1","Apr 25, 2027","1,012.50",\n',
		"sku,location,lot,expiry,qty\nsku,location,lot,expiry,qty\nFLOUR,A-01,L1,25-Apr-27,1012.5",
	];
	const cells = [
		{ column: "qty", from: null, to: 1012.5 },
		{ column: "expiry", from: null, to: "2027-04-25" },
	];
	for (const file of saved) {
		const { changes } = await csv.imports("stock", file, { dryRun: true });
		const read = changes.map((change) => [change.title, change.cells]);
		assert.deepEqual(read, [["FLOUR, lot L1 at A-01", cells]], file);
	}
});

test("a cell with two meanings is refused until the user says which", async () => {
	const { plant, csv } = await emptyPlant();
	await plant.product({ sku: "FLOUR", tracking: "batch" });
	const file = "sku;location;lot;expiry;qty\nFLOUR;A-01;L1;03/04/2027;1.234";
	const [date, number] = await csv.errors("stock", file);
	await assertRefused([date], 2, "expiry", /"03\/04\/2027" .* can mean 2027-04-03 or 2027-03-04/);
	await assertRefused([number], 2, "qty", /"1.234" .* can mean 1.234 or 1234/);
	await csv.imports("stock", file, { dateOrder: "dmy", decimalMark: "comma" });
	assert.deepEqual(await csv.exported("stock"), ["FLOUR,A-01,,L1,,2027-04-03,1234,"]);
});

test("an EAN in groups of digits is saved as a scanner reads it", async () => {
	const { plant, csv } = await emptyPlant();
	await csv.imports("products", [
		"sku;name;baseUnit;barcode",
		"1.234.567.890;A;pcs;4.006.381.333.931",
		"B;B;pcs;0\u00a036000 29145 2",
		"C;C;pcs;12 345",
	]);
	const saved = (await plant.list("/products")).filter(({ barcodes }) => barcodes.length > 0);
	assert.deepEqual(
		saved.map(({ sku, barcodes }) => [sku, ...barcodes]),
		[
			["1.234.567.890", "4006381333931"],
			["B", "036000291452"],
			["C", "12 345"],
		],
	);
});

test("a code that a spreadsheet has mangled never becomes a record", async () => {
	const { plant, csv } = await emptyPlant();
	const cheese = await plant.product({
		sku: "00123",
		tracking: "batch",
		barcodes: ["036000291452"],
	});
	await plant.stock(cheese, 5, { lot: "0042" });
	const products = (row) => ["products", ["sku;name;baseUnit;barcode", row]];
	for (const code of ["7.11E+11", "7,1172E+11", "711719814153.0"]) {
		await assertRefused(
			csv.errors(...products(`A;A;pcs;${code}`)),
			2,
			"barcode",
			/into the number/,
		);
	}
	await assertRefused(csv.errors(...products("#N/A;A;pcs;")), 2, "sku", /formula/);
	await assertRefused(csv.errors(...products("123;A;pcs;")), 2, "sku", /00123 without its leading/);
	const stock = "sku,location,lot,qty\n00123,A-01,42,5";
	await assertRefused(csv.errors("stock", stock), 2, "lot", /0042 without its leading zeros/);
	const summed = "code,zone,sequence\nB-01,B,2\nTotal,,2";
	await assertRefused(csv.errors("locations", summed), 3, "code", /row of totals/);

	await csv.imports(...products("00123;Cheese;pcs;36000291452"));
	assert.deepEqual(await csv.exported("products"), ["00123,Cheese,pcs,batch,036000291452,,,,"]);
});

test("a file that cannot be read is refused with its cause", async () => {
	const { csv } = await emptyPlant();
	const errors = (file) => csv.errors("products", file);
	const header = "sku,name,baseUnit,unitWeightKg";
	await assertRefused(errors(Buffer.from(`${header}\nK,Käse,kg,`, "latin1")), null, null, /UTF-8/);
	await assertRefused(errors(Buffer.from(`\uFEFF${header}`, "utf16le")), null, null, /UTF-8/);
	await assertRefused(errors(""), 1, null, /No header row with the columns sku, name, baseUnit/);
	await assertRefused(errors("Title\nsku,name\nA,B"), 2, "baseUnit", /is missing/);
	await assertRefused(errors(`${header},EAN,UPC`), 1, "barcode", /both mean barcode/);
	await assertRefused(errors(`${header}\nA,A,kg,\nB,"Pipe,kg,\nC,C,kg,`), 3, null, /quote/);
	await assertRefused(errors(`${header}\nA,A,kg,12,5`), 2, null, /more cells/);
	await assertRefused(errors(`${header},note\nA,A,kg,12,5,`), 2, null, /more cells/);
	await assertRefused(errors(`${header}\n${",".repeat(500_000)}`), 2, null, /too long/);
});

test("a file past a limit is refused, and so is the listing of endless errors", async () => {
	const { csv } = await emptyPlant();
	const refusal = async (file) => {
		const { status, body } = await csv.upload("locations", file);
		return [status, body.message];
	};
	assert.deepEqual(await refusal(`code\n${"A\n".repeat(LIMITS.csvRows + 1)}`), [
		413,
		"Too large: the limit is 100,000 rows",
	]);
	assert.deepEqual(await refusal(`code\n${"A\n".repeat(3000)}`), [
		422,
		"Nothing was imported: the file has at least 1000 errors. Row 3, code: A is also in row 2",
	]);
});

test("a template imports as it is", async () => {
	const { csv } = await emptyPlant();
	for (const kind of Object.keys(IMPORT_COLUMNS)) {
		const template = await bytesOf(csv, `/imports/${kind}/template`);
		assert.deepEqual(await csv.imports(kind, template), { created: 0, updated: 0 });
	}
});

test("users' text stays text in an export", async () => {
	const { plant, csv } = await emptyPlant();
	const formula = await plant.product({ sku: "-A", name: "=1+1" });
	await plant.product({ sku: "B", name: "<b>x</b>" });
	assert.deepEqual(await csv.exported("products"), [
		`"'-A","'=1+1",pcs,none,,,,,`,
		"B,<b>x</b>,pcs,none,,,,,",
	]);

	await plant.stock(formula, 5, { note: "@home" });
	await plant.stock(formula, 3);
	const operator = await plant.operator();
	const order = await plant.runningOrder(operator, { number: "MO-1" });
	const use = { productId: formula.id, locationId: plant.shelf.id, qty: 1 };
	await operator.post(`${order.path}/component-uses`, use);
	const movements = (await csv.exported("movements")).map((line) => line.split(",").slice(1, 13));
	assert.deepEqual(movements.map(String), [
		`adjust,"'-A",,,5,pcs,,A-01,,,${plant.email},"'@home"`,
		`adjust,"'-A",,,-2,pcs,,A-01,,,${plant.email},`,
		`consume,"'-A",,,1,pcs,A-01,MO-1,MO-1,,${operator.email},`,
	]);
});

test("whatever text the records hold, their export imports again unchanged", async () => {
	const source = await emptyPlant();
	const copy = await emptyPlant();
	const unit = fc.constantFrom(..."ab1 ,;\"'=+-@|\t\n\r.ü€", '="', "\r\n");
	const drawn = fc.sample(fc.string({ unit, minLength: 1 }), { seed: 3, numRuns: 60 });
	const texts = [...drawn, "1E+5", "#N/A", '="7"', "'", "007", "7", "sku", "code", "Total"];
	const codes = new Set();
	for (const [index, name] of texts.entries()) {
		const code = name.replace(/[;\t\n\r]/g, "").trim();
		if (!code || codes.has(code)) continue;
		codes.add(code);
		const { plant } = source;
		const amount = [1.234, 1000, 0.001, 999.999][index % 4];
		const barcodes = index % 2 ? [code] : [`second-${index}`, code];
		const fields = {
			sku: code,
			name,
			tracking: "batch",
			divisible: true,
			barcodes,
			unitWeightKg: amount / 1e4,
		};
		const product = await plant.product(fields);
		const { id: locationId } = await plant.location({ code, zone: name, sequence: 5 - index });
		await plant.stock(product, amount, { locationId, lot: code, expiry: "2027-04-03" });
		await plant.order({ number: code, productId: product.id, plannedQty: amount });
		const line = { productId: product.id, qtyBase: amount };
		await plant.post("/pick-orders", { number: code, lines: [line, { ...line, locationId }] });
		const arriving = { ...line, lot: code, expiry: "2027-04-03", targetLocationId: locationId };
		await plant.post("/receipts", { number: code, lines: [arriving] });
		await plant.product({
			sku: `made-${index}`,
			units: [
				{ code: name, factor: amount },
				{ code: "box", factor: 1e-7 },
			],
			shelfLifeDays: index,
			recipe: { perQty: amount, components: [{ ...line, qtyBase: amount / 100, tolerancePct: 0 }] },
		});
	}
	const kinds = "products locations stock production-orders recipes receipts pick-orders";
	for (const kind of kinds.split(" ")) {
		const file = await bytesOf(source.csv, `/exports/${kind}`);
		const { unchanged, changes } = await source.csv.imports(kind, file, { dryRun: true });
		assert.deepEqual(changes, []);
		assert.ok(unchanged >= codes.size);
		await copy.csv.imports(kind, file);
		assert.equal(String(await bytesOf(copy.csv, `/exports/${kind}`)), String(file));
	}
});

test("a long file of quoted cells comes out whole, however it is cut into parts", async () => {
	const { csv } = await emptyPlant();
	const rows = Array.from({ length: 6000 }, (_, i) => `L${1000 + i},"Zone ""${i}"",\nnorth",${i}`);
	await csv.imports("locations", ["code,zone,sequence", ...rows].join("\r\n"));
	assert.deepEqual(await csv.exported("locations"), ["A-01,A,1", ...rows]);
});
