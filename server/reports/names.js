// What people call the records that a movement or an action refers to by id alone.
import { containers } from "../stock/containers.js";
import { counts } from "../counts/counts.js";
import { selectIn } from "../db/batches.js";
import { pickOrders } from "../picking/pickOrders.js";
import { orders } from "../production/orders.js";
import { receipts } from "../putaway/receipts.js";
import { locations } from "../records/locations.js";
import { workCenters } from "../records/workCenters.js";

const NAMED_KINDS = [locations, containers, orders, pickOrders, receipts, counts, workCenters];

/** The code or number of each id that is the company's, whatever kind of record it is. */
export async function namesOf({ db, companyId }, ids) {
	const names = new Map();
	for (const { table, keyField } of NAMED_KINDS) {
		const unnamed = ids.filter((id) => id && !names.has(id));
		const query = db.selectFrom(table).select(["id", "companyId", `${keyField} as name`]);
		for (const row of await selectIn(query, "id", unnamed)) {
			if (row.companyId === companyId) names.set(row.id, row.name);
		}
	}
	return names;
}
