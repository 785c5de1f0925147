// PostgreSQL, for plants that run several server processes.
import { PostgresDialect, PostgresIntrospector } from "kysely";
import pg from "pg";

// pg gives these as text. Thousandths of the largest quantity are well within a double.
const types = new pg.TypeOverrides();
for (const type of ["INT8", "NUMERIC"]) types.setTypeParser(pg.types.builtins[type], Number);

const settingsFor = (connectionString) => ({
	connectionString,
	types,
	keepAlive: true,
	keepAliveInitialDelayMillis: 10_000,
	connectionTimeoutMillis: 30_000,
	// A process that vanishes in a write must not hold its company's lock for good.
	idle_in_transaction_session_timeout: 60_000,
});

/** A dropped connection fails its query, where it is reported. Unheard, it would end the process. */
const surviveDrops = (emitter) => emitter.on("error", () => {});

const MOST_NAMED = 300;
const statementNames = new Map();

/** Each connection keeps the plan of a statement that has a name. */
export function nameStatement(sql) {
	if (statementNames.size < MOST_NAMED && !statementNames.has(sql))
		statementNames.set(sql, `kept_${statementNames.size}`);
}

class Client extends pg.Client {
	query(text, values) {
		return super.query({ name: statementNames.get(text), text, values });
	}
}

export function postgresDialect(url) {
	const pool = surviveDrops(new pg.Pool({ ...settingsFor(url), Client })).on(
		"connect",
		surviveDrops,
	);
	return new PostgresDialect({ pool });
}

export const singleConnection = (url) => surviveDrops(new pg.Client(settingsFor(url)));

const dialects = new WeakMap();

export function isPostgres(db) {
	if (!dialects.has(db)) dialects.set(db, db.introspection instanceof PostgresIntrospector);
	return dialects.get(db);
}
