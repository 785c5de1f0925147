// What really lies on the shelves: the sum of what devices accepted. It never asks the server.
import { isFinished } from "../../rules/production/order.js";
import { plus } from "../../rules/quantities.js";
import { placeKey, placeOf } from "../../rules/stock/lines.js";
import { sidesOf } from "../../rules/stock/movements.js";

/** A use that waits for a supervisor books nothing yet, but its goods have left the shelf. */
function referredMovements({ params, body }, { records }) {
	const use = records?.orders?.[0]?.uses.find(({ id }) => id === (params.useId ?? body.id));
	if (!use?.referred) return null;
	const { qtyBase } = use.referred;
	const amount = params.useId
		? { qtyBase: -qtyBase, datedLike: use.id }
		: { qtyBase, entryId: use.id };
	return [{ type: "consume", from: placeOf(use), ...amount }];
}

/** What orders make, and the material that follows it, is tallied by order in jobs.js. */
export function openShelves({ firstStock, palletIds, byOrderIds }) {
	const lines = new Map(firstStock.map((line) => [placeKey(line), { ...line }]));

	/** Receipt lines that have left the dock, and entries that have been taken back. */
	const spent = new Set();
	/** For each deduction, the places that it drew from, until someone looks at one of them. */
	const unobserved = new Map();
	/** How many looks at the shelves there had been when each place last had one, or an order first ended. */
	const looks = { count: 0, atPlace: new Map(), atEndOf: new Map() };

	const goodsMovedBy = (action, decision) =>
		(referredMovements(action, decision) ?? decision.movements ?? []).filter(
			({ from, to }) => !byOrderIds.includes((from ?? to).productId),
		);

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
	const keepsPalletsForBins = (movements, { records }) =>
		!movements.some(({ to }) => palletIds.includes(to?.containerId)) &&
		(records?.containers ?? []).every(
			({ id, parentId }) => !parentId || (palletIds.includes(parentId) && !palletIds.includes(id)),
		);

	/** A correction says what lay there at an earlier moment, which a count since has disproved. */
	function isDisproved({ params, body }, { datedLike, from }) {
		if (datedLike && datedLike !== body.id) return !unobserved.has(datedLike);
		if (body.reason && params.useId) return !unobserved.has(params.useId);
		const isAddition = body.reason && from;
		return isAddition && looks.atPlace.get(placeKey(from)) > looks.atEndOf.get(params.id);
	}

	function orderEnds(id) {
		if (!looks.atEndOf.has(id)) looks.atEndOf.set(id, looks.count);
	}

	return {
		qtyAt,
		orderEnds,
		all: () => [...lines.values()],

		/** A worker cannot take what is not there, whatever their device believes. */
		canHappen(action, decision) {
			const movements = goodsMovedBy(action, decision);
			return (
				// A screen leaves out of a bulk action what the device would skip.
				!decision.skipped?.length &&
				holdsEnough(movements) &&
				keepsPalletsForBins(movements, decision) &&
				!spentBy(action, decision).some((id) => spent.has(id)) &&
				!movements.some((movement) => isDisproved(action, movement))
			);
		},

		/** Gives the movements of goods that the action stands for. */
		happen(action, decision) {
			const movements = goodsMovedBy(action, decision);
			for (const id of spentBy(action, decision)) spent.add(id);
			for (const movement of movements) {
				for (const [, place, change] of sidesOf(movement)) {
					lines.set(placeKey(place), { ...placeOf(place), qtyBase: plus(qtyAt(place), change) });
				}
				const { entryId, from } = movement;
				if (entryId && from)
					unobserved.set(entryId, [...(unobserved.get(entryId) ?? []), placeKey(from)]);
			}
			for (const { id } of decision.records?.orders?.filter(isFinished) ?? []) orderEnds(id);
			return movements;
		},

		/** The serials have left the plant. */
		shipSerials() {
			for (const line of lines.values()) if (line.serial) line.qtyBase = 0;
		},

		/** Someone has counted these places. */
		observe(places) {
			if (places.length === 0) return;
			const keys = new Set(places.map(placeKey));
			looks.count++;
			for (const key of keys) looks.atPlace.set(key, looks.count);
			for (const [id, drawn] of unobserved)
				if (drawn.some((key) => keys.has(key))) unobserved.delete(id);
		},
	};
}
