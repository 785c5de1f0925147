// The one module that changes stock. Every balance stays the sum of its movements.
import { checkLargest, fromThousandths, toThousandths } from "../../rules/quantities.js";
import { checkTracking, expiryOnArrival, shortfallRefusal } from "../../rules/stock/lines.js";
import { insertAll, updateRows } from "../db/batches.js";
import { newId } from "../db/ids.js";
import { loadHistory } from "./history.js";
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

/** A reversal takes the whole moment of its original, whose `at` alone may tie with another. */
async function revisionOf(write, { qty, orderId, entryId }) {
	if (qty >= 0 || !orderId || !entryId) return write.rev;
	const ofOrder = write.db.selectFrom("movements").select("rev").where("orderId", "=", orderId);
	return (await ofOrder.where("entryId", "=", entryId).executeTakeFirst())?.rev ?? write.rev;
}

/** The first observation of a line after a movement's moment, if there is one. */
async function observationAfter(write, row, movement) {
	const { at } = movement;
	if (row.observedAt === null || row.observedAt < at) return null;
	const rev = await revisionOf(write, movement);
	return write.db
		.selectFrom("observations")
		.select(["id as observationId", "countId", "at", "rev"])
		.where("lineId", "=", row.id)
		.where("at", ">=", at)
		.where((eb) => eb("at", ">", at).or("rev", ">", rev))
		.orderBy("at")
		.orderBy("rev")
		.limit(1)
		.executeTakeFirst();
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
			const seenBy = await observationAfter(write, row, movement);
			if (seenBy)
				rows.push(movementRow(write, { ...seenBy, type: "adjust", qty: -change }, null, row));
			else changeBalance(row, change, movement);
		}
		checkTracking(movement.product, to ?? from, Math.abs(movement.qtyBase));
		if (to) lines.setExpiry(to, expiryOnArrival(lines.expiryOf(to), movement.expiry));
	}
	await lines.save();
	await insertAll(write.db, "movements", rows);
}

/**
 * Books observations `{product, place, qtyBase}`: each fixes the balance of one line at one moment,
 * and what moved since stays on top. One may add `at` and `rev` (its moment), `expiry`, `note`,
 * `countId` and `shortfall()`. One that a later observation covers books nothing, so several of
 * one line come oldest first.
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
	const history = await loadHistory(write.db, lines.stored, observations);
	const [rows, adjusts] = [[], []];

	for (const observation of observations) {
		const { product, qtyBase, at, rev, note, shortfall, countId = null } = observation;
		const row = lines.at(observation.place);
		checkTracking(product, row, qtyBase);
		lines.setExpiry(row, observation.expiry);
		if (history.isObservedAfter(row, observation)) continue;

		const id = newId();
		rows.push({ id, companyId: write.companyId, lineId: row.id, countId, at, rev });
		row.observedAt = at;
		const qty = toThousandths(qtyBase) - history.balanceAt(row, observation);
		if (qty === 0) continue;
		changeBalance(row, qty, { product, seenQty: Infinity, shortfall, at });
		const adjust = { type: "adjust", qty, at, rev, note, countId, observationId: id };
		adjusts.push(movementRow(write, adjust, null, row));
	}
	await lines.save();
	await insertAll(write.db, "observations", rows);
	await insertAll(write.db, "movements", adjusts);
}

/** Takes back a count's observation of a stock row, and the loss that it booked. A gain stands. */
export async function withdrawObservation(write, row, { product, countId, at, rev, note }) {
	const { db } = write;
	const ofLine = db.selectFrom("observations").where("lineId", "=", row.id);
	const all = await ofLine.select(["id", "countId", "at"]).orderBy("at").execute();
	const observation = all.find((other) => other.countId === countId && other.at === at);
	if (!observation) return;
	const adjusts = await db
		.selectFrom("movements")
		.select("qty")
		.where("toLineId", "=", row.id)
		.where("at", "=", at)
		.where("observationId", "=", observation.id)
		.execute();
	const lost = adjusts.reduce((sum, { qty }) => sum - qty, 0);
	if (lost < 0) return;

	const observedAt = all.findLast((other) => other !== observation)?.at ?? null;
	await db.deleteFrom("observations").where("id", "=", observation.id).execute();
	await updateRows(db, "stockLines", { observedAt, rev: write.rev }, [row.id]);
	const back = { type: "adjust", product, to: row, qtyBase: fromThousandths(lost), at, rev };
	if (lost > 0)
		await bookMovements(write, [{ ...back, countId, observationId: observation.id, note }]);
}
