// Correcting a deduction, returning part of one, and changing a finished order.
import { expect, test } from "../../drivers/fixtures.js";
import { minutesAgo } from "../../support/warehouse.js";
import { blendOf } from "../../support/weighing.js";
import { inBins, openBlend, printRecord, scale, usesOf, weigh } from "./steps.js";

test("Correct replaces an entry at its own moment, before the bin was set right", async ({
	worker,
	plant,
}) => {
	const cocoa = await inBins(plant, "Cocoa", { C1: 56.8 });
	const order = await openBlend({ worker, plant }, [[cocoa, 12]]);
	await weigh(worker, ["BIN-C1", scale(2)], "Deducted 2 kg Cocoa");
	await worker.tap("Close");
	await worker.seesUnsynced(0);
	const [{ containerId }] = await usesOf(plant, order)();
	await plant.stock(cocoa, 44.8, { containerId, lot: "C1" });

	await worker.tapEach("Change 2 kg, lot C1", /^Correct/);
	await worker.sees("Correct 2 kg Cocoa");
	await worker.sees(/44\.8 kg in BIN-C1/);
	await weigh(worker, [scale(12)], "12 of 12 kg");
	await expect.poll(usesOf(plant, order)).toMatchObject([{ reversed: true }, { qtyBase: 12 }]);
	expect(await plant.balance(cocoa)).toBe(44.8);
	expect(await printRecord(worker)).toContain(
		"Corrected 2 kg, lot C1 to 12 kg, lot C1. Before: 2 kg. After: 12 kg",
	);
});

test("leftovers go back by weight or by quantity, without Wi-Fi", async ({ worker, plant }) => {
	const oats = await inBins(plant, "Oats", { O1: 100 });
	const lids = await inBins(plant, "Lid", { D1: 100 }, { baseUnit: "pcs" });
	await openBlend({ worker, plant }, [
		[oats, 25],
		[lids, 20],
	]);
	await worker.goOffline();
	await weigh(worker, ["BIN-O1", scale(25)], "25 of 25 kg");
	await worker.tapEach("Change 25 kg, lot O1", /^Return part/);
	await worker.scan(scale(26));
	await worker.tap("Confirm");
	await worker.seesError("Only 25 kg of this entry can go back");
	await weigh(worker, [scale(3.2)], "21.8 of 25 kg");

	await weigh(worker, ["BIN-D1"], "20 of 20 pcs");
	await worker.tapEach("Change 20 pcs, lot D1", /^Return part/, "3");
	await weigh(worker, [], "17 of 20 pcs");
	await worker.goOnline();
	await expect.poll(() => plant.balance(lids)).toBe(83);
	expect(await plant.balance(oats)).toBe(78.2);
});

test("a supervisor adds, returns and undoes on a finished order, and the record says so", async ({
	worker,
	plant,
}) => {
	const oats = await inBins(plant, "Oats", { O1: 100 });
	const operator = await plant.operator();
	const order = await plant.runningOrder(operator, await blendOf(plant, [[oats, 50]]));
	const [{ containerId }] = await plant.list(`/stock-lines?productId=${oats.id}`);
	await operator.post(`${order.path}/component-uses`, { productId: oats.id, containerId, qty: 30 });
	await operator.post(`${order.path}/complete`, { producedQty: 100 });
	await worker.signIn(plant);
	await worker.tapEach(
		"Admin",
		/^Production orders/,
		"Finished",
		RegExp(`^${order.number}`),
		"Open order",
	);

	async function because(reason, button, result) {
		await worker.fill("Reason", reason);
		await worker.tap(button);
		await worker.sees(result);
	}
	await worker.tap("Oats, 30 of 50 kg");
	await worker.scan(scale(20));
	await worker.tap("Confirm");
	await because("Sack forgotten", "Book 20 kg", "50 of 50 kg");
	await worker.tapEach("Change 30 kg, lot O1", /^Return part/);
	await worker.scan(scale(2));
	await worker.tap("Confirm");
	await because("Found beside the mixer", "Return", "48 of 50 kg");
	await worker.tap("Undo 20 kg, lot O1");
	await because("It was another order's", "Undo", "28 of 50 kg");

	await expect.poll(() => plant.balance(oats)).toBe(72);
	const record = await printRecord(worker);
	expect(record).toMatch(
		/Added 20 kg, lot O1\. Before: 30 kg\. After: 50 kg.*?Reason: Sack forgotten/,
	);
	expect(record).toMatch(
		/Returned 2 kg, lot O1\. Before: 50 kg\. After: 48 kg.*?Reason: Found beside/,
	);
	expect(record).toMatch(
		/Undid 20 kg, lot O1\. Before: 48 kg\. After: 28 kg.*?Reason: It was another/,
	);
});

test("an order that was finished days ago, and is on no device, is corrected online", async ({
	worker,
	plant,
}) => {
	const oats = await inBins(plant, "Oats", { O1: 100 });
	const order = await plant.order(await blendOf(plant, [[oats, 50]]));
	const hoursAgo = (hours) => minutesAgo(hours * 60);
	await plant.post("/registrations", { workCenterId: plant.workCenter.id, at: hoursAgo(53) });
	await plant.post(`${order.path}/accept`, { at: hoursAgo(52) });
	await plant.post(`${order.path}/start`, { at: hoursAgo(51) });
	await plant.post(`${order.path}/complete`, { producedQty: 100, at: hoursAgo(50) });
	expect((await plant.get("/working-set")).changes.orders ?? []).toEqual([]);

	await worker.signIn(plant);
	await worker.tapEach(
		"Admin",
		/^Production orders/,
		"Finished",
		RegExp(`^${order.number}`),
		"Open order",
	);
	await worker.tap("Oats, 0 of 50 kg");
	await weigh(worker, [scale(50)], `${order.number} is completed`);
	await worker.fill("Reason", "Never entered");
	await worker.tap("Book 50 kg");
	await worker.sees("50 of 50 kg");
	// The bin was counted since, so its balance already lacks those oats.
	expect(await plant.balance(oats)).toBe(100);
});
