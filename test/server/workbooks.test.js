// Importing .xlsx workbooks.
import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { csvApi } from "../support/csvApi.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { workbookOf } from "../support/workbook.js";

const STOCK = ["SKU", "Location", "Lot", "Best before", "Quantity"];
const APRIL_3 = new Date("2027-04-03");

const server = await serverForSuite();

async function cheesePlant() {
	const plant = await createPlant(server);
	const csv = csvApi(server, plant);
	const Products = [
		["SKU", "Name", "Unit", "Tracking", "EAN", "Shelf life", "Divisible"],
		["00123", "Bergkäse", "kg", "batch", 4006381333931, 0, false],
	];
	await csv.imports("products", workbookOf({ Products }));
	return { plant, csv };
}

test("a text code, a date cell and an umlaut arrive as they were typed", async () => {
	const { csv } = await cheesePlant();
	await csv.imports("stock", workbookOf({ Stock: [STOCK, ["00123", "A-01", 42, APRIL_3, 1.234]] }));
	assert.deepEqual(await csv.exported("products"), ["00123,Bergkäse,kg,batch,4006381333931,,0,,"]);
	assert.deepEqual(await csv.exported("stock"), ["00123,A-01,,42,,2027-04-03,1.234,"]);
});

test("a number cell has one meaning, whatever the text cells beside it say", async () => {
	const { csv } = await cheesePlant();
	const rows = [1.234, "12,5", 0.1 + 0.2].map((qty, i) => ["00123", "A-01", `L${i}`, null, qty]);
	await csv.imports("stock", workbookOf({ Stock: [STOCK, ...rows] }));
	const quantities = (await csv.exportedRows("stock")).map(({ qty }) => qty);
	assert.deepEqual(quantities, ["1.234", "12.5", "0.3"]);
});

test("what a spreadsheet has mangled is refused, by the row that it shows", async () => {
	const { csv } = await cheesePlant();
	const Stock = [
		["Stock in March"],
		[],
		[...STOCK, "Price"],
		["00123", "A-01", "L1", { error: "#N/A" }, 1],
		["00123", "A-01", APRIL_3, null, 1],
		[],
		["00123", "A-01", 1234567890123456e3, null, APRIL_3],
		["00123", "A-01", "L2", 46480, 1],
		["00123", "A-01", "L3", APRIL_3, 1, { error: "#DIV/0!" }],
	];
	const errors = await csv.errors("stock", workbookOf({ Stock }));
	assert.deepEqual(
		errors.map(([row, column, message]) => [row, column, message.split(". ")[0]]),
		[
			[4, "expiry", "#N/A is the error of a spreadsheet's formula"],
			[5, "lot", "A spreadsheet has turned this cell into the date 2027-04-03"],
			[7, "lot", 'A spreadsheet has turned this code into the number "1234567890123460000"'],
			[7, "qty", "A spreadsheet has turned this cell into the date 2027-04-03"],
			[8, "expiry", '"46480" is not a date'],
		],
	);
});

test("a tolerance that may be a percent cell is refused, and as text it is read", async () => {
	const { plant, csv } = await cheesePlant();
	await plant.product({ sku: "PIE" });
	const file = (tolerance) =>
		workbookOf({
			Recipes: [
				["sku", "perQty", "component", "qty", "Tolerance"],
				["PIE", 1, "00123", 1, tolerance],
			],
		});
	assert.match((await csv.errors("recipes", file(0.015)))[0][2], /can mean 0.015% or 1.5%/);
	await csv.imports("recipes", file("0,5 %"));
	assert.deepEqual(await csv.exported("recipes"), ["PIE,1,00123,1,kg,0.5,,,,"]);
});

test("the table is found on any sheet, and two that fit alike are refused", async () => {
	const { csv } = await cheesePlant();
	const Shelves = [
		["Code", "Zone"],
		["B-01", "B"],
	];
	const answer = await csv.imports(
		"locations",
		workbookOf({ Notes: [["Hi"]], Shelves, Empty: [] }),
	);
	assert.deepEqual(answer, { created: 1, updated: 0, ignoredSheets: ["Notes"] });
	assert.deepEqual(await csv.errors("locations", workbookOf({ North: Shelves, South: Shelves })), [
		[null, null, 'The sheets "North" and "South" both have these columns. Keep only one of them'],
	]);
	assert.deepEqual(await csv.errors("locations", workbookOf({ Notes: [["Hi"]] })), [
		[1, null, "No header row with the columns code"],
	]);
});

test("a damaged workbook is refused with its cause", async () => {
	const { csv } = await cheesePlant();
	const whole = workbookOf({ Shelves: [["Code"], ["B-01"]] });
	for (const file of [whole.subarray(0, 300), workbookOf({ Shelves: "<row><c" })]) {
		assert.match(
			(await csv.errors("locations", file))[0][2],
			/not an .xlsx workbook, or it is damaged/,
		);
	}
});

test("a small file that unpacks to too much is refused, and the server works on", async () => {
	const { csv } = await cheesePlant();
	const inflating = workbookOf({ Shelves: " ".repeat(65 * 1024 * 1024) });
	const farCorner = workbookOf({
		Shelves: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
	});
	const long = workbookOf({ Shelves: [["code"], ...Array(LIMITS.csvRows + 1).fill([1])] });
	for (const [file, limit] of [
		[inflating, /64 MB for a workbook's cells/],
		[farCorner, /64 MB for a workbook's cells/],
		[long, /100,000 rows/],
	]) {
		const { status, body } = await csv.upload("locations", file);
		assert.equal(status, 413);
		assert.match(body.message, limit);
	}

	// A zip file can also understate what it unpacks to.
	const stated = inflating.lastIndexOf("xl/worksheets/sheet1.xml") - 22;
	inflating.writeUInt32LE(1000, stated);
	assert.match((await csv.errors("locations", inflating))[0][2], /damaged|No header row/);
	assert.deepEqual(await csv.exported("locations"), ["A-01,A,1"]);
});
