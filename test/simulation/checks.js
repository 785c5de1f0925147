// What must hold once a simulation has settled.
import assert from "node:assert/strict";
import { sql } from "kysely";
import { definitionOf } from "../../rules/actions/index.js";
import { TABLES } from "../../rules/facts/tables.js";
import { viewOf } from "../../rules/facts/view.js";
import { fromThousandths, total } from "../../rules/quantities.js";
import { placeKey } from "../../rules/stock/lines.js";
import { groupBy } from "../../server/db/batches.js";
import { findImbalances } from "../../server/stock/verify.js";
import { apiClient } from "../support/api.js";
import { firstOrderOf } from "./jobs.js";
import { KG_A_UNIT } from "./world.js";

const KEY_LENGTH = 36;

const rowsOf = ({ db }, plant, table, columns) =>
	db.selectFrom(table).select(columns).where("companyId", "=", plant.company.id);
const byAction = async (rows) =>
	groupBy(await rows.execute(), ({ clientOpId }) => clientOpId.slice(0, KEY_LENGTH));
const sumOf = (rows = []) => fromThousandths(rows.reduce((sum, { qty }) => sum + qty, 0));

/**
 * Each action that beeped reached the server, and is booked once in its worker's name. The exceptions
 * are one that was refused and taken back, and one that leaves the books nothing to do.
 * `beeped` are `{key, kind, label, userId, movedQty, undoes}`.
 */
export async function checkEachActionOnce(server, plant, { beeped, world }) {
	const keyOf = sql`substr(${sql.ref("clientOpId")}, 1, ${sql.lit(KEY_LENGTH)})`;
	const read = (table, ...columns) =>
		rowsOf(server, plant, table, ["clientOpId", "userId", ...columns]).where(
			keyOf,
			"in",
			beeped.map(({ key }) => key),
		);
	const operations = await byAction(read("operations", "originalUserId", "status"));
	const items = await byAction(read("refusedActions", "status"));
	const moved = await byAction(
		read("movements", "qty")
			.where("type", "!=", "adjust")
			.where("productId", "not in", world.byOrderIds),
	);
	const undone = new Set(beeped.flatMap(({ undoes }) => undoes));
	const isWithdrawn = (key) => undone.has(key) && items.get(key)?.[0].status === "dismissed";

	for (const { key, kind, label, userId, movedQty, undoes } of beeped) {
		const what = `${label} (${key})`;
		const tries = operations.get(key) ?? [];
		const listed = items.get(key) ?? [];
		assert.ok(
			tries.length + listed.length > 0 || !definitionOf({ kind }).changesBooks,
			`Never heard of: ${what}`,
		);
		assert.ok(tries.filter(({ status }) => status < 300).length <= 1, `Booked twice: ${what}`);
		assert.ok(
			listed.every(({ status }) => status !== "open"),
			`Still open: ${what}`,
		);
		for (const row of [...tries, ...listed, ...(moved.get(key) ?? [])]) {
			assert.equal(row.originalUserId ?? row.userId, userId, `In another's name: ${what}`);
		}
		assert.equal(sumOf(moved.get(key)), [key, ...undoes].some(isWithdrawn) ? 0 : movedQty, what);
	}
	assert.deepEqual(await findImbalances(server.db), []);
}

/** The books hold what lies on each shelf. */
export async function checkBooksEqualShelves(server, plant, { shelves, world }) {
	const inStock = rowsOf(server, plant, "stockLines", ["key", "qty"]).where("qty", ">", 0);
	const lines = await inStock.where("productId", "not in", world.byOrderIds).execute();
	const held = shelves.all().filter(({ qtyBase }) => qtyBase > 0);
	assert.deepEqual(
		Object.fromEntries(lines.map(({ key, qty }) => [key, fromThousandths(qty)])),
		Object.fromEntries(held.map((line) => [placeKey(line), line.qtyBase])),
	);
}

/** The books hold what each job made, and of each material that follows it, its share. */
export async function checkBooksEqualJobs(server, plant, { jobs, world }) {
	const moved = rowsOf(server, plant, "movements", ["orderId", "productId"])
		.select(({ fn }) => fn.sum("qty").as("qty"))
		.where("type", "in", ["produce", "consume"])
		.where("productId", "in", world.byOrderIds)
		.groupBy(["orderId", "productId"]);
	const booked = groupBy(
		await moved.execute(),
		({ orderId, productId }) => firstOrderOf(orderId) + productId,
	);
	const orders = rowsOf(server, plant, "orders", [
		"id",
		"number",
		"productId",
		"producedQty as qty",
	]);
	const workedOn = groupBy(jobs.orderIds(), firstOrderOf);

	for (const [id, job] of groupBy(await orders.execute(), (order) => firstOrderOf(order.id))) {
		const [{ number, productId }] = job;
		const tallies = (workedOn.get(id) ?? []).map(jobs.tallyOf);
		const madeQty = total(tallies, (tally) => tally.madeQty);
		assert.deepEqual(
			[number, sumOf(job), sumOf(booked.get(id + productId))],
			[number, madeQty, madeQty],
		);
		const shareKg = KG_A_UNIT * (madeQty + total(tallies, (tally) => tally.scrapQty));
		for (const materialId of world.followers.get(productId) ?? [])
			assert.equal(sumOf(booked.get(id + materialId)), shareKg, `The material of ${number}`);
	}
}

/** The device shows all that a fresh one would, and no stock beyond it. */
export async function checkShowsServerState({ view, session }) {
	const { changes, me } = await apiClient(session.address, session.token).get("/working-set");
	// Settled items only clear cards, and the oldest of them come and go with the server's clock.
	const refusedActions = changes.refusedActions?.filter(({ status }) => status === "open");
	const fresh = viewOf({ ...changes, refusedActions, me: [me] });
	for (const [name, { keyOf }] of Object.entries(TABLES)) {
		for (const row of fresh[name].all()) assert.deepEqual(view[name].get(keyOf(row)), row);
	}
	assert.equal(view.stockLines.all().length, fresh.stockLines.all().length);
}
