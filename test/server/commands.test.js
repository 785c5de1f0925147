// The commands that manage accounts and check the books.
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { MOST_FAILURES } from "../../server/auth/throttle.js";
import { apiClient } from "../support/api.js";
import { companyRows, putBack } from "../support/companyRows.js";
import { createPlant, PASSWORD } from "../support/plant.js";
import { assertRefused } from "../support/processes.js";
import { runCommand } from "../support/serveCommand.js";
import { newStorage, scratchFolder, storageArgs } from "../support/storage.js";
import { serverForSuite } from "../support/suite.js";

const storage = await newStorage();
const server = await serverForSuite({ storage });
const plant = await createPlant(server);

const run = (args, input) => runCommand([...args, ...storageArgs(storage)], { input });
const accountArgs = ({ serverName, email }) => [
	"--server-name",
	serverName,
	"--email",
	email,
	"--password-stdin",
];
const createArgs = (account) => [
	"company",
	"create",
	"--name",
	"North plant",
	...accountArgs(account),
];
const resetArgs = (account) => ["user", "reset-password", ...accountArgs(account)];
const signIn = ({ serverName, email }, password) =>
	apiClient(server.url).send("POST", "/auth/sign-in", { serverName, email, password });

test("company create makes an empty company while the server runs", async () => {
	const account = { serverName: "North", email: "Lead@North.example" };
	const args = [...createArgs(account), "--time-zone", "Asia/Tokyo"];
	assert.equal((await run(args, `${PASSWORD}\r\n`)).code, 0);
	const { token, company, memberships } = (await signIn(account, PASSWORD)).body;
	assert.deepEqual([company.timeZone, memberships[0].roles], ["Asia/Tokyo", ["supervisor"]]);
	assert.deepEqual(await apiClient(server.url, token).list("/locations"), []);
	await assertRefused(run(args, PASSWORD), /server name north already exists/);
});

test("company create names what is wrong", async () => {
	const account = { serverName: "south", email: "lead@south.example" };
	await assertRefused(run(createArgs(account), "short"), /password needs 8 characters/);
	await assertRefused(run(createArgs({ ...account, serverName: "S!" }), PASSWORD), /takes 3–40/);
	await assertRefused(run([...createArgs(account), "--time-zone", "Mars"], PASSWORD), /time zone/);
});

test("user reset-password lets a locked-out supervisor in, and signs out their devices", async () => {
	const member = await plant.member("supervisor");
	await Promise.all(Array.from({ length: MOST_FAILURES }, () => signIn(member, "forgotten")));
	assert.equal((await signIn(member, PASSWORD)).status, 429);
	assert.equal((await run(resetArgs(member), "a new password\n")).code, 0);
	assert.equal((await signIn(member, "a new password")).status, 200);
	assert.equal((await signIn(member, PASSWORD)).status, 401);
	assert.equal((await member.send("GET", "/products")).status, 401);

	await assertRefused(run(resetArgs({ ...member, email: "no@one" }), PASSWORD), /Member not found/);
	await assertRefused(run(resetArgs({ ...member, serverName: "none" }), PASSWORD), /Company not/);
});

test("verify passes sound books, and names a balance that differs or is lost", async () => {
	const { db } = server;
	const { id } = await plant.stock(await plant.product({ sku: "BOLT", divisible: true }), 7.5);
	assert.equal((await run(["verify"])).code, 0);

	const sound = await companyRows(db, plant.company.id);
	await db.updateTable("stockLines").set({ qty: 7501 }).where("id", "=", id).execute();
	await assertRefused(run(["verify"]), /BOLT.*balance 7.501, movements 7.5/);
	await db.deleteFrom("stockLines").where("id", "=", id).execute();
	await assertRefused(run(["verify"]), /BOLT.*balance 0, movements 7.5/);
	await putBack(db, sound);
});

test("a command on the wrong database fails, and creates none", async () => {
	const folder = scratchFolder();
	const missing = /There is no Warehouse Scanning database/;
	for (const args of [["verify"], ["backup", path.join(folder, "copy")], resetArgs(plant)]) {
		const mistyped = [...args, "--data", path.join(folder, "mistyped")];
		await assertRefused(runCommand(mistyped, { input: PASSWORD }), missing);
	}
	assert.deepEqual(readdirSync(folder), []);
	await assertRefused(runCommand(["verify", ...storageArgs(await newStorage())]), missing);
});

test("the environment names the database, unless an option does", async () => {
	const env = { DATA_DIR: storage.data, DATABASE_URL: storage.databaseUrl };
	assert.equal((await runCommand(["verify"], { env })).code, 0);
	await assertRefused(runCommand(["verify", "--data", scratchFolder()], { env }), /database in /);
	await assertRefused(runCommand(["serve", "--data", ""]), /name is empty/);
	await assertRefused(runCommand(["verify", "--database-url", "plant.db"]), /postgres:\/\//);
});
