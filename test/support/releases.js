// The database and the device that are kept from each release, and how they are opened and read.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { isStuck } from "../../client/services/queue/decisions.js";

import { version } from "../../server/app.js";
import { databaseFile } from "../../server/db/open.js";
import { apiClient } from "./api.js";
import { openStores } from "./appStores.js";
import { Handheld } from "./handheld.js";
import { startServer } from "./server.js";
import { scratchFolder } from "./storage.js";

const FIXTURES = path.join(import.meta.dirname, "..", "fixtures");

/** In a kept device, this stands for the server's address, which is new on every run. */
export const KEPT_ADDRESS = "<server>";

export const releaseFile = (release, name) => path.join(FIXTURES, release, name);

const isVersion = (name) => /^\d/.test(name);

export const allReleases = () => new Set([version, ...readdirSync(FIXTURES).filter(isVersion)]);

const readText = (release, name) => readFileSync(releaseFile(release, name), "utf8");

export const readKept = (release, name) => JSON.parse(readText(release, `${name}.json`));

/** Tokens expire, and a week-old action goes to a supervisor. Gives the function that sets it back. */
function setClockTo(release) {
	const queued = Object.entries(readKept(release, "device")).filter(([key]) =>
		key.startsWith("queue/"),
	);
	const lastAt = Math.max(...queued.map(([, text]) => Date.parse(JSON.parse(text).at)));
	const { now } = Date;
	const offset = lastAt + 60_000 - now();
	Date.now = () => now() + offset;
	return () => (Date.now = now);
}

/** A new data folder with a copy of a release's database. */
export function keptData(release) {
	const data = scratchFolder();
	const packed = readFileSync(releaseFile(release, "database.sqlite.gz"));
	writeFileSync(databaseFile(data), gunzipSync(packed));
	return data;
}

/** Today's server on a copy of a release's database and on its day, with its supervisor's `api`. */
export async function serveRelease(release) {
	const resetClock = setClockTo(release);
	const server = await startServer({ storage: { data: keptData(release) } });
	const { signIn } = readKept(release, "requests");
	const { token } = await apiClient(server.url).post("/auth/sign-in", signIn);
	const close = () => server.close().finally(resetClock);
	return { ...server, close, api: apiClient(server.url, token) };
}

/** The keys and values of a release's device, as a Map, for a server at `address`. */
export function keptStorage(release, address) {
	const text = readText(release, "device.json").replaceAll(KEPT_ADDRESS, address);
	return new Map(Object.entries(JSON.parse(text)));
}

/** Today's queue and stores on a copy of a release's device. */
export async function openDevice(release, server) {
	const handheld = new Handheld(server);
	handheld.saved = keptStorage(release, server.directUrl);
	const stores = await openStores(handheld.saved);
	await handheld.resume(stores.account.getState().session);
	return { handheld, stores };
}

/** Brings back the stock that the failed action lacked, and deals with all that waits for the user. */
export async function clearQueue(release, { api }, handheld) {
	await api.post(readKept(release, "requests").remedy);
	for (const action of handheld.unsynced) {
		if (isStuck(action)) await handheld.sync.retry([action.key]);
		if (action.skipped) await handheld.sync.acknowledge(action.key);
		await handheld.settle();
	}
}

const linesOf = (lines, ...names) => lines.map((line) => names.map((name) => line[name]));

/** What of each record must outlast an upgrade. None of it depends on today's date. */
const RECORDS = {
	"/memberships": (member) => [member.email, member.roles, member.active],
	"/work-centers": (center) => [center.code, center.name],
	"/locations": (location) => [location.code, location.zone, location.sequence],
	"/products": (product) => [
		product.sku,
		product.baseUnit,
		product.tracking,
		linesOf(product.units, "code", "factor"),
	],
	"/containers": ({ code, kind, lines }) => [code, kind, linesOf(lines, "lot", "qtyBase").sort()],
	"/production-orders": (order) => [
		order.number,
		order.status,
		order.producedQty,
		linesOf(order.uses, "lot", "qtyBase", "weightKg"),
	],
	"/pick-orders": ({ number, status, lines }) => [
		number,
		status,
		linesOf(lines, "qtyBase", "pickedQty").sort(),
	],
	"/receipts": ({ number, lines }) => [number, linesOf(lines, "lot", "qtyBase", "status")],
	"/counts": ({ code, status, lines }) => [
		code,
		status,
		linesOf(lines, "expectedQty", "countedQty").sort(),
	],
};
const LISTS = {
	"/stock-lines": (line) => [line.lot, line.serial, line.expiry, line.qtyBase],
	"/movements": (movement) => [movement.at, movement.type, movement.lot, movement.qtyBase],
};

/** A company's content as the API gives it, by path. */
export async function readContent(api) {
	const content = {};
	for (const [path, factsOf] of Object.entries({ ...RECORDS, ...LISTS })) {
		const inFull = (item) => (path in RECORDS ? api.get(`${path}/${item.id}`) : item);
		content[path] = (await Promise.all((await api.list(path)).map(inFull))).map(factsOf);
	}
	return content;
}
