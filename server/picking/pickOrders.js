// Picking orders as records. Read by id, their lines come with suggestions, along the route.
import { isOpenLine, pickStatus, revisePickLines } from "../../rules/picking/order.js";
import { planRoute } from "../../rules/picking/route.js";
import { isoTime } from "../../rules/time.js";
import { groupBy, selectIn } from "../db/batches.js";
import { documentKind } from "../records/documents.js";
import { locations } from "../records/locations.js";
import { findRecords } from "../records/store.js";
import { toLine } from "../stock/lines.js";

/** Loads the stock and the locations that the rules need to route these lines. */
async function routeFacts(scope, lines) {
	const inStock = scope.db
		.selectFrom("stockLines")
		.leftJoin("containers", "containers.id", "stockLines.containerId")
		.selectAll("stockLines")
		.select("containers.locationId as standsAt")
		.where("qty", ">", 0);
	const productIds = lines.filter(isOpenLine).map(({ productId }) => productId);
	const rows = await selectIn(inStock, "productId", productIds);
	const stock = rows.map((row) => ({ ...toLine(row), locationId: row.locationId ?? row.standsAt }));
	const located = [...stock, ...lines, ...lines.flatMap(({ picks }) => picks)];
	const locationIds = [
		...located.map(({ locationId }) => locationId),
		...lines.map(({ closedLocationId }) => closedLocationId),
	];
	const places = await findRecords(scope, locations, locationIds.filter(Boolean));
	const byProduct = groupBy(stock, ({ productId }) => productId);
	return {
		stockOf: (productId) => byProduct.get(productId) ?? [],
		locationOf: (id) => places.get(id),
		at: scope.at ?? isoTime(),
		timeZone: scope.timeZone,
	};
}

export const pickOrders = documentKind({
	table: "pickOrders",
	noun: "picking order",
	locationField: "locationId",
	revise: revisePickLines,
	statusOf: pickStatus,
	async withDetails(scope, [order], { rule, zone }) {
		const facts = await routeFacts(scope, order.lines);
		return [{ ...order, lines: planRoute(order, { ...facts, rule, zone }) }];
	},
});
