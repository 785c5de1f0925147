// Keeps the snapshot fresh, at a pace that a busy plant's server and Wi-Fi can bear.
import { rowsIn } from "../workingSet/download.js";
import { joinedChanges } from "../workingSet/joining.js";
import { cursorAt, nextSnapshot, withNewerOrders } from "../workingSet/snapshot.js";
import { definitionOf } from "../../../rules/actions/index.js";
import { meIn, mergeChanges } from "../../../rules/facts/view.js";
import { LIMITS } from "../../../rules/limits.js";
import { documentIdsOf, isRefusedForGood, isUnsure } from "./decisions.js";
import { oneAtATime } from "./oneAtATime.js";

const POLL_MS = { withHints: 15_000, without: 3000 };
const REST_MS = { least: 200, perRow: 50, most: 30_000 };
const ORDERS_EVERY_MS = 700;
const SAVE_AFTER_MS = 500;
/** A large answer may wait its turn on the server, and then cross a weak Wi-Fi. */
const LARGE_ANSWER = { timeout: 60_000 };

const isOnACount = (action) => definitionOf(action).document === "counts";
const idsOf = (actions) => actions.map(({ clientOpId }) => clientOpId);
const bookedIds = (actions) => idsOf(actions.filter(({ status }) => status === "booked"));

/** The more that a fetch brought, the longer hints wait, so they never set off a storm. */
function restAfter({ whole, changes }) {
	const rows = whole ? 0 : rowsIn(changes);
	return Math.min(REST_MS.least + rows * REST_MS.perRow, REST_MS.most);
}

/**
 * `send(job)` runs a request and gives whether it got through, and `sendWhenFree(job)` does so when no
 * other is out. `onProgress(share)` follows a download in pages, and gets null at its end.
 */
export function fetching(
	{ queue, http, device, hasHints, onProgress },
	{ timers, send, sendWhenFree },
) {
	const { download } = queue;
	const inFetchTurn = oneAtATime();
	let waiting = null;
	let watched = null;
	let shownProgress = null;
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
		waiting = null;
		isBehind = false;
		const { snapshot, actions } = queue.state();
		const cursor = download.cursor() ?? cursorAt(snapshot, device.now());
		const onlyAt = onlyWorkCenter(queue.state());
		const params = {
			cursor,
			inParts: true,
			seen: download.seen(),
			unsure: idsOf(actions.filter(isUnsure)).join(",") || undefined,
			workCenterId: onlyAt,
			counting: countsAtWork(queue.state()).join(",") || undefined,
		};
		const isLarge = !cursor || download.isUnderWay();
		const sent = await http.get("/working-set", { params, ...(isLarge && LARGE_ANSWER) });
		if (sent.more?.length > 0) return download.addAnswer(sent, snapshot);

		// Only this answer is of one moment with the queue, so the pages before it show only now.
		const earlier = download.takeAll();
		const pages = sent.whole ? [sent] : [...earlier, sent];
		const { whole } = pages[0];
		const answer = { ...sent, whole, changes: joinedChanges(pages, !whole && snapshot.view) };
		const next = nextSnapshot(snapshot, answer, bookedIds(actions), device.now());
		await queue.takeSnapshot({ ...next, onlyAt }, answer);
		timers.later("save", whole ? 0 : SAVE_AFTER_MS, queue.saveSnapshot);
		timers.cancel("rest");
		timers.later("rest", restAfter(answer), () => isBehind && refresh());
	}

	async function fetchPage() {
		const params = { page: download.nextPage() };
		try {
			await download.addPage(await http.get("/working-set/pages", { params, ...LARGE_ANSWER }));
		} catch (error) {
			// As after a change of the user's roles. The next fetch starts afresh.
			if (isRefusedForGood(error)) download.takeAll();
			throw error;
		}
	}

	function showProgress() {
		if (download.progress() !== shownProgress) onProgress((shownProgress = download.progress()));
	}

	/** Pages change nothing on screen, so the queue is sent meanwhile. */
	async function fetchAll() {
		let answered;
		do {
			showProgress();
			answered = await (download.nextPage() ? send(fetchPage) : sendWhenFree(fetchChanges));
		} while (answered && download.isUnderWay());
		showProgress();
		if (!answered) waiting = null;
		return answered;
	}

	/** Fetches changes, starting no earlier than now. Gives whether the server answered. */
	function refresh() {
		waiting ??= inFetchTurn(fetchAll).then((answered) => {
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

	/** Orders elsewhere may be behind, and only a fetch of all changes brings them up. */
	function hasWatchedOrders() {
		const { onlyAt, cursor } = queue.state().snapshot;
		return Boolean(cursor) && (!onlyAt || onlyAt === watched.workCenterId);
	}

	async function fetchOrders() {
		const { snapshot, actions } = queue.state();
		if (!watched || !hasWatchedOrders() || actions.some(isUnsure)) return;
		const { topic, workCenterId } = watched;
		const earlier =
			snapshot.newerOrders?.topic === topic
				? snapshot.newerOrders
				: { topic, rev: snapshot.rev, orders: [] };
		const answer = await http.get("/working-set/orders", {
			params: { since: earlier.rev, workCenterId, inParts: true },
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

	/** Something has changed. During a rest or a download, only the orders on screen are fetched. */
	function catchUp() {
		isBehind = true;
		const isResting = timers.has("rest") && (!watched || hasWatchedOrders());
		if (!isResting) refresh();
		if (watched && (isResting || download.addsToSnapshot())) refreshOrders();
	}

	/** Asks for the containers that these scans mean, since an emptied package is not on the device. */
	const findContainers = (scans) =>
		sendWhenFree(async () => {
			const found = [];
			for (let start = 0; start < scans.length; start += LIMITS.pageSize) {
				const some = scans.slice(start, start + LIMITS.pageSize);
				found.push(await http.post("/working-set/containers", { scans: some }));
			}
			const { snapshot } = queue.state();
			const changes = joinedChanges(found, snapshot.view);
			if (!changes.containers) return;
			const view = mergeChanges(snapshot.view, changes);
			await queue.takeSnapshot({ ...snapshot, view }, { me: meIn(view), changes });
			timers.later("save", SAVE_AFTER_MS, queue.saveSnapshot);
		});

	/** Takes the topics of the screen in front. */
	function watch(topics) {
		const [topic] = topics.filter((name) => /^(orders$|workCenter:)/.test(name));
		watched = topic ? { topic, workCenterId: topic.split(":")[1] } : null;
		const counting = topics.flatMap((name) => /^counting:(.*)/.exec(name)?.[1] ?? []);
		if (counting.join() !== countsOnScreen.join()) timers.cancel("rest");
		countsOnScreen = counting;
	}

	return { refresh, catchUp, watch, findContainers };
}
