// Deducting components for an order, and undoing a deduction.
import { planDraws } from "../stock/draws.js";
import { total } from "../quantities.js";
import { orderRefusals } from "../refusals/orders.js";
import { checkUsable, placeOf } from "../stock/lines.js";
import { measure } from "../weights.js";
import { inEffect, isFinished, isUnderWay, reverseEntry, withEntry } from "./order.js";

/** Material that was used before the order was finished is booked, however late it syncs. */
export function checkTakesComponents(order, at) {
	if (isUnderWay(order)) return;
	if (!isFinished(order)) throw orderRefusals.startFirst();
	const hasRun = order.events.some(({ step }) => step === "start");
	if (!hasRun || at >= order.statusAt) throw orderRefusals.alreadyThere(order.status);
}

export const needsProduct = ({ components }, productId) =>
	components.length === 0 || components.some((component) => component.productId === productId);

export const usedQty = (order, productId) =>
	total(inEffect(order.uses).filter((use) => use.productId === productId));

/**
 * Judges a deduction from `context.lines`, the stock at the body's place.
 * Gives the order with its new use, and the `draws` and `shortfall` for the ledger.
 */
export function deductComponent(order, body, context) {
	const { product, lines } = context;
	checkTakesComponents(order, context.at);
	if (!needsProduct(order, product.id)) throw orderRefusals.notAComponent(product);
	const { qtyBase, weighing } = measure(product, body);
	const { line, draws, shortfall } = planDraws(product, lines, body, qtyBase);
	checkUsable(line, context);

	const use = {
		id: context.entryId,
		...placeOf(line),
		qtyBase,
		weightKg: null,
		...weighing,
		reversed: false,
		// Kept only when nested packages shared the deduction, so that an undo refills each.
		...(draws.length > 1 && {
			draws: draws.map((draw) => ({ ...placeOf(draw.line), qtyBase: draw.qtyBase })),
		}),
	};
	return { order: withEntry(order, "uses", use, context), draws, shortfall };
}

/** Undoes a deduction. Gives the order, the use, and the stock that goes back. */
export function undoComponent(order, useId, context) {
	checkTakesComponents(order, context.at);
	const { order: next, entry: use } = reverseEntry(order, "uses", useId, context);
	return { order: next, use, returns: use.draws ?? [use] };
}
