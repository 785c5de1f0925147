// An order's lifecycle and output, one order or many.
import assert from "node:assert/strict";
import { test } from "node:test";

import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { minutesAgo, minutesBeforeNow } from "../support/warehouse.js";

const server = await serverForSuite();
const plant = await createPlant(server);
const operator = await plant.operator();
const outputLocationId = plant.shelf.id;
const stockOf = (order) => plant.balance({ id: order.productId });

test("Accept needs a registration at the order's work center, as it stood at the time", async () => {
	const other = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
	const walker = await plant.member("operator");
	const { path } = await plant.order();
	assert.deepEqual(await walker.refusal(`${path}/accept`), [
		422,
		"Register at the order's work center first",
	]);
	const [arrived, accepted] = [20, 10].map(minutesAgo);
	await walker.post("/registrations", { workCenterId: plant.workCenter.id, at: arrived });
	await walker.post("/registrations", { workCenterId: other.id });
	assert.deepEqual(await walker.refusal(`${path}/accept`), [422, "Order not at this work center"]);
	assert.equal((await walker.post(`${path}/accept`, { at: accepted })).status, "accepted");
});

test("run time and paused time go by when each step was taken", async () => {
	const worker = await plant.member("operator");
	const [t60, t50, t40, t35, t15] = [60, 50, 40, 35, 15].map(minutesBeforeNow());
	await worker.post("/registrations", { workCenterId: plant.workCenter.id, at: t60 });
	const { path } = await plant.order();
	for (const [step, at] of [
		["accept", t60],
		["start", t50],
		["pause", t40],
		["start", t35],
	])
		await worker.post(`${path}/${step}`, { at });
	const { runMs, pausedMs, pauseReason } = await worker.post(`${path}/pause`, {
		at: t15,
		reason: "Break",
	});
	assert.deepEqual([runMs / 60_000, pausedMs / 60_000, pauseReason], [30, 5, "Break"]);
});

test("setting the produced quantity replaces it", async () => {
	const order = await plant.runningOrder(operator);
	await operator.post(`${order.path}/output`, { producedQty: 8 });
	for (const step of ["pause", "start"]) await operator.post(`${order.path}/${step}`);
	assert.equal(
		(await operator.refusal(`${order.path}/output`, { producedQty: 10, seenQty: 0 }))[0],
		409,
	);
	await operator.post(`${order.path}/output`, { producedQty: 10, seenQty: 8 });
	await operator.post(`${order.path}/complete`, { outputLocationId });
	assert.equal(await stockOf(order), 10);
});

test("producing more or less than planned completes with what was produced", async () => {
	for (const [plannedQty, producedQty] of [
		[100, 102],
		[120, 118],
	]) {
		const order = await plant.runningOrder(operator, { plannedQty });
		await operator.post(`${order.path}/complete`, { producedQty, outputLocationId });
		assert.equal(await stockOf(order), producedQty);
	}
});

test("of two Completes one is refused, and output after them is a conflict", async () => {
	const order = await plant.runningOrder(operator);
	const complete = () =>
		operator.send("POST", `${order.path}/complete`, { producedQty: 5, outputLocationId });
	const answers = await Promise.all([complete(), complete()]);
	assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
	assert.equal((await operator.refusal(`${order.path}/output`, { addQty: 1 }))[0], 409);
	assert.equal((await plant.list(`/movements?orderId=${order.id}`)).length, 1);
});

test("an order that produced nothing is cancelled by a supervisor, and its material stays consumed", async () => {
	const part = await plant.product();
	await plant.stock(part, 8);
	const { path } = await plant.runningOrder(operator);
	await operator.post(`${path}/component-uses`, {
		productId: part.id,
		locationId: plant.shelf.id,
		qty: 5,
	});
	assert.deepEqual(await operator.refusal(`${path}/complete`, { outputLocationId }), [
		422,
		"Enter the produced quantity first",
	]);
	assert.equal((await operator.refusal(`${path}/cancel`))[0], 403);
	assert.equal((await plant.post(`${path}/cancel`)).status, "cancelled");
	assert.equal(await plant.balance(part), 3);
});

test("output entries add up and can be undone, and scrap never enters stock", async () => {
	const blend = await plant.product({
		baseUnit: "kg",
		tracking: "batch",
		shelfLifeDays: 0,
		units: [{ code: "sack", factor: 25 }],
	});
	const { path, number } = await plant.runningOrder(operator, { productId: blend.id });
	await operator.post(`${path}/output`, { addQty: 2, unitCode: "sack" });
	for (const id of ["weighing-1", "weighing-2"]) {
		await operator.post(`${path}/output`, { id, scaleCode: "SC:S1;W:13600;U:g", tareKg: 1.2 });
	}
	assert.equal((await operator.post(`${path}/output/weighing-2/reverse`)).producedQty, 62.4);
	assert.deepEqual(await operator.refusal(`${path}/output/weighing-2/reverse`), [
		422,
		"This entry is already undone",
	]);
	await operator.post(`${path}/scrap`, { qty: 3, reason: "Spilled" });
	const { statusAt } = await operator.post(`${path}/complete`, { outputLocationId });
	const [{ lot, expiry, qtyBase }] = await plant.list(`/stock-lines?productId=${blend.id}`);
	assert.deepEqual([lot, expiry, qtyBase], [number, statusAt.slice(0, 10), 62.4]);
});

test("a Set is an entry for the difference, and undoing it brings back what was recorded", async () => {
	const { path } = await plant.runningOrder(operator);
	await operator.post(`${path}/output`, { id: "early-entry", addQty: 30 });
	await operator.post(`${path}/output`, { id: "the-set-entry", producedQty: 10 });
	assert.deepEqual(await operator.refusal(`${path}/output/early-entry/reverse`), [
		422,
		"That would take the produced quantity below 0. Set it instead",
	]);
	assert.equal((await operator.post(`${path}/output/the-set-entry/reverse`)).producedQty, 30);
});

test("a serial product needs one new serial a unit", async () => {
	const motor = await plant.product({ tracking: "serial" });
	await plant.stock(motor, 1, { serial: "S1" });
	const order = await plant.runningOrder(operator, { productId: motor.id });
	const complete = (serials) =>
		operator.refusal(`${order.path}/complete`, { producedQty: 2, outputLocationId, serials });
	assert.deepEqual(await complete(["S2"]), [422, "Each unit needs a serial: 2 produced, 1 given"]);
	assert.deepEqual(await complete(["S2", "s1"]), [422, "Serial s1 is already in stock"]);
	assert.equal((await complete(["S2", "S3"]))[0], 200);
	assert.equal(await stockOf(order), 3);
});

test("a bulk action changes what it can, and lists the rest with reasons", async () => {
	const accepted = await plant.order({ steps: ["accept"], by: operator });
	const running = await plant.runningOrder(operator);
	const released = await plant.order();
	const orderIds = [accepted.id, running.id, released.id, "unknown", accepted.id];
	const { done, skipped } = await operator.post("/production-orders/bulk", {
		action: "start",
		orderIds,
	});
	assert.deepEqual(done, [accepted.id]);
	assert.deepEqual(
		skipped.map(({ message }) => message),
		["The order is already running", "Accept the order first", "Production order not found"],
	);

	const outputs = { [accepted.id]: { producedQty: 7, outputLocationId } };
	const ended = await operator.post("/production-orders/bulk", {
		action: "complete",
		orderIds: [accepted.id, running.id],
		outputs,
	});
	assert.deepEqual([ended.done, ended.skipped[0].id], [[accepted.id], running.id]);
	assert.equal(await stockOf(accepted), 7);
});

test("the list narrows by status and work center, a page at a time", async () => {
	const own = await createPlant(server);
	const worker = await own.operator();
	const other = await own.post("/work-centers", { code: "B", name: "B" });
	await own.order({ number: "MO-0", workCenterId: other.id });
	const stepsOf = { "MO-3": [], "MO-1": ["accept"], "MO-2": ["accept", "start", "complete"] };
	for (const [number, steps] of Object.entries(stepsOf)) {
		const { path } = await own.order({ number, outputLocationId: own.shelf.id });
		for (const step of steps)
			await worker.post(`${path}/${step}`, step === "complete" ? { producedQty: 1 } : {});
	}
	async function page(query) {
		const { items, nextCursor } = await worker.get(`/production-orders?${query}`);
		return { numbers: items.map(({ number }) => number), nextCursor };
	}
	const open = "status=released,accepted&limit=2";
	const first = await page(open);
	assert.deepEqual(first.numbers, ["MO-0", "MO-1"]);
	assert.deepEqual((await page(`${open}&cursor=${first.nextCursor}`)).numbers, ["MO-3"]);
	assert.deepEqual((await page(`${open}&workCenterId=${other.id}`)).numbers, ["MO-0"]);
	assert.deepEqual((await page("status=accepted,completed")).numbers, ["MO-1", "MO-2"]);
});
