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
 * own figures, so only it tries what takes its quantity from the books, or what orders have made.
 */
export function triesOn(view, random, { onShelf, madeIds, isAlone }) {
	const any = (table, test = () => true) => random.pick(view[table].all().filter(test));
	const given = (thing, then) => thing && then(thing);
	const tools = {
		...random,
		view,
		onShelf,
		isAlone,
		any,
		given,
		/** A stock line's place, with the location of its container too, and its balance as `seenQty`. */
		stock: (test = () => true) =>
			given(
				any("stockLines", (line) => (isAlone || !madeIds.includes(line.productId)) && test(line)),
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
