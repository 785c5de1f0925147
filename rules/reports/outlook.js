// What is about to go wrong, read from a device's working set as it stands now.
import { daysLate } from "../production/lateness.js";
import { isFinished, isUnderWay } from "../production/order.js";
import { materialNeeds } from "../production/shortage.js";
import { plus } from "../quantities.js";
import { lotKey } from "../stock/lines.js";
import { ascending, sortedBy } from "../text.js";
import { addDays, dayAt, daysBetween } from "../time.js";

export const EXPIRY_WARNING_DAYS = 14;
const NEVER_DUE = "9999";

const isAt = (workCenterId) => (order) => !workCenterId || order.workCenterId === workCenterId;

const openByDueDate = ({ orders }) =>
	sortedBy(
		orders.all().filter((order) => !isFinished(order)),
		({ number }) => number,
	).sort((a, b) => ascending(a.dueDate ?? NEVER_DUE, b.dueDate ?? NEVER_DUE));

/** The open orders that are past their due date, the latest first. */
export const lateOrders = (view, { at, timeZone }, workCenterId) =>
	openByDueDate(view)
		.filter(isAt(workCenterId))
		.filter((order) => daysLate(order, at, timeZone) > 0);

/**
 * The `materialNeeds` that stock does not cover. All work centers draw on one stock, which goes first
 * to the orders that are under way, and then by due date.
 */
export function shortages(view, actor, workCenterId) {
	const inTurn = openByDueDate(view).sort((a, b) => isUnderWay(b) - isUnderWay(a));
	return materialNeeds(view, inTurn, actor)
		.map((need) => ({ ...need, lacking: need.lacking.filter(isAt(workCenterId)) }))
		.filter(({ lacking }) => lacking.length > 0);
}

/** `{product, lot, serial, qtyBase, daysLeft, hold}` of the stock that expires soon or has, soonest first. */
export function expiringLots({ products, stockLines }, { at, timeZone }) {
	const today = dayAt(at, timeZone);
	const lastDay = addDays(today, EXPIRY_WARNING_DAYS);
	const lots = new Map();
	for (const line of stockLines.all()) {
		if (!line.expiry || line.expiry > lastDay) continue;
		const daysLeft = daysBetween(today, line.expiry);
		const serial = line.lot ? null : line.serial;
		const key = `${lotKey(line)};${serial}`;
		const qtyBase = plus(lots.get(key)?.qtyBase ?? 0, line.qtyBase);
		const product = products.get(line.productId);
		lots.set(key, { product, lot: line.lot, serial, qtyBase, daysLeft, hold: line.hold });
	}
	return sortedBy([...lots.values()], ({ product }) => product.name).sort(
		(a, b) => a.daysLeft - b.daysLeft,
	);
}
