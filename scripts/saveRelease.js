// Keeps a database and a device of this version, on the demo's data, which every later one must open.
// Run it for each release, and commit the folder that it writes.
import assert from "node:assert/strict";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import * as prettier from "prettier";
import { access } from "../client/services/server/access.js";
import { ACTIONS } from "../rules/actions/index.js";
import { version } from "../server/app.js";
import { databaseFile } from "../server/db/open.js";
import { apiClient } from "../test/support/api.js";
import { openStores } from "../test/support/appStores.js";
import { Handheld } from "../test/support/handheld.js";
import { PASSWORD } from "../test/support/plant.js";
import {
	clearQueue,
	KEPT_ADDRESS,
	openDevice,
	readContent,
	releaseFile,
	serveRelease,
} from "../test/support/releases.js";
import { startServer } from "../test/support/server.js";
import { scratchFolder } from "../test/support/storage.js";
import { fillQueue, fillStores } from "./releaseShift.js";

const data = scratchFolder();
const server = await startServer({ storage: { data } });

async function keep(name, value) {
	const file = releaseFile(version, `${name}.json`);
	const text = JSON.stringify(value).replaceAll(server.directUrl, KEPT_ADDRESS);
	const style = { ...(await prettier.resolveConfig(file)), parser: "json" };
	writeFileSync(file, await prettier.format(text, style));
}

const demo = await access.requestDemo(server.directUrl);
// As a demo it would be purged in a week.
await server.db.updateTable("companies").set({ expiresAt: null }).execute();
const session = await access.signIn(server.directUrl, demo);
const api = apiClient(server.url, session.token);
await api.post("/auth/password", { currentPassword: demo.password, newPassword: PASSWORD });

const handheld = new Handheld(server);
await handheld.resume(session);
await handheld.settle();
await fillStores(handheld, await openStores(handheld.saved));
const remedy = await fillQueue(handheld, api);
await handheld.sync.stop();
const unsent = handheld.unsynced.filter(({ attempts }) => attempts === 0).map(({ kind }) => kind);
const missing = ACTIONS.map(({ kind }) => kind).filter((kind) => !unsent.includes(kind));
assert.deepEqual(missing, [], `Add ${missing} to scripts/releaseShift.js`);

mkdirSync(releaseFile(version, ""), { recursive: true });
await keep("requests", { signIn: { ...demo, password: PASSWORD }, remedy });
await keep("device", Object.fromEntries(handheld.saved));
await keep("content", await readContent(api));
await server.close();
const packed = gzipSync(readFileSync(databaseFile(data)));
writeFileSync(releaseFile(version, "database.sqlite.gz"), packed);

// What this version books from that queue is what every later one must book.
const again = await serveRelease(version);
const { handheld: reopened } = await openDevice(version, again);
await reopened.settle();
await clearQueue(version, again, reopened);
await reopened.sync.stop();
await keep("contentAfterSync", await readContent(again.api));
await again.close();
assert.deepEqual(reopened.unsynced, []);
console.log(`Wrote ${releaseFile(version, "")}`);
