// A snapshot is the server's state as a device last fetched it, with the facts of that fetch:
// `{view, cursor, rev, included, fetchedAt, loadedAt, serverNow, clockOffset, onlyAt}`. `included`
// lists the queued actions whose effect the view already holds. With `onlyAt`, the orders of other
// work centers than that one may be behind.
import { containerIdsIn } from "../../../rules/facts/containerIds.js";
import { meIn, mergeChanges, viewOf } from "../../../rules/facts/view.js";
import { placeKey } from "../../../rules/stock/lines.js";
import { withEarlierEntries } from "./joining.js";

/** Starting over once a shift drops the finished work that changes alone would pile up. */
const RELOAD_AFTER_MS = 12 * 3_600_000;

export function firstSnapshot({ user, roles, company, clockOffset = 0 }) {
	const me = { id: "me", userId: user.id, roles, timeZone: company.timeZone, workCenterId: null };
	return {
		view: viewOf({ me: [me] }),
		cursor: null,
		included: [],
		fetchedAt: null,
		serverNow: 0,
		clockOffset,
	};
}

export const cursorAt = ({ cursor, loadedAt }, now) =>
	Math.abs(now - loadedAt) < RELOAD_AFTER_MS ? cursor : undefined;

/** The rows that an answer of `GET /working-set` changes, by table. */
export function changesIn({ whole, me, changes }, { view }) {
	const isSameMe = !whole && JSON.stringify(me) === JSON.stringify(meIn(view));
	const emptyLines = changes.stockLines?.filter(
		(line) => line.qtyBase === 0 || view.emptyLines.get(placeKey(line)),
	);
	return {
		...changes,
		...(!isSameMe && { me: [me] }),
		...(emptyLines?.length > 0 && { emptyLines }),
	};
}

/** `acknowledged` are the actions that the server had booked before the fetch began. */
export function nextSnapshot(snapshot, answer, acknowledged, now) {
	const changes = changesIn(answer, snapshot);
	const merge = () =>
		Object.keys(changes).length > 0 ? mergeChanges(snapshot.view, changes) : snapshot.view;
	return {
		view: answer.whole ? viewOf(changes) : merge(),
		cursor: answer.cursor,
		rev: answer.rev,
		included: [...acknowledged, ...answer.booked],
		fetchedAt: now,
		loadedAt: answer.whole ? now : snapshot.loadedAt,
		serverNow: Date.parse(answer.now),
		clockOffset: Date.parse(answer.now) - now,
	};
}

/**
 * The snapshot with an answer of `GET /working-set/orders` beside it, as `newerOrders`. Null when those
 * orders are too many, or name records that the device has not fetched yet.
 */
export function withNewerOrders(snapshot, earlier, { rev, now, items }) {
	const { products, workCenters, containers, orders } = snapshot.view;
	const isKnown = (order) =>
		workCenters.get(order.workCenterId) &&
		[order, ...order.components, ...order.uses].every(({ productId }) => products.get(productId));
	if (!items?.every(isKnown) || !containerIdsIn(items).every((id) => containers.get(id)))
		return null;
	const all = new Map(earlier.orders);
	for (const order of items) {
		all.set(order.id, withEarlierEntries(order, all.get(order.id) ?? orders.get(order.id)));
	}
	return { ...snapshot, serverNow: Date.parse(now), newerOrders: { ...earlier, rev, orders: all } };
}
