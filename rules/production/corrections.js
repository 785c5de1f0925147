// Taking back what an order used: all of a use, or the part that was left over.
import { need } from "../facts/view.js";
import { plus, total } from "../quantities.js";
import { componentRefusals } from "../refusals/components.js";
import { generalRefusals } from "../refusals/general.js";
import { orderRefusals } from "../refusals/orders.js";
import { hasRole } from "../roles.js";
import { placeOf } from "../stock/lines.js";
import { sameText } from "../text.js";
import { isAfterFinish } from "./lifecycle.js";
import { inEffect, isFinished, isUnderWay, reverseEntry, withEntry } from "./order.js";
import { amountUsed } from "./targets.js";
import { measureUse, movementsOf } from "./uses.js";

/** Once an order is finished, only a supervisor changes its components. */
export function checkTakesComponents(order, actor) {
	if (actor.approved || isUnderWay(order)) return;
	if (!isFinished(order)) throw orderRefusals.startFirst();
	if (isAfterFinish(order, actor) && !hasRole(actor.roles, "supervisor")) {
		throw orderRefusals.alreadyThere(order.status);
	}
}

export function checkReasonGiven(order, { reason }, actor) {
	if (reason || actor.approved || !isAfterFinish(order, actor)) return;
	throw componentRefusals.correctionNeedsReason(order.status);
}

export const findUse = (order, useId) => order.uses.find(({ id }) => sameText(id, useId));

export const withUseChanged = (order, changed) => ({
	...order,
	uses: order.uses.map((use) => (sameText(use.id, changed.id) ? changed : use)),
});

const returnsOf = (order, use) =>
	inEffect(order.uses).filter(({ returnOf }) => returnOf === use.id);

/** Gives the `order`, the `use` as it was, and the `movements` that take it back. */
export function undoUse(facts, before, useId, { reason }, actor) {
	const { order, entry: use } = reverseEntry(before, "uses", useId, actor);
	if (returnsOf(before, use).length > 0) throw componentRefusals.undoReturnFirst();
	const product = need(facts.products, use.productId, "Product");
	// The material never left, so the reversal is dated like the mistake.
	const movements = movementsOf(order, use, product).map((movement) => ({
		...movement,
		qtyBase: 0 - movement.qtyBase,
		datedLike: use.id,
	}));
	const undone = {
		...findUse(order, useId),
		...(reason && { reversedReason: reason }),
	};
	return { order: withUseChanged(order, undone), use, movements };
}

/** How much of a use has not been returned, by its weights. */
export const returnableOf = (order, use, product) =>
	amountUsed([use, ...returnsOf(order, use)], product, () => product);

export const isReturnable = (use) =>
	!use.returnOf && !use.referred && (use.qtyBase > 0 || use.weightKg > 0);

/** Puts part of a use back where it came from. Gives the `order` and the `movements`. */
export function returnPart(facts, before, useId, body, actor) {
	const use = findUse(before, useId);
	if (!use) throw generalRefusals.notFound("Entry");
	if (use.reversed) throw orderRefusals.alreadyUndone();
	if (!isReturnable(use)) throw componentRefusals.notReturnable();
	const product = need(facts.products, use.productId, "Product");
	const { qtyBase, weighing } = measureUse(before, product, use, body, -1);
	const bookedQty = plus(use.qtyBase, total(returnsOf(before, use)));
	const left = body.qty == null ? returnableOf(before, use, product) : bookedQty;
	const given = { productId: product.id, qtyBase, weightKg: weighing?.weightKg };
	const amount = body.qty == null ? amountUsed([given], product, () => product) : qtyBase;
	if (amount > left) throw componentRefusals.returnTooLarge({ product, left });

	const entry = {
		id: actor.entryId,
		...placeOf(use),
		...(use.lineId && { lineId: use.lineId }),
		...(use.batch && { batch: use.batch }),
		...weighing,
		qtyBase: 0 - Math.min(qtyBase, bookedQty),
		weightKg: weighing ? -weighing.weightKg : null,
		returnOf: use.id,
		...(body.reason && { reason: body.reason }),
		...(isAfterFinish(before, actor) && { late: true }),
		reversed: false,
	};
	const order = withEntry(before, "uses", entry, actor);
	// On a finished order it corrects the use, so a count since then has already found the material.
	const dating = entry.late && !actor.approved && { at: use.takenAt ?? use.at, datedLike: use.id };
	const movements = movementsOf(order, order.uses.at(-1), product);
	return { order, movements: movements.map((movement) => ({ ...movement, ...dating })) };
}
