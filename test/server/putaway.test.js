// Receipts through the API.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, receiptOf } from "../support/warehouse.js";

const plant = await createPlant(await serverForSuite());
const handler = await plant.member("handler");
const onTarget = { locationId: plant.shelf.id };
const elsewhere = { locationId: (await plant.location({ code: "B-01" })).id };

test("received goods enter stock when they are stored, and only once", async () => {
	const flour = await plant.product({ name: "Flour", baseUnit: "kg", tracking: "batch" });
	const { lines } = await receiptOf(plant, [[flour, 12.5, { lot: "L1", expiry: inDays(30) }]]);
	const store = `${lines[0].path}/store`;
	assert.equal(await plant.balance(flour), 0);
	assert.equal((await handler.post(store, onTarget)).status, "stored");
	assert.deepEqual(await handler.refusal(store, onTarget), [
		422,
		"Flour, lot L1 is already stored",
	]);
	const stock = await plant.list(`/stock-lines?productId=${flour.id}`);
	assert.deepEqual(
		stock.map(({ lot, expiry, qtyBase }) => [lot, expiry, qtyBase]),
		[["L1", inDays(30), 12.5]],
	);
});

test("a delivery can bring a lot's expiry forward, and never puts it off", async () => {
	const milk = await plant.product({ tracking: "batch" });
	await plant.stock(milk, 1, { ...elsewhere, lot: "L1", expiry: inDays(3) });
	for (const [stated, kept] of [
		[90, 3],
		[2, 2],
	]) {
		const { lines } = await receiptOf(plant, [[milk, 1, { lot: "L1", expiry: inDays(stated) }]]);
		await handler.post(`${lines[0].path}/store`, onTarget);
		const stock = await plant.list(`/stock-lines?productId=${milk.id}`);
		assert.deepEqual(
			stock.map(({ expiry }) => expiry),
			[inDays(kept), inDays(kept)],
		);
	}
});

test("only a supervisor stores away from the target", async () => {
	const store = `${(await receiptOf(plant, [[await plant.product(), 4]])).lines[0].path}/store`;
	assert.deepEqual(await handler.refusal(store, elsewhere), [
		403,
		"The target is A-01. Only a supervisor can store at B-01",
	]);
	assert.equal((await (await plant.member("operator")).refusal(store, onTarget))[0], 403);
	assert.equal(
		(await plant.post(store, elsewhere)).lines[0].storedLocationId,
		elsewhere.locationId,
	);
});

test("a bulk store skips what it cannot store, each line with its reason", async () => {
	const bolt = await plant.product();
	const motor = await plant.product({ tracking: "serial" });
	await plant.stock(motor, 1, { serial: "S1", ...elsewhere });
	const { path, lines } = await receiptOf(plant, [
		[bolt, 1],
		[bolt, 2],
		[bolt, 4, { targetLocationId: elsewhere.locationId }],
		[motor, 1, { serial: "s1" }],
	]);
	await handler.post(`${lines[1].path}/store`, onTarget);
	const lineIds = [...lines.map(({ id }) => id), lines[0].id, "unknown"];
	const { done, skipped } = await handler.post(`${path}/store`, { lineIds, ...onTarget });
	assert.deepEqual(done, [lines[0].id]);
	assert.deepEqual(
		skipped.map(({ code }) => code),
		["already_stored", "off_target", "serial_in_stock", "not_found"],
	);
	assert.deepEqual([await plant.balance(bolt), await plant.balance(motor)], [3, 1]);
});

test("a line that could never be stored is refused when the receipt is written", async () => {
	const [bolt, flour, motor] = await Promise.all(
		["none", "batch", "serial"].map((tracking) => plant.product({ tracking })),
	);
	await assert.rejects(receiptOf(plant, []), /400/);
	await assert.rejects(receiptOf(plant, [[flour, 1]]), /needs a lot/);
	await assert.rejects(receiptOf(plant, [[bolt, 1, { expiry: inDays(1) }]]), /belongs to a lot/);
	await assert.rejects(receiptOf(plant, [[motor, 2, { serial: "S1" }]]), /quantity 1/);
	await assert.rejects(
		receiptOf(
			plant,
			["S1", "s1"].map((serial) => [motor, 1, { serial }]),
		),
		/listed twice/,
	);
});

test("an edit changes pending lines, and never a stored one", async () => {
	const bolt = await plant.product();
	const { path, lines } = await receiptOf(plant, [
		[bolt, 1],
		[bolt, 2],
	]);
	const [pending, stored] = lines;
	await handler.post(`${stored.path}/store`, onTarget);
	await assert.rejects(plant.patch(path, { lines: [pending] }), /422 .* already stored/);
	await assert.rejects(plant.patch(path, { lines: [{ ...stored, qtyBase: 3 }] }), /already stored/);

	const withoutIds = [stored, { ...pending, qtyBase: 7 }].map(({ id, ...line }) => line);
	const edited = await plant.patch(path, { lines: withoutIds });
	assert.deepEqual(
		edited.lines.map(({ id, status, qtyBase }) => [id, status, qtyBase]),
		[
			[stored.id, "stored", 2],
			[pending.id, "pending", 7],
		],
	);
	assert.equal((await plant.patch(path, { lines: [stored] })).status, "stored");
});
