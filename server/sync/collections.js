// What a device keeps for work without Wi-Fi, beside the orders.
import { containers } from "../stock/containers.js";
import { countCollections } from "../counts/collections.js";
import { pickingCollections } from "../picking/collections.js";
import { putawayCollections } from "../putaway/collections.js";
import { locations } from "../records/locations.js";
import { memberships } from "../records/memberships.js";
import { products } from "../records/products.js";
import { scales } from "../records/scales.js";
import { rowsOf } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { refusedCollection } from "../refused/items.js";
import { holdCollection } from "../stock/holds.js";
import { toLine } from "../stock/lines.js";
import { changedRows, recordCollection } from "../records/collection.js";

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
	scales: recordCollection(scales),
	stockLines,
	people,
	refusedActions: refusedCollection,
	lotHolds: holdCollection,
	...countCollections,
	...pickingCollections,
	...putawayCollections,
};
