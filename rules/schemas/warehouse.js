// Picking orders, receipts and holds, as their forms and routes take them.
import * as z from "zod";
import { LIMITS } from "../limits.js";
import * as field from "./fields.js";

/** A line that is sent back with its `id` stays that line, with the work done on it. */
const documentOf = (lineFields) =>
	z.object({
		number: field.label,
		partner: field.text(LIMITS.name).nullish(),
		lines: field
			.listOf(
				z.object({
					id: field.id.nullish(),
					productId: field.id,
					qtyBase: field.positive,
					...lineFields,
				}),
			)
			.min(1, "needs at least one"),
		archived: z.boolean().optional(),
	});

export const pickOrderSchema = documentOf({ locationId: field.id.nullish() });

export const receiptSchema = documentOf({
	lot: field.optionalLabel,
	serial: field.optionalLabel,
	expiry: field.day.nullish(),
	targetLocationId: field.id,
});

export const reasonSchema = z.object({ reason: field.note.min(1, "is required") });

export const holdSchema = z.object({
	productId: field.id,
	lot: field.optionalLabel,
	serial: field.optionalLabel,
	...reasonSchema.shape,
});
