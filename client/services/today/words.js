// How the figures of Today read.
import { plural } from "../../../rules/text.js";
import { amountText, dotted, kgText, partText } from "../../../rules/wording.js";

export const NO_FIGURE = "–";
const MINUTE_MS = 60_000;

// A calendar day parses as midnight in UTC, whatever the device's zone.
const dayFormat = (fields) => {
	const format = new Intl.DateTimeFormat(undefined, { ...fields, timeZone: "UTC" });
	return (day) => format.format(new Date(day));
};
export const dayText = dayFormat({ day: "numeric", month: "short" });
export const weekdayText = dayFormat({ weekday: "short" });

export const periodText = ({ from, to }) =>
	from === to ? dayText(from) : `${dayText(from)} to ${dayText(to)}`;

/** "45 min" or "2 h 5 min". */
export function durationText(ms) {
	const minutes = Math.round(ms / MINUTE_MS);
	return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "98 of 100 kg", or with nothing planned "98 kg". */
export const outputText = ({ unit, plannedQty, madeQty }) =>
	plannedQty > 0
		? partText({ baseUnit: unit }, madeQty, plannedQty)
		: amountText({ baseUnit: unit }, madeQty);

export const scrapText = ({ unit, qty }) => amountText({ baseUnit: unit }, qty);

export const yieldText = ({ yieldPct }) => (yieldPct === null ? NO_FIGURE : `${yieldPct}%`);

export const massText = ({ inKg, outKg }) => `${kgText(inKg)} in, ${kgText(outKg)} out`;

export const lateText = (days) => (days > 0 ? `${plural(days, "day")} late` : "On time");

export function expiryText(daysLeft) {
	if (daysLeft < 0) return `Expired ${plural(-daysLeft, "day")} ago`;
	return daysLeft === 0 ? "Last day" : `${plural(daysLeft, "day")} left`;
}

/** What went wrong for a product or a work center, if anything did. */
export const lossesText = (totals) =>
	dotted(
		totals.yieldPct !== null && `Yield ${yieldText(totals)}`,
		totals.scrap.length > 0 && `Scrap ${totals.scrap.map(scrapText).join(", ")}`,
		totals.pausedMs > 0 && `Paused ${durationText(totals.pausedMs)}`,
	);
