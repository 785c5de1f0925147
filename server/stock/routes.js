// Balances, their history, and a supervisor's corrections.
import * as z from "zod";
import { judgeAdjustment } from "../../rules/adjustment.js";
import { fromThousandths } from "../../rules/quantities.js";
import * as field from "../../rules/schemas/fields.js";
import { stockAdjustmentSchema } from "../../rules/schemas/records.js";
import { fold } from "../../rules/text.js";
import { containers } from "../containers/containers.js";
import { familyIds } from "../containers/nesting.js";
import { flag, pageQuery, readPage, whereEqual, whereWords } from "../http/pages.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { requireRecord } from "../records/store.js";
import { namesOf } from "../reports/names.js";
import { bookObservations } from "./ledger.js";
import { toLine } from "./lines.js";
import { storedLines } from "./openLines.js";
import { loadPlace } from "./places.js";

const MOVEMENT_TYPES = ["consume", "produce", "pick", "add", "remove", "putaway", "adjust"];

export const toMovement = (row) => ({
	id: row.id,
	type: row.type,
	productId: row.productId,
	lot: row.lot,
	serial: row.serial,
	qtyBase: fromThousandths(row.qty),
	fromRef: row.fromRef,
	toRef: row.toRef,
	orderId: row.orderId,
	countId: row.countId,
	entryId: row.entryId,
	observationId: row.observationId,
	note: row.note,
	userId: row.userId,
	at: row.at,
	clientOpId: row.clientOpId,
});

/** Keeps the rows of the products that match `q`. */
function whereProduct({ db, companyId }, query, q) {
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

/** Keeps the movements into or out of a container, or else of a location's loose stock. */
function whereHolder({ db }, query, { containerId, locationId }) {
	if (!containerId && !locationId) return query;
	const lines = whereEqual(
		db.selectFrom("stockLines").select("id"),
		containerId ? { containerId } : { locationId },
	);
	const onSide = (side) => db.selectFrom("movements").select("id").where(side, "in", lines);
	return query.where("id", "in", onSide("fromLineId").unionAll(onSide("toLineId")));
}

async function listMovements(scope, { query }) {
	const { type, productId, orderId, countId, lot } = query;
	const filters = { companyId: scope.companyId, type, productId, orderId, countId };
	const all = whereHolder(scope, scope.db.selectFrom("movements").selectAll(), query);
	const matching = whereEqual(all, { ...filters, lotKey: lot && fold(lot) });
	const { items, nextCursor } = await readPage(whereProduct(scope, matching, query.q), query, {
		by: "id",
		descending: query.newestFirst,
		toItem: toMovement,
	});
	if (!query.named) return { items, nextCursor };
	const names = await namesOf(
		scope,
		items.flatMap((item) => [item.fromRef, item.toRef, item.countId]),
	);
	const named = (item) => ({
		...item,
		fromName: names.get(item.fromRef) ?? null,
		toName: names.get(item.toRef) ?? null,
		countCode: names.get(item.countId) ?? null,
	});
	return { items: items.map(named), nextCursor };
}

async function adjustStock(write, { body }) {
	const { product, container, lines } = await loadPlace(write, body);
	const observation = judgeAdjustment(product, lines, body);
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

	readRoute(app, {
		path: "/movements",
		role: "supervisor",
		summary: "List movements in the order of their booking",
		query: pageQuery({
			type: z.enum(MOVEMENT_TYPES).optional(),
			productId: anyId,
			orderId: anyId,
			countId: anyId,
			lot: field.name.optional(),
			locationId: anyId,
			containerId: anyId,
			newestFirst: flag.optional(),
			named: flag.optional().describe("Adds fromName, toName and countCode"),
		}),
		run: listMovements,
	});

	writeRoute(app, {
		path: "/stock-adjustments",
		role: "supervisor",
		summary: "Set the balance of one stock line",
		body: stockAdjustmentSchema.shape,
		run: adjustStock,
	});
}
