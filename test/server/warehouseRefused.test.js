// Warehouse work that meets a changed record is listed, and Book puts what happened in the books.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, pickOrderOf, receiptOf } from "../support/warehouse.js";

const server = await serverForSuite();

async function warehouse() {
	const plant = await createPlant(server);
	const worker = await plant.member("picker", "handler");
	const far = await plant.location({ code: "B-01" });
	const bolt = await plant.product({ name: "Bolt" });
	const flour = await plant.product({ name: "Flour", baseUnit: "kg", tracking: "batch" });
	const open = () => plant.list("/refused-actions?status=open");
	return {
		...{ plant, worker, far, bolt, flour, open },
		here: { locationId: plant.shelf.id },
		async bookAll(reading) {
			const ids = (await open()).map(({ id }) => id);
			const { done, skipped } = await plant.post("/refused-actions/settle", {
				ids,
				decision: "book",
				readings: Object.fromEntries(ids.map((id) => [id, reading])),
			});
			assert.deepEqual([done.length > 0, skipped], [true, []]);
		},
		/** A product's balances by the id of their container, or else their location. */
		async spreadOf(product) {
			const lines = await plant.list(`/stock-lines?productId=${product.id}`);
			return Object.fromEntries(
				lines.map((line) => [line.containerId ?? line.locationId, line.qtyBase]),
			);
		},
	};
}

test("a pick whose line was removed is listed with its product, and comes back on the order", async () => {
	const { plant, worker, bolt, flour, here, open, bookAll } = await warehouse();
	await plant.stock(bolt, 10);
	const order = await pickOrderOf(plant, [
		[bolt, 5],
		[flour, 1],
	]);
	await plant.patch(order.path, { lines: [order.lines[1]] });
	assert.deepEqual(await worker.refusal(`${order.lines[0].path}/pick`, { ...here, qty: 3 }), [
		404,
		`This line was removed from ${order.number}`,
	]);
	const [item] = await open();
	assert.deepEqual(
		[item.action, item.productId],
		[`Pick 3 pcs Bolt from A-01 for ${order.number}`, bolt.id],
	);

	await bookAll();
	assert.equal(await plant.balance(bolt), 7);
	const line = (await plant.get(order.path)).lines.find(({ id }) => id === order.lines[0].id);
	assert.deepEqual([line.qtyBase, line.pickedQty, line.picks[0].userId], [3, 3, worker.userId]);
});

test("a pick and a store whose documents were lost are listed with their products, and booked", async () => {
	const { plant, worker, bolt, flour, here, open, bookAll } = await warehouse();
	await plant.stock(bolt, 10);
	const lost = `${randomUUID()}/lines/${randomUUID()}`;
	const lineId = randomUUID();
	const came = (qtyBase) => ({ productId: flour.id, qtyBase, lot: "L1" });
	for (const [path, body] of [
		[`/pick-orders/${lost}/pick`, { productId: bolt.id, qty: 4 }],
		[`/receipts/${lost}/store`, came(2)],
		[`/receipts/${randomUUID()}/store`, { lineIds: [lineId], confirmed: { [lineId]: came(5) } }],
	]) {
		assert.equal((await worker.refusal(path, { ...here, ...body }))[0], 404);
	}
	assert.deepEqual((await open()).map(({ action, productId }) => [action, productId]).sort(), [
		["Pick 4 pcs Bolt from A-01 for an unknown record", bolt.id],
		["Store 1 line of an unknown record at A-01", flour.id],
		["Store 2 kg Flour, lot L1 of an unknown record at A-01", flour.id],
	]);
	await bookAll();
	assert.deepEqual([await plant.balance(bolt), await plant.balance(flour)], [6, 7]);
});

test("Book takes out what was picked beyond a line, on a closed one, or for an archived order", async () => {
	const { plant, worker, far, bolt, here, bookAll, spreadOf } = await warehouse();
	await plant.stock(bolt, 50);
	await plant.stock(bolt, 1, { locationId: far.id });
	const order = await pickOrderOf(plant, [
		[bolt, 5],
		[bolt, 6],
		[bolt, 7, here],
	]);
	const [full, closed, placed] = order.lines.map(({ path }) => path);
	const withdrawn = await pickOrderOf(plant, [[bolt, 9]]);
	await worker.post(`${full}/pick`, { ...here, qty: 4 });
	await worker.post(`${closed}/close`);
	await plant.patch(withdrawn.path, { archived: true });
	for (const [path, body] of [
		[full, { ...here, qty: 5 }],
		[closed, { ...here, qty: 2 }],
		[placed, { locationId: far.id, qty: 3 }],
		[withdrawn.lines[0].path, { ...here, qty: 9 }],
	]) {
		assert.equal((await worker.refusal(`${path}/pick`, body))[0], 422);
	}

	await bookAll();
	assert.deepEqual(await spreadOf(bolt), { [plant.shelf.id]: 30 });
	const { lines } = await plant.patch(order.path, {
		lines: order.lines.map(({ id, productId, qtyBase }) => ({ id, productId, qtyBase })),
	});
	const byPosition = lines.sort((a, b) => a.position - b.position);
	assert.deepEqual(
		byPosition.map(({ pickedQty }) => pickedQty),
		[9, 2, 3],
	);
});

test("closing a line that a colleague has closed is no failure", async () => {
	const { plant, worker, bolt } = await warehouse();
	const close = `${(await pickOrderOf(plant, [[bolt, 5]])).lines[0].path}/close`;
	await plant.post(close);
	assert.equal((await worker.send("POST", close, {})).body.moot, true);
});

test("a store books what the handler confirmed, whatever its line says by then", async () => {
	const { plant, worker, bolt, flour, here } = await warehouse();
	const receipt = await receiptOf(plant, [
		[flour, 10, { lot: "X" }],
		[flour, 20, { lot: "X" }],
	]);
	const [single, bulk] = receipt.lines;
	const edited = { qtyBase: 100, lot: "Y", expiry: inDays(5) };
	await plant.patch(receipt.path, { lines: receipt.lines.map((line) => ({ ...line, ...edited })) });

	const came = (qtyBase) => ({ productId: flour.id, qtyBase, lot: "X" });
	assert.deepEqual(await plant.refusal(`${single.path}/store`, { ...here, productId: bolt.id }), [
		409,
		"This is for Flour, not Bolt",
	]);
	await worker.post(`${single.path}/store`, { ...here, ...came(10) });
	await worker.post(`${receipt.path}/store`, {
		...here,
		lineIds: [bulk.id],
		confirmed: { [bulk.id]: came(20) },
	});

	const stock = await plant.list(`/stock-lines?productId=${flour.id}`);
	assert.deepEqual(
		stock.map(({ lot, qtyBase, expiry }) => [lot, qtyBase, expiry]),
		[["X", 30, null]],
	);
	const { lines } = await plant.get(receipt.path);
	assert.deepEqual(
		lines.map(({ qtyBase, lot, storedQty, storedLot }) => [qtyBase, lot, storedQty, storedLot]),
		[
			[100, "Y", 10, "X"],
			[100, "Y", 20, "X"],
		],
	);
});

test("each line that a bulk store skipped is listed, and can be booked", async () => {
	const { plant, worker, far, bolt, here, open, bookAll, spreadOf } = await warehouse();
	const receipt = await receiptOf(
		plant,
		[1, 2, 4, 8].map((qty) => [bolt, qty]),
	);
	const [kept, retargeted, stored] = receipt.lines;
	await plant.post(`${stored.path}/store`, here);
	await plant.patch(receipt.path, {
		lines: [kept, { ...retargeted, targetLocationId: far.id, qtyBase: 99 }, stored],
	});
	const confirmed = Object.fromEntries(
		receipt.lines.map(({ id, productId, qtyBase }) => [id, { productId, qtyBase }]),
	);
	const { done } = await worker.post(`${receipt.path}/store`, {
		...here,
		lineIds: Object.keys(confirmed),
		confirmed,
	});
	assert.deepEqual(done, [kept.id]);
	assert.deepEqual(
		(await open()).map(({ action, code }) => `${action.split(" of ")[0]}: ${code}`).sort(),
		[
			"Store 2 pcs Bolt: off_target",
			"Store 4 pcs Bolt: already_stored",
			"Store 8 pcs Bolt: line_removed",
		],
	);

	await bookAll("add");
	assert.deepEqual(await spreadOf(bolt), { [plant.shelf.id]: 19 });
	const { status, lines } = await plant.get(receipt.path);
	assert.equal(status, "stored");
	assert.deepEqual(
		lines
			.filter(({ unplanned }) => unplanned)
			.map(({ storedQty }) => storedQty)
			.sort(),
		[4, 8],
	);
});

for (const [verb, sign] of [
	["add", 1],
	["remove", -1],
]) {
	test(`to ${verb} at a container that someone has moved is a conflict, booked where the handler stood`, async () => {
		const { plant, worker, far, bolt, here, bookAll, spreadOf } = await warehouse();
		const bin = await plant.container({ code: "BIN" });
		for (const place of [here, { locationId: far.id }, { containerId: bin.id }])
			await plant.stock(bolt, 10, place);
		await plant.post(`/containers/${bin.id}/move`, { locationId: far.id });
		const body = { ...here, productId: bolt.id, qty: 6, seenQty: 10 };
		assert.deepEqual(await worker.refusal(`/containers/${bin.id}/${verb}`, body), [
			409,
			"BIN was moved: it is at B-01, not A-01",
		]);
		await bookAll();
		assert.deepEqual(await spreadOf(bolt), {
			[plant.shelf.id]: 10 - 6 * sign,
			[far.id]: 10,
			[bin.id]: 10 + 6 * sign,
		});
	});
}

test("a serial that was found elsewhere since is booked once its place is set right", async () => {
	const { plant, worker, far, here, open, bookAll, spreadOf } = await warehouse();
	const motor = await plant.product({ tracking: "serial" });
	const bin = await plant.container();
	const serial = "S1";
	await plant.stock(motor, 1, { serial });
	await plant.post(`/containers/${bin.id}/move`, { locationId: far.id });
	const body = { ...here, productId: motor.id, serial, qty: 1 };
	await worker.refusal(`/containers/${bin.id}/add`, body);
	await plant.stock(motor, 0, { serial });
	await plant.stock(motor, 1, { serial, locationId: far.id });

	const ids = (await open()).map(({ id }) => id);
	const { skipped } = await plant.post("/refused-actions/settle", { ids, decision: "book" });
	assert.deepEqual(
		skipped.map(({ message }) => message),
		["Serial S1 is already in stock"],
	);
	await plant.stock(motor, 0, { serial, containerId: bin.id });
	await bookAll();
	assert.deepEqual(await spreadOf(motor), { [far.id]: 1 });
});

for (const [reading, balance] of [
	["same", 10],
	["add", 20],
]) {
	test(`Book asks about a store whose line was stored again, and "${reading}" leaves ${balance}`, async () => {
		const { plant, worker, far, bolt, here, open, bookAll } = await warehouse();
		const receipt = await receiptOf(plant, [[bolt, 10]]);
		const [line] = receipt.lines;
		await plant.patch(receipt.path, { lines: [{ ...line, targetLocationId: far.id }] });
		await worker.refusal(`${line.path}/store`, here);
		await worker.post(`${line.path}/store`, { locationId: far.id });

		const ids = (await open()).map(({ id }) => id);
		const { skipped } = await plant.post("/refused-actions/settle", { ids, decision: "book" });
		assert.deepEqual(Object.keys(skipped[0].readings), ["same", "add"]);
		assert.equal(await plant.balance(bolt), 10);
		await bookAll(reading);
		assert.deepEqual([await plant.balance(bolt), await open()], [balance, []]);
	});
}
