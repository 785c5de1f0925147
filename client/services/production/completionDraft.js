// What has been entered for an order's Complete, and not booked yet.
//
// A draft may hold `producedQty` with the `seenQty` that it was keyed over, a place, `lot`, `expiry`,
// `serials` and `remainder`. `sentAs` is the id of the Complete that it has already gone into.
import { plus } from "../../../rules/quantities.js";
import { usualLocationId } from "../../../rules/production/storing.js";
import { fold } from "../../../rules/text.js";

/** What still holds of a saved draft. A location that the order was given since then wins. */
export function draftFor(saved, order) {
	if (!saved || order.outputs.some(({ id }) => id === saved.sentAs)) return {};
	const stored = new Set(order.serials.map(fold));
	const isMoved = saved.seenLocationId !== order.outputLocationId;
	return {
		...saved,
		...(isMoved && { outputLocationId: null, containerId: null }),
		serials: saved.serials?.filter((serial) => !stored.has(fold(serial))),
	};
}

export const changedDraft = (saved, order, fields) => ({
	...draftFor(saved, order),
	...fields,
	seenLocationId: order.outputLocationId,
});

/** The place, lot and expiry that the worker sees, as the fields of an action. */
export function storageBody(view, order, product, { containerId, outputLocationId, lot, expiry }) {
	const usualLot = (product.id === order.productId && order.lot) || order.number;
	return {
		...(containerId
			? { containerId }
			: { outputLocationId: outputLocationId ?? usualLocationId(view, order) }),
		...(product.tracking !== "none" && { lot: lot?.trim() || usualLot, expiry: expiry || null }),
	};
}

/**
 * Gives Complete's `body`, the order as it would leave it (`shown`), and whether it `hasRest` to store.
 * It `isStale` when the produced quantity has changed since the draft's was keyed.
 */
export function completionOf(view, order, draft) {
	const product = view.products.get(order.productId);
	const serials = draft.serials ?? [];
	const isKeyed = draft.producedQty != null;
	const counted = Math.max(order.producedQty, plus(order.storedQty, serials.length));
	const producedQty = isKeyed ? draft.producedQty : counted;
	const seenQty = isKeyed ? draft.seenQty : order.producedQty;
	const hasRest = producedQty > order.storedQty || producedQty === 0;
	const body = {
		producedQty,
		seenQty,
		...(hasRest && storageBody(view, order, product, draft)),
		...(serials.length > 0 && { serials }),
		...(draft.remainder && { remainder: true }),
		...(draft.sentAs && { replaces: draft.sentAs }),
	};
	const isStale = seenQty !== order.producedQty;
	return { id: order.id, order, product, body, shown: { ...order, producedQty }, hasRest, isStale };
}
