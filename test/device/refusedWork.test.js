// Every action that a device accepted ends up booked, or before a supervisor who can book it.
import assert from "node:assert/strict";
import { test } from "node:test";
import { deduct, undoDeduction } from "../../rules/actions/components.js";
import { acceptOrder, ORDER_STEPS } from "../../rules/actions/orders.js";
import { output } from "../../rules/actions/output.js";
import { isoTime } from "../../rules/time.js";
import { handheldOf } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

/** An operator's handheld that has gone offline, two running orders, and a bin of flour. */
async function offlineAtWork(context, stock) {
	const plant = await createPlant(server);
	const member = await plant.operator();
	const flour = await plant.product({ name: "Flour", baseUnit: "kg" });
	const place = { productId: flour.id, containerId: (await plant.container()).id };
	await plant.stock(flour, stock, place);
	const order = await plant.runningOrder(member);
	const other = await plant.runningOrder(member);
	const released = await plant.order();
	const handheld = await handheldOf(context, { server, plant, member });
	handheld.fateOf = () => "lost";
	const open = () => plant.list("/refused-actions?status=open");
	return {
		...{ plant, member, place, order, other, released, handheld, open },
		use: (qty, { id } = order) =>
			handheld.sync.perform(deduct, { id }, { ...place, qty, seenQty: stock }),
		colleagueTakes: (qty) => plant.post(`${other.path}/component-uses`, { ...place, qty }),
		balance: () => plant.balance(flour),
		settle: async (decision, more) =>
			plant.post("/refused-actions/settle", {
				ids: (await open()).map(({ id }) => id),
				decision,
				...more,
			}),
	};
}

test("50 deductions for a cancelled order hold back none of 150 others, and can be booked", async (t) => {
	const { plant, member, order, other, handheld, open, use, balance, settle } = await offlineAtWork(
		t,
		1000,
	);
	await plant.post(`${order.path}/cancel`, {
		at: isoTime(handheld.queue.state().snapshot.serverNow),
	});
	for (let i = 0; i < 200; i++) await use(1, i < 50 ? order : other);
	await handheld.settle();
	assert.deepEqual(
		[await balance(), (await open()).length, handheld.unsynced.length],
		[850, 50, 50],
	);

	const { done, stock } = await settle("book", { dryRun: true });
	assert.deepEqual(
		[done.length, stock.map(({ beforeQty, afterQty }) => [beforeQty, afterQty])],
		[50, [[850, 800]]],
	);
	assert.deepEqual([await balance(), (await open()).length], [850, 50]);

	await settle("book");
	await handheld.settle();
	assert.deepEqual([await balance(), await open(), handheld.unsynced], [800, [], []]);
	const movements = await plant.list(`/movements?orderId=${order.id}`);
	assert.deepEqual(
		new Set(movements.map(({ userId, sentBy }) => `${userId} ${sentBy}`)),
		new Set([`${member.userId} ${plant.userId}`]),
	);
});

test("a refused Accept holds back no other order", async (t) => {
	const { plant, released, handheld, use, balance } = await offlineAtWork(t, 100);
	await handheld.sync.perform(acceptOrder, { id: released.id });
	await use(10);
	const elsewhere = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
	await plant.patch(released.path, { workCenterId: elsewhere.id });
	await handheld.settle();
	assert.deepEqual(
		[await balance(), handheld.unsynced.map(({ lastError }) => lastError)],
		[90, ["Order not at this work center"]],
	);
});

test("a refused deduction and its undo cancel, and the one after them is booked", async (t) => {
	const { plant, order, handheld, open, use, colleagueTakes, balance } = await offlineAtWork(t, 30);
	const { key } = await use(25);
	await handheld.sync.perform(undoDeduction, { id: order.id, useId: key });
	await use(5);
	await colleagueTakes(20);
	await handheld.settle();
	assert.deepEqual([await balance(), handheld.unsynced, await open()], [5, [], []]);
	assert.deepEqual(
		(await plant.get(order.path)).uses.map(({ qtyBase }) => qtyBase),
		[5],
	);
});

test("an action is booked once, whichever of Retry and Book comes first", async (t) => {
	for (const first of ["book", "retry"]) {
		const { plant, other, handheld, open, use, colleagueTakes, balance, settle } =
			await offlineAtWork(t, 30);
		const { key } = await use(20);
		const { uses } = await colleagueTakes(20);
		await handheld.settle();
		await plant.post(`${other.path}/component-uses/${uses[0].id}/reverse`);
		const ids = (await open()).map(({ id }) => id);
		if (first === "book") await settle("book");
		await handheld.sync.retry([key]);
		await handheld.settle();
		const { done, skipped } = await settle("book", { ids });
		assert.deepEqual([done, skipped.map(({ code }) => code)], [[], ["already_settled"]]);
		assert.deepEqual([await balance(), handheld.unsynced], [10, []]);
		assert.deepEqual(
			(await plant.list("/refused-actions")).map(({ status }) => status),
			["booked"],
		);
	}
});

test("a Retry of a dismissed action changes nothing", async (t) => {
	const { plant, place, handheld, open, use, colleagueTakes, balance, settle } =
		await offlineAtWork(t, 30);
	const { key } = await use(20);
	await colleagueTakes(20);
	await handheld.settle();
	await settle("dismiss", { note: "Poured back" });
	await plant.post("/stock-adjustments", { ...place, qtyBase: 50 });
	await handheld.sync.retry([key]);
	await handheld.settle();
	assert.deepEqual([await balance(), await open(), handheld.unsynced], [50, [], []]);
	assert.deepEqual(await plant.list("/movements?type=consume").then(({ length }) => length), 1);
});

test("Book finds just what the books lack, even when a later action brings some of it back", async (t) => {
	const { plant, member, order, place, colleagueTakes, balance, settle } = await offlineAtWork(
		t,
		30,
	);
	await colleagueTakes(30);
	await member.refusal(`${order.path}/component-uses`, { ...place, qty: 8 });
	await plant.patch(`/memberships/${member.userId}`, { roles: ["picker"] });
	await plant.stock({ id: place.productId }, 5);
	await member.refusal(`/containers/${place.containerId}/add`, {
		productId: place.productId,
		qty: 5,
	});
	const { stock } = await settle("book");
	assert.deepEqual(stock.map(({ foundQty, afterQty }) => [foundQty, afterQty]).sort(), [
		[0, 0],
		[3, 0],
	]);
	assert.equal(await balance(), 0);
});

test("a set-aside action that is discarded reaches the list, and books nothing", async (t) => {
	const { handheld, open, use, balance } = await offlineAtWork(t, 30);
	const { key } = await use(20);
	await handheld.sync.setAside(key);
	await handheld.sync.discard([key]);
	assert.deepEqual(handheld.unsynced, []);
	await handheld.settle();
	const [item] = await open();
	assert.deepEqual(
		[await balance(), item.code, Boolean(item.discardedAt)],
		[30, "discarded", true],
	);
});

test("work for an order that a restore has lost is listed with what was entered, and stays open", async (t) => {
	const { order, handheld, open, use, settle } = await offlineAtWork(t, 30);
	await use(20);
	await server.db.deleteFrom("orders").where("id", "=", order.id).execute();
	await handheld.settle();
	assert.match((await open())[0].action, /^Deduct 20 kg Flour from BIN-\d+ for an unknown record$/);
	assert.deepEqual(
		(await settle("book")).skipped.map(({ message }) => message),
		["Production order not found"],
	);
	assert.equal((await open()).length, 1);
});

test("work on a remainder that never came to be is booked on the order before it", async (t) => {
	const { plant, member, order, place, balance, settle } = await offlineAtWork(t, 30);
	await member.refusal(`${order.path}-r1/component-uses`, { ...place, qty: 8 });
	await settle("book");
	assert.deepEqual([await balance(), (await plant.get(order.path)).uses.length], [22, 1]);
});

test("a skipped part of a bulk action is booked once, whichever of Retry and Book comes first", async (t) => {
	for (const first of ["book", "retry"]) {
		const { plant, member, order, open, settle } = await offlineAtWork(t, 30);
		await plant.post(`${order.path}/output`, { addQty: 5, outputLocationId: plant.shelf.id });
		const sent = {
			action: "complete",
			orderIds: [order.id],
			outputs: { [order.id]: { producedQty: 42, seenQty: 0 } },
			at: isoTime(),
		};
		await member.post("/production-orders/bulk", sent);
		const [{ id }] = await open();
		const book = () => settle("book", { ids: [id], readings: { [id]: "add" } });
		const retry = () => member.post("/production-orders/bulk", { ...sent, reading: "add" });
		for (const step of first === "book" ? [book, retry] : [retry, book]) await step();
		assert.deepEqual([(await plant.get(order.path)).producedQty, await open()], [47, []]);
	}
});

test("an entry that is sent again with another quantity is listed with that one", async (t) => {
	const { member, order, place, open } = await offlineAtWork(t, 30);
	for (const qty of [5000, 50])
		await member.refusal(`${order.path}/component-uses`, { ...place, id: "one-entry", qty });
	assert.deepEqual(
		(await open()).map(({ action }) => action.slice(0, 12)),
		["Deduct 50 kg"],
	);
});

test("a product's unit is fixed while a refused action has it", async (t) => {
	const { plant, member, order, place } = await offlineAtWork(t, 30);
	const { id } = await plant.product({ baseUnit: "g" });
	await member.refusal(`${order.path}/component-uses`, { ...place, productId: id, qty: 500 });
	const { status, body } = await plant.send("PATCH", `/products/${id}`, { baseUnit: "kg" });
	assert.deepEqual([status, /a refused action/.test(body.message)], [422, true]);
});

test("an unknown field is a 400 that names it, and the action is listed as it came", async (t) => {
	const { member, order, place, open, balance, settle } = await offlineAtWork(t, 30);
	const refusal = await member.refusal(`${order.path}/component-uses`, {
		...place,
		qty: 2,
		unitcode: "box",
	});
	assert.deepEqual([refusal, await balance()], [[400, "unitcode is not a known field"], 30]);
	assert.match((await open())[0].action, /"unitcode":"box"/);
	assert.deepEqual(
		(await settle("book")).skipped.map(({ message }) => message),
		["unitcode is not a known field"],
	);
});

test("a refusal is kept as its code and facts, with no sentence", async (t) => {
	const { plant, member, order, place } = await offlineAtWork(t, 30);
	await member.refusal(`${order.path}/component-uses`, { ...place, qty: 31 });
	const rows = server.db
		.selectFrom("refusedActions")
		.select("refusal")
		.where("companyId", "=", plant.company.id);
	const { code, facts, ...rest } = JSON.parse((await rows.executeTakeFirstOrThrow()).refusal);
	assert.deepEqual([code, facts.wanted, facts.line.qtyBase, rest], ["shortfall", 31, 30, {}]);
});

test("a deduction that names no lot is booked from the lot that its empty bin held, or asks which", async (t) => {
	const { plant, member, order, open, settle } = await offlineAtWork(t, 10);
	const oats = await plant.product({ name: "Oats", baseUnit: "kg", tracking: "batch" });
	const bin = { productId: oats.id, containerId: (await plant.container()).id };
	const useWithoutLot = () =>
		assert.rejects(member.post(`${order.path}/component-uses`, { ...bin, qty: 4 }));
	const fillAndEmpty = async (lot) => {
		for (const qty of [5, 0]) await plant.stock(oats, qty, { ...bin, lot });
	};

	await useWithoutLot();
	assert.match((await settle("book")).skipped[0].message, /never held Oats. Dismiss it, and enter/);
	await settle("dismiss");

	await fillAndEmpty("L1");
	await useWithoutLot();
	assert.deepEqual((await settle("book")).skipped, []);

	await fillAndEmpty("L2");
	await useWithoutLot();
	const [{ id, readings }] = (await settle("book")).skipped;
	assert.deepEqual(readings, { L2: "Lot L2", L1: "Lot L1" });
	await settle("book", { readings: { [id]: "L2" } });
	const { uses } = await plant.get(order.path);
	assert.deepEqual(
		uses.map(({ lot, qtyBase }) => `${qtyBase} of ${lot}`),
		["4 of L1", "4 of L2"],
	);
	assert.deepEqual([await open(), await plant.balance(oats)], [[], 0]);
});

test("a Retry that is only referred stays on the list", async (t) => {
	const { member, place, released, open, settle, balance } = await offlineAtWork(t, 10);
	const send = () =>
		member.post(`${released.path}/component-uses`, {
			...place,
			id: "too-much",
			qty: 25,
			refer: true,
		});
	await assert.rejects(send());
	for (const step of ["accept", "start"]) await member.post(`${released.path}/${step}`);
	await send();
	assert.equal((await open()).length, 1);
	await settle("book");
	assert.equal(await balance(), 0);
});

test("Use as planned waits on the list with the output that it was for", async (t) => {
	const { plant, member, place, handheld, settle, balance } = await offlineAtWork(t, 100);
	const components = [{ productId: place.productId, qtyBase: 20 }];
	const { id, path } = await plant.runningOrder(member, { components });
	await handheld.settle();
	handheld.fateOf = () => "lost";
	const { serverNow } = handheld.queue.state().snapshot;
	await plant.post(`${path}/cancel`, { at: isoTime(serverNow) });
	await plant.patch(`/work-centers/${plant.workCenter.id}`, { outputLocationId: plant.shelf.id });
	await handheld.sync.perform(output, { id }, { addQty: 10 });
	await handheld.sync.perform(
		ORDER_STEPS.complete,
		{ id },
		{ seenQty: 10, useAsPlanned: true, outputLocationId: plant.shelf.id },
	);
	await handheld.settle();
	assert.deepEqual((await settle("book")).skipped, []);
	assert.equal(await balance(), 80);
});

test("Retry all books each once, and does not decide the whole queue again for each", async (t) => {
	const { plant, place, order, handheld, use, colleagueTakes, open } = await offlineAtWork(t, 100);
	for (let i = 0; i < 60; i++) await use(1);
	await colleagueTakes(100);
	await handheld.settle();
	await plant.post("/stock-adjustments", { ...place, qtyBase: 100 });
	await handheld.settle();

	handheld.fateOf = () => "lost";
	const decide = t.mock.method(deduct, "decide");
	await handheld.sync.retry(handheld.unsynced.map(({ key }) => key));
	assert.equal(handheld.view.orders.get(order.id).uses.length, 60);
	assert.ok(decide.mock.callCount() <= 2 * 60);
	await handheld.settle();
	assert.deepEqual([await open(), handheld.unsynced], [[], []]);
	assert.equal((await plant.get(order.path)).uses.length, 60);
});

test("a correction of an order that turns out to be running is booked as its total", async (t) => {
	const { plant, member, order, settle } = await offlineAtWork(t, 10);
	await member.post(`${order.path}/output`, { addQty: 8 });
	const correction = { producedQty: 5, seenQty: 8, reason: "Counted again" };
	await assert.rejects(plant.post(`${order.path}/corrections`, correction), /not finished/);
	assert.deepEqual((await settle("book")).skipped, []);
	const { status, producedQty, storedQty } = await plant.get(order.path);
	assert.deepEqual([status, producedQty, storedQty], ["running", 5, 0]);
});
