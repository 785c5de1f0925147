// A handheld without screens: the app's real queue and sync, on a store, a clock and a radio that
// a test controls.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import axios, { getAdapter } from "axios";
import { createHttp } from "../../client/services/server/http.js";
import { isOpen, nextToSend } from "../../client/services/queue/decisions.js";
import { sendAfterSignOut } from "../../client/services/queue/afterSignOut.js";
import { openQueue } from "../../client/services/queue/queue.js";
import { startSync } from "../../client/services/queue/sync.js";
import { issueToken } from "../../server/auth/tokens.js";

const LATE_BY_MS = 30;
const byToken = new Map();
const overHttp = getAdapter("http");

/** What can become of a request. After a timeout, it still reaches the server a little later. */
const FATES = {
	delivered: overHttp,
	lost: () => Promise.reject(new Error("lost")),
	replyLost: (request) => overHttp(request).then(FATES.lost, FATES.lost),
	serverError: () => Promise.reject({ response: { status: 500 } }),
	timedOut(request, handheld) {
		handheld.late = Promise.allSettled([
			handheld.late,
			sleep(LATE_BY_MS).then(() => overHttp(request)),
		]).then(() => {});
		return FATES.lost();
	},
};

axios.defaults.proxy = false;
axios.defaults.adapter = (request) => {
	const handheld = byToken.get(request.headers.authorization);
	if (!handheld) return overHttp(request);
	handheld.requestsOut++;
	return FATES[handheld.fateOf(request) ?? "delivered"](request, handheld).finally(
		() => handheld.requestsOut--,
	);
};

/** AsyncStorage over a Map. An app that was killed writes no more. */
export function memoryStore(items, isAlive = () => true) {
	const store = {
		getAllKeys: async () => [...items.keys()],
		getItem: async (key) => items.get(key) ?? null,
		multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
		multiSet: async (entries) => entries.forEach((entry) => isAlive() && items.set(...entry)),
		multiRemove: async (keys) => keys.forEach((key) => isAlive() && items.delete(key)),
		setItem: (key, value) => store.multiSet([[key, value]]),
	};
	return store;
}

export class Handheld {
	saved = new Map();
	clockErrorMs = 0;
	requestsOut = 0;
	fateOf = () => "delivered";
	session = null;
	/** Signed-out sessions that are still sending, each with its way to cancel that. */
	departed = new Map();

	constructor(server, plant) {
		Object.assign(this, { server, plant });
	}

	#device(isAlive) {
		const storage = memoryStore(this.saved, isAlive);
		return {
			storage,
			bulkStore: storage,
			newId: randomUUID,
			now: () => Date.now() + this.clockErrorMs,
		};
	}

	async #start() {
		const { session } = this;
		const life = {};
		const device = this.#device(() => !life.killed);
		this.life = life;
		byToken.set(`Bearer ${session.token}`, this);
		const http = createHttp({ ...session, onUnauthorized: () => (life.expired = true) });
		this.queue = await openQueue(session, device, () => {});
		this.sync = startSync({ queue: this.queue, http, device });
		this.sync.watch(["orders"]);
	}

	get view() {
		return this.queue.state().view;
	}

	/** What the badge counts. */
	get unsynced() {
		return this.queue.state().actions.filter(isOpen);
	}

	async signIn({ userId: id, email }, roles) {
		const { company } = this.plant;
		const token = await issueToken(this.server.db, { id, companyId: company.id });
		for (const [{ user }, cancel] of this.departed) if (user.id === id) await cancel();
		const clockOffset = -this.clockErrorMs;
		await this.resume({
			address: this.server.directUrl,
			token,
			user: { id, name: email },
			company,
			roles,
			clockOffset,
		});
	}

	/** Opens the app for the session that its storage remembers. */
	resume(session) {
		this.session = session;
		return this.#start();
	}

	signOut() {
		const { session } = this;
		const onGone = () => this.departed.delete(session);
		this.departed.set(
			session,
			sendAfterSignOut({ session, device: this.#device(), after: this.sync.stop(), onGone }),
		);
		this.session = null;
	}

	/** Kills the app in the middle of whatever it is doing, and opens it again. */
	restart() {
		this.life.killed = true;
		this.sync.stop();
		return this.#start();
	}

	/** On a sound network: sends all that can be sent, and fetches the outcome. */
	async settle() {
		this.fateOf = () => "delivered";
		await this.late;
		do await this.sync.wake();
		while (!this.life.expired && nextToSend(this.queue.state().actions));
	}
}

/** A handheld on which `member` is signed in, with its data fetched. It stops when the test ends. */
export async function handheldOf(context, { server, plant, member = plant }) {
	const handheld = new Handheld(server, plant);
	await handheld.signIn(member, []);
	await handheld.settle();
	context.after(() => handheld.sync.stop());
	return handheld;
}

/** Waits until `holds()`, by default for at most 20 seconds. */
export async function until(holds, ms = 20_000) {
	const signal = AbortSignal.timeout(ms);
	while (!holds()) await sleep(10, null, { signal });
}
