// Opens the database and brings its tables up to date.
import { mkdirSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { Kysely, Migrator } from "kysely";
import { EmbeddedDialect } from "./sqlite.js";

const MIGRATIONS = new URL("./migrations/", import.meta.url);

export const databaseFile = (data) => path.join(data, "warehouse.sqlite");

async function getMigrations() {
	const files = (await readdir(MIGRATIONS)).filter((file) => file.endsWith(".js"));
	const load = async (file) => [path.parse(file).name, await import(new URL(file, MIGRATIONS))];
	return Object.fromEntries(await Promise.all(files.map(load)));
}

/** Opens the database in the folder `data`, or one in memory when there is no folder. */
export async function openDatabase({ data } = {}) {
	if (data) mkdirSync(data, { recursive: true, mode: 0o700 });
	const db = new Kysely({ dialect: new EmbeddedDialect(data ? databaseFile(data) : ":memory:") });
	const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
	if (error) {
		await db.destroy();
		throw error;
	}
	return db;
}
