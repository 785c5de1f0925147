// The queue's decisions, as pure functions.
//
// A queued action is `{key, clientOpId, kind, path, params, body, label, at, seenRev, status, …}`.
// Its status is "pending" (to be sent), "booked" (until a saved snapshot includes it), "failed"
// (refused: Retry or Discard) or "aside" (its outcome is unknown, and it waits for Retry).
// A booked bulk action keeps its `skipped` list until the user has seen it. One that is `discarded`
// no longer shows, and is still sent, so that the server can tell a supervisor of it.
import { definitionOf } from "../../../rules/actions/index.js";
import { LIMITS } from "../../../rules/limits.js";

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;
const WORTH_RESENDING = [401, 408, 426, 429];

export const retryDelay = (failures) =>
	Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);

export const isRefusedForGood = ({ status }) => status < 500 && !WORTH_RESENDING.includes(status);

export const isStuck = ({ status }) => status === "failed" || status === "aside";

/** It was refused, and a supervisor can book it without this device. */
export const isListed = ({ status, refusedId }) => status === "failed" && Boolean(refusedId);

/** Sent at least once, with no answer that says whether it was booked. */
export const isUnsure = ({ status, attempts }) =>
	status === "aside" || (status === "pending" && attempts > 0);

/** What the badge counts. */
export const isOpen = (action) =>
	!action.discarded && (action.status !== "booked" || Boolean(action.skipped));

/** Whether the screens show its effect. */
export const takesEffect = (action) => action.status !== "failed" && !action.discarded;

const isPending = ({ status }) => status === "pending";

export const nextToSend = (actions) => actions.find(isPending);

/** After a try without an answer, actions go one by one, so that a fault shows on its own action. */
export const nextBatch = (actions) =>
	actions.filter(isPending).slice(0, actions.some(isUnsure) ? 1 : LIMITS.batchWrites);

/** The orders, counts or other documents that an action works on. */
export const documentIdsOf = (action) =>
	[action.params.id ?? [], action.body.orderIds ?? []].flat();

/** The worker has since taken it back, so its refusal is no news to them. */
export const isUndoneIn = (actions, { body }) =>
	actions.some(
		(other) => takesEffect(other) && definitionOf(other).undoes?.(other).includes(body.id),
	);

/** A supervisor has booked or dismissed all that the server refused of it. */
export function isSettledIn({ refusedActions }, { status, refusedId, skipped }) {
	const isSettled = (id) => (refusedActions.get(id)?.status ?? "open") !== "open";
	if (skipped) return skipped.every((part) => isSettled(part.refusedId));
	return status === "failed" && isSettled(refusedId);
}

/**
 * A refused action gets a new id, and one whose outcome is unknown keeps its own. The id is counted
 * up, not drawn, so the same Retry in two browser tabs is one request.
 */
export function sentAgain({ status, key, retries = 0 }) {
	if (status !== "failed") return { status: "pending" };
	const clientOpId = `${key}-${retries + 1}`;
	return { status: "pending", clientOpId, retries: retries + 1, attempts: 0, lastError: null };
}

/** The server is to "list" it for a supervisor, unless a supervisor says to "dismiss" it. */
export const discarded = (action, outcome = "list") => ({
	...sentAgain(action),
	discarded: outcome,
});

/**
 * When an action is taken: `at`, on the server's clock and after all that the device has seen or
 * done. By its `clockOffset`, the server can later tell that the device's clock has jumped.
 */
export function timeOfAction(now, { clockOffset, serverNow, rev = 0 }, lastAction) {
	const last = lastAction ? Date.parse(lastAction.at) : 0;
	const ms = Math.max(now + clockOffset, serverNow + 1, last + 1);
	return { at: new Date(ms).toISOString(), clockOffset: ms - now, seenRev: rev };
}
