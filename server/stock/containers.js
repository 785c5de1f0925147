// Containers and packages as records. `locationId` is always that of the outermost parent.
import { isoTime } from "../../rules/time.js";
import { locations } from "../records/locations.js";
import { requireInUse } from "../records/store.js";
import { linesInContainer } from "./lines.js";
import { moveContainer } from "./nesting.js";

const NEVER_MOVED = isoTime(0);

/** Where a save puts the container, or null when it stays. A new location takes it out of its parent. */
function destination(container, before, { locationId, parentId }) {
	if (parentId && parentId !== before?.parentId) return { parentId };
	const newLocation = locationId !== undefined && locationId !== container.locationId;
	const unpacked = parentId === null && container.parentId !== null;
	if (parentId || !(newLocation || unpacked)) return null;
	return { locationId: newLocation ? locationId : container.locationId };
}

export const containers = {
	table: "containers",
	noun: "container",
	keyField: "code",
	fromRow: ({ code, kind, locationId, parentId, tareKg }) => ({
		code,
		kind,
		locationId,
		parentId,
		tareKg,
	}),
	async toRow(write, { code, kind, tareKg = null, locationId, parentId }, before) {
		await requireInUse(write, locations, [locationId], [before?.locationId]);
		await requireInUse(write, containers, [parentId], [before?.parentId]);
		return { code, kind, tareKg, ...(!before && { movedAt: NEVER_MOVED }) };
	},
	async afterSave(write, container, before, fields) {
		const target = destination(container, before, fields);
		if (target) await moveContainer(write, container.id, target, before ? null : NEVER_MOVED);
	},
	async withDetails(scope, [container]) {
		const lines = await linesInContainer(scope, container.id);
		const { locationId } = container;
		return [{ ...container, lines: lines.map((line) => ({ ...line, locationId })) }];
	},
};
