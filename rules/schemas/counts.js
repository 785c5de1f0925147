// Inventory counts and their entries, as forms and routes take them.
import * as z from "zod";
import * as field from "./fields.js";

/** With no locations, the count covers its products wherever they lie. It needs one or the other. */
export const countSchema = z.object({
	code: field.label,
	locationIds: field.listOf(field.id).nullish(),
	productIds: field.listOf(field.id).nullish(),
	blind: z.boolean("must be true or false").optional(),
	approveOverPct: field.quantity.nullish(),
	archived: z.boolean().optional(),
});

export const countPlaceSchema = z.object({
	...field.place,
	carrierId: field.id
		.nullish()
		.describe("The container, or the one around it, that was found where the books do not have it"),
});

export const countEntrySchema = countPlaceSchema.extend({
	id: field.opId.optional(),
	mode: z.enum(["set", "add"], "must be set or add"),
	qty: field.quantity.nullish(),
	unitCode: field.name.nullish(),
	...field.weight,
	unitWeightKg: field.positive.nullish(),
	expiry: field.day.nullish(),
	unmarked: z.boolean().nullish(),
	note: field.note.nullish(),
	tallyId: field.id.nullish().describe("The line's tally.id, as the counter who adds saw it"),
	tookMs: field.whole.min(0).max(1e9).nullish().describe("How long before `at` counting began"),
	sampleKg: field.positive.nullish().describe("What the sample behind `unitWeightKg` weighed"),
	sampleScale: field.name.nullish().describe("The code of the scale that weighed it"),
	noteId: field.id.nullish().describe("The note about something unidentified that this resolves"),
});

export const countRemarkSchema = countPlaceSchema.extend({
	id: field.opId.optional(),
	unmarked: z.boolean().nullish(),
	note: field.note.nullish(),
});

export const countNoteSchema = z.object({ note: field.note.min(1, "is required") });
