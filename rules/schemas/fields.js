// The field rules that forms and routes share.
import * as z from "zod";
import { LIMITS } from "../limits.js";
import { LABEL_TEXT } from "../text.js";

const MESSAGES = { required: "is required", label: "cannot contain ; or control characters" };

const tooLong = (max) => `is longer than ${max} characters`;
const string = () =>
	z.string({ error: ({ input }) => (input == null ? MESSAGES.required : "must be text") });
const number = () =>
	z.number({ error: ({ input }) => (input == null ? MESSAGES.required : "must be a number") });

export const text = (max) =>
	string()
		.trim()
		.max(max, { error: tooLong(max), abort: true })
		.regex(/^[^\0]*$/, "cannot contain a NUL character");

export const name = text(LIMITS.name).min(1, MESSAGES.required);
export const note = text(LIMITS.note);

export const label = name.regex(LABEL_TEXT, MESSAGES.label);

export const id = name.toLowerCase();
export const opId = string().regex(
	/^[A-Za-z0-9-]{8,64}$/,
	"must be 8–64 letters, digits or hyphens",
);

export const quantity = number()
	.min(0, "cannot be negative")
	.max(LIMITS.quantity, "is above 1,000,000,000");
export const positive = quantity.gt(0, "must be above 0");
/** Anything less would be stored as 0. */
export const batchSize = quantity.min(0.001, "must be above 0");
export const percentage = quantity.max(100, "is above 100");
export const whole = number().int("must be a whole number");

export const day = z.iso.date("must be a date as YYYY-MM-DD");
export const moment = z.iso.datetime({ offset: true, error: "must be an ISO 8601 time" });

export const email = text(LIMITS.name)
	.toLowerCase()
	.min(1, { error: MESSAGES.required, abort: true })
	.regex(/^[^\s@;]+@[^\s@;]+$/, "is not an e-mail address");
export const password = string().min(8, "needs 8 characters or more").max(200, tooLong(200));
export const serverName = string()
	.trim()
	.toLowerCase()
	.regex(/^[a-z0-9-]{3,40}$/, "takes 3–40 lowercase letters, digits and hyphens");

export const listOf = (item, max = LIMITS.bulkRecords) =>
	z.array(item, "must be a list").max(max, `holds more than ${max}`);

/** Blank counts as left out: a scanner or a form gives "" for "no lot". */
export const optionalLabel = z.union([z.literal(""), label]).nullish();

export const serials = listOf(label, 10_000).nullish();

export const place = {
	productId: id,
	locationId: id.nullish(),
	containerId: id.nullish(),
	lot: optionalLabel,
	serial: optionalLabel,
};

export const weight = {
	scaleCode: text(LIMITS.name).nullish(),
	weightKg: quantity.nullish(),
	tareKg: quantity.nullish(),
};
