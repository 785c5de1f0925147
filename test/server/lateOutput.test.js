// Two people on one order, one of them offline: all that either made ends up in the books.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { ORDER_STEPS, stepOrders } from "../../rules/actions/orders.js";
import { output, scrap, undoOutputEntry } from "../../rules/actions/output.js";
import { isoTime } from "../../rules/time.js";
import { handheldOf } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

/** A and B share an order. A's device has no Wi-Fi until it settles. */
async function sharedOrder(t, steps = ["accept", "start"]) {
	const plant = await createPlant(server);
	await plant.patch(`/work-centers/${plant.workCenter.id}`, { outputLocationId: plant.shelf.id });
	const blend = await plant.product({ baseUnit: "kg", tracking: "batch" });
	const b = await plant.operator();
	const { id, path } = await plant.order({ steps, by: b, productId: blend.id, plannedQty: 100 });
	const device = await handheldOf(t, { server, plant, member: await plant.operator() });
	device.fateOf = () => "lost";
	/** What follows is plainly later, though the device's clock runs a little ahead. */
	async function a(definition, body = {}, params = { id }) {
		const action = await device.sync.perform(definition, params, body);
		await sleep(Date.parse(action.at) - Date.now() + 2);
		return action;
	}
	async function book(reading) {
		const ids = (await plant.list("/refused-actions?status=open")).map((item) => item.id);
		const readings = reading && Object.fromEntries(ids.map((one) => [one, reading]));
		return plant.post("/refused-actions/settle", { ids, decision: "book", readings });
	}
	async function totals() {
		const { status, producedQty } = await plant.get(path);
		return [status, producedQty, await plant.balance(blend)];
	}
	const byB = (step, body) => b.post(`${path}/${step}`, body);
	return { plant, blend, id, path, device, a, byB, book, totals };
}

test("output and scrap from before the Complete go to the order's place and lot", async (t) => {
	const { plant, blend, path, device, a, byB, totals } = await sharedOrder(t);
	await a(output, { addQty: 30 });
	await a(scrap, { qty: 2, reason: "Spilled" });
	const dock = await plant.location();
	await byB("output", { addQty: 50 });
	await byB("complete", { seenQty: 50, outputLocationId: dock.id, lot: "L-7" });
	await device.settle();
	assert.deepEqual(device.unsynced, []);
	assert.deepEqual(await totals(), ["completed", 80, 80]);
	const [line] = await plant.list(`/stock-lines?productId=${blend.id}`);
	assert.deepEqual([line.locationId, line.lot, line.qtyBase], [dock.id, "L-7", 80]);
	assert.equal((await plant.get(path)).scraps[0].qtyBase, 2);
});

test("output from after the Complete waits for a supervisor, who books it into stock", async (t) => {
	const { device, a, byB, book, totals } = await sharedOrder(t);
	await byB("complete", { producedQty: 50 });
	await sleep(200);
	await a(output, { addQty: 30 });
	await a(scrap, { qty: 2, reason: "Spilled" });
	await device.settle();
	assert.deepEqual(await totals(), ["completed", 50, 50]);
	assert.equal((await book()).done.length, 2);
	assert.deepEqual(await totals(), ["completed", 80, 80]);
});

test("a pallet that a colleague's Complete stored elsewhere is listed for a supervisor", async (t) => {
	const { plant, device, a, byB, book, totals } = await sharedOrder(t);
	const pallet = await plant.container();
	await byB("output", { addQty: 50 });
	await device.settle();
	device.fateOf = () => "lost";
	await a(output, { store: true, storeQty: 50, containerId: pallet.id });
	await byB("complete");
	await device.settle();
	const [{ action }] = await plant.list("/refused-actions?status=open");
	assert.match(action, RegExp(`^Store 50 kg at ${pallet.code}`));
	await book();
	assert.deepEqual(await totals(), ["completed", 50, 50]);
});

test("a late undo takes its output back out of stock", async (t) => {
	const { id, device, a, byB, totals } = await sharedOrder(t);
	const { body } = await a(output, { addQty: 30 });
	await device.settle();
	device.fateOf = () => "lost";
	await a(undoOutputEntry, {}, { id, entryId: body.id });
	await byB("complete", { producedQty: 80 });
	await device.settle();
	assert.deepEqual(await totals(), ["completed", 50, 50]);
});

for (const [reading, producedQty] of [
	["add", 47],
	["replace", 42],
]) {
	test(`a bulk Complete's typed 42 is kept, and is booked as "${reading}"`, async (t) => {
		const { plant, id, device, a, byB, book, totals } = await sharedOrder(t);
		const outputs = { [id]: { producedQty: 42, seenQty: 0 } };
		await a(stepOrders, { action: "complete", orderIds: [id], outputs }, {});
		await byB("output", { addQty: 5 });
		await device.settle();
		const [item] = await plant.list("/refused-actions?status=open");
		assert.match(item.action, /^Complete .* with 42 kg$/);
		assert.deepEqual(item.readings, {
			add: "Add 42 kg: 47 kg in all",
			replace: "Replace the total with 42 kg",
		});
		assert.equal((await book()).skipped[0].code, "produced_changed");
		await book(reading);
		assert.deepEqual(await totals(), ["completed", producedQty, producedQty]);
	});
}

for (const [reading, producedQty] of [
	["add", 80],
	["replace", 30],
]) {
	test(`a stale Set asks on the device, even once completed: "${reading}"`, async (t) => {
		const { plant, device, a, byB, totals } = await sharedOrder(t);
		await a(output, { producedQty: 30, seenQty: 0 });
		await byB("complete", { producedQty: 50 });
		await device.settle();
		const [card] = device.unsynced;
		assert.deepEqual([card.lastStatus, Object.keys(card.readings)], [409, ["add", "replace"]]);
		await device.sync.retry([card.key], reading);
		await device.settle();
		assert.deepEqual(await totals(), ["completed", producedQty, producedQty]);
		assert.deepEqual(await plant.list("/refused-actions?status=open"), []);
	});
}

test("a refused Complete that is done again completes, and cannot be booked a second time", async (t) => {
	const { plant, device, a, byB, totals } = await sharedOrder(t);
	const first = await a(ORDER_STEPS.complete, { producedQty: 42, seenQty: 0 });
	await byB("output", { addQty: 5 });
	await device.settle();
	await a(ORDER_STEPS.complete, { producedQty: 47, seenQty: 5, replaces: first.body.id });
	await device.settle();
	assert.deepEqual(await totals(), ["completed", 47, 47]);
	assert.deepEqual(await plant.list("/refused-actions?status=open"), []);
	assert.deepEqual(device.unsynced, []);
});

for (const clockErrorMs of [0, 3_600_000, -3_600_000]) {
	test(`an old Pause only joins the timeline, with a clock that jumps ${clockErrorMs} ms`, async (t) => {
		const { plant, path, device, a, byB } = await sharedOrder(t);
		await a(ORDER_STEPS.pause, { reason: "Break" });
		device.clockErrorMs = clockErrorMs;
		await byB("pause");
		await byB("start");
		await device.settle();
		const { status, events } = await plant.get(path);
		assert.deepEqual(
			[status, events.at(-1).reason, events.at(-1).late],
			["running", "Break", true],
		);
		assert.deepEqual(device.unsynced, []);
	});
}

test("one worker's own steps all count after their clock has jumped", async (t) => {
	const { device, a, totals } = await sharedOrder(t, []);
	for (const step of ["accept", "start", "pause"]) await a(ORDER_STEPS[step]);
	device.clockErrorMs = -3_600_000;
	await a(ORDER_STEPS.complete, { producedQty: 9, seenQty: 0 }).catch(assert.fail);
	await device.settle();
	assert.deepEqual(await totals(), ["completed", 9, 9]);
});

test("an overtaken Complete stores its output and leaves the order running", async (t) => {
	const { device, a, byB, totals } = await sharedOrder(t);
	await a(ORDER_STEPS.complete, { producedQty: 40, seenQty: 0 });
	await byB("pause");
	await byB("start");
	await device.settle();
	assert.deepEqual(await totals(), ["running", 40, 40]);
});

test("when both accept and start, neither has anything left to do", async (t) => {
	const { plant, device, a, byB, totals } = await sharedOrder(t, []);
	for (const step of ["accept", "start"]) await a(ORDER_STEPS[step]);
	for (const step of ["accept", "start"]) await byB(step);
	await device.settle();
	assert.deepEqual([device.unsynced, await plant.list("/refused-actions")], [[], []]);
	assert.deepEqual(await totals(), ["running", 0, 0]);
});

test("a supervisor books output and a Complete on an order that was never started", async (t) => {
	const { plant, path, book, totals } = await sharedOrder(t, []);
	const stranger = await plant.member("operator");
	const at = (secondsAgo) => isoTime(Date.now() - secondsAgo * 1000);
	await stranger.refusal(`${path}/output`, { addQty: 7, at: at(2) });
	await stranger.refusal(`${path}/complete`, { producedQty: 9, seenQty: 7, at: at(1) });
	await book();
	assert.deepEqual(await totals(), ["completed", 9, 9]);
});

test("an order that moved away leaves a device's work center, however many orders changed", async (t) => {
	const { plant, blend, id, path, device } = await sharedOrder(t, []);
	device.sync.watch([`workCenter:${plant.workCenter.id}`]);
	const other = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
	const there = await plant.operator(other);
	await plant.patch(path, { workCenterId: other.id });
	await there.post(`${path}/accept`);
	for (let i = 0; i < 60; i++) await plant.order({ productId: blend.id, workCenterId: other.id });
	await device.settle();
	assert.equal(device.view.orders.get(id).workCenterId, other.id);
});

test("work on an order that was given another product meanwhile is never booked as that", async (t) => {
	const { plant, id, path, device, a, book } = await sharedOrder(t, []);
	await a(ORDER_STEPS.accept);
	await a(ORDER_STEPS.start);
	await a(output, { addQty: 500 });
	await a(scrap, { qty: 2, reason: "Spilled" });
	await a(
		stepOrders,
		{ action: "complete", orderIds: [id], outputs: { [id]: { producedQty: 600 } } },
		{},
	);
	const other = await plant.product({ name: "Flour", baseUnit: "kg" });
	await plant.patch(path, { productId: other.id });
	await device.settle();
	const open = await plant.list("/refused-actions?status=open");
	assert.deepEqual(
		open.map(({ message }) => message.startsWith("The order now makes Flour")),
		[true, true, true],
	);
	assert.equal((await book()).skipped.length, 3);
	const { producedQty, scraps } = await plant.get(path);
	assert.deepEqual([producedQty, scraps, await plant.balance(other)], [0, [], 0]);
});

test("a released order keeps its product once output was booked on it", async (t) => {
	const { plant, path, byB, book } = await sharedOrder(t, []);
	await assert.rejects(byB("output", { addQty: 5 }), /Start the order first/);
	await book();
	const productId = (await plant.product()).id;
	await assert.rejects(plant.patch(path, { productId }), /The product cannot change/);
});
