// The days that a report covers, on the company's calendar.
import * as z from "zod";
import { LIMITS } from "../limits.js";
import * as field from "../schemas/fields.js";
import { addDays, daysBetween, startOfDay } from "../time.js";

const day = field.day.refine((text) => text.startsWith("2"), "must be in the years 2000 to 2999");

export const periodSchema = z
	.object({
		from: day.describe("The first day, in the company's time zone"),
		to: day.describe("The last day"),
	})
	.refine(({ from, to }) => !(from > to), { path: ["to"], error: "is before the first day" })
	.refine(({ from, to }) => !(daysBetween(from, to) >= LIMITS.reportDays), {
		path: ["to"],
		error: `is too far from the first day: a report covers at most ${LIMITS.reportDays} days`,
	});

/** Each day as `{day, from, until}`. When the clocks change, one has 23 or 25 hours. */
export function daysOf({ from, to }, timeZone) {
	const days = Array.from({ length: daysBetween(from, to) + 2 }, (_, i) => addDays(from, i));
	const starts = days.map((one) => startOfDay(one, timeZone));
	return days.slice(0, -1).map((one, i) => ({ day: one, from: starts[i], until: starts[i + 1] }));
}

/** The `{day, ms}` of each of these days that the `ms` before the moment `end` reach into. */
export function splitOverDays(days, end, ms) {
	const endMs = Date.parse(end);
	return days
		.map(({ day: name, from, until }) => ({
			day: name,
			ms: Math.min(endMs, Date.parse(until)) - Math.max(endMs - ms, Date.parse(from)),
		}))
		.filter((part) => part.ms > 0);
}
