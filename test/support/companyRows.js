// Everything that the database holds of one company.
import { companyTables, purgeCompany } from "../../server/companies/purge.js";
import { insertAll } from "../../server/db/batches.js";

/** The company's rows by table, in a fixed order. */
export async function companyRows(db, companyId) {
	const rowsIn = async (table, column) => {
		const rows = await db.selectFrom(table).selectAll().where(column, "=", companyId).execute();
		return rows.sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
	};
	const tables = { companies: await rowsIn("companies", "id") };
	for (const table of await companyTables(db)) tables[table] = await rowsIn(table, "companyId");
	return tables;
}

/** Takes a company back to what `companyRows` gave. */
export async function putBack(db, tables) {
	await purgeCompany(db, tables.companies[0].id);
	for (const [table, rows] of Object.entries(tables)) await insertAll(db, table, rows);
}
