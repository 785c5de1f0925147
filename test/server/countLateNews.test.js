// A bin is posted as missing while the news of where it went still waits on a device.
import assert from "node:assert/strict";
import { test } from "node:test";
import { busyShelf, minute } from "../support/busyShelf.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

async function postedAsMissing() {
	const shelf = await busyShelf(server, { inBin: true });
	await shelf.count.missing(shelf.bolt, { ...shelf.place, ...minute(5) });
	await shelf.count.post();
	assert.equal(await shelf.balance(), 0);
	return shelf;
}

test("a move from before the mark brings the stock back, less what was used", async () => {
	const { count, consume, moveBin, balance } = await postedAsMissing();
	await consume(2, minute(2));
	await moveBin(minute(3));
	assert.equal(await balance(), 8);
	await consume(1, minute(4));
	assert.deepEqual([await balance(), await count.adjustments()], [7, [-10, 2, 8]]);
});

test("a move after the mark, or there and back before it, brings nothing back", async () => {
	const { plant, moveBin, balance } = await postedAsMissing();
	await moveBin(minute(6));
	assert.equal(await balance(), 0);
	await moveBin(minute(2));
	await moveBin({ locationId: plant.shelf.id, ...minute(3) });
	assert.equal(await balance(), 0);
});

test("a supervisor's correction is not doubled by the late move", async () => {
	const { plant, bolt, place, moveBin, balance } = await postedAsMissing();
	await plant.stock(bolt, 9, place);
	await moveBin(minute(3));
	assert.equal(await balance(), 9);
});

test("another counter's earlier find of the bin counts, though it syncs after posting", async () => {
	const { bolt, place, far, farCount, binIsAt, balance } = await postedAsMissing();
	await farCount.enter(bolt, 8, { ...place, ...minute(3) });
	await farCount.post();
	assert.deepEqual([await balance(), await binIsAt()], [8, far.id]);
});

test("a serial that has turned up elsewhere does not come back with its bin", async () => {
	const { plant, place, count, moveBin } = await busyShelf(server, { inBin: true });
	const motor = await plant.product({ tracking: "serial" });
	for (const serial of ["S1", "S2"]) {
		await plant.stock(motor, 1, { ...place, serial, ...minute(0) });
		await count.missing(motor, { ...place, serial, ...minute(5) });
	}
	await count.post();
	await plant.stock(motor, 1, { serial: "S1" });
	await moveBin(minute(3));
	const lines = await plant.list(`/stock-lines?productId=${motor.id}`);
	assert.deepEqual(Object.fromEntries(lines.map((line) => [line.serial, line.containerId])), {
		S1: null,
		S2: place.containerId,
	});
});

test("a count that the wrong mark had covered is booked once the mark is withdrawn", async () => {
	const { plant, bolt, place, count, farCount, moveBin, balance } = await busyShelf(server, {
		inBin: true,
	});
	await moveBin(minute(2));
	await farCount.enter(bolt, 8, { ...place, ...minute(3) });
	await moveBin({ locationId: plant.shelf.id, ...minute(4) });
	await count.missing(bolt, { ...place, ...minute(6) });
	await count.post();
	await farCount.post();
	assert.equal(await balance(), 0);
	await moveBin(minute(5));
	assert.equal(await balance(), 8);
});
