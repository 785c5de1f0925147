// Reading stock from the facts, and putting into a draft what movements do to it.
import { familyOf } from "../stock/containers.js";
import { holdCovering } from "../stock/holds.js";
import { holderKey, placeKey, placeOf } from "../stock/lines.js";
import { applyMovements } from "../stock/movements.js";
import { fold, sameText } from "../text.js";
import { holdText } from "../wording.js";
import { need } from "./view.js";

export const childrenIn = (view) => (id) => view.containers.by("parent", id);

/** The lines of a container and its nested packages, or else the loose ones at a location. */
export function linesAt(view, { containerId, locationId }) {
	if (!containerId) return view.stockLines.by("holder", holderKey({ locationId }));
	return familyOf({ id: containerId }, childrenIn(view)).flatMap(({ id }) =>
		view.stockLines.by("holder", holderKey({ containerId: id })),
	);
}

/** All stock at a location, loose and in containers. */
export const linesAtLocation = (view, locationId) =>
	[
		{ locationId },
		...view.containers.by("location", locationId).map(({ id }) => ({ containerId: id })),
	].flatMap((holder) => view.stockLines.by("holder", holderKey(holder)));

export const locationIdOf = (view, { containerId, locationId }) =>
	containerId ? view.containers.get(containerId)?.locationId : locationId;

/** "A-01", or "BIN-30 at A-01". */
export function placeText(view, place) {
	const container = view.containers.get(place.containerId)?.code;
	const location = view.locations.get(locationIdOf(view, place))?.code;
	return [container, location].filter(Boolean).join(" at ");
}

export const lineAt = (view, place) =>
	view.stockLines.get(placeKey(place)) ?? { ...placeOf(place), expiry: null, qtyBase: 0 };

/** The lines that hold a serial now: one at most. */
export const linesOfSerial = (view, { productId, serial }) =>
	view.stockLines.by("serial", fold(serial)).filter((line) => line.productId === productId);

const linesOfLot = (view, { productId, lot }) =>
	[view.stockLines, view.emptyLines]
		.flatMap((table) => table.by("product", productId))
		.filter((line) => sameText(line.lot, lot));

/** On a device, the hold on any lot or serial, in stock or not. A stock line has its own `hold`. */
export const holdOn = (view, goods) =>
	holdCovering(goods, (key) => view.lotHolds.by("goods", key)[0]);

/** "On hold: Metal found", and null for goods that are free. */
export const holdTextOn = (view, goods) => holdText({ hold: holdOn(view, goods) });

export function putLine(draft, line) {
	draft.put("stockLines", line);
	if (line.qtyBase === 0 || draft.emptyLines.get(placeKey(line))) draft.put("emptyLines", line);
}

/** Puts what these movements do into the draft: all of it, or after a refusal nothing. */
export function putMovements(draft, movements, options) {
	const books = {
		lineAt: (place) =>
			draft.stockLines.get(placeKey(place)) ?? draft.emptyLines.get(placeKey(place)),
		lineOfLot: (place) => linesOfLot(draft, place)[0],
		linesOfSerial: (place) => linesOfSerial(draft, place),
		holdOn: (place) => holdOn(draft, place),
	};
	const { lines, redated } = applyMovements(books, movements, options);
	for (const lot of redated) {
		for (const line of linesOfLot(draft, lot)) putLine(draft, { ...line, expiry: lot.expiry });
	}
	for (const line of lines.values()) putLine(draft, line);
}

/** What an action needs of places `{productId, locationId?, containerId?}`, their stock included. */
export const placeNeeds = (places) => ({
	products: places.map(({ productId }) => productId),
	locations: places.map(({ locationId }) => locationId),
	containers: places.map(({ containerId }) => containerId),
	stock: places.map(({ productId, locationId, containerId }) => ({
		productId,
		locationId,
		containerId,
	})),
});

/** The `product`, `location` and `container` that a place names, or a refusal. */
export function needPlace(facts, place) {
	const { productId } = placeOf(place);
	return {
		product: need(facts.products, productId, "Product"),
		location: place.locationId && need(facts.locations, place.locationId, "Location"),
		container: place.containerId && need(facts.containers, place.containerId, "Container"),
	};
}
