// The entries of orders. Rows are only ever added: an undone entry is a later row with the same id.
// So a write reads just the entry that it names, and an order can be read as it was at any revision.
import { ENTRY_LISTS } from "../../rules/production/order.js";
import { groupBy, insertAll, rowsBy } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

/** Lifecycle steps cannot be undone, and need no id. */
const NO_ID = "";

/** The order with the entries of `rows`, as they last were. A lifecycle step is judged without any. */
export function withLists(order, rows = []) {
	const lists = Object.fromEntries(ENTRY_LISTS.map((list) => [list, new Map()]));
	for (const { list, entryId, rev, entry } of rows.sort((a, b) => a.rev - b.rev)) {
		lists[list].set(entryId || rev, entry);
	}
	const whole = { ...order };
	for (const list of ENTRY_LISTS)
		whole[list] = [...lists[list].values()].map((text) => JSON.parse(text));
	return whole;
}

export async function rowsByOrder(db, orders) {
	const ids = orders.map(({ id }) => id);
	return groupBy(await rowsBy(db, "orderEntries", "orderId", ids), (row) => row.orderId);
}

export async function withAllEntries({ db }, orders) {
	const rows = await rowsByOrder(db, orders);
	return orders.map((order) => withLists(order, rows.get(order.id)));
}

const entriesOf = (db, orderId) =>
	db
		.selectFrom("orderEntries")
		.select(["list", "entryId", "rev", "entry"])
		.where("orderId", "=", orderId);

const stepsAndEntry = prepared((db, [orderId, entryId]) =>
	entriesOf(db, orderId).where("entryId", "in", [NO_ID, entryId]),
);

const entriesUntil = prepared((db, [orderId, rev]) =>
	entriesOf(db, orderId).where("rev", "<=", rev),
);

/** The order with its lifecycle steps and, if there is one, the entry with this id. */
export const withOneEntry = async ({ db }, order, entryId) =>
	withLists(order, await stepsAndEntry(db, [order.id, entryId.toLowerCase()]));

/** Saves the entry that each `[before, after]` pair of orders differs by. */
export function saveEntries({ db, companyId, rev }, pairs) {
	const rows = [];
	for (const [before, after] of pairs) {
		for (const list of ENTRY_LISTS) {
			for (const [index, entry] of after[list].entries()) {
				if (entry === before[list][index]) continue;
				const [entryId, text] = [entry.id?.toLowerCase() ?? NO_ID, JSON.stringify(entry)];
				rows.push({ orderId: after.id, entryId, rev, companyId, list, entry: text });
			}
		}
	}
	return insertAll(db, "orderEntries", rows);
}

/** The options of a write route that answers with its whole order, and stores it without entries. */
export const ANSWER_WITH_ORDER = {
	answer: ({ now, rev }, { events, uses, outputs, scraps, ...order }) => ({
		order: { ...order, updatedAt: now },
		rev,
	}),
	fillIn: async (db, { order, rev }) => withLists(order, await entriesUntil(db, [order.id, rev])),
};
