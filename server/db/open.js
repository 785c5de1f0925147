// Opens the database: PostgreSQL at `databaseUrl`, or else the embedded one in the folder `data`.
import { existsSync, mkdirSync } from "node:fs";
import path from "node:path";
import { Kysely } from "kysely";
import { appliedMigrations, isUpToDate, loadMigrations, migrate } from "./migrate.js";
import { openPostgres, postgresDialect } from "./postgres.js";
import { EmbeddedDialect } from "./sqlite.js";

export const databaseFile = (data) => path.join(data, "warehouse.sqlite");

async function connect({ data, databaseUrl }, prepare) {
	const dialect = databaseUrl
		? postgresDialect(databaseUrl)
		: new EmbeddedDialect(data ? databaseFile(data) : ":memory:");
	const db = new Kysely({ dialect });
	try {
		await prepare(db, await loadMigrations());
		return db;
	} catch (error) {
		await db.destroy();
		throw error;
	}
}

/** Creates or migrates the database as needed. With neither folder nor URL it is in memory. */
export async function openDatabase({ data, databaseUrl } = {}, tell) {
	if (data && !databaseUrl) mkdirSync(data, { recursive: true, mode: 0o700 });
	const db = await connect({ data, databaseUrl }, (opened, all) => migrate(opened, all, tell));
	if (!databaseUrl) return db;
	await db.destroy();
	return openPostgres(databaseUrl);
}

/** Opens a database without creating or migrating it, since an older server may be running on it. */
export async function openExisting({ data, databaseUrl }, { anyRelease = false } = {}) {
	const where = databaseUrl ? "at that database URL" : `in ${path.resolve(data)}`;
	const missing = new Error(`There is no Warehouse Scanning database ${where}`);
	if (!databaseUrl && !existsSync(databaseFile(data))) throw missing;
	return connect({ data, databaseUrl }, async (db, migrations) => {
		if ((await appliedMigrations(db)).length === 0) throw missing;
		if (!anyRelease && !(await isUpToDate(db, migrations))) {
			throw new Error("This database is from an older release. Run `serve` once to migrate it");
		}
	});
}

/** Gives the result of `work(db)`, and closes the database whatever happens. */
export async function withDatabase(opening, work) {
	const db = await opening;
	try {
		return await work(db);
	} finally {
		await db.destroy();
	}
}
