// Receipts, and storing their lines. Received goods enter stock when they are stored.
import { arrivalOf, storeLines } from "../../rules/putaway/receipt.js";
import * as field from "../../rules/schemas/fields.js";
import { receiptSchema } from "../../rules/schemas/warehouse.js";
import { writeRoute } from "../http/routes.js";
import { saveProgress, statusFilter } from "../records/documents.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { findRecords, requireInUse, requireRecord } from "../records/store.js";
import { bookMovements } from "../stock/ledger.js";
import { serialKey, serialsInStock } from "../stock/lines.js";
import { receipts } from "./receipts.js";

const keyOfSerial = ({ productId, serial }) => serialKey(productId, serial);

/** Loads what the rules need to know about these lines. */
async function storingFacts(write, lines, locationId) {
	const all = (name) => lines.map((line) => line[name]);
	const targets = all("targetLocationId");
	const places = await requireInUse(write, locations, [locationId, ...targets], targets);
	const received = await findRecords(write, products, all("productId"));
	const taken = await serialsInStock(write, lines.filter(({ serial }) => serial).map(keyOfSerial));
	return {
		...write,
		productOf: ({ productId }) => received.get(productId),
		locationOf: (id) => places.get(id),
		serialInStock: (line) => taken.has(keyOfSerial(line)),
	};
}

async function store(write, receiptId, lineIds, locationId) {
	const before = await requireRecord(write, receipts, receiptId);
	const wanted = new Set(lineIds);
	const lines = before.lines.filter(({ id }) => wanted.has(id));
	const facts = await storingFacts(write, lines, locationId);
	const outcome = storeLines(before, lineIds, locationId, facts);
	const movements = outcome.stored.map((line) => ({
		...arrivalOf(line),
		type: "putaway",
		product: facts.productOf(line),
		ref: receiptId,
	}));
	await bookMovements(write, movements);
	if (movements.length > 0) await saveProgress(write, receipts, outcome.receipt);
	return outcome;
}

export function putawayRoutes(app) {
	recordRoutes(app, receipts, {
		path: "/receipts",
		schema: receiptSchema,
		readRole: "handler",
		...statusFilter(["pending", "stored"], "stored"),
	});

	writeRoute(app, {
		path: "/receipts/:id/lines/:lineId/store",
		role: "handler",
		summary: "Store one line. Away from its target, this needs a supervisor",
		body: { locationId: field.id },
		async run(write, { params, body }) {
			const { receipt, refused } = await store(write, params.id, [params.lineId], body.locationId);
			if (refused.length > 0) throw refused[0].refusal;
			return receipt;
		},
		answer: (_write, receipt) => receipt,
	});

	writeRoute(app, {
		path: "/receipts/:id/store",
		role: "handler",
		summary: "Store many lines at one location, and list those that were skipped",
		body: { lineIds: field.listOf(field.id), locationId: field.id },
		async run(write, { params, body }) {
			const { stored, refused } = await store(write, params.id, body.lineIds, body.locationId);
			return {
				done: stored.map(({ id }) => id),
				skipped: refused.map(({ id, refusal }) => ({ id, ...refusal.toJSON() })),
			};
		},
	});
}
