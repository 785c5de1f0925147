// Writes records, stock and movements as CSV, a page at a time.
import { setImmediate as otherRequests } from "node:timers/promises";
import { csvHeader, csvRows } from "../../rules/csv.js";
import { fromThousandths } from "../../rules/quantities.js";
import { columnNames } from "../../rules/files/columns.js";
import { readPage } from "../http/pages.js";
import { rowsOf, toRecord } from "../records/store.js";
import { namesOf } from "../reports/names.js";
import { PART_ROWS } from "./inParts.js";
import { locationLayout, orderLayout, productLayout } from "./layouts.js";
import { loadValues } from "./recordImport.js";

const recordExport = (name, layout) => ({
	columns: columnNames(name),
	by: "key",
	query: (scope) => rowsOf(scope, layout.kind).where("archived", "=", 0),
	async toValues(scope, rows) {
		const records = rows.map((row) => toRecord(layout.kind, row));
		return records.map(await loadValues(scope, layout, records));
	},
});

const stockExport = {
	columns: columnNames("stock"),
	by: "line.id",
	query: ({ db, companyId }) =>
		db
			.selectFrom("stockLines as line")
			.leftJoin("products", "products.id", "line.productId")
			.leftJoin("containers", "containers.id", "line.containerId")
			.leftJoin("locations", (join) =>
				join.on("locations.id", "=", (eb) =>
					eb.fn.coalesce("line.locationId", "containers.locationId"),
				),
			)
			.select(["line.id", "sku", "lot", "serial", "expiry", "qty"])
			.select(["locations.code as location", "containers.code as container"])
			.where("line.companyId", "=", companyId)
			.where("qty", ">", 0),
	toValues: (_scope, rows) => rows.map((row) => ({ ...row, qty: fromThousandths(row.qty) })),
};

const movementExport = {
	columns: "at type sku lot serial qty unit from to order count user note clientOpId".split(" "),
	by: "movements.id",
	query: ({ db, companyId }) =>
		db
			.selectFrom("movements")
			.leftJoin("products", "products.id", "movements.productId")
			.leftJoin("members", "members.id", "movements.userId")
			.select(["movements.id", "at", "type", "sku", "lot", "serial", "qty", "baseUnit as unit"])
			.select(["fromRef", "toRef", "orderId", "countId", "email as user", "note", "clientOpId"])
			.where("movements.companyId", "=", companyId),
	async toValues(scope, rows) {
		const ids = rows.flatMap((row) => [row.fromRef, row.toRef, row.orderId, row.countId]);
		const names = await namesOf(scope, ids);
		return rows.map((row) =>
			Object.assign(row, {
				qty: fromThousandths(row.qty),
				from: names.get(row.fromRef),
				to: names.get(row.toRef),
				order: names.get(row.orderId),
				count: names.get(row.countId),
			}),
		);
	},
};

export const EXPORTS = {
	products: recordExport("products", productLayout),
	locations: recordExport("locations", locationLayout),
	stock: stockExport,
	"production-orders": recordExport("production-orders", orderLayout),
	movements: movementExport,
};

/** The text of an export in pieces. No transaction stays open while a slow reader takes them. */
export async function* exportText(scope, kind) {
	const { columns, by, query, toValues } = EXPORTS[kind];
	yield csvHeader(columns);
	let cursor;
	do {
		const page = await readPage(
			query(scope),
			{ limit: PART_ROWS, cursor },
			{ by, toItem: (row) => row },
		);
		if (page.items.length > 0) yield csvRows(columns, await toValues(scope, page.items));
		cursor = page.nextCursor;
		await otherRequests();
	} while (cursor);
}
