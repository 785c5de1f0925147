// Counting, production, corrections, container moves and late syncs, against a model of the shelves.
//
// The model knows what physically lies on each line, and when it changed without anyone booking it.
// In the end the books may differ from the shelf only by what slipped since it was last observed.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { isoTime } from "../../rules/time.js";
import { openCount } from "../support/counting.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const plant = await createPlant(await serverForSuite());
await plant.post("/registrations", { workCenterId: plant.workCenter.id });

const DEVICES = ["operator", "supervisor", "handler", "counter 0", "counter 1"];
const met = { recounts: 0, skipped: 0, tooLate: 0, differences: 0 };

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
		Object.assign(line, { qty: 1000, slips: [], observedAt: "" });
	}
	const uses = `${(await plant.runningOrder(plant)).path}/component-uses`;
	const queues = Object.fromEntries(DEVICES.map((device) => [device, []]));
	const world = { now, product, shelves, lines, uses, queues, mistakes: [] };
	for (const shelf of shelves) await reopen(world, shelf);
	return world;
}

async function reopen({ now }, shelf) {
	shelf.count = {
		...(await openCount(plant, { locationIds: [shelf.id], at: now() })),
		lastWords: new Map(),
		awaits: new Set(),
	};
}

/** Queues a request about a line on a device. `onAnswer(status, at)` hears how it went. */
function queue(
	world,
	device,
	path,
	line,
	fields,
	onAnswer = (status) => assert.equal(status, 200),
) {
	const { locationId, containerId } = line;
	const place = locationId && { productId: world.product.id, locationId, containerId };
	const body = { ...place, at: world.now(), ...fields };
	const send = async () => (await plant.send("POST", path, body)).status;
	world.queues[device].push(async () => {
		// A backdated adjustment books nothing while a later "missing" covers it.
		if (device === "supervisor" && line.wasMissed) await sync(world, "handler");
		let status = await send();
		if (device === "operator" && status !== 200) {
			// The bin was posted as missing. Retry works once its move is known.
			await sync(world, "handler");
			status = await send();
		}
		onAnswer(status, body.at);
	});
}

async function sync({ queues }, device) {
	for (const send of queues[device].splice(0)) await send();
}

const shelfOf = ({ shelves }, line) => shelves.find(({ id }) => id === line.locationId);
const otherShelf = ({ shelves }, line) => shelves.find(({ id }) => id !== line.locationId);
const observe = (line, at) => (line.observedAt = at > line.observedAt ? at : line.observedAt);

/** A count keeps the latest word on each line that reached it while it was open. */
const heardBy = (count, line, observes) => (status, at) => {
	assert.equal(status, count.isPosted ? 422 : 200);
	if (count.isPosted) met.tooLate++;
	else if (at > (count.lastWords.get(line)?.at ?? "")) count.lastWords.set(line, { at, observes });
};

const enter = (world, device, count, line, fields) =>
	queue(world, device, `${count.path}/entries`, line, fields, heardBy(count, line, true));

async function post(world, shelf) {
	const { count } = shelf;
	for (const device of count.awaits) await sync(world, device);
	let { status, body } = await count.tryPost();
	if (status === 409) {
		for (const { containerId, entries, recount } of await count.lines()) {
			if (!recount) continue;
			const [first, ...alsoIds] = entries.map(({ id }) => id);
			await plant.post(`${count.path}/entries/${first}/remove`, { alsoIds });
			count.lastWords.delete(
				world.lines.find((line) => (line.containerId ?? null) === containerId),
			);
			met.recounts++;
		}
		body = await count.post();
	}
	count.isPosted = true;
	met.skipped += body.lines.filter(({ skipped }) => skipped).length;
	met.differences += body.lines.filter(({ differenceQty }) => differenceQty).length;
	// A later "missing" covers a line for good, even if a late move then takes that mark back.
	const isCovered = ({ wasMissed, containerId }) =>
		wasMissed &&
		body.lines.some((line) => line.containerId === containerId && /later/.test(line.skipped));
	for (const [line, { at, observes }] of count.lastWords)
		if (observes && !isCovered(line)) observe(line, at);
	await reopen(world, shelf);
}

const STEPS = {
	slip(world, { line, qty, heads }) {
		line.slips.push({ at: world.now(), qty: heads ? qty : -qty });
		line.qty += line.slips.at(-1).qty;
	},
	consume(world, { line, qty }) {
		line.qty -= qty;
		queue(world, "operator", world.uses, line, { qty });
	},
	deductByMistake(world, { line, qty }) {
		world.mistakes.push(randomUUID());
		queue(world, "operator", world.uses, line, { id: world.mistakes.at(-1), qty });
	},
	undo(world) {
		for (const id of world.mistakes.splice(0))
			queue(world, "operator", `${world.uses}/${id}/reverse`, {});
	},
	adjust(world, { line }) {
		queue(world, "supervisor", "/stock-adjustments", line, { qtyBase: line.qty }, (status, at) => {
			assert.equal(status, 200);
			observe(line, at);
		});
	},
	move(world, { line }) {
		if (!line.containerId) return;
		line.locationId = otherShelf(world, line).id;
		queue(
			world,
			"handler",
			`/containers/${line.containerId}/move`,
			{},
			{ locationId: line.locationId },
		);
	},
	count(world, { line, counter }) {
		enter(world, counter, shelfOf(world, line).count, line, { mode: "set", qty: line.qty });
	},
	/** Production may take from the part that is already counted, and the books must hear of it. */
	tally(world, { line, qty, counter, heads }) {
		const { count } = shelfOf(world, line);
		enter(world, counter, count, line, { mode: "set", qty: line.qty - qty });
		if (heads) {
			STEPS.consume(world, { line, qty });
			count.awaits.add("operator");
		}
		enter(world, counter, count, line, { mode: "add", qty });
	},
	/** A bin is looked for where it is not. Its move may reach the books only after posting. */
	miss(world, { line, counter }) {
		if (!line.containerId) return;
		const { id: locationId, count } = otherShelf(world, line);
		const lines = [{ productId: world.product.id, containerId: line.containerId, locationId }];
		queue(world, counter, `${count.path}/missing`, {}, { lines }, heardBy(count, line, false));
		line.wasMissed = true;
	},
	sync: (world, { device }) => sync(world, device),
	async post(world, { line, counter }) {
		await sync(world, counter);
		await post(world, shelfOf(world, line));
	},
};

const anyStep = fc.record({
	name: fc.constantFrom(...Object.keys(STEPS), "count", "slip", "sync"),
	lineIndex: fc.nat(2),
	qty: fc.integer({ min: 1, max: 9 }),
	heads: fc.boolean(),
	counter: fc.constantFrom(...DEVICES.slice(-2)),
	device: fc.constantFrom(...DEVICES),
});

test("after any interleaving, the books hold all that was booked or observed", async () => {
	const story = fc.array(anyStep, { maxLength: 50, size: "max" });
	const booksMatch = fc.asyncProperty(story, async (steps) => {
		const world = await newWorld();
		for (const step of steps)
			await STEPS[step.name](world, { ...step, line: world.lines[step.lineIndex] });
		for (const counter of DEVICES.slice(-2)) await sync(world, counter);
		for (const shelf of world.shelves) await post(world, shelf);
		STEPS.undo(world);
		for (const device of DEVICES) await sync(world, device);

		const books = await plant.list(`/stock-lines?productId=${world.product.id}`);
		const knowable = ({ qty, slips, observedAt }) =>
			slips.reduce((sum, slip) => (slip.at > observedAt ? sum - slip.qty : sum), qty);
		assert.deepEqual(
			books.map(({ locationId, qtyBase }) => [locationId, qtyBase]),
			world.lines.map((line) => [line.locationId, knowable(line)]),
		);
	});
	await fc.assert(booksMatch, { seed: 5, numRuns: 40 });
	for (const [situation, times] of Object.entries(met)) assert.ok(times > 0, `no ${situation}`);
});
