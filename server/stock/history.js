// What happened on stock lines after a given moment.
import { isAfter } from "../../rules/stock/moments.js";
import { fromThousandths } from "../../rules/quantities.js";
import { placeKey } from "../../rules/stock/lines.js";
import { groupBy, selectIn } from "../db/batches.js";
import { storedLines } from "./openLines.js";

const byLine = (rows) => groupBy(rows, ({ lineId }) => lineId);

/** Each line's changes from `since` on, as `{type, at, rev, qty}` in signed thousandths. */
async function changesSince(db, lineIds, since) {
	const onSide = (side) => {
		const movements = db.selectFrom("movements").where("at", ">=", since);
		const columns = [`${side} as lineId`, "type", "at", "rev", "qty"];
		return selectIn(movements.select(columns), side, lineIds);
	};
	const out = (await onSide("fromLineId")).map((change) => ({ ...change, qty: -change.qty }));
	return byLine([...out, ...(await onSide("toLineId"))]);
}

/** A line's `observedAt` cannot order two moments of one millisecond, but its observations can. */
async function observationsAmong(db, rows, moments, since) {
	const times = new Set(moments.map(({ at }) => at));
	const tied = rows.filter((row) => times.has(row.observedAt)).map(({ id }) => id);
	const observations = db.selectFrom("observations").select(["lineId", "at", "rev"]);
	return byLine(await selectIn(observations.where("at", ">=", since), "lineId", tied));
}

/** Answers questions about these stock rows at these moments `{at, rev}`. */
export async function loadHistory(db, rows, moments) {
	const since = moments.reduce((first, { at }) => (at < first ? at : first), moments[0]?.at ?? "");
	const ids = rows.map(({ id }) => id);
	const changes = await changesSince(db, ids, since);
	const observations = await observationsAmong(db, rows, moments, since);
	const changesAfter = (row, moment) =>
		(changes.get(row.id) ?? []).filter((change) => isAfter(change, moment));

	return {
		changesAfter,

		/** In thousandths. */
		balanceAt: (row, moment) =>
			changesAfter(row, moment).reduce((balance, { qty }) => balance - qty, row.qty),

		isObservedAfter: (row, moment) =>
			row.observedAt === moment.at
				? (observations.get(row.id) ?? []).some((other) => isAfter(other, moment))
				: row.observedAt !== null && row.observedAt > moment.at,
	};
}

/** The book balance of each `{place, at, rev}` at its moment, in the order given. */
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
