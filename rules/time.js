// Calendar days in a company's time zone. Moments are ISO strings in UTC, which sort as text.

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;
const calendars = new Map();

export const isoTime = (ms = Date.now()) => new Date(ms).toISOString();

/** Formatting is slow, and a day begins on a full minute, so the last minute's day is kept. */
function calendarOf(timeZone) {
	const fields = { year: "numeric", month: "2-digit", day: "2-digit" };
	const format = new Intl.DateTimeFormat("en-US", { timeZone, ...fields });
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

export function isTimeZone(name) {
	try {
		dayAt(0, name);
		return true;
	} catch {
		return false;
	}
}
