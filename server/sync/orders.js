// The production orders of a working set. In a busy plant, work at other work centers is left out.
import { isFinished, OPEN_STATUSES } from "../../rules/production/order.js";
import { prepared } from "../db/prepared.js";
import { changedRowsByOrder, rowsByOrder, withLists } from "../production/entries.js";
import { orders } from "../production/orders.js";
import { recently } from "../records/collection.js";
import { toRecord } from "../records/store.js";
import { itemsWithin } from "./items.js";

const MOST_FINISHED = 200;
const FEW_CHANGES = 50;
const MOST_CHANGED_ORDERS = 1000;

/**
 * These rows' orders, each with the entries that it had at its row's revision. For a device that is
 * up to date as of `since`, an order that it must hold `hasOnlyChanges` among its entries with an id.
 */
async function ordersOf({ db }, rows, since = null) {
	const isHeld = (row) =>
		since !== null && row.status !== "released" && !isFinished(row) && !(row.movedRev > since);
	const changed = await changedRowsByOrder(db, rows.filter(isHeld), since);
	const all = await rowsByOrder(
		db,
		rows.filter((row) => !isHeld(row)),
	);
	return rows.map((row) => ({
		...withLists(toRecord(orders, row), changed.get(row.id) ?? all.get(row.id), row.rev),
		...(isHeld(row) && { hasOnlyChanges: true }),
	}));
}

const open = (query) => query.where("status", "in", OPEN_STATUSES);

function finishedLast(query, { db, companyId }) {
	const ids = db
		.selectFrom("orders")
		.select("id")
		.where("companyId", "=", companyId)
		.where("status", "in", ["completed", "cancelled"])
		.where("statusAt", ">", recently())
		.orderBy("statusAt", "desc")
		.limit(MOST_FINISHED);
	// By id alone, or SQLite would walk all of the company's orders.
	return query.clearWhere().where("id", "in", ids);
}

export const orderCollection = {
	table: "orders",
	role: "operator",
	inUse: [open, finishedLast],
	hasLongRows: true,
	toItems: ordersOf,
};

/** `narrow(query, workCenterId, since)` picks among the orders that changed after the revision `since`. */
function changedOrders(narrow) {
	const select = prepared((db, [companyId, since, workCenterId]) => {
		const own = db.selectFrom("orders").selectAll().where("companyId", "=", companyId);
		return narrow(own.where("rev", ">", since), workCenterId, since);
	});
	return ({ db, companyId }, since, workCenterId) => select(db, [companyId, since, workCenterId]);
}

const changedPastTheFew = changedOrders((query) => query.limit(1).offset(FEW_CHANGES));
/** An order that has moved may have left this work center. */
const hereOrMoved = (eb, center, since) =>
	eb("workCenterId", "=", center).or("movedRev", ">", since);
const changedAnywhere = changedOrders((query) => query.limit(MOST_CHANGED_ORDERS + 1));
const changedAt = changedOrders((query, center, since) =>
	query.where((eb) => hereOrMoved(eb, center, since)).limit(MOST_CHANGED_ORDERS + 1),
);

/**
 * What brings a device's orders from `held`, its cursor, to the revision `rev`: those that changed
 * `since` a revision and pass `narrow(query)`. It then has every order up to `allOrdersRev`. A device
 * that names its `workCenterId` gets the work at other work centers only while that is little.
 * Released and moved orders always come.
 */
export async function planOrders(scope, held, rev, workCenterId) {
	const { allOrdersRev } = held;
	const hasOwn = allOrdersRev === held.rev || workCenterId === held.workCenterId;
	const mayNarrow = workCenterId && hasOwn && allOrdersRev < rev;
	if (!mayNarrow || (await changedPastTheFew(scope, allOrdersRev)).length === 0)
		return { since: allOrdersRev, allOrdersRev: rev };
	const narrow = (query) =>
		query.where((eb) => hereOrMoved(eb, workCenterId, held.rev).or("status", "=", "released"));
	return { since: held.rev, allOrdersRev, narrow };
}

/** Just the orders that changed, as `{rev, items}`, or null if they are too much for `room` bytes. */
export async function readOrderChanges(scope, { since, workCenterId, inParts }, room) {
	const rows = await (workCenterId ? changedAt : changedAnywhere)(scope, since, workCenterId);
	if (rows.length > MOST_CHANGED_ORDERS) return null;
	const toItems = (some) => ordersOf(scope, some, inParts ? since : null);
	const { items } = await itemsWithin(room, rows, toItems);
	const rev = rows.reduce((latest, row) => Math.max(latest, row.rev), since);
	return items.length < rows.length ? null : { rev, items };
}
