// A supervisor books refused actions, or dismisses them.
import { fromThousandths } from "../../rules/quantities.js";
import { outcomeOf, Refusal } from "../../rules/refusal.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { queueRefusals } from "../../rules/refusals/queue.js";
import { oldestFirst } from "../../rules/stock/moments.js";
import { changeRefused, findRefused, refusalColumns, settleRefused } from "../actions/refused.js";
import { takeAction, withdraw } from "../actions/take.js";
import { byId, rowsBy } from "../db/batches.js";
import { allOrNothing } from "../db/sharedCommits.js";
import { products } from "../records/products.js";
import { requireRecord } from "../records/store.js";
import { bookMovements } from "../stock/ledger.js";
import { storedAction } from "./items.js";
import { lacksLot, lotMeantBy } from "./lots.js";

/** The same decision again: in the worker's name, at its own moment, with the supervisor's authority. */
async function book(write, item, reading, action = storedAction(item)) {
	const { userId, moment, clientOpId } = item;
	const actor = {
		...write,
		userId,
		sentBy: userId === write.userId ? null : write.userId,
		at: moment.at,
		moment,
		clientOpId,
		entryId: action.body.id ?? clientOpId,
		approved: true,
		reading,
	};
	try {
		return (await takeAction(actor, action)).movements;
	} catch (refusal) {
		if (lacksLot(action, refusal)) {
			const lot = await lotMeantBy(actor, action, reading);
			return book(write, item, reading, { ...action, body: { ...action.body, lot } });
		}
		const id = refusal.code === "not_found" && action.definition.standInId?.(action.params);
		if (!id) throw refusal;
		return book(write, item, reading, { ...action, params: { ...action.params, id } });
	}
}

/** Stock that one action lacked may have come with a later one, and then it was never missing. */
async function takeBackUnneeded(write, movements) {
	const takenBack = [];
	for (const found of movements.filter(({ reason }) => reason === "found")) {
		const [line] = await rowsBy(write.db, "stockLines", "id", [found.toLineId]);
		if (line.qty === 0) continue;
		const product = await requireRecord(write, products, line.productId);
		const qtyBase = -fromThousandths(Math.min(found.qty, line.qty));
		const back = {
			type: "adjust",
			reason: "found",
			product,
			qtyBase,
			to: line,
			orderId: found.orderId,
			moment: found,
		};
		takenBack.push(...(await bookMovements(write, [back])));
	}
	return takenBack;
}

/** An item whose body cannot be read was never referred, so it has left nothing behind. */
async function dismiss(write, item) {
	const action = outcomeOf(() => storedAction(item)).value;
	if (action) await withdraw(write, action);
}

/** How these movements change each balance, and how much of that was booked as found. */
async function stockChanges({ db }, movements) {
	const changes = new Map();
	for (const { fromLineId, toLineId, qty, reason } of movements) {
		for (const [id, change] of [
			[fromLineId, -qty],
			[toLineId, qty],
		]) {
			const sum = changes.get(id) ?? { qty: 0, found: 0 };
			changes.set(id, {
				qty: sum.qty + change,
				found: sum.found + (reason === "found" ? change : 0),
			});
		}
	}
	const rows = await rowsBy(db, "stockLines", "id", [...changes.keys()].filter(Boolean));
	return rows.map(({ id, productId, lot, serial, locationId, containerId, qty }) => ({
		productId,
		lot,
		serial,
		locationId,
		containerId,
		beforeQty: fromThousandths(qty - changes.get(id).qty),
		afterQty: fromThousandths(qty),
		foundQty: fromThousandths(changes.get(id).found),
	}));
}

/** Gives `{done, skipped, stock}`. Actions are booked in the order in which they were taken. */
export async function settle(whole, { ids, decision, note, readings }) {
	const items = byId(await findRefused(whole, ids));
	const done = [];
	const movements = [];
	const skipped = [...new Set(ids)]
		.filter((id) => !items.has(id))
		.map((id) => ({ id, ...generalRefusals.notFound("Refused action").toJSON() }));

	for (const { id } of [...items.values()].sort((a, b) => oldestFirst(a.moment, b.moment))) {
		const write = { ...whole, rev: whole.nextRev() };
		// An undo that was booked just before may have settled it.
		const [item] = await findRefused(write, [id]);
		try {
			if (item.status !== "open") throw queueRefusals.alreadySettled(item.status);
			if (decision === "book")
				movements.push(...(await allOrNothing(write.db, () => book(write, item, readings?.[id]))));
			else await dismiss(write, item);
			await settleRefused(write, [item], decision === "book" ? "booked" : "dismissed", note);
			done.push(id);
		} catch (refusal) {
			if (!(refusal instanceof Refusal)) throw refusal;
			if (refusal.details.moot) {
				await settleRefused(write, [item], "dismissed", note);
				done.push(id);
				continue;
			}
			skipped.push({ id, ...refusal.toJSON() });
			if (item.status === "open") await changeRefused(write, [item], refusalColumns(refusal));
		}
	}
	movements.push(...(await takeBackUnneeded({ ...whole, rev: whole.nextRev() }, movements)));
	return { done, skipped, stock: await stockChanges(whole, movements) };
}
