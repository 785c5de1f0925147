// The entries of orders: a row each, with what SQL totals in columns and all of it in `entry`.
//
// `list` is "uses", "outputs", "scraps" or "events". `qty` and `storedQty` are thousandths of
// `productId`, and `weightMg` is the net weight. An undone entry has its `reversedRev`. The event that
// ends a pause has `pausedMs`, with the pause's `reason`.
import { ENTRY_LISTS, productIdOf } from "../../rules/production/order.js";
import { fromThousandths, toThousandths } from "../../rules/quantities.js";
import { groupBy, inChunks, insertAll } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

/** Steps and notes cannot be undone, and need no id. */
const NO_ID = "";
const MG_A_KG = 1_000_000;

/** Entries that agree in these fields can stand as one in a decision. */
const TOTALLED_BY = {
	uses: [
		"productId",
		"lineId",
		"batch",
		"locationId",
		"containerId",
		"lot",
		"serial",
		"expiry",
		"assumed",
		"keyed",
		"closesShort",
	],
	outputs: ["productId", "locationId", "containerId", "lot", "keyed"],
	scraps: [],
};

function totalKeyOf(list, entry) {
	if (!TOTALLED_BY[list] || entry.referred || entry.returnOf || entry.takesBack) return null;
	const shared = Object.fromEntries(TOTALLED_BY[list].map((name) => [name, entry[name]]));
	return JSON.stringify({ ...shared, weightKg: entry.weightKg == null ? null : 0 });
}

function columnsOf(order, list, entry) {
	const isStep = list === "events";
	return {
		productId: isStep ? null : productIdOf(order, entry),
		qty: isStep ? null : toThousandths(entry.qtyBase),
		storedQty: list === "outputs" ? toThousandths(entry.storedQty) : null,
		weightMg: entry.weightKg == null ? null : Math.round(entry.weightKg * MG_A_KG),
		lot: entry.lot ?? null,
		step: entry.step ?? null,
		reason: (entry.pausedMs == null ? entry.reason : entry.pauseReason) ?? null,
		pausedMs: entry.pausedMs ?? null,
		userId: entry.userId,
		at: entry.at,
		totalKey: totalKeyOf(list, entry),
		entry: JSON.stringify(entry),
	};
}

function entryAt({ entry: text, reversedRev }, rev) {
	const entry = JSON.parse(text);
	if (!(reversedRev > rev)) return entry;
	const { reversedBy, reversedAt, ...before } = entry;
	return { ...before, reversed: false };
}

const inOrder = (a, b) => a.rev - b.rev || a.position - b.position;

/** The order with the entries of `rows` that it had at the revision `rev`. */
export function withLists(order, rows = [], rev = Infinity) {
	const whole = { ...order };
	for (const list of ENTRY_LISTS) whole[list] = [];
	for (const row of rows.sort(inOrder)) {
		if (row.rev <= rev) whole[row.list].push(row.total ?? entryAt(row, rev));
	}
	return whole;
}

const ENTRY_COLUMNS = ["orderId", "list", "rev", "position", "reversedRev", "entry"];

const entriesOf = (db, orderIds) => db.selectFrom("orderEntries").where("orderId", "in", orderIds);
const allEntries = prepared((db, orderIds) => entriesOf(db, orderIds).select(ENTRY_COLUMNS));
const byOrder = (rows) => groupBy(rows, (row) => row.orderId);

export async function rowsByOrder(db, orders) {
	const ids = orders.map(({ id }) => id);
	return byOrder(await inChunks(ids, (chunk) => allEntries(db, chunk)));
}

const changedEntries = prepared((db, [since, ...orderIds]) =>
	entriesOf(db, orderIds)
		.select(ENTRY_COLUMNS)
		.where((eb) => eb("list", "=", "events").or("rev", ">", since).or("changedRev", ">", since)),
);

/** As `rowsByOrder`: the steps and notes, and what else was entered or changed after a revision. */
export async function changedRowsByOrder(db, orders, since) {
	const ids = orders.map(({ id }) => id);
	return byOrder(await inChunks(ids, (chunk) => changedEntries(db, [since, ...chunk])));
}

export async function withAllEntries({ db }, orders) {
	const rows = await rowsByOrder(db, orders);
	return orders.map((order) => withLists(order, rows.get(order.id)));
}

const singleEntries = prepared((db, [entryId, ...orderIds]) =>
	entriesOf(db, orderIds)
		.select(ENTRY_COLUMNS)
		.where((eb) => eb("totalKey", "is", null).or("entryId", "=", entryId)),
);

const totals = prepared((db, [entryId, ...orderIds]) =>
	entriesOf(db, orderIds)
		.select(["orderId", "list", "totalKey"])
		.select(({ fn }) => [
			...["rev", "position"].map((name) => fn.max(name).as(name)),
			...["qty", "storedQty", "weightMg"].map((name) => fn.sum(name).as(name)),
		])
		.where("totalKey", "is not", null)
		.where("reversedRev", "is", null)
		.where("entryId", "!=", entryId)
		.groupBy(["orderId", "list", "totalKey"]),
);

const totalOf = ({ totalKey, qty, storedQty, weightMg }) => ({
	...JSON.parse(totalKey),
	qtyBase: fromThousandths(qty),
	storedQty: fromThousandths(storedQty),
	weightKg: weightMg === null ? null : weightMg / MG_A_KG,
});

/** The orders with their steps, the entry `entryId`, and totals with no id in place of the others. */
export async function withTotals({ db }, orders, entryId = NO_ID) {
	const ids = orders.map(({ id }) => id);
	const read = (query) => inChunks(ids, (chunk) => query(db, [entryId.toLowerCase(), ...chunk]));
	const summed = (await read(totals)).map((row) => ({ ...row, total: totalOf(row) }));
	const rows = byOrder([...(await read(singleEntries)), ...summed]);
	return orders.map((order) => withLists(order, rows.get(order.id)));
}

async function rewriteEntry({ db, rev }, order, list, entry) {
	await db
		.updateTable("orderEntries")
		.set({ ...columnsOf(order, list, entry), reversedRev: entry.reversed ? rev : null })
		.set("changedRev", rev)
		.where("orderId", "=", order.id)
		.where("entryId", "=", entry.id.toLowerCase())
		.where("list", "=", list)
		.execute();
}

/** Saves the entries that each `[before, after]` pair of orders differs by. */
export async function saveEntries(write, pairs) {
	const { db, companyId, rev } = write;
	const rows = [];
	for (const [before, after] of pairs) {
		let position = 0;
		for (const list of ENTRY_LISTS) {
			for (const [index, entry] of after[list].entries()) {
				const earlier = before[list][index];
				if (entry === earlier) continue;
				if (earlier) {
					await rewriteEntry(write, after, list, entry);
					continue;
				}
				const entryId = entry.id?.toLowerCase() ?? NO_ID;
				const key = { orderId: after.id, rev, position: position++, entryId };
				rows.push({ ...key, companyId, list, ...columnsOf(after, list, entry) });
			}
		}
	}
	await insertAll(db, "orderEntries", rows);
}

/** The options of a write route that answers with its whole order, and stores it without entries. */
export const ANSWER_WITH_ORDER = {
	answer: ({ now, rev }, { events, uses, outputs, scraps, ...order }) => ({
		order: { ...order, updatedAt: now },
		rev,
	}),
	fillIn: async (db, { order, rev }) => withLists(order, await allEntries(db, [order.id]), rev),
};
