// How long an order's output keeps.
import { sameText } from "../text.js";
import { addDays, dayAt } from "../time.js";
import { inEffect } from "./order.js";
import { earlierExpiry } from "./uses.js";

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
	return earlierExpiry(expiry ?? ofLot ?? usual, ofLot, ofComponents);
}
