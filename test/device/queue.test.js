// The queue against the real server.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { deduct as deduction } from "../../rules/actions/components.js";
import { ORDER_STEPS, register } from "../../rules/actions/orders.js";
import { Refusal } from "../../rules/refusal.js";
import { csvApi } from "../support/csvApi.js";
import { handheldOf, until } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

/** An operator's handheld, a running order, and `deduct(body)` from a stock of a million. */
async function atWork(context, productFields) {
	const plant = await createPlant(server);
	const member = await plant.operator();
	const part = await plant.product(productFields);
	await plant.stock(part, 1e6);
	const order = await plant.runningOrder(member);
	const handheld = await handheldOf(context, { server, plant, member });
	const place = { productId: part.id, locationId: plant.shelf.id };
	const deduct = (body, { id } = order) =>
		handheld.sync.perform(deduction, { id }, { ...place, ...body });
	const shownStock = () => handheld.view.stockLines.by("product", part.id)[0].qtyBase;
	return { plant, member, part, order, place, handheld, deduct, shownStock };
}

test("2,000 queued actions survive a restart, and drain in order", async (t) => {
	const { plant, order, handheld, deduct, shownStock } = await atWork(t, { baseUnit: "kg" });
	handheld.fateOf = () => "lost";
	const quantities = Array.from({ length: 2000 }, (_, index) => (index + 1) / 1000);
	for (const qty of quantities) await deduct({ qty });
	await handheld.restart();
	assert.equal(handheld.unsynced.length, 2000);
	await handheld.settle();
	assert.deepEqual(
		(await plant.get(order.path)).uses.map(({ qtyBase }) => qtyBase),
		quantities,
	);
	assert.equal(shownStock(), 1e6 - 2001);
	await handheld.queue.saveSnapshot();
	assert.deepEqual(
		[...handheld.saved.keys()].filter((key) => key.startsWith("queue/")),
		[],
	);
});

test("in a batch, a refusal holds back nothing, and a lost reply books once", async (t) => {
	const { plant, member, part, order, place, handheld, deduct } = await atWork(t);
	const other = await plant.runningOrder(member);
	await handheld.settle();
	handheld.fateOf = () => "lost";
	await deduct({ qty: 1 });
	await until(() => handheld.unsynced[0].lastError);
	for (const qty of [2, 3, 900_000, 4]) await deduct({ qty });
	await handheld.sync.perform(ORDER_STEPS.pause, { id: other.id });
	await member.post(`${order.path}/component-uses`, { ...place, qty: 500_000 });
	const sent = [];
	handheld.fateOf = ({ method, url }) => (method === "post" && sent.push(url), "delivered");
	await handheld.sync.wake();
	assert.deepEqual(sent, [`${order.path}/component-uses`, "/batch"]);
	assert.deepEqual(
		handheld.unsynced.map(({ status, body }) => [status, body.qty]),
		[["failed", 900_000]],
	);
	assert.equal((await plant.get(other.path)).status, "paused");

	handheld.fateOf = ({ url }) => (url === "/batch" ? "replyLost" : "lost");
	await Promise.all([deduct({ qty: 2 }), deduct({ qty: 3 })]);
	await until(() => handheld.unsynced[1].lastError);
	assert.equal(await plant.balance(part), 500_000 - 15);
	await handheld.settle();
	assert.deepEqual([await plant.balance(part), handheld.unsynced.length], [500_000 - 15, 1]);
});

test("an action whose reply was lost shows once, also after a fetch and a restart", async (t) => {
	const { plant, part, handheld, deduct, shownStock } = await atWork(t);
	handheld.fateOf = ({ method }) => (method === "post" ? "replyLost" : "delivered");
	await deduct({ qty: 4 });
	await handheld.sync.wake();
	assert.deepEqual([shownStock(), await plant.balance(part)], [999_996, 999_996]);
	await handheld.queue.saveSnapshot();
	await handheld.restart();
	assert.equal(shownStock(), 999_996);
	await handheld.settle();
	assert.deepEqual(
		[shownStock(), await plant.balance(part), handheld.unsynced],
		[999_996, 999_996, []],
	);
});

test("an action that is set aside holds back nothing, and keeps its id", async (t) => {
	const { plant, member, order, handheld, deduct } = await atWork(t);
	const other = await plant.runningOrder(member);
	await handheld.settle();
	handheld.fateOf = ({ url }) => (url.endsWith("component-uses") ? "serverError" : "delivered");
	const { key, clientOpId } = await deduct({ qty: 1 });
	for (const { id } of [order, other]) await handheld.sync.perform(ORDER_STEPS.pause, { id });
	await handheld.sync.setAside(key);
	await handheld.settle();
	const statuses = () =>
		Promise.all([order, other].map(async ({ path }) => (await plant.get(path)).status));
	assert.deepEqual(await statuses(), ["paused", "paused"]);

	await handheld.sync.retry([key]);
	await handheld.settle();
	assert.equal((await plant.list(`/movements?orderId=${order.id}`))[0].clientOpId, clientOpId);
});

test("in a busy plant a hint fetches just the orders, and own work still shows once", async (t) => {
	const { plant, order, handheld, deduct, shownStock } = await atWork(t);
	await csvApi(server, plant).imports("locations", ["code", ...Array(600).keys()]);
	await handheld.settle();
	const fetched = new Set();
	handheld.fateOf = ({ method, url }) => (method === "get" && fetched.add(url), "delivered");
	await deduct({ qty: 4 });
	await until(() => handheld.unsynced.length === 0);
	await plant.post(`${order.path}/pause`);
	handheld.sync.catchUp();
	await until(() => handheld.view.orders.get(order.id).status === "paused");
	assert.deepEqual([handheld.view.orders.get(order.id).uses.length, shownStock()], [1, 999_996]);
	assert.deepEqual([...fetched], ["/working-set/orders"]);
});

test("much work at other work centers is fetched only once the user turns to it", async (t) => {
	const { plant, part, order, handheld } = await atWork(t);
	const other = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
	const colleague = await plant.operator(other);
	const moved = await plant.order();
	const rows = Array.from({ length: 60 }, (_, n) => `B${n},WC-B,${part.sku},1`);
	await csvApi(server, plant).imports("production-orders", [
		"number,workCenter,sku,plannedQty",
		...rows,
	]);
	handheld.sync.watch([`workCenter:${order.workCenterId}`]);
	await handheld.settle();
	const atOther = (status) =>
		handheld.view.orders.by("workCenter", other.id).filter((held) => held.status === status);

	const orderIds = atOther("released").map(({ id }) => id);
	await colleague.post("/production-orders/bulk", { action: "accept", orderIds });
	await plant.patch(moved.path, { workCenterId: other.id });
	await plant.post(`${order.path}/pause`);
	await handheld.settle();
	assert.deepEqual(
		[handheld.view.orders.get(order.id).status, atOther("released").length],
		["paused", 61],
	);

	await handheld.sync.perform(register, {}, { workCenterId: other.id });
	handheld.sync.watch([`workCenter:${other.id}`]);
	await handheld.settle();
	assert.equal(atOther("accepted").length, 60);
});

test("a clock that is set back never dates an action before what the device has seen", async (t) => {
	const { order, handheld, deduct } = await atWork(t);
	handheld.clockErrorMs = -86_400_000;
	assert.ok((await deduct({ qty: 1 })).at > order.statusAt);
});

test("a queue in a newer format is left as it is", async (t) => {
	const { handheld, deduct } = await atWork(t);
	handheld.fateOf = () => "lost";
	await deduct({ qty: 1 });
	await handheld.sync.stop();
	const key = [...handheld.saved.keys()].find((name) => name.startsWith("queue/"));
	handheld.saved.set(key, '{"format":3}');
	await assert.rejects(handheld.restart(), /Update the app/);
	assert.equal(handheld.saved.get(key), '{"format":3}');
});

for (const fields of [
	{ baseUnit: "kg" },
	{ baseUnit: "g" },
	{ baseUnit: "pcs", unitWeightKg: 0.0123 },
	{ baseUnit: "l", unitWeightKg: 0.92 },
]) {
	test(`device and server reach the same quantity in ${fields.baseUnit}, or the same refusal`, async (t) => {
		const { member, order, place, handheld, deduct } = await atWork(t, fields);
		const weights = fc.record({
			scaleCode: fc
				.stringMatching(/^SC:S1;W:\d{1,2}(\.\d{1,5})?;U:(g|kg)$/)
				.filter((code) => fields.baseUnit !== "g" || code.endsWith(":g")),
			tareKg: fc.nat(20_000).map((milligrams) => milligrams / 1e6),
		});
		const property = fc.asyncProperty(weights, async (body) => {
			const refusal = await deduct(body).then(
				() => null,
				(error) => error,
			);
			if (refusal instanceof Refusal) {
				const answer = await member.refusal(`${order.path}/component-uses`, { ...place, ...body });
				return assert.deepEqual(answer, [refusal.status, refusal.message]);
			}
			assert.ifError(refusal);
			const { id, qtyBase, weightKg } = handheld.view.orders.get(order.id).uses.at(-1);
			await handheld.settle();
			const booked = (await member.get(order.path)).uses.at(-1);
			assert.deepEqual([booked.id, booked.qtyBase, booked.weightKg], [id, qtyBase, weightKg]);
		});
		await fc.assert(property, { seed: 4, numRuns: 40 });
	});
}

test("steps that a colleague took first are no failure, and the deductions behind them are booked", async (t) => {
	const { plant, part, handheld, deduct } = await atWork(t);
	const order = await plant.order();
	const colleague = await plant.operator();
	await handheld.settle();
	handheld.fateOf = () => "lost";
	for (const step of ["accept", "start"]) {
		await handheld.sync.perform(ORDER_STEPS[step], { id: order.id });
		await colleague.post(`${order.path}/${step}`);
	}
	await deduct({ qty: 4 }, order);
	await handheld.settle();
	assert.equal(await plant.balance(part), 999_996);
	assert.deepEqual([handheld.unsynced, await plant.list("/refused-actions")], [[], []]);
});

test("what was queued in a tab that is then closed is sent from the other tab", async (t) => {
	const { plant, member, part, handheld, deduct } = await atWork(t);
	const other = await handheldOf(t, { server, plant, member });
	handheld.fateOf = () => "lost";
	await deduct({ qty: 4 });
	await handheld.sync.stop();
	for (const entry of handheld.saved) other.saved.set(...entry);
	await other.settle();
	assert.equal(await plant.balance(part), 999_996);
});
