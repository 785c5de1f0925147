// Several handhelds work on one real server while everything that can go wrong does.
// The seed fixes the choices. Requests overlap in real time, so their order varies as on a floor.
import assert from "node:assert/strict";
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { isStuck } from "../../client/services/queue/decisions.js";
import { findLeftBehind, takeOver } from "../../client/services/queue/leftBehind.js";
import { total } from "../../rules/quantities.js";
import { Refusal } from "../../rules/refusal.js";
import { revokeToken } from "../../server/auth/tokens.js";
import { Handheld, memoryStore } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { seeded } from "../support/seeded.js";
import { checkEachActionOnce, checkOrders, checkShowsServerState } from "./checks.js";
import { movesOn } from "./moves.js";
import { buildWorld } from "./world.js";

const FLOOR_ROLES = ["operator", "picker", "handler", "counter"];
const FAULTS = ["lost", "replyLost", "timedOut", "serverError"];
const FAULT_SHARE = 0.15;
const TRIES_A_ROUND = 150;

const stuckOn = (handheld) => handheld.unsynced.filter(isStuck);

/**
 * Runs until `actions` have beeped, of these `kinds` or of all. Gives how often each fault
 * happened, and how often each kind was booked.
 */
export async function simulate(server, { seed, actions, devices, kinds }) {
	const random = seeded(seed);
	const plant = await createPlant(server);
	const [beeped, discarded, tally] = [[], new Set(), {}];
	const note = (what) => (tally[what] = (tally[what] ?? 0) + 1);
	const supervise = await buildWorld(plant, random, note);
	const crew = [plant];
	while (crew.length <= devices) crew.push(await plant.member(...FLOOR_ROLES));

	async function changeUser(handheld, member = random.pick(crew)) {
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

	async function discard(handheld, { key, label, lastStatus, lastError }) {
		assert.notEqual(lastStatus, 400, `The app sent a malformed request. ${label}: ${lastError}`);
		discarded.add(key);
		await handheld.sync.discard(key);
	}

	async function setAside({ unsynced, sync }) {
		const jammed = unsynced.find(
			({ status, lastStatus }) => status === "pending" && lastStatus === 500,
		);
		if (jammed && note("setAside")) await sync.setAside(jammed.key);
	}

	/** What befalls a handheld between two actions, with its chance. */
	const EVENTS = {
		flap: [0.04, (handheld) => (handheld.isOffline = !handheld.isOffline)],
		wake: [0.4, (handheld) => handheld.sync.wake()],
		hint: [0.3, (handheld) => handheld.sync.catchUp()],
		save: [0.05, (handheld) => handheld.queue.saveSnapshot()],
		restart: [0.02, (handheld) => handheld.restart()],
		wrongClock: [0.02, (handheld) => (handheld.clockErrorMs = random.between(-9e7, 9e7))],
		expiry: [0.01, (handheld) => revokeToken(server.db, handheld.session.token)],
		changeUser: [0.01, changeUser],
	};

	async function live(handheld) {
		for (const [name, [chance, happen]] of Object.entries(EVENTS)) {
			if (random.chance(chance) && note(name)) await happen(handheld);
		}
		if (handheld.life.expired) await changeUser(handheld);
		for (const action of stuckOn(handheld)) {
			if (random.chance(0.3) && note("retry")) await handheld.sync.retry(action.key);
			else if (action.status === "failed") await discard(handheld, action);
		}
		if (random.chance(0.3)) await setAside(handheld);
		for (const { key, skipped } of handheld.unsynced)
			if (skipped) await handheld.sync.acknowledge(key);
	}

	async function act(handheld) {
		const moves = movesOn(handheld.view, random);
		const kind = random.pick(kinds ?? Object.keys(moves));
		const input = moves[kind]();
		if (!input) return;
		try {
			const { key, body } = await handheld.sync.perform(kind, input);
			const qty = body.parts ? total(body.parts, (part) => part.qty) : body.qty;
			beeped.push({ key, kind, qty, userId: handheld.session.user.id });
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
		}
	}

	/** The network mends, and the supervisor clears what is left on the handheld. */
	async function wrapUp(handheld) {
		await handheld.settle();
		await changeUser(handheld, plant);
		while (handheld.departed.size > 0) await sleep(50);
		await changeUser(handheld, plant);
		do {
			for (const action of stuckOn(handheld)) {
				if (action.status === "failed") await discard(handheld, action);
				else await handheld.sync.retry(action.key);
			}
			await handheld.settle();
		} while (stuckOn(handheld).length > 0);
		assert.deepEqual(
			handheld.unsynced.filter(({ skipped }) => !skipped),
			[],
		);
	}

	const handhelds = Array.from({ length: devices }, (_, index) => {
		const [handheld, radio] = [new Handheld(server, plant), seeded(seed * 100 + index)];
		handheld.fateOf = () => {
			const fate = handheld.isOffline
				? "lost"
				: radio.chance(FAULT_SHARE)
					? radio.pick(FAULTS)
					: "delivered";
			note(fate);
			return fate;
		};
		return handheld;
	});
	try {
		for (const handheld of handhelds) await changeUser(handheld);
		for (let tries = 0; beeped.length < actions; tries++) {
			assert.ok(tries < 50 * actions, "The handhelds accept no more work");
			if (tries % TRIES_A_ROUND === 0) await supervise();
			const handheld = random.pick(handhelds);
			await act(handheld);
			await nextTurn();
			await live(handheld);
		}
		await Promise.all(handhelds.map(wrapUp));
		for (const handheld of handhelds)
			await handheld.settle().then(() => checkShowsServerState(handheld));
		await checkEachActionOnce(server.db, beeped, discarded);
		await checkOrders(server, plant);
	} finally {
		for (const { sync, departed } of handhelds) {
			for (const cancel of departed.values()) cancel();
			await sync?.stop();
		}
	}
	for (const { key, kind } of beeped) if (!discarded.has(key)) note(kind);
	return { ...tally, discarded: discarded.size };
}
