// What really lies on the shelves, and what each order really made: the sum of what devices accepted.
// It never asks the server.
import { minus, plus } from "../../rules/quantities.js";
import { placeKey, placeOf } from "../../rules/stock/lines.js";
import { sidesOf } from "../../rules/stock/movements.js";

/** What orders make is tallied by order, since Complete stores it wherever the order says by then. */
const ofGoods = (movements = []) => movements.filter(({ type }) => type !== "produce");

/** An order and its remainders are one job. */
export const firstOrderOf = (id) => id.replace(/-r\d+$/, "");

export function openShelves({ firstStock, palletIds }) {
	const lines = new Map(firstStock.map((line) => [placeKey(line), { ...line }]));
	const madeByOrder = new Map();
	/** Receipt lines that have left the dock, and entries that have been taken back. */
	const spent = new Set();
	/** For each deduction, the places that it drew from, until someone looks at one of them. */
	const unobserved = new Map();

	const qtyAt = (place) => lines.get(placeKey(place))?.qtyBase ?? 0;

	function spentBy({ definition, ...action }, { done }) {
		// Two workers cannot both return, or one return and another undo, the same goods.
		if (action.params.useId) return [action.params.useId];
		if (definition.document === "receipts") return done ?? [action.params.lineId];
		return definition.undoes?.(action) ?? [];
	}

	function holdsEnough(movements) {
		const left = new Map();
		return movements.flatMap(sidesOf).every(([, place, change]) => {
			left.set(placeKey(place), plus(left.get(placeKey(place)) ?? qtyAt(place), change));
			return left.get(placeKey(place)) >= 0;
		});
	}

	/** Bins go on pallets and goods in bins, so each action names the very line that it takes from. */
	const keepsPalletsForBins = ({ movements, records }) =>
		!ofGoods(movements).some(({ to }) => palletIds.includes(to?.containerId)) &&
		(records?.containers ?? []).every(
			({ id, parentId }) => !parentId || (palletIds.includes(parentId) && !palletIds.includes(id)),
		);

	return {
		qtyAt,
		madeByOrder,
		all: () => [...lines.values()],

		/** A worker cannot take what is not there, whatever their device believes. */
		canHappen: (action, decision) =>
			// A screen leaves out of a bulk action what the device would skip.
			!decision.skipped?.length &&
			holdsEnough(ofGoods(decision.movements)) &&
			keepsPalletsForBins(decision) &&
			!spentBy(action, decision).some((id) => spent.has(id)) &&
			// An undo says that the goods never left, which a count that missed them has disproved.
			ofGoods(decision.movements).every(({ datedLike }) => !datedLike || unobserved.has(datedLike)),

		/** `foreseen` is the decision on `view`, which the worker saw. A fetch may have come since. */
		happen(action, decision, foreseen, view) {
			for (const id of spentBy(action, decision)) spent.add(id);
			for (const movement of ofGoods(decision.movements)) {
				for (const [, place, change] of sidesOf(movement)) {
					lines.set(placeKey(place), { ...placeOf(place), qtyBase: plus(qtyAt(place), change) });
				}
				const { entryId, from } = movement;
				if (entryId && from)
					unobserved.set(entryId, [...(unobserved.get(entryId) ?? []), placeKey(from)]);
			}
			for (const { id, producedQty } of foreseen.records?.orders ?? []) {
				const added = minus(producedQty, view.orders.get(id)?.producedQty ?? 0);
				madeByOrder.set(firstOrderOf(id), plus(madeByOrder.get(firstOrderOf(id)) ?? 0, added));
			}
		},

		/** Someone has counted these places. */
		observe(places) {
			const keys = new Set(places.map(placeKey));
			for (const [id, drawn] of unobserved)
				if (drawn.some((key) => keys.has(key))) unobserved.delete(id);
		},
	};
}
