// Where an order's components can be taken from, narrowed by what the worker has scanned.
import { LOT_ORDERS } from "../../../rules/stock/lotChoice.js";
import { needsProduct } from "../../../rules/production/components.js";
import { plus, total } from "../../../rules/quantities.js";
import { orderRefusals } from "../../../rules/refusals/orders.js";
import { matchingLines, placeKey } from "../../../rules/stock/lines.js";
import { itemText } from "../../../rules/wording.js";
import { linesAt, linesAtLocation, placeText } from "../../../rules/facts/stock.js";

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
	const { containerId, locationId, productId } = clues;
	if (containerId) return lotsInContainer(view, containerId);
	if (!locationId) return view.stockLines.by("product", productId);
	// A location with a product means its loose stock, where there is any.
	const loose = matchingLines(linesAt(view, { locationId }), clues);
	return loose.length > 0 ? loose : linesAtLocation(view, locationId);
}

/**
 * The stock lines that the order can use and that fit `clues`: a container or a location, a
 * product with its lot or serial, or both. The earliest expiry comes first.
 */
export function sourcesFor(view, order, clues) {
	const needed = stockBy(view, clues).filter(({ productId }) => needsProduct(order, productId));
	return (clues.productId ? matchingLines(needed, clues) : needed).sort(LOT_ORDERS.fefo);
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
