// Counts as records, and the entries that counters make.
import assert from "node:assert/strict";
import { test } from "node:test";
import { placeOf } from "../../rules/stock/lines.js";
import { openCount } from "../support/counting.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const PACKS = [
	{ code: "box", factor: 100 },
	{ code: "bag", factor: 25 },
];

async function shelfWith(qty, fields, place) {
	const plant = await createPlant(server);
	const product = await plant.product({ name: "Bolt", ...fields });
	await plant.stock(product, qty, place);
	return { plant, product, count: await openCount(plant) };
}

test("10 pcs are expected, 1 box of 12 is counted, and posting books +2", async () => {
	const { plant, product, count } = await shelfWith(10, { units: [{ code: "box", factor: 12 }] });
	const line = await count.enter(product, 1, { unitCode: "BOX" });
	assert.deepEqual([line.expectedQty, line.countedQty, line.unitCode], [10, 12, "box"]);
	const posted = await count.post();
	assert.equal(posted.status, "posted");
	assert.deepEqual(posted, await plant.get(count.path));
	assert.deepEqual(await count.adjustments(), [2]);
});

test("lines marked missing post as 0, and a blank line stays as it is", async () => {
	const { plant, product: untouched, count } = await shelfWith(7);
	const lines = [];
	for (const qty of [1, 2, 3]) lines.push(placeOf(await plant.stock(await plant.product(), qty)));
	const marked = (await plant.post(`${count.path}/missing`, { lines })).lines;
	assert.deepEqual(
		marked.map(({ countedQty, missing }) => [countedQty, missing]),
		[
			[null, false],
			[0, true],
			[0, true],
			[0, true],
		],
	);
	await count.post();
	assert.deepEqual(await count.adjustments(), [-3, -2, -1]);
	assert.equal(await plant.balance(untouched), 7);
});

test("an unmarked item goes onto the line that expects it", async () => {
	const { plant, product, count } = await shelfWith(500);
	await count.add(product, 480, { unmarked: true, note: "Grey tub" });
	const [line, ...others] = await count.lines();
	assert.deepEqual(
		[line.expectedQty, line.unmarked, line.note, others],
		[500, true, "Grey tub", []],
	);
	await count.post();
	assert.equal(await plant.balance(product), 480);
});

test("a product that was never stocked is counted from 0", async () => {
	const { plant, count } = await shelfWith(1);
	const surprise = await plant.product();
	assert.equal((await count.enter(surprise, 4)).expectedQty, 0);
	await count.post();
	assert.deepEqual(await count.adjustments(), [4]);
});

test("a tally adds up across units and people, and each entry can be removed", async () => {
	const { plant, product, count } = await shelfWith(360, { units: PACKS });
	const second = await plant.member("counter");
	await count.enter(product, 3, { unitCode: "box" });
	await count.add(product, 2, { unitCode: "bag", id: "two-bags" });
	const rest = { productId: product.id, locationId: plant.shelf.id, mode: "add", qty: 17 };
	const line = await second.post(`${count.path}/entries`, rest);
	assert.equal(line.countedQty, 367);
	assert.deepEqual(
		line.entries.map(({ userId }) => userId),
		[plant.userId, plant.userId, second.userId],
	);

	const remove = (id) => `${count.path}/entries/${id}/remove`;
	assert.equal((await second.post(remove("two-bags"))).countedQty, 317);
	assert.deepEqual(await second.refusal(remove("two-bags")), [
		422,
		"This entry is already removed",
	]);
	assert.deepEqual(await second.refusal(remove("never-made")), [404, "Entry not found"]);
	assert.equal((await count.refusal(product, 1, { id: "two-bags" }))[0], 422);

	const cleared = await second.post(remove(line.entries[0].id), { alsoIds: [line.entries[2].id] });
	assert.equal(cleared.countedQty, null);
	await count.post();
	assert.deepEqual(await count.adjustments(), []);
});

test("a bin on the scale is counted by a sample's unit weight, and marked as estimated", async () => {
	const { product, count } = await shelfWith(500);
	const weight = { scaleCode: "SC:S1;W:6260;U:g", tareKg: 0.5 };
	assert.deepEqual(await count.refusal(product, null, weight), [
		422,
		"Bolt has no unit weight, so enter its quantity too",
	]);
	const line = await count.enter(product, null, { ...weight, unitWeightKg: 0.012 });
	assert.deepEqual([line.countedQty, line.estimated, line.entries[0].weightKg], [480, true, 5.76]);
});

test("a blank quantity is refused, never taken as 0", async () => {
	const { product, count } = await shelfWith(5);
	assert.deepEqual(await count.refusal(product, null), [400, "Enter a quantity or a weight"]);
	assert.equal((await count.refusal(product, -1))[0], 400);
	assert.equal((await count.lineOf(product)).countedQty, null);
});

test("a lot may be left out where one matches, and a new lot brings its expiry", async () => {
	const { plant, product, count } = await shelfWith(5, { tracking: "batch" }, { lot: "L1" });
	assert.equal((await count.enter(product, 3)).lot, "L1");
	assert.equal((await count.add(product, 1, { lot: " l1" })).countedQty, 4);
	await count.enter(product, 2, { lot: "L2", expiry: "2031-05-01" });
	assert.deepEqual(await count.refusal(product, 3), [
		422,
		"Bolt is here in lots L1, L2. Choose one",
	]);
	await count.post();
	const stock = await plant.list(`/stock-lines?productId=${product.id}`);
	assert.deepEqual(
		stock.map(({ lot, expiry, qtyBase }) => [lot, expiry, qtyBase]),
		[
			["L1", null, 4],
			["L2", "2031-05-01", 2],
		],
	);
});

test("a posted count is read-only, and its lines no longer follow the books", async () => {
	const { plant, product, count } = await shelfWith(10);
	const { entries } = await count.enter(product, 8);
	const posted = await count.post();
	const readOnly = [422, `Count ${count.code} is posted and read-only`];
	assert.deepEqual(await count.refusal(product, 9), readOnly);
	for (const route of ["post", `entries/${entries[0].id}/remove`]) {
		assert.deepEqual(await plant.refusal(`${count.path}/${route}`), readOnly);
	}
	assert.equal((await plant.send("PATCH", count.path, { code: "OTHER" })).status, 422);
	await plant.stock(await plant.product(), 3);
	assert.deepEqual(await count.lines(), posted.lines);
	assert.deepEqual(await count.adjustments(), [-2]);
});

test("a count of products finds them at every location and in nested packages", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const nut = await plant.product({ name: "Nut" });
	const far = await plant.location();
	const pallet = await plant.container({ locationId: far.id });
	const box = await plant.container({ kind: "package", locationId: null, parentId: pallet.id });
	await plant.stock(bolt, 1);
	await plant.stock(bolt, 2, { containerId: box.id });
	await plant.stock(nut, 3);
	const count = await openCount(plant, { locationIds: [], productIds: [bolt.id] });
	assert.deepEqual(
		(await count.lines()).map((line) => [line.locationId, line.containerId, line.expectedQty]),
		[
			[plant.shelf.id, null, 1],
			[far.id, box.id, 2],
		],
	);
	assert.deepEqual(await count.refusal(nut, 3), [422, "Nut is not in this count"]);
});

test("two open counts share a location only for different products", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const nut = await plant.product();
	const bolts = await openCount(plant, { productIds: [bolt.id] });
	const another = (fields) =>
		plant.refusal("/counts", { code: "NEXT", locationIds: [plant.shelf.id], ...fields });
	const taken = [422, `The open count ${bolts.code} already covers A-01`];
	assert.deepEqual(await another(), taken);
	assert.deepEqual(await another({ locationIds: [], productIds: [nut.id, bolt.id] }), taken);
	assert.deepEqual(await another({ locationIds: [] }), [422, "Choose locations, products or both"]);
	await openCount(plant, { productIds: [nut.id] });

	await plant.patch(bolts.path, { archived: true });
	await openCount(plant, { productIds: [bolt.id] });
	assert.equal((await plant.send("PATCH", bolts.path, { archived: false })).status, 422);
});

test("a count takes only its own locations, and keeps those that were counted", async () => {
	const { plant, product, count } = await shelfWith(1);
	const far = await plant.location({ code: "FAR" });
	assert.deepEqual(await count.refusal(product, 1, { locationId: far.id }), [
		422,
		"FAR is not in this count",
	]);
	await count.enter(product, 1);
	const moved = await plant.send("PATCH", count.path, { locationIds: [far.id] });
	assert.equal(moved.body.message, "What has already been counted must stay in the count");
});

test("counting needs the counter's role and the company's own records", async () => {
	const { plant, product, count } = await shelfWith(1);
	const other = await shelfWith(1);
	const operator = await plant.member("operator");
	assert.equal((await operator.refusal(`${count.path}/post`))[0], 403);
	assert.equal((await other.plant.refusal(`${count.path}/post`))[0], 404);
	assert.equal((await count.refusal(other.product, 1))[0], 404);
	const { id } = await other.plant.container();
	for (const foreign of [
		{ containerId: id },
		{ carrierId: id },
		{ locationId: other.plant.shelf.id },
	]) {
		assert.equal((await count.refusal(product, 1, foreign))[0], 404);
	}
});

test("a note about something unidentified reaches the review and moves no stock", async () => {
	const { plant, count } = await shelfWith(1);
	await plant.post(`${count.path}/notes`, {
		locationId: plant.shelf.id,
		note: "Blue drum, no label",
	});
	const { notes } = await count.post();
	assert.deepEqual(
		notes.map(({ note, userId }) => [note, userId]),
		[["Blue drum, no label", plant.userId]],
	);
	assert.deepEqual(await count.adjustments(), []);
});

test("after an entry, a device fetches that one line and nothing else", async () => {
	const { plant, product, count } = await shelfWith(1);
	await count.enter(await plant.product(), 5);
	const { cursor } = await plant.get("/working-set");
	const line = await count.enter(product, 2);
	assert.deepEqual((await plant.get(`/working-set?cursor=${cursor}`)).changes, {
		countLines: [line],
	});
});

test("removing a Missing brings back the count before it, whichever came first", async () => {
	for (const arrivesLate of [false, true]) {
		const { plant, product, count } = await shelfWith(100);
		const enter = () => count.enter(product, 80, { at: count.openedAt });
		if (!arrivesLate) await enter();
		const [{ entries }] = (await count.missing(product)).lines;
		await plant.post(`${count.path}/entries/${entries[0].id}/remove`);
		if (arrivesLate) await enter();
		await count.post();
		assert.equal(await plant.balance(product), 80);
	}
});

test("a note outlasts a Replace, and is in the review of a line that agrees", async () => {
	const { plant, product, count } = await shelfWith(10);
	await count.enter(product, 9, { note: "Damp" });
	await count.enter(product, 10);
	const place = { productId: product.id, locationId: plant.shelf.id };
	await plant.post(`${count.path}/remarks`, { ...place, note: "Torn", unmarked: true });
	const [line] = (await plant.get(`${count.path}?lines=review`)).lines;
	assert.deepEqual([line.countedQty, line.note, line.unmarked], [10, "Damp; Torn", true]);
});

test("a line that was counted at another location cannot be marked missing", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product({ name: "Bolt" });
	const far = await plant.location({ code: "FAR" });
	const place = { productId: bolt.id, containerId: (await plant.container()).id };
	const count = await openCount(plant, { locationIds: [far.id, plant.shelf.id] });
	await count.enter(bolt, 3, place);
	const lines = [{ ...place, locationId: plant.shelf.id }];
	assert.deepEqual(await plant.refusal(`${count.path}/missing`, { lines }), [
		422,
		"Bolt was counted at FAR, so it is not missing",
	]);
});

test("half a piece is no count", async () => {
	const { product, count } = await shelfWith(10, { units: PACKS });
	assert.equal((await count.refusal(product, 2.5))[0], 422);
	assert.equal((await count.enter(product, 2.5, { unitCode: "box" })).countedQty, 250);
});
