// What a device keeps of counts. Lines travel one by one, so an entry never resends its count.
import { recently, recordCollection } from "../records/collection.js";
import { counts } from "./counts.js";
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

export const countCollections = {
	counts: recordCollection(counts, { role, current }),
	countLines: partOfCounts("countLines", ["line"], toCountLine),
	countNotes: partOfCounts("countNotes", NOTE_COLUMNS),
};
