// What a screen shows: the server's state with the queued actions applied.
import { putDecision } from "../../../rules/actions/define.js";
import { definitionOf } from "../../../rules/actions/index.js";
import { draftOf, meIn } from "../../../rules/facts/view.js";
import { refusalOf } from "../../../rules/refusal.js";
import { takesEffect } from "./decisions.js";

/** The actor that the server will see in a queued action. */
function actorOf(view, { at, seenRev, originalUserId, body, reading }) {
	const me = meIn(view);
	const people = originalUserId && { userId: originalUserId, sentBy: me.userId };
	return { ...me, ...people, at, moment: { at, seenRev }, entryId: body.id, reading };
}

/** Decides one action and puts its effect into the draft. Gives the decision. */
export function applyAction(draft, action) {
	const actor = actorOf(draft, action);
	const decision = definitionOf(action).decide(draft, action, actor);
	putDecision(draft, decision, actor);
	return decision;
}

/** An action that the newer state no longer allows shows nothing. The server will decide it. */
export function overlay({ view, included, newerOrders }, actions) {
	const inSnapshot = new Set(included);
	const waiting = actions.filter(
		(action) => takesEffect(action) && !inSnapshot.has(action.clientOpId),
	);
	if (waiting.length === 0 && !newerOrders) return view;
	const draft = draftOf(view);
	const applyAll = (some) => some.forEach((action) => refusalOf(() => applyAction(draft, action)));
	// Orders that were fetched by themselves already show some actions, while the stock does not.
	// So those actions go first, and the newer orders then replace what they did to orders.
	const inNewerOrders = new Set(newerOrders?.included);
	applyAll(waiting.filter(({ clientOpId }) => inNewerOrders.has(clientOpId)));
	for (const order of newerOrders?.orders.values() ?? []) draft.put("orders", order);
	applyAll(waiting.filter(({ clientOpId }) => !inNewerOrders.has(clientOpId)));
	return draft;
}
