// Counting lines, marking them missing, and what else a counter does at a shelf.
import * as z from "zod";
import { decideEntries, entryNeeds } from "../counts/entries.js";
import { amountOf, entryIdsOf } from "../counts/entry.js";
import { checkCountOpen, checkInScope, withLocationFinished } from "../counts/scope.js";
import { lastEntry, withoutEntries } from "../counts/tally.js";
import { keyInCount } from "../facts/tables.js";
import { need } from "../facts/view.js";
import { outcomeOf } from "../refusal.js";
import { countRefusals } from "../refusals/counts.js";
import { generalRefusals } from "../refusals/general.js";
import { hasRole } from "../roles.js";
import {
	countEntrySchema,
	countNoteSchema,
	countPlaceSchema,
	countRemarkSchema,
} from "../schemas/counts.js";
import * as field from "../schemas/fields.js";
import { fold, plural } from "../text.js";
import { amountText, itemText } from "../wording.js";
import { defineAction } from "./define.js";
import { goodsText, nameIn, productIn } from "./words.js";

/** A supervisor can book refused work on a count that is posted or archived. */
function countFor(facts, { id }, { approved }) {
	const count = need(facts.counts, id, "Count");
	return approved ? count : checkCountOpen(count);
}

function countAt(facts, params, locationId, actor) {
	const count = countFor(facts, params, actor);
	const location = need(facts.locations, locationId, "Location");
	if (!actor.approved) checkInScope(count, { location });
	return count;
}

/** "at A-01 in IC-7". */
function whereText(facts, params, { locationId } = {}) {
	const at = locationId ? `at ${nameIn(facts.locations, locationId)} ` : "";
	return `${at}in ${nameIn(facts.counts, params.id)}`;
}

const countAction = ({ route, ...definition }) =>
	defineAction({
		path: `/counts/:id/${route}`,
		role: "counter",
		document: "counts",
		needs: ({ params, body }) => ({ counts: [params.id], locations: [body.locationId] }),
		...definition,
	});

export const countEntry = countAction({
	kind: "countEntry",
	route: "entries",
	summary: "Set a line's counted quantity or add to it, by quantity or by weight",
	body: countEntrySchema.shape,
	answersWith: "countLines",
	needs: ({ params, body }, facts) => entryNeeds(facts, params.id, [body]),
	describe(facts, { params, body }) {
		const product = productIn(facts, body);
		const entry = outcomeOf(() => amountOf(product, body)).value;
		const goods = entry
			? `${amountText(product, entry.qtyBase)} ${itemText(product, body)}`
			: goodsText(product, body);
		return `Count ${goods} ${whereText(facts, params, body)}`;
	},
	decide: (facts, { params, body }, actor) =>
		decideEntries(facts, countFor(facts, params, actor), [{ ...body, id: actor.entryId }], actor),
});

export const countRemark = countAction({
	kind: "countRemark",
	route: "remarks",
	summary: "Flag a line as unmarked, or write a note on it, and leave its quantity as it is",
	body: countRemarkSchema.shape,
	answersWith: "countLines",
	needs: countEntry.needs,
	describe(facts, { params, body }) {
		const flag = body.unmarked ? "unmarked" : "marked";
		const what = body.note ? `"${body.note}"` : flag;
		return `Note ${what} on ${itemText(productIn(facts, body), body)} ${whereText(facts, params, body)}`;
	},
	decide(facts, { params, body }, actor) {
		if (!body.note && body.unmarked == null) throw countRefusals.remarkEmpty();
		return countEntry.decide(facts, { params, body: { ...body, mode: "remark" } }, actor);
	},
});

const ON_LINES = {
	body: { id: field.opId.optional(), lines: field.listOf(z.strictObject(countPlaceSchema.shape)) },
	needs({ params, body }, facts) {
		const needs = entryNeeds(facts, params.id, body.lines);
		const countedAt = facts.countLines.by("count", params.id).map(({ locationId }) => locationId);
		return { ...needs, locations: [...needs.locations, ...countedAt] };
	},
};

/** Makes the same entry on each of an action's lines. */
function decideOnLines(facts, { params, body: { lines } }, actor, entry) {
	const ids = entryIdsOf(actor.entryId, lines);
	const bodies = lines.map((place, index) => ({ ...place, ...entry, id: ids[index] }));
	return decideEntries(facts, countFor(facts, params, actor), bodies, actor);
}

/** Marks that change nothing, for a reason that the counter could see, get that reason. */
function checkSomeAreMissing(facts, lines, { entryId, moment }) {
	const isKnownFind = (line) =>
		line.countedQty > 0 &&
		!(lastEntry(line).rev > moment.seenRev) &&
		line.replaced.some(
			(mark) => mark.id?.startsWith(entryId) && mark.locationId !== line.locationId,
		);
	if (lines.length === 0 || !lines.every(isKnownFind)) return;
	const { name } = productIn(facts, lines[0]);
	const location = nameIn(facts.locations, lines[0].locationId);
	throw countRefusals.countedElsewhere({ name, location }, { moot: true });
}

export const countMissing = countAction({
	...ON_LINES,
	kind: "countMissing",
	route: "missing",
	summary: "Count lines as 0",
	describe: (facts, { params, body: { lines } }) =>
		`Mark ${plural(lines.length, "line")} missing ${whereText(facts, params, lines[0])}`,
	decide(facts, action, actor) {
		const decision = decideOnLines(facts, action, actor, { mode: "set", qty: 0, missing: true });
		checkSomeAreMissing(facts, decision.records.countLines, actor);
		return decision;
	},
});

export const sendBack = countAction({
	...ON_LINES,
	kind: "countSendBack",
	route: "recounts",
	role: "supervisor",
	summary: "Make lines blank, and hold up the posting until they are counted again",
	changesBooks: false,
	describe: (facts, { params, body: { lines } }) =>
		`Send back ${plural(lines.length, "line")} ${whereText(facts, params)}`,
	decide: (facts, action, actor) => decideOnLines(facts, action, actor, { mode: "recount" }),
});

const removedIds = ({ params, body }) => [params.entryId, ...body.alsoIds];
const removedKeys = (action) =>
	removedIds(action).map((id) => keyInCount(action.params.id, fold(id)));
const linesHolding = (facts, keys) => [
	...new Set(keys.flatMap((key) => facts.countLines.by("entry", key))),
];

export const removeCountEntries = countAction({
	kind: "countRemove",
	route: "entries/:entryId/remove",
	summary: "Remove an entry, and with `alsoIds` more of them. What they replaced comes back",
	body: { alsoIds: field.listOf(field.id).default([]) },
	answersWith: "countLines",
	undoes: removedIds,
	needs: (action, facts) => ({
		counts: [action.params.id],
		countEntries: removedIds(action).map((id) => ({ countId: action.params.id, id })),
		products: linesHolding(facts, removedKeys(action)).map(({ productId }) => productId),
	}),
	describe(facts, action) {
		const [line, other] = linesHolding(facts, removedKeys(action));
		const entries = plural(removedIds(action).length, "entry", "entries");
		const of = line && !other ? ` of ${itemText(productIn(facts, line), line)}` : "";
		return `Remove ${entries}${of} ${whereText(facts, action.params, line)}`;
	},
	decide(facts, action, actor) {
		countFor(facts, action.params, actor);
		const keys = removedKeys(action);
		const ids = new Set(removedIds(action).map(fold));
		const lines = linesHolding(facts, keys);
		const takesSendBack = lines
			.flatMap(({ remarks = [] }) => remarks)
			.some(({ id, mode }) => mode === "recount" && ids.has(fold(id)));
		if (takesSendBack && !hasRole(actor.roles, "supervisor")) throw countRefusals.sendBackStays();
		const countLines = lines.map((line) => withoutEntries(line, ids));
		if (countLines.length > 0) return { records: { countLines } };
		const wasThere = keys.some((key) => facts.countEntries.get(key));
		throw wasThere
			? countRefusals.entryGone(null, { moot: true })
			: generalRefusals.notFound("Entry");
	},
});

export const countNote = countAction({
	kind: "countNote",
	route: "notes",
	summary: "Tell the supervisor of something that nobody can identify. Stock does not change",
	body: { id: field.opId.optional(), locationId: field.id, ...countNoteSchema.shape },
	describe: (facts, { params, body }) => `Note "${body.note}" ${whereText(facts, params, body)}`,
	decide(facts, { params, body: { locationId, note } }, actor) {
		const { entryId, userId, at } = actor;
		const countId = countAt(facts, params, locationId, actor).id;
		return {
			records: { countNotes: [{ id: fold(entryId), countId, locationId, note, userId, at }] },
		};
	},
});

export const finishLocation = countAction({
	kind: "countFinish",
	route: "finish-location",
	summary: "Show the other counters that a location is done. It can still be counted",
	body: { locationId: field.id },
	changesBooks: false,
	describe: (facts, { params, body }) => `Finish counting ${whereText(facts, params, body)}`,
	decide(facts, { params, body: { locationId } }, actor) {
		const count = countAt(facts, params, locationId, actor);
		return { records: { counts: [withLocationFinished(count, locationId)] } };
	},
});
