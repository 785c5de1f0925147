// What an action is. docs/actions.md shows how to add one.
//
// An action is `{params, body}`: the ids in its path, and what the worker entered.
// `facts` are the rows that it is decided on, as a view (rules/facts).
// `actor` is `{userId, sentBy, roles, timeZone, entryId, at, moment, approved, reading}`: the worker
// and whoever sent it for them, the id for the entry that it creates, and when it was taken.
// It is `approved` when a supervisor books it after a refusal, and `reading` is their answer, or the
// worker's, to a refusal that asked how it was meant.
import * as z from "zod";
import { putMovements } from "../facts/stock.js";
import { draftOf } from "../facts/view.js";
import { outcomeOf } from "../refusal.js";
import { queueRefusals } from "../refusals/queue.js";

/**
 * - `kind`, `role`, `summary`, and `path`, which queues store, so it never changes.
 * - `body`: zod fields. A resend is known by them in their order, so released ones keep theirs.
 *   With `id` among them, the action creates an entry, and the device fills it in.
 * - `withSeen(facts, action)`: the body with what the device saw, which it adds before it queues it.
 * - `document`: the table of the record that `params.id` names.
 * - `standInId(params)`: the record that a supervisor books it on if that one does not exist.
 * - `needs(action, facts)`: what the server must load, as keys by loader (server/actions/tables.js).
 *   It is asked again with what has been loaded, until it names nothing new.
 * - `describe(facts, action)`: the action in a worker's words.
 * - `decide(facts, action, actor)`: gives `{records: {table: rows}, movements}`, or throws a refusal.
 *   A bulk action adds the ids that are `done`, and the others as `skipped: [{id, refusal}]`.
 *   One that leaves part of its work to a supervisor adds `referred: [{action, refusal}]`, and may have
 *   a `withdrawal`, `{needs, decide}`, which clears up when that is dismissed or undone.
 *   One that takes the place of a refused action names it in `settles: [{params, entryId}]`.
 * - `movementTypes`: the types of movement that it books, each with its label.
 * - `changesBooks`: false if no stock, output or count depends on it, so that no supervisor needs to
 *   hear of its refusal.
 * - `undoes(action)`: the ids of the entries that it takes back.
 * - `partIds(action)` and `partOf(action, id)`: for a bulk action, its ids, and the single action
 *   `{definition, params, body}` that one of them stands for.
 * - `answersWith`: the table of the record that the API answers with, if not `document`.
 */
export function defineAction({ body = {}, ...definition }) {
	const pattern = new RegExp(`^${definition.path.replace(/:(\w+)/g, "([^/]+)")}$`);
	return {
		changesBooks: true,
		withSeen: (_facts, action) => action.body,
		...definition,
		body: z.strictObject(body),
		pattern,
		paramNames: [...definition.path.matchAll(/:(\w+)/g)].map(([, name]) => name),
	};
}

export const pathOf = (definition, params) =>
	definition.path.replace(/:(\w+)/g, (_, name) => params[name]);

/** Puts a decision into a draft: all of it, or after a refusal nothing. */
export function putDecision(draft, { records = {}, movements = [] }, { at, approved }) {
	const dated = movements.map((movement) => ({ at, ...movement }));
	if (dated.length > 0) putMovements(draft, dated, { findsMissing: approved });
	for (const [table, rows] of Object.entries(records))
		for (const row of rows) draft.put(table, row);
}

/** The decision of a bulk action. Each of its parts is decided on what those before it left.
 * On a second try, `actor.settledParts` has those that a supervisor has booked or dismissed since. */
export function decideParts(facts, parts, actor) {
	const draft = draftOf(facts);
	const all = { records: {}, movements: [], referred: [], settles: [], done: [], skipped: [] };
	for (const [id, { definition, ...action }] of parts) {
		const { value: decision, refusal } = outcomeOf(() => {
			const settled = actor.settledParts?.get(id);
			if (settled) throw queueRefusals.alreadySettled(settled.status, { moot: true });
			const own = definition.decide(draft, action, actor);
			putDecision(draft, own, actor);
			return own;
		});
		if (refusal) {
			all.skipped.push({ id, refusal });
			continue;
		}
		all.done.push(id);
		for (const list of ["movements", "referred", "settles"])
			for (const item of decision[list] ?? []) all[list].push(item);
		for (const [table, rows] of Object.entries(decision.records))
			(all.records[table] ??= []).push(...rows);
	}
	return all;
}

/** What several actions `{definition, params, body}` need between them. */
export function needsOfAll(actions, facts) {
	const all = {};
	for (const action of actions) {
		for (const [loader, keys] of Object.entries(action.definition.needs(action, facts))) {
			all[loader] ??= [];
			for (const key of keys) all[loader].push(key);
		}
	}
	return all;
}
