// Wrong clocks, on the server and on a device, never give a wrong balance.
import assert from "node:assert/strict";
import { test } from "node:test";
import { deduct } from "../../rules/actions/components.js";
import { countEntry } from "../../rules/actions/counts.js";
import { openCount } from "../support/counting.js";
import { handheldOf } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { pickOrderOf } from "../support/warehouse.js";

const server = await serverForSuite();
const HOUR_MS = 3_600_000;
const LONG_AGO = "1970-01-01T00:00:00.000Z";

/** A bin of 100 bolts, a running order, and `pass(ms)`, which moves every clock. */
async function binOf100(context) {
	const { now } = Date;
	let aheadMs = 0;
	context.mock.method(Date, "now", () => now() + aheadMs);
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const place = { productId: bolt.id, containerId: (await plant.container()).id };
	await plant.stock(bolt, 100, place);
	const order = await plant.runningOrder(await plant.operator());
	const open = () => plant.list("/refused-actions?status=open");
	return {
		...{ plant, bolt, place, order, open },
		uses: `${order.path}/component-uses`,
		pass: (ms) => (aheadMs += ms),
		balance: () => plant.balance(bolt),
		bookAll: async () =>
			plant.post("/refused-actions/settle", {
				ids: (await open()).map(({ id }) => id),
				decision: "book",
			}),
	};
}

test("work dated 1970 is refused, changes no total, and is listed", async (t) => {
	const { plant, bolt, place, uses, open, balance } = await binOf100(t);
	const remove = `/containers/${place.containerId}/remove`;
	const tooOld = [422, "This was done more than 7 days ago. A supervisor can book it"];
	assert.deepEqual(await plant.refusal(uses, { ...place, qty: 30, at: LONG_AGO }), tooOld);
	assert.deepEqual(
		await plant.refusal(remove, { productId: bolt.id, qty: 5000, at: LONG_AGO }),
		tooOld,
	);
	assert.deepEqual([await balance(), (await open()).length], [100, 2]);
});

test("a balance that was set while the server's clock was ahead still goes down, and can be set again", async (t) => {
	const { plant, bolt, place, order, uses, pass, balance } = await binOf100(t);
	pass(2 * HOUR_MS);
	await plant.stock(bolt, 90, place);
	const handheld = await handheldOf(t, { server, plant });
	pass(-2 * HOUR_MS);
	await plant.post(uses, { ...place, qty: 10 });
	await plant.post(uses, { ...place, qty: 10, at: new Date(Date.now()).toISOString() });
	for (let i = 0; i < 2; i++) {
		await handheld.sync.perform(deduct, { id: order.id }, { ...place, qty: 10 });
		await handheld.settle();
	}
	assert.equal(await balance(), 50);
	await plant.stock(bolt, 45, place);
	assert.equal(await balance(), 45);
});

test("work that was refused while the server's clock was ahead is in a balance that is set afterwards", async (t) => {
	const { plant, bolt, place, order, uses, pass, balance, bookAll } = await binOf100(t);
	await plant.post(`${order.path}/cancel`);
	pass(2 * HOUR_MS);
	await assert.rejects(plant.post(uses, { ...place, qty: 30 }));
	pass(-2 * HOUR_MS);
	await plant.stock(bolt, 70, place);
	assert.deepEqual([(await bookAll()).done.length, await balance()], [1, 70]);
});

test("a bin that was moved while the server's clock was ahead can be picked from, and moved on", async (t) => {
	const { plant, bolt, place, pass, balance } = await binOf100(t);
	const { containerId } = place;
	const near = await plant.location();
	const far = await plant.location();
	const move = ({ id }) => plant.post(`/containers/${containerId}/move`, { locationId: id });
	const { lines } = await pickOrderOf(plant, [[bolt, 30]]);
	pass(2 * HOUR_MS);
	await move(near);
	pass(-2 * HOUR_MS);
	await plant.post(`${lines[0].path}/pick`, { containerId, locationId: near.id, qty: 30 });
	assert.deepEqual([await balance(), (await move(far)).locationId], [70, far.id]);
});

test("what is added to an order that ended while the server's clock was behind leaves the bin", async (t) => {
	const { plant, place, order, uses, pass, balance } = await binOf100(t);
	pass(600_000);
	await plant.post("/stock-adjustments", { ...place, qtyBase: 90 });
	pass(-2 * HOUR_MS);
	await plant.post(`${order.path}/cancel`);
	pass(2 * HOUR_MS);
	await plant.post(uses, { ...place, qty: 20, reason: "It was not scanned" });
	assert.equal(await balance(), 70);
});

// The bin is set to what it holds while the server's clock is wrong. The device's own is right throughout.
for (const [errorMs, setFirst] of [
	[2 * HOUR_MS, true],
	[-2 * HOUR_MS, false],
]) {
	test(`a server's clock that is ${errorMs / HOUR_MS} h off for a while asks for a recount`, async (t) => {
		const { plant, bolt, place, order, pass, balance, bookAll } = await binOf100(t);
		const handheld = await handheldOf(t, { server, plant });
		handheld.fateOf = () => "lost";
		const take30 = () => handheld.sync.perform(deduct, { id: order.id }, { ...place, qty: 30 });
		pass(600_000);
		if (!setFirst) await take30();
		await plant.location();
		pass(errorMs);
		await plant.stock(bolt, setFirst ? 100 : 70, place);
		pass(600_000 - errorMs);
		await plant.location();
		if (setFirst) await take30();
		pass(5 * HOUR_MS);
		await handheld.settle();

		assert.equal((await bookAll()).skipped[0].code, "recount_first");
		await plant.stock(bolt, 70, place);
		assert.deepEqual([(await bookAll()).done.length, await balance()], [1, 70]);
	});
}

// A worker takes 30 offline, and the bin is counted ten minutes before or after that. 70 are left.
for (const jumpMs of [HOUR_MS, -HOUR_MS]) {
	for (const countedFirst of [true, false]) {
		for (const postedFirst of [true, false]) {
			const name = `a clock that jumps ${jumpMs / HOUR_MS} h, with a count ${countedFirst ? "before" : "after"} and posted ${postedFirst ? "before" : "after"} the sync`;
			test(`${name}, asks for a recount`, async (t) => {
				const { plant, bolt, place, order, pass, balance, bookAll } = await binOf100(t);
				const count = await openCount(plant);
				const handheld = await handheldOf(t, { server, plant });
				handheld.fateOf = () => "lost";
				pass(2 * HOUR_MS);
				handheld.clockErrorMs = jumpMs;
				if (countedFirst) await count.enter(bolt, 100, place);
				pass(600_000);
				await handheld.sync.perform(deduct, { id: order.id }, { ...place, qty: 30 });
				pass(600_000);
				if (!countedFirst) await count.enter(bolt, 70, place);
				if (postedFirst) await count.post();
				pass(2 * HOUR_MS);
				await handheld.settle();

				if (postedFirst) {
					assert.match(handheld.unsynced[0].lastError, /^Nobody can tell.* Count it again/);
					assert.equal((await bookAll()).skipped.length, 1);
					await plant.stock(bolt, 70, place);
					assert.equal((await bookAll()).done.length, 1);
				} else {
					assert.equal((await count.tryPost()).status, 409);
					await count.enter(bolt, 70, place);
					await count.post();
				}
				assert.deepEqual([await balance(), (await plant.get(order.path)).uses.length], [70, 1]);
			});
		}
	}
}

test("a counter's clock that jumps around a deduction asks for a recount", async (t) => {
	const { plant, place, uses, pass } = await binOf100(t);
	const count = await openCount(plant);
	const handheld = await handheldOf(t, { server, plant });
	handheld.fateOf = () => "lost";
	handheld.clockErrorMs = HOUR_MS;
	await handheld.sync.perform(
		countEntry,
		{ id: count.id },
		{ ...place, locationId: plant.shelf.id, mode: "set", qty: 100 },
	);
	pass(600_000);
	await plant.post(uses, { ...place, qty: 30 });
	await handheld.settle();
	assert.equal((await count.tryPost()).status, 409);
});

test("a jumped clock on a line that nobody has counted meanwhile troubles nobody", async (t) => {
	const { plant, place, order, balance } = await binOf100(t);
	const handheld = await handheldOf(t, { server, plant });
	handheld.clockErrorMs = 400 * HOUR_MS;
	await handheld.sync.perform(deduct, { id: order.id }, { ...place, qty: 30 });
	await handheld.settle();
	assert.deepEqual([await balance(), handheld.unsynced], [70, []]);
});
