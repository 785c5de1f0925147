// Quality holds through the API, and on a device.
import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "../../rules/actions/picking.js";
import { storeLine } from "../../rules/actions/putaway.js";
import { csvApi } from "../support/csvApi.js";
import { handheldOf } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, minutesAgo, pickOrderOf, receiptOf } from "../support/warehouse.js";

const server = await serverForSuite();
const HELD = [422, "Lot L1 is on hold: Metal found"];

/** 10 kg each of L1, which expires first, and L2, with an order and a picking order for them. */
async function twoLots() {
	const plant = await createPlant(server);
	const operator = await plant.operator();
	const flour = await plant.product({ name: "Flour", baseUnit: "kg", tracking: "batch" });
	for (const [lot, days] of [
		["L1", 5],
		["L2", 50],
	])
		await plant.stock(flour, 10, { lot, expiry: inDays(days), at: minutesAgo(60) });
	const order = await plant.runningOrder(operator);
	const picking = await pickOrderOf(plant, [[flour, 8]]);
	const goods = { productId: flour.id, locationId: plant.shelf.id, lot: "L1" };
	return {
		...{ plant, operator, flour, order, picking, goods },
		usePath: `${order.path}/component-uses`,
		pickPath: `${picking.lines[0].path}/pick`,
		hold: (lot = "l1") =>
			plant.post("/lot-holds", { productId: flour.id, lot, reason: "Metal found" }),
		heldLines: async () =>
			(await plant.list(`/stock-lines?productId=${flour.id}`))
				.filter(({ hold }) => hold)
				.map(({ lot, qtyBase }) => `${lot} ${qtyBase}`)
				.sort(),
	};
}

test("a held lot is not suggested, and not even a supervisor uses or picks it until its release", async () => {
	const { plant, operator, flour, picking, goods, usePath, pickPath, hold } = await twoLots();
	const suggested = async () => (await plant.get(picking.path)).lines[0].suggestedLot;
	const { id, onHand } = await hold();
	assert.deepEqual([onHand, await suggested()], [10, "L2"]);
	for (const [member, path] of [
		[operator, usePath],
		[plant, usePath],
		[plant, pickPath],
	])
		assert.deepEqual(await member.refusal(path, { ...goods, qty: 1 }), HELD);
	await assert.rejects(hold("L1"), /422 Lot l1 is already on hold/);
	assert.equal(await plant.balance(flour), 20);

	const release = `/lot-holds/${id}/release`;
	assert.equal((await plant.refusal(release))[0], 400);
	const released = await plant.post(release, { reason: "Retested" });
	assert.deepEqual([released.releaseReason, released.releasedBy], ["Retested", plant.userId]);
	assert.equal((await plant.refusal(release, { reason: "Again" }))[0], 422);
	assert.equal(await suggested(), "L1");
	await operator.post(usePath, { ...goods, qty: 1 });
	assert.deepEqual(await plant.list("/lot-holds?status=held"), []);
	assert.deepEqual((await plant.list("/lot-holds?q=metal"))[0].lateUses, []);
});

test("a held lot can be packed, received and counted, and is held wherever it then lies", async () => {
	const { plant, flour, goods, hold, heldLines } = await twoLots();
	await hold();
	await hold("L3");
	await plant.post(`/containers/${(await plant.container()).id}/add`, { ...goods, qty: 4 });
	const { lines } = await receiptOf(plant, [[flour, 2, { lot: "L3" }]]);
	await plant.post(`${lines[0].path}/store`, { locationId: plant.shelf.id });
	const count = await plant.post("/counts", { code: "C-1", locationIds: [plant.shelf.id] });
	await plant.post(`/counts/${count.id}/entries`, { ...goods, mode: "set", qty: 5 });
	await plant.post(`/counts/${count.id}/post`);
	assert.deepEqual(await heldLines(), ["L1 4", "L1 5", "L3 2"]);
});

test("the stock export gives a held lot's reason", async () => {
	const { plant, hold } = await twoLots();
	await hold();
	const rows = await csvApi(server, plant).exportedRows("stock");
	assert.deepEqual(
		rows.map((row) => [row.lot, row.hold]),
		[
			["L1", "Metal found"],
			["L2", ""],
		],
	);
});

test("use from before the hold is booked late, and the hold names it and what Book approved", async () => {
	const { plant, operator, flour, order, picking, goods, usePath, pickPath, hold } =
		await twoLots();
	await operator.post(usePath, { ...goods, qty: 1 });
	const { id } = await hold();
	await operator.post(usePath, { ...goods, qty: 2, at: minutesAgo(1) });
	assert.deepEqual(await plant.refusal(pickPath, { ...goods, qty: 3 }), HELD);
	const ids = (await plant.list("/refused-actions")).map((item) => item.id);
	await plant.post("/refused-actions/settle", { ids, decision: "book" });

	assert.equal(await plant.balance(flour, "L1"), 4);
	const { lateUses } = await plant.get(`/lot-holds/${id}`);
	assert.deepEqual(
		lateUses.map(({ type, number, qtyBase, userId }) => [type, number, qtyBase, userId]),
		[
			["consume", order.number, 2, operator.userId],
			["pick", picking.number, 3, plant.userId],
		],
	);
});

test("an automatic line takes nothing from a held lot", async () => {
	const plant = await createPlant(server);
	const operator = await plant.operator();
	const glue = await plant.product({ baseUnit: "kg", tracking: "batch" });
	await plant.stock(glue, 10, { lot: "L1" });
	await plant.post("/lot-holds", { productId: glue.id, lot: "L1", reason: "Lumpy" });
	const components = [{ productId: glue.id, qtyBase: 2, automatic: true }];
	const { path } = await plant.runningOrder(operator, {
		components,
		outputLocationId: plant.shelf.id,
	});
	assert.equal((await operator.post(`${path}/complete`, { producedQty: 10 })).status, "completed");
	assert.equal(await plant.balance(glue), 10);
	assert.equal((await plant.list("/refused-actions?status=open")).length, 1);
});

test("a serial is held by itself, and what has no lot cannot be held", async () => {
	const plant = await createPlant(server);
	const motor = await plant.product({ tracking: "serial" });
	for (const serial of ["S1", "S2"]) await plant.stock(motor, 1, { serial });
	await plant.post("/lot-holds", { productId: motor.id, serial: "s1", reason: "Noisy" });
	const { lines } = await pickOrderOf(plant, [[motor, 1]]);
	assert.equal(lines[0].suggestedSerial, "S2");
	assert.deepEqual(
		await plant.refusal(`${lines[0].path}/pick`, {
			locationId: plant.shelf.id,
			serial: "S1",
			qty: 1,
		}),
		[422, "Serial S1 is on hold: Noisy"],
	);
	const bolt = await plant.product({ name: "Bolt" });
	assert.deepEqual(
		await plant.refusal("/lot-holds", { productId: bolt.id, lot: "L1", reason: "Rust" }),
		[422, "Bolt has no lots or serials to hold"],
	);
});

test("an offline device refuses a held lot, also one that it has only just stored", async (t) => {
	const { plant, flour, picking, goods, hold } = await twoLots();
	const receipt = await receiptOf(plant, [[flour, 2, { lot: "L3" }]]);
	const handheld = await handheldOf(t, { server, plant });
	await hold();
	await hold("L3");
	await handheld.settle();
	handheld.fateOf = () => "lost";
	const lineOf = ({ id, lines }) => ({ id, lineId: lines[0].id });
	await handheld.sync.perform(storeLine, lineOf(receipt), { locationId: plant.shelf.id });
	for (const lot of ["L1", "L3"]) {
		await assert.rejects(handheld.sync.perform(pick, lineOf(picking), { ...goods, lot, qty: 1 }), {
			code: "lot_held",
		});
	}
});

test("a use from during a hold that syncs after its release is named, and a later one is not", async () => {
	const { plant, goods, pickPath } = await twoLots();
	const body = { productId: goods.productId, lot: "L1", reason: "Metal found", at: minutesAgo(30) };
	const { id } = await plant.post("/lot-holds", body);
	await plant.post(`/lot-holds/${id}/release`, { reason: "Cleared" });
	await plant.post(pickPath, { ...goods, qty: 1, at: minutesAgo(20) });
	await plant.post(pickPath, { ...goods, qty: 2 });
	const { lateUses } = await plant.get(`/lot-holds/${id}`);
	assert.deepEqual(
		lateUses.map(({ qtyBase }) => qtyBase),
		[1],
	);
});

async function motorOfLot() {
	const plant = await createPlant(server);
	const motor = await plant.product({ sku: "MOTOR", tracking: "serial" });
	await plant.stock(motor, 1, { serial: "S2", lot: "M1" });
	const hold = (lot) => plant.post("/lot-holds", { productId: motor.id, lot, reason: "Sparks" });
	return { plant, motor, hold };
}

test("a serial that is typed as a lot is held", async () => {
	const { hold } = await motorOfLot();
	const { lot, serial, onHand } = await hold("s2");
	assert.deepEqual([lot, serial, onHand], [null, "S2", 1]);
});

const WAYS_BACK = {
	async "a receipt"(plant, motor) {
		const receipt = await receiptOf(plant, [[motor, 1, { serial: "S2" }]]);
		await plant.post(`${receipt.lines[0].path}/store`, { locationId: plant.shelf.id });
	},
	"an adjustment": (plant, motor) => plant.stock(motor, 1, { serial: "S2" }),
	"an import": (plant) =>
		csvApi(server, plant).imports("stock", ["sku,location,serial,qty", "MOTOR,A-01,S2,1"]),
};

for (const [way, bringBack] of Object.entries(WAYS_BACK)) {
	test(`a serial that comes back by ${way} is held with its lot`, async () => {
		const { plant, motor, hold } = await motorOfLot();
		const { lines } = await pickOrderOf(plant, [[motor, 1]]);
		await plant.post(`${lines[0].path}/pick`, { locationId: plant.shelf.id, serial: "S2", qty: 1 });
		await hold("M1");
		await bringBack(plant, motor);
		const [line] = await plant.list("/stock-lines");
		assert.deepEqual([line.lot, line.hold?.reason], ["M1", "Sparks"]);
	});
}
