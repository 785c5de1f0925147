// Picking through the screens.
import { inDays, pickOrderOf } from "../test/support/warehouse.js";
import { expect, test } from "./support/fixtures.js";

const nextLine = ({ page }) => page.getByRole("region", { name: "Next line" });
const firstLine = async (plant, order) => (await plant.get(order.path)).lines[0];

/** Flour on the shelf, in `{lot: [quantity, days to expiry]}`. */
async function flourIn(plant, lots, place) {
	const flour = await plant.product({
		sku: "FLOUR",
		name: "Flour",
		baseUnit: "kg",
		tracking: "batch",
	});
	for (const [lot, [qty, days]] of Object.entries(lots)) {
		await plant.stock(flour, qty, { lot, expiry: inDays(days), ...place });
	}
	return flour;
}

async function motorsIn(plant, serials, place) {
	const motor = await plant.product({ sku: "MOTOR", name: "Motor", tracking: "serial" });
	for (const serial of serials) await plant.stock(motor, 1, { serial, ...place });
	return motor;
}

/** Bolts at A-01 and nuts further on at B-01, in the other zone. The order lists the nuts first. */
async function twoStops(plant) {
	const far = await plant.location({ code: "B-01", zone: "B", sequence: 9 });
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt" });
	const nut = await plant.product({ sku: "NUT", name: "Nut" });
	await plant.stock(bolt, 10);
	await plant.stock(nut, 10, { locationId: far.id });
	return pickOrderOf(plant, [
		[nut, 3],
		[bolt, 2],
	]);
}

async function startPicking(worker, plant, order) {
	await worker.signIn(await plant.member("picker"));
	await worker.scan(`PK:${order.id}`);
	await worker.sees("Scan location A-01");
}

test("another lot at the location is picked once Replace lot? is confirmed", async ({
	worker,
	plant,
}) => {
	const flour = await flourIn(plant, { L1: [10, 5], L2: [10, 50], L3: [3, 90] });
	const order = await pickOrderOf(plant, [[flour, 5]]);
	await startPicking(worker, plant, order);
	await expect(nextLine(worker)).toContainText("Lot L1");
	await worker.scan("LC:A-01");

	await worker.scan("PR:FLOUR;L:L3");
	await worker.keyIn(5);
	await worker.tap("Replace and pick");
	await worker.seesError("Not enough stock. Flour, lot L3: 3 kg here, 5 kg needed");
	await worker.tap("Close");

	await worker.scan("PR:FLOUR;L:L2");
	await worker.sees("Replace lot?");
	await worker.tap("Replace and pick");
	await worker.sees("Picking finished");
	await worker.seesUnsynced(0);
	expect(await firstLine(plant, order)).toMatchObject({
		suggestedLot: "L1",
		pickedLot: "L2",
		picks: [{ qtyBase: 5, substituted: true }],
	});
	expect([await plant.balance(flour, "L1"), await plant.balance(flour, "L2")]).toEqual([10, 5]);
	await worker.tap("Back to picking orders");
	await worker.sees("No picking orders");
});

test("two offline picks make exactly two movements, even when their replies are lost", async ({
	worker,
	plant,
	server,
}) => {
	await startPicking(worker, plant, await twoStops(plant));
	server.setNetwork("cut");
	for (const [location, sku] of [
		["A-01", "BOLT"],
		["B-01", "NUT"],
	]) {
		await worker.sees(`Scan location ${location}`);
		await worker.scan(location);
		await worker.scan(sku);
		await worker.tap("Confirm pick");
	}
	await worker.seesUnsynced(2);
	await worker.page.reload();
	await worker.sees("Picking finished");
	await worker.seesUnsynced(2);

	const sent = [];
	server.setNetwork(({ url }) =>
		url.endsWith("/pick") && sent.push(url) === 1 ? "dropReply" : null,
	);
	await worker.seesUnsynced(0);
	expect(sent.length).toBe(3);
	expect((await plant.list("/movements?type=pick")).map(({ qtyBase }) => qtyBase)).toEqual([2, 3]);
});

test("a wrong location, product or lot is refused by name", async ({ worker, plant }) => {
	const flour = await flourIn(plant, { OLD: [9, -1], L1: [9, 0], L2: [9, 7] });
	const sugar = await plant.product({ sku: "SUGAR", name: "Sugar", tracking: "batch" });
	await plant.stock(sugar, 9, { lot: "L1" });
	await plant.location({ code: "B-01" });
	await startPicking(worker, plant, await pickOrderOf(plant, [[flour, 5]]));
	await expect(nextLine(worker)).toContainText("Lot L1");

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
	for (const button of ["Skip", "I am at B-01", "Pick without scanning", "Confirm pick"])
		await worker.tap(button);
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
		for (const name of choices)
			await worker.tap(worker.page.getByRole("radio", { name, exact: true }));
		await worker.tap("Done");
		await worker.tap(new RegExp(`^${order.number}`));
		await worker.sees("Scan location B-01");
	}
	await routeWith("As listed");
	await worker.sees("2 of 2 lines left");
	await worker.tap("Back");
	await routeWith("Location sequence", "B", "FIFO");
	await worker.sees("1 of 1 line left · B");
	await worker.open("picking");
	await worker.sees("Location sequence · B · FIFO");
});

test("a label without its lot asks which one, and the lot's own label answers", async ({
	worker,
	plant,
}) => {
	const flour = await flourIn(plant, { L1: [10, 5], L2: [10, 50] });
	const order = await pickOrderOf(plant, [[flour, 5]]);
	await startPicking(worker, plant, order);
	for (const code of ["A-01", "FLOUR"]) await worker.scan(code);
	await worker.sees("Which one?");
	await worker.scan("PR:FLOUR;L:L1");
	await worker.sees("Flour, lot L1");
	await worker.tap("Confirm pick");
	await expect.poll(() => firstLine(plant, order)).toMatchObject({ pickedLot: "L1" });
});
