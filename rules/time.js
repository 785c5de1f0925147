// Calendar days in a company's time zone. Moments are ISO strings in UTC, which sort as text.

const DAY_MS = 86_400_000;
const dayFormats = new Map();

export const isoTime = (ms = Date.now()) => new Date(ms).toISOString();

/** The `YYYY-MM-DD` on the wall in `timeZone` at the moment `at`. */
export function dayAt(at, timeZone) {
	if (!dayFormats.has(timeZone)) {
		const fields = { year: "numeric", month: "2-digit", day: "2-digit" };
		dayFormats.set(timeZone, new Intl.DateTimeFormat("en-US", { timeZone, ...fields }));
	}
	const [month, day, year] = dayFormats.get(timeZone).format(new Date(at)).split("/");
	return `${year}-${month}-${day}`;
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
