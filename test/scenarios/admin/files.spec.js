// A supervisor imports and exports files.
import { expect, test } from "../../drivers/fixtures.js";
import { minutesAgo } from "../../support/warehouse.js";
import { workbookOf } from "../../support/workbook.js";

async function openFiles(worker, plant, kind) {
	await worker.signIn(plant);
	await worker.tapEach("Admin", "Import and export", kind);
}

const choose = (worker, content) =>
	worker.tapToPick(/^Choose /, { name: "from-excel.csv", content });

test(
	"from the template, through its errors and a preview, to an export",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		await plant.product({ sku: "BOLT", name: "Bolt" });
		await openFiles(worker, plant, "Products");
		const template = await worker.tapToSave("Download template");
		expect(template).toBe(
			"\uFEFFsku,name,baseUnit,tracking,barcode,unitWeightKg,shelfLifeDays,units,divisible\r\n",
		);

		await choose(worker, `${template}00123,Käse,kg,batch,7.11E+11,\r\nBOLT,,pcs,none,,\r\n`);
		await worker.sees("Row 2, barcode");
		await worker.seesError("name is required");

		const corrected = `${template}00123,Käse,kg,batch,711719814153,,90,,\r\nBOLT,Bolt M8,pcs,none,,,,box=12,\r\n`;
		await choose(worker, corrected);
		await worker.sees("1 new");
		await worker.sees(/name: Bolt → Bolt M8/);
		expect(await plant.list("/products")).toHaveLength(1);

		await worker.tap("Import 2 rows");
		await worker.sees("1 created, 1 updated");
		expect(await worker.tapToSave("Export products")).toBe(corrected);
	},
);

test("the supervisor says what an ambiguous date and number mean", async ({ worker, plant }) => {
	await plant.product({ sku: "FLOUR", tracking: "batch" });
	await openFiles(worker, plant, "Stock");
	await choose(worker, "sku;location;lot;expiry;qty\nFLOUR;A-01;L1;03/04/2027;1.234");
	await worker.tap("3 April 2027");
	await worker.tap("1234 (a whole number)");
	await worker.sees("03/04/2027 is read as 3 April 2027");
	await worker.tap("Import 1 row");
	await worker.sees("1 created, 0 updated");
	expect(await plant.list("/stock-lines")).toMatchObject([{ expiry: "2027-04-03", qtyBase: 1234 }]);
});

test("an import whose answer is lost is sent again, and booked once", async ({
	worker,
	plant,
	server,
}) => {
	const bolt = await plant.product({ sku: "BOLT" });
	await openFiles(worker, plant, "Stock");
	server.setNetwork("cut");
	await choose(worker, "sku,location,qty\nBOLT,A-01,10");
	await worker.seesError("The server cannot be reached");
	server.setNetwork(null);
	await worker.tap("Check again");
	await worker.sees("1 new");

	server.setNetwork("dropReply");
	await worker.tap("Import 1 row");
	await worker.seesError("The server cannot be reached");
	await plant.stock(bolt, 7);
	server.setNetwork(null);
	await worker.tap("Import 1 row");
	await worker.sees("1 created, 0 updated");
	expect(await plant.balance(bolt)).toBe(7);
});

test("a file in another encoding is refused with that cause", async ({ worker, plant }) => {
	await openFiles(worker, plant, "Locations");
	await choose(worker, Buffer.from("code,zone\nK-01,Kühlraum", "latin1"));
	await worker.seesError('The file is not UTF-8 text. Save it as "CSV UTF-8"');
});

test("recipes come in from a workbook, after a look at their lines", async ({ worker, plant }) => {
	const bread = await plant.product({ sku: "00123" });
	await plant.product({ sku: "SALT", baseUnit: "kg" });
	await openFiles(worker, plant, "Recipes");
	const Recipes = [
		["SKU", "Makes", "Ingredient", "Quantity", "UoM"],
		["00123", 100, "SALT", 850, "g"],
	];
	const content = workbookOf({ Notes: [["From the ERP"]], Recipes });
	await worker.tapToPick(/^Choose /, { name: "recipes.xlsx", content });
	await worker.sees("1 sheet left out");
	await worker.sees(/SALT: 0.85 kg/);
	await worker.tap("Import 1 recipe");
	await worker.sees("1 created, 0 updated");
	const { recipe } = await plant.get(`/products/${bread.id}`);
	expect(recipe).toMatchObject({ perQty: 100, components: [{ qtyBase: 0.85 }] });
});

test("an export keeps to the chosen days", async ({ worker, plant }) => {
	await plant.stock(await plant.product({ sku: "OLD" }), 1, { at: minutesAgo(24 * 60) });
	await plant.stock(await plant.product({ sku: "NEW" }), 1);
	await openFiles(worker, plant, "Movements");
	await worker.tap("Yesterday");
	const file = await worker.tapToSave("Export movements");
	expect(file.match(/OLD|NEW/g)).toEqual(["OLD"]);

	await worker.fill("Last day", "2020-01-31");
	await worker.tap("Export movements");
	await worker.seesError("Last day is before the first day");
});
