// What a device keeps of counts. Lines travel one by one, so an entry never resends its count.
import { withoutExpected } from "../../rules/counts/review.js";
import { hasRole } from "../../rules/roles.js";
import { rowsBy } from "../db/batches.js";
import { recently, recordCollection, rowCollection } from "../records/collection.js";
import { counts } from "./counts.js";
import { toLesson } from "./lessons.js";
import { NOTE_COLUMNS, toCountLine } from "./lines.js";

const role = "counter";

const current = (query) =>
	query
		.where("archived", "=", 0)
		.where((eb) => eb("status", "=", "open").or("postedAt", ">", recently()));

const ofCurrentCounts = (query, { db, companyId }) => {
	const ids = current(db.selectFrom("counts").select("id").where("companyId", "=", companyId));
	// By count alone, or SQLite would walk the lines of all the company's counts.
	return query.clearWhere().where("countId", "in", ids);
};

const OF_A_COUNT = { role, keys: ["countId", "id"], inUse: [ofCurrentCounts] };

async function linesFor(scope, lineRows) {
	const lines = lineRows.map(toCountLine);
	if (hasRole(scope.roles, "supervisor")) return lines;
	const countIds = lines.map(({ countId }) => countId);
	const rows = await rowsBy(scope.db, "counts", "id", countIds);
	const blindIds = new Set(rows.filter(({ blind }) => blind).map(({ id }) => id));
	return lines.map((line) => (blindIds.has(line.countId) ? withoutExpected(line) : line));
}

const toNote = (row) => Object.fromEntries(NOTE_COLUMNS.map((name) => [name, row[name]]));

export const countCollections = {
	counts: recordCollection(counts, { role, inUse: [current], hasLongRows: true }),
	countLines: { table: "countLines", toItems: linesFor, isPersonal: true, ...OF_A_COUNT },
	countLessons: rowCollection("countLessons", toLesson, { role }),
	countNotes: rowCollection("countNotes", toNote, OF_A_COUNT),
};
