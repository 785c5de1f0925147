// Calendar days in a company's time zone. Moments are ISO strings in UTC, which sort as text.
import { sameText } from "./text.js";

export const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;
const calendars = new Map();

/** The zones that are newer than Android 7, each with an older name that keeps the same time. */
export const OLDER_ZONE_NAMES = {
	"America/Ciudad_Juarez": "America/Denver",
	"America/Coyhaique": "Etc/GMT+3",
	"America/Nuuk": "America/Godthab",
	"America/Punta_Arenas": "Etc/GMT+3",
	"Asia/Atyrau": "Etc/GMT-5",
	"Asia/Famagusta": "Asia/Nicosia",
	"Asia/Qostanay": "Etc/GMT-5",
	"Asia/Yangon": "Asia/Rangoon",
	"Europe/Kyiv": "Europe/Kiev",
	"Europe/Saratov": "Etc/GMT-4",
	"Pacific/Kanton": "Pacific/Enderbury",
};

export const isoTime = (ms = Date.now()) => new Date(ms).toISOString();

/** Of days or of moments. Blanks do not count, and with none it is null. */
export const earliest = (...times) => times.filter(Boolean).sort()[0] ?? null;

function isKnownHere(timeZone) {
	try {
		new Intl.DateTimeFormat("en-US", { timeZone });
		return true;
	} catch {
		return false;
	}
}

/**
 * The name under which this device knows a zone. Without one it is undefined, which to `Intl` is
 * the device's own zone: a handheld stands in its plant.
 */
export function zoneNameHere(timeZone) {
	const older = Object.entries(OLDER_ZONE_NAMES).find(([name]) => sameText(name, timeZone))?.[1];
	return [timeZone, older].find((name) => name && isKnownHere(name));
}

export const isTimeZone = (name) => zoneNameHere(name) !== undefined;

/** Formatting is slow, and a day begins on a full minute, so the last minute's day is kept. */
function calendarOf(timeZone) {
	const fields = { year: "numeric", month: "2-digit", day: "2-digit" };
	const format = new Intl.DateTimeFormat("en-US", { timeZone: zoneNameHere(timeZone), ...fields });
	let last = {};
	return (date) => {
		const minute = Math.floor(date / MINUTE_MS);
		if (minute !== last.minute) {
			const [month, day, year] = format.format(date).split("/");
			last = { minute, day: `${year}-${month}-${day}` };
		}
		return last.day;
	};
}

/** The `YYYY-MM-DD` on the wall in `timeZone` at the moment `at`. */
export function dayAt(at, timeZone) {
	if (!calendars.has(timeZone)) calendars.set(timeZone, calendarOf(timeZone));
	return calendars.get(timeZone)(new Date(at));
}

export const addDays = (day, days) => isoTime(Date.parse(day) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The first moment of a day in `timeZone`. It is searched for, as clocks may skip their midnight. */
export function startOfDay(day, timeZone) {
	let before = Date.parse(day) - DAY_MS;
	let start = Date.parse(day) + DAY_MS;
	while (start - before > MINUTE_MS) {
		const middle = before + Math.floor((start - before) / 2 / MINUTE_MS) * MINUTE_MS;
		if (dayAt(middle, timeZone) < day) before = middle;
		else start = middle;
	}
	return isoTime(start);
}
