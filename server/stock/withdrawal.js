// Taking back observations that have turned out to be wrong.
import { fromThousandths } from "../../rules/quantities.js";
import { oldestFirst } from "../../rules/stock/moments.js";
import { byId, rowsBy, updateRows } from "../db/batches.js";
import { bookMovements } from "./ledger.js";

/** Its own adjustment, and those that offset late work against it. */
async function bookedFor({ db }, { id, lineId, at }) {
	const adjustments = await db
		.selectFrom("movements")
		.select("qty")
		.where("toLineId", "=", lineId)
		.where("at", "=", at)
		.where("observationId", "=", id)
		.execute();
	return fromThousandths(adjustments.reduce((sum, { qty }) => sum + qty, 0));
}

async function forget({ db, rev }, { id, lineId }) {
	await db.deleteFrom("observations").where("id", "=", id).execute();
	const last = await db
		.selectFrom("observations")
		.select(({ fn }) => fn.max("at").as("observedAt"))
		.where("lineId", "=", lineId)
		.executeTakeFirst();
	await updateRows(db, "stockLines", { ...last, rev }, [lineId]);
}

/** Books back what these observations of one product booked, and gives the rows of the movements. */
export async function withdrawObservations(write, observations, { product, reason }) {
	const lineIds = observations.map(({ lineId }) => lineId);
	const rows = byId(await rowsBy(write.db, "stockLines", "id", lineIds));
	const back = [];
	for (const moment of [...observations].sort(oldestFirst).reverse()) {
		const qtyBase = -(await bookedFor(write, moment));
		const { lineId, countId } = moment;
		await forget(write, moment);
		if (qtyBase === 0) continue;
		back.push({ type: "adjust", product, to: rows.get(lineId), qtyBase, moment, countId, reason });
	}
	// What has been drawn since was there, whatever the books now say.
	return bookMovements({ ...write, approved: true }, back);
}
