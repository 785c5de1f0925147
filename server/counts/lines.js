// The lines and notes that counters have made, as they are stored.
import { isCounted, lastEntry } from "../../rules/counts/tally.js";
import { selectIn, upsertAll } from "../db/batches.js";
import { balancesAt } from "../stock/history.js";

export const NOTE_COLUMNS = ["id", "countId", "locationId", "note", "userId", "at"];

export const toCountLine = (row) => JSON.parse(row.line);

/** A count's stored lines: all, or those whose `column` is one of `values`. */
export async function savedLines({ db }, count, column, values) {
	const all = db.selectFrom("countLines").select("line").where("countId", "=", count.id);
	return (await (column ? selectIn(all, column, values) : all.execute())).map(toCountLine);
}

export function writeLines({ db, companyId, rev }, lines) {
	const rows = lines.map((line) => {
		const { countId, id, productId, containerId } = line;
		return { countId, id, companyId, rev, productId, containerId, line: JSON.stringify(line) };
	});
	return upsertAll(db, "countLines", rows, ["rev", "line"], ["countId", "id"]);
}

/** Saves changed tallies with what the books say of them so far, and gives them as saved. */
export async function saveTallies(write, lines) {
	const moments = lines.map((line) => ({
		...(isCounted(line) ? lastEntry(line) : { at: write.now, rev: write.rev }),
		place: line,
	}));
	const balances = await balancesAt(write, moments);
	const saved = lines.map((line, index) => ({ ...line, expectedQty: balances[index] }));
	await writeLines(write, saved);
	return saved;
}

export const notesOf = ({ db }, count) =>
	db
		.selectFrom("countNotes")
		.select(NOTE_COLUMNS)
		.where("countId", "=", count.id)
		.orderBy("at")
		.execute();
