// What a device keeps for work without Wi-Fi.
import { sql } from "kysely";
import { countCollections } from "../counts/collections.js";
import { pickingCollections } from "../picking/collections.js";
import { putawayCollections } from "../putaway/collections.js";
import { recordCollection, rowCollection } from "../records/collection.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { scales } from "../records/scales.js";
import { rowsOf } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { refusedCollection } from "../refused/items.js";
import { holdCollection } from "../stock/holds.js";
import { toLine } from "../stock/lines.js";
import { containerCollection } from "./containers.js";
import { orderCollection } from "./orders.js";

/** Worded as the index of the lines in stock is, so that the database uses it. */
const inStock = (query) => query.where("qty", "!=", sql.lit(0));

const everyRow = (query) => query;

const withDefaults = ([name, collection]) => [
	name,
	{ inUse: [everyRow], keys: ["id"], ...collection },
];

export const COLLECTIONS = Object.fromEntries(
	Object.entries({
		workCenters: recordCollection(workCenters),
		locations: recordCollection(locations),
		products: recordCollection(products),
		containers: containerCollection,
		scales: recordCollection(scales),
		stockLines: rowCollection("stockLines", toLine, { inUse: [inStock] }),
		// Colleagues by name only: their e-mails and roles are the supervisor's business.
		people: rowCollection("members", ({ id, name }) => ({ id, name })),
		refusedActions: refusedCollection,
		lotHolds: holdCollection,
		...countCollections,
		...pickingCollections,
		...putawayCollections,
		orders: orderCollection,
	}).map(withDefaults),
);

/** The query for a collection's rows that this user may have: all, or those of one `inUse` filter. */
export function rowsFor(scope, collection, filter = null) {
	const rows = (collection.visible ?? everyRow)(rowsOf(scope, collection), scope);
	return filter === null ? rows : collection.inUse[filter](rows, scope);
}
