// Serials that were counted where the books do not have them.
import { oldestFirst } from "../../rules/stock/moments.js";
import { lastEntry } from "../../rules/counts/tally.js";
import { groupBy, selectIn } from "../db/batches.js";
import { loadHistory } from "../stock/history.js";
import { serialKey } from "../stock/lines.js";

const keyOf = ({ productId, serial }) => serialKey(productId, serial);

/** Every stock row, empty or not, that the serials of these places have had. */
export const rowsOfSerials = ({ db }, places) =>
	selectIn(
		db
			.selectFrom("stockLines")
			.leftJoin("containers", "containers.id", "stockLines.containerId")
			.selectAll("stockLines")
			.select(({ fn }) =>
				fn.coalesce("stockLines.locationId", "containers.locationId").as("standsAt"),
			),
		"serialKey",
		places.map(keyOf),
	);

/** Whether the books have later news of a serial, whose `rows` these are, than these observations. */
export async function hasMovedOn({ db }, rows, observations) {
	const { changesAfter } = await loadHistory(db, rows, observations);
	const isObserved = (row) => observations.some(({ lineId }) => lineId === row.id);
	const hasChanged = (row) => observations.some((one) => changesAfter(row, one).length > 0);
	return rows.some((row) => hasChanged(row) || (row.qty > 0 && !isObserved(row)));
}

/**
 * For a count's counted lines, gives the finds that later news of their serial has `outdated`,
 * and the `sources`: for each other find, the stock row that its serial must leave.
 */
export async function traceSerials(scope, lines) {
	const finds = lines
		.filter(({ serial, countedQty }) => serial && countedQty > 0)
		.sort((a, b) => oldestFirst(lastEntry(a), lastEntry(b)));
	const rows = await rowsOfSerials(scope, finds);
	const history = await loadHistory(scope.db, rows, finds.map(lastEntry));
	const rowsBySerial = groupBy(rows, keyOf);
	const lastFinds = new Map(finds.map((line) => [keyOf(line), line]));
	const outdated = new Set();
	const sources = new Map();

	for (const line of finds) {
		const moment = lastEntry(line);
		const own = rowsBySerial.get(keyOf(line)) ?? [];
		const asBooked = own.some((row) => row.key === line.id && history.balanceAt(row, moment) > 0);
		const holder = own.find((row) => row.qty > 0);
		const seenSince = (row) =>
			(row === holder && history.isObservedAfter(row, moment)) ||
			history.changesAfter(row, moment).some(({ type, qty }) => type !== "adjust" || qty > 0);
		if (lastFinds.get(keyOf(line)) !== line || (!asBooked && own.some(seenSince)))
			outdated.add(line);
		else if (!asBooked && holder) sources.set(line.id, holder);
	}
	return { outdated, sources };
}
