// Who may listen for hints, and what they hear.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { changeUntilHeard, openSocket } from "../support/sockets.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const stranger = await createPlant(server);
const plant = await createPlant(server);
const listen = (t, ...sent) => openSocket(t, server.directUrl, ...sent);

test("a socket needs a token that holds", async (t) => {
	const leaver = await plant.member("picker");
	await leaver.post("/auth/sign-out");
	for (const token of [undefined, "made-up", { not: "text" }, leaver.token]) {
		await assert.rejects(listen(t, token), { message: "Sign in to continue" });
	}
});

test("a hint carries no data, and stays in its company", async (t) => {
	const topics = ["catalogue", `${plant.company.id}/catalogue`];
	const member = await listen(t, plant.token);
	// Hints go out together, so those of the stranger's own set-up are gone after this one.
	await changeUntilHeard(member, plant.location);
	const outsider = await listen(t, stranger.token, topics);
	await changeUntilHeard(member, plant.location);
	await changeUntilHeard(member, plant.location);
	assert.deepEqual(member.heard[0], ["changed"]);
	assert.deepEqual(outsider.heard, []);
	await changeUntilHeard(outsider, stranger.location);
});

test("a malformed watch is passed over, and an oversized one ends the socket", async (t) => {
	const listener = await listen(t, plant.token, { not: "a list" });
	listener.socket.emit("watch", ["catalogue"]);
	await changeUntilHeard(listener, plant.location);
	listener.socket.emit("watch", ["x".repeat(20_000)]);
	assert.equal(await listener.ended, "transport close");
});

test("a deactivated member's open socket is ended, and no other", async (t) => {
	const member = await plant.member("picker");
	const leaving = await listen(t, member.token);
	const staying = await listen(t, plant.token);
	await plant.patch(`/memberships/${member.userId}`, { active: false });
	await server.app.hints.dropRevoked();
	assert.equal(await leaving.ended, "io server disconnect");
	await changeUntilHeard(staying, plant.location);
});
