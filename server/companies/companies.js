// Finding and creating companies.
import { sql } from "kysely";
import { generalRefusals } from "../../rules/refusals/general.js";
import { fold } from "../../rules/text.js";
import { isoTime } from "../../rules/time.js";
import { hashPassword } from "../auth/passwords.js";
import { newId } from "../db/ids.js";
import { isPostgres } from "../db/postgres.js";
import { memberships } from "../records/memberships.js";
import { saveRecord } from "../records/store.js";

const COMPANIES_LOCK = 20_270_001;

const named = (db, serverName) =>
	db.selectFrom("companies").selectAll().where("serverName", "=", fold(serverName));

/** The company of that server name, unless it is a demo that has expired. */
export async function findCompany(db, serverName) {
	const company = await named(db, serverName).executeTakeFirst();
	return company?.expiresAt && company.expiresAt < isoTime() ? undefined : company;
}

export async function hasRealCompany(db) {
	const real = db.selectFrom("companies").select("id").where("expiresAt", "is", null).limit(1);
	return Boolean(await real.executeTakeFirst());
}

/** A transaction of which one runs at a time, across processes. SQLite's all do. */
const withCompaniesLocked = (db, work) =>
	db.transaction().execute(async (trx) => {
		if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${COMPANIES_LOCK})`.execute(trx);
		return work(trx);
	});

/** Stores an empty company and its first supervisor, unless `check(db)` refuses under the lock. */
export function insertCompany(db, details, passwordHash, { expiresAt = null, check } = {}) {
	const { serverName, name, email, supervisorName = email.split("@")[0] } = details;
	const { timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone } = details;
	const now = isoTime();
	const company = { id: newId(), serverName, name, timeZone };

	return withCompaniesLocked(db, async (trx) => {
		await check?.(trx);
		if (await named(trx, serverName).executeTakeFirst()) {
			throw generalRefusals.duplicate({ noun: "company", field: "server name", value: serverName });
		}
		await trx
			.insertInto("companies")
			.values({ ...company, rev: 1, epoch: newId(), createdAt: now, expiresAt })
			.execute();
		const write = { db: trx, companyId: company.id, rev: 1, now, topics: new Set() };
		const supervisor = { email, name: supervisorName, passwordHash, roles: ["supervisor"] };
		return { company, supervisor: await saveRecord(write, memberships, supervisor) };
	});
}

/** As `insertCompany`, from a password. `check` also runs before the costly hashing. */
export async function createCompany(db, details, options) {
	await options?.check?.(db);
	return insertCompany(db, details, await hashPassword(details.password), options);
}
