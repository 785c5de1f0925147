// What a scan at a location offers for a routed line, and how a quantity is taken from that.
import { spreadOver } from "../stock/draws.js";
import { LIMITS } from "../limits.js";
import { LOT_ORDERS } from "../stock/lotChoice.js";
import { checkAboveZero, total } from "../quantities.js";
import { warehouseRefusals } from "../refusals/warehouse.js";
import { isExpired, shortfallRefusal } from "../stock/lines.js";
import { leftToPick } from "./order.js";
import { replacedBy } from "./picks.js";

const replaces = (line, stock) => replacedBy(stock, line) !== null;

/** The very stock line that the picker was sent to. */
export const isSuggested = (line, stock) =>
	!replaces(line, stock) && stock.containerId === line.containerId;

/** The line's product among `stock`: what was suggested first, and the rest by the lot `rule`. */
export const bestFirst = (line, stock, rule) =>
	stock
		.filter(({ productId }) => productId === line.productId)
		.sort(
			(a, b) =>
				isSuggested(line, b) - isSuggested(line, a) ||
				replaces(line, a) - replaces(line, b) ||
				LOT_ORDERS[rule](a, b),
		);

/** All of a container's matching content. Expired lots are offered only where it has no others. */
export function contentOffer(content, { at, timeZone }) {
	const good = content.filter((stock) => !isExpired(stock, at, timeZone));
	return (good.length > 0 ? good : content).slice(0, LIMITS.bulkRecords);
}

export const offeredQty = (line, offer) => Math.min(leftToPick(line), total(offer));

/** The parts of a pick of `qtyBase` from the offered stock lines at a location. */
export function partsOf({ product, line, offer, locationId }, qtyBase) {
	const left = leftToPick(line);
	if (checkAboveZero(qtyBase) > left) throw warehouseRefusals.beyondLine({ product, left });
	if (qtyBase > total(offer)) {
		throw shortfallRefusal(
			product,
			offer.length === 1 ? offer[0] : { qtyBase: total(offer) },
			qtyBase,
		);
	}
	// What follows the suggested lot, once that has run out, replaces nothing.
	const replacing = replaces(line, offer[0]);
	return spreadOver(offer, qtyBase).map(({ line: stock, qtyBase: qty }) => ({
		locationId,
		containerId: stock.containerId,
		lot: stock.lot,
		serial: stock.serial,
		qty,
		seenQty: stock.qtyBase,
		suggestedLot: replacing ? line.suggestedLot : stock.lot,
		suggestedSerial: replacing ? line.suggestedSerial : stock.serial,
	}));
}
