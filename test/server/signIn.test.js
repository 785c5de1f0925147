// Who gets a token, and how long it holds.
import assert from "node:assert/strict";
import { test } from "node:test";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { isoTime } from "../../rules/time.js";
import { hashPassword } from "../../server/auth/passwords.js";
import { MOST_FAILURES } from "../../server/auth/throttle.js";
import { hashToken, purgeIdleTokens } from "../../server/auth/tokens.js";
import { apiClient } from "../support/api.js";
import { createPlant, PASSWORD } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const plant = await createPlant(server);
const neighbour = await createPlant(server);

const DAY_MS = 86_400_000;
const NO_ACCESS = {
	status: 403,
	body: { code: "no_access", message: "No access to this company" },
};

const signIn = ({ serverName, email }, password = PASSWORD) =>
	apiClient(server.url).send("POST", "/auth/sign-in", { serverName, email, password });
const signInStatus = async (...sent) => (await signIn(...sent)).status;
const statusWith = async (token) =>
	(await apiClient(server.url, token).send("GET", "/products")).status;
const guesses = (member, length) =>
	Promise.all(Array.from({ length }, () => signInStatus(member, "a wrong guess")));

async function lastUse({ token }, msAgo) {
	const hash = hashToken(token);
	if (msAgo) {
		const lastUsedAt = isoTime(Date.now() - msAgo);
		await server.db.updateTable("tokens").set({ lastUsedAt }).where("hash", "=", hash).execute();
	}
	const stored = server.db.selectFrom("tokens").selectAll().where("hash", "=", hash);
	return (await stored.executeTakeFirst())?.lastUsedAt;
}

test("sign-in ignores letter case and spaces, and sign-out revokes just that token", async () => {
	const { status, body } = await signIn({
		serverName: ` ${plant.serverName.toUpperCase()} `,
		email: ` ${plant.email.toUpperCase()} `,
	});
	assert.equal(status, 200);
	assert.deepEqual(body.memberships, [
		{ companyId: plant.company.id, roles: ["supervisor"], active: true },
	]);
	await apiClient(server.url, body.token).send("POST", "/auth/sign-out");
	assert.equal(await statusWith(body.token), 401);
	assert.equal(await statusWith(plant.token), 200);
});

test("a wrong password, e-mail or company all get the same 401", async () => {
	const refused = await signIn(plant, "a wrong guess");
	assert.equal(refused.status, 401);
	assert.deepEqual(await signIn({ ...plant, email: "nobody@plant.example" }), refused);
	assert.deepEqual(await signIn({ ...plant, serverName: "no-such-plant" }), refused);
});

test("the right password of another company's account is 403, and a wrong one 401", async () => {
	const visitor = { serverName: plant.serverName, email: neighbour.email };
	assert.deepEqual(await signIn(visitor), NO_ACCESS);
	assert.equal(await signInStatus(visitor, "a wrong guess"), 401);
});

test("one e-mail in two companies has two passwords", async () => {
	const here = await plant.member("picker");
	const twin = { email: here.email, name: "Twin", password: "another secret", roles: ["picker"] };
	await neighbour.post("/memberships", twin);
	assert.equal(await signInStatus(here, twin.password), 401);
	assert.equal(await signInStatus({ ...neighbour, email: here.email }), 401);
	assert.equal(await signInStatus({ ...neighbour, email: here.email }, twin.password), 200);
});

test("deactivation ends the token at once, and reactivation does not bring it back", async () => {
	const member = await plant.member("picker");
	await plant.patch(`/memberships/${member.userId}`, { active: false });
	assert.equal(await statusWith(member.token), 401);
	assert.deepEqual(await signIn(member), NO_ACCESS);
	await plant.patch(`/memberships/${member.userId}`, { active: true });
	assert.equal(await statusWith(member.token), 401);
	assert.equal(await signInStatus(member), 200);
});

test("a change of roles holds from the next request, but a replay still answers", async () => {
	const member = await plant.member("operator");
	const sent = { workCenterId: plant.workCenter.id, clientOpId: "before-the-change" };
	const first = await member.post("/registrations", sent);
	await plant.patch(`/memberships/${member.userId}`, { roles: ["picker"] });
	assert.deepEqual(await member.refusal("/registrations", { workCenterId: sent.workCenterId }), [
		403,
		"This needs the operator role",
	]);
	assert.deepEqual(await member.post("/registrations", sent), first);
});

test("a supervisor's password reset signs the member out", async () => {
	const member = await plant.member("picker");
	await plant.patch(`/memberships/${member.userId}`, { password: "a new password" });
	assert.equal(await statusWith(member.token), 401);
	assert.equal(await signInStatus(member), 401);
	assert.equal(await signInStatus(member, "a new password"), 200);
});

test("the last active supervisor cannot be deactivated or demoted", async () => {
	const small = await createPlant(server);
	const change = ({ userId }, fields) => small.send("PATCH", `/memberships/${userId}`, fields);
	const deputy = await small.member("supervisor");
	assert.equal((await change(deputy, { active: false })).status, 200);
	for (const fields of [{ active: false }, { roles: ["operator"] }]) {
		assert.equal((await change(small, fields)).body.code, "last_supervisor");
	}
	await change(deputy, { active: true });
	assert.equal((await change(small, { roles: ["operator"] })).status, 200);
});

test("changing one's password keeps this token, revokes the others, and can be resent", async () => {
	const member = await plant.member("counter");
	const { token: other } = (await signIn(member)).body;
	const sent = { currentPassword: PASSWORD, newPassword: "my own secret", clientOpId: "change-1" };
	await member.post("/auth/password", sent);
	await member.post("/auth/password", sent);
	assert.deepEqual([await statusWith(member.token), await statusWith(other)], [200, 401]);
	assert.equal(await signInStatus(member), 401);
	assert.equal(await signInStatus(member, sent.newPassword), 200);
});

test("a wrong current password is no 401, changes nothing, and is throttled", async () => {
	const member = await plant.member("counter");
	const sent = { currentPassword: "a wrong guess", newPassword: "my own secret" };
	await guesses(member, MOST_FAILURES - 2);
	const wrong = [403, "The current password is wrong"];
	assert.deepEqual(await member.refusal("/auth/password", sent), wrong);
	assert.equal(await signInStatus(member), 200);
	assert.deepEqual(await member.refusal("/auth/password", sent), wrong);
	const right = { ...sent, currentPassword: PASSWORD };
	assert.equal((await member.refusal("/auth/password", right))[0], 429);
});

test("failed tries lock one e-mail in every company for a while, and nobody else", async () => {
	const member = await plant.member("picker");
	const elsewhere = { serverName: neighbour.serverName, email: member.email.toUpperCase() };
	assert.deepEqual(new Set(await guesses(elsewhere, MOST_FAILURES)), new Set([401]));
	assert.equal(await signInStatus(member), 429);
	assert.equal(await signInStatus(plant), 200);
	assert.equal(await statusWith(member.token), 200);

	await server.db.updateTable("failedTries").set({ expiresAt: isoTime() }).execute();
	assert.equal(await signInStatus(member, "a wrong guess"), 401);
	assert.equal(await signInStatus(member), 200);
});

test("a new password ends the block for that account alone, and Admin is told who is blocked", async () => {
	const member = await plant.member("picker");
	const twin = { email: member.email, name: "Twin", password: PASSWORD, roles: ["picker"] };
	const { id: twinId } = await neighbour.post("/memberships", twin);
	const blockedIds = async () => (await plant.get("/upkeep")).blocked.map(({ id }) => id);
	await guesses(member, MOST_FAILURES);
	await neighbour.patch(`/memberships/${twinId}`, { password: "another secret" });
	assert.equal(await signInStatus(member), 429);
	assert.ok((await blockedIds()).includes(member.userId));

	await plant.patch(`/memberships/${member.userId}`, { password: "a new password" });
	assert.equal(await signInStatus(member, "a new password"), 200);
	assert.ok(!(await blockedIds()).includes(member.userId));
});

test("work on Node's shared threads waits for none of a shift's sign-ins", async () => {
	let hashed = 0;
	const hashing = Array.from({ length: 8 }, () => hashPassword(PASSWORD).then(() => hashed++));
	await promisify(gzip)("a working set");
	assert.equal(hashed, 0);
	await Promise.all(hashing);
});

test("tries that are sent together are throttled too", async () => {
	const statuses = await guesses(await plant.member("picker"), 3 * MOST_FAILURES);
	assert.deepEqual(new Set(statuses), new Set([401, 429]));
});

test("a token lasts while it is used, and expires after 30 days without use", async () => {
	const member = await plant.member("picker");
	const recent = await lastUse(member, 60_000);
	await member.get("/products");
	assert.equal(await lastUse(member), recent, "a request does not write each time");

	await lastUse(member, 29 * DAY_MS);
	await purgeIdleTokens(server.db);
	await member.get("/products");
	assert.ok((await lastUse(member)) > recent);

	await lastUse(member, 31 * DAY_MS);
	assert.equal(await statusWith(member.token), 401);
	await purgeIdleTokens(server.db);
	assert.equal(await lastUse(member), undefined);
});
