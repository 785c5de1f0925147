// Takes an action that a device sent or a supervisor books, and keeps the list of refused ones true.
import { decideAndBook } from "./decide.js";
import { keepRefused, refusedIdOf, withdrawRefused } from "./refused.js";

/** Gives what `decideAndBook` gives. Each part that a bulk action skips is refused on its own. */
export async function takeAction(write, action) {
	const { definition } = action;
	if (definition.undoes && (await withdrawRefused(write, action, definition.undoes(action)))) {
		return { decision: {}, movements: [] };
	}
	const taken = await decideAndBook(write, action);
	for (const { id, refusal } of taken.decision.skipped ?? []) {
		const part = definition.partOf(action, id);
		await keepRefused(write, refusedIdOf(write.userId, part, write.at), part, refusal);
	}
	return taken;
}
