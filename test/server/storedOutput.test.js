// Output that is stored while its order runs, with by-products, expiry, remainders and corrections.
import assert from "node:assert/strict";
import { test } from "node:test";
import { massBalance } from "../../rules/production/massBalance.js";
import { timelineOf } from "../../rules/production/wording.js";

import { orderAtWork } from "../support/orders.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, minutesBeforeNow } from "../support/warehouse.js";

const server = await serverForSuite();
const plant = await createPlant(server);
const operator = await plant.operator();
const outputLocationId = plant.shelf.id;

const orderFor = (productFields, fields) =>
	orderAtWork(plant, operator, productFields, { plannedQty: 3600, ...fields });

test("a pallet is in stock while the order runs, and Complete stores only the rest", async () => {
	const { product, number, does, stock } = await orderFor({ tracking: "batch", shelfLifeDays: 30 });
	const pallet = await plant.container();
	const first = await does("output", { addQty: 1200, store: true, containerId: pallet.id });
	assert.deepEqual([first.status, first.producedQty, first.storedQty], ["running", 1200, 1200]);
	const [line] = await stock();
	assert.deepEqual([line.containerId, line.lot, line.expiry], [pallet.id, number, inDays(30)]);

	await does("output", { addQty: 900 });
	await does("output", { store: true, storeQty: 400, lot: "B", expiry: inDays(5) });
	assert.equal((await does("output", { store: true })).storedQty, 2100);
	await does("complete", { producedQty: 3600, seenQty: 2100 });
	assert.deepEqual([await plant.balance(product), await plant.balance(product, "B")], [3600, 400]);
});

test("bad output is refused with its cause, and changes nothing", async () => {
	const { path, does, refusal } = await orderFor();
	const stranger = await plant.product({ name: "Whey" });
	await does("output", { addQty: 10, store: true });
	await does("output", { id: "five-more", addQty: 5 });
	const before = await plant.get(path);
	for (const [body, expected] of [
		[{ producedQty: 9 }, "10 pcs is already in stock. Undo a stored entry first"],
		[{ store: true, storeQty: 6 }, "Only 5 pcs is recorded and not yet stored"],
		[{ addQty: 1, lot: "L1" }, "lot is for output that is stored"],
		[{ addQty: 1, store: true, containerId: "gone" }, "Container not found"],
		[{ addQty: 1, store: true, productId: stranger.id }, "Whey is no by-product of this recipe"],
		[{ id: "five-more", addQty: 5 }, "This id is already used by another entry"],
	]) {
		assert.equal((await refusal("output", body))[1], expected);
	}
	assert.deepEqual(await plant.get(path), before);
});

test("a stored entry can be undone while its stock is still there", async () => {
	const { product, does, refusal } = await orderFor();
	for (const id of ["pallet-1", "pallet-2"]) await does("output", { id, addQty: 100, store: true });
	const { producedQty, storedQty } = await does("output/pallet-2/reverse");
	assert.deepEqual([producedQty, storedQty, await plant.balance(product)], [100, 100, 100]);
	const next = await plant.runningOrder(operator);
	const use = { productId: product.id, locationId: outputLocationId, qty: 30 };
	await operator.post(`${next.path}/component-uses`, use);
	assert.match((await refusal("output/pallet-1/reverse"))[1], /70 pcs here, 100 pcs needed/);
});

test("Cancel stores what was recorded", async () => {
	const { product, path, does } = await orderFor();
	await does("output", { addQty: 137 });
	assert.equal((await plant.post(`${path}/cancel`)).storedQty, 137);
	assert.equal(await plant.balance(product), 137);
});

test("serials are stored as they are made, and a correction names those that go", async () => {
	const { path, does, refusal, stock } = await orderFor({ tracking: "serial" });
	await does("output", { addQty: 2, store: true, serials: ["S1", "S2"] });
	assert.equal((await refusal("complete", { producedQty: 3, serials: ["s1"] }))[0], 422);
	await does("complete", { producedQty: 3, serials: ["S3"] });
	const correction = { producedQty: 2, reason: "Never built" };
	assert.equal(
		(await plant.refusal(`${path}/corrections`, correction))[1],
		"Name the 1 serial to take out of stock",
	);
	const { serials } = await plant.post(`${path}/corrections`, { ...correction, serials: ["s2"] });
	assert.deepEqual(serials, ["S1", "S3"]);
	assert.deepEqual((await stock()).map(({ serial }) => serial).sort(), serials);
});

test("a by-product enters stock, and counts in the mass balance but not in the quantity", async () => {
	const milk = await plant.product({ baseUnit: "kg" });
	const whey = await plant.product({ baseUnit: "kg", tracking: "batch" });
	await plant.stock(milk, 100);
	const recipe = {
		perQty: 10,
		components: [{ productId: milk.id, qtyBase: 100 }],
		byProducts: [{ productId: whey.id, qtyBase: 88 }],
	};
	const { id, number, product, does } = await orderFor(
		{ baseUnit: "kg", recipe },
		{ plannedQty: 10 },
	);
	await does("component-uses", { productId: milk.id, locationId: outputLocationId, qty: 100 });
	await does("output", { productId: whey.id, addQty: 87, store: true });
	const order = await does("complete", { producedQty: 10 });
	const productOf = (productId) => [milk, whey, product].find((one) => one.id === productId);
	assert.deepEqual([order.producedQty, massBalance(order, productOf).yieldPct], [10, 97]);
	assert.equal(await plant.balance(whey, number), 87);
	const [{ orderId, type }] = await plant.list(`/movements?productId=${whey.id}`);
	assert.deepEqual([orderId, type], [id, "produce"]);
	assert.equal((await plant.send("PATCH", `/products/${whey.id}`, { archived: true })).status, 422);
});

test("the mass out follows a Set and a Complete, each of which is a line of the record", async () => {
	const { product, does } = await orderFor({ unitWeightKg: 0.5, name: "Jar" });
	await does("output", { weightKg: 490 });
	const outKg = (order) => massBalance(order, () => product).outKg;
	assert.equal(outKg(await does("output", { producedQty: 500, seenQty: 980 })), 250);
	const order = await does("complete", { producedQty: 600 });
	assert.equal(outKg(order), 300);
	const lines = timelineOf(order, () => product).map(({ text }) => text);
	assert.deepEqual(lines.slice(1, 3), [
		"Jar: Set from 500 pcs to 600 pcs, stored 600 pcs",
		"Jar: Set from 980 pcs to 500 pcs",
	]);
});

for (const [expiryFromComponents, days] of [
	[true, 10],
	[false, 365],
]) {
	test(`a repack of goods that expire in 10 days keeps ${days}`, async () => {
		const bulk = await plant.product({ tracking: "batch" });
		await plant.stock(bulk, 5, { lot: "OLD", expiry: inDays(10) });
		const packed = { tracking: "batch", shelfLifeDays: 365, expiryFromComponents };
		const { does, stock } = await orderFor(packed);
		await does("component-uses", { productId: bulk.id, locationId: outputLocationId, qty: 5 });
		await does("complete", { producedQty: 5 });
		assert.equal((await stock())[0].expiry, inDays(days));
	});
}

test("completing short releases the remainder, with its share of the lines and a free number", async () => {
	const part = await plant.product();
	const components = [{ productId: part.id, qtyBase: 200, automatic: false }];
	await plant.order({ number: "SHORT-R1" });
	const plan = { number: "SHORT", plannedQty: 100, dueDate: inDays(2), components };
	const { does } = await orderFor({}, plan);
	await does("complete", { producedQty: 60, remainder: true });
	const [rest] = await plant.list("/production-orders?q=SHORT-R2");
	assert.deepEqual(
		[rest.status, rest.plannedQty, rest.dueDate, rest.components[0].qtyBase],
		["released", 40, inDays(2), 80],
	);
	for (const step of ["accept", "start"])
		await operator.post(`/production-orders/${rest.id}/${step}`);
	await operator.post(`/production-orders/${rest.id}/complete`, {
		producedQty: 40,
		remainder: true,
	});
	assert.equal((await plant.list("/production-orders?q=SHORT")).length, 3);
});

test("a supervisor corrects 3960 to 396 by a linked movement, and the record and the trace follow", async () => {
	const { id, path, product, does, refusal } = await orderFor({
		baseUnit: "kg",
		name: "Blend",
		tracking: "batch",
	});
	const correction = { producedQty: 396, reason: "Keyed a zero too many" };
	assert.equal((await plant.refusal(`${path}/corrections`, correction))[0], 422);
	await does("complete", { producedQty: 3960 });
	assert.equal((await refusal("corrections", correction))[0], 403);
	assert.equal((await plant.refusal(`${path}/corrections`, { producedQty: 396 }))[0], 400);
	const order = await plant.post(`${path}/corrections`, correction);
	assert.deepEqual([order.producedQty, await plant.balance(product)], [396, 396]);
	const moved = await plant.list(`/movements?orderId=${id}`);
	assert.deepEqual(moved.map(({ qtyBase }) => qtyBase).sort(), [-3564, 3960]);
	const [{ madeBy }] = await plant.list(`/lot-trace?lot=${order.lot}`);
	const { lots } = await plant.get(`/recall?lot=${order.lot}`);
	assert.deepEqual([madeBy[0].qtyBase, lots[0].made], [396, 396]);
	assert.equal(
		timelineOf(order, () => product)[1].text,
		"Blend: Corrected from 3960 kg to 396 kg, Keyed a zero too many",
	);
	await plant.post(`${path}/corrections`, { producedQty: 400, reason: "Reweighed" });
	assert.equal(await plant.balance(product), 400);
});

for (const keyed of [3960, 39]) {
	test(`a balance that was already put right stands when ${keyed} is corrected`, async () => {
		const { path, product, does } = await orderFor();
		await does("complete", { producedQty: keyed });
		await plant.stock(product, 396);
		await plant.post(`${path}/corrections`, { producedQty: 396, reason: "Typo" });
		assert.equal(await plant.balance(product), 396);
	});
}

test("a note stays on the order, whatever its state", async () => {
	const { path } = await plant.order();
	const { events } = await operator.post(`${path}/notes`, { text: "Valve 2 drips" });
	assert.deepEqual([events[0].text, events[0].userId], ["Valve 2 drips", operator.userId]);
	assert.equal((await operator.refusal(`${path}/notes`, { text: " " }))[0], 400);
});

test("SQL totals an order's output, scrap and pauses", async () => {
	const worker = await plant.member("operator");
	const at = minutesBeforeNow();
	await worker.post("/registrations", { workCenterId: plant.workCenter.id, at: at(60) });
	const { id, path } = await plant.order();
	for (const [route, minutes, body] of [
		["accept", 59],
		["start", 58],
		["output", 50, { id: "undone-entry", addQty: 4 }],
		["output/undone-entry/reverse", 49],
		["scrap", 45, { qty: 2, reason: "Spilled" }],
		["pause", 40, { reason: "Cleaning" }],
		["complete", 25, { producedQty: 7, outputLocationId }],
	])
		await worker.post(`${path}/${route}`, { at: at(minutes), ...body });
	const rows = await server.db
		.selectFrom("orderEntries")
		.select(({ fn }) => ["list", "reason", fn.sum("qty").as("qty"), fn.sum("pausedMs").as("ms")])
		.where("orderId", "=", id)
		.where("reversedRev", "is", null)
		.groupBy(["list", "reason"])
		.orderBy("list")
		.execute();
	assert.deepEqual(rows.filter(({ qty, ms }) => qty ?? ms).map(Object.values), [
		["events", "Cleaning", null, 15 * 60_000],
		["outputs", null, 7000, null],
		["scraps", "Spilled", 2000, null],
	]);
});
