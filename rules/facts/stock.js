// Stock as a device sees it, and the movements that queued actions make on it.
import { familyOf } from "../stock/containers.js";
import { minus, plus } from "../quantities.js";
import {
	checkTracking,
	expiryOnArrival,
	holderKey,
	placeKey,
	placeOf,
	shortfallRefusal,
} from "../stock/lines.js";
import { sameText } from "../text.js";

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

/** A lot's spelling, expiry and age are the same wherever it lies. */
function lotFacts(view, { productId, lot }, source) {
	if (!lot) return null;
	const known =
		source ?? view.stockLines.by("product", productId).find((line) => sameText(line.lot, lot));
	return known && { lot: known.lot, expiry: known.expiry, receivedAt: known.receivedAt };
}

/** Moves `qtyBase` out of `from` and into `to`, either of which may be left out. */
export function moveStock(draft, { product, qtyBase, from, to, expiry, at }) {
	const source = from && lineAt(draft, from);
	if (source && source.qtyBase < qtyBase) throw shortfallRefusal(product, source, qtyBase);
	checkTracking(product, to ?? from, qtyBase);
	if (source) draft.put("stockLines", { ...source, qtyBase: minus(source.qtyBase, qtyBase) });
	if (!to) return;
	const target = { receivedAt: at, ...lineAt(draft, to), ...lotFacts(draft, to, source) };
	draft.put("stockLines", {
		...target,
		qtyBase: plus(target.qtyBase, qtyBase),
		expiry: expiryOnArrival(target.expiry, expiry),
	});
}
