// Counting through the screens.

import Papa from "papaparse";
import { openCount } from "../../support/counting.js";
import { atShelf, finishAndPost, post, stocked } from "./steps.js";
import { expect, TABLET, test } from "../../drivers/fixtures.js";

const PACKS = [
	{ code: "box", factor: 100 },
	{ code: "bag", factor: 25 },
];

test(
	"unlabelled goods are counted offline while production draws on them",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		const nut = await stocked(plant, "Lock nut M8", 200);
		const washer = await stocked(plant, "Washer M8", 360, { units: PACKS });
		const bolt = await stocked(plant, "Hex bolt M8 × 50", 500);
		const surprise = await plant.product({ name: "Hex bolt M8 × 30", sku: "HB-830" });
		await plant.product({ name: "Hex bolt M10 × 30" });
		const operator = await plant.operator();
		const order = await plant.runningOrder(operator);
		const consume = (product, qty, at) =>
			operator.post(`${order.path}/component-uses`, {
				productId: product.id,
				locationId: plant.shelf.id,
				qty,
				at,
			});
		const count = await atShelf(worker, plant);
		await worker.goOffline();

		// A device's clock lags by the time that an answer took, which may be longer than these steps.
		await consume(nut, 12, count.openedAt);
		worker.resetSteps();
		await worker.tap(/^Lock nut/);
		await worker.keyIn(185);
		await worker.tap("Save");
		await worker.sees("Lock nut M8: 185 pcs");
		expect(worker.steps).toEqual({ scans: 0, taps: 2 });

		worker.resetSteps();
		await worker.tap("Unmarked item");
		await worker.fill(/^Search/, "30 m8 bolr");
		await worker.tap(/^Hex bolt M8 × 30/);
		await worker.keyIn(4);
		await worker.tap("Save");
		await worker.sees("Hex bolt M8 × 30: 4 pcs");
		expect(worker.steps).toEqual({ scans: 0, taps: 3 });

		await worker.tap(/^Washer/);
		for (const [qty, unit] of [
			[3, "box"],
			[2, "bag"],
		]) {
			await worker.keyIn(qty);
			await worker.choose("Unit", RegExp(`^${unit}`));
			await worker.tap("Add more");
			await worker.sees("Done");
		}
		await worker.sees("3 box + 2 bag = 350 pcs");
		await worker.keyIn(17);
		await worker.tap("Save");
		await worker.sees("Washer M8: 367 pcs");

		await worker.tap(/^Hex bolt M8 × 50/);
		await worker.tap("Weigh");
		for (const [pieces, grams] of [
			[2, 24],
			[20, 240],
		]) {
			await worker.tap(/^(Weigh a sample|12 g each)/);
			await worker.scan(`SC:S1;W:${grams};U:g`);
			await worker.keyIn(pieces);
			await worker.tap("Use sample");
			await worker.sees(RegExp(`^${pieces} pcs weighed ${grams} g`));
			await (pieces === 2 ? worker.sees : worker.seesNo)(/too light to trust/);
		}
		await worker.scan("SC:S1;W:6.26;U:kg");
		await worker.tap(/^Tare/);
		await worker.keyIn(0.5);
		await worker.tap("Set tare");
		await worker.sees("Estimated");
		await worker.tap("Save");
		await worker.sees("≈ 480 pcs");

		await worker.tap("Something I can't identify");
		await worker.fill("Note", "=Blue drum");
		await worker.tap("Save note");
		await worker.seesUnsynced(9);
		await worker.restart();
		await worker.scanEach(count.code, "A-01");
		await worker.tap("Finish location");
		await consume(washer, 7);
		await consume(bolt, 30);
		await worker.tap("Review and post");
		await worker.sees("Posting needs a connection");
		await worker.goOnline();
		await worker.sees("Expected 188, counted 185 · −1.6%");
		await post(worker);
		const books = await Promise.all(
			[nut, surprise, washer, bolt].map((product) => plant.balance(product)),
		);
		expect(books).toEqual([185, 4, 360, 450]);

		await worker.sees("=Blue drum");
		const file = await worker.tapToSave("Export CSV");
		const rows = Papa.parse(file, { header: true, skipEmptyLines: true }).data;
		expect(rows.map((row) => [row.name, row.difference, row.over5Pct, row.note])).toEqual([
			["Hex bolt M8 × 50", "-20", "", ""],
			["Washer M8", "7", "", ""],
			["Hex bolt M8 × 30", "4", "yes", ""],
			["Lock nut M8", "-3", "", ""],
			["", "", "", "'=Blue drum"],
		]);
		await worker.tap("Label 1 unmarked");
		await worker.sees("1 label");
		expect(await worker.tapToPrint("Print")).toContain("HB-830");
	},
);

test("scans count pieces and serials, and a bin found here moves here", async ({
	worker,
	plant,
}) => {
	const far = await plant.location({ code: "Z-09" });
	const bin = await plant.container({ code: "BIN-7", locationId: far.id });
	const plate = await stocked(plant, "Plate", 2, { sku: "PLATE" });
	const pack = await plant.container({ kind: "package", locationId: null, parentId: bin.id });
	await plant.stock(plate, 1, { containerId: pack.id });
	await stocked(
		plant,
		"Motor",
		1,
		{ sku: "MOTOR", tracking: "serial" },
		{ serial: "S1", locationId: far.id },
	);
	const count = await atShelf(worker, plant);

	for (let i = 0; i < 3; i++) await worker.scan("PLATE");
	await worker.sees("Plate: 3 pcs");
	await worker.scan("s1");
	await worker.sees("Motor, serial S1: 1 pcs");
	await worker.scan("PR:MOTOR;S:S1");
	await worker.seesError("Serial S1 is already counted");
	await worker.scan(`CT:${bin.id}`);
	await worker.tap("Count it here");
	await worker.sees("In BIN-7");
	await worker.scan("PLATE");
	await worker.sees("Plate: 1 pcs");
	await finishAndPost(worker);
	expect(await count.adjustments()).toEqual([-1, 1, 1]);
	expect(await plant.list(`/stock-lines?locationId=${far.id}`)).toEqual([]);
	expect((await plant.get(`/containers/${bin.id}`)).locationId).toBe(plant.shelf.id);
});

test("a second counter sees the first one's entries, and adds, removes or replaces", async ({
	newWorker,
	plant,
}) => {
	const worker = await newWorker({ viewport: TABLET });
	const washer = await stocked(plant, "Washer", 360, { sku: "WASHER", units: PACKS });
	const count = await atShelf(worker, plant);
	await count.enter(washer, 3, { unitCode: "box" });
	await worker.sees("300 pcs");

	await worker.scan("WASHER");
	await worker.sees("3 box = 300 pcs");
	await worker.keyIn(17);
	await worker.tap("Close");
	await worker.tap("Keep it");
	await worker.tap("Add");
	await worker.sees("Washer: 317 pcs");

	await worker.tap(/^Washer/);
	await worker.tap(/^3 box \+ 17 pcs = 317 pcs By supervisor.*, counter-/i);
	await worker.tap("Remove 3 box");
	await worker.seesNoControl("Remove 3 box");
	await worker.tap("Close");
	await worker.keyIn(355);
	await worker.sees("Add = 372");
	await worker.tap("Replace");
	await finishAndPost(worker);
	expect(await count.adjustments()).toEqual([-5]);
});

test("a lot is chosen among the known ones, or typed", async ({ worker, plant }) => {
	const elsewhere = { lot: "L1", locationId: (await plant.location()).id };
	const oats = await stocked(plant, "Oats", 5, { baseUnit: "kg", tracking: "batch" }, elsewhere);
	await atShelf(worker, plant);
	for (const [option, qty] of [
		["L1", 2.5],
		["Type another lot", 4],
	]) {
		await worker.tap("Add item");
		await worker.tap(/^Oats SKU/);
		await worker.choose("Lot", option);
		if (option !== "L1") {
			await worker.fill("Lot", "L9");
			// The keypad comes back once the keyboard has gone.
			await worker.press("Enter");
		}
		await worker.keyIn(qty);
		await worker.tap("Save");
		await worker.sees(`${qty} kg`);
	}
	await finishAndPost(worker);
	expect([await plant.balance(oats, "L1"), await plant.balance(oats, "L9")]).toEqual([7.5, 4]);
});

test("the review leads to a line that must be recounted", async ({ worker, plant }) => {
	const bolt = await stocked(plant, "Bolt", 10);
	const count = await openCount(plant);
	await count.enter(bolt, 2);
	const operator = await plant.operator();
	const order = await plant.runningOrder(operator);
	await operator.post(`${order.path}/component-uses`, {
		productId: bolt.id,
		locationId: plant.shelf.id,
		qty: 5,
	});
	await worker.signIn(plant);
	await worker.scan(count.code);
	await worker.tap("Review and post");
	await worker.sees("Recount or clear 1 line first");
	await worker.tap(/^Bolt.*Recount: more has left since than was counted/);
	await worker.keyIn(4);
	await worker.tap("Replace");
	await post(worker);
	expect(await plant.balance(bolt)).toBe(4);
});

test("a product is counted wherever it lies, and a scan that fits two lots asks", async ({
	worker,
	plant,
}) => {
	const seal = await stocked(plant, "Seal", 2, { sku: "SEAL", tracking: "batch" }, { lot: "L1" });
	await plant.stock(seal, 3, { lot: "L2" });
	await stocked(plant, "Nut", 1, { sku: "NUT" });
	await plant.location({ code: "Z-09" });
	const count = await atShelf(worker, plant, { locationIds: [], productIds: [seal.id] });
	await worker.scan("NUT");
	await worker.seesError("Nut is not in this count");
	await worker.scan("SEAL");
	await worker.sees("Which one is it?");
	await worker.tap(/^Seal, lot L2/);
	await worker.tap("Finish location");
	await worker.tap("Select all");
	await worker.tap("Mark 1 missing and finish");

	await worker.tap("Count at another location");
	await worker.tap(/^Z-09/);
	await worker.sees("Nothing expected here");
	await worker.scan("PR:SEAL;L:L1");
	await worker.sees("Seal, lot L1: 1 pcs");
	await finishAndPost(worker);
	expect(await count.adjustments()).toEqual([-2, -2, 1]);
});

test("a selected line that is then counted is not marked missing", async ({ worker, plant }) => {
	for (const name of ["Bolt", "Nut"]) await stocked(plant, name, 1, { sku: name });
	await atShelf(worker, plant);
	await worker.tap("Select lines");
	await worker.tap("All uncounted");
	await worker.scan("Nut");
	await worker.sees("1 selected");
	await worker.tap("Mark missing");
	await worker.seesControl(/^Bolt.*Missing$/);
	await worker.seesControl(/^Nut.*1 pcs 1 pcs$/);
});

test("an item that is added by its label brings its lot and net weight", async ({
	worker,
	plant,
}) => {
	await plant.product({
		name: "Oats",
		baseUnit: "kg",
		tracking: "batch",
		barcodes: ["94019097685457"],
	});
	await atShelf(worker, plant);
	await worker.tap("Add item");
	await worker.sees("Scan it, or search");
	await worker.scan("(01)94019097685457(10)L8(3102)002004");
	await worker.tap("Save");
	await worker.sees("Oats, lot L8: 20.04 kg");
});
