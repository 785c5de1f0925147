// Exact targets, batches, stages, empty bins, corrections and returns, through the API.
import assert from "node:assert/strict";
import { test } from "node:test";
import { componentProgress, nextComponent, unusedQty } from "../../rules/production/targets.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { scale, weighingRoom } from "../support/weighing.js";

const plant = await createPlant(await serverForSuite());
const { operator, ingredient, running, productOf } = await weighingRoom(plant);

const standings = (order, batch) =>
	componentProgress(order, productOf, batch).map(({ standing }) => standing);

test("0.4 g of a product kept in kg is its own target, and is on it", async () => {
	const saffron = await ingredient(1);
	const order = await running([[saffron, 0.0004]]);
	assert.equal(order.components[0].targetKg, 0.0004);
	assert.deepEqual(standings(await order.weigh(saffron, 0.0004)), ["within"]);
	assert.equal(await plant.balance(saffron), 1);
	const [movement] = await plant.list(`/movements?orderId=${order.id}`);
	assert.deepEqual([movement.type, movement.qtyBase], ["consume", 0]);
	const other = await running([[saffron, 0.0004]]);
	assert.deepEqual(standings(await other.weigh(saffron, 0.0014)), ["over"]);
});

test("rounding does not add up: three times 1.4 g book 4 g", async () => {
	const salt = await ingredient(1);
	const order = await running([[salt, 0.0042]]);
	await order.weigh(salt, 0.0014);
	await order.weigh(salt, 0.0014);
	const { uses } = await order.weigh(salt, 0.0014);
	assert.deepEqual(
		uses.map(({ qtyBase }) => qtyBase),
		[0.001, 0.002, 0.001],
	);
	assert.equal(await plant.balance(salt), 0.996);
});

test("a weight that books 0 still needs its lot to be there", async () => {
	const saffron = await ingredient(1);
	const order = await running([[saffron, 0.0004]]);
	await assert.rejects(
		order.weigh(saffron, 0.0004, { lot: "OTHER" }),
		/There is no .*lot OTHER there/,
	);
});

test("19.13 g at 1% takes 19.0 g and 19.3 g, but neither 18.9 g nor 19.4 g", async () => {
	const spice = await ingredient(1);
	const found = [];
	for (const kg of [0.0189, 0.019, 0.0193, 0.0194]) {
		const order = await running([[spice, 0.01913, { tolerancePct: 1 }]]);
		found.push(...standings(await order.weigh(spice, kg)));
	}
	assert.deepEqual(found, ["under", "within", "within", "over"]);
});

test("an exact target outlasts an edit, and a new plan scales the order's own lines", async () => {
	const saffron = await ingredient(1);
	const carton = await ingredient(100, { baseUnit: "ea" });
	const order = await running([
		[saffron, 0.0004],
		[carton, 0.403],
	]);
	assert.equal(order.components[1].qtyBase, 1);
	await plant.patch(`/products/${order.productId}`, { recipe: null });
	await plant.patch(order.path, { components: order.components });
	const { components } = await plant.patch(order.path, { plannedQty: 1000 });
	assert.deepEqual(
		components.map(({ qtyBase }) => qtyBase),
		[0.004, 5],
	);
});

test("half a piece is refused wherever it is keyed, planned or picked", async () => {
	const lid = await ingredient(10, { baseUnit: "ea", tracking: "none" });
	const place = { productId: lid.id, locationId: plant.shelf.id };
	const order = await plant.runningOrder(operator, { productId: (await plant.product()).id });
	const pick = await plant.post("/pick-orders", { number: "P", lines: [{ ...place, qtyBase: 5 }] });
	const plan = { number: "HALF", workCenterId: plant.workCenter.id, productId: order.productId };
	const requests = [
		["/stock-adjustments", { ...place, qtyBase: 2.5 }],
		["/production-orders", { ...plan, plannedQty: 2.5 }],
		[
			"/production-orders",
			{ ...plan, plannedQty: 2, components: [{ productId: lid.id, qtyBase: 2.5 }] },
		],
		["/pick-orders", { number: "HALF", lines: [{ ...place, qtyBase: 2.5 }] }],
		[
			`/pick-orders/${pick.id}/lines/${pick.lines[0].id}/pick`,
			{ locationId: plant.shelf.id, qty: 2.5 },
		],
		[`${order.path}/component-uses`, { ...place, qty: 2.5 }],
		[`${order.path}/output`, { addQty: 2.5 }],
		[`${order.path}/complete`, { producedQty: 2.5, outputLocationId: plant.shelf.id }],
	];
	for (const [path, body] of requests)
		assert.match((await plant.refusal(path, body))[1], /whole pieces/, path);
	await plant.patch(`/products/${lid.id}`, { divisible: true });
	await operator.post(`${order.path}/component-uses`, { ...place, qty: 2.5 });
	assert.equal(await plant.balance(lid), 7.5);
});

test("each batch has its own targets, and the last is the rest", async () => {
	const flour = await ingredient(500);
	const spice = await ingredient(5);
	const order = await running(
		[
			[flour, 99],
			[spice, 1],
		],
		{ batchQty: 30 },
	);
	const targets = (batch) =>
		componentProgress(order, productOf, batch).map((one) => one.target.qtyBase);
	assert.deepEqual(
		[targets(1), targets(4)],
		[
			[29.7, 0.3],
			[9.9, 0.1],
		],
	);

	await order.weigh(spice, 0.3);
	assert.deepEqual(standings(await order.weigh(spice, 0.3), 1), ["under", "over"]);
	const first = await order.weigh(flour, 29.7);
	assert.equal(nextComponent(first, productOf, 1).batch, 2);
	const { uses } = await order.weigh(flour, 29.7);
	assert.deepEqual(
		uses.map(({ batch }) => batch),
		[1, 1, 1, 2],
	);
	assert.deepEqual(standings(await order.weigh(spice, 0.1, { batch: 4 }), 4), ["under", "within"]);
	await assert.rejects(order.weigh(spice, 0.1, { batch: 5 }), /no batch 5: the order has 4/);
	assert.match(
		(
			await plant.refusal("/production-orders", {
				...order,
				id: undefined,
				number: "BIG",
				plannedQty: 1e6,
				components: null,
			})
		)[1],
		/at most 1000 batches/,
	);
});

test("a product on two lines fills one stage after the other", async () => {
	const sugar = await ingredient(100);
	const order = await running([
		[sugar, 24, { stage: "Boil" }],
		[sugar, 4, { stage: "Glaze" }],
	]);
	assert.deepEqual(standings(await order.weigh(sugar, 24)), ["within", "under"]);
	const done = await order.weigh(sugar, 4);
	assert.deepEqual(standings(done), ["within", "within"]);
	const reordered = await plant.patch(order.path, { components: done.components.toReversed() });
	assert.deepEqual(standings(reordered), ["within", "within"]);
});

test("an empty bottle's last 2 g are written off for the order, and an undo brings them back", async () => {
	const essence = await ingredient(0.5);
	const order = await running([[essence, 0.5]]);
	await order.weigh(essence, 0.498, { id: "last-of-it", emptied: true, seenQty: 0.5 });
	const movements = await plant.list(`/movements?orderId=${order.id}`);
	assert.deepEqual(movements.map(({ type, qtyBase }) => [type, qtyBase]).sort(), [
		["adjust", -0.002],
		["consume", 0.498],
	]);
	assert.equal(await plant.balance(essence), 0);
	await operator.post(`${order.usesPath}/last-of-it/reverse`);
	assert.equal(await plant.balance(essence), 0.5);
});

test("a bin that was refilled before the news of its emptying keeps the refill", async () => {
	const essence = await ingredient(100.5);
	const order = await running([[essence, 0.5]]);
	await order.weigh(essence, 0.498, { emptied: true, seenQty: 0.5 });
	assert.equal(await plant.balance(essence), 100);
});

test("a correction stands at the moment of the mistake, before the bin was set right", async () => {
	const cocoa = await ingredient(56.8);
	const order = await running([[cocoa, 12]]);
	await order.weigh(cocoa, 2, { id: "two-for-twelve" });
	await plant.stock(cocoa, 44.8, { lot: "L1" });
	const after = await order.weigh(cocoa, 12, { id: "the-true-twelve", replaces: "two-for-twelve" });
	assert.deepEqual([await plant.balance(cocoa), standings(after)], [44.8, ["within"]]);
	await order.weigh(cocoa, 50, { replaces: "the-true-twelve" });
	assert.equal(await plant.balance(cocoa), 44.8);
});

test("a correction may take what the mistake gives back", async () => {
	const cocoa = await ingredient(12);
	const order = await running([[cocoa, 12]]);
	await order.weigh(cocoa, 11, { id: "eleven-kg" });
	await order.weigh(cocoa, 12, { replaces: "eleven-kg" });
	assert.equal(await plant.balance(cocoa), 0);
	await assert.rejects(order.weigh(cocoa, 12, { replaces: "eleven-kg" }), /already undone/);
});

test("a listed substitute counts toward its line, in that line's unit", async () => {
	const sugar = await ingredient(100);
	const syrup = await ingredient(20_000, { baseUnit: "g" });
	const order = await running([[sugar, 25, { substitutes: [syrup.id] }]]);
	const half = await order.weigh(sugar, 15);
	assert.equal(unusedQty(half, half.components[0], productOf), 10);
	assert.deepEqual(standings(await order.weigh(syrup, 10)), ["within"]);
	assert.equal(await plant.balance(syrup), 10_000);
	await plant.stock(syrup, 0, { lot: "L1" });
	await assert.rejects(plant.patch(`/products/${syrup.id}`, { archived: true }), /recipe/);
});

test("part of a deduction goes back by weight or by quantity, and never more than it took", async () => {
	const flour = await ingredient(100);
	const order = await running([[flour, 20]]);
	await order.weigh(flour, 25, { id: "whole-sack" });
	const back = (body) => operator.post(`${order.usesPath}/whole-sack/return`, body);
	await back({ id: "left-over", scaleCode: scale(4.2), tareKg: 0.2 });
	assert.deepEqual(
		[standings(await back({ qty: 1 })), await plant.balance(flour)],
		[["within"], 80],
	);
	await assert.rejects(back({ weightKg: 20.001 }), /Only 20 kg of this entry can go back/);
	await assert.rejects(operator.post(`${order.usesPath}/whole-sack/reverse`), /Undo that first/);
	await operator.post(`${order.usesPath}/left-over/reverse`);
	assert.equal(await plant.balance(flour), 76);
});

test("a supervisor adds, returns and undoes on a finished order, each with a reason", async () => {
	const flour = await ingredient(100);
	const order = await running([[flour, 20]]);
	await order.weigh(flour, 10, { id: "first-sack" });
	await operator.post(`${order.path}/complete`, {
		producedQty: 100,
		outputLocationId: plant.shelf.id,
	});
	const sack = { productId: flour.id, locationId: plant.shelf.id, qty: 10 };
	const changes = [
		[order.usesPath, sack, 80],
		[`${order.usesPath}/first-sack/return`, { id: "left-over", qty: 1 }, 81],
		[`${order.usesPath}/left-over/reverse`, {}, 80],
	];
	for (const [path, body, balance] of changes) {
		assert.match(
			(await operator.refusal(path, { ...body, id: undefined, reason: "Mine" }))[1],
			/already completed$/,
		);
		assert.match((await plant.refusal(path, { ...body, id: undefined }))[1], /Give a reason/);
		await plant.post(path, { ...body, reason: "Forgotten" });
		assert.equal(await plant.balance(flour), balance);
	}
});

test("what is added to a finished order left the shelf before a later count of it", async () => {
	const flour = await ingredient(100);
	const order = await running([[flour, 20]]);
	await operator.post(`${order.path}/complete`, {
		producedQty: 100,
		outputLocationId: plant.shelf.id,
	});
	await plant.stock(flour, 80, { lot: "L1" });
	await order.weigh(flour, 20, { reason: "Forgotten" }, plant);
	assert.equal(await plant.balance(flour), 80);
});
