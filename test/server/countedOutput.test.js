// Output from before a count that reaches the server only after the count was posted.
import assert from "node:assert/strict";
import { test } from "node:test";
import { openCount } from "../support/counting.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { minutesAgo } from "../support/warehouse.js";

const server = await serverForSuite();

/** The books had 100, and 98 were counted 20 minutes ago. An output of 10 syncs now. */
async function lateOutput(recordedMinutesAgo) {
	const plant = await createPlant(server);
	await plant.post("/registrations", { workCenterId: plant.workCenter.id, at: minutesAgo(90) });
	const bolt = await plant.product();
	await plant.stock(bolt, 100, { at: minutesAgo(60) });
	const { path } = await plant.order({
		productId: bolt.id,
		outputLocationId: plant.shelf.id,
		at: minutesAgo(80),
	});
	for (const step of ["accept", "start"])
		await plant.post(`${path}/${step}`, { at: minutesAgo(70) });
	const count = await openCount(plant, { at: minutesAgo(50) });
	await count.enter(bolt, 98, { at: minutesAgo(20) });
	await count.post();
	await plant.post(`${path}/output`, { addQty: 10, at: minutesAgo(recordedMinutesAgo) });
	return { plant, bolt, complete: `${path}/complete` };
}

for (const [reading, producedQty, balance] of [
	["counted", 10, 98],
	["counted", 15, 103],
	["uncounted", 10, 108],
]) {
	test(`Complete with ${producedQty} asks, and "${reading}" leaves ${balance}`, async () => {
		const { plant, bolt, complete } = await lateOutput(30);
		assert.equal((await plant.refusal(complete, { producedQty }))[0], 409);
		assert.equal(await plant.balance(bolt), 98);
		const [{ id, readings }] = await plant.list("/refused-actions?status=open");
		assert.deepEqual(Object.keys(readings), ["counted", "uncounted"]);
		const { done } = await plant.post("/refused-actions/settle", {
			ids: [id],
			decision: "book",
			readings: { [id]: reading },
		});
		assert.deepEqual([done, await plant.balance(bolt)], [[id], balance]);
	});
}

test("output from after the count is stored on top of it, with no question", async () => {
	const { plant, bolt, complete } = await lateOutput(10);
	await plant.post(complete, { producedQty: 10 });
	assert.equal(await plant.balance(bolt), 108);
});
