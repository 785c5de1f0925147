// Saving where an action has put containers.
import { withLateNews } from "../counts/lateNews.js";
import { answerOf } from "../records/facts.js";
import { containers } from "../stock/containers.js";
import { moveContainer } from "../stock/nesting.js";

/** What is inside a moved container goes with it. */
async function saveMoves(write, pairs) {
	const movedIds = new Set(pairs.map(([, { id }]) => id));
	for (const [, { id, locationId, parentId }] of pairs) {
		if (movedIds.has(parentId)) continue;
		await withLateNews(write, id, () => moveContainer(write, id, { locationId, parentId }));
	}
}

export const containerTables = { containers: { save: saveMoves, ...answerOf(containers) } };
