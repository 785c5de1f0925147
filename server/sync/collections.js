// What a device keeps for work without Wi-Fi.
import { OPEN_STATUSES } from "../../rules/production/order.js";
import { containers } from "../containers/containers.js";
import { countCollections } from "../counts/collections.js";
import { pickingCollections } from "../picking/collections.js";
import { orders } from "../production/orders.js";
import { putawayCollections } from "../putaway/collections.js";
import { locations } from "../records/locations.js";
import { memberships } from "../records/memberships.js";
import { products } from "../records/products.js";
import { rowsOf } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { toLine } from "../stock/lines.js";
import { changedRows, recently, recordCollection } from "./collection.js";

const MOST_FINISHED_ORDERS = 200;

/** The open orders, and those that were finished last. */
const currentOrders = (query, { db, companyId }) => {
	const own = db.selectFrom("orders").select("id").where("companyId", "=", companyId);
	const finished = own
		.where("status", "in", ["completed", "cancelled"])
		.where("statusAt", ">", recently())
		.orderBy("statusAt", "desc")
		.limit(MOST_FINISHED_ORDERS);
	const open = own.where("status", "in", OPEN_STATUSES);
	const ids = open.unionAll(db.selectFrom(finished.as("finished")).select("id"));
	return query.clearWhere().where("id", "in", ids);
};

const stockLines = {
	async read(scope, since) {
		const table = "stockLines";
		const rows =
			since === null
				? rowsOf(scope, { table }).where("qty", ">", 0).execute()
				: changedRows(scope, table, since);
		return (await rows).map(toLine);
	},
};

/** Colleagues by name only: their e-mails and roles are the supervisor's business. */
const people = {
	read: async (scope, since) =>
		(await recordCollection(memberships).read(scope, since)).map(({ id, name }) => ({ id, name })),
};

export const COLLECTIONS = {
	workCenters: recordCollection(workCenters),
	locations: recordCollection(locations),
	products: recordCollection(products),
	containers: recordCollection(containers),
	stockLines,
	people,
	orders: recordCollection(orders, { role: "operator", current: currentOrders, details: true }),
	...countCollections,
	...pickingCollections,
	...putawayCollections,
};
