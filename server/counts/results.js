// What a count posted: its lines as they stood then, and those that late work has revised since.
import { isCounted } from "../../rules/counts/tally.js";
import { fromThousandths, minus } from "../../rules/quantities.js";
import { byId, insertAll, upsertAll } from "../db/batches.js";
import { toCountLine } from "./lines.js";

/** `result` is `{lines, containerMoves}`. */
export const storeResult = ({ db, companyId }, { id }, result) =>
	insertAll(db, "countResults", [{ id, companyId, result: JSON.stringify(result) }]);

export function storeRevisions({ db, companyId }, lines) {
	const rowOf = (line) => {
		const { countId, id } = line;
		return { countId, id, companyId, line: JSON.stringify(line) };
	};
	return upsertAll(db, "countRevisions", lines.map(rowOf), ["line"], ["countId", "id"]);
}

/** A revised line was booked in several steps, so its difference is their sum. */
async function asBooked(db, count, lines) {
	const sums = await db
		.selectFrom("movements")
		.innerJoin("stockLines", "stockLines.id", "movements.toLineId")
		.select(({ fn }) => ["key", fn.sum("movements.qty").as("qty")])
		.where("countId", "=", count.id)
		.groupBy("key")
		.execute();
	const booked = new Map(sums.map(({ key, qty }) => [key, fromThousandths(qty)]));
	return lines.flatMap((line) => {
		const differenceQty = booked.get(line.id) ?? 0;
		if (line.foundAt && differenceQty === 0) return [];
		if (!isCounted(line) || (line.skipped && differenceQty === 0)) return line;
		const expectedQty = minus(line.countedQty, differenceQty);
		return { ...line, expectedQty, differenceQty, skipped: null };
	});
}

export async function storedResult(db, count) {
	const stored = db.selectFrom("countResults").select("result").where("id", "=", count.id);
	const result = JSON.parse((await stored.executeTakeFirstOrThrow()).result);
	const revised = db.selectFrom("countRevisions").select("line").where("countId", "=", count.id);
	const revisions = (await revised.execute()).map(toCountLine);
	if (revisions.length === 0) return result;
	const lines = [...byId([...result.lines, ...revisions]).values()];
	return { ...result, lines: await asBooked(db, count, lines) };
}
