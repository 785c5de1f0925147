// What was acknowledged survives a killed process, and a full disk loses nothing.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { sql } from "kysely";
import { deduct } from "../../rules/actions/components.js";
import { findImbalances } from "../../server/stock/verify.js";
import { apiClient } from "../support/api.js";
import { handheldOf } from "../support/handheld.js";
import { createPlant } from "../support/plant.js";
import { readyToDeduct, serveDuring } from "../support/processes.js";
import { seeded } from "../support/seeded.js";
import { startServer } from "../support/server.js";
import { newStorage, scratchFolder } from "../support/storage.js";

const KILLS = 20;
const DEVICES = 8;
const STOCK = 100_000;

async function assertBookedOnce({ db }, clientOpIds) {
	const uses = db.selectFrom("movements").select("clientOpId").where("type", "=", "consume");
	const booked = (await uses.execute()).map(({ clientOpId }) => clientOpId);
	assert.deepEqual(booked.sort(), clientOpIds.toSorted());
	assert.deepEqual(await findImbalances(db), []);
}

/** Sends one deduction at a time as the app does: the same one until it is acknowledged. */
function device({ path, body }, acknowledged) {
	let clientOpId = randomUUID();
	return async (api) => {
		const { status } = await api.send("POST", path, { ...body, clientOpId }).catch(() => ({}));
		if (status === 200) {
			acknowledged.push(clientOpId);
			clientOpId = randomUUID();
		}
		return status;
	};
}

test(`kill -9 under load, ${KILLS} times, neither loses nor doubles a write`, async (t) => {
	const storage = await newStorage();
	const random = seeded(9);
	const acknowledged = [];
	const preparing = await startServer({ storage });
	const plant = await createPlant(preparing);
	const devices = [];
	while (devices.length < DEVICES)
		devices.push(device(await readyToDeduct(plant, STOCK), acknowledged));
	// With no other connection open, every start has to recover the database by itself.
	await preparing.close();

	for (let kills = 0; kills < KILLS; kills++) {
		const served = await serveDuring(t, storage);
		const api = apiClient(served.url, plant.token);
		const enough = acknowledged.length + random.between(10, 40);
		let killing;
		async function work(send) {
			for (let status; (status = await send(api));) {
				assert.equal(status, 200);
				if (acknowledged.length < enough) continue;
				killing ??= setTimeout(() => served.stop("SIGKILL"), random.between(0, 10));
			}
		}
		await Promise.all(devices.map(work));
		assert.deepEqual(await served.stop(), [null, "SIGKILL"]);
	}

	const server = await startServer({ storage });
	t.after(server.close);
	for (const send of devices) assert.equal(await send(apiClient(server.url, plant.token)), 200);
	await assertBookedOnce(server, acknowledged);
});

test("a full disk gives a 500, reads go on, and the queue drains once there is room", async (t) => {
	const server = await startServer({ storage: { data: scratchFolder() }, logger: false });
	t.after(server.close);
	const plant = await createPlant(server);
	const beeped = [];
	const { part, body } = await readyToDeduct(plant, STOCK);
	const handheld = await handheldOf(t, { server, plant });
	const [{ id: orderId }] = handheld.view.orders.all();

	// Past this size SQLite fails with the error of a full disk.
	await sql`pragma max_page_count = 1`.execute(server.db);
	while (beeped.length < 500 && handheld.unsynced.length < 3) {
		beeped.push((await handheld.sync.perform(deduct, { id: orderId }, body)).clientOpId);
		await handheld.sync.wake();
	}
	const [{ status, lastStatus }] = handheld.unsynced;
	assert.deepEqual([status, lastStatus], ["pending", 500]);
	assert.equal(await plant.balance(part), STOCK - beeped.length + 3);

	await sql`pragma max_page_count = 1000000`.execute(server.db);
	await handheld.settle();
	assert.deepEqual(handheld.unsynced, []);
	await assertBookedOnce(server, beeped);
});
