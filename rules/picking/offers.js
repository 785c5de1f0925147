// What a scan at a location offers for a routed line, and how a quantity is taken from that.
import { spreadOver } from "../stock/draws.js";
import { LIMITS } from "../limits.js";
import { LOT_ORDERS } from "../stock/lotChoice.js";
import { checkAboveZero, total } from "../quantities.js";
import { warehouseRefusals } from "../refusals/warehouse.js";
import { isSuggestable, shortfallRefusal } from "../stock/lines.js";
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

/** All of a container's matching content. Expired and held lots come up only where it has no others. */
export function contentOffer(content, actor) {
	const good = content.filter((stock) => isSuggestable(stock, actor));
	return (good.length > 0 ? good : content).slice(0, LIMITS.bulkRecords);
}

export const offeredQty = (line, offer) => Math.min(leftToPick(line), total(offer));

/**
 * How `qtyBase` is taken from the offer, as `{stock, qty, replaced}`. Another lot replaces nothing
 * only once the suggested one has run out among all that is `lyingThere`, at the same location.
 */
export function sharesOf({ line, offer, lyingThere }, qtyBase) {
	const draws = spreadOver(offer, qtyBase);
	const isSuggestedLot = (stock) => stock.productId === line.productId && !replaces(line, stock);
	const taken = total(draws.filter((draw) => isSuggestedLot(draw.line)));
	const hasRunOut = taken > 0 && taken >= total(lyingThere.filter(isSuggestedLot));
	return draws.map(({ line: stock, qtyBase: qty }) => ({
		stock,
		qty,
		replaced: hasRunOut ? null : replacedBy(stock, line),
	}));
}

/** The parts of a pick of `qtyBase` from the offered stock lines at a location. */
export function partsOf({ product, line, offer, lyingThere, locationId }, qtyBase) {
	const left = leftToPick(line);
	if (checkAboveZero(qtyBase) > left) throw warehouseRefusals.beyondLine({ product, left });
	if (qtyBase > total(offer)) {
		throw shortfallRefusal(
			product,
			offer.length === 1 ? offer[0] : { qtyBase: total(offer) },
			qtyBase,
		);
	}
	return sharesOf({ line, offer, lyingThere }, qtyBase).map(({ stock, qty, replaced }) => ({
		locationId,
		containerId: stock.containerId,
		lot: stock.lot,
		serial: stock.serial,
		qty,
		seenQty: stock.qtyBase,
		suggestedLot: replaced ? line.suggestedLot : stock.lot,
		suggestedSerial: replaced ? line.suggestedSerial : stock.serial,
	}));
}
