// Moving loose stock through its screen.
import { expect, test } from "../../drivers/fixtures.js";
import { layoutTest } from "../../layout/layoutTest.js";
import { flourIn } from "./steps.js";

async function startMoving({ worker, plant }) {
	const far = await plant.location({ code: "B-01" });
	await flourIn(plant, { L1: [10, 5], L2: [20, 50] });
	await worker.signIn(await plant.member("handler"));
	await worker.tap("Move stock");
	await worker.sees("Where does it lie?");
	return async () =>
		(await plant.list(`/stock-lines?locationId=${far.id}`)).map(({ lot, qtyBase }) => [
			lot,
			qtyBase,
		]);
}

test("offline, three scans and no tap move a lot", async ({ worker, plant }) => {
	const arrived = await startMoving({ worker, plant });
	await worker.goOffline();
	worker.resetSteps();
	await worker.scanEach("A-01", "PR:FLOUR;L:L1", "B-01");
	await worker.sees("Moved 10 kg Flour, lot L1 to B-01");
	expect(worker.steps).toEqual({ scans: 3, taps: 0 });

	await worker.scan("PR:FLOUR;L:L1");
	await worker.seesError("A-01 has no Flour, lot L1 outside a container");
	await worker.scan("FLOUR");
	await worker.keyIn(2.5);
	await worker.scan("A-01");
	await worker.seesError("It lies there already");
	await worker.scan("B-01");
	await worker.seesUnsynced(2);
	await worker.goOnline();
	await expect.poll(arrived).toEqual([
		["L1", 10],
		["L2", 2.5],
	]);
});

test("a part of a lot is moved by taps alone", async ({ worker, plant }) => {
	const arrived = await startMoving({ worker, plant });
	await worker.tapEach("Choose location", /^A-01/, /Lot L2/);
	await worker.keyIn(4);
	await worker.tapEach("Choose destination", /^B-01/);
	await worker.sees("16 kg");
	await expect.poll(arrived).toEqual([["L2", 4]]);
});

layoutTest("moving loose stock", async ({ worker, plant, fits }) => {
	await startMoving({ worker, plant });
	await fits("Choose location");
	await worker.scan("A-01");
	await fits("Another location");
	await worker.scan("PR:FLOUR;L:L1");
	await fits("Choose destination");
});
