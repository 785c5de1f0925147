// The entries of orders: a row each, with what SQL totals in columns and the rest in `entry`.
//
// `list` is "uses", "outputs", "scraps" or "events". `qty` and `storedQty` are thousandths of
// `productId`, and `weightMg` is the net weight. An undone entry has its `reversedRev`. The event that
// ends a pause has `pausedMs`, with the pause's `reason`.
import { hash } from "node:crypto";
import { withFields } from "../../rules/objects.js";
import { ENTRY_LISTS, productIdOf } from "../../rules/production/order.js";
import { fromThousandths, toThousandths } from "../../rules/quantities.js";
import { groupBy, inChunks, insertAll } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

/** Steps and notes cannot be undone, and need no id. */
const NO_ID = "";
const MG_A_KG = 1_000_000;
const TOTAL_KEY_LENGTH = 12;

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

const sharedFields = (list, entry) =>
	Object.fromEntries(
		TOTALLED_BY[list].filter((name) => name in entry).map((name) => [name, entry[name]]),
	);

function totalKeyOf(list, entry) {
	if (!TOTALLED_BY[list] || entry.referred || entry.returnOf || entry.takesBack) return null;
	const shared = JSON.stringify([sharedFields(list, entry), entry.weightKg == null]);
	return hash("sha256", shared, "base64url").slice(0, TOTAL_KEY_LENGTH);
}

/** What a row says of its entry by itself. A plant stores millions of uses, so none repeats this. */
function impliedFields({ list, entryId, productId, userId, at }) {
	if (list !== "uses") return { userId, at };
	return {
		userId,
		at,
		id: entryId,
		productId,
		locationId: null,
		containerId: null,
		lot: null,
		serial: null,
		weightKg: null,
		reversed: false,
	};
}

function columnsOf(order, list, entry) {
	const isStep = list === "events";
	const columns = {
		list,
		entryId: entry.id?.toLowerCase() ?? NO_ID,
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
	};
	const implied = impliedFields(columns);
	const rest = {};
	for (const name in entry) if (entry[name] !== implied[name]) rest[name] = entry[name];
	columns.entry = JSON.stringify(rest);
	return columns;
}

const entryOf = (row) => Object.assign(impliedFields(row), JSON.parse(row.entry));

function entryAt(row, rev) {
	const entry = entryOf(row);
	if (!(row.reversedRev > rev)) return entry;
	const { reversedBy, reversedAt, ...before } = entry;
	return { ...before, reversed: false };
}

const totalOf = (row) =>
	Object.assign(sharedFields(row.list, entryOf(row)), {
		qtyBase: fromThousandths(row.qty),
		storedQty: fromThousandths(row.storedQty),
		weightKg: row.weightMg === null ? null : row.weightMg / MG_A_KG,
	});

const inOrder = (a, b) => a.rev - b.rev || a.position - b.position;

/** The order with the entries of `rows` that it had at the revision `rev`. */
export function withLists(order, rows = [], rev = Infinity) {
	const whole = withFields(order, { events: [], uses: [], outputs: [], scraps: [] });
	for (const row of rows.sort(inOrder)) {
		if (row.rev <= rev) whole[row.list].push(row.isTotal ? totalOf(row) : entryAt(row, rev));
	}
	return whole;
}

/** What `withLists` needs of a row. */
export const ENTRY_COLUMNS = [
	...["orderId", "list", "rev", "position", "reversedRev"],
	...["entryId", "productId", "userId", "at", "entry"],
];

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

const SUMMED = ["qty", "storedQty", "weightMg"];

/** A total takes its shared fields from any one of its entries. */
const singlesAndTotals = prepared((db, [entryId, ...orderIds]) => {
	const singles = entriesOf(db, orderIds)
		.select(({ lit }) => [...ENTRY_COLUMNS, ...SUMMED, lit(0).as("isTotal")])
		.where((eb) => eb("totalKey", "is", null).or("entryId", "=", entryId));
	const totals = entriesOf(db, orderIds)
		.select(({ fn, lit }) => [
			...ENTRY_COLUMNS.map((name) => fn.max(name).as(name)),
			...SUMMED.map((name) => fn.sum(name).as(name)),
			lit(1).as("isTotal"),
		])
		.where("totalKey", "is not", null)
		.where("reversedRev", "is", null)
		.where("entryId", "!=", entryId)
		.groupBy(["orderId", "list", "totalKey"]);
	return singles.unionAll(totals);
});

/** The rows of each order's steps and of the entry `entryId`, and totals with no id for the others. */
export async function totalsByOrder(db, orderIds, entryId = NO_ID) {
	const read = (chunk) => singlesAndTotals(db, [entryId.toLowerCase(), ...chunk]);
	return byOrder(await inChunks(orderIds, read));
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
				const key = { orderId: after.id, rev, position: position++, companyId };
				rows.push(Object.assign(key, columnsOf(after, list, entry)));
			}
		}
	}
	await insertAll(db, "orderEntries", rows);
}
