// Inventory counts.
import * as z from "zod";
import { checkInScope, withLocationFinished } from "../../rules/counts/scope.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import {
	countEntrySchema,
	countNoteSchema,
	countPlaceSchema,
	countSchema,
} from "../../rules/schemas/counts.js";
import * as field from "../../rules/schemas/fields.js";
import { writeRoute } from "../http/routes.js";
import { floorUserId } from "../production/registrations.js";
import { statusFilter } from "../records/documents.js";
import { locations } from "../records/locations.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { readRecord, requireRecord } from "../records/store.js";
import { counts, openCount, updateCount } from "./counts.js";
import { addEntry, markMissing, removeEntries } from "./entries.js";
import { postCount, withPostedLines } from "./posting.js";

async function openCountAt(write, id, locationId) {
	const count = await openCount(write, id);
	checkInScope(count, { location: await requireRecord(write, locations, locationId) });
	return count;
}

async function addNote(write, { params, body: { locationId, note } }) {
	const { companyId, entryId: id, at, rev } = write;
	const count = await openCountAt(write, params.id, locationId);
	const userId = floorUserId(write);
	const added = await write.db
		.insertInto("countNotes")
		.values({ countId: count.id, id, companyId, rev, locationId, note, userId, at })
		.onConflict((conflict) => conflict.doNothing())
		.returning("id")
		.executeTakeFirst();
	if (!added) throw generalRefusals.idTaken();
	return count;
}

async function finishLocation(write, { params, body: { locationId } }) {
	const count = withLocationFinished(await openCountAt(write, params.id, locationId), locationId);
	await updateCount(write, count, {
		finishedLocationIds: JSON.stringify(count.finishedLocationIds),
	});
	return count;
}

export function countRoutes(app) {
	recordRoutes(app, counts, {
		path: "/counts",
		schema: countSchema,
		readRole: "counter",
		...statusFilter(["open", "posted"], "posted"),
		detailQuery: { lines: z.enum(["all", "review"]).optional() },
	});
	const givesItsResult = { role: "counter", answer: (_write, result) => result };
	const givesTheCount = {
		role: "counter",
		answer: (write, { id }) => readRecord(write, counts, id),
	};

	writeRoute(app, {
		...givesItsResult,
		path: "/counts/:id/entries",
		summary: "Set a line's counted quantity or add to it, by quantity or by weight",
		body: countEntrySchema.shape,
		run: addEntry,
	});

	writeRoute(app, {
		...givesItsResult,
		path: "/counts/:id/entries/:entryId/remove",
		summary: "Remove an entry from its line, and with `alsoIds` more entries of that line",
		body: { alsoIds: field.listOf(field.id).default([]) },
		run: (write, { params, body }) =>
			removeEntries(write, params.id, [params.entryId, ...body.alsoIds]),
	});

	writeRoute(app, {
		...givesTheCount,
		path: "/counts/:id/missing",
		summary: "Count lines as 0",
		body: { id: field.opId.optional(), lines: field.listOf(countPlaceSchema) },
		run: markMissing,
	});

	writeRoute(app, {
		...givesTheCount,
		path: "/counts/:id/notes",
		summary: "Tell the supervisor of something that nobody can identify. Stock does not change",
		body: { id: field.opId.optional(), locationId: field.id, ...countNoteSchema.shape },
		run: addNote,
	});

	writeRoute(app, {
		...givesTheCount,
		path: "/counts/:id/finish-location",
		summary: "Show the other counters that a location is done. It can still be counted",
		body: { locationId: field.id },
		run: finishLocation,
	});

	writeRoute(app, {
		...givesItsResult,
		path: "/counts/:id/post",
		summary: "Book the differences, or answer 409 with the `lines` to recount",
		run: postCount,
		fillIn: withPostedLines,
	});
}
