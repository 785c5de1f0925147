// Balances, and a supervisor's corrections.
import { judgeAdjustment } from "../../rules/stock/adjustment.js";
import * as field from "../../rules/schemas/fields.js";
import { stockAdjustmentSchema } from "../../rules/schemas/records.js";
import { containers } from "./containers.js";
import { familyIds } from "./nesting.js";
import { pageQuery, readPage, whereEqual, whereWords } from "../http/pages.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { requireRecord } from "../records/store.js";
import { bookObservations } from "./ledger.js";
import { serialHistory, toLine } from "./lines.js";
import { storedLines } from "./openLines.js";
import { loadPlace } from "./places.js";

/** Keeps the rows of the products that match `q`. */
export function whereProduct({ db, companyId }, query, q) {
	if (!q) return query;
	const all = db.selectFrom("products").select("id").where("companyId", "=", companyId);
	return query.where("productId", "in", whereWords(all, "search", q));
}

async function listStock(scope, { query }) {
	const { productId, locationId, containerId } = query;
	await requireRecord(scope, products, productId);
	await requireRecord(scope, locations, locationId);
	await requireRecord(scope, containers, containerId);
	let lines = scope.db
		.selectFrom("stockLines")
		.leftJoin("containers", "containers.id", "stockLines.containerId")
		.selectAll("stockLines")
		.select("containers.locationId as containerLocationId")
		.where("qty", ">", 0);
	if (!productId && !locationId && !containerId) {
		lines = lines.where("stockLines.companyId", "=", scope.companyId);
	}
	if (containerId) lines = lines.where("containerId", "in", await familyIds(scope.db, containerId));
	if (locationId) {
		const there = scope.db
			.selectFrom("containers")
			.select("id")
			.where("locationId", "=", locationId);
		lines = lines.where((eb) =>
			eb("stockLines.locationId", "=", locationId).or("containerId", "in", there),
		);
	}
	return readPage(whereProduct(scope, whereEqual(lines, { productId }), query.q), query, {
		by: "stockLines.id",
		toItem: (row) => ({ ...toLine(row), locationId: row.locationId ?? row.containerLocationId }),
	});
}

async function adjustStock(write, { body }) {
	const { product, container, lines } = await loadPlace(write, body);
	const known = body.serial ? (await serialHistory(write, [body])).map(toLine) : lines;
	const observation = judgeAdjustment(product, known, body);
	await bookObservations(write, [observation]);
	const [row] = await storedLines(write.db, [observation.place]);
	return { ...toLine(row), locationId: row.locationId ?? container.locationId };
}

export function stockRoutes(app) {
	const anyId = field.id.optional();

	readRoute(app, {
		path: "/stock-lines",
		summary: "List balances above 0",
		query: pageQuery({ productId: anyId, locationId: anyId, containerId: anyId }),
		run: listStock,
	});

	writeRoute(app, {
		path: "/stock-adjustments",
		role: "supervisor",
		summary: "Set the balance of one stock line",
		body: stockAdjustmentSchema.shape,
		run: adjustStock,
	});
}
