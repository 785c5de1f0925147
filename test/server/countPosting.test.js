// What a count posts while work goes on around it.
import assert from "node:assert/strict";
import { test } from "node:test";
import { busyShelf, minute } from "../support/busyShelf.js";
import { openCount } from "../support/counting.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

async function assertRecount(count, code, reason) {
	const { status, body } = await count.tryPost();
	assert.equal(status, 409);
	assert.equal(
		body.message,
		`Nothing was posted. Recount or clear: Bolt (BOLT) at A-01, as ${reason}`,
	);
	assert.deepEqual(
		body.lines.map(({ recount }) => recount),
		[code],
	);
	assert.deepEqual(await count.adjustments(), []);
}

test("what was consumed before or after a line was counted is no difference", async () => {
	const { bolt, count, consume, balance } = await busyShelf(server);
	await consume(1);
	assert.equal((await count.lineOf(bolt)).expectedQty, 9);
	await count.enter(bolt, 9);
	await consume(1);
	assert.equal((await count.lineOf(bolt)).expectedQty, 9);
	await count.post();
	assert.deepEqual([await balance(), await count.adjustments()], [8, []]);
});

test("a deduction that syncs before posting changes what the line expected", async () => {
	const { bolt, count, consume, balance } = await busyShelf(server);
	await count.enter(bolt, 7, minute(5));
	await consume(3, minute(4));
	assert.equal((await count.post()).lines[0].expectedQty, 7);
	assert.deepEqual([await balance(), await count.adjustments()], [7, []]);
});

test("a deduction that syncs after posting is already in the counted balance", async () => {
	const { bolt, count, consume, balance } = await busyShelf(server);
	await count.enter(bolt, 2, minute(5));
	await count.post();
	await consume(8, minute(4));
	assert.deepEqual([await balance(), await count.adjustments()], [2, [-8, 8]]);
});

for (const [name, moment] of [
	["", {}],
	[", also within one millisecond", minute(5)],
]) {
	test(`undoing a mistaken deduction that a count has corrected adds nothing${name}`, async () => {
		const { bolt, count, consume, undo, balance } = await busyShelf(server);
		const mistake = await consume(4, moment);
		await count.enter(bolt, 10, moment);
		await count.post();
		await undo(mistake);
		assert.equal(await balance(), 10);
	});

	test(`a line that a later adjustment covers posts nothing${name}`, async () => {
		const { plant, bolt, count, balance } = await busyShelf(server);
		await count.enter(bolt, 8, moment);
		await plant.stock(bolt, 8, moment);
		assert.equal((await count.post()).lines[0].skipped, "countedLater");
		assert.equal(await balance(), 8);
	});
}

test("an entry is never dated before its count", async () => {
	const { bolt, count } = await busyShelf(server);
	const { entries, expectedQty } = await count.enter(bolt, 10, minute(-60));
	assert.deepEqual([entries[0].at, expectedQty], [minute(1).at, 10]);
});

for (const order of [
	[0, 1],
	[1, 0],
]) {
	const postBoth = async (...counts) => {
		for (const index of order) await counts[index].post();
	};

	test(`a bin counted at A, moved and counted at B loses its difference once (${order})`, async () => {
		const { bolt, place, count, farCount, far, moveBin, binIsAt, balance } = await busyShelf(
			server,
			{
				inBin: true,
			},
		);
		await count.enter(bolt, 8, place);
		await moveBin();
		await farCount.enter(bolt, 8, place);
		await postBoth(count, farCount);
		assert.deepEqual([await balance(), await binIsAt()], [8, far.id]);
	});

	test(`a bin found at B and then missed at A moves to B with its stock (${order})`, async () => {
		const { bolt, place, count, farCount, far, binIsAt, balance } = await busyShelf(server, {
			inBin: true,
		});
		await farCount.enter(bolt, 9, place);
		await count.missing(bolt, place);
		await postBoth(count, farCount);
		assert.deepEqual([await balance(), await binIsAt()], [9, far.id]);
	});
}

test("a bin that had left before it was marked missing keeps its stock", async () => {
	const { bolt, place, count, far, moveBin, binIsAt, balance } = await busyShelf(server, {
		inBin: true,
	});
	await count.missing(bolt, { ...place, locationId: null, ...minute(5) });
	await moveBin(minute(4));
	assert.equal((await count.post()).lines[0].skipped, "containerElsewhere");
	assert.deepEqual([await balance(), await binIsAt()], [10, far.id]);
});

test("what is missing from a bin that was found elsewhere is booked as lost", async () => {
	const { plant, bolt, place, farCount, far, binIsAt, balance } = await busyShelf(server, {
		inBin: true,
	});
	await farCount.enter(await plant.product(), 1, place);
	await farCount.missing(bolt, place);
	await farCount.post();
	assert.deepEqual([await balance(), await binIsAt()], [0, far.id]);
});

test("a bin that was taken away half counted keeps what was then marked missing", async () => {
	const { plant, bolt, place, count, far, moveBin, binIsAt, balance } = await busyShelf(server, {
		inBin: true,
	});
	await count.enter(await plant.product(), 1, place);
	await moveBin();
	await count.missing(bolt, place);
	await count.post();
	assert.deepEqual([await balance(), await binIsAt()], [10, far.id]);
});

test("a bin that was found and then moved on keeps what was then marked missing", async () => {
	const { plant, bolt, place, farCount, moveBin, binIsAt, balance } = await busyShelf(server, {
		inBin: true,
	});
	const found = { ...place, carrierId: place.containerId };
	const { id: locationId } = await plant.location();
	await farCount.enter(await plant.product(), 1, found);
	await moveBin({ locationId });
	await farCount.missing(bolt, found);
	await farCount.post();
	assert.deepEqual([await balance(), await binIsAt()], [10, locationId]);
});

test("a pallet found elsewhere moves with its packages, except one that was found apart", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const far = await plant.location();
	const pallet = await plant.container();
	const packed = { kind: "package", locationId: null, parentId: pallet.id };
	const carried = await plant.container(packed);
	const apart = await plant.container(packed);
	const count = await openCount(plant, { locationIds: [plant.shelf.id, far.id] });
	await count.enter(bolt, 1, { containerId: apart.id });
	await count.enter(bolt, 1, { containerId: carried.id, carrierId: pallet.id, locationId: far.id });
	await count.post();
	const places = (await plant.list("/containers")).map(({ id, locationId, parentId }) => [
		id,
		[locationId, parentId],
	]);
	assert.deepEqual(Object.fromEntries(places), {
		[pallet.id]: [far.id, null],
		[carried.id]: [far.id, pallet.id],
		[apart.id]: [plant.shelf.id, null],
	});
});

test("a serial found elsewhere moves there with its lot, unless it has been used since", async () => {
	const { plant, far, farCount, count, consume } = await busyShelf(server);
	const motor = await plant.product({ tracking: "serial" });
	for (const serial of ["S1", "S2", "S3"]) {
		await plant.stock(motor, 1, { serial, lot: "MO-7", ...minute(0) });
		await farCount.enter(motor, null, { serial, ...minute(2) });
	}
	assert.deepEqual(await farCount.refusal(motor, 1, { serial: "s1", mode: "add" }), [
		422,
		"Serial S1 is already counted",
	]);
	assert.deepEqual(await farCount.refusal(motor, 2, { serial: "S1" }), [
		422,
		"A serial always has quantity 1",
	]);
	await consume(1, { productId: motor.id, serial: "S2" });
	await count.missing(motor, { serial: "S3" });
	await count.post();
	await farCount.post();
	const stock = await plant.list(`/stock-lines?productId=${motor.id}`);
	assert.deepEqual(
		stock.map(({ serial, lot, locationId }) => [serial, lot, locationId]),
		[
			["S1", "MO-7", far.id],
			["S3", "MO-7", far.id],
		],
	);
});

test("a line that would make stock negative blocks the whole posting until it is recounted", async () => {
	const { plant, bolt, count, consume, balance } = await busyShelf(server);
	await count.enter(await plant.product(), 1);
	await count.enter(bolt, 2);
	await consume(5);
	await assertRecount(count, "moreHasLeft", "more has left since than was counted");
	await count.enter(bolt, 4);
	await count.post();
	assert.equal(await balance(), 4);
});

test("a tally whose stock moved between its entries is recounted, unless the move was undone", async () => {
	const { bolt, count, consume, undo, balance } = await busyShelf(server);
	await count.enter(bolt, 6, minute(2));
	await count.add(bolt, 4, minute(4));
	const use = await consume(1, minute(3));
	await assertRecount(count, "stockMoved", "stock moved while it was being counted");
	await undo(use);
	await count.post();
	assert.equal(await balance(), 10);
});

test("a line is recounted when a deduction from before its count is undone", async () => {
	const { bolt, count, consume, undo, balance } = await busyShelf(server);
	const use = await consume(1);
	await count.enter(bolt, 9);
	await undo(use);
	await assertRecount(
		count,
		"undoneSince",
		"a deduction from before the count was undone afterwards",
	);
	await count.enter(bolt, 9);
	await count.post();
	assert.equal(await balance(), 9);
});

test("a line is recounted when its stock moved while the keypad was open", async () => {
	const { bolt, count, consume } = await busyShelf(server);
	await count.enter(bolt, 10, { tookMs: 120_000, ...minute(4) });
	await consume(1, minute(3));
	await assertRecount(count, "stockMoved", "stock moved while it was being counted");
});

test("output that is counted with too little stock is not booked twice", async () => {
	const { plant, bolt, count } = await busyShelf(server);
	const fields = { productId: bolt.id, outputLocationId: plant.shelf.id };
	const order = await plant.runningOrder(plant, fields);
	await plant.post(`${order.path}/output`, { addQty: 3 });
	await count.enter(bolt, 9);
	await plant.post(`${order.path}/complete`);
	const reason = `${order.number} had output here that was not stored yet`;
	await assertRecount(count, "outputNotStored", reason);
});

test("a bin that was marked missing and then found keeps the line that nobody counted", async () => {
	const { plant, bolt, place, count, far, farCount, binIsAt, balance } = await busyShelf(server, {
		inBin: true,
	});
	const nut = await plant.product();
	await plant.stock(nut, 5, place);
	await plant.patch(farCount.path, { archived: true });
	await plant.patch(count.path, { locationIds: [plant.shelf.id, far.id] });
	for (const product of [bolt, nut]) await count.missing(product, place);
	await count.enter(nut, 4, { ...place, locationId: far.id });
	assert.equal((await count.lineOf(bolt)).skipped, "containerElsewhere");
	await count.post();
	assert.deepEqual([await balance(), await plant.balance(nut), await binIsAt()], [10, 4, far.id]);
});

test("the review names the line that a serial leaves", async () => {
	const { plant, farCount } = await busyShelf(server);
	const motor = await plant.product({ tracking: "serial" });
	await plant.stock(motor, 1, { serial: "S1" });
	const { locationId } = await farCount.enter(motor, 1, { serial: "S1" });
	const { lines } = await plant.get(`${farCount.path}?lines=review`);
	assert.deepEqual(
		lines.map((line) => [line.locationId, line.differenceQty, line.foundAt?.locationId]),
		[
			[locationId, 1, undefined],
			[plant.shelf.id, -1, locationId],
		],
	);
	await farCount.post();
	assert.deepEqual(await farCount.adjustments(), [-1, 1]);
});

test("the review promises no move for a stray bin that has been moved since", async () => {
	const { plant, bolt, place, farCount, moveBin, binIsAt } = await busyShelf(server, {
		inBin: true,
	});
	const movesOf = async () => (await plant.get(farCount.path)).containerMoves;
	await farCount.enter(bolt, 10, place);
	assert.equal((await movesOf()).length, 1);
	const { id: locationId } = await plant.location();
	await moveBin({ locationId });
	assert.deepEqual(await movesOf(), []);
	await farCount.post();
	assert.equal(await binIsAt(), locationId);
});

test("two tallies that crossed without Wi-Fi are recounted, not added up", async () => {
	const { bolt, count } = await busyShelf(server);
	const { tally } = await count.enter(bolt, 5, minute(2));
	await count.add(bolt, 5, { tallyId: tally.id, ...minute(4) });
	await count.enter(bolt, 10, minute(3));
	await assertRecount(
		count,
		"crossed",
		"an entry was added to a count that had been replaced or removed",
	);
});

test("a surplus that may be an order's unbooked output is recounted, also once it is booked", async () => {
	const { plant, bolt, count, farCount, balance } = await busyShelf(server);
	const order = await plant.runningOrder(plant, {
		productId: bolt.id,
		outputLocationId: plant.shelf.id,
	});
	await plant.post(`${order.path}/output`, { producedQty: 5, ...minute(2) });
	await count.enter(bolt, 15, minute(3));
	await farCount.enter(bolt, 1);
	await farCount.post();
	const reason = `${order.number} had output here that was not stored yet`;
	await assertRecount(count, "outputNotStored", reason);
	await plant.post(`${order.path}/complete`);
	await assertRecount(count, "outputNotStored", reason);
	await count.enter(bolt, 15);
	await count.post();
	assert.equal(await balance(), 16);
});
