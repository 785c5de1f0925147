// Work centers.
import { locations } from "./locations.js";
import { requireInUse } from "./store.js";

const fieldsOf = ({ code, name, outputLocationId = null, supplyLocationId = null }) => ({
	code,
	name,
	outputLocationId,
	supplyLocationId,
});

export const locationIdsOf = (center) => [center?.outputLocationId, center?.supplyLocationId];

export const workCenters = {
	table: "workCenters",
	noun: "work center",
	keyField: "code",
	searchText: ({ code, name }) => `${code} ${name}`,
	fromRow: fieldsOf,
	async toRow(write, workCenter, before) {
		await requireInUse(write, locations, locationIdsOf(workCenter), locationIdsOf(before));
		return fieldsOf(workCenter);
	},
};
