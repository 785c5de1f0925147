// Put-away through the screens.
import { receiptOf } from "../test/support/warehouse.js";
import { expect, TABLET, test } from "./support/fixtures.js";

const storedAt = async (plant, receipt) =>
	(await plant.get(receipt.path)).lines.map((line) => line.storedLocationId);

/** Flour in two lots for A-01, and bolts for B-01. */
async function delivery(plant) {
	const far = await plant.location({ code: "B-01" });
	const flour = await plant.product({ sku: "FLOUR", name: "Flour", tracking: "batch" });
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt" });
	const receipt = await receiptOf(plant, [
		[flour, 10, { lot: "L1" }],
		[flour, 20, { lot: "L2" }],
		[bolt, 30, { targetLocationId: far.id }],
	]);
	return { receipt, near: plant.shelf.id, far: far.id };
}

async function openReceipt(worker, member, receipt) {
	await worker.signIn(member);
	await worker.scan(`RC:${receipt.id}`);
	await worker.sees("Scan an item, or tap its line");
}

test("another destination is blocked for a handler, and recorded for a supervisor", async ({
	worker,
	newWorker,
	plant,
}) => {
	const { receipt, near } = await delivery(plant);
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.scan("BOLT");
	await worker.scan("A-01");
	await worker.seesError("The target is B-01. Only a supervisor can store at A-01");
	expect(await storedAt(plant, receipt)).toEqual([null, null, null]);

	const supervisor = await newWorker();
	await openReceipt(supervisor, plant, receipt);
	await supervisor.scan("BOLT");
	await supervisor.tap("Elsewhere");
	await supervisor.tap(/^A-01/);
	await supervisor.sees("The target of Bolt is B-01");
	await supervisor.tap("Override and store");
	await worker.sees("Stored at A-01");
	expect(await storedAt(plant, receipt)).toEqual([null, null, near]);
});

test("a tablet stores a whole receipt offline, with a wedge scanner and no tap", async ({
	newWorker,
	plant,
	server,
}) => {
	const { receipt, near, far } = await delivery(plant);
	const worker = await newWorker({ viewport: TABLET });
	await openReceipt(worker, await plant.member("handler"), receipt);
	server.setNetwork("cut");
	await worker.scan("A-01");
	await worker.seesError("Scan the item first");
	for (const code of ["PR:FLOUR;L:L2", "A-01", "PR:FLOUR;L:L2"]) await worker.scan(code);
	await worker.seesError("Flour, lot L2 is already stored");
	for (const code of ["FLOUR", "LC:A-01", "BOLT", "B-01"]) await worker.scan(code);
	await worker.sees("All stored. Scan the next receipt");
	await worker.seesUnsynced(3);
	server.setNetwork(null);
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
	await worker.button("Confirm and store").dblclick();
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
	for (const button of ["Select lines", "Select all", "Bulk store"]) await worker.tap(button);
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
		await expect(worker.page.getByRole("region", { name: "In hand" })).toContainText(`${qty} pcs`);
	}
});
