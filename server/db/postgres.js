// PostgreSQL, for plants that run several server processes.
import { Kysely, PostgresDialect, PostgresIntrospector } from "kysely";
import pg from "pg";
import { inPipeline } from "./pipeline.js";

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

const COMMIT_WITHIN_MS = 10_000;
/** A write may wait for a large import. */
const ANSWER_WITHIN_MS = 90_000;

class PatientClient extends pg.Client {
	query(text, values) {
		return super.query({ name: statementNames.get(text), text, values });
	}
}

/** A connection that has gone silent would hold up its company's writes for good, so it is ended. */
class Client extends PatientClient {
	async query(text, values) {
		const ms = /^(begin|start|commit|rollback)\b/.test(text) ? COMMIT_WITHIN_MS : ANSWER_WITHIN_MS;
		const giveUp = () =>
			this.connection.stream.destroy(new Error(`PostgreSQL gave no answer in ${ms} ms`));
		const timer = setTimeout(giveUp, ms);
		try {
			return await super.query(text, values);
		} finally {
			clearTimeout(timer);
		}
	}
}

function poolOf(url, options) {
	const pool = new pg.Pool({ ...settingsFor(url), ...options });
	return surviveDrops(pool).on("connect", surviveDrops);
}

/** It lets a statement take as long as it needs, as a migration's may. */
export const postgresDialect = (url) =>
	new PostgresDialect({ pool: poolOf(url, { Client: PatientClient }) });

const writePools = new WeakMap();

/** The database that a server works on. Writes have their own connections, so no crowd of reads holds them up. */
export function openPostgres(url) {
	const reads = poolOf(url, { Client });
	const writes = poolOf(url, { Client, pipeline: true });
	const pool = {
		connect: () => reads.connect(),
		end: () => Promise.all([reads.end(), writes.end()]),
	};
	const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
	writePools.set(db, writes);
	return db;
}

/** Runs `work(db)` in a transaction. On PostgreSQL, an insert or an update may fail later in it. */
export const inQuickTransaction = (db, work) =>
	writePools.has(db) ? inPipeline(writePools.get(db), work) : db.transaction().execute(work);

export const singleConnection = (url) => surviveDrops(new pg.Client(settingsFor(url)));

const dialects = new WeakMap();

export function isPostgres(db) {
	if (!dialects.has(db)) dialects.set(db, db.introspection instanceof PostgresIntrospector);
	return dialects.get(db);
}
