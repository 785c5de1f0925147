// Refused actions as a supervisor and a device read them.
import { needsOfAll } from "../../rules/actions/define.js";
import { actionAt, definitionOf, describeAction } from "../../rules/actions/index.js";
import { outcomeOf, wordedRefusal } from "../../rules/refusal.js";
import { LIMITS } from "../../rules/limits.js";
import { hasRole } from "../../rules/roles.js";
import { parseInput } from "../../rules/schemas/parse.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { loadFacts } from "../actions/decide.js";
import { readPage, whereEqual, whereWords } from "../http/pages.js";
import { rowCollection } from "../records/collection.js";
import { memberships } from "../records/memberships.js";
import { findRecords } from "../records/store.js";

/** An action is described by the records that it names, and needs no stock for that. */
const NAMED_TABLES = ["products", "locations", "containers", "workCenters"];

/** The `{definition, params, body}` of an item. It throws if the body is not one of its action. */
export function storedAction({ path, body }) {
	const { kind, params } = actionAt(path);
	const definition = definitionOf({ kind });
	return { definition, params, body: parseInput(definition.body, JSON.parse(body)) };
}

function namesNeeded(actions, facts) {
	const needs = {};
	for (const { definition, params } of actions) {
		if (definition.document) (needs[definition.document] ??= []).push(params.id);
	}
	const all = needsOfAll(actions, facts);
	for (const table of NAMED_TABLES) needs[table] = [...(needs[table] ?? []), ...(all[table] ?? [])];
	return needs;
}

function whatWasEntered(facts, row, action) {
	if (!action)
		return {
			action: `${definitionOf(actionAt(row.path)).summary}: ${row.body.slice(0, LIMITS.note)}`,
		};
	const { definition, params } = action;
	const document = facts[definition.document]?.get(params.id);
	return {
		action: describeAction(facts, definition, action),
		documentName: document?.number ?? document?.code ?? null,
		productId: facts.products.get(definition.needs(action, facts).products?.[0])?.id ?? null,
	};
}

export async function listRefused(scope, { query }) {
	const all = scope.db.selectFrom("refusedActions").selectAll();
	const filters = { companyId: scope.companyId, status: query.status };
	const matching = whereWords(whereEqual(all, filters), "search", query.q);
	const page = await readPage(matching, query, {
		by: "position",
		descending: true,
		toItem: (row) => row,
	});
	const actions = page.items.map((row) => outcomeOf(() => storedAction(row)).value);
	const facts = await loadFacts(scope, (loaded) => namesNeeded(actions.filter(Boolean), loaded));
	const people = await findRecords(
		scope,
		memberships,
		page.items.map(({ userId }) => userId),
	);

	const items = page.items.map((row, index) => ({
		id: row.id,
		clientOpId: row.clientOpId,
		status: row.status,
		kind: actionAt(row.path).kind,
		at: JSON.parse(row.moment).at,
		userId: row.userId,
		userName: people.get(row.userId)?.name ?? null,
		sentBy: row.sentBy,
		documentId: row.documentId,
		documentName: null,
		productId: null,
		...whatWasEntered(facts, row, actions[index]),
		...wordedRefusal(row.refusal),
		discardedAt: row.discardedAt,
		settledBy: row.settledBy,
		settledAt: row.settledAt,
		note: row.note,
		bookedLater: row.status === "booked",
	}));
	return { ...page, items };
}

const settledLately = (query) =>
	query
		.where("status", "in", ["booked", "dismissed"])
		.where("position", ">", isoTime(Date.now() - LIMITS.lateDays * DAY_MS));

/** A supervisor's device counts what is open, and a worker's clears the cards of what is settled. */
export const refusedCollection = rowCollection(
	"refusedActions",
	({ id, status }) => ({ id, status }),
	{
		inUse: [(query) => query.where("status", "=", "open"), settledLately],
		visible: (query, { userId, roles }) =>
			hasRole(roles, "supervisor")
				? query
				: query.where((eb) => eb("userId", "=", userId).or("sentBy", "=", userId)),
	},
);
