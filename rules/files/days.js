// The days that an export keeps to.
import * as z from "zod";
import * as field from "../schemas/fields.js";
import { addDays, startOfDay } from "../time.js";

export const daysSchema = z
	.object({
		from: field.day.nullish().describe("The first day, in the company's time zone"),
		to: field.day.nullish().describe("The last day"),
	})
	.refine(({ from, to }) => !(from > to), { path: ["to"], error: "is before the first day" });

/** The days that people most often ask for, by name. */
export const recentDays = (today) => ({
	Today: { from: today, to: today },
	Yesterday: { from: addDays(today, -1), to: addDays(today, -1) },
	"Last 7 days": { from: addDays(today, -6), to: today },
});

/** The moments `{from?, until?}` of these days, or null for all days. */
export function spanOf({ from, to }, timeZone) {
	if (!from && !to) return null;
	return {
		from: from && startOfDay(from, timeZone),
		// The last day that can be written has no next one.
		until: to && to < "9999" ? startOfDay(addDays(to, 1), timeZone) : undefined,
	};
}
