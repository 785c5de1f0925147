// What happened on stock lines after a given moment.
import { LIMITS } from "../../rules/limits.js";
import { fromThousandths } from "../../rules/quantities.js";
import { placeKey } from "../../rules/stock/lines.js";
import { isAfter, isOrderUnknown } from "../../rules/stock/moments.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { groupBy, selectIn } from "../db/batches.js";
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

/** Each line's changes from `since` on, as moments with `type` and `qty` in signed thousandths. */
async function changesSince(db, lineIds, since) {
	const onSide = (side) => {
		const movements = db.selectFrom("movements").where("at", ">=", since);
		const columns = [`${side} as lineId`, "type", "qty", ...MOMENT_COLUMNS];
		return selectIn(movements.select(columns), side, lineIds);
	};
	const out = (await onSide("fromLineId")).map((change) => ({ ...change, qty: -change.qty }));
	return byLine([...out, ...(await onSide("toLineId"))]);
}

async function observationsSince(db, rows, since) {
	const ids = rows.filter(({ observedAt }) => observedAt >= since).map(({ id }) => id);
	const observations = db.selectFrom("observations").select(["lineId", ...MOMENT_COLUMNS]);
	return byLine(await selectIn(observations.where("at", ">=", since), "lineId", ids));
}

/** Answers questions about these stock rows at these moments. */
export async function loadHistory(db, rows, moments) {
	const now = isoTime();
	const at = moments.reduce((first, moment) => (moment.at < first ? moment.at : first), now);
	const since = earliestFor({ at, clockJumped: moments.some((one) => one.clockJumped) }, now);
	const changes = await changesSince(
		db,
		rows.map(({ id }) => id),
		since,
	);
	const observations = await observationsSince(db, rows, since);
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
