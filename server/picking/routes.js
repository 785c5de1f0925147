// Picking orders, and the work on their lines.
import * as z from "zod";
import { lineOf } from "../../rules/documents.js";
import { LOT_ORDERS } from "../../rules/stock/lotChoice.js";
import { closeShort, pickLine, replacedBy } from "../../rules/picking/picks.js";
import { suggestStock } from "../../rules/picking/route.js";
import * as field from "../../rules/schemas/fields.js";
import { pickOrderSchema } from "../../rules/schemas/warehouse.js";
import { holderKey, placeOf } from "../../rules/stock/lines.js";
import { containers } from "../stock/containers.js";
import { asItStood } from "../stock/nesting.js";
import { groupBy } from "../db/batches.js";
import { writeRoute } from "../http/routes.js";
import { saveProgress, statusFilter } from "../records/documents.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { readRecord, requireRecord, requireRecords } from "../records/store.js";
import { bookMovements } from "../stock/ledger.js";
import { linesAt } from "../stock/lines.js";
import { pickOrders, routeFacts } from "./pickOrders.js";

const partFields = {
	locationId: field.id,
	containerId: field.id.nullish(),
	lot: field.optionalLabel,
	serial: field.optionalLabel,
	qty: field.quantity,
	suggestedLot: field.optionalLabel,
	suggestedSerial: field.optionalLabel,
	seenQty: field.quantity.nullish(),
};

/** A client that does not say what its picker was shown is taken to have shown the FEFO choice. */
async function withSuggestions(write, order, line, parts) {
	const says = (part) => "suggestedLot" in part || "suggestedSerial" in part;
	if (parts.every(says)) return parts;
	const alike = order.lines.filter(({ productId }) => productId === line.productId);
	const stock = suggestStock(alike, await routeFacts(write, alike)).get(line.id);
	return parts.map((part) => ({
		suggestedLot: stock?.lot,
		suggestedSerial: stock?.serial,
		...part,
	}));
}

/** Loads what the rules need to know about these parts of a line. */
async function pickingFacts(write, { productId, locationId }, parts) {
	const named = parts.map((part) => part.locationId);
	const places = await requireRecords(write, locations, [locationId, ...named]);
	const holders = new Map();
	for (const [key, [part]] of groupBy(parts, holderKey)) {
		const container = await requireRecord(write, containers, part.containerId);
		holders.set(key, {
			container: container && (await asItStood(write, container)),
			lines: await linesAt(write, { ...part, productId }),
		});
	}
	return {
		...write,
		product: await requireRecord(write, products, productId),
		locationOf: (id) => places.get(id),
		holderOf: (part) => holders.get(holderKey(part)),
	};
}

async function takePick(write, params, given) {
	const before = await requireRecord(write, pickOrders, params.id);
	const line = lineOf(before, params.lineId);
	const facts = await pickingFacts(write, line, given);
	const parts = await withSuggestions(write, before, line, given);
	const { order, taken } = pickLine(before, line.id, parts, facts);
	const movements = taken.flatMap(({ pick, draws, shortfall }) =>
		draws.map((draw) => ({
			type: "pick",
			product: facts.product,
			qtyBase: draw.qtyBase,
			from: placeOf(draw.line),
			ref: order.id,
			orderId: order.id,
			note: pick.substituted ? `Replaces ${replacedBy(pick, pick)}` : null,
			shortfall,
		})),
	);
	await bookMovements(write, movements);
	await saveProgress(write, pickOrders, order);
	return order;
}

async function closeLine(write, { params, body }) {
	const order = await requireRecord(write, pickOrders, params.id);
	const product = await requireRecord(write, products, lineOf(order, params.lineId).productId);
	await requireRecord(write, locations, body.locationId);
	const closed = closeShort(order, params.lineId, body, { ...write, product });
	await saveProgress(write, pickOrders, closed);
	return order;
}

export function pickingRoutes(app) {
	recordRoutes(app, pickOrders, {
		path: "/pick-orders",
		schema: pickOrderSchema,
		readRole: "picker",
		...statusFilter(["open", "in_progress", "done"], "done"),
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
		body: partFields,
		run: (write, { params, body }) => takePick(write, params, [body]),
	});

	writeRoute(app, {
		...onLine,
		path: "/pick-orders/:id/lines/:lineId/pick-parts",
		summary: "Pick several lots or serials for a line: all of them, or none",
		body: { parts: field.listOf(z.object(partFields)).min(1, "needs at least one") },
		run: (write, { params, body }) => takePick(write, params, body.parts),
	});

	writeRoute(app, {
		...onLine,
		path: "/pick-orders/:id/lines/:lineId/close",
		summary: "Close a line short of its quantity",
		body: { locationId: field.id.nullish() },
		run: closeLine,
	});
}
