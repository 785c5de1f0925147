// One user's work on this device: the snapshot, the queued actions, and the view of both.
// Each change is saved before it shows. Sending and fetching are in sync.js.
import { deviceRefusals } from "../../../rules/refusals/device.js";
import { generalRefusals } from "../../../rules/refusals/general.js";
import { hasRole } from "../../../rules/roles.js";
import { ACTIONS } from "../actions/index.js";
import { oneAtATime } from "./oneAtATime.js";
import { ownerOf } from "../server/queryKeys.js";
import { savedSnapshot } from "../workingSet/savedSnapshot.js";
import { changesIn, firstSnapshot } from "../workingSet/snapshot.js";
import { draftOf, meIn } from "../../../rules/facts/view.js";
import { isOpen, momentOf } from "./decisions.js";
import { applyAction, overlay } from "./overlay.js";
import { savedQueue } from "./savedQueue.js";

/** `device` is `{storage, bulkStore, newId, now}`. `onChange` gets `{snapshot, actions, view}`. */
export async function openQueue(session, device, onChange) {
	const stored = savedQueue(device.storage, ownerOf(session));
	const cache = savedSnapshot(device.bulkStore, ownerOf(session));
	const inTurn = oneAtATime();
	const inSaveTurn = oneAtATime();
	let state = {
		snapshot: (await cache.load()) ?? firstSnapshot(session),
		actions: await stored.load(),
	};

	function keep(changes) {
		state = { ...state, ...changes };
		if (!changes.view) state.view = overlay(state.snapshot, state.actions);
	}

	function publish(changes) {
		keep(changes);
		onChange(state);
	}

	/** The queue comes first: when the store is full, the caches give way. */
	async function save(action) {
		await stored.save(action).catch(async () => {
			try {
				await cache.dropAll();
				await stored.save(action);
			} catch {
				throw deviceRefusals.storeFull();
			}
		});
	}

	async function remove(actions, changes) {
		await stored.remove(actions);
		const gone = new Set(actions.map(({ key }) => key));
		publish({ ...changes, actions: state.actions.filter(({ key }) => !gone.has(key)) });
	}

	const nextPosition = () => (state.actions.at(-1)?.position ?? 0) + 1;

	async function perform(kind, input, onSaved) {
		const { role, create } = ACTIONS[kind];
		if (!hasRole(meIn(state.view).roles, role)) throw generalRefusals.roleMissing(role);
		const clientOpId = device.newId();
		const action = {
			key: clientOpId,
			clientOpId,
			kind,
			position: nextPosition(),
			at: momentOf(device.now(), state.snapshot, state.actions.findLast(isOpen)),
			userName: session.user.name,
			status: "pending",
			attempts: 0,
			lastError: null,
			...create(state.view, input, clientOpId),
		};
		const view = draftOf(state.view);
		const report = applyAction(view, action);
		await save(action);
		onSaved?.();
		publish({ actions: [...state.actions, action], view });
		return { ...action, report };
	}

	async function adopt(given) {
		const own = new Set(state.actions.map(({ key }) => key));
		const first = nextPosition();
		const adopted = given
			.filter(({ key }) => !own.has(key))
			.map((action, index) => ({ ...action, position: first + index }));
		for (const action of adopted) await save(action);
		publish({ actions: [...state.actions, ...adopted] });
	}

	async function update(key, changesOf, commit) {
		const before = state.actions.find((action) => action.key === key);
		const changes = before && changesOf(before);
		if (!changes) return null;
		const action = { ...before, ...changes };
		// A full store must not stop the queue from draining, unless a new id would be forgotten.
		await save(action).catch((error) => {
			if (changes.clientOpId) throw error;
		});
		const showsAsBefore = (before.status === "failed") === (action.status === "failed");
		const actions = state.actions.map((other) => (other === before ? action : other));
		commit({ actions, view: showsAsBefore ? state.view : null });
		return action;
	}

	/** A booked action leaves the device only once a saved snapshot shows it instead. */
	async function saveSnapshot() {
		const { snapshot } = state;
		await cache.save(snapshot).catch(cache.drop);
		await inTurn(async () => {
			const included = new Set(snapshot.included);
			const settled = state.actions.filter(
				(action) => !isOpen(action) && included.has(action.clientOpId),
			);
			if (settled.length > 0) await remove(settled, { view: state.view });
		});
	}

	publish({});
	return {
		state: () => state,

		/**
		 * Judges an action, saves it, and only then shows it. A refusal is thrown, and leaves no trace.
		 * What `onSaved()` changes on screen is drawn together with the action.
		 */
		perform: (kind, input, onSaved) => inTurn(() => perform(kind, input, onSaved)),

		/** Takes on another user's actions, behind this user's own. */
		adopt: (actions) => inTurn(() => adopt(actions)),

		/** Takes on what this user queued in another tab of the browser, which may have been closed. */
		pickUp: () =>
			inTurn(async () => {
				const actions = await stored.load(state.actions);
				if (actions.length > state.actions.length) publish({ actions });
			}),

		/** Changes an action by `changesOf(action)`, unless that gives null. */
		update: (key, changesOf) => inTurn(() => update(key, changesOf, publish)),

		/** As `update`, but the change shows only with the next one, or with `show()`. */
		updateUnseen: (key, changesOf) => inTurn(() => update(key, changesOf, keep)),
		show: () => onChange(state),

		/** Drops the actions that pass `test`. */
		discard: (test) => inTurn(() => remove(state.actions.filter(test))),

		takeSnapshot: (snapshot, answer) =>
			inTurn(() => {
				cache.noteChanges(changesIn(answer, state.snapshot), answer.whole);
				const isPlain = ({ included, fresher }) => included.length === 0 && !fresher;
				const same =
					snapshot.view === state.snapshot.view && [snapshot, state.snapshot].every(isPlain);
				publish({ snapshot, view: same ? state.view : null });
			}),

		showFresher: (snapshot) => inTurn(() => publish({ snapshot })),

		saveSnapshot: () => inSaveTurn(saveSnapshot),
	};
}
