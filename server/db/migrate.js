// Brings a database's tables up to date, wholly or not at all.
import { readdir } from "node:fs/promises";
import path from "node:path";
import { DEFAULT_MIGRATION_TABLE, Migrator } from "kysely";

const FOLDER = new URL("./migrations/", import.meta.url);

export async function loadMigrations() {
	const files = (await readdir(FOLDER)).filter((file) => file.endsWith(".js"));
	const load = async (file) => [path.parse(file).name, await import(new URL(file, FOLDER))];
	return Object.fromEntries(await Promise.all(files.map(load)));
}

/** The names of the migrations that have run. A database that is not ours has none. */
export async function appliedMigrations(db) {
	const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
	if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
	const rows = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select("name").execute();
	return rows.map(({ name }) => name);
}

/** Whether no migration is waiting. It refuses a database that a later release has changed. */
export async function isUpToDate(db, migrations) {
	const applied = await appliedMigrations(db);
	if (applied.some((name) => !(name in migrations))) {
		throw new Error("This database is from a newer release. Upgrade the server to open it");
	}
	return applied.length === Object.keys(migrations).length;
}

/** `tell(text)` hears of each step of an upgrade. A new database is made too quickly for that. */
export async function migrate(db, migrations, tell = () => {}) {
	if (await isUpToDate(db, migrations)) return;
	const applied = await appliedMigrations(db);
	const waiting = Object.keys(migrations)
		.filter((name) => !applied.includes(name))
		.sort();
	const told = waiting.map((name, index) => {
		const step = `Upgrading the database: step ${index + 1} of ${waiting.length}`;
		function up(trx) {
			if (applied.length > 0) tell(step);
			return migrations[name].up(trx, (part) => tell(`${step}, ${part}`));
		}
		return [name, { up }];
	});
	const provider = { getMigrations: async () => ({ ...migrations, ...Object.fromEntries(told) }) };
	const { error } = await new Migrator({ db, provider }).migrateToLatest();
	if (error) throw error;
}
