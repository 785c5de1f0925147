// What a simulated worker may try. Each kind of action gives `[params, body]` from what the device
// shows, or nothing when there is no such work. Many are refused, as real tries are.
import { locationIdOf } from "../../../rules/facts/stock.js";
import { placeOf } from "../../../rules/stock/lines.js";
import { componentTries } from "./components.js";
import { countTries } from "./counts.js";
import { orderTries } from "./orders.js";
import { warehouseTries } from "./warehouse.js";

/**
 * `onShelf(place)` is what a counter would find there. Only a device that `isAlone` has the server's
 * own figures, so only it tries what takes its quantity from the books. Nobody handles the goods
 * of `byOrderIds`, which the shelves do not tally.
 */
export function triesOn(view, random, { onShelf, byOrderIds = [], asPlanned, isAlone }) {
	const any = (table, test = () => true) => random.pick(view[table].all().filter(test));
	const given = (thing, then) => thing && then(thing);
	const isTallied = ({ productId }) => !byOrderIds.includes(productId);
	const tools = {
		...random,
		view,
		onShelf,
		isAlone,
		isTallied,
		mayUseAsPlanned: (order) => isAlone || order.productId === asPlanned.productId,
		any,
		given,
		/** A stock line's place, with the location of its container too, and its balance as `seenQty`. */
		stock: (test = () => true) =>
			given(
				any("stockLines", (line) => isTallied(line) && test(line)),
				(line) => ({
					...placeOf(line),
					locationId: locationIdOf(view, line),
					seenQty: line.qtyBase,
				}),
			),
		/** A small quantity, which for a serial is 1. */
		qtyOf: ({ serial }) => (serial ? 1 : random.between(1, 6)),
	};
	return {
		...orderTries(tools),
		...componentTries(tools),
		...warehouseTries(tools),
		...countTries(tools),
	};
}
