// Where an order's components can be taken from, narrowed by what the worker has scanned.
import { LOT_ORDERS } from "../../../rules/stock/lotChoice.js";
import { needsProduct } from "../../../rules/production/components.js";
import { lineIdOf } from "../../../rules/production/recipe.js";

import { sameText } from "../../../rules/text.js";
import { plus, total } from "../../../rules/quantities.js";
import { orderRefusals } from "../../../rules/refusals/orders.js";
import { isSuggestable, matchingLines, placeKey } from "../../../rules/stock/lines.js";
import { itemText } from "../../../rules/wording.js";
import { linesAt, linesAtLocation, locationIdOf, placeText } from "../../../rules/facts/stock.js";

/** A scanned container offers each lot once, whichever of its packages hold it. */
function lotsInContainer(view, containerId) {
	const lots = new Map();
	for (const line of linesAt(view, { containerId })) {
		const key = placeKey({ ...line, containerId });
		lots.set(key, {
			...line,
			containerId,
			qtyBase: plus(line.qtyBase, lots.get(key)?.qtyBase ?? 0),
		});
	}
	return [...lots.values()];
}

function stockBy(view, clues) {
	const { containerId, locationId, productId, productIds = [productId] } = clues;
	if (containerId) return lotsInContainer(view, containerId);
	if (!locationId) return productIds.flatMap((id) => view.stockLines.by("product", id));
	// A location with a product means its loose stock, where there is any.
	const loose = matchingLines(linesAt(view, { locationId }), clues);
	return loose.length > 0 ? loose : linesAtLocation(view, locationId);
}

/**
 * The stock lines that the order can use and that fit `clues`: a container or a location, a
 * product with its lot or serial, or both; or else several `productIds`. The earliest expiry comes first.
 */
export function sourcesFor(view, order, clues) {
	const needed = stockBy(view, clues).filter(({ productId }) => needsProduct(order, productId));
	return (clues.productId ? matchingLines(needed, clues) : needed).sort(LOT_ORDERS.fefo);
}

/** The order as if the product that a task is `allowing` were a substitute on the task's line. */
export function withAllowed(order, task) {
	if (!task?.allowing) return order;
	const widened = (line) => ({
		...line,
		substitutes: [...(line.substitutes ?? []), task.allowing],
	});
	const components = order.components.map((line) =>
		lineIdOf(line) === task.lineId ? widened(line) : line,
	);
	return { ...order, components };
}

/** It expires first. Of two lots without a date, it came first. */
const isOlder = (line, other) =>
	line.expiry || other.expiry
		? Boolean(line.expiry) && (!other.expiry || line.expiry < other.expiry)
		: line.receivedAt < other.receivedAt;

/**
 * An older lot that an operator may use, at the source's location or the work center's supply.
 * There is none to ask about once the order has begun the source's lot.
 */
export function olderLotAtHand(view, order, source, actor) {
	const { productId, lot } = source;
	const isSameLot = (other) => other.productId === productId && sameText(other.lot, lot);
	if (!lot || source.serial || order.uses.some(isSameLot)) return null;
	const supplyId = view.workCenters.get(order.workCenterId)?.supplyLocationId;
	const atHand = [locationIdOf(view, source), supplyId].filter(Boolean);
	const [oldest = null] = view.stockLines
		.by("product", productId)
		.filter((line) => !isSameLot(line) && isOlder(line, source))
		.filter((line) => atHand.includes(locationIdOf(view, line)))
		.filter((line) => isSuggestable(line, actor))
		.sort(LOT_ORDERS.fefo);
	return oldest;
}

/** Why nothing fits. */
export function noSourceRefusal(view, order, clues) {
	const place = placeText(view, clues);
	const productId = clues.productId ?? stockBy(view, clues)[0]?.productId;
	if (!productId) return orderRefusals.placeEmpty(place);
	const product = view.products.get(productId);
	if (!needsProduct(order, productId)) return orderRefusals.notAComponent(product);
	return orderRefusals.noStockOf({ item: itemText(product, clues), place });
}

export const availableAt = (view, source) => total(matchingLines(linesAt(view, source), source));
