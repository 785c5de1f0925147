// One user's work on this device: the snapshot, the queued actions, and the view of both.
// Each change is saved before it shows. Sending and fetching are in sync.js.
import { pathOf } from "../../../rules/actions/define.js";
import { actionAt, describeAction } from "../../../rules/actions/index.js";
import { deviceRefusals } from "../../../rules/refusals/device.js";
import { generalRefusals } from "../../../rules/refusals/general.js";
import { hasRole } from "../../../rules/roles.js";
import { parseInput } from "../../../rules/schemas/parse.js";
import { oneAtATime } from "./oneAtATime.js";
import { ownerOf } from "../server/queryKeys.js";
import { openDownload } from "../workingSet/download.js";
import { savedSnapshot } from "../workingSet/savedSnapshot.js";
import { changesIn, firstSnapshot } from "../workingSet/snapshot.js";
import { draftOf, meIn } from "../../../rules/facts/view.js";
import { isSettledIn, takesEffect, timeOfAction } from "./decisions.js";
import { applyAction, overlay } from "./overlay.js";
import { savedQueue } from "./savedQueue.js";

/** A stored action is known by its path, whichever release queued it. */
const withKind = (action) => ({ ...action, ...actionAt(action.path) });

/** `device` is `{storage, bulkStore, newId, now}`. `onChange` gets `{snapshot, actions, view}`. */
export async function openQueue(session, device, onChange) {
	const stored = savedQueue(device.storage, ownerOf(session));
	const cache = savedSnapshot(device.bulkStore, ownerOf(session));
	const inTurn = oneAtATime();
	const inSaveTurn = oneAtATime();
	let state = {
		snapshot: (await cache.load()) ?? firstSnapshot(session),
		actions: (await stored.load()).map(withKind),
	};
	let shown;

	const download = await openDownload(cache.pages, state.snapshot);

	/** The view is worked out when it is first read, so that changes which nobody sees cost nothing. */
	function keep({ snapshot = state.snapshot, actions = state.actions, view, showsAsBefore }) {
		const own = showsAsBefore ? shown : { view };
		shown = own;
		state = {
			snapshot,
			actions,
			get view() {
				return (own.view ??= overlay(snapshot, actions));
			},
		};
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

	async function perform(definition, params, fields, onSaved) {
		const { kind, role } = definition;
		if (!hasRole(meIn(state.view).roles, role)) throw generalRefusals.roleMissing(role);
		const clientOpId = device.newId();
		const entry = "id" in definition.body.shape && { id: clientOpId };
		const entered = { params, body: { ...fields, ...entry } };
		const body = parseInput(definition.body, definition.withSeen(state.view, entered));
		const action = {
			key: clientOpId,
			clientOpId,
			kind,
			path: pathOf(definition, params),
			params,
			body,
			label: describeAction(state.view, definition, { params, body }),
			position: nextPosition(),
			...timeOfAction(
				device.now(),
				state.snapshot,
				state.actions.findLast(({ status }) => status === "pending"),
			),
			userName: session.user.name,
			status: "pending",
			attempts: 0,
			lastError: null,
		};
		const view = draftOf(state.view);
		const decision = applyAction(view, action);
		await save(action);
		onSaved?.();
		publish({ actions: [...state.actions, action], view });
		return { ...action, decision };
	}

	async function adopt(given) {
		const own = new Set(state.actions.map(({ key }) => key));
		const first = nextPosition();
		const adopted = given
			.filter(({ key }) => !own.has(key))
			.map((action, index) => ({ ...withKind(action), position: first + index }));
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
		const showsAsBefore = takesEffect(before) === takesEffect(action);
		const actions = state.actions.map((other) => (other === before ? action : other));
		commit({ actions, showsAsBefore });
		return action;
	}

	/** A booked action leaves the device only once a saved snapshot shows it instead. */
	async function saveSnapshot() {
		const { snapshot } = state;
		await cache.save(snapshot).catch(cache.drop);
		await download.dropUsedPages();
		await inTurn(async () => {
			const included = new Set(snapshot.included);
			const settled = state.actions.filter(
				({ status, skipped, clientOpId }) =>
					status === "booked" && !skipped && included.has(clientOpId),
			);
			if (settled.length > 0) await remove(settled, { showsAsBefore: true });
		});
	}

	publish({});
	return {
		state: () => state,
		download,

		/**
		 * Judges an action, saves it, and only then shows it. A refusal is thrown, and leaves no trace.
		 * What `onSaved()` changes on screen is drawn together with the action.
		 */
		perform: (...action) => inTurn(() => perform(...action)),

		/** Takes on another user's actions, behind this user's own. */
		adopt: (actions) => inTurn(() => adopt(actions)),

		/** Takes on what this user queued in another tab of the browser, which may have been closed. */
		pickUp: () =>
			inTurn(async () => {
				const actions = await stored.load(state.actions);
				if (actions.length > state.actions.length) publish({ actions: actions.map(withKind) });
			}),

		/** Changes an action by `changesOf(action)`, unless that gives null. */
		update: (key, changesOf) => inTurn(() => update(key, changesOf, publish)),

		/** As `update`, but the change shows only with the next one, or with `show()`. */
		updateUnseen: (key, changesOf) => inTurn(() => update(key, changesOf, keep)),
		show: () => onChange(state),

		/** The cards of what a supervisor has settled go with it. */
		takeSnapshot: (snapshot, answer) =>
			inTurn(async () => {
				cache.noteChanges(changesIn(answer, state.snapshot), answer.whole);
				const isPlain = ({ included, newerOrders }) => included.length === 0 && !newerOrders;
				const same =
					snapshot.view === state.snapshot.view && [snapshot, state.snapshot].every(isPlain);
				const settled = state.actions.filter((action) => isSettledIn(snapshot.view, action));
				if (settled.length > 0) await remove(settled, { snapshot });
				else publish({ snapshot, showsAsBefore: same });
			}),

		showNewerOrders: (snapshot) => inTurn(() => publish({ snapshot })),

		saveSnapshot: () => inSaveTurn(saveSnapshot),
	};
}
