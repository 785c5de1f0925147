// Passes hints between the processes that share a PostgreSQL database, by LISTEN and NOTIFY.
// socket.io's adapter for this leaks its connection when it drops, or when closed while connecting.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { chunks } from "../db/batches.js";
import { singleConnection } from "../db/postgres.js";

const CHANNEL = "warehouse_hints";
const RETRY_MS = 1000;
// A notification holds 8,000 bytes.
const ROOMS_A_MESSAGE = 50;

/** Calls `onRooms(rooms)` for what other processes publish. Gives `{publish(rooms), close()}`. */
export function startRelay({ db, log }, databaseUrl, onRooms) {
	const self = randomUUID();
	let client = null;
	let closed = false;

	function receive({ payload }) {
		const [sender, ...rooms] = payload.split("\n");
		if (sender !== self && rooms.length > 0) onRooms(rooms);
	}

	async function listenUntilDropped() {
		client = singleConnection(databaseUrl).on("notification", receive);
		const dropped = new Promise((resolve) => client.once("end", resolve));
		await client.connect();
		await client.query(`listen ${CHANNEL}`);
		await dropped;
	}

	async function keepListening() {
		while (!closed) {
			await listenUntilDropped().catch((err) => log.warn({ err }, "cannot listen for hints"));
			await client.end();
			await sleep(RETRY_MS, null, { ref: false });
		}
	}

	async function notify(rooms) {
		for (const some of chunks(rooms, ROOMS_A_MESSAGE)) {
			await sql`select pg_notify(${CHANNEL}, ${[self, ...some].join("\n")})`.execute(db);
		}
	}

	keepListening();
	return {
		publish: (rooms) => notify(rooms).catch((err) => log.warn({ err }, "cannot pass on hints")),
		close() {
			closed = true;
			return client.end();
		},
	};
}
