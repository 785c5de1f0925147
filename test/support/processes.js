// Real server processes for a node test, on a database that the test has open too.
import assert from "node:assert/strict";
import { openDatabase } from "../../server/db/open.js";
import { createPlant } from "./plant.js";
import { startServe } from "./serveCommand.js";
import { newStorage, storageArgs } from "./storage.js";

/** Starts `serve` on `storage`, and ends it with the test `t` at the latest. */
export async function serveDuring(t, storage, args = [], env = {}) {
	const served = await startServe([...storageArgs(storage), ...args], env);
	t.after(() => served.stop("SIGKILL"));
	return served;
}

/** One process on a new database with a plant in it: `{storage, served, db, plant}`. */
export async function servedPlant(t, { storage, args, env } = {}) {
	storage ??= await newStorage();
	const served = await serveDuring(t, storage, args, env);
	const db = await openDatabase(storage);
	t.after(() => db.destroy());
	return { storage, served, db, plant: await createPlant({ db, directUrl: served.url }) };
}

/** Checks that a `runCommand` fails with this message. */
export async function assertRefused(running, message) {
	const { code, output } = await running;
	assert.match(output, message);
	assert.equal(code, 1);
}

/** A running order and a product in stock. Posting `body` to `path` deducts 1 of it. */
export async function readyToDeduct(plant, stock) {
	const part = await plant.product();
	await plant.stock(part, stock);
	await plant.post("/registrations", { workCenterId: plant.workCenter.id });
	const order = await plant.runningOrder(plant);
	const body = { productId: part.id, locationId: plant.shelf.id, qty: 1 };
	return { part, body, path: `${order.path}/component-uses` };
}
