// The signed-in user's working set, active registration and queue, as the screens read them.
import { create } from "zustand";
import { isoTime } from "../../../rules/time";
import { meIn, viewOf } from "../../../rules/facts/view";

export const NO_WORK = {
	view: viewOf(),
	actions: [],
	snapshot: null,
	online: true,
	isTooOld: false,
	// The share of a download in pages that has arrived, while there is one.
	downloaded: null,
	live: false,
	sync: null,
	http: null,
	hints: null,
};

export const useWorkStore = create(() => NO_WORK);

export const currentView = () => useWorkStore.getState().view;

/** Decides an action of rules/actions, saves it and queues it. Gives it, with its `decision`. */
export const perform = (definition, params, body, onSaved) =>
	useWorkStore.getState().sync.perform(definition, params, body, onSaved);

/** The server's clock, as well as this device knows it. */
export const serverNow = () => Date.now() + (useWorkStore.getState().snapshot?.clockOffset ?? 0);

/** The signed-in user at this moment, as the rules take an actor. */
export const actorNow = () => ({ ...meIn(currentView()), at: isoTime(serverNow()) });
