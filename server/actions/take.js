// Takes an action that a device sent or a supervisor books, and keeps the list of refused ones true.
import { withFields } from "../../rules/objects.js";
import { decideAndBook } from "./decide.js";
import {
	findRefused,
	keepRefused,
	refusedIdOf,
	settleRefused,
	withdrawRefused,
} from "./refused.js";

/** Clears up after an action that was referred to a supervisor, and will now never be booked. */
export async function withdraw(write, action) {
	const { withdrawal: definition } = action.definition;
	return definition
		? decideAndBook(write, { ...action, definition })
		: { decision: {}, movements: [] };
}

/** The items that an earlier try of a bulk action left on the list, by the id of their part. */
async function listedParts(write, action) {
	const { partIds, partOf } = action.definition;
	const idsByItem = new Map();
	for (const id of partIds?.(action) ?? []) {
		const part = partOf(action, id);
		if (part.definition.changesBooks) idsByItem.set(refusedIdOf(write.userId, part, write.at), id);
	}
	const items = await findRefused(write, [...idsByItem.keys()]);
	return new Map(items.map((item) => [idsByItem.get(item.id), item]));
}

/** Gives what `decideAndBook` gives. Each part that a bulk action skips is refused on its own. */
export async function takeAction(write, action) {
	const { definition } = action;
	if (definition.undoes && (await withdrawRefused(write, action, definition.undoes(action)))) {
		return withdraw(write, action);
	}
	const listed = await listedParts(write, action);
	const settledParts = new Map([...listed].filter(([, { status }]) => status !== "open"));
	const taken = await decideAndBook(withFields(write, { settledParts }), action);
	await settleRefused(
		write,
		(taken.decision.done ?? []).flatMap((id) => listed.get(id) ?? []),
		"booked",
	);
	const { skipped = [], referred = [], settles = [] } = taken.decision;
	for (const earlier of settles) await withdrawRefused(write, earlier, [earlier.entryId]);
	const parts = skipped.map(({ id, refusal }) => ({
		action: definition.partOf(action, id),
		refusal,
	}));
	for (const { action: part, refusal } of parts.concat(referred)) {
		// A part with an id of its own stays on the list when the whole is undone.
		const own = { ...write, entryId: part.body.id ?? write.entryId };
		await keepRefused(own, refusedIdOf(write.userId, part, write.at), part, refusal);
	}
	return taken;
}
