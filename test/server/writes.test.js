// What the write wrapper and the ledger promise for every route.
import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { issueToken } from "../../server/auth/tokens.js";
import { apiClient } from "../support/api.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { newStorage } from "../support/storage.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite({ demo: true });
const plant = await createPlant(server);
const operator = await plant.operator();

async function deduction(stock) {
	const part = await plant.product({ name: "Bolt" });
	await plant.stock(part, stock, { at: isoTime(Date.now() - 60_000) });
	const order = await plant.runningOrder(operator);
	const body = { productId: part.id, locationId: plant.shelf.id };
	return { part, order, body, path: `${order.path}/component-uses` };
}

test("a repeated clientOpId replays the first answer and books nothing more", async () => {
	const { part, path, body } = await deduction(10);
	const sent = { ...body, qty: 3, clientOpId: "repeated-op" };
	assert.deepEqual(await operator.post(path, sent), await operator.post(path, sent));
	assert.equal(await plant.balance(part), 7);
	assert.equal((await operator.refusal(path, { ...sent, qty: 4 }))[0], 422);
	assert.equal((await plant.refusal(path, sent))[0], 422);
});

test("a batch takes writes in order, stops at a refusal, and replays as each would alone", async () => {
	const { part, path, body } = await deduction(10);
	const writes = [3, 4, 5, 1].map((qty) => ({
		path,
		body: { ...body, qty, clientOpId: `in-batch-${qty}` },
	}));
	const alone = await operator.send("POST", path, writes[0].body);
	const { answers } = await operator.post("/batch", { writes });
	assert.deepEqual(answers, [
		alone,
		await operator.send("POST", path, writes[1].body),
		await operator.send("POST", path, writes[2].body),
	]);
	assert.ok(answers[2].status >= 400);
	assert.equal(await plant.balance(part), 3);
});

test("a batch opens no door that is shut to a single write", async () => {
	const { part, path, body } = await deduction(10);
	const write = { path, body: { ...body, qty: 1, clientOpId: "shut-door" } };
	const statusOf = async (sender, sent) =>
		(await sender.post("/batch", { writes: [sent] })).answers[0].status;
	assert.equal(await statusOf(await plant.member("picker"), write), 403);
	assert.equal(await statusOf(await createPlant(server), write), 404);
	assert.equal(await statusOf(operator, { path, body: { ...write.body, qty: "1" } }), 400);
	for (const other of ["/batch", "/auth/sign-in", "/auth/password", "/imports/products"])
		assert.equal(await statusOf(plant, { ...write, path: other }), 404);
	const tooMany = Array(LIMITS.batchWrites + 1).fill(write);
	assert.equal((await operator.refusal("/batch", { writes: tooMany }))[0], 400);
	assert.equal(await plant.balance(part), 10);
});

test("a late replay books nothing, and shows the order as it is by then", async () => {
	const { order, path, body } = await deduction(10);
	const sent = { ...body, qty: 3, clientOpId: "First-Of-Several" };
	const first = await operator.post(path, sent);
	assert.equal(first.uses[0].id, sent.clientOpId);
	assert.deepEqual(first, await operator.get(order.path));
	await operator.post(path, { ...body, qty: 1 });
	const last = await operator.post(`${path}/${sent.clientOpId}/reverse`);
	assert.deepEqual(last, await operator.get(order.path));
	assert.deepEqual(
		last.uses.map(({ reversed }) => reversed),
		[true, false],
	);
	assert.deepEqual(await operator.post(path, sent), last);
	assert.equal((await operator.refusal(path, { ...body, qty: 1, id: sent.clientOpId }))[0], 422);
});

test("a resend books nothing after years, and after the server's housekeeping", async (t) => {
	const storage = await newStorage();
	const first = await startServer({ storage });
	const old = await createPlant(first);
	const part = await old.product();
	await old.stock(part, 10);
	const order = await old.runningOrder(await old.operator());
	const path = `${order.path}/component-uses`;
	const sent = { productId: part.id, locationId: old.shelf.id, qty: 3, clientOpId: "years-ago" };
	const answer = await old.post(path, sent);
	await first.close();

	t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 1000 * DAY_MS });
	const later = await startServer({ storage });
	t.after(later.close);
	const token = await issueToken(later.db, { id: old.userId, companyId: old.company.id });
	const api = apiClient(later.directUrl, token);
	assert.deepEqual(await api.post(path, sent), answer);
	assert.equal((await api.list(`/stock-lines?productId=${part.id}`))[0].qtyBase, 7);
});

test("of writes that share a commit, one that fails leaves nothing and spares the others", async () => {
	const { id: companyId } = plant.company;
	const append = (letter) => (db) =>
		db
			.updateTable("companies")
			.set((eb) => ({ name: eb("name", "||", letter) }))
			.where("id", "=", companyId)
			.execute();
	const failsToRead = (db) =>
		append("B")(db).then(() => db.selectFrom("nowhere").selectAll().execute());
	// On PostgreSQL, nobody waits for the answer to a last statement such as this.
	const failsToWrite = (db) =>
		append("D")(db).then(() => db.insertInto("nowhere").values({ id: 1 }).execute());
	const commit = (work) => server.app.commit(companyId, work);
	const outcomes = await Promise.allSettled(
		[append("A"), failsToRead, append("C"), failsToWrite, append("E")].map(commit),
	);
	assert.deepEqual(
		outcomes.map(({ status }) => status),
		["fulfilled", "rejected", "fulfilled", "rejected", "fulfilled"],
	);
	await assert.rejects(commit(failsToWrite), /nowhere/);
	const { name } = await plant.get(`/companies/by-server-name/${plant.serverName}`);
	assert.equal(name, "Test plantACE");
});

test("a refusal is replayed even after its cause is gone", async () => {
	const { part, path, body } = await deduction(4);
	const sent = { ...body, qty: 5, clientOpId: "refused-op" };
	const refusal = [422, "Not enough stock. Bolt: 4 pcs here, 5 pcs needed"];
	assert.deepEqual(await operator.refusal(path, sent), refusal);
	await plant.stock(part, 9);
	assert.deepEqual(await operator.refusal(path, sent), refusal);
	assert.equal(await plant.balance(part), 9);
});

test("a shortfall is a conflict when the balance that the device saw covered it", async () => {
	const { path, body } = await deduction(4);
	assert.equal((await operator.refusal(path, { ...body, qty: 5, seenQty: 5 }))[0], 409);
	assert.equal((await operator.refusal(path, { ...body, qty: 5, seenQty: 4 }))[0], 422);
});

test("a deduction that arrives after the balance was set is already in that balance", async () => {
	const { part, path, body } = await deduction(10);
	const at = isoTime(Date.now() - 1000);
	await plant.stock(part, 0);
	await operator.post(path, { ...body, qty: 10, at });
	assert.equal(await plant.balance(part), 0);
	const movements = await plant.list(`/movements?productId=${part.id}`);
	assert.deepEqual(
		movements.map(({ type, qtyBase }) => `${type} ${qtyBase}`),
		["adjust 10", "adjust -10", "consume 10", "adjust 10"],
	);
});

test("a wrong role is 403, and another company's id is 404", async () => {
	const { path, body } = await deduction(10);
	const picker = await plant.member("picker");
	const stranger = await createPlant(server);
	assert.equal((await picker.refusal(path, { ...body, qty: 1 }))[0], 403);
	assert.equal((await stranger.refusal(path, { ...body, qty: 1 }))[0], 404);
	assert.equal((await apiClient(server.url).refusal(path, body))[0], 401);
});

test("a demo request gives access to a filled plant", async () => {
	const open = apiClient(server.url);
	const { token } = await open.post("/auth/sign-in", await open.post("/demo-requests"));
	const { changes } = await apiClient(server.url, token).get("/working-set");
	const statuses = new Set(changes.orders.map(({ status }) => status));
	assert.deepEqual([...statuses].sort(), [
		"accepted",
		"completed",
		"paused",
		"released",
		"running",
	]);
	assert.ok((await open.get("/openapi.json")).paths["/production-orders/bulk"].post);
});
