// Backing up and restoring the embedded database.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { databaseFile } from "../../server/db/open.js";
import { apiClient } from "../support/api.js";
import { until } from "../support/handheld.js";
import { assertRefused, readyToDeduct, serveDuring, servedPlant } from "../support/processes.js";
import { runCommand } from "../support/serveCommand.js";
import { scratchFolder } from "../support/storage.js";

const data = scratchFolder();
const { plant } = await servedPlant({ after }, { storage: { data } });

const newPath = () => path.join(scratchFolder(), "it's new");
const backUpTo = (file) => runCommand(["backup", file, "--data", data]);
const restoreInto = (folder, file) => runCommand(["restore", file, "--data", folder]);

async function takeBackup() {
	const file = newPath();
	assert.equal((await backUpTo(file)).code, 0);
	return file;
}

async function serveRestored(t, file) {
	const folder = newPath();
	assert.equal((await restoreInto(folder, file)).code, 0);
	assert.equal((await runCommand(["verify", "--data", folder])).code, 0);
	return apiClient((await serveDuring(t, { data: folder })).url, plant.token);
}

test("a backup taken during writes is whole, private, and holds all that came before", async (t) => {
	const part = await plant.product();
	let qty = 100;
	let copying = true;
	await plant.stock(part, qty);
	const copy = takeBackup().finally(() => (copying = false));
	while (copying) await plant.stock(part, ++qty);

	assert.equal(statSync(await copy).mode & 0o077, 0);
	const restored = await serveRestored(t, await copy);
	const [{ qtyBase }] = await restored.list(`/stock-lines?productId=${part.id}`);
	assert.ok(qtyBase >= 100 && qtyBase <= qty);
});

test("after a restore a device fetches afresh, and a resend is still booked once", async (t) => {
	const { path: uses, body } = await readyToDeduct(plant, 10);
	const sent = { ...body, clientOpId: "before-the-backup" };
	const first = await plant.post(uses, sent);
	const file = await takeBackup();
	await plant.location({ code: "LOST" });
	const { cursor } = await plant.get("/working-set");
	assert.equal((await plant.get(`/working-set?cursor=${cursor}`)).whole, false);

	const restored = await serveRestored(t, file);
	// The restored history grows past the revision in the device's cursor.
	for (const code of ["NEW-1", "NEW-2"]) await restored.post("/locations", { code });
	const { whole, changes } = await restored.get(`/working-set?cursor=${cursor}`);
	assert.equal(whole, true);
	assert.deepEqual(changes.locations.map(({ code }) => code).sort(), ["A-01", "NEW-1", "NEW-2"]);
	assert.deepEqual(await restored.post(uses, sent), first);
});

test("a device that saw nothing after the backup goes on from its cursor", async (t) => {
	const { cursor } = await plant.get("/working-set");
	const restored = await serveRestored(t, await takeBackup());
	assert.equal((await restored.get(`/working-set?cursor=${cursor}`)).whole, false);
});

test("serve makes today's backup by itself, keeps the last seven, and tells Admin", async (t) => {
	const folder = scratchFolder();
	const earlier = [1, 2, 3, 4, 5, 6, 7].map((day) => `warehouse-2020-01-0${day}.sqlite`);
	for (const name of [...earlier, "notes.txt"]) writeFileSync(path.join(folder, name), "kept");
	const storage = { data: scratchFolder() };
	const { plant: own } = await servedPlant(t, { storage, args: ["--backup-dir", folder] });
	await until(() => !readdirSync(folder).includes(earlier[0]), 120_000);

	const [notes, ...backups] = readdirSync(folder).sort();
	assert.deepEqual([notes, ...backups.slice(0, -1)], ["notes.txt", ...earlier.slice(1)]);
	const today = path.join(folder, backups.at(-1));
	assert.equal((await own.get("/upkeep")).backups.lastAt, statSync(today).mtime.toISOString());
	assert.equal((await restoreInto(newPath(), today)).code, 0);
});

test("neither command overwrites data", async () => {
	const file = await takeBackup();
	await assertRefused(backUpTo(file), /already exists/);
	await assertRefused(backUpTo(databaseFile(data)), /already exists/);
	await assertRefused(restoreInto(data, file), /already holds a database/);
});

test("restore refuses a file that is cut short, empty or no backup, and leaves nothing", async () => {
	const whole = readFileSync(await takeBackup());
	for (const content of [whole.subarray(0, whole.length / 2), "", "sku,name\n".repeat(100)]) {
		const file = newPath();
		const folder = scratchFolder();
		writeFileSync(file, content);
		await assertRefused(restoreInto(folder, file), /is damaged, or is not a/);
		assert.deepEqual(readdirSync(folder), []);
	}
});
