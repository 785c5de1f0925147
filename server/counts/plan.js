// What posting does with a count's lines. The review shows this plan, and posting books it.
import { judgeLine } from "../../rules/counts/review.js";
import { blankLine, isCounted, lastEntry } from "../../rules/counts/tally.js";
import { fromThousandths } from "../../rules/quantities.js";
import { oldestFirst } from "../../rules/stock/moments.js";
import { byId, selectIn } from "../db/batches.js";
import { loadHistory } from "../stock/history.js";
import { toLine } from "../stock/lines.js";
import { loadUndone, loadUnstoredOutput, movedBetween, startOf } from "./recounts.js";
import { traceSerials } from "./serials.js";
import { traceContainers } from "./whereabouts.js";

const NEVER_STOCKED = { qty: 0, observedAt: null };

/** The lines, each with what the stock history makes of it. */
async function judged(scope, count, lines, { elsewhere, outdated }) {
	const balances = scope.db.selectFrom("stockLines").select(["id", "key", "qty", "observedAt"]);
	const keys = lines.map(({ id }) => id);
	const rows = await selectIn(balances, "key", keys);
	const rowsByKey = new Map(rows.map((row) => [row.key, row]));
	const entries = lines.flatMap((line) => line.entries);
	const starts = entries.flatMap((entry) =>
		entry.tookMs ? { seenRev: entry.seenRev, ...startOf(entry) } : [],
	);
	const history = await loadHistory(scope.db, rows, [...entries, ...starts]);
	const wasUndone = await loadUndone(scope, entries);
	const orderOf = await loadUnstoredOutput(scope, count, lines);

	return lines.map((line) => {
		const row = rowsByKey.get(line.id) ?? NEVER_STOCKED;
		if (!isCounted(line)) return judgeLine(line, { expectedQty: fromThousandths(row.qty) });
		const [first] = line.entries;
		const last = lastEntry(line);
		return judgeLine(line, {
			expectedQty: fromThousandths(history.balanceAt(row, last)),
			// What a supervisor books may go beyond the books: the rest is booked as found.
			balanceNow: scope.approved ? Infinity : fromThousandths(row.qty),
			countedLater: outdated.has(line) || history.isObservedAfter(row, last),
			containerElsewhere: elsewhere.has(line),
			movedDuringTally: first !== last && movedBetween(history, row, first, last),
			movedWhileTyping: first.tookMs && movedBetween(history, row, startOf(first), last),
			orderUnknown: history.isOrderUnknown(row, last),
			undoneSince: wasUndone(row, last),
			orderNumber: orderOf(line),
		});
	});
}

/** The line that a serial leaves, since it was counted on the line `find`. */
const lineLeft = (count, source, find, counted) => ({
	...(counted ?? blankLine(count, { baseUnit: find.unitCode }, toLine(source), source.standsAt)),
	expectedQty: 1,
	countedQty: 0,
	differenceQty: -1,
	skipped: null,
	recount: null,
	foundAt: { locationId: find.locationId, containerId: find.containerId },
});

const posts = (line) => isCounted(line) && !line.skipped && !line.recount;

function observationOf(line, { entries, note }) {
	return {
		place: line,
		qtyBase: line.countedQty,
		moment: entries.at(-1),
		startedAt: entries.length > 1 ? entries[0].at : null,
		countId: line.countId,
		note,
		expiry: entries.findLast((entry) => entry.expiry)?.expiry,
	};
}

/**
 * Gives the `saved` lines as judged `lines`, the `observations` that book their differences, oldest
 * first, and the `containerMoves`. No stock changes that is not a line's `differenceQty`.
 */
export async function planPosting(scope, count, saved) {
	const { lines: standing, elsewhere, moves } = await traceContainers(scope, count, saved);
	const { outdated, sources } = await traceSerials(scope, standing);
	const lines = byId(await judged(scope, count, standing, { elsewhere, outdated }));
	const observations = new Map();
	for (const line of lines.values()) {
		if (posts(line)) observations.set(line.id, observationOf(line, line));
	}
	for (const [findId, source] of sources) {
		const find = lines.get(findId);
		const counted = lines.get(source.key);
		if (!posts(find) || counted?.differenceQty === -1) continue;
		lines.set(source.key, lineLeft(count, source, find, counted));
		observations.set(source.key, observationOf(lines.get(source.key), find));
	}
	return {
		lines: [...lines.values()],
		observations: [...observations.values()].sort((a, b) => oldestFirst(a.moment, b.moment)),
		containerMoves: moves,
	};
}
