// Saving where an action has put containers.
import { repostContainers } from "../counts/reposting.js";
import { answerOf } from "../records/facts.js";
import { containers } from "../stock/containers.js";
import { moveContainer } from "../stock/nesting.js";

/** What is inside a moved container goes with it. */
async function saveMoves(write, pairs) {
	const movedIds = new Set(movedIdsOf(pairs));
	for (const [, { id, locationId, parentId }] of pairs) {
		if (movedIds.has(parentId)) continue;
		await moveContainer(write, id, { locationId, parentId });
	}
}

const movedIdsOf = (pairs) => pairs.map(([, { id }]) => id);

export const containerTables = {
	containers: {
		save: saveMoves,
		book: (write, pairs) => repostContainers(write, movedIdsOf(pairs)),
		...answerOf(containers),
	},
};
