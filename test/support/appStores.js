// The app's real account and preferences stores, loaded in Node.
import { register } from "node:module";
import { memoryStore } from "./handheld.js";
import asyncStorage from "./phoneModules.js";

register("./phoneModules.js", import.meta.url);
const { useAccountStore: account } = await import("../../client/src/stores/accountStore.js");
const { usePrefsStore: preferences } = await import("../../client/src/stores/prefsStore.js");

/** The stores by their keys, as a start of the app reads them from the Map `saved`. */
export async function openStores(saved) {
	for (const store of [account, preferences]) {
		Object.assign(asyncStorage, memoryStore(new Map()));
		await store.setState(store.getInitialState(), true);
		Object.assign(asyncStorage, memoryStore(saved));
		await store.persist.rehydrate();
	}
	return { account, preferences };
}
