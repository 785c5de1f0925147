// The records that a supervisor keeps, as their forms and routes take them.
import * as z from "zod";
import { LIMITS } from "../limits.js";
import { ROLES } from "../roles.js";
import * as field from "./fields.js";

const archived = z.boolean().optional();
const flag = z.boolean("must be true or false").optional();

export const componentsSchema = field.listOf(
	z.object({
		id: field.id.optional(),
		productId: field.id,
		qtyBase: field.positive,
		tolerancePct: field.percentage.nullish(),
		stage: field.text(LIMITS.name).nullish(),
		strict: flag,
		automatic: flag,
		substitutes: field.listOf(field.id, 50).nullish(),
	}),
);

const recipeSchema = z.object({
	perQty: field.positive,
	batchQty: field.batchSize.nullish(),
	components: componentsSchema,
	byProducts: field
		.listOf(z.object({ productId: field.id, qtyBase: field.positive }), 50)
		.nullish(),
	instructions: field.text(LIMITS.instructions).nullish(),
});

export const membershipSchema = z.object({
	email: field.email,
	name: field.name,
	password: field.password,
	roles: field.listOf(z.enum(ROLES), 20).min(1, "needs at least one"),
	active: z.boolean().optional(),
});

export const workCenterSchema = z.object({
	code: field.label,
	name: field.name,
	outputLocationId: field.id.nullish(),
	supplyLocationId: field.id.nullish(),
	archived,
});

export const locationSchema = z.object({
	code: field.label,
	zone: field.text(200).optional(),
	sequence: field.whole.min(-1e9).max(1e9).optional(),
	archived,
});

export const productSchema = z.object({
	sku: field.label,
	name: field.name,
	baseUnit: field.name,
	tracking: z.enum(["none", "batch", "serial"], "must be none, batch or serial").optional(),
	units: field
		.listOf(
			z.object({ code: field.name, factor: field.positive, barcode: field.optionalLabel }),
			50,
		)
		.optional(),
	barcodes: field.listOf(field.label, 50).optional(),
	unitWeightKg: field.positive.nullish(),
	divisible: flag,
	shelfLifeDays: field.whole.min(0, "cannot be negative").max(36_500).nullish(),
	expiryFromComponents: flag,
	recipe: recipeSchema.nullish(),
	archived,
});

export const scaleSchema = z.object({
	code: field.label,
	capacityKg: field.positive,
	readabilityKg: field.positive,
	checkDueOn: field.day.nullish(),
	archived,
});

export const containerSchema = z.object({
	code: field.label,
	kind: z.enum(["container", "package"], "must be container or package"),
	locationId: field.id.nullish(),
	parentId: field.id.nullish(),
	tareKg: field.quantity.nullish(),
	archived,
});

export const productionOrderSchema = z.object({
	number: field.label,
	workCenterId: field.id,
	productId: field.id,
	plannedQty: field.positive,
	dueDate: field.day.nullish(),
	outputLocationId: field.id.nullish(),
	components: componentsSchema.nullish(),
	archived,
});

export const stockAdjustmentSchema = z.object({
	...field.place,
	expiry: field.day.nullish(),
	qtyBase: field.quantity,
	note: field.note.nullish(),
});
