// Output that was recorded before a count of its place, and is stored after that count was posted.
// Posting waits for such output, but cannot know of what an offline device still holds.
import { inEffect } from "../../rules/production/order.js";
import { usualLocationId } from "../../rules/production/storing.js";
import { minus, total } from "../../rules/quantities.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { placeKey } from "../../rules/stock/lines.js";
import { isAfter } from "../../rules/stock/moments.js";
import { findOrders } from "../production/orders.js";
import { MOMENT_COLUMNS } from "../stock/history.js";

/** What an entry stores of the output that was recorded before it. */
const storedOfEarlier = ({ qtyBase, storedQty }) =>
	Math.max(0, minus(storedQty, Math.max(0, qtyBase)));

const lastCountAt = ({ db }, place) =>
	db
		.selectFrom("observations")
		.select(MOMENT_COLUMNS)
		.where(
			"lineId",
			"in",
			db.selectFrom("stockLines").select("id").where("key", "=", placeKey(place)),
		)
		.where("countId", "is not", null)
		.orderBy("at", "desc")
		.limit(1)
		.executeTakeFirst();

/** Gives the `qtyBase` of a movement that a counter may have seen, and the `at` of its recording. */
async function recordedBeforeCount(write, facts, { orderId, entryId, to }, decided) {
	const entry = decided
		.find(({ id }) => id === orderId)
		?.outputs.findLast(({ id }) => id === entryId);
	if (!entry || storedOfEarlier(entry) === 0) return null;
	const count = await lastCountAt(write, to);
	if (!count || isAfter(count, write.moment)) return null;
	const order = (await findOrders(write, [orderId])).get(orderId);
	const layAt = usualLocationId(facts, order);
	if (layAt && to.locationId && layAt !== to.locationId) return null;

	const own = inEffect(order.outputs).filter(({ productId }) => !productId);
	const before = own.filter(({ at }) => at < count.at);
	const since = own.filter(({ at }) => at >= count.at);
	const unstored = minus(
		total(before),
		total(before, ({ storedQty }) => storedQty),
	);
	const qtyBase = Math.min(minus(unstored, total(since, storedOfEarlier)), storedOfEarlier(entry));
	return qtyBase > 0 ? { qtyBase, at: before.at(-1).at } : null;
}

/**
 * A decision's movements, with the output that a count has included dated before that count, so that
 * the ledger does not add it again. `reading` says whether it was included. An action has only one
 * reading: where that answers another question, the output counts as included.
 */
export async function withCountedOutput(write, facts, { movements = [], records }) {
	if (!records?.orders || write.reading === "uncounted") return movements;
	const dated = [];
	for (const movement of movements) {
		const { type, product, to, datedLike } = movement;
		const isStoredNow = type === "produce" && !datedLike && !to.serial;
		const early =
			isStoredNow && (await recordedBeforeCount(write, facts, movement, records.orders));
		if (!early) {
			dated.push(movement);
			continue;
		}
		const { qtyBase, at } = early;
		if (!write.reading) throw countRefusals.outputMayBeCounted({ product, qtyBase });
		dated.push({ ...movement, qtyBase, moment: { at, rev: write.rev } });
		const rest = minus(movement.qtyBase, qtyBase);
		if (rest > 0) dated.push({ ...movement, qtyBase: rest });
	}
	return dated;
}
