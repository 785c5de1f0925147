// The history of stock.
import * as z from "zod";
import { MOVEMENT_TYPES } from "../../rules/actions/index.js";
import { fromThousandths } from "../../rules/quantities.js";
import * as field from "../../rules/schemas/fields.js";
import { fold } from "../../rules/text.js";
import { flag, pageQuery, readPage, whereEqual } from "../http/pages.js";
import { readRoute } from "../http/routes.js";
import { whereProduct } from "../stock/routes.js";
import { namesOf } from "./names.js";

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
	reason: row.reason,
	note: row.note,
	userId: row.userId,
	sentBy: row.sentBy,
	at: row.at,
	clientOpId: row.clientOpId,
});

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

export function movementRoutes(app) {
	const anyId = field.id.optional();
	readRoute(app, {
		path: "/movements",
		role: "supervisor",
		summary: "List movements in the order of their booking",
		query: pageQuery({
			type: z.enum(Object.keys(MOVEMENT_TYPES)).optional(),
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
}
