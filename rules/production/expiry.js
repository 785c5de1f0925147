// How long an order's output keeps.
import { total } from "../quantities.js";
import { placeOf } from "../stock/lines.js";
import { sameText } from "../text.js";
import { addDays, dayAt, earliest } from "../time.js";
import { inEffect } from "./order.js";

/** The use whose lot expires first, if any has an expiry. */
export function firstToExpire(order) {
	const dated = inEffect(order.uses).filter(({ expiry }) => expiry);
	return dated.reduce((first, use) => (use.expiry < first.expiry ? use : first), dated[0]);
}

/**
 * The stated `expiry`, or else today plus the shelf life. It is never later than that of the lot's
 * earlier pallets, nor than a component's if the product takes its expiry from those.
 */
export function outputExpiry(order, product, { lot, expiry }, { at, timeZone }) {
	if (product.tracking === "none") return null;
	const joinsLot = product.id === order.productId && sameText(lot, order.lot);
	const ofLot = joinsLot ? order.expiry : null;
	const { shelfLifeDays, expiryFromComponents } = product;
	const usual = shelfLifeDays == null ? null : addDays(dayAt(at, timeZone), shelfLifeDays);
	const ofComponents = expiryFromComponents ? firstToExpire(order)?.expiry : null;
	return earliest(expiry ?? ofLot ?? usual, ofLot, ofComponents);
}

const productIdOf = (order, entry) => entry.productId ?? order.productId;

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

/**
 * The movements that take an undone entry's expiry off its lot. A lot that holds more than the order
 * put in, or has been given another date since, keeps what it has.
 */
export function withoutExpiryOf(facts, before, entry, product) {
	if (!entry.expiry) return [];
	const isOfLot = (one) => productIdOf(before, one) === product.id && sameText(one.lot, entry.lot);
	const own = inEffect(before.outputs).filter(isOfLot);
	const lines = facts.stockLines.by("product", product.id).filter(isOfLot);
	const isShared = total(lines) > total(own, ({ storedQty }) => storedQty);
	if (isShared || lines.some(({ expiry }) => expiry !== entry.expiry)) return [];
	const expiry = earliest(...own.filter((one) => one !== entry).map((one) => one.expiry));
	if (expiry === entry.expiry) return [];
	return [redating(product, entry, { expiry, setsExpiry: true, clearsExpiry: !expiry })];
}
