// News of where a container was, which arrives after a count has posted its content as missing.
import { isCounted, lastEntry } from "../../rules/counts/tally.js";
import { familyIds } from "../stock/nesting.js";
import { groupBy, selectIn } from "../db/batches.js";
import { products } from "../records/products.js";
import { requireRecord } from "../records/store.js";
import { loadHistory } from "../stock/history.js";
import { bookObservations, withdrawObservation } from "../stock/ledger.js";
import { storedLines } from "../stock/openLines.js";
import { toCountLine } from "./lines.js";
import { rowsOfSerials } from "./serials.js";
import { traceContainers } from "./whereabouts.js";

/** A list for each count that was posted since this write's moment: its lines in the container. */
async function postedSince({ db, at }, containerId) {
	const posted = db
		.selectFrom("countLines")
		.innerJoin("counts", "counts.id", "countLines.countId")
		.select("line")
		.where("postedAt", ">=", at);
	const rows = await selectIn(posted, "containerId", await familyIds(db, containerId));
	return [...groupBy(rows.map(toCountLine).filter(isCounted), ({ countId }) => countId).values()];
}

async function thoseThatHadLeft(write, linesByCount) {
	const left = new Set();
	for (const lines of linesByCount)
		for (const line of (await traceContainers(write, lines)).left) left.add(line);
	return left;
}

async function serialTurnedUp(write, line) {
	const rows = line.serial ? await rowsOfSerials(write, [line]) : [];
	const { changesAfter } = await loadHistory(write.db, rows, [lastEntry(line)]);
	return rows.some(
		(row) => row.key !== line.id && (row.qty > 0 || changesAfter(row, lastEntry(line)).length > 0),
	);
}

async function postAgain(write, line, hadLeft) {
	const [row] = await storedLines(write.db, [line]);
	if (!row || (await serialTurnedUp(write, line))) return;
	const moment = lastEntry(line);
	const product = await requireRecord(write, products, line.productId);
	const observation = { product, place: line, qtyBase: 0, moment, countId: line.countId };
	if (hadLeft)
		return withdrawObservation(write, row, { ...observation, reason: "containerHadLeft" });
	// What was drawn from since cannot have been missing.
	const { balanceAt } = await loadHistory(write.db, [row], [moment]);
	if (row.qty >= balanceAt(row, moment)) await bookObservations(write, [observation]);
}

/**
 * Runs `tell()`, which books where a container was at this write's moment. The stock then stands as
 * if the counts that were posted meanwhile had known of it.
 */
export async function withLateNews(write, containerId, tell) {
	const linesByCount = containerId ? await postedSince(write, containerId) : [];
	const before = await thoseThatHadLeft(write, linesByCount);
	const result = await tell();
	const after = await thoseThatHadLeft(write, linesByCount);
	for (const line of linesByCount.flat())
		if (before.has(line) !== after.has(line)) await postAgain(write, line, after.has(line));
	return result;
}
