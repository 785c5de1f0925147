// The production orders of a working set. In a busy plant, work at other work centers is left out.
import { LRUCache } from "lru-cache";
import { OPEN_STATUSES } from "../../rules/production/order.js";
import { runPrepared } from "../db/prepared.js";
import { jsonWithLists, rowsByOrder } from "../production/entries.js";
import { orders } from "../production/orders.js";
import { toRecord } from "../records/store.js";
import { changedQuery, changedRows, recently } from "./collection.js";

const MOST_FINISHED = 200;
const FEW_CHANGES = 50;
export const MOST_CHANGED_ORDERS = 1000;

// All the devices at a work center ask for the same change.
const texts = new LRUCache({ maxSize: 1_000_000, sizeCalculation: (text) => text.length });
const versionOf = ({ id, rev }) => `${id} ${rev}`;

/** A JSON list of these rows' orders, each with the entries that it had at its row's revision. */
export async function ordersJson({ db }, rows) {
	const known = rows.map((row) => texts.get(versionOf(row)));
	const entries = await rowsByOrder(
		db,
		rows.filter((_, index) => !known[index]),
	);
	function write(row) {
		const own = (entries.get(row.id) ?? []).filter(({ rev }) => rev <= row.rev);
		const text = jsonWithLists(toRecord(orders, row), own);
		texts.set(versionOf(row), text);
		return text;
	}
	return `[${rows.map((row, index) => known[index] ?? write(row))}]`;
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

/** `narrow(query, workCenterId)` picks among the orders that changed after the revision `since`. */
const changedOrders =
	(name, narrow) =>
	({ db, companyId }, since, workCenterId) =>
		runPrepared(
			db,
			`changed orders, ${name}`,
			[companyId, since, workCenterId],
			([company, rev, center]) => narrow(changedQuery(db, "orders", company, rev), center),
		);

const oneBeyondFew = changedOrders("beyond few", (query) => query.limit(1).offset(FEW_CHANGES));
const hereOrReleased = changedOrders("here or released", (query, center) =>
	query.where((eb) => eb("workCenterId", "=", center).or("status", "=", "released")),
);
export const changedAnywhere = changedOrders("anywhere", (query) =>
	query.limit(MOST_CHANGED_ORDERS + 1),
);
export const changedAt = changedOrders("here", (query, center) =>
	query.where("workCenterId", "=", center).limit(MOST_CHANGED_ORDERS + 1),
);

/**
 * The rows that bring a device from `held`, its cursor, to the revision `rev`, and `allOrdersRev`:
 * the revision up to which it then has every order. A device that names its `workCenterId` gets the
 * work at other work centers only while that is little. Released orders always come.
 */
export async function orderChanges(scope, held, rev, workCenterId) {
	if (!held) return { rows: await currentRows(scope), allOrdersRev: rev };
	const { allOrdersRev } = held;
	if (allOrdersRev === rev) return { rows: [], allOrdersRev };
	const hasOwn = allOrdersRev === held.rev || workCenterId === held.workCenterId;
	if (workCenterId && hasOwn && (await oneBeyondFew(scope, allOrdersRev)).length > 0) {
		return { rows: await hereOrReleased(scope, held.rev, workCenterId), allOrdersRev };
	}
	return { rows: await changedRows(scope, "orders", allOrdersRev), allOrdersRev: rev };
}
