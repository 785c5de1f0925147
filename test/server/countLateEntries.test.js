// Entries that reach the server after their count was posted or archived.
import assert from "node:assert/strict";
import { test } from "node:test";
import { countEntry, countMissing, removeCountEntries } from "../../rules/actions/counts.js";
import { busyShelf, minute } from "../support/busyShelf.js";
import { handheldOf } from "../support/handheld.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

const openItems = (plant) => plant.list("/refused-actions?status=open");

async function bookAll(plant, more) {
	const ids = (await openItems(plant)).map(({ id }) => id);
	return plant.post("/refused-actions/settle", { ids, decision: "book", ...more });
}

/** A counter's handheld, which has lost its connection. */
async function offlineCounter(context, shelf) {
	const { plant, count, bolt, place } = shelf;
	const member = await plant.member("counter");
	const handheld = await handheldOf(context, { server, plant, member });
	handheld.fateOf = () => "lost";
	const act = (definition, body, params) =>
		handheld.sync.perform(definition, { id: count.id, ...params }, body);
	const enter = (mode, qty, more) =>
		act(countEntry, { productId: bolt.id, ...place, mode, qty, ...more });
	return { member, handheld, act, enter };
}

test("300 entries that were queued when the count was posted are all listed, and booked", async (t) => {
	const shelf = await busyShelf(server);
	const { plant, bolt, count, consume, balance } = shelf;
	const nut = await plant.product();
	const { member, handheld, enter } = await offlineCounter(t, shelf);
	for (let i = 0; i < 150; i++) {
		for (const { id } of [bolt, nut]) await enter(i === 0 ? "set" : "add", 1, { productId: id });
	}
	await count.post();
	await handheld.settle();
	await consume(4);
	assert.equal((await openItems(plant)).length, 300);

	const { stock } = await bookAll(plant, { dryRun: true });
	assert.deepEqual(
		Object.fromEntries(stock.map((line) => [line.productId, [line.beforeQty, line.afterQty]])),
		{ [bolt.id]: [6, 146], [nut.id]: [0, 150] },
	);
	assert.equal(await balance(), 6);

	const { done, skipped } = await bookAll(plant);
	assert.deepEqual([done.length, skipped], [300, []]);
	assert.deepEqual([await balance(), await plant.balance(nut)], [146, 150]);
	const movements = (await plant.list(`/movements?countId=${count.id}`)).filter(
		({ reason }) => !reason,
	);
	assert.deepEqual(
		[...new Set(movements.map(({ type, userId, sentBy }) => [type, userId, sentBy].join()))],
		[["adjust", member.userId, plant.userId].join()],
	);
	const { expectedQty, countedQty, differenceQty } = await count.lineOf(bolt);
	assert.deepEqual([expectedQty, countedQty, differenceQty], [10, 150, 140]);
	await handheld.settle();
	assert.deepEqual(handheld.unsynced, []);
});

test("a missing mark is booked on an archived count, at its own moment", async (t) => {
	const shelf = await busyShelf(server);
	const { plant, bolt, place, count, balance } = shelf;
	const { handheld, act } = await offlineCounter(t, shelf);
	const { at } = await act(countMissing, { lines: [{ productId: bolt.id, ...place }] });
	await plant.patch(count.path, { archived: true });
	await handheld.settle();
	await bookAll(plant);
	const [movement] = await plant.list(`/movements?countId=${count.id}`);
	assert.deepEqual([await balance(), movement.qtyBase, movement.at], [0, -10, at]);
});

for (const [name, earlier, left] of [
	["brings back the count that it replaced", 8, 8],
	["takes back what the line posted", null, 10],
]) {
	test(`a removal that is booked after posting ${name}`, async (t) => {
		const shelf = await busyShelf(server);
		const { plant, bolt, count, consume, balance } = shelf;
		if (earlier) await count.enter(bolt, earlier, minute(2));
		const { entries } = await count.enter(bolt, 80, minute(3));
		const { handheld, act } = await offlineCounter(t, shelf);
		await act(removeCountEntries, {}, { entryId: entries[0].id });
		await count.post();
		await consume(1);
		await handheld.settle();
		await bookAll(plant);
		assert.equal(await balance(), left - 1);
		assert.equal((await count.lineOf(bolt)).countedQty, earlier);
	});
}

test("a serial goes back to its place when its find is removed after posting", async () => {
	const { plant, far, farCount } = await busyShelf(server);
	const motor = await plant.product({ tracking: "serial" });
	await plant.stock(motor, 1, { serial: "S1", ...minute(0) });
	const { entries } = await farCount.enter(motor, 1, { serial: "S1" });
	const liesAt = async () =>
		(await plant.list(`/stock-lines?productId=${motor.id}`)).map(({ locationId }) => locationId);
	await farCount.post();
	assert.deepEqual(await liesAt(), [far.id]);
	await plant.refusal(`${farCount.path}/entries/${entries[0].id}/remove`);
	await bookAll(plant);
	assert.deepEqual(await liesAt(), [plant.shelf.id]);
});

test("a late entry that would have needed a recount stays open, with the reason", async () => {
	const { plant, bolt, count, consume, balance } = await busyShelf(server);
	await count.enter(bolt, 6, minute(2));
	await count.post();
	await consume(1, minute(3));
	await count.refusal(bolt, 3, { mode: "add", ...minute(4) });
	const { skipped } = await bookAll(plant);
	assert.equal(
		skipped[0].message,
		"Count this again: Bolt (BOLT) at A-01, as stock moved while it was being counted",
	);
	assert.deepEqual([await balance(), (await openItems(plant)).length], [5, 1]);
});

test("one refused removal holds no other line back", async (t) => {
	const shelf = await busyShelf(server);
	const { plant, bolt, count, farCount, far } = shelf;
	const { entries } = await farCount.enter(bolt, 1, { locationId: far.id });
	const { handheld, act, enter } = await offlineCounter(t, shelf);
	await act(removeCountEntries, {}, { id: farCount.id, entryId: entries[0].id });
	await enter("set", 7);
	await farCount.post();
	await handheld.settle();
	assert.equal((await count.lineOf(bolt)).countedQty, 7);
	assert.deepEqual(
		(await openItems(plant)).map(({ kind }) => kind),
		["countRemove"],
	);
});

test("a count names the devices that have not synced since they worked on it", async (t) => {
	const shelf = await busyShelf(server);
	const { plant, count } = shelf;
	const { member, handheld, enter } = await offlineCounter(t, shelf);
	const unsynced = async () => (await plant.get(count.path)).unsyncedDevices;
	handheld.sync.watch([`counting:${count.id}`]);
	await handheld.settle();
	const [device] = await unsynced();
	assert.equal(device.userId, member.userId);
	await handheld.settle();
	assert.deepEqual(await unsynced(), [device], "A poll writes nothing");

	handheld.fateOf = () => "lost";
	await enter("set", 7);
	handheld.sync.watch([]);
	handheld.fateOf = ({ method }) => (method === "get" ? "delivered" : "lost");
	await handheld.sync.refresh();
	assert.equal((await unsynced()).length, 1);
	await handheld.settle();
	assert.deepEqual(await unsynced(), []);
});

test("a deduction from the middle of a posted tally waits for a recount", async () => {
	const { plant, bolt, count, consume, balance } = await busyShelf(server);
	await count.enter(bolt, 6, minute(2));
	await count.add(bolt, 4, minute(4));
	await count.post();
	await assert.rejects(consume(1, minute(3)), /Nobody can tell whether Bolt was counted/);
	await plant.stock(bolt, 9);
	assert.deepEqual([(await bookAll(plant)).skipped, await balance()], [[], 9]);
});
