// Sends a queue in order, and fetches what changed. The two never overlap, and a fetch asks which
// unanswered actions it includes, so an action can never show twice.
import { Refusal } from "../../../rules/refusal.js";
import { oneAtATime } from "./oneAtATime.js";
import { discarded, isStuck, nextToSend, retryDelay, sentAgain } from "./decisions.js";
import { fetching } from "./fetching.js";
import { sendNext } from "./sending.js";
import { namedTimers } from "./timers.js";

const FETCH_AFTER_SEND_MS = 300;
/** Drawing each step of a long queue would take ten times as long as sending it. */
const PROGRESS_EVERY_MS = 1000;
const NO_FETCHING = { refresh: async () => false, catchUp() {} };

/**
 * `onConnection({online, isTooOld})` follows each request, and `onNews(action)` hears of an action
 * that the server refused or did only in part. It polls more often unless `hasHints()`. With
 * `onlySends`, nothing is fetched. For `onProgress`, see fetching.js.
 */
export function startSync({
	onConnection = () => {},
	onNews = () => {},
	onProgress = () => {},
	hasHints = () => true,
	onlySends = false,
	...parts
}) {
	const { queue } = parts;
	const inTurn = oneAtATime();
	const timers = namedTimers();
	let stopped = false;
	let draining = null;
	let failures = 0;

	async function send(job) {
		if (stopped) return false;
		try {
			await job();
			onConnection({ online: true, isTooOld: false });
			return true;
		} catch (error) {
			if (!(error instanceof Refusal) && !stopped) throw error;
			onConnection({
				online: error.code !== "unreachable",
				isTooOld: error.code === "app_too_old",
			});
			return false;
		}
	}
	const sendWhenFree = (job) => inTurn(() => send(job));
	const fetches = onlySends
		? NO_FETCHING
		: fetching({ ...parts, hasHints, onProgress }, { timers, send, sendWhenFree });
	const fetchSoon = () => timers.later("fetch", FETCH_AFTER_SEND_MS, fetches.catchUp);

	async function sendAll() {
		if (!nextToSend(queue.state().actions)) return;
		while (!stopped && nextToSend(queue.state().actions)) {
			if (!(await sendWhenFree(() => sendNext(parts, onNews)))) {
				return timers.later("resend", retryDelay(++failures), drain);
			}
			failures = 0;
			timers.later("progress", PROGRESS_EVERY_MS, queue.show);
			timers.cancel("fetch");
		}
		// Not sooner, since each fetch has the device decide all that is still queued again.
		fetchSoon();
		if (timers.has("progress")) queue.show();
		timers.cancel("progress");
	}

	function drain() {
		if (timers.has("resend")) return draining;
		draining ??= sendAll().finally(() => {
			draining = null;
			if (!stopped && nextToSend(queue.state().actions)) drain();
		});
		return draining;
	}

	const thenDrain = async (changing) => {
		const result = await changing;
		drain();
		return result;
	};

	/** Changes the actions that pass `test` as their user asks, and sends without waiting out the delay. */
	function change(keys, test, changesOf) {
		timers.cancel("resend");
		const update = (key) =>
			queue.updateUnseen(key, (action) => (test(action) ? changesOf(action) : null));
		return thenDrain(Promise.all(keys.map(update)).finally(queue.show));
	}

	return {
		...fetches,

		/** Each action sent brings a hint back, so hints wait for the end of the sending. */
		catchUp: () => draining ?? fetches.catchUp(),

		/** The connection may be back: tries at once, without waiting out the delay. */
		async wake() {
			await queue.pickUp();
			timers.cancel("resend");
			await drain();
			return fetches.refresh();
		},

		/** The request waits for a timer, so that the screen is drawn first. */
		async perform(...given) {
			const action = await queue.perform(...given);
			timers.later("send", 0, drain);
			return action;
		},

		adopt: (actions) => thenDrain(queue.adopt(actions)),

		/** `reading` answers a refusal that asked how the action was meant. */
		retry: (keys, reading) =>
			change(keys, isStuck, (action) => ({
				...sentAgain(action),
				reading: action.status === "failed" ? reading : action.reading,
			})),
		discard: (keys) => change(keys, isStuck, discarded),
		setAside: (key) =>
			change(
				[key],
				({ status }) => status === "pending",
				() => ({ status: "aside" }),
			),

		/** The user has seen what a bulk action skipped. */
		acknowledge: (key) => queue.update(key, () => ({ skipped: undefined })),

		/** Ends all timers, and resolves once no request is out. */
		async stop() {
			stopped = true;
			const unsaved = timers.has("save");
			timers.stop();
			if (unsaved) await queue.saveSnapshot();
			await inTurn(() => {});
		},
	};
}
