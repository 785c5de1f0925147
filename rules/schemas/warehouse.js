// Picking orders and receipts, as their forms and routes take them.
import * as z from "zod";
import * as field from "./fields.js";

/** A line that is sent back with its `id` stays that line, with the work done on it. */
const documentOf = (lineFields) =>
	z.object({
		number: field.label,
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
