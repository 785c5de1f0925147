// How late an order is, in the company's days.
import { dayAt, daysBetween } from "../time.js";

/** The days from its due date to its completion, or else to `now`. Null if it cannot be late. */
export function daysLate({ dueDate, status, statusAt }, now, timeZone) {
	if (!dueDate || status === "cancelled") return null;
	return daysBetween(dueDate, dayAt(status === "completed" ? statusAt : now, timeZone));
}
