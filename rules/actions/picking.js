// Picking a line, and closing one short.
import * as z from "zod";
import { knownLine, lineOf } from "../documents.js";
import { linesAt, locationIdOf } from "../facts/stock.js";
import { need } from "../facts/view.js";
import { closeShort, pickLine, replacedBy } from "../picking/picks.js";
import { suggestStock } from "../picking/route.js";
import { total } from "../quantities.js";
import * as field from "../schemas/fields.js";
import { placeOf } from "../stock/lines.js";
import { amountText, itemText } from "../wording.js";
import { defineAction } from "./define.js";
import { holderName, nameIn, productIn } from "./words.js";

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

/** With it, a pick can be booked even if its order was lost in a restore. */
const pickedProduct = { productId: field.id.nullish() };

const lineIn = (facts, { id, lineId }) => knownLine(facts.pickOrders.get(id), lineId);

const productIdOf = (facts, { params, body }) => body.productId ?? lineIn(facts, params)?.productId;

const orderIn = (facts, { id }) => need(facts.pickOrders, id, "Picking order");

const saysSuggestion = (part) => "suggestedLot" in part || "suggestedSerial" in part;

/** A client that does not say what its picker was shown is taken to have shown the FEFO choice. */
function withSuggestions(facts, { order, line }, parts, { at, timeZone }) {
	if (!line || parts.every(saysSuggestion)) return parts;
	const alike = order.lines.filter(({ productId }) => productId === line.productId);
	const located = (stock) => ({ ...stock, locationId: locationIdOf(facts, stock) });
	const stock = suggestStock(alike, {
		stockOf: (productId) => facts.stockLines.by("product", productId).map(located),
		locationOf: (id) => facts.locations.get(id),
		at,
		timeZone,
	}).get(line.id);
	return parts.map((part) => ({
		suggestedLot: stock?.lot,
		suggestedSerial: stock?.serial,
		...part,
	}));
}

/** `partsOf(body)` gives what was taken, each part of one lot or serial. */
const pickAction = ({ partsOf, ...definition }) =>
	defineAction({
		...definition,
		role: "picker",
		document: "pickOrders",
		movementTypes: { pick: "Picked" },
		needs({ params, body }, facts) {
			const parts = partsOf(body);
			const line = lineIn(facts, params);
			const productId = productIdOf(facts, { params, body });
			return {
				pickOrders: [params.id],
				products: [productId, line?.productId],
				locations: [line?.locationId, ...parts.map((part) => part.locationId)],
				containers: [parts[0].containerId],
				containersAsTheyStood: parts.map((part) => part.containerId),
				stock: parts.map((part) => ({
					productId,
					locationId: part.locationId,
					containerId: part.containerId,
				})),
				stockAnywhere: parts.every(saysSuggestion) ? [] : [productId],
			};
		},
		describe(facts, { params, body }) {
			const parts = partsOf(body);
			const qty = total(parts, (part) => part.qty);
			const product = facts.products.get(productIdOf(facts, { params, body }));
			const single = parts.length === 1 ? parts[0] : undefined;
			const goods = product ? `${amountText(product, qty)} ${itemText(product, single)}` : qty;
			return `Pick ${goods} from ${holderName(facts, parts[0])} for ${nameIn(facts.pickOrders, params.id)}`;
		},
		decide(facts, { params, body }, actor) {
			const productId = productIdOf(facts, { params, body });
			const isLost = actor.approved && productId && !facts.pickOrders.get(params.id);
			const before = isLost ? { id: params.id, lines: [] } : orderIn(facts, params);
			const product = productIn(facts, productId ? { productId } : lineOf(before, params.lineId));
			const picking = { order: before, line: lineIn(facts, params) };
			const parts = withSuggestions(facts, picking, partsOf(body), actor);
			const { order, taken } = pickLine(before, params.lineId, parts, {
				...actor,
				product,
				productOf: (line) => productIn(facts, line),
				locationOf: (id) => id && need(facts.locations, id, "Location"),
				holderOf: (part) => ({
					container: part.containerId && need(facts.containers, part.containerId, "Container"),
					lines: linesAt(facts, part),
				}),
			});
			const movements = taken.flatMap(({ pick: part, draws, shortfall }) =>
				draws.map((draw) => ({
					type: "pick",
					product,
					qtyBase: draw.qtyBase,
					from: placeOf(draw.line),
					ref: order.id,
					orderId: order.id,
					note: part.substituted ? `Replaces ${replacedBy(part, part)}` : null,
					shortfall,
				})),
			);
			return { records: { pickOrders: isLost ? [] : [order] }, movements };
		},
	});

export const pick = pickAction({
	kind: "pick",
	path: "/pick-orders/:id/lines/:lineId/pick",
	summary: "Pick part or all of a line. Another lot than the suggested one is a substitution",
	body: { ...partFields, ...pickedProduct },
	partsOf: (body) => [body],
});

export const pickParts = pickAction({
	kind: "pickParts",
	path: "/pick-orders/:id/lines/:lineId/pick-parts",
	summary: "Pick several lots or serials for a line: all of them, or none",
	body: {
		parts: field.listOf(z.strictObject(partFields)).min(1, "needs at least one"),
		...pickedProduct,
	},
	partsOf: (body) => body.parts,
});

export const closeLineShort = defineAction({
	kind: "closeShort",
	path: "/pick-orders/:id/lines/:lineId/close",
	role: "picker",
	summary: "Close a line short of its quantity",
	body: { locationId: field.id.nullish() },
	document: "pickOrders",
	changesBooks: false,
	needs: ({ params, body }, facts) => ({
		pickOrders: [params.id],
		products: [lineIn(facts, params)?.productId],
		locations: [body.locationId],
	}),
	describe(facts, { params }) {
		const product = productIn(facts, lineIn(facts, params) ?? {});
		return `Close ${product.name} short on ${nameIn(facts.pickOrders, params.id)}`;
	},
	decide(facts, { params, body }, actor) {
		const order = orderIn(facts, params);
		const product = productIn(facts, lineOf(order, params.lineId));
		if (body.locationId) need(facts.locations, body.locationId, "Location");
		return {
			records: { pickOrders: [closeShort(order, params.lineId, body, { ...actor, product })] },
		};
	},
});
