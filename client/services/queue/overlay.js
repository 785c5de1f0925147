// What a screen shows: the server's state with the queued actions applied.
import { refusalOf } from "../../../rules/refusal.js";
import { ACTIONS } from "../actions/index.js";
import { draftOf, meIn } from "../workingSet/view.js";

/** Judges one action and puts its effect into the draft. Gives what the action reports. */
export function applyAction(draft, action) {
	const { at, originalUserId, body } = action;
	const context = { ...meIn(draft), at, originalUserId, entryId: body.id };
	return ACTIONS[action.kind].apply(draft, action, context);
}

/** An action that the newer state no longer allows shows nothing. The server will decide it. */
export function overlay({ view, included }, actions) {
	const held = new Set(included);
	const waiting = actions.filter(
		({ status, clientOpId }) => status !== "failed" && !held.has(clientOpId),
	);
	if (waiting.length === 0) return view;
	const draft = draftOf(view);
	for (const action of waiting) refusalOf(() => applyAction(draft, action));
	return draft;
}
