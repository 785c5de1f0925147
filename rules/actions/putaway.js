// Storing the lines of a receipt. Received goods enter stock when they are stored.
import * as z from "zod";
import { knownLine } from "../documents.js";
import { linesOfSerial } from "../facts/stock.js";
import { need, needInUse } from "../facts/view.js";
import { confirmedGoods, storeGoods } from "../putaway/receipt.js";
import * as field from "../schemas/fields.js";
import { placeOf, withLotOfSerial } from "../stock/lines.js";
import { fold, plural } from "../text.js";
import { amountText, itemText } from "../wording.js";
import { decideParts, defineAction, needsOfAll } from "./define.js";
import { nameIn, productIn } from "./words.js";

/** What the handler saw and confirmed. What is left out is taken from the line. */
const confirmedFields = {
	productId: field.id.nullish(),
	qtyBase: field.positive.nullish(),
	lot: field.optionalLabel,
	serial: field.optionalLabel,
	expiry: field.day.nullish(),
};

const storing = { role: "handler", document: "receipts", movementTypes: { putaway: "Put away" } };

const lineIn = (facts, { id, lineId }) => knownLine(facts.receipts.get(id), lineId);

const whereText = (facts, { params, body }) =>
	`of ${nameIn(facts.receipts, params.id)} at ${nameIn(facts.locations, body.locationId)}`;

export const storeLine = defineAction({
	...storing,
	kind: "store",
	path: "/receipts/:id/lines/:lineId/store",
	summary: "Store one line, as it really came. Away from its target, this needs a supervisor",
	body: { locationId: field.id, ...confirmedFields },
	needs({ params, body }, facts) {
		const line = lineIn(facts, params);
		const { productId, serial } = confirmedGoods(line, body);
		return {
			receipts: [params.id],
			products: [productId, line?.productId],
			locations: [body.locationId, line?.targetLocationId],
			serials: productId && serial ? [{ productId, serial }] : [],
		};
	},
	describe(facts, action) {
		const goods = confirmedGoods(lineIn(facts, action.params), action.body);
		const product = facts.products.get(goods.productId);
		const amount = product && goods.qtyBase ? `${amountText(product, goods.qtyBase)} ` : "";
		return `Store ${amount}${product ? itemText(product, goods) : "a line"} ${whereText(facts, action)}`;
	},
	decide(facts, { params, body }, actor) {
		const { locationId } = body;
		const isLost = actor.approved && !facts.receipts.get(params.id);
		const before = isLost ? { lines: [] } : need(facts.receipts, params.id, "Receipt");
		const isTarget = lineIn(facts, params)?.targetLocationId === locationId;
		(isTarget ? need : needInUse)(facts.locations, locationId, "Location");
		const { receipt, goods } = storeGoods(before, params.lineId, body, {
			...actor,
			productOf: (line) => productIn(facts, line),
			locationOf: (id) => need(facts.locations, id, "Location"),
			serialInStock: (one) => linesOfSerial(facts, one).length > 0,
		});
		const earlier = goods.serial
			? [...linesOfSerial(facts, goods), ...facts.emptyLines.by("serial", fold(goods.serial))]
			: [];
		const arrival = {
			type: "putaway",
			product: productIn(facts, goods),
			qtyBase: goods.qtyBase,
			expiry: goods.expiry,
			to: withLotOfSerial(placeOf({ ...goods, locationId }), earlier),
			ref: params.id,
		};
		return { records: { receipts: isLost ? [] : [receipt] }, movements: [arrival] };
	},
});

const partOf = ({ params, body }, lineId) => ({
	definition: storeLine,
	params: { id: params.id, lineId },
	body: { locationId: body.locationId, ...body.confirmed?.[lineId] },
});

const partsOf = (action) =>
	new Map(action.body.lineIds.map((lineId) => [lineId, partOf(action, lineId)]));

export const storeManyLines = defineAction({
	...storing,
	kind: "bulkStore",
	path: "/receipts/:id/store",
	summary: "Store many lines at one location, and list those that were skipped",
	body: {
		lineIds: field.listOf(field.id),
		locationId: field.id,
		confirmed: z
			.record(field.id, z.strictObject(confirmedFields))
			.nullish()
			.describe("By line id, what really came"),
	},
	partIds: ({ body }) => body.lineIds,
	partOf,
	needs(action, facts) {
		const all = needsOfAll(partsOf(action).values(), facts);
		const locations = [action.body.locationId, ...(all.locations ?? [])];
		return { ...all, receipts: [action.params.id], locations };
	},
	describe: (facts, action) =>
		`Store ${plural(action.body.lineIds.length, "line")} ${whereText(facts, action)}`,
	decide(facts, action, actor) {
		if (!actor.approved) need(facts.receipts, action.params.id, "Receipt");
		need(facts.locations, action.body.locationId, "Location");
		const { records, ...decision } = decideParts(facts, partsOf(action), actor);
		// Each part's receipt holds those before it.
		return { ...decision, records: { receipts: records.receipts?.slice(-1) ?? [] } };
	},
});
