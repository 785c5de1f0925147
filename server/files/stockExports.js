// Balances and movements as files. exports.js says what an export is.
import { columnNames } from "../../rules/files/columns.js";
import { fromThousandths } from "../../rules/quantities.js";
import { chunks } from "../db/batches.js";
import { whereAfter, whereWithin } from "../db/ranges.js";
import { movementsWithNames, toNamedMovements } from "../reports/namedMovements.js";
import { PART_ROWS } from "./inParts.js";

/** The rows of a query in pages. The columns `by` of its `table` are unique together. */
async function* inPages(query, table, by) {
	const columns = by.map((name) => `${table}.${name}`);
	const ordered = columns.reduce((sorted, column) => sorted.orderBy(column), query);
	let rest = ordered;
	for (;;) {
		const rows = await rest.limit(PART_ROWS).execute();
		yield rows;
		if (rows.length < PART_ROWS) return;
		rest = whereAfter(
			ordered,
			columns,
			by.map((name) => rows.at(-1)[name]),
		);
	}
}

export const stockExport = {
	columns: [...columnNames("stock"), "hold"],
	async *pages({ db, companyId }) {
		const held = db
			.selectFrom("stockLines as line")
			.leftJoin("products", "products.id", "line.productId")
			.leftJoin("containers", "containers.id", "line.containerId")
			.leftJoin("locations", (join) =>
				join.on("locations.id", "=", (eb) =>
					eb.fn.coalesce("line.locationId", "containers.locationId"),
				),
			)
			.select(["sku", "lot", "serial", "expiry", "qty", "hold"])
			.select(["locations.code as location", "containers.code as container"])
			.where("line.companyId", "=", companyId)
			.where("qty", ">", 0)
			.orderBy("line.id");
		// In one read, or stock that moves meanwhile would be listed twice or not at all.
		for (const rows of chunks(await held.execute(), PART_ROWS)) {
			yield rows.map((row) => ({
				...row,
				qty: fromThousandths(row.qty),
				hold: JSON.parse(row.hold)?.reason,
			}));
		}
	},
};

export const movementExport = {
	columns: [
		..."at type sku lot serial qty unit from to order count user note clientOpId".split(" "),
		..."reason sentBy id".split(" "),
	],
	takesDates: true,
	async *pages(scope, span) {
		const dated = whereWithin(movementsWithNames(scope), "movements.at", span);
		for await (const rows of inPages(dated, "movements", ["at", "id"])) {
			yield (await toNamedMovements(scope, rows)).map((movement) => ({
				...movement,
				qty: movement.qtyBase,
				from: movement.fromName,
				to: movement.toName,
				order: movement.orderNumber,
				count: movement.countCode,
				user: movement.userEmail,
				sentBy: movement.sentByEmail,
			}));
		}
	},
};
