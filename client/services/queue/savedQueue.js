// Keeps one user's queued actions on the device, one key each.

const FORMAT = 1;
const PREFIX = "queue/";

/** `storage` is AsyncStorage. An action's `key` stays the same through every Retry. */
export function savedQueue(storage, owner) {
	const prefix = `${PREFIX}${owner}/`;
	return {
		async load() {
			const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
			const actions = (await storage.multiGet(keys)).map(([, text]) => JSON.parse(text));
			return actions.sort((a, b) => a.position - b.position);
		},
		save: (action) =>
			storage.setItem(prefix + action.key, JSON.stringify({ format: FORMAT, ...action })),
		remove: (actions) => storage.multiRemove(actions.map(({ key }) => prefix + key)),
	};
}
