// The list of orders in each of its orders, page by page.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, minutesAgo } from "../support/warehouse.js";

const plant = await createPlant(await serverForSuite());
const lineTen = await plant.post("/work-centers", { code: "WC-10", name: "Ten" });
const lineTwo = await plant.post("/work-centers", { code: "WC-2", name: "Two" });
const apple = await plant.product({ name: "apple" });
const banana = await plant.product({ name: "Banana" });

const daysAgo = (days) => minutesAgo(days * 24 * 60);
const plan = (number, product, workCenter, plannedQty, dueDate) =>
	plant.order({
		number,
		productId: product.id,
		workCenterId: workCenter.id,
		plannedQty,
		dueDate,
		at: daysAgo(6),
	});

await plan("R-10", apple, lineTen, 1_000_000_000, inDays(-3));
await plan("R-2", banana, lineTwo, 9, inDays(2));
await plan("R-1", banana, lineTen, 9, null);
// Due five days ago, and completed one day late.
const { path } = await plan("R-3", apple, lineTwo, 10, inDays(-5));
await plant.post("/registrations", { workCenterId: lineTwo.id, at: daysAgo(5) });
for (const step of ["accept", "start"]) await plant.post(`${path}/${step}`, { at: daysAgo(4.5) });
const output = { producedQty: 8, outputLocationId: plant.shelf.id };
await plant.post(`${path}/complete`, { ...output, at: daysAgo(4) });

async function numbers(query) {
	const listed = [];
	for (let cursor = ""; cursor !== null;) {
		const page = await plant.get(`/production-orders?${query}&limit=1&cursor=${cursor}`);
		listed.push(...page.items.map(({ number }) => number));
		cursor = page.nextCursor;
	}
	return listed;
}

for (const [sort, order] of Object.entries({
	number: ["R-1", "R-2", "R-3", "R-10"],
	product: ["R-3", "R-10", "R-1", "R-2"],
	workCenter: ["R-2", "R-3", "R-1", "R-10"],
	plannedQty: ["R-1", "R-2", "R-3", "R-10"],
	producedQty: ["R-1", "R-2", "R-10", "R-3"],
	dueDate: ["R-3", "R-10", "R-2", "R-1"],
	lateness: ["R-1", "R-2", "R-3", "R-10"],
	status: ["R-1", "R-2", "R-10", "R-3"],
})) {
	test(`orders sort by ${sort}, both ways`, async () => {
		assert.deepEqual(await numbers(`sort=${sort}`), order);
		assert.deepEqual(await numbers(`sort=${sort}&descending=true`), order.toReversed());
		assert.deepEqual(
			await numbers(`sort=${sort}&status=released`),
			order.filter((number) => number !== "R-3"),
		);
	});
}

test("the cursor of another order is refused", async () => {
	const { nextCursor } = await plant.get("/production-orders?sort=product&limit=1");
	const { status } = await plant.send("GET", `/production-orders?sort=status&cursor=${nextCursor}`);
	assert.equal(status, 400);
});
