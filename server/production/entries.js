// The entries of orders. Rows are only ever added: an undone entry is a later row with the same id.
// So a write reads just the entry that it names, and an order can be read as it was at any revision.
import { ENTRY_LISTS } from "../../rules/production/order.js";
import { groupBy, insertAll, rowsBy } from "../db/batches.js";
import { runPrepared } from "../db/prepared.js";
import { jsonWith } from "../http/json.js";

/** Lifecycle steps cannot be undone, and need no id. */
const NO_ID = "";

/** `[list, texts]` for each list, where `texts` is the JSON of its entries as they last were. */
function listsOf(rows) {
	const lists = ENTRY_LISTS.map(() => new Map());
	for (const { list, entryId, rev, entry } of rows.sort((a, b) => a.rev - b.rev)) {
		lists[ENTRY_LISTS.indexOf(list)].set(entryId || rev, entry);
	}
	return ENTRY_LISTS.map((list, index) => [list, [...lists[index].values()]]);
}

/** The order with the entries of `rows`. A lifecycle step is judged without any. */
export function withLists(order, rows = []) {
	const lists = {};
	for (const [list, texts] of listsOf(rows)) lists[list] = texts.map((text) => JSON.parse(text));
	return Object.assign({}, order, lists);
}

export async function rowsByOrder(db, orders) {
	const ids = orders.map(({ id }) => id);
	return groupBy(await rowsBy(db, "orderEntries", "orderId", ids), (row) => row.orderId);
}

export async function withAllEntries({ db }, orders) {
	const rows = await rowsByOrder(db, orders);
	return orders.map((order) => withLists(order, rows.get(order.id)));
}

/** The JSON of `withLists(order, rows)`. */
export const jsonWithLists = (order, rows) =>
	jsonWith(
		order,
		listsOf(rows).map(([list, texts]) => [list, `[${texts}]`]),
	);

const entriesOf = (db, orderId) =>
	db
		.selectFrom("orderEntries")
		.select(["list", "entryId", "rev", "entry"])
		.where("orderId", "=", orderId);

/** The order with its lifecycle steps and, if there is one, the entry with this id. */
export async function withOneEntry({ db }, order, entryId) {
	const rows = await runPrepared(
		db,
		"one entry",
		[order.id, entryId.toLowerCase()],
		([orderId, id]) => entriesOf(db, orderId).where("entryId", "in", [NO_ID, id]),
	);
	return withLists(order, rows);
}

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
	async fillIn(db, { order, rev }) {
		const rows = await runPrepared(db, "entries until", [order.id, rev], ([orderId, last]) =>
			entriesOf(db, orderId).where("rev", "<=", last),
		);
		return jsonWithLists(order, rows);
	},
};
