// Counts that a supervisor watches over, and those that need no preparation.
import { expect, TABLET, test } from "../../drivers/fixtures.js";
import { atShelf, enter, finishAndPost, openReview, post, stocked } from "./steps.js";

test("a blind count is sent back, recounted, and posted by a supervisor", async ({
	worker,
	newWorker,
	plant,
}) => {
	const bolt = await stocked(plant, "Bolt", 137);
	const count = await atShelf(worker, plant, { blind: true, approveOverPct: 2 });
	await worker.tapEach("Back", "Back", "Back");
	await worker.scanEach(bolt.sku, "A-01");
	await worker.sees("Blind count");
	await worker.seesNo(/137 pcs/);
	await worker.tapEach(/^Count for/, /^Bolt/);
	await worker.seesNo(/137|Expected/);
	await worker.keyIn(100);
	await worker.tap("Save");
	await worker.sees("Bolt: 100 pcs");
	await worker.seesNo(/137|37|Expected/);
	await worker.tapEach("Finish location", "Review and post");
	await worker.sees("A supervisor has to post this count");
	await worker.seesNo(/Expected|−37/);

	const supervisor = await openReview(await newWorker({ viewport: TABLET }), plant, count);
	await supervisor.sees("Expected 137, counted 100 · −27%");
	await supervisor.tapEach("Send back for a recount", "Send back 1 line");
	await supervisor.sees("Recount or clear 1 line first");

	await worker.tapEach("Back", /^A-01.*Recount/i, /^Bolt.*Recount, if possible not by counter/);
	await worker.sees("You counted this before. Leave the recount to someone else if you can");
	await worker.keyIn(130);
	await worker.tap("Save");
	await supervisor.sees(/^Expected 137, counted 130/);
	await supervisor.sees(/^Replaced: 100 pcs/);
	await post(supervisor);
	expect(await plant.balance(bolt)).toBe(130);
});

test("posting names a counter who is out of reach, whose entries a supervisor books later", async ({
	worker,
	newWorker,
	plant,
}) => {
	const bolt = await stocked(plant, "Bolt", 10);
	const count = await atShelf(worker, plant);
	await count.enter(await plant.product(), 1);
	await expect.poll(async () => (await plant.get(count.path)).unsyncedDevices).toHaveLength(1);
	await worker.goOffline();
	await enter(worker, /^Bolt/, 7);

	const supervisor = await openReview(await newWorker(), plant, count);
	await supervisor.tap("Post adjustments");
	await supervisor.sees(/^counter-\d+, last heard from/);
	await supervisor.tap("Post");
	await supervisor.sees("Posted and read-only");
	await worker.goOnline();
	const refused = () => plant.list("/refused-actions?status=open");
	await expect.poll(refused).toHaveLength(1);
	await plant.post("/refused-actions/settle", { ids: [(await refused())[0].id], decision: "book" });
	expect(await plant.balance(bolt)).toBe(7);
});

test("a location is scanned and counted without Wi-Fi, with no count prepared", async ({
	worker,
	plant,
}) => {
	const bolt = await stocked(plant, "Bolt", 10);
	await worker.signIn(await plant.member("counter"));
	await worker.tapEach("Inventory", "Count now");
	await worker.sees("A-01");
	await worker.tap("Close");
	await worker.goOffline();
	worker.resetSteps();
	await worker.scan("A-01");
	await enter(worker, /^Bolt/, 8);
	await worker.sees("Bolt: 8 pcs");
	expect(worker.steps).toEqual({ scans: 1, taps: 2 });
	await worker.goOnline();
	await finishAndPost(worker);
	expect(await plant.balance(bolt)).toBe(8);
});

test(
	"Count now signals once, and a refused one leaves the locations open",
	{ tag: "@phone" },
	async ({ worker, plant }) => {
		await worker.signIn(await plant.member("counter"));
		await worker.tapEach("Inventory", "Count now");
		const signals = () =>
			worker.device.calls
				.map(({ module }) => module)
				.filter((name) => /Haptics|Vibration/.test(name));
		await worker.seesControl(/^A-01/);
		worker.device.diskIsFull = true;
		await worker.tap(/^A-01/);
		await worker.seesError("Not saved: this device's storage is full");
		worker.device.diskIsFull = false;
		await worker.tap(/^A-01/);
		await worker.sees("Finish location");
		await worker.seesUnsynced(0);
		expect(signals()).toEqual(["Vibration", "ExpoHaptics"]);
		expect(await plant.list("/counts")).toHaveLength(1);
	},
);

test("Admin offers the locations that are most due", async ({ worker, plant }) => {
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Counts/, "New count");
	await worker.fill("Code", "IC-DUE");
	await worker.tapEach(/^A-01 Never counted/, "Blind");
	await worker.fill(/^Needs a supervisor above/, "2");
	await worker.tap(/^(Save|Create)/);
	await expect
		.poll(() => plant.list("/counts"))
		.toMatchObject([{ locationIds: [plant.shelf.id], blind: true, approveOverPct: 2 }]);
});

test("something unidentified becomes a product and a quantity in the review", async ({
	worker,
	plant,
}) => {
	const glue = await plant.product({ name: "Glue" });
	await atShelf(worker, plant);
	await worker.tap("Something I can't identify");
	await worker.fill("Note", "Blue drum");
	await worker.tapEach("Save note", "Finish location", "Review and post", "Identify Blue drum");
	await enter(worker, /^Glue/, 2);
	await worker.sees(/^Identified as 2 pcs Glue/);
	await worker.sees("Label 1 unmarked");
	await post(worker);
	expect(await plant.balance(glue)).toBe(2);
});
