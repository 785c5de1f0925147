// Two server processes on one PostgreSQL database.
import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { findImbalances } from "../../server/stock/verify.js";
import { apiClient } from "../support/api.js";
import { feedReader } from "../support/feed.js";
import { PASSWORD } from "../support/plant.js";
import { runSql } from "../support/postgres.js";
import { assertRefused, readyToDeduct, serveDuring, servedPlant } from "../support/processes.js";
import { runCommand } from "../support/serveCommand.js";
import { changeUntilHeard, openSocket } from "../support/sockets.js";
import { CLUSTER_URL, newStorage, storageArgs } from "../support/storage.js";

assert.ok(CLUSTER_URL, "Run this with `npm run test:postgres`");

const { storage, db, plant } = await servedPlant({ after });
const second = await serveDuring({ after }, storage);
const sides = [plant, apiClient(second.url, plant.token)];
const database = new URL(storage.databaseUrl).pathname.slice(1);

/** Posts `length` requests at once, to the two processes in turn. */
const race = (length, path, bodyOf) =>
	Promise.all(Array.from({ length }, (_, i) => sides[i % 2].send("POST", path, bodyOf(i))));
const countOf = (answers, wanted) => answers.filter(({ status }) => status === wanted).length;

const dropConnections = (condition = "true") =>
	runSql(
		CLUSTER_URL,
		`select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${database}' and ${condition}`,
	);

test("one id sent 50 times at once is booked once, with one answer", async () => {
	const { part, path, body } = await readyToDeduct(plant, 10);
	const answers = await race(50, path, () => ({ ...body, clientOpId: "sent-50-times" }));
	assert.deepEqual(answers, Array(50).fill({ status: 200, body: answers[0].body }));
	assert.equal(await plant.balance(part), 9);
});

test("of 50 deductions at once from a stock of 10, exactly 10 are booked", async () => {
	const { part, path, body } = await readyToDeduct(plant, 10);
	const answers = await race(50, path, () => body);
	assert.deepEqual([countOf(answers, 200), countOf(answers, 422)], [10, 40]);
	assert.equal(await plant.balance(part), 0);
	assert.deepEqual(await findImbalances(db), []);
});

test("bulk actions in opposite orders do not deadlock, and take each order once", async () => {
	const ids = [];
	while (ids.length < 20) ids.push((await plant.order()).id);
	const answers = await race(10, "/production-orders/bulk", (i) => ({
		action: "accept",
		orderIds: i % 2 ? ids : ids.toReversed(),
	}));
	assert.deepEqual(answers.flatMap(({ body }) => body.done).sort(), ids.toSorted());
});

test("a reader of the feed gets each movement once and in order, while both processes book", async () => {
	const part = await plant.product();
	const feed = feedReader(sides[1]);
	await feed.catchUp();
	let booking = true;
	// Each sets a new balance, so the differences only add up in the order of their booking.
	const line = { productId: part.id, locationId: plant.shelf.id };
	const booked = race(120, "/stock-adjustments", (i) => ({
		...line,
		qtyBase: i + 1,
		note: `${i + 1}`,
	}));
	booked.finally(() => (booking = false));
	const read = [];
	while (booking) read.push(...(await feed.catchUp()));
	read.push(...(await feed.catchUp()));

	assert.equal(read.length, (await plant.list(`/movements?productId=${part.id}`)).length);
	assert.ok(read.length > 100);
	let balance = 0;
	for (const { qtyBase, note } of read) assert.equal((balance += qtyBase), Number(note));
});

test("a code that is created at once is created once", async () => {
	const answers = await race(20, "/locations", () => ({ code: "CONTESTED" }));
	assert.deepEqual([countOf(answers, 201), countOf(answers, 422)], [1, 19]);
});

test("failed sign-ins are counted across processes", async () => {
	const { serverName, email } = await plant.member("picker");
	const signIns = (length, password) =>
		race(length, "/auth/sign-in", () => ({ serverName, email, password }));
	assert.equal(countOf(await signIns(10, "a wrong guess"), 401), 10);
	assert.equal(countOf(await signIns(2, PASSWORD), 429), 2);
});

test("a device on one process hears of a write on the other", async (t) => {
	const listener = await openSocket(t, second.url, plant.token);
	await changeUntilHeard(listener, plant.location);
	assert.deepEqual(listener.heard[0], ["changed"]);
});

test("a connection lost inside a write gives a 500, and the resend is booked once", async () => {
	const { part, path, body } = await readyToDeduct(plant, 10);
	const send = () => plant.send("POST", path, { ...body, clientOpId: "cut-in-the-middle" });
	await db.transaction().execute(async (trx) => {
		await trx.selectFrom("stockLines").select("id").forUpdate().execute();
		const held = send();
		while ((await dropConnections("wait_event_type = 'Lock'")).rowCount === 0) await sleep(20);
		assert.equal((await held).status, 500);
	});
	assert.equal((await send()).status, 200);
	assert.equal(await plant.balance(part), 9);
});

test("while the database is away both answer 500, and then writes and hints resume", async (t) => {
	const { part, path, body } = await readyToDeduct(plant, 10);
	const listener = await openSocket(t, second.url, plant.token);
	const send = () => race(2, path, (i) => ({ ...body, clientOpId: `in-the-outage-${i}` }));

	await runSql(CLUSTER_URL, `alter database ${database} allow_connections false`);
	await dropConnections();
	assert.equal(countOf(await send(), 500), 2);
	assert.equal((await plant.send("GET", "/health")).status, 500);

	await runSql(CLUSTER_URL, `alter database ${database} allow_connections true`);
	assert.equal(countOf(await send(), 200), 2);
	assert.equal(await plant.balance(part), 8);
	await changeUntilHeard(listener, plant.location);
});

test("a start sends no device back to the beginning", async (t) => {
	const { cursor } = await plant.get("/working-set");
	assert.equal((await sides[1].get(`/working-set?cursor=${cursor}`)).whole, false);
	await serveDuring(t, storage);
	assert.equal((await plant.get(`/working-set?cursor=${cursor}`)).whole, false);
});

test("a connection that goes silent at COMMIT is given up and logged, and the resend books once", async (t) => {
	const { part, path, body } = await readyToDeduct(plant, 10);
	const url = new URL(storage.databaseUrl);
	const { port } = url;
	let silences = 0;
	const relay = createServer((socket) => {
		const upstream = connect(port, "127.0.0.1");
		for (const end of [socket, upstream])
			end
				.on("error", () => {})
				.on("close", () => [socket, upstream].forEach((one) => one.destroy()));
		socket.on(
			"data",
			(bytes) => silences > 0 && bytes.includes("commit") && silences-- && upstream.unpipe(socket),
		);
		socket.pipe(upstream).pipe(socket);
	}).listen(0, "127.0.0.1");
	await once(relay, "listening");
	t.after(() => relay.close());
	url.port = relay.address().port;
	const served = await serveDuring(t, { databaseUrl: url.href });

	silences = 1;
	const send = () =>
		apiClient(served.url, plant.token).send("POST", path, {
			...body,
			clientOpId: "met-with-silence",
		});
	assert.deepEqual([(await send()).status, (await send()).status], [500, 200]);
	assert.match(served.log(), /request failed/);
	assert.equal(await plant.balance(part), 9);
});

test("backup points to PostgreSQL's own tool", () =>
	assertRefused(runCommand(["backup", "copy", ...storageArgs(storage)]), /use pg_dump/));

test("processes that start together on an empty database all come up", async (t) => {
	const empty = await newStorage();
	for (const { url } of await Promise.all([1, 2, 3].map(() => serveDuring(t, empty)))) {
		assert.equal((await apiClient(url).get("/health")).status, "ok");
	}
});

test("a process that has been through an outage still shuts down cleanly", async () => {
	assert.deepEqual(await second.stop(), [0, null]);
});
