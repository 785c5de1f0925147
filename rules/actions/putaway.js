// Storing the lines of a receipt. Received goods enter stock when they are stored.
import { linesOfSerial } from "../facts/stock.js";
import { need, needInUse } from "../facts/view.js";
import { arrivalOf, storeLines } from "../putaway/receipt.js";
import * as field from "../schemas/fields.js";
import { plural } from "../text.js";
import { itemText } from "../wording.js";
import { defineAction } from "./define.js";
import { nameIn, productIn } from "./words.js";

function knownLines(facts, receiptId, lineIds) {
	const wanted = new Set(lineIds);
	return facts.receipts.get(receiptId)?.lines.filter(({ id }) => wanted.has(id)) ?? [];
}

/** `lineIdsOf(action)` gives the lines to store. */
const storing = (lineIdsOf) => ({
	role: "handler",
	document: "receipts",
	movementTypes: { putaway: "Put away" },
	needs(action, facts) {
		const lines = knownLines(facts, action.params.id, lineIdsOf(action));
		return {
			receipts: [action.params.id],
			products: lines.map(({ productId }) => productId),
			locations: [action.body.locationId, ...lines.map((line) => line.targetLocationId)],
			serials: lines.flatMap(({ productId, serial }) => (serial ? { productId, serial } : [])),
		};
	},
	describe(facts, action) {
		const { params, body } = action;
		const lineIds = lineIdsOf(action);
		const [line] = lineIds.length === 1 ? knownLines(facts, params.id, lineIds) : [];
		const goods = line ? itemText(productIn(facts, line), line) : plural(lineIds.length, "line");
		return `Store ${goods} of ${nameIn(facts.receipts, params.id)} at ${nameIn(facts.locations, body.locationId)}`;
	},
});

function decideStoring(facts, receiptId, lineIds, locationId, actor) {
	const before = need(facts.receipts, receiptId, "Receipt");
	const isTarget = before.lines.some((line) => line.targetLocationId === locationId);
	(isTarget ? need : needInUse)(facts.locations, locationId, "Location");
	const { receipt, stored, refused } = storeLines(before, lineIds, locationId, {
		...actor,
		productOf: (line) => productIn(facts, line),
		locationOf: (id) => need(facts.locations, id, "Location"),
		serialInStock: (line) => linesOfSerial(facts, line).length > 0,
	});
	return {
		records: { receipts: stored.length > 0 ? [receipt] : [] },
		movements: stored.map((line) => ({
			...arrivalOf(line),
			type: "putaway",
			product: productIn(facts, line),
			ref: receiptId,
		})),
		done: stored.map(({ id }) => id),
		skipped: refused,
	};
}

export const storeLine = defineAction({
	...storing(({ params }) => [params.lineId]),
	kind: "store",
	path: "/receipts/:id/lines/:lineId/store",
	summary: "Store one line. Away from its target, this needs a supervisor",
	body: { locationId: field.id },
	decide(facts, { params, body }, actor) {
		const { records, movements, skipped } = decideStoring(
			facts,
			params.id,
			[params.lineId],
			body.locationId,
			actor,
		);
		if (skipped.length > 0) throw skipped[0].refusal;
		return { records, movements };
	},
});

export const storeManyLines = defineAction({
	...storing(({ body }) => body.lineIds),
	kind: "bulkStore",
	path: "/receipts/:id/store",
	summary: "Store many lines at one location, and list those that were skipped",
	body: { lineIds: field.listOf(field.id), locationId: field.id },
	partIds: ({ body }) => body.lineIds,
	partOf: ({ params, body }, lineId) => ({
		definition: storeLine,
		params: { id: params.id, lineId },
		body: { locationId: body.locationId },
	}),
	decide: (facts, { params, body }, actor) =>
		decideStoring(facts, params.id, body.lineIds, body.locationId, actor),
});
