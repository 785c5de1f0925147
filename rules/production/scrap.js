// What an order made and threw away. Scrap has a reason, and never enters stock.
import { checkAboveZero, toBaseQty, total } from "../quantities.js";
import { inEffect, reverseEntry, withEntry } from "./order.js";
import { checkTakesOutput } from "./output.js";

export const scrapQty = (order) => total(inEffect(order.scraps));

export function recordScrap(order, { qty, unitCode, reason }, context) {
	checkTakesOutput(order);
	const qtyBase = checkAboveZero(toBaseQty(context.product, qty, unitCode));
	const entry = { id: context.entryId, qtyBase, reason, reversed: false };
	return withEntry(order, "scraps", entry, context);
}

export function undoScrap(order, entryId, context) {
	checkTakesOutput(order);
	return reverseEntry(order, "scraps", entryId, context).order;
}
