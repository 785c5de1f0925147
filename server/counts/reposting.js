// Work that reaches the books after its count was posted. The lines that it bears on are posted
// again, so that stock stands as if the work had come in time.
import { allEntries, isCounted, lastEntry } from "../../rules/counts/tally.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { isAfter } from "../../rules/stock/moments.js";
import { groupBy, rowsBy, selectIn } from "../db/batches.js";
import { findRecords } from "../records/store.js";
import { loadNesting } from "../stock/nesting.js";
import { withdrawObservations } from "../stock/withdrawal.js";
import { familyOf } from "../../rules/stock/containers.js";
import { counts } from "./counts.js";
import { toCountLine } from "./lines.js";
import { planPosting } from "./plan.js";
import { bookPlan, checkNoRecount, productsOf } from "./posting.js";
import { storeRevisions } from "./results.js";
import { hasMovedOn, rowsOfSerials } from "./serials.js";
import { traceContainers } from "./whereabouts.js";

/** The count's observations for `entries` that come after all that still stands of their line. */
async function outdatedObservations(write, line, entries, standsUntil) {
	const gone = entries.filter((entry) => !standsUntil || isAfter(entry, standsUntil));
	if (gone.length === 0) return [];
	const rows = line.serial
		? await rowsOfSerials(write, [line])
		: await rowsBy(write.db, "stockLines", "key", [line.id]);
	const ofCount = write.db
		.selectFrom("observations")
		.selectAll()
		.where("countId", "=", line.countId);
	const rowIds = rows.map(({ id }) => id);
	const found = (await selectIn(ofCount, "lineId", rowIds)).filter((observation) =>
		gone.some(({ at, rev }) => at === observation.at && rev === observation.rev),
	);
	return line.serial && (await hasMovedOn(write, rows, found)) ? [] : found;
}

/** `pairs` are lines as `[posted, now]`. Gives the new `lines` and the rows of the `movements`. */
async function repost(write, count, pairs, reason) {
	const saved = pairs.map(([, line]) => line);
	const { lines: standing, elsewhere } = await traceContainers(write, count, saved);
	const products = await productsOf(write, saved);
	const movements = [];
	for (const [index, line] of standing.entries()) {
		const [posted = line] = pairs[index];
		const standsUntil = elsewhere.has(line) ? null : lastEntry(line);
		const outdated = await outdatedObservations(write, line, allEntries(posted), standsUntil);
		const product = products.get(line.productId);
		movements.push(...(await withdrawObservations(write, outdated, { product, reason })));
	}
	const plan = await planPosting(write, count, saved);
	if (count.status === "posted") await storeRevisions(write, plan.lines);
	return { lines: plan.lines, movements: [...movements, ...(await bookPlan(write, plan))] };
}

/** Books what a supervisor has changed on the lines of a posted or archived count. */
export async function bookLateEntries(write, count, pairs) {
	const tallyOf = (line) => line?.entries.map(({ id }) => id).join() ?? "";
	// A container's line may fall back on an entry that was replaced.
	const changed = pairs.filter(
		([before, after]) => after.containerId || tallyOf(before) !== tallyOf(after),
	);
	const { lines, movements } = await repost(write, count, changed, "entryRemoved");
	await checkNoRecount(write, lines.filter(isCounted), countRefusals.tooUnsureToBook);
	return movements;
}

/** These containers were moved or seen at this write's moment, so a 0 may have been wrong. */
export async function repostContainers(write, ids) {
	if (ids.length === 0) return [];
	const childrenOf = await loadNesting(write.db, ids);
	const familyIds = ids.flatMap((id) => familyOf({ id }, childrenOf)).map(({ id }) => id);
	const postedSince = write.db
		.selectFrom("countLines")
		.innerJoin("counts", "counts.id", "countLines.countId")
		.select("line")
		.where("postedAt", ">=", write.at);
	const all = (await selectIn(postedSince, "containerId", familyIds)).map(toCountLine);
	const zeroed = new Set(all.filter(({ countedQty }) => countedQty === 0).map(({ id }) => id));
	// The zeros go first, since other counts' lines may have posted nothing because of them.
	const rounds = [(line) => line.countedQty === 0, (line) => line.countedQty > 0];
	const movements = [];
	for (const isInRound of rounds) {
		const lines = all.filter((line) => zeroed.has(line.id) && isInRound(line));
		const byCount = groupBy(lines, ({ countId }) => countId);
		for (const count of (await findRecords(write, counts, byCount.keys())).values()) {
			const pairs = byCount.get(count.id).map((line) => [line, line]);
			movements.push(...(await repost(write, count, pairs, "containerHadLeft")).movements);
		}
	}
	return movements;
}
