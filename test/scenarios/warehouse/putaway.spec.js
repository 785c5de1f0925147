// Put-away through the screens.
import { receiptOf } from "../../support/warehouse.js";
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
