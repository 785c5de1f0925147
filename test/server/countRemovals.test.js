// Removing count entries that are not the counter's to remove, or that have not arrived yet.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { openCount } from "../support/counting.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

async function hundredBolts() {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	await plant.stock(bolt, 100);
	const counter = await plant.member("counter");
	return { plant, bolt, counter, count: await openCount(plant, { by: counter }) };
}

test("only a supervisor takes back a request for a recount", async () => {
	const { plant, bolt, counter, count } = await hundredBolts();
	await count.enter(bolt, 60);
	const lines = [{ productId: bolt.id, locationId: plant.shelf.id }];
	await plant.post(`${count.path}/recounts`, { lines });
	const remove = `${count.path}/entries/${(await count.lineOf(bolt)).sentBack.id}/remove`;
	assert.equal((await counter.refusal(remove, {}))[0], 403);
	assert.equal((await count.tryPost()).status, 409);
	await plant.post(remove, {});
	assert.equal((await count.lineOf(bolt)).countedQty, 60);
});

test("a removal that arrives before its entry is listed, and Book removes the entry", async () => {
	const { plant, bolt, counter, count } = await hundredBolts();
	const id = randomUUID();
	assert.equal((await counter.refusal(`${count.path}/entries/${id}/remove`, {}))[0], 404);
	await count.enter(bolt, 5, { id });
	await count.post();
	const ids = (await plant.list("/refused-actions?status=open")).map((item) => item.id);
	await plant.post("/refused-actions/settle", { ids, decision: "book" });
	assert.equal(await plant.balance(bolt), 100);
});
