// The production orders of a working set. In a busy plant, work at other work centers is left out.

import { OPEN_STATUSES } from "../../rules/production/order.js";
import { prepared } from "../db/prepared.js";
import { rowsByOrder, withLists } from "../production/entries.js";
import { orders } from "../production/orders.js";
import { toRecord } from "../records/store.js";
import { changedQuery, changedRows, recently } from "../records/collection.js";

const MOST_FINISHED = 200;
const FEW_CHANGES = 50;
export const MOST_CHANGED_ORDERS = 1000;

/** These rows' orders, each with the entries that it had at its row's revision. */
export async function ordersOf({ db }, rows) {
	const entries = await rowsByOrder(db, rows);
	return rows.map((row) => withLists(toRecord(orders, row), entries.get(row.id), row.rev));
}

/** The open orders, and those that were finished last. */
function currentRows({ db, companyId }) {
	const own = db.selectFrom("orders").select("id").where("companyId", "=", companyId);
	const finished = own
		.where("status", "in", ["completed", "cancelled"])
		.where("statusAt", ">", recently())
		.orderBy("statusAt", "desc")
		.limit(MOST_FINISHED);
	const open = own.where("status", "in", OPEN_STATUSES);
	const ids = open.unionAll(db.selectFrom(finished.as("finished")).select("id"));
	return db.selectFrom("orders").selectAll().where("id", "in", ids).execute();
}

/** `narrow(query, workCenterId, since)` picks among the orders that changed after the revision `since`. */
function changedOrders(narrow) {
	const select = prepared((db, [companyId, since, workCenterId]) =>
		narrow(changedQuery(db, "orders", companyId, since), workCenterId, since),
	);
	return ({ db, companyId }, since, workCenterId) => select(db, [companyId, since, workCenterId]);
}

const changedPastTheFew = changedOrders((query) => query.limit(1).offset(FEW_CHANGES));
const haveManyChanged = async (scope, since) => (await changedPastTheFew(scope, since)).length > 0;
/** An order that has moved may have left this work center. */
const hereOrMoved = (eb, center, since) =>
	eb("workCenterId", "=", center).or("movedRev", ">", since);
const changedHereOrReleased = changedOrders((query, center, since) =>
	query.where((eb) => hereOrMoved(eb, center, since).or("status", "=", "released")),
);
export const changedAnywhere = changedOrders((query) => query.limit(MOST_CHANGED_ORDERS + 1));
export const changedAt = changedOrders((query, center, since) =>
	query.where((eb) => hereOrMoved(eb, center, since)).limit(MOST_CHANGED_ORDERS + 1),
);

/**
 * The rows that bring a device from `held`, its cursor, to the revision `rev`, and `allOrdersRev`:
 * the revision up to which it then has every order. A device that names its `workCenterId` gets the
 * work at other work centers only while that is little. Released and moved orders always come.
 */
export async function orderChanges(scope, held, rev, workCenterId) {
	if (!held) return { rows: await currentRows(scope), allOrdersRev: rev };
	const { allOrdersRev } = held;
	if (allOrdersRev === rev) return { rows: [], allOrdersRev };
	const hasOwn = allOrdersRev === held.rev || workCenterId === held.workCenterId;
	if (workCenterId && hasOwn && (await haveManyChanged(scope, allOrdersRev))) {
		return { rows: await changedHereOrReleased(scope, held.rev, workCenterId), allOrdersRev };
	}
	return { rows: await changedRows(scope, "orders", allOrdersRev), allOrdersRev: rev };
}
