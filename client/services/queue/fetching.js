// Keeps the snapshot fresh, at a pace that a busy plant's server and Wi-Fi can bear.

import { cursorAt, nextSnapshot, withNewerOrders } from "../workingSet/snapshot.js";
import { definitionOf } from "../../../rules/actions/index.js";
import { meIn } from "../../../rules/facts/view.js";
import { documentIdsOf, isUnsure } from "./decisions.js";

const POLL_MS = { withHints: 15_000, without: 3000 };
const REST_MS = { least: 200, perRow: 50, most: 30_000 };
const ORDERS_EVERY_MS = 700;
const SAVE_AFTER_MS = 500;
const WHOLE_FETCH_TIMEOUT_MS = 120_000;

const isOnACount = (action) => definitionOf(action).document === "counts";
const idsOf = (actions) => actions.map(({ clientOpId }) => clientOpId);
const bookedIds = (actions) => idsOf(actions.filter(({ status }) => status === "booked"));

/** The more that a fetch brought, the longer hints wait, so they never set off a storm. */
function restAfter({ whole, changes }) {
	const rows = whole ? 0 : Object.values(changes).reduce((sum, { length }) => sum + length, 0);
	return Math.min(REST_MS.least + rows * REST_MS.perRow, REST_MS.most);
}

/** `sendWhenFree(job)` runs a request when no other is out, and gives whether it got through. */
export function fetching({ queue, http, device, hasHints }, { timers, sendWhenFree }) {
	let waiting = null;
	let watched = null;
	let fetchedOnly = null;
	let isBehind = false;
	let areOrdersBehind = false;

	let countsOnScreen = [];

	/** Whoever posts one of these counts is told that this device may still hold entries. */
	function countsAtWork({ actions }) {
		const unsent = actions.filter(
			(action) => action.status !== "booked" && !action.refusedId && isOnACount(action),
		);
		return [...new Set([...countsOnScreen, ...unsent.map(({ params }) => params.id)])];
	}

	/** The user's work center, unless the screen or the queue has orders of another one. */
	function onlyWorkCenter({ view, actions }) {
		const { workCenterId } = meIn(view);
		const isElsewhere = (thing) => thing && thing.workCenterId !== workCenterId;
		const worksElsewhere = (action) =>
			documentIdsOf(action).some((id) => isElsewhere(view.orders.get(id)));
		return isElsewhere(watched) || actions.some(worksElsewhere) ? null : workCenterId;
	}

	async function fetchChanges() {
		const { snapshot, actions } = queue.state();
		const cursor = cursorAt(snapshot, device.now());
		fetchedOnly = onlyWorkCenter(queue.state());
		const params = {
			cursor,
			unsure: idsOf(actions.filter(isUnsure)).join(",") || undefined,
			workCenterId: fetchedOnly,
			counting: countsAtWork(queue.state()).join(",") || undefined,
		};
		const answer = await http.get("/working-set", {
			params,
			...(!cursor && { timeout: WHOLE_FETCH_TIMEOUT_MS }),
		});
		const next = nextSnapshot(snapshot, answer, bookedIds(actions), device.now());
		await queue.takeSnapshot(next, answer);
		timers.later("save", answer.whole ? 0 : SAVE_AFTER_MS, queue.saveSnapshot);
		timers.cancel("rest");
		timers.later("rest", restAfter(answer), () => isBehind && refresh());
	}

	/** Fetches changes, starting no earlier than now. Gives whether the server answered. */
	function refresh() {
		waiting ??= sendWhenFree(() => {
			[waiting, isBehind] = [null, false];
			return fetchChanges();
		}).then((answered) => {
			timers.cancel("poll");
			timers.later(
				"poll",
				answered && hasHints() ? POLL_MS.withHints : POLL_MS.without,
				answered ? catchUp : refresh,
			);
			return answered;
		});
		return waiting;
	}

	async function fetchOrders() {
		const { snapshot, actions } = queue.state();
		if (!watched || actions.some(isUnsure)) return;
		const { topic, workCenterId } = watched;
		const earlier =
			snapshot.newerOrders?.topic === topic
				? snapshot.newerOrders
				: { topic, rev: snapshot.rev, orders: [] };
		const answer = await http.get("/working-set/orders", {
			params: { since: earlier.rev, workCenterId },
		});
		if (answer.items?.length === 0) return;
		const next = withNewerOrders(snapshot, { ...earlier, included: bookedIds(actions) }, answer);
		if (next) await queue.showNewerOrders(next);
		else refresh();
	}

	function refreshOrders() {
		areOrdersBehind = timers.has("orders");
		if (areOrdersBehind) return;
		timers.later("orders", ORDERS_EVERY_MS, () => areOrdersBehind && refreshOrders());
		sendWhenFree(fetchOrders);
	}

	/** Something has changed. During a rest, only the orders that are on screen are fetched. */
	function catchUp() {
		isBehind = true;
		if (!timers.has("rest")) refresh();
		else if (watched) refreshOrders();
	}

	/** Takes the topics of the screen in front. */
	function watch(topics) {
		const [topic] = topics.filter((name) => /^(orders$|workCenter:)/.test(name));
		watched = topic ? { topic, workCenterId: topic.split(":")[1] } : null;
		const counting = topics.flatMap((name) => /^counting:(.*)/.exec(name)?.[1] ?? []);
		if (counting.join() !== countsOnScreen.join()) timers.cancel("rest");
		countsOnScreen = counting;
		// Orders elsewhere may be behind, and only a fetch of all changes brings them up.
		if (watched && fetchedOnly && watched.workCenterId !== fetchedOnly) timers.cancel("rest");
	}

	return { refresh, catchUp, watch };
}
