// Picking orders, and the work on their lines.
import * as z from "zod";
import { lineOf } from "../../rules/documents.js";
import { LOT_ORDERS } from "../../rules/lotChoice.js";
import { closeShort, pickLine, replacedBy } from "../../rules/picking/picks.js";
import { suggestStock } from "../../rules/picking/route.js";
import * as field from "../../rules/schemas/fields.js";
import { pickOrderSchema } from "../../rules/schemas/warehouse.js";
import { placeOf } from "../../rules/stock.js";
import { asItStood } from "../containers/nesting.js";
import { writeRoute } from "../http/routes.js";
import { saveProgress, statusFilter } from "../records/documents.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { readRecord, requireRecord, requireRecords } from "../records/store.js";
import { bookMovements } from "../stock/ledger.js";
import { loadPlace } from "../stock/places.js";
import { pickOrders, routeFacts } from "./pickOrders.js";

/** What the picker was shown. A client that does not say is taken to have followed FEFO. */
async function suggestionFor(write, order, line, { suggestedLot, suggestedSerial }) {
	if (suggestedLot !== undefined || suggestedSerial !== undefined) return {};
	const alike = order.lines.filter(({ productId }) => productId === line.productId);
	const stock = suggestStock(alike, await routeFacts(write, alike)).get(line.id);
	return { suggestedLot: stock?.lot, suggestedSerial: stock?.serial };
}

async function takePick(write, { params, body }) {
	const before = await requireRecord(write, pickOrders, params.id);
	const line = lineOf(before, params.lineId);
	const { product, container, lines } = await loadPlace(write, {
		...body,
		productId: line.productId,
	});
	const places = await requireRecords(write, locations, [body.locationId, line.locationId]);
	const { order, pick, draws, shortfall } = pickLine(
		before,
		line.id,
		{ ...body, ...(await suggestionFor(write, before, line, body)) },
		{
			...write,
			product,
			lines,
			container: container && (await asItStood(write, container)),
			locationOf: (id) => places.get(id),
		},
	);
	const note = pick.substituted ? `Replaces ${replacedBy(pick, pick)}` : null;
	const movement = { type: "pick", product, ref: order.id, orderId: order.id, note, shortfall };
	await bookMovements(
		write,
		draws.map((draw) => ({ ...movement, qtyBase: draw.qtyBase, from: placeOf(draw.line) })),
	);
	await saveProgress(write, pickOrders, order);
	return order;
}

async function closeLine(write, { params }) {
	const order = await requireRecord(write, pickOrders, params.id);
	const product = await requireRecord(write, products, lineOf(order, params.lineId).productId);
	await saveProgress(write, pickOrders, closeShort(order, params.lineId, { ...write, product }));
	return order;
}

export function pickingRoutes(app) {
	recordRoutes(app, pickOrders, {
		path: "/pick-orders",
		schema: pickOrderSchema,
		readRole: "picker",
		...statusFilter(["open", "in_progress", "done"]),
		detailQuery: {
			rule: z.enum(Object.keys(LOT_ORDERS)).optional(),
			zone: field.text(200).optional(),
		},
	});
	const onLine = { role: "picker", answer: (write, { id }) => readRecord(write, pickOrders, id) };

	writeRoute(app, {
		...onLine,
		path: "/pick-orders/:id/lines/:lineId/pick",
		summary: "Pick part or all of a line. Another lot than the suggested one is a substitution",
		body: {
			locationId: field.id,
			containerId: field.id.nullish(),
			lot: field.optionalLabel,
			serial: field.optionalLabel,
			qty: field.quantity,
			suggestedLot: field.optionalLabel,
			suggestedSerial: field.optionalLabel,
			seenQty: field.quantity.nullish(),
		},
		run: takePick,
	});

	writeRoute(app, {
		...onLine,
		path: "/pick-orders/:id/lines/:lineId/close",
		summary: "Close a line short of its quantity",
		run: closeLine,
	});
}
