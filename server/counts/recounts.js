// What the books know that makes a counted quantity unsure.
import { lastEntry } from "../../rules/counts/tally.js";
import { inEffect } from "../../rules/production/order.js";
import { total } from "../../rules/quantities.js";
import { isAfter } from "../../rules/stock/moments.js";
import { isoTime } from "../../rules/time.js";
import { groupBy } from "../db/batches.js";
import { findOrders } from "../production/orders.js";
import { findRecords } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { MOMENT_COLUMNS } from "../stock/history.js";

/** A device knows the server's time only about this well. */
const CLOCK_SLACK_MS = 2000;

/** When the counter had surely begun on an entry. */
export const startOf = ({ at, tookMs }) => ({
	at: isoTime(Date.parse(at) - Math.max(0, tookMs - CLOCK_SLACK_MS)),
});

/** An adjustment moves nothing on the shelf. Nor do a deduction and its undo, which share one `at`. */
export function movedBetween(history, row, from, until) {
	const between = history
		.changesAfter(row, from)
		.filter((change) => change.type !== "adjust" && !isAfter(change, until));
	return [...groupBy(between, ({ at }) => at).values()].some(
		(changes) => changes.reduce((sum, { qty }) => sum + qty, 0) !== 0,
	);
}

const lastSeenRev = ({ seenRev, rev }) => seenRev ?? rev;

/**
 * Gives `wasUndone(row, entry)`: a movement from before the entry has been undone since. Nobody can
 * tell whether its goods were on the shelf when they were counted, or were put back afterwards.
 */
export async function loadUndone({ db, companyId }, entries) {
	const since = entries.reduce((least, entry) => Math.min(least, lastSeenRev(entry)), Infinity);
	const undos = db
		.selectFrom("movements")
		.select(["fromLineId", "bookedRev", ...MOMENT_COLUMNS])
		.where("companyId", "=", companyId)
		.where("bookedRev", ">", since)
		.where("qty", "<", 0)
		.where("type", "!=", "adjust")
		.whereRef("rev", "<", "bookedRev");
	const byLine = groupBy(entries.length > 0 ? await undos.execute() : [], (row) => row.fromLineId);
	return (row, entry) =>
		(byLine.get(row.id) ?? []).some(
			(undo) => undo.bookedRev > lastSeenRev(entry) && !isAfter(undo, entry),
		);
}

function hadUnstoredOutput(order, { at }) {
	const earlier = inEffect(order.outputs).filter((entry) => entry.at <= at);
	const own = earlier.filter(({ productId = order.productId }) => productId === order.productId);
	return total(own) > total(own, ({ storedQty }) => storedQty);
}

/** Gives `orderOf(line)`: the number of an order whose output may lie there, not yet in the books. */
export async function loadUnstoredOutput(scope, count, lines) {
	const producing = scope.db
		.selectFrom("orders")
		.select(["id", "productId"])
		.where("companyId", "=", scope.companyId)
		.where("producedQty", ">", 0);
	const rows = await producing
		.where("status", "in", ["running", "paused"])
		.unionAll(
			producing
				.where("status", "in", ["completed", "cancelled"])
				.where("statusAt", ">", count.openedAt),
		)
		.execute();
	const counted = new Set(lines.map(({ productId }) => productId));
	const ids = rows.filter(({ productId }) => counted.has(productId)).map(({ id }) => id);
	const orders = [...(await findOrders(scope, ids)).values()];
	const centerIds = orders.map(({ workCenterId }) => workCenterId);
	const centers = await findRecords(scope, workCenters, centerIds);
	const byProduct = groupBy(orders, ({ productId }) => productId);

	// Output with no location yet may lie anywhere.
	const mayLieAt = (order, { locationId }) =>
		(order.outputLocationId ?? centers.get(order.workCenterId).outputLocationId ?? locationId) ===
		locationId;
	return (line) =>
		byProduct
			.get(line.productId)
			?.find((order) => mayLieAt(order, line) && hadUnstoredOutput(order, lastEntry(line)))?.number;
}
