// Tells a device's cursor from before a restore from one that still holds.
//
// Each start of a server begins an epoch, and notes the revision at which the last one ended. After a
// restore, a cursor from the lost history lies past that revision, or in an epoch that nobody knows.
import { newId } from "../db/ids.js";

const MOST_KEPT = 50;

const pastEpochsOf = (company) => JSON.parse(company.pastEpochs) ?? [];

export async function beginEpochs(db) {
	for (const { id } of await db.selectFrom("companies").select("id").execute()) {
		await db.transaction().execute(async (trx) => {
			const own = trx.updateTable("companies").where("id", "=", id);
			// Changing nothing still waits for another process's write, and locks the company.
			const company = await own.set({ id }).returningAll().executeTakeFirst();
			if (!company) return;
			const past = [...pastEpochsOf(company), [company.epoch, company.rev]].slice(-MOST_KEPT);
			await own.set({ epoch: newId(), pastEpochs: JSON.stringify(past) }).execute();
		});
	}
}

/** The last revision of an epoch that is in the company's history, or -1. */
export const lastRevisionOf = (company, epoch) =>
	epoch === company.epoch ? company.rev : (new Map(pastEpochsOf(company)).get(epoch) ?? -1);
