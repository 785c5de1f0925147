// What an order made and threw away. Scrap has a reason, and never enters stock.
import { checkAboveZero, toBaseQty } from "../quantities.js";
import { reverseEntry, withEntry } from "./order.js";
import { asUndoOf, checkTakesOutput, followTotals, productMadeBy } from "./output.js";

export function recordScrap(facts, order, { qty, unitCode, reason }, actor) {
	checkTakesOutput(order, actor);
	const qtyBase = checkAboveZero(toBaseQty(productMadeBy(facts, order), qty, unitCode));
	const entry = { id: actor.entryId, qtyBase, reason, reversed: false };
	return followTotals(facts, withEntry(order, "scraps", entry, actor), false, actor);
}

export function undoScrap(facts, before, entryId, actor) {
	checkTakesOutput(before, actor);
	const { order } = reverseEntry(before, "scraps", entryId, actor);
	return followTotals(facts, order, true, asUndoOf(entryId, actor));
}
