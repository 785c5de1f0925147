// Counting while containers move, the catalogue changes and others count the same shelf.
import { csvApi } from "../../support/csvApi.js";
import { atShelf, enter, finishAndPost, post, stocked } from "./steps.js";
import { expect, test } from "../../drivers/fixtures.js";

/** Ten bolts in a package, on a pallet that the books have at Z-09 and the counter finds at A-01. */
async function atStrayPallet(worker, plant) {
	const pallet = await plant.container({ locationId: (await plant.location({ code: "Z-09" })).id });
	const pack = await plant.container({ kind: "package", locationId: null, parentId: pallet.id });
	const bolt = await stocked(plant, "Bolt", 10, {}, { containerId: pack.id });
	await atShelf(worker, plant);
	await worker.scan(`CT:${pallet.id}`);
	await worker.tap("Count it here");
	return async (qty) => {
		expect(await plant.balance(bolt)).toBe(qty);
		const place = { parentId: pallet.id, locationId: plant.shelf.id };
		expect(await plant.get(`/containers/${pack.id}`)).toMatchObject(place);
	};
}

test("what is missing from a pallet that was found here is booked as lost", async ({
	worker,
	plant,
}) => {
	const expectPalletHereWith = await atStrayPallet(worker, plant);
	await worker.tap("Finish location");
	await worker.tap("Select all");
	await worker.tap("Mark 1 missing and finish");
	await worker.tap("Review and post");
	await post(worker);
	await expectPalletHereWith(0);
});

test("a recount from the review leaves a package on the pallet it was found with", async ({
	worker,
	plant,
}) => {
	const expectPalletHereWith = await atStrayPallet(worker, plant);
	await enter(worker, /^Bolt/, 5);
	await worker.sees("Bolt: 5 pcs");
	await worker.tap("Finish location");
	await worker.tap("Review and post");
	await enter(worker, /^Bolt.*counted 5/, 9, "Replace");
	await worker.sees("−1 pcs");
	await post(worker);
	await expectPalletHereWith(9);
});

test("a bin that is taken away half counted leaves the shelf, and a recount says so", async ({
	worker,
	plant,
}) => {
	const far = await plant.location({ code: "Z-09" });
	const { id: containerId } = await plant.container({ code: "BIN-7" });
	for (const name of ["Bolt", "Nut"]) await stocked(plant, name, 10, {}, { containerId });
	await atShelf(worker, plant);
	await enter(worker, /^Bolt/, 8);
	await worker.sees("Bolt: 8 pcs");
	await worker.seesUnsynced(0);
	await plant.post(`/containers/${containerId}/move`, { locationId: far.id });
	await worker.seesNo("Nut");
	await worker.tap(/^Bolt/);
	await worker.sees(
		"The books have BIN-7 at Z-09. If you count it here, posting moves it to A-01.",
	);
});

test("an unmarked lot goes onto the line that expects it, unless it is said to lie elsewhere", async ({
	worker,
	plant,
}) => {
	const oats = await stocked(plant, "Oats", 75, { tracking: "batch" }, { lot: "L1" });
	await plant.stock(oats, 600, { lot: "L2", containerId: (await plant.container()).id });
	const count = await atShelf(worker, plant);
	for (const [qty, where] of [[590], [4, "Loose on the shelf"]]) {
		await worker.tap("Unmarked item");
		await worker.tap(/^Oats SKU/);
		await worker.choose("Lot", "L2");
		if (where) await worker.choose("Where", where);
		await worker.keyIn(qty);
		await worker.tap("Save");
		await worker.sees(`Oats, lot L2: ${qty} pcs`);
	}
	await enter(worker, /^Oats, lot L1/, 75);
	await worker.sees("Oats, lot L1: 75 pcs");
	await finishAndPost(worker);
	expect(await count.adjustments()).toEqual([-10, 4]);
});

test("the review shows whose count an offline counter replaced", async ({ worker, plant }) => {
	const washer = await stocked(plant, "Washer", 360);
	const count = await atShelf(worker, plant);
	await worker.goOffline();
	await count.enter(washer, 300, { at: count.openedAt });
	await enter(worker, /^Washer/, 67);
	await worker.sees("Washer: 67 pcs");
	await worker.goOnline();
	await worker.tap("Finish location");
	await worker.tap("Review and post");
	await worker.sees(/^Replaced: 300 pcs · supervisor/i);
});

test("a tally is cleared only after a question", async ({ worker, plant }) => {
	const washer = await stocked(plant, "Washer", 360);
	const count = await atShelf(worker, plant);
	await count.enter(washer, 300);
	await count.add(washer, 67);
	await worker.tap(/^Washer.*367 pcs/);
	await worker.tap(/^300 pcs \+ 67 pcs/);
	await worker.tap("Clear line");
	await worker.tap("Keep it");
	await worker.tap("Clear line");
	await worker.tap("Clear");
	await expect.poll(async () => (await count.lineOf(washer)).countedQty).toBe(null);
});

test("a search that was typed before the catalogue was read finds its product", async ({
	worker,
	plant,
	server,
}) => {
	await atShelf(worker, plant);
	await worker.tap("Unmarked item");
	await worker.fill(/^Search/, "wing");
	const pins = Array.from({ length: 10_000 }, (_, n) => `P${n},Pin ${n},pcs`);
	await csvApi(server, plant).imports("products", ["sku,name,baseUnit", ...pins, "W,Wing nut,pcs"]);
	await worker.sees("Wing nut");
});
