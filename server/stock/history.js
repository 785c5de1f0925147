// What moved on stock lines after a given moment.
import { fromThousandths } from "../../rules/quantities.js";
import { placeKey } from "../../rules/stock.js";
import { groupBy, selectIn } from "../db/batches.js";
import { storedLines } from "./openLines.js";

/** Moments go by `at`, and within one millisecond by the order of arrival. */
export const isAfter = (a, b) => a.at > b.at || (a.at === b.at && a.rev > b.rev);

/** Each line's changes from `since` on, as `{at, rev, qty}` in signed thousandths, by line id. */
export async function changesSince(db, lineIds, since) {
	const onSide = (side) => {
		const columns = [`${side} as lineId`, "at", "rev", "qty"];
		return selectIn(
			db.selectFrom("movements").select(columns).where("at", ">=", since),
			side,
			lineIds,
		);
	};
	const out = (await onSide("fromLineId")).map((change) => ({ ...change, qty: -change.qty }));
	return groupBy([...out, ...(await onSide("toLineId"))], ({ lineId }) => lineId);
}

/** Gives `balanceAt(row, moment)` in thousandths, for these rows and moments `{at, rev}`. */
export async function loadBalances(db, rows, moments) {
	const since = moments.reduce((first, { at }) => (at < first ? at : first), moments[0]?.at);
	const changes = await changesSince(
		db,
		rows.map(({ id }) => id),
		since,
	);
	return (row, moment) =>
		(changes.get(row.id) ?? []).reduce(
			(balance, change) => (isAfter(change, moment) ? balance - change.qty : balance),
			row.qty,
		);
}

/** The book balance of each `{place, at, rev}` at its moment, in the order given. */
export async function balancesAt({ db }, moments) {
	const rows = await storedLines(
		db,
		moments.map(({ place }) => place),
	);
	const balanceAt = await loadBalances(db, rows, moments);
	const byKey = new Map(rows.map((row) => [row.key, row]));
	return moments.map((moment) => {
		const row = byKey.get(placeKey(moment.place));
		return row ? fromThousandths(balanceAt(row, moment)) : 0;
	});
}
