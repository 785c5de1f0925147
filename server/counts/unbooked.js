// Output that lies on a shelf before Complete books it, and would be counted in twice.
import { lastEntry } from "../../rules/counts/tally.js";
import { groupBy } from "../db/batches.js";
import { findOrders } from "../production/orders.js";
import { findRecords } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";

function hadUnbookedOutput(order, { at }) {
	if (order.status !== "completed") return true;
	const recorded = [...order.outputs, ...order.events.filter(({ producedQty }) => producedQty > 0)];
	return order.statusAt > at && recorded.some((entry) => !entry.reversed && entry.at <= at);
}

/** Gives `orderOf(line)`: the number of an order whose unbooked output a line may have counted. */
export async function loadUnbookedOutput(scope, count, lines) {
	const producing = scope.db
		.selectFrom("orders")
		.select(["id", "productId"])
		.where("companyId", "=", scope.companyId)
		.where("producedQty", ">", 0);
	const rows = await producing
		.where("status", "in", ["running", "paused"])
		.unionAll(producing.where("status", "=", "completed").where("statusAt", ">", count.openedAt))
		.execute();
	const counted = new Set(lines.map(({ productId }) => productId));
	const ids = rows.filter(({ productId }) => counted.has(productId)).map(({ id }) => id);
	const orders = [...(await findOrders(scope, ids)).values()];
	const centerIds = orders.map(({ workCenterId }) => workCenterId);
	const centers = await findRecords(scope, workCenters, centerIds);
	const byProduct = groupBy(orders, ({ productId }) => productId);

	// Output with no location yet may lie anywhere.
	const mayLieAt = (order, { locationId }) =>
		(order.outputLocationId ?? centers.get(order.workCenterId).outputLocationId ?? locationId) ===
		locationId;
	return (line) =>
		byProduct
			.get(line.productId)
			?.find((order) => mayLieAt(order, line) && hadUnbookedOutput(order, lastEntry(line)))?.number;
}
