// Keeps queued actions on the device, one key each, under the user that they belong to.
import { deviceRefusals } from "../../../rules/refusals/device.js";

const FORMAT = 2;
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
	const savedTexts = new Map();

	/**
	 * After a write that failed on a full disk, iOS keeps the text in memory, and saves it with the
	 * next write that succeeds. An action that was "Not saved" would then be booked, so it is undone.
	 */
	async function write(key, text) {
		const before = savedTexts.get(key);
		// Never shorter than before: iOS deletes a long text's file before it saves a short one.
		const padded = text.padEnd(before?.length ?? 0);
		try {
			await storage.setItem(key, padded);
			savedTexts.set(key, padded);
		} catch (error) {
			await (before ? storage.setItem(key, before) : storage.multiRemove([key])).catch(() => {});
			throw error;
		}
	}

	return {
		/** The `held` actions, with the saved ones that are not among them. */
		async load(held = []) {
			const known = new Set(held.map(({ key }) => prefix + key));
			const keys = (await storage.getAllKeys()).filter(
				(key) => key.startsWith(prefix) && !known.has(key),
			);
			const entries = (await storage.multiGet(keys)).filter(([, text]) => text);
			for (const [key, text] of entries) savedTexts.set(key, text);
			const saved = entries.map(([, text]) => readAction(text));
			return [...held, ...saved].sort((a, b) => a.position - b.position);
		},
		save: (action) => write(prefix + action.key, JSON.stringify({ format: FORMAT, ...action })),
		async remove(actions) {
			const keys = actions.map(({ key }) => prefix + key);
			await storage.multiRemove(keys);
			for (const key of keys) savedTexts.delete(key);
		},
	};
}

/** Everyone who has a queue on this device. */
export async function queueOwners(storage) {
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
	return [...new Set(keys.map((key) => key.slice(PREFIX.length, key.lastIndexOf("/"))))];
}
