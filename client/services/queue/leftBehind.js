// Queues whose users can no longer send them, as a supervisor on that device deals with them.
import { ownerOf } from "../server/queryKeys.js";
import { discarded, isListed } from "./decisions.js";
import { queueOwners, savedQueue } from "./savedQueue.js";

/**
 * The unsent work of the session's colleagues as `{userId, userName, actions, remove()}`. The
 * `departed` sessions are passed over, since their own tokens are still sending.
 */
export async function findLeftBehind(storage, session, departed) {
	const company = ownerOf({ ...session, user: { id: "" } });
	const attended = [session, ...departed].map(ownerOf);
	const found = [];
	for (const owner of await queueOwners(storage)) {
		if (!owner.startsWith(company) || attended.includes(owner)) continue;
		const stored = savedQueue(storage, owner);
		const all = await stored.load();
		const actions = all.filter((action) => action.status !== "booked" && !isListed(action));
		if (actions.length === 0) continue;
		const userId = owner.slice(company.length);
		const { userName } = actions[0];
		found.push({ userId, userName, actions, remove: () => stored.remove(all) });
	}
	return found;
}

/** Each action keeps its id, so one that is in both queues after a crash is still booked once. */
export async function takeOver(sync, { userId, actions, remove }) {
	await sync.adopt(actions.map((action) => ({ originalUserId: userId, ...action })));
	await remove();
}

/** The server still hears of each action, so that the Discard is on record. */
export const discardLeftBehind = (sync, left) =>
	takeOver(sync, {
		...left,
		actions: left.actions.map((action) => ({ ...action, ...discarded(action, "dismiss") })),
	});
