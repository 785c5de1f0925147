// A browser keeps its working set in IndexedDB, which leaves localStorage's 5 MB to the queue.
import { delMany, getMany, keys, setMany } from "idb-keyval";

export const bulkStore = {
	getAllKeys: () => keys(),
	multiGet: async (wanted) => (await getMany(wanted)).map((value, i) => [wanted[i], value ?? null]),
	multiSet: (entries) => setMany(entries),
	multiRemove: (unwanted) => delMany(unwanted),
};
