// The ways in which a written date can be read.

export const DATE_ORDERS = ["dmy", "mdy", "ymd"];

const MONTH_NAMES =
	"january february march april may june july august september october november december".split(
		" ",
	);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/;
// A time in another zone may lie on another day, so the only zone let pass is that of UTC midnight.
const TIME = /(t|,?\s)(\d{1,2}:\d\d(:\d\d(\.\d+)?)?(\s?[ap]m)?|00:00:00(\.0+)?(z|\+00:00))$/;
const LONGEST = 60;

function dayOf(year, month, day) {
	if (!/^(\d\d){1,2} \d\d? \d\d?$/.test(`${year} ${month} ${day}`)) return undefined;
	const date = new Date(Date.UTC(year.padStart(4, "20"), month - 1, day));
	const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
	return exists ? date.toISOString().slice(0, 10) : undefined;
}

const monthOf = (part) =>
	/^[a-z]{3,}$/.test(part) ? MONTH_NAMES.findIndex((name) => name.startsWith(part)) + 1 : part;

function partsOf(text) {
	const bare = text.toLowerCase().replace(WEEKDAY, "").replace(TIME, "");
	const packed = /^(20\d\d)(\d\d)(\d\d)$/.exec(bare) ?? /^(\d\d?)([a-z]{3})(\d+)$/.exec(bare);
	if (packed) return packed.slice(1);
	return bare
		.replace(/(\d)(st|nd|rd|th)\b/, "$1")
		.split(/[\s.,/-]+/)
		.filter(Boolean);
}

/**
 * `{dmy, mdy, ymd}`: the `YYYY-MM-DD` in each order in which the text can be read. A date that
 * starts with a full year, or names its month, is the same in all three.
 */
export function dateReadings(text) {
	const parts = text.length > LONGEST ? [] : partsOf(text);
	if (parts.length !== 3) return {};
	const [a, b, c] = parts;
	const dmy = dayOf(c, monthOf(b), a);
	const mdy = dayOf(c, monthOf(a), b);
	const ymd = dayOf(a, monthOf(b), c);
	if (a.length < 3 && b.length < 3) return { dmy, mdy, ymd };
	const day = dmy ?? mdy ?? ymd;
	return { dmy: day, mdy: day, ymd: day };
}
