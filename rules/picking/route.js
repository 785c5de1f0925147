// Where each line of a picking order is picked, which lot, and in what order.
import { LOT_ORDERS } from "../stock/lotChoice.js";
import { minus } from "../quantities.js";
import { holderKey, isSuggestable } from "../stock/lines.js";
import { ascending, sameText, sortable } from "../text.js";
import { isOpenLine, leftToPick } from "./order.js";

const ranks = new WeakMap();

/** Worked out once for each location, since a plant may give thousands the same sequence. */
function rankOf(location) {
	if (!ranks.has(location)) ranks.set(location, `${sortable(location.code)}\x01${location.code}`);
	return ranks.get(location);
}

/** Compares locations as a picker walks them. No location comes last. */
export function inWalkingOrder(a, b) {
	if (!a || !b || a.id === b.id) return Number(!a) - Number(!b);
	return a.sequence - b.sequence || ascending(rankOf(a), rankOf(b));
}

/** A product's stock that may be suggested, best first, each with what is still `free` of it. */
function supplyOf(productId, { stockOf, locationOf, rule = "fefo", at, timeZone }) {
	return stockOf(productId)
		.filter((stock) => stock.locationId && isSuggestable(stock, { at, timeZone }))
		.sort(
			(a, b) =>
				LOT_ORDERS[rule](a, b) ||
				inWalkingOrder(locationOf(a.locationId), locationOf(b.locationId)) ||
				// Loose stock before that in containers.
				(holderKey(a) > holderKey(b) ? -1 : 1),
		)
		.map((stock) => ({ stock, free: stock.qtyBase }));
}

/** Sets stock aside for a line, so that the next one is not sent to the same goods. */
function reserve(line, supply) {
	let first = null;
	let left = leftToPick(line);
	for (const source of supply) {
		if (left === 0) break;
		if (source.free === 0 || (line.locationId && line.locationId !== source.stock.locationId))
			continue;
		const taken = Math.min(left, source.free);
		[left, source.free] = [minus(left, taken), minus(source.free, taken)];
		first ??= source.stock;
	}
	return first;
}

/**
 * The stock line that each open line should start with, by line id. `stockOf(productId)` gives
 * stock lines with the `locationId` of their container filled in.
 */
export function suggestStock(lines, facts) {
	const supplies = new Map();
	const suggestions = new Map();
	// A line that names its location has no other choice, so it is served first.
	const open = lines.filter(isOpenLine).sort((a, b) => !a.locationId - !b.locationId);
	for (const line of open) {
		if (!supplies.has(line.productId))
			supplies.set(line.productId, supplyOf(line.productId, facts));
		suggestions.set(line.id, reserve(line, supplies.get(line.productId)));
	}
	return suggestions;
}

/** A finished line shows where it was last picked and what was suggested then. One whose stock ran out stays there. */
function routedLine(line, position, suggested) {
	const last = line.picks.at(-1);
	const shown = isOpenLine(line)
		? suggested
		: last && { ...last, lot: last.suggestedLot, serial: last.suggestedSerial };
	return {
		...line,
		position,
		plannedLocationId: line.locationId,
		locationId:
			shown?.locationId ?? line.closedLocationId ?? line.locationId ?? last?.locationId ?? null,
		containerId: shown?.containerId ?? null,
		suggestedLot: shown?.lot ?? null,
		suggestedSerial: shown?.serial ?? null,
		inStock: Boolean(suggested),
		expiry: shown?.expiry ?? null,
		pickedLot: last?.lot ?? null,
		pickedSerial: last?.serial ?? null,
	};
}

/**
 * The order's lines with their suggestions, in the order of the walk. `facts` are
 * `{stockOf, locationOf, at, timeZone}` and the route settings `{rule, zone, bySequence}`.
 * Every zone also has the lines with no stock anywhere, so that someone closes them.
 */
export function planRoute({ lines }, facts) {
	const { locationOf, zone, bySequence = true } = facts;
	const suggestions = suggestStock(lines, facts);
	const route = lines
		.map((line, position) => routedLine(line, position, suggestions.get(line.id)))
		.filter(
			({ locationId }) => !zone || !locationId || sameText(locationOf(locationId)?.zone, zone),
		);
	if (!bySequence) return route;
	return route.sort((a, b) => inWalkingOrder(locationOf(a.locationId), locationOf(b.locationId)));
}
