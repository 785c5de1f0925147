// What a device keeps of counts. Lines travel one by one, so an entry never resends its count.
import { withoutExpected } from "../../rules/counts/review.js";
import { hasRole } from "../../rules/roles.js";
import { rowsBy } from "../db/batches.js";
import { recently, recordCollection } from "../records/collection.js";
import { counts } from "./counts.js";
import { readLessons } from "./lessons.js";
import { NOTE_COLUMNS, toCountLine } from "./lines.js";

const role = "counter";

const current = (query) =>
	query
		.where("archived", "=", 0)
		.where((eb) => eb("status", "=", "open").or("postedAt", ">", recently()));

const partOfCounts = (table, columns, toItem = (row) => row) => ({
	role,
	async read({ db, companyId }, since) {
		const ids = current(db.selectFrom("counts").select("id").where("companyId", "=", companyId));
		const all = db.selectFrom(table).select(columns);
		const rows =
			since === null
				? all.where("countId", "in", ids)
				: all.where("companyId", "=", companyId).where("rev", ">", since);
		return (await rows.execute()).map(toItem);
	},
});

const allLines = partOfCounts("countLines", ["line"], toCountLine);

async function readLines(scope, since) {
	const lines = await allLines.read(scope, since);
	if (hasRole(scope.roles, "supervisor")) return lines;
	const countIds = lines.map(({ countId }) => countId);
	const rows = await rowsBy(scope.db, "counts", "id", countIds);
	const blindIds = new Set(rows.filter(({ blind }) => blind).map(({ id }) => id));
	return lines.map((line) => (blindIds.has(line.countId) ? withoutExpected(line) : line));
}

export const countCollections = {
	counts: recordCollection(counts, { role, current }),
	countLines: { role, read: readLines },
	countLessons: { role, read: readLessons },
	countNotes: partOfCounts("countNotes", NOTE_COLUMNS),
};
