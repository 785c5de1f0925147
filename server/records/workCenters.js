// Work centers.
import { locations } from "./locations.js";
import { requireInUse } from "./store.js";

export const workCenters = {
	table: "workCenters",
	noun: "work center",
	keyField: "code",
	searchText: ({ code, name }) => `${code} ${name}`,
	fromRow: ({ code, name, outputLocationId }) => ({ code, name, outputLocationId }),
	async toRow(write, { code, name, outputLocationId = null }, before) {
		await requireInUse(write, locations, [outputLocationId], [before?.outputLocationId]);
		return { code, name, outputLocationId };
	},
};
