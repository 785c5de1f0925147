// What one count finds out makes the next one shorter.
import { expect, test } from "../../drivers/fixtures.js";
import { atShelf, finishAndPost, openReview, stocked } from "./steps.js";

const PACK = "14006381333938";

test("the second count of a bin by weight takes 2 scans and 1 tap, on any device", async ({
	worker,
	newWorker,
	plant,
}) => {
	const bin = await plant.container({ code: "BIN-7" });
	const bolt = await stocked(plant, "Bolt", 500, {}, { containerId: bin.id });
	await stocked(plant, "Nut", 5);
	const first = await atShelf(worker, plant);
	await worker.scan("SC:S1;W:6.26;U:kg");
	await worker.sees("What is on the scale?");
	await worker.tapEach(/^Bolt/, /^Weigh a sample It/);
	await worker.scan("SC:S1;W:240;U:g");
	await worker.keyIn(20);
	await worker.tapEach("Use sample", /^Tare/);
	await worker.keyIn(0.5);
	await worker.tap("Set tare");
	await worker.sees("± 2");
	await worker.tap("Save");
	await worker.sees("Bolt: ≈ 480 pcs");
	await worker.tapEach(/^Bolt/, "Weigh");
	await worker.sees(/^20 pcs weighed 240 g · /);
	await worker.sees(/^Tare from /);
	await worker.tap("Close");
	await worker.seesUnsynced(0);
	await first.post();

	const second = await newWorker();
	await atShelf(second, plant);
	second.resetSteps();
	await second.scanEach(`CT:${bin.id}`, "SC:S1;W:5.3;U:kg");
	await second.sees(/^20 pcs weighed 240 g · /);
	await second.sees(/^Tare from /);
	await second.tap("Save");
	await second.sees("Bolt: ≈ 400 pcs");
	expect(second.steps).toEqual({ scans: 2, taps: 1 });

	const supervisor = await openReview(await newWorker(), plant, first, "See the result");
	await supervisor.tap("Accept Bolt weighs 12 g");
	await supervisor.seesNo("Bolt weighs 12 g");
	await supervisor.tap("Accept BIN-7 weighs 0.5 kg");
	await supervisor.seesNo(/^New for the catalogue/i);
	expect((await plant.get(`/products/${bolt.id}`)).unitWeightKg).toBe(0.012);
	expect((await plant.get(`/containers/${bin.id}`)).tareKg).toBe(0.5);
});

test("an unknown barcode is tied to a pack on the spot, and then accepted", async ({
	worker,
	newWorker,
	plant,
}) => {
	const water = await stocked(plant, "Water", 13, {
		sku: "WATER",
		units: [{ code: "pack", factor: 6 }],
	});
	const count = await atShelf(worker, plant);
	await worker.goOffline();
	await worker.scan(PACK);
	await worker.seesError("Code not recognised");
	await worker.tapEach("Tie it", /^Water/, /^1 pack/);
	await worker.sees("Water: 6 pcs");
	await worker.scanEach(PACK, "WATER");
	await worker.sees("Water: 13 pcs");
	await worker.goOnline();
	await finishAndPost(worker);
	expect(await count.adjustments()).toEqual([]);

	const supervisor = await openReview(await newWorker(), plant, count, "See the result");
	await supervisor.tap(`Accept ${PACK} is 1 pack Water`);
	await supervisor.sees("WATER saved");
	expect((await plant.get(`/products/${water.id}`)).units).toEqual([
		{ code: "pack", factor: 6, barcode: PACK },
	]);
});
