// Records as files that import again. The results of work follow, in columns that an import leaves out.
import { columnNames } from "../../rules/files/columns.js";
import { shortQty } from "../../rules/picking/order.js";
import { isFinished, ORDER_STATUSES, scrapQty } from "../../rules/production/order.js";
import { goodsOf, isPending } from "../../rules/putaway/receipt.js";
import { ascending } from "../../rules/text.js";
import { chunks } from "../db/batches.js";
import { whereWithin } from "../db/ranges.js";
import { products } from "../records/products.js";
import { findRecords, withDetails } from "../records/store.js";
import { PART_ROWS } from "./inParts.js";
import { locationLayout, orderLayout, productLayout } from "./layouts.js";
import { pickOrderLayout, receiptLayout, recipeLayout } from "./lineLayouts.js";
import { loadRows } from "./values.js";

/** The results of some days are whole only with the work that was archived since. */
async function listedIds({ db, companyId }, { table }, { datedBy, statuses }, span) {
	const all = db.selectFrom(table).select(["id", "sortKey"]).where("companyId", "=", companyId);
	const listed = span
		? whereWithin(all.where("status", "in", statuses), datedBy, span)
		: all.where("archived", "=", 0);
	const rows = await listed.execute();
	return rows.sort((a, b) => ascending(a.sortKey, b.sortKey)).map(({ id }) => id);
}

/**
 * `results` is `{column: (row) => value}`, and `load(scope, records)` adds what they need.
 * `datedBy` is the table's column that a span of days goes by. Its index starts with the status, so
 * a query names all `statuses`.
 */
const recordExport = (name, layout, { results = {}, load, ...dating } = {}) => ({
	columns: [...columnNames(name), ...Object.keys(results)],
	takesDates: Boolean(dating.datedBy),
	async *pages(scope, span) {
		const { kind } = layout;
		for (const ids of chunks(await listedIds(scope, kind, dating, span), PART_ROWS)) {
			const found = await findRecords(scope, kind, ids);
			const listed = ids.map((id) => found.get(id));
			const records = load ? await load(scope, listed) : listed;
			const rows = records.flatMap(await loadRows(scope, layout, records));
			for (const row of rows) {
				for (const [column, resultOf] of Object.entries(results)) row[column] = resultOf(row);
			}
			yield rows;
		}
	},
});

const minutes = (ms) => Math.round(ms / 6000) / 10;
const listOf = (values) => [...new Set(values.filter(Boolean))].join(";");

const orderResults = {
	datedBy: "statusAt",
	statuses: ORDER_STATUSES,
	async load(scope, orders) {
		const made = await findRecords(scope, products, new Set(orders.map((one) => one.productId)));
		const detailed = await withDetails(scope, orderLayout.kind, orders);
		return detailed.map((order) => ({ ...order, product: made.get(order.productId) }));
	},
	results: {
		status: (order) => order.status,
		producedQty: (order) => order.producedQty,
		scrappedQty: scrapQty,
		unit: (order) => order.product.baseUnit,
		lot: (order) => order.lot,
		expiry: (order) => order.expiry,
		startedAt: (order) => order.events.find(({ step }) => step === "start")?.at,
		finishedAt: (order) => (isFinished(order) ? order.statusAt : null),
		runMinutes: (order) => minutes(order.runMs),
		pausedMinutes: (order) => minutes(order.pausedMs),
	},
};

/** What really came may differ from what the line expected. */
const stored = (field) => (line) => (isPending(line) ? null : goodsOf(line)[field]);

const receiptResults = {
	statuses: ["pending", "stored"],
	datedBy: "updatedAt",
	results: {
		status: (line) => line.status,
		storedQty: stored("qtyBase"),
		storedLot: stored("lot"),
		storedSerial: stored("serial"),
		storedExpiry: stored("expiry"),
		storedAt: (line) => line.storedAt,
	},
};

const pickResults = {
	statuses: ["open", "in_progress", "done"],
	datedBy: "updatedAt",
	results: {
		pickedQty: (line) => line.pickedQty,
		shortQty,
		picked: (line) => listOf(line.picks.map(({ lot, serial }) => serial ?? lot)),
	},
};

export const RECORD_EXPORTS = {
	products: recordExport("products", productLayout),
	recipes: recordExport("recipes", recipeLayout),
	locations: recordExport("locations", locationLayout),
	"production-orders": recordExport("production-orders", orderLayout, orderResults),
	receipts: recordExport("receipts", receiptLayout, receiptResults),
	"pick-orders": recordExport("pick-orders", pickOrderLayout, pickResults),
};
