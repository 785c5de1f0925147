// What happened on stock lines after a given moment.
import { LIMITS } from "../../rules/limits.js";
import { fromThousandths } from "../../rules/quantities.js";
import { placeKey } from "../../rules/stock/lines.js";
import { isAfter, isOrderUnknown } from "../../rules/stock/moments.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { groupBy, inChunks } from "../db/batches.js";
import { prepared } from "../db/prepared.js";
import { storedLines } from "./openLines.js";

export const MOMENT_COLUMNS = ["at", "rev", "seenRev", "clockJumped"];

export const momentColumns = ({ at, rev, seenRev = null, clockJumped }) => ({
	at,
	rev,
	seenRev,
	clockJumped: clockJumped ? 1 : null,
});

/** How far back something that came after a moment can be dated, since a clock can be wrong. */
export function earliestFor({ at, clockJumped }, now) {
	const days = clockJumped ? LIMITS.lateDays : 1;
	return isoTime(Date.parse(at < now ? at : now) - days * DAY_MS);
}

const byLine = (rows) => groupBy(rows, ({ lineId }) => lineId);

/** What was seen at all of the moments, and is dated before the `first`, cannot bear on any. */
const selectNews = prepared((db, [since, first, seenRev, ...lineIds], table, line, columns) =>
	db
		.selectFrom(table)
		.select([`${line} as lineId`, ...columns])
		.where(line, "in", lineIds)
		.where("at", ">=", since)
		.where((eb) => eb("at", ">=", first).or("rev", ">", seenRev)),
);

const CHANGE_COLUMNS = ["type", "qty", ...MOMENT_COLUMNS];

/** By line: its `changes`, as moments with `type` and `qty` in signed thousandths, and its `observations`. */
async function newsOf(db, rows, moments, now) {
	const first = moments.reduce((least, { at }) => (at < least ? at : least), now);
	const seenRev = moments.reduce(
		(least, moment) => Math.min(least, moment.seenRev ?? -1),
		Number.MAX_SAFE_INTEGER,
	);
	const since = earliestFor(
		{ at: first, clockJumped: moments.some((one) => one.clockJumped) },
		now,
	);
	const read = (lines, ...names) =>
		inChunks(
			lines.map(({ id }) => id),
			(ids) => selectNews(db, [since, first, seenRev, ...ids], ...names),
		);

	const out = await read(rows, "movements", "fromLineId", CHANGE_COLUMNS);
	for (const change of out) change.qty = -change.qty;
	const observed = rows.filter(({ observedAt }) => observedAt >= since);
	return {
		changes: byLine([...out, ...(await read(rows, "movements", "toLineId", CHANGE_COLUMNS))]),
		observations: byLine(await read(observed, "observations", "lineId", MOMENT_COLUMNS)),
	};
}

/** Answers questions about these stock rows at these moments, and at no others. */
export async function loadHistory(db, rows, moments) {
	const now = isoTime();
	const { changes, observations } = await newsOf(db, rows, moments, now);
	const changesOf = (row) => changes.get(row.id) ?? [];
	const observationsOf = (row) => observations.get(row.id) ?? [];
	const changesAfter = (row, moment) => changesOf(row).filter((change) => isAfter(change, moment));

	return {
		changesAfter,

		/** In thousandths. */
		balanceAt: (row, moment) =>
			changesAfter(row, moment).reduce((balance, { qty }) => balance - qty, row.qty),

		isObservedAfter: (row, moment) => observationsOf(row).some((other) => isAfter(other, moment)),

		/** Something happened on the line that may have come before the moment or after it. */
		isOrderUnknown: (row, moment) =>
			[...changesOf(row), ...observationsOf(row)].some((other) =>
				isOrderUnknown(other, moment, now),
			),
	};
}

/** The book balance of each moment's `place` at that moment, in the order given. */
export async function balancesAt({ db }, moments) {
	const places = moments.map(({ place }) => place);
	const rows = await storedLines(db, places);
	const { balanceAt } = await loadHistory(db, rows, moments);
	const byKey = new Map(rows.map((row) => [row.key, row]));
	return moments.map((moment) => {
		const row = byKey.get(placeKey(moment.place));
		return row ? fromThousandths(balanceAt(row, moment)) : 0;
	});
}
