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
		// Deleting the company's row first waits for any write under way, and lets no new one start.
		await trx.deleteFrom("companies").where("id", "=", companyId).execute();
		for (const table of tables) {
			await trx.deleteFrom(table).where("companyId", "=", companyId).execute();
		}
	});
}

/** A demo closes when it expires, or when the first real company is made, unless `demo` keeps them on. */
export async function purgeClosedDemos(db, { demo }) {
	const companies = db.selectFrom("companies");
	const firstReal = companies
		.select((eb) => eb.fn.min("createdAt").as("at"))
		.where("expiresAt", "is", null);
	const closed = companies
		.select("id")
		.where("expiresAt", "is not", null)
		.where((eb) =>
			eb.or([eb("expiresAt", "<", isoTime()), ...(demo ? [] : [eb("createdAt", "<=", firstReal)])]),
		);
	for (const { id } of await closed.execute()) await purgeCompany(db, id);
}
