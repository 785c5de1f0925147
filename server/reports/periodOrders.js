// The orders that can have added to some days, found without reading the years before them.
import { LIMITS } from "../../rules/limits.js";
import { fromThousandths } from "../../rules/quantities.js";
import { unitName } from "../../rules/reports/totals.js";
import { addDays } from "../../rules/time.js";
import { products } from "../records/products.js";
import { findRecords } from "../records/store.js";

const COLUMNS = [
	...["id", "number", "workCenterId", "productId", "plannedQty", "producedQty", "dueDate"],
	...["status", "statusAt", "pauseReason"],
];

/** `days` come from `daysOf`. Each order has its product's `unit`. */
export async function periodOrders(scope, days, { workCenterId, productId }) {
	const [first] = days;
	const last = days.at(-1);
	const own = scope.db.selectFrom("orders").select("id").where("companyId", "=", scope.companyId);
	const underWay = own.where("status", "in", ["running", "paused"]);
	const finishedSince = own
		.where("status", "in", ["completed", "cancelled"])
		.where("statusAt", ">=", first.from)
		// Work can be dated some days before its order was entered.
		.where("createdAt", "<", addDays(last.day, LIMITS.lateDays + 2));
	const due = own.where("dueDate", ">=", first.day).where("dueDate", "<=", last.day);
	const ids = underWay.unionAll(finishedSince).unionAll(due);
	const found = await scope.db
		.selectFrom("orders")
		.select(COLUMNS)
		.where("id", "in", ids)
		.execute();

	// Not in SQL, where a work center's index would be walked through all its years.
	const rows = found
		.filter((row) => !workCenterId || row.workCenterId === workCenterId)
		.filter((row) => !productId || row.productId === productId);
	const made = await findRecords(scope, products, new Set(rows.map((row) => row.productId)));
	return rows.map((row) => ({
		...row,
		plannedQty: fromThousandths(row.plannedQty),
		producedQty: fromThousandths(row.producedQty),
		unit: unitName(made.get(row.productId).baseUnit),
	}));
}
