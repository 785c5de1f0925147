// Counting, mistakes, production, container moves and late syncs, against a model of the shelves.
//
// The model knows what physically lies on each line, and when it changed without anyone booking it.
// In the end the books may differ from the shelf only by what slipped since someone last looked.
// The supervisor does what the product asks for: books the refused work, and recounts when told to.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { placeKey } from "../../rules/stock/lines.js";
import { isoTime } from "../../rules/time.js";
import { openCount } from "../support/counting.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const plant = await createPlant(await serverForSuite());
await plant.post("/registrations", { workCenterId: plant.workCenter.id });

/** A later seed runs only while some situation has not been met. */
const SEEDS = [5, 6, 7, 8];
const COUNTERS = ["counter 0", "counter 1"];
const DEVICES = ["operator", "handler", ...COUNTERS];
const ASKS_FOR_RECOUNT = ["too_unsure_to_book", "recount_first"];
const met = { recounts: 0, skipped: 0, differences: 0, booked: 0, recountsLate: 0, takenBack: 0 };

async function newWorld() {
	let clock = Date.now() - 3_600_000;
	const now = () => isoTime((clock += 1000));
	const product = await plant.product();
	const shelves = [await plant.location(), await plant.location()].map(({ id }) => ({ id }));
	const lines = [{ locationId: shelves[0].id }];
	for (const { id: locationId } of shelves) {
		lines.push({ locationId, containerId: (await plant.container({ locationId })).id });
	}
	for (const line of lines) {
		await plant.stock(product, 1000, { ...line, at: now() });
		const id = placeKey({ productId: product.id, ...line });
		Object.assign(line, { id, qty: 1000, slips: [], observedAt: "" });
	}
	const uses = `${(await plant.runningOrder(plant)).path}/component-uses`;
	const queues = Object.fromEntries(DEVICES.map((device) => [device, []]));
	const world = { now, product, shelves, lines, uses, queues, counts: [], mistakes: [] };
	Object.assign(world, { lineOfOp: new Map(), sentIds: new Set() });
	for (const shelf of shelves) await reopen(world, shelf);
	return world;
}

async function reopen({ now, counts }, shelf) {
	shelf.count = await openCount(plant, { locationIds: [shelf.id], at: now() });
	counts.push(shelf.count);
}

const placeOf = ({ product }, { locationId, containerId }) => ({
	productId: product.id,
	locationId,
	containerId,
});
const shelfOf = ({ shelves }, line) => shelves.find(({ id }) => id === line.locationId);
const otherShelf = ({ shelves }, line) => shelves.find(({ id }) => id !== line.locationId);

/** Queues a request about a line on a device, and gives its `clientOpId` and `at`. */
function queue(world, device, line, path, fields) {
	const body = { clientOpId: randomUUID(), at: world.now(), ...fields };
	world.lineOfOp.set(body.clientOpId, line);
	world.queues[device].push([path, body]);
	return body;
}

async function sync({ queues, sentIds }, device) {
	for (const [path, body] of queues[device].splice(0)) {
		const { status, body: answer } = await plant.send("POST", path, body);
		assert.ok(status === 200 || answer.refusedId || answer.moot, `${path}: ${answer.message}`);
		if (status === 200) sentIds.add(body.clientOpId);
	}
}

function enter(world, device, line, fields) {
	const path = `${shelfOf(world, line).count.path}/entries`;
	return queue(world, device, line, path, { ...placeOf(world, line), ...fields });
}

function markMissing(world, device, line, { id: locationId, count }) {
	const lines = [placeOf(world, { ...line, locationId })];
	return queue(world, device, line, `${count.path}/missing`, { lines });
}

async function recount(world, line) {
	line.observedAt = world.now();
	await plant.stock(world.product, line.qty, { ...placeOf(world, line), at: line.observedAt });
}

const stockOf = ({ product }) => plant.list(`/stock-lines?productId=${product.id}`);
const lineWithId = ({ lines }, { id }) => lines.find((line) => line.id === id);

async function booksOf(world) {
	const stock = await stockOf(world);
	const books = {};
	for (const { id, containerId, locationId } of world.lines) {
		const holder = containerId ? await plant.get(`/containers/${containerId}`) : { locationId };
		const qty = stock.find((line) => placeKey(line) === id)?.qtyBase ?? 0;
		books[id] = { qty, locationId: holder.locationId };
	}
	return books;
}

/** Posts a count, and checks that this does to the books just what its review said. */
async function post(world, shelf) {
	const { count } = shelf;
	for (const line of (await count.lines()).filter(({ recount }) => recount)) {
		assert.equal((await count.tryPost()).status, 409);
		await recount(world, lineWithId(world, line));
		met.recounts++;
	}
	const { lines, containerMoves } = await plant.get(`${count.path}?lines=review`);
	const promised = await booksOf(world);
	for (const { id, differenceQty } of lines) promised[id].qty += differenceQty;
	for (const { containerId, locationId } of containerMoves) {
		promised[world.lines.find((line) => line.containerId === containerId).id].locationId =
			locationId;
	}
	await plant.post(`${count.path}/post`, { at: world.now() });
	assert.deepEqual(await booksOf(world), promised);
	met.skipped += lines.filter(({ skipped }) => skipped).length;
	met.differences += lines.filter(({ differenceQty }) => differenceQty).length;
	await reopen(world, shelf);
}

/** Whoever has seen a mistake can take it back. */
function putRight(world, { device, line, path, clientOpId }, colleague) {
	const isSeen = COUNTERS.includes(device) && world.sentIds.has(clientOpId);
	queue(world, isSeen ? colleague : device, line, path, {});
}

async function settleAll(world) {
	for (const mistake of world.mistakes.splice(0)) putRight(world, mistake, mistake.device);
	for (const device of DEVICES) await sync(world, device);
	for (const mayAsk of [true, false]) {
		const open = await plant.list("/refused-actions?status=open");
		const items = open.filter(({ clientOpId }) => world.lineOfOp.has(clientOpId));
		const ids = items.map(({ id }) => id);
		const { done, skipped } = await plant.post("/refused-actions/settle", {
			ids,
			decision: "book",
		});
		met.booked += done.length;
		for (const { id, code, message } of skipped) {
			assert.ok(mayAsk && ASKS_FOR_RECOUNT.includes(code), message);
			await recount(world, world.lineOfOp.get(items.find((item) => item.id === id).clientOpId));
			met.recountsLate++;
		}
	}
}

const STEPS = {
	slip(world, { line, qty, heads }) {
		line.slips.push({ at: world.now(), qty: heads ? qty : -qty });
		line.qty += line.slips.at(-1).qty;
	},
	consume(world, { line, qty }) {
		line.qty -= qty;
		queue(world, "operator", line, world.uses, { ...placeOf(world, line), qty });
	},
	deductByMistake(world, { line, qty }) {
		const { clientOpId } = queue(world, "operator", line, world.uses, {
			...placeOf(world, line),
			qty,
		});
		world.mistakes.push({ device: "operator", line, path: `${world.uses}/${clientOpId}/reverse` });
	},
	adjust: (world, { line }) => recount(world, line),
	move(world, { line }) {
		if (!line.containerId) return;
		const { id: locationId } = otherShelf(world, line);
		line.locationId = locationId;
		queue(world, "handler", line, `/containers/${line.containerId}/move`, { locationId });
	},
	count(world, { line, counter }) {
		line.observedAt = enter(world, counter, line, { mode: "set", qty: line.qty }).at;
	},
	/** Production may take from the part that is already counted. */
	tally(world, { line, qty, counter, heads }) {
		const first = enter(world, counter, line, { mode: "set", qty: line.qty - qty });
		if (heads) STEPS.consume(world, { line, qty });
		const { at } = enter(world, counter, line, { mode: "add", qty, tallyId: first.clientOpId });
		line.observedAt = at;
	},
	/** A wrong Replace, or a wrong Missing. */
	miscount(world, { line, qty, counter, heads }) {
		const shelf = shelfOf(world, line);
		const { clientOpId } = heads
			? markMissing(world, counter, line, shelf)
			: enter(world, counter, line, { mode: "set", qty: line.qty + 100 * qty });
		const path = `${shelf.count.path}/entries/${clientOpId}${heads ? "-0" : ""}/remove`;
		world.mistakes.push({ device: counter, line, path, clientOpId });
	},
	putRight(world, { qty, counter }) {
		const [mistake] = world.mistakes.splice(qty % world.mistakes.length, 1);
		if (mistake) putRight(world, mistake, counter);
	},
	/** A bin is looked for where it is not. */
	miss(world, { line, counter }) {
		if (line.containerId) markMissing(world, counter, line, otherShelf(world, line));
	},
	/** All of a line has really gone. */
	lose(world, { line, counter, qty }) {
		if (qty > 3) return;
		line.slips.push({ at: world.now(), qty: -line.qty });
		line.qty = 0;
		line.observedAt = markMissing(world, counter, line, shelfOf(world, line)).at;
	},
	sync: (world, { device }) => sync(world, device),
	async post(world, { line, counter }) {
		await sync(world, counter);
		await post(world, shelfOf(world, line));
	},
};
const NEED_STOCK = ["slip", "consume", "deductByMistake", "tally", "miscount"];

const anyStep = fc.record({
	name: fc.constantFrom(...Object.keys(STEPS), "count", "slip", "sync"),
	lineIndex: fc.nat(2),
	qty: fc.integer({ min: 1, max: 9 }),
	heads: fc.boolean(),
	counter: fc.constantFrom(...COUNTERS),
	device: fc.constantFrom(...DEVICES),
});

async function checkStory(steps) {
	const world = await newWorld();
	for (const step of steps) {
		const line = world.lines[step.lineIndex];
		if (line.qty > 0 || !NEED_STOCK.includes(step.name))
			await STEPS[step.name](world, { ...step, line });
	}
	await settleAll(world);
	for (const shelf of world.shelves) await post(world, shelf);
	for (const count of world.counts) {
		const asked = (await count.lines()).filter(({ recount }) => recount);
		for (const line of asked) await recount(world, lineWithId(world, line));
	}
	const movements = await plant.list(`/movements?productId=${world.product.id}`);
	met.takenBack += movements.filter(({ reason }) => reason === "entryRemoved").length;

	const knowable = ({ qty, slips, observedAt }) =>
		slips.reduce((sum, slip) => (slip.at > observedAt ? sum - slip.qty : sum), qty);
	const truth = (line) => [line.id, { qty: knowable(line), locationId: line.locationId }];
	assert.deepEqual(await booksOf(world), Object.fromEntries(world.lines.map(truth)));
}

test("the review is what posting books, and in the end the books hold all that was seen", async () => {
	const story = fc.array(anyStep, { maxLength: 50, size: "max" });
	const neverMet = () => Object.keys(met).filter((situation) => met[situation] === 0);
	for (const seed of SEEDS) {
		await fc.assert(fc.asyncProperty(story, checkStory), {
			seed,
			numRuns: 40,
			includeErrorInReport: true,
		});
		if (neverMet().length === 0) break;
	}
	assert.deepEqual(neverMet(), []);
});
