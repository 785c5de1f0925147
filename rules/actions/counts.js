// Counting lines, marking them missing, and what else a counter does at a shelf.
import * as z from "zod";
import { decideEntries, entryNeeds } from "../counts/entries.js";
import { checkCountOpen, checkInScope, withLocationFinished } from "../counts/scope.js";
import { entryOf, missingBodies, withoutEntries } from "../counts/tally.js";
import { keyInCount } from "../facts/tables.js";
import { need } from "../facts/view.js";
import { outcomeOf } from "../refusal.js";
import { countRefusals } from "../refusals/counts.js";
import { generalRefusals } from "../refusals/general.js";
import { countEntrySchema, countNoteSchema, countPlaceSchema } from "../schemas/counts.js";
import * as field from "../schemas/fields.js";
import { fold, plural } from "../text.js";
import { amountText, itemText } from "../wording.js";
import { defineAction } from "./define.js";
import { goodsText, nameIn, productIn } from "./words.js";

const openCount = (facts, { id }) => checkCountOpen(need(facts.counts, id, "Count"));

function openCountAt(facts, params, locationId) {
	const count = openCount(facts, params);
	checkInScope(count, { location: need(facts.locations, locationId, "Location") });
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
		const entry = outcomeOf(() => entryOf({}, product, body, {})).value;
		const goods = entry
			? `${amountText(product, entry.qtyBase)} ${itemText(product, body)}`
			: goodsText(product, body);
		return `Count ${goods} ${whereText(facts, params, body)}`;
	},
	decide: (facts, { params, body }, actor) =>
		decideEntries(facts, openCount(facts, params), [{ ...body, id: actor.entryId }], actor),
});

export const countMissing = countAction({
	kind: "countMissing",
	route: "missing",
	summary: "Count lines as 0",
	body: { id: field.opId.optional(), lines: field.listOf(z.strictObject(countPlaceSchema.shape)) },
	needs: ({ params, body }, facts) => entryNeeds(facts, params.id, body.lines),
	describe: (facts, { params, body: { lines } }) =>
		`Mark ${plural(lines.length, "line")} missing ${whereText(facts, params, lines[0])}`,
	decide: (facts, { params, body }, actor) =>
		decideEntries(facts, openCount(facts, params), missingBodies(body.lines, actor.entryId), actor),
});

const removedIds = ({ params, body }) => [params.entryId, ...body.alsoIds];
const removedKeys = (action) =>
	removedIds(action).map((id) => keyInCount(action.params.id, fold(id)));
const lineHolding = (facts, keys) => keys.flatMap((key) => facts.countLines.by("entry", key))[0];

export const removeCountEntries = countAction({
	kind: "countRemove",
	route: "entries/:entryId/remove",
	summary: "Remove an entry from its line, and with `alsoIds` more entries of that line",
	body: { alsoIds: field.listOf(field.id).default([]) },
	answersWith: "countLines",
	undoes: removedIds,
	needs: (action) => ({
		counts: [action.params.id],
		countEntries: removedIds(action).map((id) => ({ countId: action.params.id, id })),
	}),
	describe(facts, action) {
		const line = lineHolding(facts, removedKeys(action));
		const entries = plural(removedIds(action).length, "entry", "entries");
		const of = line ? ` of ${itemText(productIn(facts, line), line)}` : "";
		return `Remove ${entries}${of} ${whereText(facts, action.params, line)}`;
	},
	decide(facts, action) {
		openCount(facts, action.params);
		const keys = removedKeys(action);
		const line = lineHolding(facts, keys);
		if (line) return { records: { countLines: [withoutEntries(line, removedIds(action))] } };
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
	decide(facts, { params, body: { locationId, note } }, { entryId: id, userId, at }) {
		const countId = openCountAt(facts, params, locationId).id;
		return { records: { countNotes: [{ id, countId, locationId, note, userId, at }] } };
	},
});

export const finishLocation = countAction({
	kind: "countFinish",
	route: "finish-location",
	summary: "Show the other counters that a location is done. It can still be counted",
	body: { locationId: field.id },
	changesBooks: false,
	describe: (facts, { params, body }) => `Finish counting ${whereText(facts, params, body)}`,
	decide: (facts, { params, body: { locationId } }) => ({
		records: { counts: [withLocationFinished(openCountAt(facts, params, locationId), locationId)] },
	}),
});
