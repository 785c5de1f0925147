// Picking orders through the API.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, minutesAgo, pickOrderOf } from "../support/warehouse.js";

const server = await serverForSuite();
const plant = await createPlant(server);
const picker = await plant.member("picker");
const far = await plant.location({ code: "B-01", zone: "B", sequence: 9 });
const here = { locationId: plant.shelf.id };

/** An order of one line, for a product with these `[quantity, fields]` in stock. */
async function oneLine(fields, stock, qtyBase, lineFields) {
	const product = await plant.product(fields);
	for (const [qty, more] of stock) await plant.stock(product, qty, { at: minutesAgo(60), ...more });
	const order = await pickOrderOf(plant, [[product, qtyBase, lineFields]]);
	const [line] = order.lines;
	return { product, order, line, pick: `${line.path}/pick` };
}

const BOLT = { name: "Bolt" };
const FLOUR = { name: "Flour", baseUnit: "kg", tracking: "batch" };
const MOTOR = { name: "Motor", tracking: "serial" };
const TWO_LOTS = [
	[3, { lot: "L1" }],
	[10, { lot: "L2" }],
];
const TWO_SERIALS = [
	[1, { serial: "S1" }],
	[1, { serial: "S2" }],
];

test("FEFO suggests the lot that expires today, FIFO the oldest, and neither an expired one", async () => {
	const lots = [
		["gone", -1, 30],
		["week", 7, 20],
		["today", 0, 10],
	];
	const stock = lots.map(([lot, days, age]) => [
		5,
		{ lot, expiry: inDays(days), at: minutesAgo(age) },
	]);
	const { order, pick } = await oneLine(FLOUR, stock, 2);
	const suggested = async (query) => (await picker.get(order.path + query)).lines[0].suggestedLot;
	assert.deepEqual([await suggested(""), await suggested("?rule=fifo")], ["today", "week"]);

	const expired = { ...here, lot: "gone", qty: 1 };
	assert.match((await picker.refusal(pick, expired))[1], /Only a supervisor can use it/);
	assert.equal((await plant.post(pick, expired)).lines[0].pickedLot, "gone");
});

test("lines come along the route, a container's at its location, and a zone keeps those with no stock", async () => {
	const near = await plant.product();
	const boxed = await plant.product();
	const absent = await plant.product();
	const bin = await plant.container({ locationId: far.id });
	await plant.stock(near, 5);
	await plant.stock(boxed, 5, { containerId: bin.id });
	const { path } = await pickOrderOf(plant, [
		[absent, 1],
		[boxed, 1],
		[near, 1],
	]);
	const stops = async (query) =>
		(await picker.get(path + query)).lines.map((line) => [line.locationId, line.containerId]);
	assert.deepEqual(await stops(""), [
		[plant.shelf.id, null],
		[far.id, bin.id],
		[null, null],
	]);
	assert.deepEqual(await stops("?zone=b"), [
		[far.id, bin.id],
		[null, null],
	]);
});

test("partial picks keep each lot, record a substitution, and never pass the line's quantity", async () => {
	const { product, pick } = await oneLine(FLOUR, TWO_LOTS, 5);
	assert.equal(
		(await picker.refusal(pick, { ...here, qty: 1 }))[1],
		"Flour is here in lots L1, L2. Choose one",
	);
	assert.equal((await picker.post(pick, { ...here, lot: "l1", qty: 2 })).status, "in_progress");
	const rest = { ...here, lot: "L2", qty: 3 };
	assert.deepEqual(await picker.refusal(pick, { ...rest, qty: 3.001 }), [
		422,
		"Only 3 kg of Flour left to pick",
	]);

	const { status, lines } = await picker.post(pick, rest);
	assert.deepEqual([status, lines[0].suggestedLot, lines[0].pickedLot], ["done", "L1", "L2"]);
	assert.deepEqual(await picker.refusal(pick, rest), [422, "Flour is already picked in full"]);
	const movements = await plant.list(`/movements?type=pick&productId=${product.id}`);
	assert.deepEqual(
		movements.map(({ lot, qtyBase, note }) => [lot, qtyBase, note]),
		[
			["L1", 2, null],
			["L2", 3, "Replaces lot L1"],
		],
	);
});

test("too little of a lot is a mistake, or a conflict when the picker saw enough", async () => {
	const { product, pick } = await oneLine(FLOUR, TWO_LOTS, 5);
	const body = { ...here, lot: "L1", qty: 5 };
	assert.deepEqual(await picker.refusal(pick, body), [
		422,
		"Not enough stock. Flour, lot L1: 3 kg here, 5 kg needed",
	]);
	assert.equal((await picker.refusal(pick, { ...body, seenQty: 5 }))[0], 409);
	assert.equal((await picker.refusal(pick, { ...body, qty: 0 }))[0], 422);
	assert.equal(await plant.balance(product), 13);
});

test("a pick in parts books all of them or none", async () => {
	const { product, line } = await oneLine(FLOUR, TWO_LOTS, 6);
	const partsOf = (...lots) => ({ parts: lots.map((lot) => ({ ...here, lot, qty: 3 })) });
	assert.equal((await picker.refusal(`${line.path}/pick-parts`, partsOf("L1", "L1")))[0], 422);
	assert.equal(await plant.balance(product), 13);
	assert.equal((await picker.post(`${line.path}/pick-parts`, partsOf("L1", "L2"))).status, "done");
	assert.equal(await plant.balance(product), 7);
});

test("a serial is picked once, on this order or on any other", async () => {
	const { product, pick } = await oneLine(MOTOR, TWO_SERIALS, 2);
	const other = await pickOrderOf(plant, [[product, 1]]);
	const body = { ...here, serial: "S2", qty: 1 };
	assert.equal(
		(await picker.refusal(pick, { ...body, qty: 2 }))[1],
		"A serial always has quantity 1",
	);
	assert.equal((await picker.post(pick, body)).lines[0].pickedSerial, "S2");
	assert.deepEqual(await picker.refusal(pick, body), [422, "Serial S2 is already picked"]);
	assert.match((await picker.refusal(`${other.lines[0].path}/pick`, body))[1], /serial S2: 0 pcs/);
	assert.equal(await plant.balance(product), 1);
});

test("a line that names its location is picked nowhere else", async () => {
	const there = { locationId: far.id };
	const { pick } = await oneLine(BOLT, [[5], [5, there]], 2, here);
	assert.deepEqual(await picker.refusal(pick, { ...there, qty: 2 }), [
		422,
		"Wrong location: B-01. Go to A-01",
	]);
});

test("a container is picked from where it stood at that moment", async () => {
	const bin = await plant.container({ code: "ROAMER" });
	const { pick } = await oneLine(BOLT, [[5, { containerId: bin.id }]], 2);
	await plant.post(`/containers/${bin.id}/move`, { locationId: far.id });
	const body = { ...here, containerId: bin.id, qty: 2 };
	assert.deepEqual(await picker.refusal(pick, body), [422, "ROAMER is not at A-01"]);
	assert.equal((await picker.post(pick, { ...body, at: minutesAgo(5) })).status, "done");
});

test("a line closed short takes no new pick, but books one that was made before", async () => {
	const { product, line, pick } = await oneLine(BOLT, [[9]], 5);
	const closed = await picker.post(`${line.path}/close`, here);
	assert.deepEqual([closed.status, closed.lines[0].locationId], ["done", plant.shelf.id]);
	assert.deepEqual(await picker.refusal(pick, { ...here, qty: 1 }), [
		422,
		"The line of Bolt was closed short",
	]);
	await picker.post(pick, { ...here, qty: 1, at: minutesAgo(5) });
	assert.equal(await plant.balance(product), 8);
});

test("pickers who race for one line take no more than it asks for", async () => {
	const { product, pick } = await oneLine(BOLT, [[50]], 3);
	await Promise.all(
		Array.from({ length: 8 }, () => picker.send("POST", pick, { ...here, qty: 1 })),
	);
	assert.equal(await plant.balance(product), 47);
});

test("an edit keeps what was picked, with or without the lines' ids", async () => {
	const { product, order, line, pick } = await oneLine(BOLT, [[9]], 2);
	await picker.post(pick, { ...here, qty: 2 });
	const kept = { productId: product.id, qtyBase: 4 };
	const added = { productId: (await plant.product()).id, qtyBase: 1 };
	for (const lines of [[added], [{ ...kept, qtyBase: 1 }], [{ ...added, id: line.id }]]) {
		const { status, body } = await plant.send("PATCH", order.path, { lines });
		assert.deepEqual([status, body.code], [422, "picked_line_fixed"]);
	}
	for (const id of [line.id, undefined]) {
		const { status, lines } = await plant.patch(order.path, { lines: [added, { ...kept, id }] });
		assert.deepEqual([status, lines[0].id, lines[0].pickedQty], ["in_progress", line.id, 2]);
	}
});

test("an order is closed to other roles and companies, and to all once it is archived", async () => {
	const { order, pick } = await oneLine(BOLT, [[9]], 2);
	const body = { ...here, qty: 1 };
	assert.equal((await (await plant.member("handler")).refusal(pick, body))[0], 403);
	assert.equal((await (await createPlant(server)).refusal(pick, body))[0], 404);
	await plant.patch(order.path, { archived: true });
	assert.deepEqual(await picker.refusal(pick, body), [422, `${order.number} is archived`]);
});
