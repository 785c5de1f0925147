// Blind counts and approval, late work on posted counts, and when each location was last counted.
import { sql } from "kysely";
import { addColumns, createIndex, createTable } from "../tables.js";

const SKIP_KEYS = {
	"a later count or adjustment covers it": "countedLater",
	"its container had already left this location": "containerElsewhere",
};

async function keepSkipsAsKeys(db) {
	for (const [words, key] of Object.entries(SKIP_KEYS)) {
		const result = sql`replace(result, ${`"skipped":"${words}"`}, ${`"skipped":"${key}"`})`;
		await db.updateTable("countResults").set({ result }).execute();
	}
}

async function noteLastCounts(db) {
	const posted = db.selectFrom("counts").select(["id", "companyId", "postedAt"]);
	const last = new Map();
	for (const count of await posted.where("status", "=", "posted").orderBy("postedAt").execute()) {
		const stored = db.selectFrom("countResults").select("result").where("id", "=", count.id);
		const { lines } = JSON.parse((await stored.executeTakeFirstOrThrow()).result);
		const { companyId, postedAt: countedAt } = count;
		for (const { locationId: id, countedQty, differenceQty } of lines) {
			if (countedQty === null) continue;
			if (last.get(id)?.countedAt !== countedAt) {
				last.set(id, { id, companyId, countedAt, differences: 0 });
			}
			if (differenceQty) last.get(id).differences++;
		}
	}
	for (const row of last.values()) await db.insertInto("locationCounts").values(row).execute();
}

export async function up(db) {
	await addColumns(db, "counts", { blind: "integer", approveOverPct: "double precision" });
	await keepSkipsAsKeys(db);

	const ofCount = { countId: "text", companyId: "text" };
	await createTable(db, "countRevisions", { ...ofCount, id: "text", line: "text" }, [
		"countId",
		"id",
	]);
	await createTable(db, "countDevices", { ...ofCount, tokenHash: "text", heardAt: "text" }, [
		"tokenHash",
		"countId",
	]);
	await createIndex(db, "countDevices", ["countId"]);

	await createTable(db, "locationCounts", {
		id: "text",
		companyId: "text",
		countedAt: "text",
		differences: "integer",
	});
	await noteLastCounts(db);
}
