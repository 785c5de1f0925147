// Sends a queue in order, and fetches what changed. The two never overlap, and a fetch asks which
// unanswered actions it includes, so an action can never show twice.
import { Refusal } from "../../../rules/refusal.js";
import { oneAtATime } from "../oneAtATime.js";
import { ownerOf, queryKeys } from "../queryKeys.js";
import { cursorAt, nextSnapshot } from "../workingSet/snapshot.js";
import {
	isRefusedForGood,
	isStuck,
	isUnsure,
	nextToSend,
	retried,
	retryDelay,
} from "./decisions.js";

const POLL_MS = { withHints: 15_000, without: 3000 };
const FETCH_AFTER_SEND_MS = 300;
const SAVE_AFTER_MS = 500;
const FETCH_TIMEOUT_MS = 120_000;

const idsOf = (actions) => actions.map(({ clientOpId }) => clientOpId);

/** What the server skipped in a bulk action, if anything. */
const skippedIn = (answer) => (answer.skipped?.length > 0 ? answer.skipped : undefined);

/**
 * `onOnline(isOnline)` follows the connection, and `onNews(action)` hears of an action that the
 * server refused or did only in part. It polls more often unless `hasHints()`. With
 * `fetches: false` the queue is only sent.
 */
export function startSync({
	session,
	queue,
	http,
	device,
	queryClient,
	onOnline = () => {},
	onNews = () => {},
	hasHints = () => true,
	fetches = true,
}) {
	const onTheLine = oneAtATime();
	const timers = new Map();
	let [stopped, draining, waitingFetch, failures] = [false, null, null, 0];

	function later(name, ms, job) {
		if (stopped || timers.has(name)) return;
		const run = () => {
			timers.delete(name);
			job();
		};
		timers.set(name, setTimeout(run, ms));
	}

	function cancel(name) {
		clearTimeout(timers.get(name));
		timers.delete(name);
	}

	/** Gives whether the job got through. */
	async function reaches(job) {
		try {
			await job();
			onOnline(true);
			return true;
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
			onOnline(error.code !== "unreachable");
			return false;
		}
	}

	async function send({ key }) {
		const countTry = ({ status, attempts }) =>
			status === "pending" ? { attempts: attempts + 1 } : null;
		const action = !stopped && (await queue.update(key, countTry));
		if (!action) return;
		const { path, body, clientOpId, at, originalUserId } = action;
		let outcome;
		try {
			const answer = await http.post(
				path,
				{ ...body, clientOpId, at, originalUserId },
				{ headers: { prefer: "return=minimal" } },
			);
			outcome = { status: "booked", lastError: null, skipped: skippedIn(answer) };
		} catch (error) {
			outcome = { lastError: error.message, lastStatus: error.status };
			if (!isRefusedForGood(error)) {
				await queue.update(key, () => outcome);
				throw error;
			}
			outcome.status = "failed";
		}
		const settled = await queue.update(key, () => outcome);
		if (settled && (outcome.status === "failed" || outcome.skipped)) onNews(settled);
	}

	async function sendAll() {
		for (let next; !stopped && (next = nextToSend(queue.state().actions));) {
			if (!(await reaches(() => onTheLine(() => send(next))))) {
				return later("resend", retryDelay(++failures), drain);
			}
			failures = 0;
			cancel("fetch");
			later("fetch", FETCH_AFTER_SEND_MS, refresh);
		}
	}

	function drain() {
		if (timers.has("resend")) return draining;
		draining ??= sendAll().finally(() => {
			draining = null;
			if (!stopped && nextToSend(queue.state().actions)) drain();
		});
		return draining;
	}

	async function fetchChanges() {
		const { snapshot, actions } = queue.state();
		const booked = idsOf(actions.filter(({ status }) => status === "booked"));
		const params = {
			cursor: cursorAt(snapshot, device.now()),
			unsure: idsOf(actions.filter(isUnsure)).join(",") || undefined,
		};
		const answer = await http.get("/working-set", {
			params,
			...(!params.cursor && { timeout: FETCH_TIMEOUT_MS }),
		});
		const next = nextSnapshot(snapshot, answer, booked, device.now());
		if (!stopped) await queue.takeSnapshot(next, answer);
		later("save", answer.whole ? 0 : SAVE_AFTER_MS, queue.saveSnapshot);
		return next;
	}

	/** Fetches changes, starting no earlier than now. Gives whether the server answered. */
	function refresh() {
		if (stopped || !fetches) return Promise.resolve(false);
		waitingFetch ??= onTheLine(async () => {
			waitingFetch = null;
			const queryKey = queryKeys.workingSet(ownerOf(session));
			const query = { queryKey, queryFn: fetchChanges, structuralSharing: false, gcTime: Infinity };
			const answered = await reaches(() =>
				queryClient.fetchQuery({ ...query, staleTime: 0, retry: false }),
			);
			cancel("poll");
			later("poll", answered && hasHints() ? POLL_MS.withHints : POLL_MS.without, refresh);
			return answered;
		});
		return waitingFetch;
	}

	/** The connection may be back: tries at once, without waiting out the delay. */
	async function wake() {
		cancel("resend");
		await drain();
		return refresh();
	}

	const thenDrain = async (change) => {
		const result = await change;
		drain();
		return result;
	};

	return {
		refresh,
		wake,
		perform: (kind, input) => thenDrain(queue.perform(kind, input)),

		adopt: (actions) => thenDrain(queue.adopt(actions)),

		retry(key) {
			cancel("resend");
			return thenDrain(queue.update(key, (action) => (isStuck(action) ? retried(action) : null)));
		},

		discard: (key) => thenDrain(queue.discard((action) => action.key === key && isStuck(action))),

		setAside(key) {
			cancel("resend");
			return thenDrain(
				queue.update(key, ({ status }) => (status === "pending" ? { status: "aside" } : null)),
			);
		},

		/** The user has seen what a bulk action skipped. */
		acknowledge: (key) => queue.update(key, () => ({ skipped: undefined })),

		/** Ends all timers, and resolves once nothing is on the line. */
		async stop() {
			stopped = true;
			const unsaved = timers.has("save");
			for (const name of [...timers.keys()]) cancel(name);
			if (unsaved) await queue.saveSnapshot();
			await onTheLine(() => {});
		},
	};
}
