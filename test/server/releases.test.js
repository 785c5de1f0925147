// The database and the device of every release open. scripts/saveRelease.js makes them.
import assert from "node:assert/strict";
import { test } from "node:test";

import { openDatabase, withDatabase } from "../../server/db/open.js";
import { findImbalances } from "../../server/stock/verify.js";
import { checkShowsServerState } from "../simulation/checks.js";
import {
	allReleases,
	clearQueue,
	keptStorage,
	openDevice,
	readContent,
	readKept,
	serveRelease,
} from "../support/releases.js";

async function layoutOf(db) {
	const columns = (await db.introspection.getTables()).flatMap((table) =>
		table.columns.map(({ name, dataType }) => `${table.name}.${name} ${dataType}`),
	);
	const indexes = await db
		.selectFrom("sqlite_master")
		.select("name")
		.where("type", "=", "index")
		.execute();
	return [...columns, ...indexes.map(({ name }) => name)].sort();
}

const actionsIn = (entries) =>
	[...entries].filter(([key]) => key.startsWith("queue/")).map(([, text]) => JSON.parse(text));

const outlineOf = (actions) => actions.map(({ key, label, status }) => [key, label, status]);

for (const release of allReleases()) {
	test(`the database of ${release} opens with all of its content`, async (t) => {
		const server = await serveRelease(release);
		t.after(server.close);
		// These differ when a released migration was edited, instead of a new one being added.
		assert.deepEqual(await layoutOf(server.db), await withDatabase(openDatabase(), layoutOf));
		assert.deepEqual(await readContent(server.api), readKept(release, "content"));
	});

	test(`the device of ${release} opens whole, and each of its actions is booked once`, async (t) => {
		const server = await serveRelease(release);
		t.after(server.close);
		const kept = keptStorage(release, server.directUrl);
		const { handheld, stores } = await openDevice(release, server);
		t.after(handheld.sync.stop);
		for (const [key, store] of Object.entries(stores)) {
			const { state } = JSON.parse(kept.get(key));
			assert.deepEqual(store.getState(), { ...store.getInitialState(), ...state });
		}
		const actions = actionsIn(kept);
		assert.deepEqual(outlineOf(handheld.queue.state().actions), outlineOf(actions));

		await handheld.settle();
		assert.deepEqual(
			handheld.unsynced.map(({ status }) => status),
			["failed", "booked", "aside"],
		);
		await clearQueue(release, server, handheld);
		assert.deepEqual(handheld.unsynced, []);

		const booked = await server.db
			.selectFrom("operations")
			.select(["clientOpId", "userId"])
			.where("status", "<", 300)
			.execute();
		for (const { key, label } of actions) {
			const own = booked.filter(({ clientOpId }) => clientOpId.startsWith(key));
			assert.deepEqual(
				own.map(({ userId }) => userId),
				[handheld.session.user.id],
				label,
			);
		}
		assert.deepEqual(await readContent(server.api), readKept(release, "contentAfterSync"));
		assert.deepEqual(await findImbalances(server.db), []);
		await checkShowsServerState(handheld);
	});
}
