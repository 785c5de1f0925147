// What a screen shows: the server's state with the queued actions applied.
import { refusalOf } from "../../../rules/refusal.js";
import { ACTIONS } from "../actions/index.js";
import { draftOf, meIn } from "../../../rules/facts/view.js";

/** Judges one action and puts its effect into the draft. Gives what the action reports. */
export function applyAction(draft, action) {
	const { at, originalUserId, body } = action;
	const context = { ...meIn(draft), at, originalUserId, entryId: body.id };
	return ACTIONS[action.kind].apply(draft, action, context);
}

/** An action that the newer state no longer allows shows nothing. The server will decide it. */
export function overlay({ view, included, fresher }, actions) {
	const held = new Set(included);
	const waiting = actions.filter(
		({ status, clientOpId }) => status !== "failed" && !held.has(clientOpId),
	);
	if (waiting.length === 0 && !fresher) return view;
	const draft = draftOf(view);
	const inFresher = new Set(fresher?.included);
	function applyAll(isInFresher) {
		for (const action of waiting) {
			if (inFresher.has(action.clientOpId) === isInFresher)
				refusalOf(() => applyAction(draft, action));
		}
	}
	// The fresher orders hold some of the actions, but the stock beside them does not.
	applyAll(true);
	for (const order of fresher?.orders.values() ?? []) draft.put("orders", order);
	applyAll(false);
	return draft;
}
