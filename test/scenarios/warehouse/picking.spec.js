// Picking through the screens.
import { pickOrderOf } from "../../support/warehouse.js";
import { expect, test } from "../../drivers/fixtures.js";
import { flourIn, startPicking, twoStops } from "./steps.js";

const firstLine = async (plant, order) => (await plant.get(order.path)).lines[0];

async function motorsIn(plant, serials, place) {
	const motor = await plant.product({ sku: "MOTOR", name: "Motor", tracking: "serial" });
	for (const serial of serials) await plant.stock(motor, 1, { serial, ...place });
	return motor;
}

test("a wrong location, product or lot is refused by name", async ({ worker, plant }) => {
	const flour = await flourIn(plant, { OLD: [9, -1], L1: [9, 0], L2: [9, 7] });
	const sugar = await plant.product({ sku: "SUGAR", name: "Sugar", tracking: "batch" });
	await plant.stock(sugar, 9, { lot: "L1" });
	await plant.location({ code: "B-01" });
	await startPicking(worker, plant, await pickOrderOf(plant, [[flour, 5]]));
	await worker.seesIn("Next line", "Lot L1");

	const refuses = async (code, message) => {
		await worker.scan(code);
		await worker.seesError(message);
	};
	await refuses("PR:FLOUR;L:L1", "Scan the location first");
	await refuses("B-01", "Wrong location: B-01. Go to A-01");
	await worker.scan("A-01");
	await refuses("PR:SUGAR;L:L1", "Wrong product: Sugar. Pick Flour");
	await refuses("PR:FLOUR;L:L9", "Flour, lot L9 is not at A-01");
	await refuses("PR:FLOUR;L:OLD", "Only a supervisor can use it");
	expect(await plant.list("/movements?type=pick")).toEqual([]);
});

test("a replaced serial is the only one picked, and cannot be picked twice", async ({
	worker,
	plant,
}) => {
	const motor = await motorsIn(plant, ["S1", "S2", "S3"]);
	const left = async () => (await plant.list("/stock-lines")).map(({ serial }) => serial);
	await startPicking(worker, plant, await pickOrderOf(plant, [[motor, 2]]));
	await worker.scan("A-01");
	await worker.scan("PR:MOTOR;S:S2");
	await worker.sees("Replace serial?");
	await worker.sees("Serial S2 instead of serial S1");
	await worker.tap("Replace and pick");
	await worker.sees("left of 2");
	await expect.poll(left).toEqual(["S1", "S3"]);

	await worker.scan("PR:MOTOR;S:S2");
	await worker.seesError("Serial S2 is already picked");
	await worker.scan("PR:MOTOR;S:S1");
	await worker.sees("Picking finished");
	await expect.poll(left).toEqual(["S3"]);
});

test("a scanned package offers all of its matching content, up to what remains", async ({
	worker,
	plant,
}) => {
	const box = await plant.container({ kind: "package", parentId: (await plant.container()).id });
	const flour = await flourIn(plant, { L1: [3, 5], L2: [10, 50] }, { containerId: box.id });
	const order = await pickOrderOf(plant, [[flour, 8]]);
	await startPicking(worker, plant, order);
	await worker.scan("A-01");
	await worker.scan(`CT:${box.id}`);
	await worker.tap("Confirm pick");
	await worker.sees("Picking finished");
	await worker.seesUnsynced(0);
	expect((await firstLine(plant, order)).picks).toMatchObject([
		{ lot: "L1", qtyBase: 3, substituted: false },
		{ lot: "L2", qtyBase: 5, substituted: false },
	]);
});

test("by taps alone, a line is skipped for later, picked in part and closed short", async ({
	worker,
	plant,
}) => {
	const order = await twoStops(plant);
	await startPicking(worker, plant, order);
	await worker.tapEach("Skip", "I am at B-01", "Pick without scanning", "Confirm pick");
	await worker.tap("I am at A-01");
	await worker.tap("Pick without scanning");
	await worker.keyIn(1);
	await worker.tap("Confirm pick");
	await worker.sees("left of 2");
	await worker.tap("Close short");
	await worker.sees("1 pcs of Bolt will not be picked.");
	await worker.tap("Close short");
	await worker.sees("1 line closed short.");
	await worker.seesUnsynced(0);
	expect(await plant.get(order.path)).toMatchObject({
		status: "done",
		lines: [{ pickedQty: 1 }, { pickedQty: 3 }],
	});
});

test("route settings order and filter the lines, and outlast a restart", async ({
	worker,
	plant,
}) => {
	const order = await twoStops(plant);
	await worker.signIn(await plant.member("picker"));
	await worker.tap("Picking");
	async function routeWith(...choices) {
		await worker.tap(/^Route settings/);
		await worker.tapEach(...choices);
		await worker.tap("Done");
		await worker.tap(new RegExp(`^${order.number}`));
		await worker.sees("Scan location B-01");
	}
	await routeWith("As listed");
	await worker.sees("2 of 2 lines left");
	await worker.tap("Back");
	await routeWith("Location sequence", "B", "FIFO");
	await worker.sees("1 of 1 line left · B");
	await worker.restart();
	await worker.tap("Picking");
	await worker.sees("Location sequence · B · FIFO");
});

test("a label without its lot asks which one, and the lot's own label answers", async ({
	worker,
	plant,
}) => {
	const flour = await flourIn(plant, { L1: [10, 5], L2: [10, 50] });
	const order = await pickOrderOf(plant, [[flour, 5]]);
	await startPicking(worker, plant, order);
	await worker.scanEach("A-01", "FLOUR");
	await worker.sees("Which one?");
	await worker.scan("PR:FLOUR;L:L1");
	await worker.sees("Flour, lot L1");
	await worker.tap("Confirm pick");
	await expect.poll(() => firstLine(plant, order)).toMatchObject({ pickedLot: "L1" });
});

test("in a zone, a line whose stock has run out stays, and is closed short", async ({
	worker,
	plant,
}) => {
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt" });
	await plant.stock(bolt, 4);
	const order = await pickOrderOf(plant, [
		[bolt, 6],
		[await plant.product({ name: "Nut" }), 1],
	]);
	await worker.signIn(await plant.member("picker"));
	await worker.tapEach("Picking", /^Route settings/, "A", "Done", /^PO-/);
	await worker.scanEach("A-01", "BOLT");
	await worker.tap("Confirm pick");
	for (const left of ["2 pcs", "1 pcs"]) {
		await worker.sees(`${left} left, no stock`);
		await worker.tap("Close short");
		await worker.sees(/will not be picked/);
		await worker.tap("Close short");
	}
	await worker.sees("Picking finished");
	await expect.poll(async () => (await plant.get(order.path)).status).toBe("done");
});

test("a bin's other lot is a replacement while the suggested one still lies there", async ({
	worker,
	plant,
}) => {
	const bin = await plant.container();
	const flour = await flourIn(plant, { L1: [2, 5], L2: [20, 50] }, { containerId: bin.id });
	await plant.stock(flour, 30, { lot: "L1" });
	const order = await pickOrderOf(plant, [[flour, 10]]);
	await startPicking(worker, plant, order);
	await worker.scanEach("A-01", `CT:${bin.id}`);
	await worker.sees("Replace lot?");
	await worker.sees("Lot L2 instead of lot L1");
	await worker.tap("Replace and pick");
	await expect
		.poll(async () => (await firstLine(plant, order)).picks)
		.toMatchObject([
			{ lot: "L1", qtyBase: 2, substituted: false },
			{ lot: "L2", qtyBase: 8, substituted: true, suggestedLot: "L1" },
		]);
});

test("a bare serial that was just picked says so, also once the order is finished", async ({
	worker,
	plant,
}) => {
	const motor = await motorsIn(plant, ["S1", "S2"]);
	await startPicking(worker, plant, await pickOrderOf(plant, [[motor, 2]]));
	await worker.scan("A-01");
	for (const serial of ["S1", "S2"]) {
		await worker.scan(serial);
		await worker.sees(`Picked 1 pcs Motor, serial ${serial}`);
		await worker.scan(serial);
		await worker.seesError(`Serial ${serial} is already picked`);
	}
});

test("a double tap on Skip skips one line", async ({ worker, plant }) => {
	const lines = [];
	for (const name of ["Bolt", "Nut", "Washer"]) {
		lines.push([await plant.product({ name }), 1]);
		await plant.stock(lines.at(-1)[0], 5);
	}
	await startPicking(worker, plant, await pickOrderOf(plant, lines));
	await worker.doubleTap("Skip");
	await worker.seesIn("Next line", "Nut");
	await worker.seesList(/Skipped/, ["A-01 · Skipped"]);
});

test("a hold reaches a picker at work, who is sent to the next lot", async ({ worker, plant }) => {
	const flour = await flourIn(plant, { L1: [10, 5], L2: [10, 50] });
	await startPicking(worker, plant, await pickOrderOf(plant, [[flour, 5]]));
	await worker.seesIn("Next line", "Lot L1");
	await plant.post("/lot-holds", { productId: flour.id, lot: "L1", reason: "Metal found" });
	await worker.seesIn("Next line", "Lot L2");
	await worker.scanEach("A-01", "FLOUR");
	await worker.sees(/On hold: Metal found/);
	await worker.scan("PR:FLOUR;L:L1");
	await worker.seesError("Lot L1 is on hold: Metal found");
});
