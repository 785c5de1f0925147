// The queue's decisions, as pure functions.
//
// An action's status is "pending" (to be sent), "booked" (until a saved snapshot includes it),
// "failed" (refused: Retry or Discard) or "aside" (its outcome is unknown, and it waits for Retry).
// A booked bulk action keeps its `skipped` list until the user has seen it.
import { LIMITS } from "../../../rules/limits.js";

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;
const WORTH_RESENDING = [401, 408, 429];

export const retryDelay = (failures) =>
	Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);

export const isRefusedForGood = ({ status }) => status < 500 && !WORTH_RESENDING.includes(status);

export const isStuck = ({ status }) => status === "failed" || status === "aside";

/** Sent at least once, with no answer that says whether it was booked. */
export const isUnsure = ({ status, attempts }) =>
	status === "aside" || (status === "pending" && attempts > 0);

/** What the badge counts. */
export const isOpen = (action) => action.status !== "booked" || Boolean(action.skipped);

/**
 * A step that a colleague took first leaves nothing undone, so the deductions behind it go on.
 * Otherwise they would wait for a user who may have gone home.
 */
const holdsOthers = (action) =>
	isStuck(action) && !(action.kind === "step" && action.lastCode === "already_there");

/** Walks the queue, and yields each pending action with whether a `blocks` action holds it back. */
function* withHolds(actions, blocks) {
	const blocked = new Set();
	for (const action of actions) {
		if (action.status === "booked") continue;
		const held = action.touches.some((thing) => blocked.has(thing));
		if (held || blocks(action)) for (const thing of action.touches) blocked.add(thing);
		if (action.status === "pending") yield { action, held };
	}
}

/** The first pending actions that share nothing with an earlier stuck or held one. */
function sendable(actions, most) {
	const free = [];
	for (const { action, held } of withHolds(actions, holdsOthers)) {
		if (!held) free.push(action);
		if (free.length === most) break;
	}
	return free;
}

export const nextToSend = (actions) => sendable(actions, 1)[0] ?? null;

/** After a try without an answer, actions go one by one, so that a fault shows on its own action. */
export const nextBatch = (actions) =>
	sendable(actions, actions.some(isUnsure) ? 1 : LIMITS.batchWrites);

/** The pending actions that wait for a stuck one, or for the one given. */
export function heldBack(actions, by) {
	const blocks = (action) => holdsOthers(action) && (!by || action.key === by.key);
	const holds = [...withHolds(actions, blocks)];
	return holds.filter(({ held }) => held).map(({ action }) => action);
}

/**
 * A refused action gets a new id, and one whose outcome is unknown keeps its own. The id is counted
 * up, not drawn, so the same Retry in two browser tabs is one request.
 */
export function retried({ status, key, retries = 0 }) {
	if (status !== "failed") return { status: "pending" };
	const clientOpId = `${key}-${retries + 1}`;
	return {
		status: "pending",
		clientOpId,
		retries: retries + 1,
		attempts: 0,
		lastError: null,
		lastCode: null,
	};
}

/** When an action is taken, on the server's clock, after all that the device has seen or done. */
export function momentOf(now, { clockOffset, serverNow }, lastAction) {
	const last = lastAction ? Date.parse(lastAction.at) : 0;
	return new Date(Math.max(now + clockOffset, serverNow + 1, last + 1)).toISOString();
}
