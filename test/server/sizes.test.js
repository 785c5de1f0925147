// How much the embedded database grows with work on the floor.
import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { LIMITS } from "../../rules/limits.js";
import { openCount } from "../support/counting.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { pickOrderOf, receiptOf } from "../support/warehouse.js";

const server = await serverForSuite({ storage: {} });
const plant = await createPlant(server);
const operator = await plant.operator();
const locationId = plant.shelf.id;

/** In bytes, indexes included. `measure` is "pgsize" for whole pages, or "payload" for what is on them. */
async function growthBy(work, measure) {
	const size = async () =>
		(await sql`select sum(${sql.ref(measure)}) as bytes from dbstat`.execute(server.db)).rows[0]
			.bytes;
	const before = await size();
	await work();
	return (await size()) - before;
}

async function stocked(fields, place) {
	const product = await plant.product(fields);
	await plant.stock(product, 10_000, place);
	return product;
}

test("a deduction takes under 1,260 bytes of the file", async () => {
	const part = await stocked();
	const order = await plant.runningOrder(operator);
	const deduct = async (times) => {
		for (let i = 0; i < times; i++) {
			const body = { productId: part.id, locationId, qty: 1 };
			await operator.post(`${order.path}/component-uses`, body);
		}
	};
	const each = (await growthBy(() => deduct(400), "pgsize")) / 400;
	assert.ok(each > 500 && each < 1260, `${each} bytes`);
});

test("no single action stores 10 KB, however long its record and its answer are", async () => {
	const part = await stocked();
	const productId = part.id;
	const lines = Array(LIMITS.bulkRecords).fill([part, 1]);
	const pickOrder = await pickOrderOf(plant, lines);
	const receipt = await receiptOf(plant, lines);
	const components = Array(200).fill({ productId, qtyBase: 1 });
	const order = await plant.runningOrder(operator, { components });
	const bin = await plant.container({ locationId: (await plant.location()).id });
	const flour = await plant.product({ tracking: "batch" });
	for (let i = 0; i < 60; i++) await plant.stock(flour, 2, { containerId: bin.id, lot: `L${i}` });
	const count = await openCount(plant);
	for (let i = 0; i < 60; i++) await count.add(part, 1);

	const actions = [
		[`${pickOrder.lines[0].path}/pick`, { locationId, qty: 1 }],
		[`${receipt.lines[0].path}/store`, { locationId }],
		[`${order.path}/component-uses`, { productId, locationId, qty: 1 }],
		[`${order.path}/pause`, {}],
		[`/containers/${bin.id}/remove`, { productId: flour.id, lot: "L1", qty: 1 }],
		[`${count.path}/entries`, { mode: "add", productId, locationId, qty: 1 }],
	];
	for (const [index, [path, fields]] of actions.entries()) {
		const body = { clientOpId: `long-answer-${index}`, ...fields };
		let answer;
		const bytes = await growthBy(async () => (answer = await plant.post(path, body)), "payload");
		assert.ok(JSON.stringify(answer).length > 10_000, `${path} has a short answer`);
		assert.ok(bytes < 10_000, `${path} stored ${bytes} bytes`);
		assert.deepEqual(await plant.post(path, body), answer);
	}
});
