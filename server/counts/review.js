// Holds a count's tallies against the stock history. Reading a count and posting it share this.
import { isAfter } from "../../rules/stock/moments.js";
import { judgeLine } from "../../rules/counts/review.js";
import { blankLine, isCounted, lastEntry } from "../../rules/counts/tally.js";
import { fromThousandths } from "../../rules/quantities.js";
import { ascending } from "../../rules/text.js";
import { groupBy, selectIn } from "../db/batches.js";
import { loadHistory } from "../stock/history.js";
import { toLine } from "../stock/lines.js";
import { savedLines } from "./lines.js";
import { traceSerials } from "./serials.js";
import { loadUnbookedOutput } from "./unbooked.js";
import { traceContainers } from "./whereabouts.js";

const NEVER_STOCKED = { qty: 0, observedAt: null };

/** A deduction and its reversal share one `at`, and together moved nothing. */
function movedDuringTally(history, row, line) {
	if (line.entries.length === 1) return false;
	const first = line.entries.find(({ missing }) => !missing);
	const between = history
		.changesAfter(row, first)
		.filter((change) => !isAfter(change, lastEntry(line)));
	return [...groupBy(between, ({ at }) => at).values()].some(
		(changes) => changes.reduce((sum, { qty }) => sum + qty, 0) !== 0,
	);
}

/**
 * Gives the counted lines as they are `saved` and as they are `judged`, the `containerMoves` that
 * posting makes, and the `serialSources`: by line id, the stock row that a found serial leaves.
 */
export async function reviewCount(scope, count) {
	const saved = (await savedLines(scope, count)).filter(isCounted);
	const balances = scope.db.selectFrom("stockLines").select(["id", "key", "qty", "observedAt"]);
	const keys = saved.map(({ id }) => id);
	const rows = await selectIn(balances, "key", keys);
	const rowsByKey = new Map(rows.map((row) => [row.key, row]));
	const entries = saved.flatMap((line) => line.entries);
	const history = await loadHistory(scope.db, rows, entries);
	const { left, moves } = await traceContainers(scope, saved);
	const { outdated, sources } = await traceSerials(scope, saved);
	const unbookedOrderOf = await loadUnbookedOutput(scope, count, saved);

	const judged = saved.map((line) => {
		const row = rowsByKey.get(line.id) ?? NEVER_STOCKED;
		return judgeLine(line, {
			expectedQty: fromThousandths(history.balanceAt(row, lastEntry(line))),
			balanceNow: fromThousandths(row.qty),
			countedLater: outdated.has(line) || history.isObservedAfter(row, lastEntry(line)),
			containerHadLeft: left.has(line),
			movedDuringTally: movedDuringTally(history, row, line),
			orderUnknown: history.isOrderUnknown(row, lastEntry(line)),
			unbookedOrder: unbookedOrderOf(line),
		});
	});
	return { saved, judged, containerMoves: moves, serialSources: sources };
}

/** The stock rows that a count covers and whose keys are not among the `counted`. */
async function uncountedStock({ db }, { locationIds, productIds }, counted) {
	const all = db
		.selectFrom("stockLines")
		.leftJoin("containers", "containers.id", "stockLines.containerId")
		.where("qty", ">", 0);
	const ofProducts = productIds.length > 0 ? all.where("productId", "in", productIds) : all;
	const keys = ofProducts.select("stockLines.key");
	const found =
		locationIds.length === 0
			? await keys.execute()
			: [
					...(await selectIn(keys, "stockLines.locationId", locationIds)),
					...(await selectIn(keys, "containers.locationId", locationIds)),
				];
	const whole = all
		.innerJoin("products", "products.id", "stockLines.productId")
		.selectAll("stockLines")
		.select(["baseUnit", "containers.locationId as containerLocationId"]);
	const uncounted = found.map(({ key }) => key).filter((key) => !counted.has(key));
	return selectIn(whole, "stockLines.key", uncounted);
}

/** The judged lines, with a blank one for all other stock that the count covers. */
export async function withUncounted(scope, count, judged) {
	const rows = await uncountedStock(scope, count, new Set(judged.map(({ id }) => id)));
	const blanks = rows.map((row) =>
		blankLine(count, row, toLine(row), row.locationId ?? row.containerLocationId),
	);
	return [...judged, ...blanks.filter(({ locationId }) => locationId)].sort(
		(a, b) => ascending(a.locationId, b.locationId) || ascending(a.id, b.id),
	);
}
