// How moments and spans read on screen.
import { plural } from "../../../rules/text.js";
import { daysBetween } from "../../../rules/time.js";

// Making a format costs far more than using one.
const TIME = new Intl.DateTimeFormat(undefined, { hour: "2-digit", minute: "2-digit" });
const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });
const DATE = new Intl.DateTimeFormat(undefined, {
	day: "numeric",
	month: "short",
	year: "numeric",
});

const two = (number) => String(number).padStart(2, "0");

/** "14:05" today, and "3 Jan, 14:05" on another day, in the device's own format. */
export function momentText(at, now = Date.now()) {
	const date = new Date(at);
	const time = TIME.format(date);
	if (date.toDateString() === new Date(now).toDateString()) return time;
	const isThisYear = date.getFullYear() === new Date(now).getFullYear();
	return `${(isThisYear ? DAY : DATE).format(date)}, ${time}`;
}

/** "1:05:09". */
export function spanText(ms) {
	const seconds = Math.floor(ms / 1000);
	return `${Math.floor(seconds / 3600)}:${two(Math.floor(seconds / 60) % 60)}:${two(seconds % 60)}`;
}

/** "Due today", "Due in 3 days" or "2 days late". Both are calendar days. */
export function dueText(dueDate, today) {
	const days = daysBetween(today, dueDate);
	if (days < 0) return `${plural(-days, "day")} late`;
	return ["Due today", "Due tomorrow"][days] ?? `Due in ${days} days`;
}
