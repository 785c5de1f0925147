// Putting an order's output into stock, and taking it back out. output.js says what an entry holds.
import { lineAt, linesAtLocation, linesOfSerial, locationIdOf } from "../facts/stock.js";
import { need } from "../facts/view.js";
import { minus, plus, total } from "../quantities.js";
import { generalRefusals } from "../refusals/general.js";
import { orderRefusals } from "../refusals/orders.js";
import { stockRefusals } from "../refusals/stock.js";
import { spreadOver } from "../stock/draws.js";
import { holderKey, placeKey, placeOf } from "../stock/lines.js";
import { ascending, fold, sameText } from "../text.js";
import { expiryFields, withoutExpiryOf } from "./expiry.js";
import {
	inEffect,
	isFinished,
	productIdOf,
	reverseEntry,
	unstoredQty,
	withEntry,
} from "./order.js";

/** The entries that put the order's own product into stock, oldest first. */
export const storedEntries = (order) =>
	inEffect(order.outputs).filter(({ storedQty, productId }) => storedQty > 0 && !productId);

/** The order's location, or else its work center's. */
export const usualLocationId = (facts, order) =>
	order.outputLocationId ?? facts.workCenters.get(order.workCenterId)?.outputLocationId ?? null;

function holderFor(facts, order, { containerId, outputLocationId }) {
	if (containerId) {
		return { locationId: null, containerId: need(facts.containers, containerId, "Container").id };
	}
	const locationId = outputLocationId ?? usualLocationId(facts, order);
	if (locationId) return { locationId, containerId: null };
	const last = isFinished(order) && storedEntries(order).at(-1);
	if (!last) throw orderRefusals.outputLocationMissing();
	return { locationId: last.locationId, containerId: last.containerId };
}

export function checkSerialsAreNew(facts, productId, serials) {
	if (new Set(serials.map(fold)).size < serials.length) {
		throw generalRefusals.listedTwice("A serial");
	}
	const twice = serials.find((serial) => linesOfSerial(facts, { productId, serial }).length > 0);
	if (twice) throw stockRefusals.serialInStock(twice);
}

/** A supervisor books the units that have their serials. The others wait for a correction. */
function storableQty(product, qty, serials, { approved }) {
	if (product.tracking !== "serial") {
		if (serials.length > 0) throw stockRefusals.serialNotTracked(product);
		return qty;
	}
	if (serials.length === qty || (approved && serials.length < qty)) return serials.length;
	throw orderRefusals.serialsMismatch({ producedQty: qty, given: serials.length });
}

/** Late output joins the lot that the order was finished with. */
export function outputLot(order, product, lot) {
	if (product.tracking === "none") return null;
	return lot || (isFinished(order) && product.id === order.productId && order.lot) || order.number;
}

/** The fields of an entry that stores `qty`, or null when there is nothing to store. */
export function planStorage(facts, order, product, qty, body, actor) {
	const isOwn = product.id === order.productId;
	// The serials of a lower total name the units that go.
	if (isOwn && unstoredQty(order) < 0) return null;
	const serials = body.serials ?? [];
	const storedQty = storableQty(product, qty, serials, actor);
	if (storedQty === 0) return null;
	if (body.expiry && product.tracking === "none") throw stockRefusals.expiryNeedsLot(product);
	checkSerialsAreNew(facts, product.id, serials);
	const lot = outputLot(order, product, body.lot);
	const dating = expiryFields(order, product, { lot, expiry: body.expiry }, actor);
	const holder = holderFor(facts, order, body);
	return { storedQty, ...holder, lot, ...dating, ...(serials.length > 0 && { serials }) };
}

/** The order's stored quantity and serials, with an entry counted in (1) or out again (-1). */
function counting(order, { productId, storedQty, serials = [] }, sign) {
	if (productId || storedQty === 0) return order;
	const named = new Set(serials.map(fold));
	const others = order.serials.filter((serial) => !named.has(fold(serial)));
	return {
		...order,
		storedQty: plus(order.storedQty, sign * storedQty),
		serials: sign * storedQty > 0 ? [...others, ...serials] : others,
	};
}

/** The order with one more entry. Its `lot` and `expiry` are those of the last that was stored. */
export function withOutput(order, fields, actor) {
	const entry = { id: actor.entryId, qtyBase: 0, storedQty: 0, weightKg: null, ...fields };
	const { lot, expiry } = entry.storedQty > 0 && !entry.productId ? entry : order;
	const next = { ...counting(order, entry, 1), lot, expiry };
	return withEntry(next, "outputs", { ...entry, reversed: false }, actor);
}

/** One movement, or one a serial. */
export function outputMovements(order, entry, product, sign = 1) {
	if (entry.storedQty === 0) return [];
	const qtyBase = sign * entry.storedQty;
	return (entry.serials ?? [null]).map((serial) => ({
		type: "produce",
		product,
		qtyBase: serial ? Math.sign(qtyBase) : qtyBase,
		expiry: qtyBase > 0 ? entry.expiry : null,
		to: placeOf({ ...entry, productId: product.id, serial }),
		ref: order.id,
		orderId: order.id,
		entryId: entry.id,
	}));
}

/** The goods were never there, so their reversal is dated like the mistake. */
const datedLike = ({ id, at }, movements) =>
	movements.map((movement) => ({ ...movement, at, datedLike: id }));

const takenBackFrom = (order, entry) =>
	inEffect(order.outputs).filter(({ takesBack }) => takesBack === entry.id);

/** A stored entry without what a lower total has taken back from it. */
export function stillStored(order, entry) {
	const backs = takenBackFrom(order, entry);
	const gone = new Set(backs.flatMap(({ serials = [] }) => serials.map(fold)));
	return {
		...entry,
		storedQty: total([entry, ...backs], ({ storedQty }) => storedQty),
		serials: entry.serials?.filter((serial) => !gone.has(fold(serial))),
	};
}

/** The order's lot and expiry are those of the last entry that is still stored. */
function withLastLot(order) {
	const last = storedEntries(order).at(-1);
	if (!last && isFinished(order)) return order;
	return { ...order, lot: last?.lot ?? null, expiry: last?.expiry ?? null };
}

/** Undoes an entry, with whatever was taken back from it. Gives the `order` and the `movements`. */
export function undoEntry(facts, before, entryId, actor) {
	const { entry } = reverseEntry(before, "outputs", entryId, actor);
	const product = need(facts.products, productIdOf(before, entry), "Product");
	const redated = withoutExpiryOf(facts, before, entry, product, actor);
	const backs = takenBackFrom(before, entry);
	const undone = [...backs, entry];
	let { order } = redated;
	for (const one of undone) {
		order = counting(reverseEntry(order, "outputs", one.id, actor).order, one, -1);
	}
	const producedQty = minus(order.producedQty, entry.productId ? 0 : entry.qtyBase);
	const movements = undone.flatMap((one) => outputMovements(order, one, product, -1));
	movements.push(...redated.movements);
	return { order: withLastLot({ ...order, producedQty }), movements: datedLike(entry, movements) };
}

/** The locations that hold the order's lots, once less than it stored is left where it put them. */
export function locationsMovedTo(facts, order) {
	const entries = storedEntries(order);
	const lines = facts.stockLines
		.by("product", order.productId)
		.filter(({ lot }) => entries.some((entry) => fold(entry.lot) === fold(lot)));
	const holders = new Set(entries.map(holderKey));
	if (total(lines.filter((line) => holders.has(holderKey(line)))) >= order.storedQty) return [];
	const ids = new Set(lines.map((line) => locationIdOf(facts, line)));
	return [...ids].flatMap((id) => facts.locations.get(id) ?? []);
}

/** The stored entries, newest first. With `movedTo`, each has the place where its lot lies there. */
function entriesToTakeFrom(facts, order, movedTo) {
	const entries = storedEntries(order).reverse();
	if (!movedTo) return entries;
	const lines = linesAtLocation(facts, movedTo)
		.filter(({ productId }) => productId === order.productId)
		.sort((a, b) => b.qtyBase - a.qtyBase || ascending(placeKey(a), placeKey(b)));
	return entries.map((entry) => {
		const containerId = lines.find(({ lot }) => fold(lot) === fold(entry.lot))?.containerId ?? null;
		return { ...entry, locationId: containerId ? null : movedTo, containerId };
	});
}

/** Newest first, and from the stock that is still there if that is enough. */
function quantitiesToTakeBack(facts, order, entries, excessQty) {
	const stored = entries.map((entry) => ({
		entry,
		qtyBase: stillStored(order, entry).storedQty,
	}));
	const left = new Map();
	const stillThere = stored.map(({ entry, qtyBase }) => {
		const place = { ...entry, productId: order.productId };
		const balance = left.get(placeKey(place)) ?? lineAt(facts, place).qtyBase;
		left.set(placeKey(place), Math.max(0, minus(balance, qtyBase)));
		return { entry, qtyBase: Math.min(balance, qtyBase) };
	});
	const draws = spreadOver(total(stillThere) >= excessQty ? stillThere : stored, excessQty);
	return draws.map(({ line, qtyBase }) => ({ entry: line.entry, qtyBase }));
}

function serialsToTakeBack(order, entries, excessQty, given) {
	const named = new Set(given.map(fold));
	if (named.size !== excessQty) throw orderRefusals.serialsToTakeBack(excessQty);
	const stranger = given.find((serial) => !order.serials.some((own) => sameText(own, serial)));
	if (stranger) throw orderRefusals.serialNotMadeHere(stranger);
	// A serial that was taken back and stored again comes out of its last entry.
	return entries
		.map((entry) => ({ entry, serials: entry.serials.filter((one) => named.delete(fold(one))) }))
		.filter(({ serials }) => serials.length > 0)
		.map((part) => ({ ...part, qtyBase: part.serials.length }));
}

/** Takes what is stored beyond the produced quantity out of stock again. */
export function takeBackExcess(facts, before, product, body, actor) {
	const excessQty = -unstoredQty(before);
	if (excessQty <= 0) return { order: before };
	const entries = entriesToTakeFrom(facts, before, body.movedTo);
	const parts =
		product.tracking === "serial"
			? serialsToTakeBack(before, entries, excessQty, body.serials ?? [])
			: quantitiesToTakeBack(facts, before, entries, excessQty);
	let order = before;
	const movements = parts.flatMap(({ entry, qtyBase, serials }, index) => {
		const { locationId, containerId, lot } = entry;
		const id = `${actor.entryId}-back-${index}`;
		const back = { id, storedQty: -qtyBase, takesBack: entry.id, locationId, containerId, lot };
		order = withOutput(order, { ...back, ...(serials && { serials }) }, actor);
		return datedLike(entry, outputMovements(order, order.outputs.at(-1), product));
	});
	return { order, movements };
}
