// Batches, stages, one tub for all, a drum on the scale, and a bin that runs out.
import { expect, test } from "../../drivers/fixtures.js";
import { inBins, openBlend, printRecord, scale, usesOf, weigh } from "./steps.js";

test("a double dose in the first batch is over target, and the record shows each batch", async ({
	worker,
	plant,
}) => {
	const oats = await inBins(plant, "Oats", { O1: 500 });
	const spice = await inBins(plant, "Spice", { P1: 5 });
	const order = await openBlend(
		{ worker, plant },
		[
			[oats, 96],
			[spice, 4],
		],
		{ batchQty: 25 },
	);
	await worker.goOffline();
	await worker.sees("Batch 1 of 4");
	worker.resetSteps();
	await weigh(worker, ["BIN-O1", scale(24)], "24 of 24 kg");
	expect(worker.steps).toEqual({ scans: 2, taps: 1 });
	await weigh(worker, ["BIN-P1", scale(1)], "1 of 1 kg");
	await weigh(worker, ["BIN-P1", scale(1)], "1 kg over target");
	await worker.tapEach("Weigh again", "Start batch 2");
	await weigh(worker, [scale(1)], "Batch 2 of 4");
	await worker.sees("0 of 24 kg");
	await worker.tap("Previous batch");
	await worker.sees("24 of 24 kg");

	const record = await printRecord(worker);
	for (const text of [
		"Batch 1 of 4: 25 kg",
		"Batch 2 of 4: 25 kg",
		"All batches together",
		"Reviewed by",
	]) {
		expect(record).toContain(text);
	}
	expect(record).toContain("Deviations and approvalsNone.");
	await worker.goOnline();
	await expect.poll(usesOf(plant, order)).toMatchObject([{ batch: 1 }, { batch: 1 }, { batch: 2 }]);
});

test("a product is added in two stages, each against its own target", async ({ worker, plant }) => {
	const sugar = await inBins(plant, "Sugar", { S1: 100 });
	await openBlend({ worker, plant }, [
		[sugar, 24, { stage: "Boil" }],
		[sugar, 4, { stage: "Glaze" }],
	]);
	await weigh(worker, ["BIN-S1", scale(24)], "24 of 24 kg");
	await worker.scan("BIN-S1");
	await worker.sees(/^Glaze · Lot S1/);
	await weigh(worker, [scale(4)], "4 of 4 kg");
	await worker.tap("Sugar · Boil, 24 of 24 kg");
	await weigh(worker, [scale(1)], "1 kg over target");
});

test("ingredients go into one tub with no re-taring, until one is undone", async ({
	worker,
	plant,
}) => {
	const names = ["Oats", "Sugar", "Salt"];
	const [oats, sugar, salt] = await Promise.all(
		names.map((name) => inBins(plant, name, { [name]: 50 })),
	);
	const order = await openBlend({ worker, plant }, [
		[oats, 10],
		[sugar, 5],
		[salt, 0.25],
	]);
	await worker.scan("BIN-Oats");
	await worker.choose("Vessel", "Add to the same vessel");
	await worker.tap(/^Tare/);
	await weigh(worker, [scale(1.2), scale(11.2)], "10 of 10 kg");
	worker.resetSteps();
	await weigh(worker, ["BIN-Sugar", scale(16.25)], "5.05 of 5 kg");
	expect(worker.steps).toEqual({ scans: 2, taps: 1 });

	await worker.tapEach("Undo 5.05 kg, lot Sugar", "Undo");
	await worker.sees("0 of 5 kg");
	await worker.scan("BIN-Salt");
	await worker.sees("Scan the scale before you add");
	await weigh(worker, [scale(11.21), scale(11.46)], "0.25 of 0.25 kg");
	await expect
		.poll(usesOf(plant, order))
		.toMatchObject([{ tareKg: 1.2 }, { tareKg: 11.2, reversed: true }, { tareKg: 11.21 }]);
});

test("a tub that is chosen after the first ingredient is read before the second", async ({
	worker,
	plant,
}) => {
	const salt = await inBins(plant, "Salt", { N1: 50 });
	const oats = await inBins(plant, "Oats", { O1: 50 });
	await openBlend({ worker, plant }, [
		[salt, 0.25],
		[oats, 18],
	]);
	await weigh(worker, ["BIN-N1", scale(0.25)], "0.25 of 0.25 kg");
	await worker.scan("BIN-O1");
	await worker.choose("Vessel", "Add to the same vessel");
	await worker.sees("Scan the scale before you add");
	await weigh(worker, [scale(0.25), scale(18.25)], "18 of 18 kg");
});

test("a drum on the scale is booked by what it lost", async ({ worker, plant }) => {
	const syrup = await inBins(plant, "Syrup", { D1: 200 });
	const order = await openBlend({ worker, plant }, [[syrup, 12]]);
	await worker.scan("BIN-D1");
	await worker.choose("Vessel", "Take from the vessel");
	await worker.scan(scale(218.4));
	await worker.sees("Take some, and scan the scale");
	await weigh(worker, [scale(211.4)], "Deducted 7 kg Syrup");
	await weigh(worker, [scale(206.4)], "12 of 12 kg");
	await expect.poll(usesOf(plant, order)).toMatchObject([
		{ weightKg: 7, typed: false },
		{ grossKg: 211.4, weightKg: 5 },
	]);
});

test("one tap writes off the dregs of an empty bin, and a full one asks first", async ({
	worker,
	plant,
}) => {
	const vanilla = await inBins(plant, "Vanilla", { V1: 0.5 });
	const oats = await inBins(plant, "Oats", { O1: 400 });
	await openBlend({ worker, plant }, [
		[vanilla, 0.5],
		[oats, 25],
	]);
	worker.resetSteps();
	await worker.scanEach("BIN-V1", scale(498, "g"));
	await worker.tap("Confirm, bin is empty");
	await worker.sees("Deducted 0.498 kg Vanilla. Wrote off 2 g");
	expect(worker.steps).toEqual({ scans: 2, taps: 1 });
	await expect.poll(() => plant.balance(vanilla)).toBe(0);

	await worker.scan("BIN-O1");
	await worker.tap("Bin is empty");
	await worker.sees("Write off 400 kg?");
	await worker.tap("Write off");
	await worker.sees("Scan the source");
	await expect.poll(() => plant.balance(oats)).toBe(0);
});

test("more than the books have is blocked, and one tap sends it to a supervisor", async ({
	worker,
	plant,
}) => {
	const oats = await inBins(plant, "Oats", { O1: 24 });
	await openBlend({ worker, plant }, [[oats, 25]]);
	await worker.goOffline();
	await worker.scanEach("BIN-O1", scale(25));
	await worker.tap("Confirm");
	await worker.seesError("24 kg here, 25 kg needed");
	await worker.tap("Send to supervisor");
	await worker.sees("25 of 25 kg");
	await worker.sees(/Waits for a supervisor/);
	await worker.goOnline();
	await worker.seesUnsynced(0);
	expect(await printRecord(worker)).toContain("Not final: 1 action");

	const [{ id }] = await plant.list("/refused-actions?status=open");
	await plant.post("/refused-actions/settle", { ids: [id], decision: "book" });
	await worker.sees(/Approved by .*more than the books had/);
	expect(await plant.balance(oats)).toBe(0);
});
