// How companies come and go: the set-up link, and demos.
import assert from "node:assert/strict";
import { test } from "node:test";
import { isoTime } from "../../rules/time.js";
import { companyTables } from "../../server/companies/purge.js";
import { apiClient } from "../support/api.js";
import { companyRows } from "../support/companyRows.js";
import { createPlant, PASSWORD } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { newStorage } from "../support/storage.js";

async function start(t, options) {
	const server = await startServer(options);
	t.after(server.close);
	return { ...server, open: apiClient(server.directUrl) };
}

const account = (serverName) => ({ serverName, email: "lead@plant.example", password: PASSWORD });

async function setUpStatus({ open }, token, serverName = "first") {
	const sent = { ...account(serverName), name: "First plant", token };
	return (await open.send("POST", "/set-up", sent)).status;
}

const demoStatus = async ({ open }) => (await open.send("POST", "/demo-requests", {})).status;

async function enterDemo({ open, directUrl }) {
	const access = await open.post("/demo-requests");
	const { token, company } = await open.post("/auth/sign-in", access);
	return { ...apiClient(directUrl, token), access, company };
}

test("the set-up link creates the first company, once", async (t) => {
	const server = await start(t);
	assert.equal(await setUpStatus(server, "made-up"), 403);
	assert.equal(await setUpStatus(server, server.app.setUpToken, "Not a name!"), 400);
	assert.equal(await setUpStatus(server, server.app.setUpToken), 201);
	assert.equal(await setUpStatus(server, server.app.setUpToken, "second"), 403);

	const { memberships } = await server.open.post("/auth/sign-in", account("first"));
	assert.deepEqual(memberships[0].roles, ["supervisor"]);
	assert.equal((await server.open.get("/companies/by-server-name/%20FIRST")).name, "First plant");
	for (const unknown of ["second", "%25"]) {
		const { status, body } = await server.open.send("GET", `/companies/by-server-name/${unknown}`);
		assert.deepEqual([status, body.message], [404, "Company not found"]);
	}
});

test("servers on one database honour each other's links, and only one set-up wins", async (t) => {
	const storage = await newStorage();
	const a = await start(t, { storage });
	const b = await start(t, { storage });
	const statuses = await Promise.all([
		setUpStatus(a, b.app.setUpToken, "by-a"),
		setUpStatus(b, a.app.setUpToken, "by-b"),
	]);
	assert.deepEqual(statuses.sort(), [201, 403]);
	assert.equal((await start(t, { storage })).app.setUpToken, null);
});

test("demos are private, and close when the first real company is made", async (t) => {
	const server = await start(t);
	const one = await enterDemo(server);
	const other = await enterDemo(server);
	const [product] = await one.list("/products");
	assert.equal((await other.send("GET", `/products/${product.id}`)).status, 404);

	assert.equal(await setUpStatus(server, server.app.setUpToken), 201);
	assert.equal(await demoStatus(server), 403);
	assert.equal((await one.send("GET", "/products")).status, 401);
});

test("the demo's weighing room has an emptied jar, a return, a substitute and a weighing that waits", async (t) => {
	const demo = await enterDemo(await start(t));
	const [{ id }] = await demo.list("/production-orders?q=MO-1101");
	const writeOffs = await demo.list(`/movements?orderId=${id}&type=adjust`);
	assert.deepEqual(
		writeOffs.map(({ qtyBase }) => qtyBase),
		[-0.002],
	);
	const { uses } = await demo.get(`/production-orders/${id}`);
	assert.deepEqual(
		uses.flatMap(({ referred }) => referred?.qtyBase ?? []),
		[3],
	);
	assert.equal(uses.find(({ returnOf }) => returnOf).qtyBase, -0.3);
	assert.deepEqual(uses.find(({ reason }) => reason).approvedFor, ["unlisted"]);
});

test("with --demo, the first real company closes no demo", async (t) => {
	const server = await start(t, { demo: true });
	const demo = await enterDemo(server);
	assert.equal(await setUpStatus(server, server.app.setUpToken), 201);
	assert.equal((await demo.send("GET", "/products")).status, 200);
});

test("at most 20 demos are alive, also when the last place is asked for at once", async (t) => {
	const server = await start(t, { demo: true });
	await createPlant(server);
	const demoRow = (id, msLeft) => ({
		...{ id, serverName: id, name: id, timeZone: "UTC", rev: 1, epoch: id },
		...{ createdAt: isoTime(), expiresAt: isoTime(Date.now() + msLeft) },
	});
	const alive = Array.from({ length: 19 }, (_, i) => demoRow(`demo-${i}`, 3_600_000));
	await server.db
		.insertInto("companies")
		.values([...alive, demoRow("expired", -1)])
		.execute();
	const statuses = await Promise.all([server, server, server].map(demoStatus));
	assert.deepEqual(statuses.sort(), [201, 429, 429]);
});

test("a demo closes after 7 days, and is then purged without a trace", async (t) => {
	const storage = await newStorage();
	const server = await start(t, { storage });
	const { db, open } = server;
	const demo = await enterDemo(server);
	const younger = await enterDemo(server);
	const kept = [younger, await createPlant(server)];
	const keptRows = () => Promise.all(kept.map(({ company }) => companyRows(db, company.id)));
	const before = await keptRows();

	const [{ id, createdAt, expiresAt }] = (await companyRows(db, demo.company.id)).companies;
	assert.equal(Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / 3_600_000), 7 * 24);
	await db.updateTable("companies").set({ expiresAt: createdAt }).where("id", "=", id).execute();
	assert.equal((await demo.send("GET", "/products")).status, 401);
	assert.equal((await open.refusal("/auth/sign-in", demo.access))[0], 401);

	await start(t, { storage, demo: true });
	assert.deepEqual(Object.values(await companyRows(db, id)).flat(), []);
	assert.deepEqual(await keptRows(), before);
});

test("every table of a company's data names the company, so the purge finds it", async (t) => {
	const { db } = await start(t);
	const shared = ["companies", "failedTries", "setUpTokens"];
	const known = [...shared, ...(await companyTables(db))];
	const tables = (await db.introspection.getTables()).map(({ name }) => name);
	assert.deepEqual(
		tables.filter((name) => !known.includes(name)),
		[],
	);
});
