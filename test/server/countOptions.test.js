// Blind counts, approval and recounts, counts without preparation, and what is due.
import assert from "node:assert/strict";
import { test } from "node:test";
import { countNow } from "../../rules/actions/countNow.js";
import { countEntry } from "../../rules/actions/counts.js";
import { openCount } from "../support/counting.js";
import { handheldOf } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

async function counting(qty, fields) {
	const plant = await createPlant(server);
	const bolt = await plant.product({ name: "Bolt", sku: "BOLT" });
	await plant.stock(bolt, qty);
	const counter = await plant.member("counter");
	const count = await openCount(plant, { by: counter, ...fields });
	return { plant, bolt, counter, count, place: { productId: bolt.id, locationId: plant.shelf.id } };
}

test("no answer about a blind count tells a counter what the books expect", async () => {
	const { plant, bolt, counter, count, place } = await counting(14_703, { blind: true });
	const nut = await plant.product();
	await plant.stock(nut, 14_703);
	const answers = [await counter.get(count.path)];
	const line = await count.enter(bolt, 703, { note: "Damp" });
	answers.push(
		line,
		await count.enter(bolt, 704),
		await counter.post(`${count.path}/remarks`, { ...place, unmarked: true }),
		await counter.post(`${count.path}/entries/${line.entries[0].id}/remove`),
		await count.missing(nut),
		await counter.post(`${count.path}/finish-location`, { locationId: plant.shelf.id }),
		await counter.get(count.path),
		(await counter.get("/working-set")).changes.countLines,
	);
	assert.deepEqual((await counter.get(`${count.path}?lines=review`)).lines, []);
	assert.equal((await plant.get(`${count.path}?lines=review`)).lines[0].expectedQty, 14_703);
	answers.push(await count.post(), await counter.get(count.path));

	for (const answer of answers) {
		const text = JSON.stringify(answer);
		assert.match(text, /"expectedQty":null/);
		assert.doesNotMatch(text, /"(expected|difference)Qty":[-\d]/);
	}
	assert.equal(await plant.balance(bolt), 704);
});

test("a count that is made blind takes the expected quantities off devices", async () => {
	const { plant, bolt, counter, count } = await counting(10);
	await count.enter(bolt, 9);
	const { cursor } = await counter.get("/working-set");
	await plant.patch(count.path, { blind: true });
	const { changes } = await counter.get(`/working-set?cursor=${cursor}`);
	assert.equal(changes.countLines[0].expectedQty, null);
});

test("a difference over the limit needs a supervisor, and one at the limit does not", async () => {
	const { plant, bolt, counter, count } = await counting(100, { approveOverPct: 2 });
	await count.enter(bolt, 97);
	assert.deepEqual(await counter.refusal(`${count.path}/post`), [
		403,
		"A difference is over 2%, so a supervisor has to post this count",
	]);
	await plant.post(`${count.path}/post`);

	const next = await openCount(plant, { by: counter, approveOverPct: 2 });
	await plant.stock(bolt, 100);
	await next.enter(bolt, 98);
	await next.post();
	assert.equal(await plant.balance(bolt), 98);
});

test("a line that is sent back is blank, and holds up the posting until it is recounted", async () => {
	const { plant, bolt, counter, count, place } = await counting(100);
	await count.enter(bolt, 60);
	assert.equal((await counter.refusal(`${count.path}/recounts`, { lines: [place] }))[0], 403);
	const [line] = (await plant.post(`${count.path}/recounts`, { lines: [place] })).lines;
	assert.deepEqual([line.countedQty, line.recount], [null, "sentBack"]);
	assert.equal((await count.tryPost()).status, 409);
	assert.equal((await count.add(bolt, 98)).countedQty, 98);
	await count.post();
	assert.deepEqual(await count.adjustments(), [-2]);
});

test("a location is counted without Wi-Fi and with no count prepared", async (t) => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	await plant.stock(bolt, 10);
	const handheld = await handheldOf(t, { server, plant, member: await plant.member("counter") });
	handheld.fateOf = () => "lost";
	const locationId = plant.shelf.id;
	const { key: id } = await handheld.sync.perform(countNow, {}, { locationId });
	await handheld.sync.perform(
		countEntry,
		{ id },
		{ productId: bolt.id, locationId, mode: "set", qty: 8 },
	);

	const meanwhile = await openCount(plant);
	await handheld.settle();
	assert.deepEqual(handheld.unsynced, []);
	await plant.post(`/counts/${id}/post`);
	assert.equal(await plant.balance(bolt), 8);
	assert.deepEqual(await plant.refusal("/counts/now", { locationId }), [
		422,
		`The open count ${meanwhile.code} already covers A-01`,
	]);
});

test("locations are due by time, differences and refused work", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const ids = {};
	for (const [code, daysAgo, found] of [
		["FINE", 1, 0],
		["OLD", 5, 0],
		["OFF", 2, 3],
		["REFUSED", 1, 0],
	]) {
		const at = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
		ids[code] = (await plant.location({ code })).id;
		const count = await openCount(plant, { locationIds: [ids[code]], at });
		await count.enter(bolt, found, { at });
		await plant.post(`${count.path}/post`, { at });
	}
	const order = await plant.runningOrder(await plant.operator());
	const use = { productId: bolt.id, locationId: ids.REFUSED, qty: 1 };
	await plant.refusal(`${order.path}/component-uses`, use);
	await openCount(plant, { locationIds: [(await plant.location()).id] });

	const { items } = await plant.get("/due-locations");
	assert.deepEqual(
		items.map(({ code, differences, refused }) => [code, differences, refused]),
		[
			["A-01", 0, 0],
			["OFF", 1, 0],
			["REFUSED", 0, 1],
			["OLD", 0, 0],
			["FINE", 0, 0],
		],
	);
});
