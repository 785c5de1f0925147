// Stock lines: which one a request means, and whether it may be drawn from.
import { LIMITS } from "../limits.js";
import { stockRefusals } from "../refusals/stock.js";
import { hasRole } from "../roles.js";
import { fold, LABEL_TEXT, sameText } from "../text.js";
import { dayAt } from "../time.js";
import { checkNotHeld } from "./holds.js";

/** Where stock lies: in a container, or else loose at a location. */
export const holderKey = ({ containerId, locationId }) =>
	containerId ? `c${containerId}` : `l${locationId}`;

/** One product, lot and serial in one place. A device can work it out for a line it creates. */
export const placeKey = (place) =>
	`${place.productId};${holderKey(place)};${fold(place.lot)};${fold(place.serial)}`;

export const lotKey = ({ productId, lot }) => `${productId};${fold(lot)}`;

/** Just the fields that name a stock line. The container wins over the location. */
export function placeOf({ productId, locationId, containerId, lot, serial }) {
	if (!containerId && !locationId) throw stockRefusals.placeMissing();
	return {
		productId,
		locationId: containerId ? null : locationId,
		containerId: containerId ?? null,
		lot: lot || null,
		serial: serial || null,
	};
}

const fitsLabel = (text) => !text || (text.length <= LIMITS.name && LABEL_TEXT.test(text));

export function checkTracking(product, { lot, serial }, qtyBase) {
	const bySerial = product.tracking === "serial";
	if (product.tracking === "batch" && !lot) throw stockRefusals.lotNeeded(product);
	if (product.tracking === "none" && lot) throw stockRefusals.lotNotTracked(product);
	if (bySerial && !serial) throw stockRefusals.serialNeeded(product);
	if (!bySerial && serial) throw stockRefusals.serialNotTracked(product);
	if (![lot, serial].every(fitsLabel)) throw stockRefusals.unfitForLabel();
	if (bySerial && qtyBase !== 0 && qtyBase !== 1) throw stockRefusals.serialQuantity();
}

/** In an order that device and server agree on. */
export const matchingLines = (lines, { productId, lot, serial }) =>
	lines
		.filter(
			(line) =>
				line.productId === productId &&
				(!lot || sameText(line.lot, lot)) &&
				(!serial || sameText(line.serial, serial)),
		)
		.sort((a, b) => (placeKey(a) < placeKey(b) ? -1 : 1));

/**
 * The line that `wanted` means among the non-empty `lines` of its place, nested packages included.
 * A lot or serial may be left out where only one matches. With no match, the line is an empty one.
 */
export function chooseLine(product, lines, wanted) {
	const place = placeOf(wanted);
	const matches = matchingLines(lines, place);
	if (matches.length === 0) return { ...place, expiry: null, qtyBase: 0 };
	if (matches.some((line) => !sameText(line.serial, matches[0].serial))) {
		throw stockRefusals.serialNeeded(product);
	}
	const lots = [...new Set(matches.map((line) => line.lot))];
	if (lots.length > 1) throw stockRefusals.lotAmbiguous({ product, lots: lots.sort() });
	return matches.find((line) => holderKey(line) === holderKey(place)) ?? matches[0];
}

/**
 * A serial that comes back is still of its lot, for holds and recalls. `lines` has those that hold it
 * or that it has left, oldest first.
 */
export function withLotOfSerial(place, lines) {
	if (!place.serial || place.lot) return place;
	const own = lines.filter(
		(line) => line.productId === place.productId && sameText(line.serial, place.serial),
	);
	const last = own.find(({ qtyBase }) => qtyBase > 0) ?? own.findLast(({ lot }) => lot);
	return { ...place, lot: last?.lot ?? null };
}

/** A shortfall is the user's mistake, unless the balance that they saw covered the quantity. */
export function shortfallRefusal(product, line, wanted, seenQty) {
	const refusal = seenQty >= wanted ? stockRefusals.stockChanged : stockRefusals.shortfall;
	return refusal({ product, line, wanted });
}

/** A lot is good through its expiry day, on the company's calendar. */
export const isExpiredOn = ({ expiry }, day) => Boolean(expiry) && expiry < day;

export const isExpired = (line, at, timeZone) =>
	Boolean(line.expiry) && isExpiredOn(line, dayAt(at, timeZone));

export const isSuggestable = (line, { at, timeZone }) =>
	!line.hold && !isExpired(line, at, timeZone);

/** Every use and every pick of a stock line goes through this. */
export function checkUsable(line, actor) {
	const { at, timeZone, roles } = actor;
	checkNotHeld(line, actor);
	if (isExpired(line, at, timeZone) && !hasRole(roles, "supervisor")) {
		throw stockRefusals.lotExpired(line);
	}
}
