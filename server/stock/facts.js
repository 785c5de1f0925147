// Stock and containers, as actions need them.
import { familyOf } from "../../rules/stock/containers.js";
import { selectIn } from "../db/batches.js";
import { loaderOf } from "../records/facts.js";
import { locations } from "../records/locations.js";
import { toRecord } from "../records/store.js";
import { containers } from "./containers.js";
import { serialHistory, stockHeldBy, toLine } from "./lines.js";
import { asItStood, loadNesting } from "./nesting.js";

const distinct = (values) => [...new Set(values.filter(Boolean))];
const ownRows = ({ companyId }, rows) => rows.filter((row) => row.companyId === companyId);

async function containersInside(scope, ids) {
	const childrenOf = await loadNesting(scope.db, ids);
	const rows = ids.flatMap((id) => familyOf({ id }, childrenOf).slice(1));
	return { containers: ownRows(scope, rows).map((row) => toRecord(containers, row)) };
}

/** A container that is loaded already may be as it stood at the action's moment. */
const notYetIn = (facts, found) => found.filter(({ id }) => !facts.containers.get(id));

export const stockLoaders = {
	containers: loaderOf(containers),

	/** With the location that each had at the action's moment, for work that syncs late. */
	async containersAsTheyStood(write, ids) {
		const stood = [];
		for (const one of (await loaderOf(containers)(write, ids)).containers)
			stood.push(await asItStood(write, one));
		return { containers: stood };
	},

	containersInside,

	/** By `{productId, locationId?, containerId?}`: what lies there, in nested packages too. */
	async stock(scope, given, loaded) {
		const places = given.filter(({ productId }) => productId);
		const productIds = distinct(places.map(({ productId }) => productId));
		const locationIds = distinct(places.map((place) => !place.containerId && place.locationId));
		const outerIds = distinct(places.map(({ containerId }) => containerId));
		const inside = (await containersInside(scope, outerIds)).containers;
		const containerIds = distinct([...outerIds, ...inside.map(({ id }) => id)]);
		return {
			stockLines: [
				...(await stockHeldBy(scope, productIds, "locationId", locationIds)),
				...(await stockHeldBy(scope, productIds, "containerId", containerIds)),
			],
			containers: notYetIn(await loaded, inside),
		};
	},

	/** By product id: all of its stock, with the containers and locations that hold it. */
	async stockAnywhere(scope, productIds, loaded) {
		const inStock = scope.db.selectFrom("stockLines").selectAll().where("qty", ">", 0);
		const stockLines = ownRows(scope, await selectIn(inStock, "productId", productIds)).map(toLine);
		const held = await loaderOf(containers)(
			scope,
			distinct(stockLines.map((line) => line.containerId)),
		);
		const locationIds = [...stockLines, ...held.containers].map(({ locationId }) => locationId);
		return {
			stockLines,
			containers: notYetIn(await loaded, held.containers),
			...(await loaderOf(locations)(scope, distinct(locationIds))),
		};
	},

	/** By `{productId, serial}`: its line, and those that it has left, oldest first. */
	async serials(scope, wanted) {
		const lines = ownRows(scope, await serialHistory(scope, wanted)).map(toLine);
		return { stockLines: lines, emptyLines: lines };
	},
};
