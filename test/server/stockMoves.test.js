// Moving loose stock, and the age that stock keeps wherever it goes.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, minutesAgo, pickOrderOf } from "../support/warehouse.js";

const plant = await createPlant(await serverForSuite());
const handler = await plant.member("handler");
const far = await plant.location({ code: "B-01", sequence: 9 });
const across = { locationId: plant.shelf.id, toLocationId: far.id };

test("a move keeps its lot, its expiry and its age, in any unit", async () => {
	const flour = await plant.product({
		baseUnit: "kg",
		tracking: "batch",
		units: [{ code: "sack", factor: 25 }],
	});
	const at = minutesAgo(600);
	await plant.stock(flour, 60, { lot: "L1", expiry: inDays(9), at });
	await handler.post("/stock-moves", {
		...across,
		productId: flour.id,
		lot: "l1",
		qty: 2,
		unitCode: "sack",
	});

	const lines = await plant.list(`/stock-lines?productId=${flour.id}`);
	assert.deepEqual(
		lines.map(({ locationId, qtyBase, lot, expiry, receivedAt }) => [
			locationId,
			qtyBase,
			lot,
			expiry,
			receivedAt,
		]),
		[
			[plant.shelf.id, 10, "L1", inDays(9), at],
			[far.id, 50, "L1", inDays(9), at],
		],
	);
	const [movement] = await plant.list(`/movements?productId=${flour.id}&type=move`);
	assert.deepEqual(
		[movement.fromRef, movement.toRef, movement.qtyBase],
		[plant.shelf.id, far.id, 50],
	);
});

test("a move takes no more than lies loose, and Book finds what is missing", async () => {
	const bolt = await plant.product({ name: "Bolt" });
	await plant.stock(bolt, 4);
	await plant.stock(bolt, 9, { containerId: (await plant.container()).id });
	const body = { ...across, productId: bolt.id, qty: 5 };
	assert.deepEqual(await handler.refusal("/stock-moves", { ...body, seenQty: 5 }), [
		409,
		"Stock changed. Bolt: 4 pcs here, 5 pcs needed",
	]);
	const [{ id, action }] = await plant.list("/refused-actions");
	assert.equal(action, "Move 5 pcs Bolt from A-01 to B-01");
	await plant.post("/refused-actions/settle", { ids: [id], decision: "book" });
	assert.equal(
		(await plant.list(`/stock-lines?productId=${bolt.id}&locationId=${far.id}`))[0].qtyBase,
		5,
	);

	const back = { ...body, locationId: far.id, qty: 1 };
	assert.deepEqual(await handler.refusal("/stock-moves", back), [
		422,
		"It lies there already. Scan where it goes",
	]);
});

for (const tracking of ["none", "serial"]) {
	for (const verb of ["packed", "moved"]) {
		test(`FIFO still takes the oldest stock first once it is ${verb} (tracking: ${tracking})`, async () => {
			const product = await plant.product({ tracking });
			const [old, young] = tracking === "serial" ? ["S9", "S1"] : [];
			const bin = await plant.container();
			await plant.stock(product, 1, { serial: old, at: minutesAgo(600) });
			await plant.stock(product, 1, {
				serial: young,
				locationId: (await plant.location({ sequence: 0 })).id,
				at: minutesAgo(60),
			});
			const goods = { productId: product.id, serial: old, qty: 1 };
			if (verb === "packed") await handler.post(`/containers/${bin.id}/add`, goods);
			else await handler.post("/stock-moves", { ...across, ...goods });

			const { path } = await pickOrderOf(plant, [[product, 1]]);
			const [{ locationId, containerId }] = (await plant.get(`${path}?rule=fifo`)).lines;
			assert.equal(containerId ?? locationId, verb === "packed" ? bin.id : far.id);
		});
	}
}
