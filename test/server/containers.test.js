// Work on containers through the API.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, minutesAgo } from "../support/warehouse.js";

const server = await serverForSuite();
const plant = await createPlant(server);
const handler = await plant.member("handler");
const yard = await plant.location();

const route = ({ id }, verb) => `/containers/${id}/${verb}`;

/** A product's balances by the id of their container, or else their location. */
async function spreadOf(product) {
	const lines = await plant.list(`/stock-lines?productId=${product.id}`);
	return Object.fromEntries(
		lines.map((line) => [line.containerId ?? line.locationId, line.qtyBase]),
	);
}

test("Add and Remove move a lot between loose stock and the container, in any unit", async () => {
	const bin = await plant.container();
	const flour = await plant.product({
		baseUnit: "kg",
		tracking: "batch",
		units: [{ code: "sack", factor: 25 }],
	});
	await plant.stock(flour, 60, { lot: "L1", expiry: inDays(9) });
	const added = await handler.post(route(bin, "add"), {
		productId: flour.id,
		qty: 2,
		unitCode: "sack",
	});
	assert.deepEqual(
		added.lines.map(({ lot, expiry, qtyBase }) => [lot, expiry, qtyBase]),
		[["L1", inDays(9), 50]],
	);
	await handler.post(route(bin, "remove"), { productId: flour.id, qty: 0.1 });
	assert.deepEqual(await spreadOf(flour), { [plant.shelf.id]: 10.1, [bin.id]: 49.9 });

	const tooMuch = { productId: flour.id, qty: 11 };
	assert.equal((await handler.refusal(route(bin, "add"), tooMuch))[0], 422);
	assert.equal((await handler.refusal(route(bin, "add"), { ...tooMuch, seenQty: 60 }))[0], 409);
	const movements = await plant.list(`/movements?productId=${flour.id}`);
	assert.deepEqual(
		movements.map(({ type }) => type),
		["adjust", "add", "remove"],
	);
});

test("Remove needs the lot where several match", async () => {
	const bin = await plant.container();
	const flour = await plant.product({ name: "Flour", tracking: "batch" });
	for (const lot of ["L1", "L2"]) await plant.stock(flour, 5, { containerId: bin.id, lot });
	const body = { productId: flour.id, qty: 2 };
	assert.deepEqual(await handler.refusal(route(bin, "remove"), body), [
		422,
		"Flour is here in lots L1, L2. Choose one",
	]);
	const { lines } = await handler.post(route(bin, "remove"), { ...body, lot: "L2" });
	assert.deepEqual(lines.map(({ lot, qtyBase }) => `${lot} ${qtyBase}`).sort(), ["L1 5", "L2 3"]);
});

test("Remove takes the container's own stock first, and then its packages'", async () => {
	const pallet = await plant.container();
	const box = await plant.container({ parentId: pallet.id });
	const bolt = await plant.product();
	for (const { id } of [box, pallet]) await plant.stock(bolt, 5, { containerId: id });
	await handler.post(route(pallet, "remove"), { productId: bolt.id, qty: 7 });
	assert.deepEqual(await spreadOf(bolt), { [plant.shelf.id]: 7, [box.id]: 3 });
});

test("packages follow their pallet, can leave it, and never hold it", async () => {
	const pallet = await plant.container();
	const box = await plant.container({ kind: "package" });
	await handler.post(route(box, "move"), { parentId: pallet.id });
	await handler.post(route(pallet, "move"), { locationId: yard.id });
	assert.equal((await plant.get(`/containers/${box.id}`)).locationId, yard.id);
	for (const { id } of [box, pallet]) {
		assert.match(
			(await handler.refusal(route(pallet, "move"), { parentId: id }))[1],
			/inside itself/,
		);
	}
	assert.equal((await handler.refusal(route(pallet, "move")))[0], 400);
	assert.equal((await handler.post(route(box, "move"), { locationId: yard.id })).parentId, null);
});

test("a removal that syncs after the container has moved leaves the goods where they were put", async () => {
	const bin = await plant.container();
	const bolt = await plant.product();
	await plant.stock(bolt, 5, { containerId: bin.id, at: minutesAgo(10) });
	await handler.post(route(bin, "move"), { locationId: yard.id });
	await handler.post(route(bin, "remove"), { productId: bolt.id, qty: 2, at: minutesAgo(5) });
	assert.deepEqual(await spreadOf(bolt), { [plant.shelf.id]: 2, [bin.id]: 3 });
});

test("a container at no location, another role and another company's place are refused", async () => {
	const stray = await plant.container({ code: "STRAY", locationId: null });
	const body = { productId: (await plant.product()).id, qty: 1 };
	assert.deepEqual(await handler.refusal(route(stray, "add"), body), [
		422,
		"STRAY is at no location. Move it to one first",
	]);
	assert.equal((await (await plant.member("picker")).refusal(route(stray, "add"), body))[0], 403);
	const { shelf } = await createPlant(server);
	assert.equal((await handler.refusal(route(stray, "move"), { locationId: shelf.id }))[0], 404);
});
