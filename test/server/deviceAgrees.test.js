// What a device shows while its actions are queued is what the server then holds.
import assert from "node:assert/strict";
import { test } from "node:test";
import { ACTIONS } from "../../rules/actions/index.js";
import { lineAt } from "../../rules/facts/stock.js";
import { TABLES } from "../../rules/facts/tables.js";
import { Refusal } from "../../rules/refusal.js";
import { isoTime } from "../../rules/time.js";
import { triesOn } from "../simulation/tries/index.js";
import { buildWorld } from "../simulation/world.js";
import { handheldOf, until } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { seeded } from "../support/seeded.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const SEEDS = [1, 2, 3];
const SHIFTS = { least: 3, most: 30 };
const TRIES_A_SHIFT = 350;

/** These serve decisions, and no screen shows them. */
const UNSHOWN_TABLES = ["emptyLines", "countEntries"];
/** Only the server can know these. A count line's `expectedQty` is as of its last entry there. */
const OF_THE_SERVER = ["rev", "seenRev", "updatedAt", "expectedQty"];

function contentOf(view) {
	const lasting = (name, value) => (OF_THE_SERVER.includes(name) ? undefined : value);
	const rowsOf = ([table, { keyOf }]) =>
		view[table].all().map((row) => {
			const shown = table === "stockLines" ? { ...row, id: undefined } : row;
			return [`${table} ${keyOf(row)}`, JSON.parse(JSON.stringify(shown, lasting))];
		});
	return new Map(
		Object.entries(TABLES)
			.filter(([table]) => !UNSHOWN_TABLES.includes(table))
			.flatMap(rowsOf),
	);
}

async function tryOffline(handheld, random) {
	const definition = random.pick(ACTIONS);
	const { view } = handheld;
	const onShelf = (place) => (random.chance(0.3) ? 0 : lineAt(view, place).qtyBase);
	const tries = triesOn(view, random, { onShelf, isAlone: true });
	assert.ok(tries[definition.kind], `Add ${definition.kind} to test/simulation/tries`);
	const tried = tries[definition.kind]();
	if (!tried) return null;
	return handheld.sync.perform(definition, ...tried).catch((error) => {
		if (!(error instanceof Refusal) || error.code === "malformed") throw error;
		return null;
	});
}

const taken = new Set();
const neverTaken = () => ACTIONS.map(({ kind }) => kind).filter((kind) => !taken.has(kind));

/** Ids are random, and so is what a seed picks. The last plant works on until each kind is taken. */
const worksOn = (seed, shift) =>
	shift < SHIFTS.least || (seed === SEEDS.at(-1) && shift < SHIFTS.most && neverTaken().length > 0);

for (const seed of SEEDS) {
	test(`the server books all that a device accepted, to the same end (seed ${seed})`, async (t) => {
		const random = seeded(seed);
		const plant = await createPlant(server);
		const world = await buildWorld(plant, random, { isAlone: true });
		const handheld = await handheldOf(t, { server, plant });
		for (let shift = 0; worksOn(seed, shift); shift++) {
			await world.releaseWork();
			await handheld.settle();
			handheld.fateOf = () => "lost";
			for (let i = 0; i < TRIES_A_SHIFT; i++) taken.add((await tryOffline(handheld, random))?.kind);
			const shown = contentOf(handheld.view);

			await until(() => isoTime() > handheld.unsynced.at(-1).at);
			await handheld.settle();
			const failed = handheld.unsynced.filter(({ status }) => status === "failed");
			assert.deepEqual(
				failed.map(({ label, lastError }) => `${label}: ${lastError}`),
				[],
			);
			const held = contentOf(handheld.queue.state().snapshot.view);
			for (const key of new Set([...held.keys(), ...shown.keys()])) {
				if (!key.startsWith("refusedActions"))
					assert.deepEqual([key, shown.get(key)], [key, held.get(key)]);
			}
			for (const { key } of handheld.unsynced) await handheld.sync.acknowledge(key);
		}
	});
}

test("every kind of action was taken", () => {
	assert.deepEqual(neverTaken(), []);
});
