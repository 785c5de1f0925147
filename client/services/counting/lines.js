// A count's lines on a device: those that someone has counted, and a blank one for all other stock.
import { blankLine, countedPlace, isCounted } from "../../../rules/counts/tally.js";
import { inWalkingOrder } from "../../../rules/picking/route.js";
import { placeKey } from "../../../rules/stock.js";
import { fold } from "../../../rules/text.js";
import { lineAt, linesAt, linesAtLocation, locationIdOf } from "../workingSet/stock.js";
import { keyInCount } from "../workingSet/tables.js";

const blanks = new WeakMap();

/** The same object for as long as the stock line stands, so that its row is not drawn again. */
function blankFor(view, count, stock, locationId) {
	const known = blanks.get(stock);
	if (known?.countId === count.id && known.locationId === locationId) return known;
	blanks.set(stock, blankLine(count, view.products.get(stock.productId), stock, locationId));
	return blanks.get(stock);
}

function orCounted(view, blank) {
	const saved = view.countLines.get(keyInCount(blank.countId, blank.id));
	return saved && isCounted(saved) ? saved : blank;
}

/** The line that a place means. `locationId` is where the counter stands, also for a container. */
export function countLineAt(view, count, product, named) {
	const known = named.serial
		? view.stockLines.by("serial", fold(named.serial))
		: [view.stockLines.get(placeKey(named))].filter(Boolean);
	const place = countedPlace(product, known, named);
	return orCounted(
		view,
		blankLine(count, product, { ...lineAt(view, place), ...place }, named.locationId),
	);
}

export const countedLines = (view, count) =>
	view.countLines.by("count", count.id).filter(isCounted);

const countedAt = (view, count, locationId) =>
	view.countLines.by("shelf", keyInCount(count.id, locationId)).filter(isCounted);

/** The containers that were counted at a location although the books have them elsewhere. */
export function strayIdsAt(view, count, locationId) {
	const ids = countedAt(view, count, locationId)
		.filter(({ containerId, missing }) => containerId && !missing)
		.map(({ containerId, entries }) => entries.at(-1).carrierId ?? containerId);
	return [...new Set(ids)].filter((id) => view.containers.get(id)?.locationId !== locationId);
}

/** The lines of a location in no set order, with those of the stray containers that stand there. */
export function shelfLines(
	view,
	count,
	locationId,
	strayIds = strayIdsAt(view, count, locationId),
) {
	const productIds = new Set(count.productIds);
	const stock = [
		...linesAtLocation(view, locationId),
		...strayIds.flatMap((containerId) => linesAt(view, { containerId })),
	];
	const lines = new Map(countedAt(view, count, locationId).map((line) => [line.id, line]));
	for (const one of stock) {
		if (productIds.size > 0 && !productIds.has(one.productId)) continue;
		const blank = blankFor(view, count, one, locationId);
		if (!lines.has(blank.id))
			lines.set(blank.id, blank.containerId ? orCounted(view, blank) : blank);
	}
	return [...lines.values()];
}

function whereItsProductsLie(view, count) {
	const stock = count.productIds.flatMap((id) => view.stockLines.by("product", id));
	const counted = countedLines(view, count).map(({ locationId }) => locationId);
	return [...new Set([...stock.map((line) => locationIdOf(view, line)), ...counted])];
}

/** A count's locations along the route. */
export function locationsOfCount(view, count) {
	const ids = count.locationIds.length > 0 ? count.locationIds : whereItsProductsLie(view, count);
	return ids.flatMap((id) => view.locations.get(id) ?? []).sort(inWalkingOrder);
}

export const progressOf = (lines) => ({ done: lines.filter(isCounted).length, of: lines.length });

export function countProgress(view, count) {
	const lines = locationsOfCount(view, count).flatMap(({ id }) => shelfLines(view, count, id));
	return progressOf([...new Map(lines.map((line) => [line.id, line])).values()]);
}
