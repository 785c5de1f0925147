// What an order has produced so far. It enters stock only at Complete.
import { checkAboveZero, checkLargest, minus, plus, toBaseQty } from "../quantities.js";
import { orderRefusals } from "../refusals/orders.js";
import { qtyFromWeight, weighingOf } from "../weights.js";
import { isFinished, isUnderWay, reverseEntry, withEntry } from "./order.js";

export function checkSeenQty({ producedQty }, seenQty, product) {
	if (seenQty != null && seenQty !== producedQty) {
		throw orderRefusals.producedChanged({ product, producedQty });
	}
}

/** Output on a finished order is a conflict: its stock is already booked. */
export function checkTakesOutput(order) {
	if (isFinished(order)) throw orderRefusals.outputTooLate(order.status);
	if (!isUnderWay(order)) throw orderRefusals.startFirst();
}

function addOutput(order, body, weighing, context) {
	const { product } = context;
	const qty =
		body.addQty == null
			? qtyFromWeight(product, weighing.weightKg)
			: toBaseQty(product, body.addQty, body.unitCode);
	// A weight that the product's unit cannot express is kept for the yield, and adds nothing.
	const qtyBase = qty === null ? 0 : checkAboveZero(qty);
	const entry = { id: context.entryId, qtyBase, weightKg: null, ...weighing, reversed: false };
	const producedQty = checkLargest(plus(order.producedQty, qtyBase));
	return withEntry({ ...order, producedQty }, "outputs", entry, context);
}

/** The order after a body that sets `producedQty`, adds `addQty` or a weight, or names the location. */
export function recordOutput(order, body, context) {
	const weighing = weighingOf(body);
	const adds = body.addQty != null || weighing !== null;
	const sets = body.producedQty != null;
	if (adds && sets) throw orderRefusals.outputTwice();
	if (!adds && !sets && !body.outputLocationId) throw orderRefusals.outputMissing();
	checkTakesOutput(order);

	const placed = { ...order, outputLocationId: body.outputLocationId ?? order.outputLocationId };
	if (adds) return addOutput(placed, body, weighing, context);
	if (!sets) return placed;
	checkSeenQty(order, body.seenQty, context.product);
	const producedQty = toBaseQty(context.product, body.producedQty, body.unitCode);
	const event = { step: "set", producedQty, replaces: order.outputs.length };
	return withEntry({ ...placed, producedQty }, "events", event, context);
}

/** Undoes an output entry. One that a later set has replaced is no longer in the produced quantity. */
export function undoOutput(order, entryId, context) {
	checkTakesOutput(order);
	const { order: next, entry } = reverseEntry(order, "outputs", entryId, context);
	const position = order.outputs.indexOf(entry);
	if (order.events.some(({ replaces }) => replaces > position)) return next;
	return { ...next, producedQty: minus(order.producedQty, entry.qtyBase) };
}
