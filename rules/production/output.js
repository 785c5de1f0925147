// What an order has produced. Output is first recorded, and enters stock when it is stored.
//
// An entry is `{id, qtyBase, storedQty, weightKg}`: what it adds to the order's `producedQty` and to
// its `storedQty`. Either can be 0 or negative. It may add:
// - its weighing, and `keyed` where its quantity was entered beside that;
// - `totalQty` if it set the total, with the `reason` of a supervisor's correction;
// - where it was stored: `locationId` or `containerId`, `lot`, `expiry` and `serials`;
// - `askedExpiry`, stated or null, where its `expiry` is that of the lot's earlier pallets;
// - `takesBack`, the id of the stored entry that its negative `storedQty` comes out of;
// - `productId`, for a by-product, which counts toward neither total.
import { need } from "../facts/view.js";
import { checkAboveZero, checkLargest, minus, plus, toBaseQty } from "../quantities.js";
import { orderRefusals } from "../refusals/orders.js";
import { qtyFromWeight, weighingOf } from "../weights.js";
import { followComponentExpiry } from "./expiry.js";
import { isAfterFinish } from "./lifecycle.js";
import { inEffect, isFinished, isUnderWay, productIdOf, unstoredQty } from "./order.js";
import { returnAssumed, takeAsPlanned } from "./plannedUse.js";
import {
	outputMovements,
	planStorage,
	storedEntries,
	takeBackExcess,
	undoEntry,
	withOutput,
} from "./storing.js";
import { judgedKgPerUnit } from "./targets.js";
import { addedByWeight, isRoundingOf } from "./uses.js";

export const productMadeBy = (facts, order) => need(facts.products, order.productId, "Product");

/** Output from after the order was finished waits for a supervisor. */
export function checkTakesOutput(order, actor) {
	if (actor.approved || isUnderWay(order)) return;
	if (!isFinished(order)) throw orderRefusals.startFirst();
	if (isAfterFinish(order, actor)) throw orderRefusals.outputTooLate(order.status);
}

/** Gives `{order, movements, referred}` after each of the `changes(order)` in turn. */
export function inTurn(order, ...changes) {
	const all = { order, movements: [], referred: [] };
	for (const change of changes) {
		const { order: next, movements = [], referred = [] } = change(all.order);
		all.order = next;
		all.movements = all.movements.concat(movements);
		all.referred = all.referred.concat(referred);
	}
	return all;
}

/**
 * The entry that sets the total. If a colleague has changed that since the worker saw it, either the
 * worker's difference or their total can be meant, and `actor.reading` has to say which.
 */
export function entryForTotal(order, product, { producedQty, unitCode, seenQty }, { reading }) {
	const typedQty = producedQty == null ? null : toBaseQty(product, producedQty, unitCode);
	const seen = seenQty ?? order.producedQty;
	const wanted = typedQty ?? seen;
	if (seen !== order.producedQty && reading !== "add" && reading !== "replace") {
		throw orderRefusals.producedChanged({ product, producedQty: order.producedQty, seen, wanted });
	}
	const qtyBase = minus(wanted, reading === "add" ? seen : order.producedQty);
	return qtyBase === 0 ? { qtyBase } : { qtyBase, totalQty: plus(order.producedQty, qtyBase) };
}

/** As with components, a weighing books the rounded running total, so that it may add 0. */
function weighedQty(order, product, perUnit, { weightKg }) {
	const weighed = inEffect(order.outputs).filter(
		(entry) => entry.weightKg && !entry.keyed && productIdOf(order, entry) === product.id,
	);
	const earlier = isRoundingOf(weighed, perUnit) ? weighed : [];
	return Math.max(0, addedByWeight(earlier, weightKg, perUnit));
}

function entryForAddition(order, product, body, weighing) {
	const perUnit = body.addQty == null && judgedKgPerUnit(product);
	if (perUnit) return { qtyBase: weighedQty(order, product, perUnit, weighing), ...weighing };
	const keyed = weighing && body.addQty != null && { keyed: true };
	const qty =
		body.addQty == null
			? qtyFromWeight(product, weighing.weightKg)
			: toBaseQty(product, body.addQty, body.unitCode);
	if (qty === null && body.store) throw orderRefusals.storeNeedsQuantity(product);
	// A weight that the product's unit cannot express is kept for the yield, and adds nothing.
	return { qtyBase: qty === null ? 0 : checkAboveZero(qty), ...weighing, ...keyed };
}

function checkTotal(order, product, { approved }) {
	if (order.producedQty < 0) throw orderRefusals.producedBelowZero();
	if (unstoredQty(order) >= 0 || approved || isFinished(order)) return;
	throw orderRefusals.belowStored({ product, storedQty: order.storedQty });
}

/**
 * Books one entry, and stores `storeQty` with it, or all that is left with "all". A finished order
 * always has all of its output in stock. Automatic lines follow.
 */
export function bookOutput(facts, before, { entry, storeQty = 0, hasFallen }, body, actor) {
	const product = productMadeBy(facts, before);
	const changed = { ...before, producedQty: checkLargest(plus(before.producedQty, entry.qtyBase)) };
	checkTotal(changed, product, actor);
	const storesAll = storeQty === "all" || isFinished(before);
	const qty = storesAll ? Math.max(0, unstoredQty(changed)) : storeQty;

	function addEntry(order) {
		const storage = planStorage(facts, order, product, qty, body, actor);
		if (entry.qtyBase === 0 && !entry.weightKg && !storage) return { order };
		const next = withOutput(order, { ...entry, ...storage }, actor);
		return { order: next, movements: outputMovements(next, next.outputs.at(-1), product) };
	}
	const falls = hasFallen || entry.qtyBase < 0;
	// A correction takes only what it adds, since the components may have been corrected too.
	const settledQty = body.reason ? before.producedQty : null;
	// Material comes first, since the expiry can depend on it.
	return inTurn(
		changed,
		(order) => (falls ? returnAssumed(facts, order, body, actor) : { order }),
		(order) =>
			storesAll || qty > 0
				? takeAsPlanned(facts, order, { ...body, settledQty }, actor)
				: { order },
		addEntry,
		(order) => takeBackExcess(facts, order, product, body, actor),
		(order) => followComponentExpiry(facts, order),
	);
}

function storeByProduct(facts, before, body, weighing, actor) {
	const product = need(facts.products, body.productId, "Product");
	const listed = productMadeBy(facts, before).recipe?.byProducts ?? [];
	if (!actor.approved && !listed.some(({ productId }) => productId === product.id)) {
		throw orderRefusals.notAByProduct(product);
	}
	if (body.addQty == null && !weighing) throw orderRefusals.storeNeedsQuantity(product);
	const entry = entryForAddition(before, product, { ...body, store: true }, weighing);
	const storage = planStorage(facts, before, product, entry.qtyBase, body, actor);
	const order = withOutput(before, { productId: product.id, ...entry, ...storage }, actor);
	return { order, movements: outputMovements(order, order.outputs.at(-1), product) };
}

/** How much of what is recorded goes into stock: all of it, unless the worker said how much. */
function recordedToStore(order, product, body, { approved }) {
	const { storeQty, unitCode } = body;
	const left = unstoredQty(order);
	if (left <= 0) {
		// A colleague stored it first. If that was somewhere else, a supervisor has to hear of it.
		const holderId = body.containerId ?? body.outputLocationId;
		const isThere = (one) => !holderId || (one.containerId ?? one.locationId) === holderId;
		const moot = Boolean(approved) || storedEntries(order).some(isThere);
		throw orderRefusals.nothingToStore(null, { moot });
	}
	if (storeQty == null) return left;
	const qty = checkAboveZero(toBaseQty(product, storeQty, unitCode));
	if (qty > left && !approved) throw orderRefusals.moreThanRecorded({ product, qty: left });
	return Math.min(qty, left);
}

const STORAGE_FIELDS = ["containerId", "lot", "expiry", "serials", "storeQty"];

/** Sets `producedQty`, adds `addQty` or a weight, stores, or names the order's location. */
export function recordOutput(facts, before, body, actor) {
	const weighing = weighingOf(body);
	const adds = body.addQty != null || weighing !== null;
	const sets = body.producedQty != null;
	const isByProduct = Boolean(body.productId) && body.productId !== before.productId;
	const stores = body.store || isByProduct;
	const unused = !stores && STORAGE_FIELDS.find((name) => body[name] && body[name].length !== 0);
	if (unused) throw orderRefusals.onlyWhenStoring(unused);
	if (adds && sets) throw orderRefusals.outputTwice();
	if (!adds && !sets && !stores && !body.outputLocationId) throw orderRefusals.outputMissing();
	const product = productMadeBy(facts, before);
	const onlyStores = stores && !adds && !sets && !isByProduct;
	const recordedQty = onlyStores && recordedToStore(before, product, body, actor);
	checkTakesOutput(before, actor);
	if (isByProduct) return storeByProduct(facts, before, body, weighing, actor);

	// One pallet's place is not the order's, and a finished order's stock stays where it is.
	const isPlaced = body.outputLocationId && !stores && !isFinished(before);
	const order = isPlaced ? { ...before, outputLocationId: body.outputLocationId } : before;
	const entry = adds
		? entryForAddition(order, product, body, weighing)
		: entryForTotal(order, product, sets ? body : {}, actor);
	const storeQty = stores ? recordedQty || (adds ? entry.qtyBase : "all") : 0;
	return bookOutput(facts, order, { entry, storeQty }, body, actor);
}

/** After an undo or scrap, stock and automatic lines follow the order's totals. */
export const followTotals = (facts, order, hasFallen, actor) =>
	bookOutput(facts, order, { entry: { qtyBase: 0 }, hasFallen }, {}, actor);

/** An undo has no id of its own for the entries that follow from it. */
export const asUndoOf = (entryId, actor) => ({ ...actor, entryId: `${entryId}-undo` });

export function undoOutput(facts, before, entryId, actor) {
	checkTakesOutput(before, actor);
	return inTurn(
		before,
		(order) => undoEntry(facts, order, entryId, actor),
		(order) => followTotals(facts, order, true, asUndoOf(entryId, actor)),
	);
}

/** A supervisor's new total for a finished order. Unless it names a location, more goes where the last went. */
export function correctOutput(facts, order, body, actor) {
	// The Complete that its device showed may have been overtaken.
	if (!isFinished(order) && !actor.approved) throw orderRefusals.correctUnfinished();
	const entry = entryForTotal(order, productMadeBy(facts, order), body, actor);
	if (entry.qtyBase === 0 && unstoredQty(order) === 0) {
		throw orderRefusals.nothingToCorrect(null, { moot: true });
	}
	const last = storedEntries(order).at(-1);
	const place = body.outputLocationId
		? { movedTo: body.outputLocationId }
		: { outputLocationId: last?.locationId, containerId: last?.containerId };
	const noted = { ...entry, totalQty: entry.totalQty ?? order.producedQty, reason: body.reason };
	const outcome = bookOutput(facts, order, { entry: noted }, { ...body, ...place }, actor);
	// The goods were there all along, so a count that has found them since must not get them twice.
	const dating = { at: last?.at ?? order.statusAt, datedLike: last?.id ?? actor.entryId };
	const movements = outcome.movements.map((movement) => ({
		...movement,
		...(!movement.datedLike && dating),
		note: body.reason,
	}));
	return { ...outcome, movements };
}
