// The one module that changes stock. Every balance stays the sum of its movements.
import { checkLargest, fromThousandths, toThousandths } from "../../rules/quantities.js";
import { checkTracking, shortfallRefusal } from "../../rules/stock.js";
import { insertAll } from "../db/batches.js";
import { newId } from "../db/ids.js";
import { loadBalances } from "./history.js";
import { toLine } from "./lines.js";
import { openLines } from "./openLines.js";

const refOf = (row) => row && (row.containerId ?? row.locationId);

function movementRow(write, movement, from, to) {
	const { productId, lot, lotKey, serial } = from ?? to;
	return {
		id: newId(),
		companyId: write.companyId,
		type: movement.type,
		productId,
		lot,
		lotKey: lotKey || null,
		serial,
		qty: movement.qty,
		fromLineId: from?.id ?? null,
		toLineId: to?.id ?? null,
		fromRef: refOf(from) ?? movement.ref ?? null,
		toRef: refOf(to) ?? movement.ref ?? null,
		orderId: movement.orderId ?? null,
		countId: movement.countId ?? null,
		entryId: movement.entryId ?? null,
		observationId: movement.observationId ?? null,
		note: movement.note || null,
		userId: write.userId,
		at: movement.at,
		clientOpId: write.clientOpId,
		rev: movement.rev ?? write.rev,
	};
}

function changeBalance(row, change, { product, seenQty, shortfall, at }) {
	if (row.qty + change < 0) {
		throw (
			shortfall?.() ?? shortfallRefusal(product, toLine(row), fromThousandths(-change), seenQty)
		);
	}
	// Without a lot, a line is as old as the delivery that last filled it from empty.
	if (row.qty === 0 && !row.lot) row.receivedAt = at;
	row.qty += change;
	checkLargest(fromThousandths(row.qty));
}

/** The adjust that cancels a change which an observation had already seen. */
async function offsetRow(write, row, change, at) {
	const { id, countId, ...moment } = await write.db
		.selectFrom("observations")
		.select(["id", "countId", "at", "rev"])
		.where("lineId", "=", row.id)
		.where("at", ">", at)
		.orderBy("at")
		.orderBy("rev")
		.limit(1)
		.executeTakeFirstOrThrow();
	const offset = { type: "adjust", qty: -change, observationId: id, countId, ...moment };
	return movementRow(write, offset, null, row);
}

/**
 * Books `{type, product, qtyBase, from?, to?}`, where `from` and `to` are places. A negative
 * quantity is a reversal. A movement may add `at`, `expiry`, `note`, `orderId`, `countId`,
 * `entryId`, `ref` (the document on the side without a place), and `seenQty` or `shortfall()` to
 * word a refusal.
 *
 * A movement dated before an observation of its line is already in that balance. It is booked
 * with an opposite adjust, so the balance stands and the history stays whole.
 */
export async function bookMovements(write, movements) {
	if (movements.length === 0) return;
	const lines = await openLines(
		write,
		movements.flatMap(({ from, to }) => [from, to]).filter(Boolean),
	);
	const rows = [];
	for (const given of movements) {
		const movement = { at: write.at, ...given, qty: toThousandths(given.qtyBase) };
		const from = movement.from && lines.at(movement.from);
		const to = movement.to && lines.at(movement.to);
		rows.push(movementRow(write, movement, from, to));
		for (const [row, change] of [
			[from, -movement.qty],
			[to, movement.qty],
		]) {
			if (!row) continue;
			const seen = row.observedAt !== null && movement.at < row.observedAt;
			if (seen) rows.push(await offsetRow(write, row, change, movement.at));
			else changeBalance(row, change, movement);
		}
		checkTracking(movement.product, to ?? from, Math.abs(movement.qtyBase));
		if (to) lines.setExpiry(to, movement.expiry);
	}
	await lines.save();
	await insertAll(write.db, "movements", rows);
}

/**
 * Books observations `{product, place, qtyBase}`: each fixes the balance of one line at one moment,
 * and what moved since stays on top. One may add `at` and `rev` (its moment), `expiry`, `note`,
 * `countId` and `shortfall()`. One that a later observation covers books nothing.
 */
export async function bookObservations(write, given) {
	if (given.length === 0) return;
	const observations = given.map((observation) => ({
		at: write.at,
		rev: write.rev,
		...observation,
	}));
	const lines = await openLines(
		write,
		observations.map(({ place }) => place),
	);
	const observed = observations.map(({ place }) => lines.at(place));
	const balanceAt = await loadBalances(write.db, observed, observations);
	const [rows, adjusts] = [[], []];

	observations.forEach((observation, index) => {
		const { product, qtyBase, at, rev, countId = null } = observation;
		const row = observed[index];
		checkTracking(product, row, qtyBase);
		lines.setExpiry(row, observation.expiry);
		if (row.observedAt !== null && row.observedAt > at) return;

		const id = newId();
		rows.push({ id, companyId: write.companyId, lineId: row.id, countId, at, rev });
		row.observedAt = at;
		const qty = toThousandths(qtyBase) - balanceAt(row, observation);
		if (qty === 0) return;
		changeBalance(row, qty, { seenQty: Infinity, ...observation });
		adjusts.push(
			movementRow(write, { ...observation, type: "adjust", qty, observationId: id }, null, row),
		);
	});
	await lines.save();
	await insertAll(write.db, "observations", rows);
	await insertAll(write.db, "movements", adjusts);
}
