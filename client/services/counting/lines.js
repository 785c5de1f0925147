// A count's lines on a device: those that someone has counted, and a blank one for all other stock.
import { countedPlace } from "../../../rules/counts/entry.js";
import { hidesExpected } from "../../../rules/counts/review.js";
import { blankLine, isCounted, isTouched } from "../../../rules/counts/tally.js";
import { inWalkingOrder } from "../../../rules/picking/route.js";
import { placeKey } from "../../../rules/stock/lines.js";
import { fold } from "../../../rules/text.js";
import { lineAt, linesAt, linesAtLocation, locationIdOf } from "../../../rules/facts/stock.js";
import { keyInCount } from "../../../rules/facts/tables.js";
import { meIn } from "../../../rules/facts/view.js";
import { carrierOf } from "./scans.js";

const blanks = new WeakMap();
const expectations = new WeakMap();

/** The same object for as long as the stock line stands, so that its row is not drawn again. */
function blankFor(view, count, stock, locationId) {
	const known = blanks.get(stock);
	if (known?.countId === count.id && known.locationId === locationId) return known;
	blanks.set(stock, blankLine(count, view.products.get(stock.productId), stock, locationId));
	return blanks.get(stock);
}

export const isBlind = (view, count) => hidesExpected(count, meIn(view).roles);

/** That a container was missed at another location says nothing of what it holds here. */
function merged(blank, saved) {
	if (!saved || !isTouched(saved)) return blank;
	const wasMissedElsewhere = saved.countedQty === 0 && saved.locationId !== blank.locationId;
	if (isCounted(saved) && !wasMissedElsewhere) return saved;
	const { unmarked, note, remarks, replaced, sentBack } = saved;
	return { ...blank, unmarked, note, remarks, replaced, sentBack };
}

const orCounted = (view, blank) =>
	merged(blank, view.countLines.get(keyInCount(blank.countId, blank.id)));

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

export const touchedLines = (view, count) =>
	view.countLines.by("count", count.id).filter(isTouched);

const countedAt = (view, count, locationId, index = "shelf") =>
	view.countLines.by(index, keyInCount(count.id, locationId)).filter(isTouched);

/** The containers that were found at a location, and that the books still have elsewhere. */
export function strayIdsAt(view, count, locationId) {
	const ids = countedAt(view, count, locationId, "packedAt").flatMap(
		(line) => carrierOf(line) ?? [],
	);
	return [...new Set(ids)].filter((id) => view.containers.get(id)?.locationId !== locationId);
}

function listExpected(view, count, locationId, strayIds) {
	const productIds = new Set(count.productIds);
	const strays = strayIds.flatMap((containerId) => linesAt(view, { containerId }));
	return [...new Set([...linesAtLocation(view, locationId), ...strays])]
		.filter(({ productId }) => productIds.size === 0 || productIds.has(productId))
		.map((stock) => blankFor(view, count, stock, locationId));
}

/**
 * A blank line for all stock at a location and in the stray containers that stand there. Counting
 * moves no stock, so it stays the same array from one entry to the next.
 */
export function expectedAt(view, count, locationId, strayIds) {
	const { stockLines, containers } = view;
	const known = expectations.get(count);
	if (known?.stockLines !== stockLines || known.containers !== containers) {
		expectations.set(count, { stockLines, containers, shelves: new Map() });
	}
	const { shelves } = expectations.get(count);
	const key = [locationId, ...strayIds].join();
	if (!shelves.has(key)) shelves.set(key, listExpected(view, count, locationId, strayIds));
	return shelves.get(key);
}

/** A location's `expected` lines as they now stand, and the `surprises` that were counted there. */
export function withCounts(view, count, locationId, blankLines) {
	const counted = new Map(countedAt(view, count, locationId).map((line) => [line.id, line]));
	const expected = blankLines.map((blank) => {
		const line = counted.get(blank.id);
		if (line) counted.delete(blank.id);
		return blank.containerId ? orCounted(view, blank) : merged(blank, line);
	});
	return { expected, surprises: [...counted.values()] };
}

export function shelfLines(view, count, locationId) {
	const blankLines = expectedAt(view, count, locationId, strayIdsAt(view, count, locationId));
	const { expected, surprises } = withCounts(view, count, locationId, blankLines);
	return expected.concat(surprises);
}

function whereItsProductsLie(view, count) {
	const stock = count.productIds.flatMap((id) => view.stockLines.by("product", id));
	const counted = touchedLines(view, count).map(({ locationId }) => locationId);
	return [...new Set([...stock.map((line) => locationIdOf(view, line)), ...counted])];
}

/** A count's locations along the route. */
export function locationsOfCount(view, count) {
	const ids = count.locationIds.length > 0 ? count.locationIds : whereItsProductsLie(view, count);
	return ids.flatMap((id) => view.locations.get(id) ?? []).sort(inWalkingOrder);
}

export const progressOf = (lines) => ({ done: lines.filter(isCounted).length, of: lines.length });

/** A container's line can stand at two locations. `settledIds` are lines that posting changes anyway. */
export function countProgress(view, count, settledIds = []) {
	const lines = locationsOfCount(view, count).flatMap(({ id }) => shelfLines(view, count, id));
	const idsOf = (some) => new Set(some.map(({ id }) => id));
	const blankIds = idsOf(lines.filter((line) => !isCounted(line)));
	for (const id of settledIds) blankIds.delete(id);
	const of = idsOf(lines).size;
	return { done: of - blankIds.size, of };
}
