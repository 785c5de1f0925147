// What needs a supervisor: strict lines, other products, shortfalls, and whatever they book afterwards.
import assert from "node:assert/strict";
import { test } from "node:test";
import { componentProgress, nextComponent } from "../../rules/production/targets.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { scale, weighingRoom } from "../support/weighing.js";

const plant = await createPlant(await serverForSuite());
const { operator, ingredient, running, productOf } = await weighingRoom(plant);
const TYPED = { scaleCode: null, weightKg: 25 };

const waitingFor = async (order) =>
	(await plant.list("/refused-actions?status=open")).filter((item) => item.documentId === order.id);

/** Settles all that waits on an order, and gives the order. */
async function settle(order, decision = "book") {
	const ids = (await waitingFor(order)).map(({ id }) => id);
	assert.notEqual(ids.length, 0);
	const { skipped } = await plant.post("/refused-actions/settle", { ids, decision });
	assert.deepEqual(skipped, []);
	return plant.get(order.path);
}

const usedOn = (order) => componentProgress(order, productOf)[0].used;

test("a strict line takes bag after bag within its tolerance", async () => {
	const salt = await ingredient(100);
	const order = await running([[salt, 25, { strict: true }]]);
	await order.weigh(salt, 12);
	const { uses } = await order.weigh(salt, 13.5);
	assert.deepEqual(
		uses.map(({ approvedBy }) => approvedBy),
		[undefined, undefined],
	);
});

for (const [name, kg, fields, cause] of [
	["an excess", 25.501, {}, "over"],
	["a typed weight", 25, TYPED, "typed"],
	["a keyed quantity", 25, { scaleCode: null, qty: 25 }, "typed"],
	["a test weight", 25, { scaleCode: scale(25, "kg", "typed") }, "typed"],
]) {
	test(`on a strict line, ${name} waits for a supervisor, whose Book is the approval`, async () => {
		const salt = await ingredient(100);
		const order = await running([[salt, 25, { strict: true }]]);
		await assert.rejects(order.weigh(salt, kg, fields), /422 .*A supervisor has to approve it/);
		assert.equal(await plant.balance(salt), 100);
		const [use] = (await settle(order)).uses;
		assert.deepEqual(
			[use.userId, use.approvedBy, use.approvedFor],
			[operator.userId, plant.userId, [cause]],
		);
		assert.equal(await plant.balance(salt), Number((100 - kg).toFixed(3)));
	});
}

test("a strict line ends under its tolerance only with an approval", async () => {
	const salt = await ingredient(100);
	const order = await running([[salt, 25, { strict: true }]]);
	assert.ok(nextComponent(await order.weigh(salt, 20), productOf));
	await assert.rejects(
		order.weigh(salt, 0, { scaleCode: null, closesShort: true }),
		/20 of 25 kg is outside/,
	);
	const approved = await settle(order);
	assert.deepEqual(
		[approved.uses[1].approvedFor, nextComponent(approved, productOf)],
		[["under"], null],
	);
	assert.equal(await plant.balance(salt), 80);
});

test("a supervisor's own excess is approved by them, but not one that they only hand in", async () => {
	const salt = await ingredient(100);
	const order = await running([[salt, 25, { strict: true }]]);
	await assert.rejects(
		order.weigh(salt, 26, { originalUserId: operator.userId }, plant),
		/has to approve/,
	);
	const { uses } = await order.weigh(salt, 26, {}, plant);
	assert.equal(uses[0].approvedBy, plant.userId);
});

test("a weighing beyond the books counts on the order while it waits, and is booked once", async () => {
	const salt = await ingredient(20);
	const order = await running([[salt, 25]]);
	const referred = await order.weigh(salt, 25, { refer: true, seenQty: 20 });
	assert.deepEqual([usedOn(referred), await plant.balance(salt)], [25, 20]);
	assert.match((await waitingFor(order))[0].message, /20 kg here, 25 kg needed/);

	const booked = await settle(order);
	assert.deepEqual([usedOn(booked), await plant.balance(salt)], [25, 0]);
	const [{ qtyBase, referred: waits, approvedFor }, ...others] = booked.uses;
	assert.deepEqual([qtyBase, waits, approvedFor, others], [25, undefined, ["shortfall"], []]);
});

test("a referred weighing leaves the order when it is dismissed, and the list when it is undone", async () => {
	const salt = await ingredient(20);
	const order = await running([[salt, 25]]);
	await order.weigh(salt, 25, { refer: true });
	assert.equal(usedOn(await settle(order, "dismiss")), 0);
	await order.weigh(salt, 25, { id: "by-mistake", refer: true });
	assert.equal(usedOn(await operator.post(`${order.usesPath}/by-mistake/reverse`)), 0);
	assert.deepEqual([await waitingFor(order), await plant.balance(salt)], [[], 20]);
});

test("a referral is simply booked when the stock has arrived meanwhile", async () => {
	const salt = await ingredient(30);
	const order = await running([[salt, 25]]);
	await order.weigh(salt, 25, { refer: true, seenQty: 20 });
	assert.deepEqual([await waitingFor(order), await plant.balance(salt)], [[], 5]);
});

test("a referred correction leaves the mistake standing until it is booked", async () => {
	const salt = await ingredient(100);
	const order = await running([[salt, 25, { strict: true }]]);
	await order.weigh(salt, 2, { id: "the-mistake" });
	assert.equal(
		usedOn(await order.weigh(salt, 25, { ...TYPED, replaces: "the-mistake", refer: true })),
		2,
	);
	assert.deepEqual([usedOn(await settle(order)), await plant.balance(salt)], [25, 75]);
});

test("a product that is not listed needs a supervisor and a reason, and counts toward its line", async () => {
	const sugar = await ingredient(100);
	const honey = await ingredient(100, { name: "Honey" });
	const order = await running([[sugar, 25]]);
	const instead = { lineId: sugar.id, reason: "No sugar left" };
	await assert.rejects(order.weigh(honey, 25, instead), /A supervisor has to allow it/);
	await assert.rejects(order.weigh(honey, 25, { lineId: sugar.id }, plant), /does not need Honey/);
	const allowed = await order.weigh(honey, 25, instead, plant);
	assert.deepEqual([usedOn(allowed), allowed.uses[0].approvedFor], [25, ["unlisted"]]);
});

test("Book takes an expired lot, also where only its label says so", async () => {
	const salt = await ingredient(100);
	const order = await running([[salt, 25]]);
	await assert.rejects(order.weigh(salt, 25, { expiry: "2020-01-01" }), /expired on 2020-01-01/);
	const [use] = (await settle(order)).uses;
	assert.deepEqual(
		[use.expired, use.approvedBy, await plant.balance(salt)],
		[true, plant.userId, 75],
	);
});

test("Book deducts and undoes on an order in any state", async () => {
	const salt = await ingredient(100);
	const order = await running([[salt, 25]]);
	await order.weigh(salt, 5, { id: "before-the-end" });
	await plant.post(`${order.path}/cancel`);
	await assert.rejects(order.weigh(salt, 20), /already cancelled/);
	await assert.rejects(
		operator.post(`${order.usesPath}/before-the-end/reverse`),
		/already cancelled/,
	);
	assert.deepEqual([usedOn(await settle(order)), await plant.balance(salt)], [20, 80]);

	const released = await plant.order();
	const body = { productId: salt.id, locationId: plant.shelf.id, qty: 1 };
	await assert.rejects(
		operator.post(`${released.path}/component-uses`, body),
		/Start the order first/,
	);
	await settle(released);
	assert.equal(await plant.balance(salt), 79);
});

test("a use records what its scale was not fit for, and an unknown scale still works", async () => {
	const salt = await ingredient(100);
	const order = await running([[salt, 10, { tolerancePct: 1 }]]);
	const fit = { capacityKg: 30, readabilityKg: 0.1, checkDueOn: "2999-01-01" };
	const scales = {
		FIT: [fit, undefined],
		SMALL: [{ ...fit, capacityKg: 0.9 }, ["overloaded"]],
		FLOOR: [{ ...fit, readabilityKg: 0.2 }, ["coarse"]],
		OLD: [{ ...fit, checkDueOn: "2020-01-01" }, ["overdue"]],
		UNKNOWN: [null, undefined],
	};
	for (const [code, [fields, doubts]] of Object.entries(scales)) {
		if (fields) await plant.post("/scales", { code, ...fields });
		const { uses } = await order.weigh(salt, 1, { scaleCode: scale(1, "kg", code.toLowerCase()) });
		assert.deepEqual(uses.at(-1).scaleDoubts, doubts, code);
	}
});
