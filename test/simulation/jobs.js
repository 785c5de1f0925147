// What each order really made and scrapped: the sum of what devices accepted. It never asks the server.
import { scrapQty } from "../../rules/production/order.js";
import { minus, plus } from "../../rules/quantities.js";

/** An order and its remainders are one job. */
export const firstOrderOf = (id) => id.replace(/-r\d+$/, "");

const NOTHING = { producedQty: 0, scraps: [] };

export function openJobs() {
	const byOrder = new Map();
	const workedOn = new Set();
	const tallyOf = (id) => byOrder.get(id) ?? { madeQty: 0, scrapQty: 0 };

	/** The tallies of the orders that a decision on `view` changes. */
	const talliesAfter = ({ records }, view) =>
		(records?.orders ?? []).map((order) => {
			const seen = view.orders.get(order.id) ?? NOTHING;
			const tally = tallyOf(order.id);
			const madeQty = plus(tally.madeQty, minus(order.producedQty, seen.producedQty));
			const scrapped = minus(scrapQty(order), scrapQty(seen));
			return [order.id, { madeQty, scrapQty: plus(tally.scrapQty, scrapped) }];
		});

	return {
		tallyOf,
		orderIds: () => [...byOrder.keys()],
		/** The ids of the orders that were worked on, until the caller clears them. */
		workedOn,

		/** A worker and a supervisor cannot both take back the same output. */
		canHappen: (decision, view) =>
			talliesAfter(decision, view).every(([, { madeQty }]) => madeQty >= 0),

		happen(decision, view) {
			for (const [id, tally] of talliesAfter(decision, view)) {
				byOrder.set(id, tally);
				workedOn.add(id);
			}
		},
	};
}
