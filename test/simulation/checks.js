// What must hold once a simulation has settled.
import assert from "node:assert/strict";
import { TABLES } from "../../rules/facts/tables.js";
import { viewOf } from "../../rules/facts/view.js";
import { groupBy } from "../../server/db/batches.js";
import { findImbalances } from "../../server/stock/verify.js";
import { apiClient } from "../support/api.js";

const KEY_LENGTH = 36;
const MOVES_ITS_QUANTITY = ["deduct", "pick", "addToContainer", "removeFromContainer"];
const LEGAL_HISTORY = /^(accept (start (pause start )*(pause )?(complete )?)?)?$/;

const rowsOf = (db, table, columns) => db.selectFrom(table).select(columns).execute();
const byAction = (rows) => groupBy(rows, ({ clientOpId }) => clientOpId.slice(0, KEY_LENGTH));

/**
 * Each action that beeped is booked once, to its user, unless it was shown as failed and discarded.
 * `beeped` are `{key, kind, qty, userId}`, and `discarded` is a set of keys.
 */
export async function checkEachActionOnce(db, beeped, discarded) {
	const operations = await rowsOf(db, "operations", [
		"clientOpId",
		"userId",
		"originalUserId",
		"status",
	]);
	const booked = byAction(operations.filter(({ status }) => status < 300));
	const movements = await rowsOf(db, "movements", ["clientOpId", "type", "qty"]);
	const moved = byAction(movements.filter(({ type }) => type !== "adjust"));
	for (const { key, kind, qty, userId } of beeped) {
		const authors = (booked.get(key) ?? []).map((row) => row.originalUserId ?? row.userId);
		assert.deepEqual(authors, discarded.has(key) ? [] : [userId], `${kind} ${key}`);
		if (!MOVES_ITS_QUANTITY.includes(kind)) continue;
		const thousandths = (moved.get(key) ?? []).reduce((sum, row) => sum + row.qty, 0);
		assert.equal(thousandths, authors.length * qty * 1000, `${kind} ${key}`);
	}
	assert.deepEqual(await findImbalances(db), []);
}

/** No order took an illegal step, and just the completed ones have a produce movement, one each. */
export async function checkOrders({ db }, plant) {
	const orders = await db
		.selectFrom("orders")
		.select("id")
		.where("companyId", "=", plant.company.id)
		.execute();
	for (const { id } of orders) {
		const { events, status } = await plant.get(`/production-orders/${id}`);
		assert.match(
			events.map(({ step }) => (step === "set" ? "" : `${step} `)).join(""),
			LEGAL_HISTORY,
		);
		const produced = await plant.list(`/movements?orderId=${id}&type=produce`);
		assert.equal(produced.length, status === "completed" ? 1 : 0);
	}
}

/** The device shows all that a fresh one would, and no stock beyond it. */
export async function checkShowsServerState({ view, session }) {
	const { changes, me } = await apiClient(session.address, session.token).get("/working-set");
	const fresh = viewOf({ ...changes, me: [me] });
	for (const [name, { keyOf }] of Object.entries(TABLES)) {
		for (const row of fresh[name].all()) assert.deepEqual(view[name].get(keyOf(row)), row);
	}
	assert.equal(view.stockLines.all().length, fresh.stockLines.all().length);
}
