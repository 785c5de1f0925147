// Put-away through the screens.
import { inDays, receiptOf } from "../../support/warehouse.js";
import { expect, TABLET, test } from "../../drivers/fixtures.js";
import { delivery, openReceipt, storedAt } from "./steps.js";

test("a tablet stores a whole receipt offline, with a wedge scanner and no tap", async ({
	newWorker,
	plant,
}) => {
	const { receipt, near, far } = await delivery(plant);
	const worker = await newWorker({ viewport: TABLET });
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.goOffline();
	await worker.scan("A-01");
	await worker.seesError("Scan the item first");
	await worker.scanEach("PR:FLOUR;L:L2", "A-01", "PR:FLOUR;L:L2");
	await worker.seesError("Flour, lot L2 is already stored");
	await worker.scanEach("FLOUR", "LC:A-01", "BOLT", "B-01");
	await worker.sees("All stored. Scan the next receipt");
	await worker.seesUnsynced(3);
	await worker.goOnline();
	await worker.seesUnsynced(0);
	expect(await storedAt(plant, receipt)).toEqual([near, near, far]);
});

test("a label without its lot asks which line, and Confirm and store finishes it", async ({
	worker,
	plant,
}) => {
	const { receipt, near } = await delivery(plant);
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.scan("FLOUR");
	await worker.tap(/Lot L2/);
	await worker.doubleTap("Confirm and store");
	await worker.sees("2 of 3 lines left");
	await worker.seesUnsynced(0);
	expect(await storedAt(plant, receipt)).toEqual([null, near, null]);
});

test("Bulk store places the selected lines at one location, and lists what it skipped", async ({
	worker,
	plant,
}) => {
	const { receipt, near, far } = await delivery(plant);
	await worker.signIn(await plant.member("handler"));
	await worker.tap("Put-away");
	await worker.tap(new RegExp(`^${receipt.number}`));
	await worker.tapEach("Select lines", "Select all", "Bulk store");
	await worker.scan("LC:A-01");
	await worker.sees("2 stored, 1 skipped");
	await worker.sees("The target is B-01. Only a supervisor can store at A-01");
	await worker.tap("OK");
	await worker.sees("1 selected");
	await worker.scan("B-01");
	await worker.tap("Back to receipts");
	await worker.sees("No receipts to put away");
	await worker.seesUnsynced(0);
	expect(await storedAt(plant, receipt)).toEqual([near, near, far]);
});

test("scanning an item again goes on through all of its lines", async ({ worker, plant }) => {
	const bolt = await plant.product({ sku: "BOLT" });
	const receipt = await receiptOf(
		plant,
		[10, 20, 30].map((qty) => [bolt, qty]),
	);
	await openReceipt(worker, await plant.member("handler"), receipt);
	for (const qty of [10, 20, 30, 10]) {
		await worker.scan("BOLT");
		await worker.seesIn("In hand", `${qty} pcs`);
	}
});

test("an item with two targets is stored at either of them", async ({ worker, plant }) => {
	const far = await plant.location({ code: "B-01" });
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt" });
	const there = { targetLocationId: far.id };
	const receipt = await receiptOf(plant, [
		[bolt, 20, there],
		[bolt, 10],
		[bolt, 30],
	]);
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.scanEach("BOLT", "A-01");
	await worker.sees("Stored Bolt at A-01");
	await worker.scanEach("BOLT", "B-01");
	await worker.seesError("B-01 is the target of the line with 20 pcs");
	await worker.scan("B-01");
	await expect.poll(() => storedAt(plant, receipt)).toEqual([far.id, plant.shelf.id, null]);
});

test("a bare serial finds its line, and an expired lot warns first", async ({ worker, plant }) => {
	const motor = await plant.product({ name: "Motor", tracking: "serial" });
	const milk = await plant.product({ sku: "MILK", name: "Milk", tracking: "batch" });
	const receipt = await receiptOf(plant, [
		[motor, 1, { serial: "S1" }],
		[motor, 1, { serial: "S2" }],
		[milk, 6, { lot: "L1", expiry: inDays(-1) }],
	]);
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.scan("s2");
	await worker.seesIn("In hand", "Serial S2");
	await worker.scanEach("A-01", "MILK", "A-01");
	await worker.sees(`Lot L1 expired on ${inDays(-1)}`);
	await worker.tap("Store anyway");
	await expect.poll(() => storedAt(plant, receipt)).toEqual([null, plant.shelf.id, plant.shelf.id]);
});

test("offline, what really came is keyed in or read from a GS1 label, and the difference shows", async ({
	worker,
	plant,
}) => {
	const juice = await plant.product({
		name: "Juice",
		tracking: "batch",
		barcodes: ["09506000134352"],
	});
	const flour = await plant.product({
		sku: "FLOUR",
		name: "Flour",
		baseUnit: "kg",
		tracking: "batch",
	});
	const receipt = await receiptOf(plant, [
		[juice, 240, { lot: "J1" }],
		[flour, 10, { lot: "X" }],
	]);
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.goOffline();
	await plant.patch(receipt.path, {
		lines: [receipt.lines[0], { ...receipt.lines[1], qtyBase: 100, lot: "Y" }],
	});

	await worker.scan("(01)09506000134352(17)491231(37)200(10)J2");
	await worker.seesField("Lot", "J2");
	await worker.tap("Use this");
	await worker.seesIn("In hand", "Expected 240 pcs, lot J1");
	await worker.scanEach("A-01", "FLOUR");
	await worker.tap("Enter what came");
	await worker.keyIn(9.5);
	await worker.fill("Expiry", "3/4/2049");
	await worker.tap("Use this");
	await worker.seesError("2049-04-03");
	await worker.fill("Expiry", "3.4.2049");
	await worker.tapEach("Use this", "Confirm and store");
	await worker.seesUnsynced(2);

	await worker.goOnline();
	await worker.seesUnsynced(0);
	await worker.sees(/Expected 100 kg, lot Y/);
	expect(await plant.list("/stock-lines")).toMatchObject([
		{ lot: "J2", qtyBase: 200, expiry: "2049-12-31" },
		{ lot: "X", qtyBase: 9.5, expiry: "2049-04-03" },
	]);
});

test("a supervisor names the supplier, and sees what came in place of what", async ({
	worker,
	plant,
}) => {
	const { receipt, near } = await delivery(plant);
	await plant.post(`${receipt.lines[0].path}/store`, { locationId: near, qtyBase: 8, lot: "L7" });
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Receipts/, new RegExp(`^${receipt.number}`));
	await worker.sees(/8 pcs · Lot L7\s+Expected 10 pcs, lot L1/);
	await worker.fill("Supplier", "Valley mill");
	await worker.tap("Save");
	await expect.poll(async () => (await plant.get(receipt.path)).partner).toBe("Valley mill");
});
