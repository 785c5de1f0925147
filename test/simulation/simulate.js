// Several handhelds work on one real server while everything that can go wrong does.
// The seed fixes the choices. Requests overlap in real time, so their order varies as on a floor.
import assert from "node:assert/strict";
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { isStuck } from "../../client/services/queue/decisions.js";
import { findLeftBehind, takeOver } from "../../client/services/queue/leftBehind.js";
import { applyAction } from "../../client/services/queue/overlay.js";
import { ACTIONS } from "../../rules/actions/index.js";
import { draftOf } from "../../rules/facts/view.js";
import { total } from "../../rules/quantities.js";
import { outcomeOf, Refusal } from "../../rules/refusal.js";
import { isoTime } from "../../rules/time.js";
import { revokeToken } from "../../server/auth/tokens.js";
import { Handheld, memoryStore } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { seeded } from "../support/seeded.js";
import {
	checkBooksEqualJobs,
	checkBooksEqualShelves,
	checkEachActionOnce,
	checkShowsServerState,
} from "./checks.js";
import { startClock } from "./clock.js";
import { openJobs } from "./jobs.js";
import { openShelves } from "./shelves.js";
import { supervisorOf } from "./supervisor.js";
import { triesOn } from "./tries/index.js";
import { variantsOf } from "./variants.js";
import { buildWorld } from "./world.js";

/** Production is the core job, so it is tried twice as often. */
const KINDS = [...ACTIONS, ...ACTIONS.filter(({ document }) => document === "orders")];
const FLOOR_ROLES = ["operator", "picker", "handler", "counter"];
const FAULTS = ["lost", "replyLost", "timedOut", "serverError"];
const FAULT_SHARE = 0.15;
const TURNS_A_ROUND = 200;
const TRIES_A_TURN = 5;
/** Enough for the rarest event to be expected 30 times. */
const MOST_EXTRA_TURNS = 15_000;
const HOUR_MS = 3_600_000;

const stuckOn = (handheld) => handheld.unsynced.filter(isStuck);

function weakenWifi(handheld, radio, note) {
	const fateOnAir = () => (radio.chance(FAULT_SHARE) ? radio.pick(FAULTS) : "delivered");
	handheld.fateOf = () => {
		const fate = handheld.isOffline ? "lost" : fateOnAir();
		note(fate);
		return fate;
	};
}

/**
 * Runs until `actions` have beeped, and on until each fault and kind in `mustHappen` has happened.
 * Gives how often each did. After each of its `shifts`, all is sent, booked and checked.
 * With a `calm` of 2, handhelds restart, fetch and change hands half as often.
 */
export async function simulate(server, options) {
	const { seed, actions, shifts, devices, calm = 1, mustHappen = [], onShift } = options;
	const random = seeded(seed);
	const plant = await createPlant(server);
	let beeped = [];
	const tally = {};
	const note = (what) => (tally[what] = (tally[what] ?? 0) + 1);
	const crew = [plant];
	while (crew.length <= devices) crew.push(await plant.member(...FLOOR_ROLES));
	const handhelds = Array.from({ length: devices }, () => new Handheld(server, plant));
	const radios = handhelds.map((_, index) => seeded(seed * 100 + index));
	const world = await buildWorld(plant, random);
	const shelves = openShelves(world);
	const jobs = openJobs();
	const clock = startClock(handhelds);
	const supervisor = supervisorOf({ server, plant, world, shelves, jobs, clock, random, note });

	async function changeUser(handheld, member = random.pick([plant, ...crew])) {
		const leaves = handheld.session && handheld.session.user.id !== member.userId;
		if (leaves && handheld.unsynced.length > 0) note("leftUnsynced");
		if (handheld.life?.expired) await handheld.sync.stop();
		else if (handheld.session) handheld.signOut();
		await handheld.signIn(member, member === plant ? ["supervisor"] : FLOOR_ROLES);
		if (member !== plant) return;
		const { saved, session, departed, sync } = handheld;
		for (const left of await findLeftBehind(memoryStore(saved), session, [...departed.keys()])) {
			await takeOver(sync, left);
			note("takeOver");
		}
	}

	async function dealWithStuck({ sync }, { key, label, lastStatus, lastError }) {
		assert.notEqual(lastStatus, 400, `The app sent a malformed request. ${label}: ${lastError}`);
		if (random.chance(0.1) && note("retry")) await sync.retry([key]);
		else if (random.chance(0.1) && note("discard")) await sync.discard([key]);
	}

	async function setAside({ unsynced, sync }) {
		const failing = unsynced.find(
			({ status, lastStatus }) => status === "pending" && lastStatus === 500,
		);
		if (failing && note("setAside")) await sync.setAside(failing.key);
	}

	const someHours = (most) => (random.chance(0.5) ? 0 : random.between(-most, most) * HOUR_MS);

	/** What befalls a handheld between two actions, with its chance. */
	const EVENTS = {
		flap: [0.04, (handheld) => (handheld.isOffline = !handheld.isOffline)],
		wake: [0.2, (handheld) => handheld.sync.wake()],
		hint: [0.1, (handheld) => handheld.sync.catchUp()],
		save: [0.05, (handheld) => handheld.queue.saveSnapshot()],
		restart: [0.02, (handheld) => handheld.restart()],
		deviceClock: [0.005, (handheld) => clock.setDeviceError(handheld, someHours(25))],
		serverClock: [0.002, () => clock.setServerError(someHours(3))],
		expiry: [0.01, (handheld) => revokeToken(server.db, handheld.session.token)],
		changeUser: [0.01, changeUser],
	};

	async function live(handheld) {
		for (const [name, [chance, happen]] of Object.entries(EVENTS)) {
			if (random.chance(chance / calm) && note(name)) await happen(handheld);
		}
		if (handheld.life.expired) await changeUser(handheld);
		for (const action of stuckOn(handheld)) await dealWithStuck(handheld, action);
		if (random.chance(0.3)) await setAside(handheld);
		for (const { key, skipped } of handheld.unsynced)
			if (skipped) await handheld.sync.acknowledge(key);
	}

	async function act(handheld) {
		if (!handheld.queue.state().snapshot.fetchedAt) return;
		const definition = random.pick(KINDS);
		const { kind } = definition;
		const isCounting = definition.document === "counts";
		if (isCounting) await clock.step();

		const { view, session, sync } = handheld;
		const [params, body] =
			triesOn(view, random, { onShelf: shelves.qtyAt, ...world })[kind]() || [];
		if (!params) return;
		const entered = { ...definition.body.parse(body), id: "foreseen" };
		const action = { definition, kind, params, body: entered, at: isoTime() };
		const foreseen = outcomeOf(() => applyAction(draftOf(view), action)).value;
		if (!foreseen || !shelves.canHappen(action, foreseen) || !jobs.canHappen(foreseen, view))
			return;
		try {
			const { key, label, decision, body: sent } = await sync.perform(definition, params, body);
			const movedQty = total(shelves.happen({ ...action, body: sent }, decision));
			shelves.observe(decision.records?.countLines ?? []);
			// A fetch may have come since the worker looked, and it is what they saw that counts.
			jobs.happen(foreseen, view);
			variantsOf(action, foreseen, view).forEach(note);
			beeped.push({
				key,
				kind,
				label,
				userId: session.user.id,
				movedQty,
				undoes: definition.undoes?.(action) ?? [],
			});
			note(kind);
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
		}
		if (isCounting) await clock.step();
	}

	/** The network mends, and the supervisor sends what is left on the handheld. */
	async function sendAll(handheld) {
		await handheld.settle();
		await changeUser(handheld, plant);
		while (handheld.departed.size > 0) await sleep(50);
		await changeUser(handheld, plant);
		await handheld.sync.retry(
			handheld.unsynced.filter(({ status }) => status === "aside").map(({ key }) => key),
		);
		await handheld.settle();
	}

	/** The cards of what the supervisor settled have cleared by themselves. */
	async function checkDevice(handheld) {
		await handheld.settle();
		assert.deepEqual(
			stuckOn(handheld).filter(({ refusedId }) => refusedId),
			[],
		);
		await checkShowsServerState(handheld);
	}

	/** A supervisor starts on the first handheld. The last shift ended on a sound network. */
	async function workShift(mustBeep, missing) {
		beeped = [];
		const lostBefore = tally.lost;
		for (const [index, handheld] of handhelds.entries()) {
			weakenWifi(handheld, radios[index], note);
			await changeUser(handheld, crew[index]);
		}
		for (let turn = 0; beeped.length < mustBeep || missing().length > 0; turn++) {
			assert.ok(
				turn < 2 * mustBeep + MOST_EXTRA_TURNS,
				`${beeped.length} beeped. Never: ${missing()}`,
			);
			if (turn % TURNS_A_ROUND === 0) await supervisor.round();
			const handheld = random.pick(handhelds);
			const before = beeped.length;
			for (let tries = 0; tries < TRIES_A_TURN && beeped.length === before; tries++)
				await act(handheld);
			await nextTurn();
			await live(handheld);
		}
		assert.notEqual(tally.lost, lostBefore, "No request was lost in this shift");
	}

	async function endShift() {
		await Promise.all(handhelds.map(sendAll));
		await supervisor.closeTheBooks();
		await checkEachActionOnce(server, plant, { beeped, world });
		await checkBooksEqualShelves(server, plant, { shelves, world });
		await checkBooksEqualJobs(server, plant, { jobs, world });
		for (const handheld of handhelds) await checkDevice(handheld);
	}

	try {
		for (let shift = 1; shift <= shifts; shift++) {
			if (shift > 1) await supervisor.shipAndRest();
			const awaited = shift === shifts ? mustHappen : [];
			await workShift(actions / shifts, () => awaited.filter((what) => !tally[what]));
			await endShift();
			onShift?.(shift);
		}
	} finally {
		for (const { sync, departed } of handhelds) {
			for (const cancel of departed.values()) cancel();
			await sync?.stop();
		}
		clock.stop();
	}
	return tally;
}
