// Deducting a component: which line and batch it counts for, and who has to approve it.
import { lineAt, putMovements } from "../facts/stock.js";
import { draftOf, productsIn } from "../facts/view.js";
import { plus, total } from "../quantities.js";
import { componentRefusals } from "../refusals/components.js";
import { generalRefusals } from "../refusals/general.js";
import { orderRefusals } from "../refusals/orders.js";
import { hasRole } from "../roles.js";
import { placeKey } from "../stock/lines.js";
import { dayAt } from "../time.js";
import { batchCount, latestBatch } from "./batches.js";
import {
	checkReasonGiven,
	checkTakesComponents,
	findUse,
	undoUse,
	withUseChanged,
} from "./corrections.js";
import { approvalsFor, scaleDoubts, scaleNamed } from "./guards.js";
import { isAfterFinish } from "./lifecycle.js";
import { withEntry } from "./order.js";
import { lineIdOf, takesProduct } from "./recipe.js";
import { lineProgress, nextComponent } from "./targets.js";
import { movementsOf, planUse } from "./uses.js";

export const needsProduct = ({ components }, productId) =>
	components.length === 0 || components.some((line) => takesProduct(line, productId));

/** Of a product's stages, the first that is not done. It stands in for another only if it has none. */
export function lineFor(order, productId, productOf, batch) {
	const own = order.components.filter((line) => line.productId === productId);
	const lines =
		own.length > 0 ? own : order.components.filter((line) => takesProduct(line, productId));
	const isShort = (line) =>
		lineProgress(order, lineIdOf(line), productOf, batch).standing === "under";
	return lines.length > 1 ? (lines.find(isShort) ?? lines.at(-1)) : lines[0];
}

/** A body that names no batch goes into the latest one, until all of that is weighed. */
function batchFor(order, batch, productOf, { approved }) {
	if (batch > batchCount(order) && !approved) {
		throw componentRefusals.noSuchBatch({ batch, count: batchCount(order) });
	}
	if (!order.batchQty) return null;
	const latest = latestBatch(order);
	return batch ?? nextComponent(order, productOf, latest)?.batch ?? latest;
}

/** The facts and the order as if a use had not been made. Gives them with `undoUse`'s results. */
export function withoutUse(facts, order, useId, body, actor) {
	const undone = undoUse(facts, order, useId, body, actor);
	if (undone.use.returnOf || undone.use.referred) throw componentRefusals.notCorrectable();
	const draft = draftOf(facts);
	putMovements(draft, undone.movements);
	return { ...undone, facts: draft };
}

/** A bin that was empty after the mistake held just that much, whatever has been put in since. */
function heldWhenEmptied(replaced, body) {
	if (!replaced?.writeOffs || placeKey(replaced) !== placeKey(body)) return body.seenQty;
	return plus(replaced.qtyBase, total(replaced.writeOffs));
}

/**
 * Works out a deduction, and refuses neither for a shortfall nor for want of approval. Gives the
 * `order` that it would go on, its `use`, its line's `progress` with it, the `approvals` that it
 * needs, the `shortfall()` refusal if any, and the `replaced` use with its `reversals`.
 */
export function judgeDeduction(givenFacts, givenOrder, body, actor) {
	const undone = body.replaces && withoutUse(givenFacts, givenOrder, body.replaces, body, actor);
	const { facts, order, use: replaced } = undone || { facts: givenFacts, order: givenOrder };
	const productOf = productsIn(facts);
	const product = productOf(body.productId);
	const batch = batchFor(order, body.batch ?? replaced?.batch, productOf, actor);
	const sameLineId = replaced?.productId === product.id && (replaced.lineId ?? product.id);
	const named = order.components.find((line) => lineIdOf(line) === (body.lineId ?? sameLineId));
	const line = named ?? lineFor(order, product.id, productOf, batch);
	const lineId = line ? lineIdOf(line) : product.id;

	// A correction stands at the moment of the mistake, and an addition to a finished order at its end.
	const isLate = isAfterFinish(order, actor);
	const takenAt = replaced
		? (replaced.takenAt ?? replaced.at)
		: isLate && !actor.approved && order.statusAt;
	const at = takenAt || actor.at;
	const seenQty = heldWhenEmptied(replaced, body);
	const planned = planUse(facts, order, { ...body, lineId, batch, seenQty }, { ...actor, at });
	const withUse = { ...order, uses: [...order.uses, planned.use] };
	const progress = lineProgress(withUse, lineId, productOf, batch);
	const scale = scaleNamed(facts, planned.use.scaleId);
	const today = scale && dayAt(actor.at, actor.timeZone);
	const { target } = progress;
	const doubts = scaleDoubts(scale, planned.use, {
		today,
		target,
		product: productOf(progress.productId),
	});

	const use = {
		...planned.use,
		...(doubts.length > 0 && { scaleDoubts: doubts }),
		...(replaced && { replaces: replaced.id }),
		...(takenAt && { takenAt }),
		...(isLate && { late: true }),
		...(body.reason && { reason: body.reason }),
	};
	const approvals = approvalsFor(order, use, progress, { product, isKeyed: body.qty != null });
	const reversals = undone?.movements ?? [];
	// A count since then found the bin without this material, so today's balance says nothing of it.
	const isCountedSince = takenAt && lineAt(facts, use).observedAt > takenAt;
	const shortfall = isCountedSince ? null : planned.shortfall;
	return { order, use, progress, approvals, shortfall, replaced, reversals };
}

/** A supervisor approves by booking the refused action, or by taking it themselves. */
export function approverOf({ approved, sentBy, userId, roles }) {
	if (approved) return sentBy ?? userId;
	return !sentBy && hasRole(roles, "supervisor") ? userId : null;
}

function refusalFor({ approvals, progress, use }, facts, actor) {
	if (approvals.length === 0 || actor.approved) return null;
	const product = facts.products.get(use.productId);
	const isUnlisted = approvals.includes("unlisted");
	// A wrong material is no matter for a supervisor until someone says why it is meant.
	if (isUnlisted && !use.reason) throw orderRefusals.notAComponent(product);
	if (approverOf(actor)) return null;
	if (isUnlisted) return componentRefusals.substituteNeedsApproval({ product, reason: use.reason });
	if (approvals.every((name) => name === "typed"))
		return componentRefusals.typedNeedsApproval(product);
	const { productId, used, target } = progress;
	return componentRefusals.deviationNeedsApproval({
		product: facts.products.get(productId),
		used,
		target,
	});
}

/** The entry that tells colleagues what is already in the mix, while it waits for a supervisor. */
function referredUse({ qtyBase, weightKg, draws, writeOffs, ...use }) {
	return { ...use, qtyBase: 0, weightKg: null, referred: { qtyBase, weightKg } };
}

/**
 * Gives the `order` and the `movements`. With `body.refer`, what would be refused for a shortfall or
 * for want of approval goes on the order unbooked, and that refusal is given as `referral`.
 */
export function deductComponent(facts, before, body, actor) {
	checkTakesComponents(before, actor);
	checkReasonGiven(before, body, actor);
	const waiting = actor.entryId && findUse(before, actor.entryId);
	if (waiting && !(waiting.referred && actor.approved)) throw generalRefusals.idTaken();
	if (waiting?.reversed) throw orderRefusals.alreadyUndone(null, { moot: true });
	const others = waiting ? withUseChanged(before, { ...waiting, reversed: true }) : before;
	const judged = judgeDeduction(facts, others, body, actor);
	const { approvals, shortfall, replaced, reversals } = judged;

	const refusal = refusalFor(judged, facts, actor);
	const referral = body.refer && !actor.approved && (refusal ?? shortfall?.());
	if (referral)
		return { order: withEntry(before, "uses", referredUse(judged.use), actor), referral };
	if (refusal) throw refusal;

	const approvedFor = [...approvals, ...(shortfall && actor.approved ? ["shortfall"] : [])];
	const isApproved = approvedFor.length > 0 || judged.use.expired || actor.approved;
	const approval = isApproved && { approvedBy: actor.sentBy ?? actor.userId, approvedFor };
	const use = { ...judged.use, ...approval };
	const order = waiting
		? withUseChanged(judged.order, { userId: waiting.userId, at: waiting.at, ...use })
		: withEntry(judged.order, "uses", use, actor);
	const product = facts.products.get(use.productId);
	const dating =
		use.takenAt &&
		(replaced ? { datedLike: replaced.id } : { datedLike: use.id, moment: before.statusMoment });
	const movements = movementsOf(order, findUse(order, use.id), product).map((movement) => ({
		...movement,
		...dating,
		shortfall,
	}));
	return { order, movements: [...reversals, ...movements] };
}
