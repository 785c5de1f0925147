// Work that reaches the books after its count was posted. The lines that it bears on are posted
// again, so that stock stands as if the work had come in time.
import { allEntries, isCounted, lastEntry } from "../../rules/counts/tally.js";
import { LIMITS } from "../../rules/limits.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { familyOf } from "../../rules/stock/containers.js";
import { isAfter } from "../../rules/stock/moments.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { groupBy, rowsBy, selectIn } from "../db/batches.js";
import { findRecords } from "../records/store.js";
import { loadNesting } from "../stock/nesting.js";
import { withdrawObservations } from "../stock/withdrawal.js";
import { counts } from "./counts.js";
import { toCountLine } from "./lines.js";
import { planPosting } from "./plan.js";
import { bookPlan, checkNoRecount, productsOf } from "./posting.js";
import { storeRevisions } from "./results.js";
import { hasMovedOn, rowsOfSerials } from "./serials.js";
import { traceContainers } from "./whereabouts.js";

/** The lines of the counts that work from this write's moment can still bear on. */
async function postedLines({ db, companyId, at }, column, values) {
	const lines = db
		.selectFrom("countLines")
		.innerJoin("counts", "counts.id", "countLines.countId")
		.select(["line", "postedAt"])
		.where("counts.companyId", "=", companyId)
		.where("postedAt", ">=", isoTime(Date.parse(at) - LIMITS.lateDays * DAY_MS));
	const rows = await selectIn(lines, `countLines.${column}`, values);
	return rows.map((row) => ({ line: toCountLine(row), postedAt: row.postedAt }));
}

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
	const withdrawnIds = [];
	for (const [index, line] of standing.entries()) {
		const [posted = line] = pairs[index];
		const standsUntil = elsewhere.has(line) ? null : lastEntry(line);
		const outdated = await outdatedObservations(write, line, allEntries(posted), standsUntil);
		const product = products.get(line.productId);
		movements.push(...(await withdrawObservations(write, outdated, { product, reason })));
		if (outdated.length > 0) withdrawnIds.push(line.id);
	}
	const plan = await planPosting(write, count, saved);
	if (count.status === "posted") await storeRevisions(write, plan.lines);
	movements.push(...(await bookPlan(write, plan)));

	// Other counts' lines may have posted nothing, since what is now withdrawn covered them.
	const others = (await postedLines(write, "id", withdrawnIds)).map(({ line }) => line);
	const isOfAnother = (line) => line.countId !== count.id && isCounted(line);
	movements.push(...(await repostAll(write, others.filter(isOfAnother), reason)));
	return { lines: plan.lines, movements };
}

async function repostAll(write, lines, reason) {
	const byCount = groupBy(lines, ({ countId }) => countId);
	const movements = [];
	for (const count of (await findRecords(write, counts, byCount.keys())).values()) {
		const pairs = byCount.get(count.id).map((line) => [line, line]);
		// Nobody has looked at these lines, so a supervisor's authority does not extend to them.
		const reposted = await repost({ ...write, approved: false }, count, pairs, reason);
		movements.push(...reposted.movements);
	}
	return movements;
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
	const zeros = (await postedLines(write, "containerId", familyIds))
		.filter(({ line }) => line.countedQty === 0)
		.filter(({ line, postedAt }) => postedAt >= write.at || lastEntry(line).at >= write.at)
		.map(({ line }) => line);
	return repostAll(write, zeros, "containerHadLeft");
}
