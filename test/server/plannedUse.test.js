// Material that is booked as planned: automatic lines, and "use as planned" at Complete.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays } from "../support/warehouse.js";

const server = await serverForSuite();

/** An order for 100, each of which takes 4 of `part`. The shelf is the work center's supply. */
async function lineOf(partFields, line = { automatic: true }, hasSupply = true) {
	const plant = await createPlant(server);
	await plant.patch(`/work-centers/${plant.workCenter.id}`, {
		outputLocationId: (await plant.location()).id,
		supplyLocationId: hasSupply ? plant.shelf.id : null,
	});
	const operator = await plant.operator();
	const part = await plant.product({ name: "Screw", ...partFields });
	const components = [{ productId: part.id, qtyBase: 4, ...line }];
	const made = await plant.product({ recipe: { perQty: 1, components } });
	const release = () => plant.runningOrder(operator, { productId: made.id, plannedQty: 100 });
	const { path } = await release();
	const open = () => plant.list("/refused-actions?status=open");
	async function book(reading) {
		const ids = (await open()).map(({ id }) => id);
		const readings = reading && { [ids[0]]: reading };
		return plant.post("/refused-actions/settle", { ids, decision: "book", readings });
	}
	const does = (route, body) => operator.post(`${path}/${route}`, body);
	return { plant, operator, part, made, path, release, open, book, does };
}

test("an automatic line follows stored output and scrap, less what was scanned", async () => {
	const { plant, part, does } = await lineOf();
	await plant.stock(part, 1000);
	await plant.stock(part, 50, { locationId: (await plant.location()).id });
	await does("component-uses", { productId: part.id, locationId: plant.shelf.id, qty: 10 });
	await does("output", { addQty: 20 });
	assert.equal(await plant.balance(part), 1040);
	await does("output", { store: true });
	assert.equal(await plant.balance(part), 970);
	await does("scrap", { qty: 5, reason: "Damaged" });
	await does("complete");
	assert.equal(await plant.balance(part), 950);
});

test("a deduction that syncs after a colleague used its line as planned is not consumed twice", async () => {
	const { plant, part, does } = await lineOf({}, {});
	await plant.stock(part, 400);
	const { statusAt: at } = await does("output", { addQty: 100 });
	await does("complete", { useAsPlanned: true });
	await does("component-uses", { productId: part.id, locationId: plant.shelf.id, qty: 150, at });
	const consumed = await plant.list("/movements?type=consume");
	assert.deepEqual(
		consumed.map(({ qtyBase }) => qtyBase),
		[400, -150, 150],
	);
});

test("an undone pallet and a correction give back what was assumed for them", async () => {
	const { plant, part, path, does } = await lineOf();
	await plant.stock(part, 5000);
	for (const id of ["pallet-1", "pallet-2"]) await does("output", { id, addQty: 10, store: true });
	await does("output/pallet-2/reverse");
	assert.equal(await plant.balance(part), 4960);
	await does("complete", { producedQty: 1000 });
	await plant.post(`${path}/corrections`, { producedQty: 100, reason: "Typo" });
	assert.equal(await plant.balance(part), 4600);
});

test("25 orders are completed together, each with its material", async () => {
	const { plant, operator, part, release } = await lineOf({}, {});
	await plant.stock(part, 2000);
	const orderIds = [];
	for (let i = 0; i < 25; i++) orderIds.push((await release()).id);
	const outputs = Object.fromEntries(
		orderIds.map((id, i) => [id, { producedQty: 10, useAsPlanned: i > 0 }]),
	);
	await operator.post("/production-orders/bulk", { action: "complete", orderIds, outputs });
	assert.equal(await plant.balance(part), 2000 - 24 * 40);
});

test("a shortfall never blocks the output, and a supervisor books the rest once", async () => {
	const { plant, part, made, open, book, does } = await lineOf();
	await plant.stock(part, 30);
	await does("output", { id: "pallet-1", addQty: 10, store: true });
	await does("output", { id: "pallet-2", addQty: 10, store: true });
	await does("output", { id: "pallet-3", addQty: 10, store: true });
	assert.equal((await does("output/pallet-3/reverse")).storedQty, 20);
	assert.deepEqual([await plant.balance(made), await plant.balance(part)], [20, 0]);
	assert.match((await open()).at(-1).message, /^Screw: 10 pcs is not in stock/);
	const { skipped, stock } = await book();
	assert.deepEqual(skipped, []);
	assert.deepEqual([stock[0].foundQty, await open()], [50, []]);
});

test("it never guesses between lots: the supervisor is asked which", async () => {
	const { plant, part, open, book, does } = await lineOf({ tracking: "batch" });
	for (const lot of ["L1", "L2"]) await plant.stock(part, 100, { lot });
	await does("complete", { producedQty: 10 });
	assert.equal(await plant.balance(part), 200);
	const [{ readings }] = await open();
	assert.deepEqual(Object.values(readings).sort(), ["Lot L1 · A-01", "Lot L2 · A-01"]);
	await book(Object.keys(readings).find((key) => readings[key].startsWith("Lot L2")));
	assert.deepEqual([await plant.balance(part, "L1"), await plant.balance(part, "L2")], [100, 60]);
});

test("an expired lot is passed over", async () => {
	const { plant, part, does } = await lineOf({ tracking: "batch" });
	await plant.stock(part, 100, { lot: "OLD", expiry: inDays(-1) });
	await plant.stock(part, 100, { lot: "NEW" });
	await does("complete", { producedQty: 10 });
	assert.deepEqual([await plant.balance(part, "OLD"), await plant.balance(part, "NEW")], [100, 60]);
});

test("with no supply location it takes from the one place, and not from one of two", async () => {
	const { plant, part, open, does } = await lineOf({}, { automatic: true }, false);
	await plant.stock(part, 100, { containerId: (await plant.container()).id });
	await does("output", { addQty: 10, store: true });
	assert.equal(await plant.balance(part), 60);
	await plant.stock(part, 100, { locationId: (await plant.location()).id });
	await does("output", { addQty: 10, store: true });
	assert.deepEqual([await plant.balance(part), (await open()).length], [160, 1]);
});

test("a strict line is not assumed", async () => {
	const { plant, part, open, does } = await lineOf({ baseUnit: "kg" }, { strict: true });
	await plant.stock(part, 100);
	await does("complete", { producedQty: 10, useAsPlanned: true });
	assert.equal(await plant.balance(part), 100);
	assert.equal((await open())[0].message, "Screw has to be weighed");
});
