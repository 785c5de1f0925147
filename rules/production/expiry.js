// How long an order's output keeps.
import { total } from "../quantities.js";
import { placeOf } from "../stock/lines.js";
import { sameText } from "../text.js";
import { addDays, dayAt, earliest } from "../time.js";
import { inEffect, productIdOf } from "./order.js";

/** The use whose lot expires first, if any has an expiry. */
export function firstToExpire(order) {
	const dated = inEffect(order.uses).filter(({ expiry }) => expiry);
	return dated.reduce((first, use) => (use.expiry < first.expiry ? use : first), dated[0]);
}

const expiryOfLot = (order, product, lot) =>
	product.id === order.productId && sameText(lot, order.lot) ? order.expiry : null;

/**
 * The stated `expiry`, or else today plus the shelf life. It is never later than that of the lot's
 * earlier pallets, nor than a component's if the product takes its expiry from those.
 */
export function outputExpiry(order, product, { lot, expiry }, { at, timeZone }) {
	if (product.tracking === "none") return null;
	const ofLot = expiryOfLot(order, product, lot);
	const { shelfLifeDays, expiryFromComponents } = product;
	const usual = shelfLifeDays == null ? null : addDays(dayAt(at, timeZone), shelfLifeDays);
	const ofComponents = expiryFromComponents ? firstToExpire(order)?.expiry : null;
	return earliest(expiry ?? ofLot ?? usual, ofLot, ofComponents);
}

/** An entry that took its lot's date keeps what it asked for, in case that date is undone. */
export function expiryFields(order, product, { lot, expiry: asked }, actor) {
	const expiry = outputExpiry(order, product, { lot, expiry: asked }, actor);
	const isTheLots = expiry && expiry !== asked && expiry === expiryOfLot(order, product, lot);
	return { expiry, ...(isTheLots && { askedExpiry: asked ?? null }) };
}

/** A movement of nothing, which tells the books the expiry of a stored entry's lot. */
const redating = (product, entry, stated) => ({
	type: "adjust",
	product,
	qtyBase: 0,
	to: placeOf({ ...entry, productId: product.id, serial: entry.serials?.[0] }),
	...stated,
});

/** The stored entries whose product takes its expiry from the components. */
export const componentDatedEntries = (facts, order) =>
	inEffect(order.outputs).filter(
		(entry) =>
			entry.storedQty > 0 &&
			entry.lot &&
			facts.products.get(productIdOf(order, entry))?.expiryFromComponents,
	);

/** A component that is booked after the output was stored still limits how long that keeps. */
export function followComponentExpiry(facts, before) {
	const expiry = firstToExpire(before)?.expiry;
	const tooLate = componentDatedEntries(facts, before).filter(
		(entry) => expiry && !(entry.expiry <= expiry),
	);
	if (tooLate.length === 0) return { order: before };
	const changed = new Set(tooLate);
	const outputs = before.outputs.map((entry) =>
		changed.has(entry) ? { ...entry, expiry } : entry,
	);
	const isOwn = tooLate.some(({ productId }) => !productId);
	return {
		order: { ...before, outputs, ...(isOwn && { expiry: earliest(before.expiry, expiry) }) },
		movements: tooLate.map((entry) =>
			redating(facts.products.get(productIdOf(before, entry)), entry, { expiry }),
		),
	};
}

/** Each of a lot's entries with the expiry that it would have got, had there been no others. */
function datedAfresh(order, product, entries, { timeZone }) {
	let expiry = null;
	return entries.map((entry) => {
		const { lot, askedExpiry, at } = entry;
		const asked = { lot, expiry: askedExpiry };
		const own =
			askedExpiry === undefined
				? entry.expiry
				: outputExpiry({ ...order, lot, expiry }, product, asked, { at, timeZone });
		expiry = earliest(expiry, own);
		return own === entry.expiry ? entry : { ...entry, expiry: own };
	});
}

/**
 * Takes an `undone` entry's expiry off its lot, and off the later pallets that took it over. A lot that
 * holds more than the order put in, or has been given another date since, keeps what it has.
 */
export function withoutExpiryOf(facts, order, undone, product, actor) {
	const isOfLot = (one) => productIdOf(order, one) === product.id && sameText(one.lot, undone.lot);
	const own = inEffect(order.outputs).filter(isOfLot);
	const lines = facts.stockLines.by("product", product.id).filter(isOfLot);
	const isShared = total(lines) > total(own, ({ storedQty }) => storedQty);
	const isRedated = lines.some(({ expiry }) => expiry !== undone.expiry);
	if (!undone.expiry || isShared || isRedated) return { order, movements: [] };

	const others = own.filter((one) => one !== undone);
	const dated = datedAfresh(order, product, others, actor);
	const changed = new Map(others.map((one, index) => [one, dated[index]]));
	const expiry = earliest(...dated.map((one) => one.expiry));
	const stated = { expiry, setsExpiry: true, clearsExpiry: !expiry };
	return {
		order: { ...order, outputs: order.outputs.map((one) => changed.get(one) ?? one) },
		movements: expiry === undone.expiry ? [] : [redating(product, undone, stated)],
	};
}
