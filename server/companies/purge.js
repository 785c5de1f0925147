// Removes demo companies with everything in them.
import { sql } from "kysely";
import { isoTime } from "../../rules/time.js";
import { isPostgres } from "../db/postgres.js";

/** The tables that hold companies' rows, asked of the database so that none is forgotten. */
export async function companyTables(db) {
	const current = isPostgres(db) ? (await sql`select current_schema()`.execute(db)).rows[0] : {};
	return (await db.introspection.getTables())
		.filter(({ schema, isView }) => !isView && schema === current.current_schema)
		.filter(({ columns }) => columns.some(({ name }) => name === "companyId"))
		.map(({ name }) => name);
}

export async function purgeCompany(db, companyId) {
	const tables = await companyTables(db);
	await db.transaction().execute(async (trx) => {
		// The company's row first, which waits for a write that is under way.
		await trx.deleteFrom("companies").where("id", "=", companyId).execute();
		for (const table of tables) {
			await trx.deleteFrom(table).where("companyId", "=", companyId).execute();
		}
	});
}

export async function purgeExpiredDemos(db) {
	const expired = db.selectFrom("companies").select("id").where("expiresAt", "<", isoTime());
	for (const { id } of await expired.execute()) await purgeCompany(db, id);
}
