// The `serve` command: its log, TLS, a proxy in front, and shutting down.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { get as getSecurely } from "node:https";
import path from "node:path";
import { test } from "node:test";
import { openExisting, withDatabase } from "../../server/db/open.js";
import { apiClient } from "../support/api.js";
import { companyRows } from "../support/companyRows.js";
import { assertRefused, serveDuring, servedPlant } from "../support/processes.js";
import { runCommand } from "../support/serveCommand.js";
import { openSocket } from "../support/sockets.js";
import { newStorage, scratchFolder, storageArgs } from "../support/storage.js";

async function logAtTheEnd(served) {
	await served.stop();
	return served
		.log()
		.trim()
		.split("\n")
		.map((line) => JSON.parse(line));
}

test("no password or token reaches the log or the database, even when a request fails", async (t) => {
	const storage = await newStorage();
	const served = await serveDuring(t, storage, ["--log-level", "debug"]);
	const open = apiClient(served.url);
	await open.get("/health");
	const [link, setUpToken] = /http\S+token=(\S+)/.exec(served.output());
	await (await fetch(link)).text();

	const account = { serverName: "plant", email: "lead@plant.example", password: "first-secret" };
	const company = await open.post("/set-up", { ...account, name: "Plant", token: setUpToken });
	await open.refusal("/auth/sign-in", { ...account, email: "misplaced-secret" });
	const { token } = await open.post("/auth/sign-in", account);
	const api = apiClient(served.url, token);
	await openSocket(t, served.url, token);
	const member = { name: "Picker", email: "picker@plant.example", roles: ["picker"] };
	await api.post("/memberships", { ...member, password: "second-secret" });
	await api.refusal("/memberships", { ...member, password: "refused-secret" });
	await api.post("/auth/password", {
		currentPassword: account.password,
		newPassword: "new-secret",
	});

	const { members, ...otherRows } = await withDatabase(openExisting(storage), async (db) => {
		const failedTries = await db.selectFrom("failedTries").selectAll().execute();
		await db.schema.dropTable("failedTries").execute();
		return { ...(await companyRows(db, company.id)), failedTries };
	});
	assert.deepEqual(await open.refusal("/auth/sign-in", account), [
		500,
		"The server failed. Try again",
	]);

	const log = await logAtTheEnd(served);
	const { req, err } = log.find(({ msg }) => msg === "request failed");
	assert.equal(req.route, "/auth/sign-in");
	assert.match(err.stack, /failedTries/);
	assert.ok(log.some((line) => line.status === 422 && line.companyId === company.id));
	for (const secret of ["-secret", token, setUpToken]) {
		assert.ok(!JSON.stringify([log, otherRows, members]).includes(secret), secret);
	}
	assert.doesNotMatch(JSON.stringify([log, otherRows]), /scrypt/);
});

test("by default a write adds no line to the log", async (t) => {
	const { served } = await servedPlant(t);
	assert.deepEqual(
		(await logAtTheEnd(served)).filter(({ req }) => req),
		[],
	);
});

test("a forwarded address is believed only from a trusted proxy", async (t) => {
	async function loggedAddress(...args) {
		const served = await serveDuring(t, await newStorage(), ["--log-level", "debug", ...args]);
		const headers = { "x-forwarded-for": "192.0.2.7", origin: "https://scan.plant.example" };
		assert.equal((await fetch(`${served.url}/health`, { headers })).status, 200);
		return (await logAtTheEnd(served)).find(({ req }) => req).req.ip;
	}
	assert.equal(await loggedAddress(), "127.0.0.1");
	assert.equal(await loggedAddress("--trust-proxy", "loopback"), "192.0.2.7");
});

test("with a certificate and its key it serves HTTPS", async (t) => {
	const folder = scratchFolder();
	const storage = await newStorage();
	const selfSigned =
		"req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
	execFileSync("openssl", selfSigned.split(" "), { cwd: folder, stdio: "pipe" });
	const [cert, key] = ["cert.pem", "key.pem"].map((name) => path.join(folder, name));

	const { url } = await serveDuring(t, storage, ["--tls-cert", cert, "--tls-key", key]);
	const [response] = await once(
		getSecurely(`${url}/health`, { ca: readFileSync(cert) }),
		"response",
	);
	assert.equal(response.resume().statusCode, 200);

	const serve = (...args) => runCommand(["serve", "--port", "0", ...storageArgs(storage), ...args]);
	await assertRefused(serve("--tls-cert", cert), /Give both/);
	await assertRefused(serve("--tls-cert", key, "--tls-key", cert), /Cannot use the TLS/);
});

test("a port that is taken ends it with a message", async (t) => {
	const storage = await newStorage();
	const { port } = new URL((await serveDuring(t, storage)).url);
	await assertRefused(runCommand(["serve", "--port", port, ...storageArgs(storage)]), /in use/);
});

test("on SIGTERM it ends sockets, answers the request that is under way, and exits with 0", async (t) => {
	const { served, plant } = await servedPlant(t);
	const listener = await openSocket(t, served.url, plant.token);
	const sending = request(`${served.url}/locations`, {
		method: "POST",
		headers: {
			authorization: `Bearer ${plant.token}`,
			"content-type": "application/json",
			expect: "100-continue",
		},
	});
	await once(sending, "continue");

	const exit = served.stop("SIGTERM");
	await listener.ended;
	sending.end(JSON.stringify({ clientOpId: "while-closing", code: "LAST" }));
	const [response] = await once(sending, "response");
	assert.equal(response.resume().statusCode, 201);
	assert.deepEqual(await exit, [0, null]);
});
