// Deducting components, undoing that, and tracing a lot.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const plant = await createPlant(server);
const operator = await plant.operator();
const locationId = plant.shelf.id;
const ingredient = (name) => plant.product({ name, baseUnit: "kg", tracking: "batch" });

async function running(fields) {
	const order = await plant.runningOrder(operator, fields);
	return { ...order, uses: `${order.path}/component-uses` };
}

test("three tenths leave a container of 0.3 empty", async () => {
	const salt = await plant.product({ baseUnit: "kg" });
	const bin = await plant.container();
	const { uses } = await running();
	await plant.stock(salt, 0.3, { containerId: bin.id });
	for (let i = 0; i < 3; i++)
		await operator.post(uses, { productId: salt.id, containerId: bin.id, qty: 0.1 });
	assert.deepEqual((await plant.get(`/containers/${bin.id}`)).lines, []);
});

test("a recipe is scaled to the plan, and other products are refused", async () => {
	const flour = await ingredient("Flour");
	const sand = await ingredient("Sand");
	const dough = await plant.product({
		recipe: { perQty: 3, components: [{ productId: flour.id, qtyBase: 2 }] },
	});
	const order = await running({ productId: dough.id });
	const [{ productId, qtyBase, targetKg, tolerancePct }] = order.components;
	assert.deepEqual([productId, qtyBase, targetKg, tolerancePct], [flour.id, 6.667, 6.666667, 2]);
	const pinch = { perQty: 1e6, components: [{ productId: sand.id, qtyBase: 1 }] };
	const tiny = await running({ productId: (await plant.product({ recipe: pinch })).id });
	assert.equal(tiny.components[0].qtyBase, 0.001);
	assert.deepEqual(await operator.refusal(order.uses, { productId: sand.id, locationId, qty: 1 }), [
		422,
		"This order does not need Sand",
	]);
});

test("a deduction spans nested packages, and its undo refills each", async () => {
	const flour = await ingredient("Flour");
	const pallet = await plant.container();
	const { uses } = await running();
	const sack = await plant.container({ kind: "package", parentId: pallet.id });
	await plant.stock(flour, 10, { containerId: pallet.id, lot: "L1" });
	await plant.stock(flour, 25, { containerId: sack.id, lot: "L1" });
	const held = async () =>
		(await plant.get(`/containers/${pallet.id}`)).lines.map(({ qtyBase }) => qtyBase).sort();
	await operator.post(uses, {
		id: "one-deduction",
		productId: flour.id,
		containerId: pallet.id,
		weightKg: 30,
	});
	assert.deepEqual(await held(), [5]);
	await operator.post(`${uses}/one-deduction/reverse`);
	assert.deepEqual(await held(), [10, 25]);
});

test("one of several lots must be named, and only a supervisor uses an expired one", async () => {
	const flour = await ingredient("Flour");
	const { uses } = await running();
	await plant.stock(flour, 5, { lot: "OLD", expiry: "2020-01-01" });
	await plant.stock(flour, 5, { lot: "NEW" });
	const body = { productId: flour.id, locationId, qty: 1 };
	assert.deepEqual(await operator.refusal(uses, body), [
		422,
		"Flour is here in lots NEW, OLD. Choose one",
	]);
	assert.match((await operator.refusal(uses, { ...body, lot: "old" }))[1], /expired on 2020-01-01/);
	await plant.post(uses, { ...body, lot: "old" });
	assert.equal(await plant.balance(flour, "OLD"), 4);
});

test("a deduction from before the completion is booked afterwards, and a later one is not", async () => {
	const part = await plant.product();
	await plant.stock(part, 10);
	const order = await running();
	await operator.post(`${order.path}/output`, { producedQty: 1, outputLocationId: locationId });
	await plant.post(`${order.path}/complete`);
	const body = { productId: part.id, locationId, qty: 4 };
	await operator.post(order.uses, { ...body, at: order.statusAt });
	assert.deepEqual(await operator.refusal(order.uses, body), [
		422,
		"The order is already completed",
	]);
	assert.equal(await plant.balance(part), 6);
});

test("a lot is traced both ways, without what was undone", async () => {
	const flour = await ingredient("Flour");
	const dough = await ingredient("Dough");
	const order = await running({ productId: dough.id });
	for (const lot of ["trace-in-1", "trace-in-2"]) {
		await plant.stock(flour, 50, { lot });
		await operator.post(order.uses, {
			id: lot,
			productId: flour.id,
			locationId,
			lot,
			scaleCode: "SC:S1;W:12.4;U:kg",
		});
	}
	await operator.post(`${order.uses}/trace-in-2/reverse`);
	await operator.post(`${order.path}/complete`, {
		producedQty: 12,
		outputLocationId: locationId,
		lot: "D-7",
	});

	const [{ madeBy }] = await plant.list("/lot-trace?lot=d-7");
	assert.deepEqual(madeBy[0].inputs, [{ productId: flour.id, lot: "trace-in-1", qtyBase: 12.4 }]);
	const [{ usedBy }] = await plant.list("/lot-trace?lot=trace-in-1");
	assert.deepEqual(
		usedBy.map(({ number, outputLot }) => [number, outputLot]),
		[[order.number, "D-7"]],
	);
	assert.deepEqual((await plant.list("/lot-trace?lot=trace-in-2"))[0].usedBy, []);
	assert.deepEqual(await (await createPlant(server)).list("/lot-trace?lot=D-7"), []);
});
