// The embedded database: SQLite with every commit synced to disk.
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";

class Driver extends SqliteDriver {
	/** A writer takes the lock at once, since a reader that upgrades later can only fail. */
	async beginTransaction(connection, { accessMode }) {
		const begin = accessMode === "read only" ? "begin" : "begin immediate";
		await connection.executeQuery(CompiledQuery.raw(begin));
	}

	/** On a full disk SQLite rolls back by itself. Failing here would hide that cause in the log. */
	async rollbackTransaction(connection) {
		await super.rollbackTransaction(connection).catch((error) => {
			if (!error.message.includes("no transaction is active")) throw error;
		});
	}
}

class Adapter extends SqliteAdapter {
	get supportsTransactionalDdl() {
		return true;
	}
}

/** Rows become objects here, in half the time that the addon takes for it. */
function withQuickRows(statement) {
	if (!statement.reader) return statement;
	const names = statement
		.raw()
		.columns()
		.map(({ name }) => name);
	const blank = Object.fromEntries(names.map((name) => [name, null]));
	function toRow(values) {
		const row = { ...blank };
		for (let i = 0; i < names.length; i++) row[names[i]] = values[i];
		return row;
	}
	return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function connect(file) {
	const sqlite = new Database(file);
	sqlite.pragma("journal_mode = WAL");
	sqlite.pragma("synchronous = FULL");
	// In pages. At the default of 1,000, each large write waits for a checkpoint of its own.
	sqlite.pragma("wal_autocheckpoint = 4000");
	sqlite.pragma("foreign_keys = ON");
	// Otherwise each savepoint copies its pages to a file.
	sqlite.pragma("temp_store = MEMORY");
	const statements = new LRUCache({
		max: 300,
		maxSize: 1_000_000,
		sizeCalculation: (_statement, sql) => sql.length,
		memoMethod: (sql) => withQuickRows(sqlite.prepare(sql)),
	});
	function prepare(sql) {
		// A migration changes the columns that a kept `select *` has.
		if (/^(alter|drop) /i.test(sql)) statements.clear();
		return statements.memo(sql);
	}
	return { prepare, close: () => sqlite.close() };
}

export class EmbeddedDialect extends SqliteDialect {
	#config;

	constructor(file) {
		const config = { database: async () => connect(file) };
		super(config);
		this.#config = config;
	}

	createDriver() {
		return new Driver(this.#config);
	}

	createAdapter() {
		return new Adapter();
	}
}
