// Days in a company's time zone, on a device whose list of zones is older than the server's.
import assert from "node:assert/strict";
import { test } from "node:test";
import { dayAt, isTimeZone, OLDER_ZONE_NAMES, startOfDay } from "./time.js";

const { DateTimeFormat } = Intl;
const HOUR_MS = 3_600_000;
const HOURS_OF_2026 = Array.from(
	{ length: 365 * 24 },
	(_, hour) => Date.UTC(2026, 0, 1) + hour * HOUR_MS,
);

/** As Hermes on Android 7, on a device that is set to Tokyo. */
function actAsOldAndroid(context) {
	context.mock.method(Intl, "DateTimeFormat", function (locale, { timeZone, ...fields }) {
		if (timeZone in OLDER_ZONE_NAMES) throw new RangeError("Invalid timezone name!");
		return new DateTimeFormat(locale, { timeZone: timeZone ?? "Asia/Tokyo", ...fields });
	});
}

test("a zone that the device lacks still begins each day at its own midnight", (context) => {
	actAsOldAndroid(context);
	assert.equal(dayAt("2026-07-01T20:59:00Z", "Europe/Kyiv"), "2026-07-01");
	assert.equal(dayAt("2026-07-01T21:00:00Z", "Europe/Kyiv"), "2026-07-02");
	// An older Node lacks the newest zones itself, and cannot be asked about those.
	const listed = Intl.supportedValuesOf("timeZone");
	for (const timeZone of Object.keys(OLDER_ZONE_NAMES).filter((name) => listed.includes(name))) {
		const wall = new DateTimeFormat("sv", { timeZone });
		const wrong = HOURS_OF_2026.find((at) => dayAt(at, timeZone) !== wall.format(at));
		assert.equal(wrong, undefined, timeZone);
	}
});

test("a zone that is newer than the app goes by the device's own clock", (context) => {
	actAsOldAndroid(context);
	assert.equal(dayAt("2026-07-01T14:59:00Z", "Asia/Not_Yet_Named"), "2026-07-01");
	assert.equal(dayAt("2026-07-01T15:00:00Z", "Asia/Not_Yet_Named"), "2026-07-02");
});

test("a company cannot be given a zone that does not exist", () => {
	assert.deepEqual(["Europe/Kyiv", "Europe/Nowhere", ""].map(isTimeZone), [true, false, false]);
});

test("a day starts at its company's midnight, or an hour later where the clocks skip that", () => {
	assert.equal(startOfDay("2027-01-10", "Asia/Kathmandu"), "2027-01-09T18:15:00.000Z");
	assert.equal(startOfDay("2027-01-10", "Pacific/Kiritimati"), "2027-01-09T10:00:00.000Z");
	assert.equal(startOfDay("2026-03-30", "Europe/Berlin"), "2026-03-29T22:00:00.000Z");
	assert.equal(startOfDay("2024-09-08", "America/Santiago"), "2024-09-08T04:00:00.000Z");
});
