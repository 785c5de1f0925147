// Keeps queued actions on the device, one key each, under the user that they belong to.
import { deviceRefusals } from "../../../rules/refusals/device.js";

const FORMAT = 1;
const PREFIX = "queue/";

/** An action that a newer app wrote is left untouched, since sending it wrongly would lose it. */
function readAction(text) {
	const { format, ...action } = JSON.parse(text);
	if (format > FORMAT) throw deviceRefusals.queueTooNew();
	return action;
}

/** `storage` is AsyncStorage. An action's `key` stays the same through every Retry. */
export function savedQueue(storage, owner) {
	const prefix = `${PREFIX}${owner}/`;
	return {
		/** The `held` actions, with the saved ones that are not among them. */
		async load(held = []) {
			const known = new Set(held.map(({ key }) => prefix + key));
			const keys = (await storage.getAllKeys()).filter(
				(key) => key.startsWith(prefix) && !known.has(key),
			);
			const saved = (await storage.multiGet(keys)).flatMap(([, text]) =>
				text ? readAction(text) : [],
			);
			return [...held, ...saved].sort((a, b) => a.position - b.position);
		},
		save: (action) =>
			storage.setItem(prefix + action.key, JSON.stringify({ format: FORMAT, ...action })),
		remove: (actions) => storage.multiRemove(actions.map(({ key }) => prefix + key)),
	};
}

/** Everyone who has a queue on this device. */
export async function queueOwners(storage) {
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
	return [...new Set(keys.map((key) => key.slice(PREFIX.length, key.lastIndexOf("/"))))];
}
