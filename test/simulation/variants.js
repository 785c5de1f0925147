// The forms of an action that the tally counts beside its kind.
import { isFinished } from "../../rules/production/order.js";

const adds = (order, seen, test) => order.uses.slice(seen.uses.length).some(test);
const isOfLine = ({ components }, use, test) =>
	components.some((line) => line.productId === (use.lineId ?? use.productId) && test(line));
const afterFinish = (kind) => (action, _order, seen) => action.kind === kind && isFinished(seen);

/** Each is asked of the action, the order after it, and the order as the worker saw it. */
export const VARIANTS = {
	automaticLine: (_action, order, seen) =>
		adds(order, seen, (use) => use.assumed && isOfLine(order, use, (line) => line.automatic)),
	completedAsPlanned: (_action, order, seen) =>
		isFinished(order) &&
		!isFinished(seen) &&
		adds(order, seen, (use) => use.assumed && isOfLine(order, use, (line) => !line.automatic)),
	listedSubstitute: ({ kind, body }, { components }) =>
		kind === "deduct" && components.some((line) => line.substitutes?.includes(body.productId)),
	substituteAllowed: (_action, order, seen) =>
		adds(order, seen, (use) => use.approvedFor?.includes("unlisted")),
	substituteReferred: (_action, order, seen) => adds(order, seen, (use) => use.referred),
	addedAfterFinish: afterFinish("deduct"),
	undoneAfterFinish: afterFinish("undoDeduction"),
	returnedAfterFinish: afterFinish("returnComponent"),
	palletStored: ({ kind }, order, seen) => kind === "output" && order.storedQty > seen.storedQty,
	byProduct: ({ kind, body }) => kind === "output" && body.productId,
	remainder: (_action, order) => order.events.at(-1)?.remainder,
};

export function variantsOf(action, { records }, view) {
	const [order] = records?.orders ?? [];
	const seen = view.orders.get(order?.id);
	return seen ? Object.keys(VARIANTS).filter((name) => VARIANTS[name](action, order, seen)) : [];
}
