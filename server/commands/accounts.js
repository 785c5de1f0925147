// The `company create` and `user reset-password` commands.
import { text } from "node:stream/consumers";
import { generalRefusals } from "../../rules/refusals/general.js";
import { companySchema } from "../../rules/schemas/access.js";
import { isoTime } from "../../rules/time.js";
import { hashPassword } from "../auth/passwords.js";

import { revokeTokensOf } from "../auth/tokens.js";
import { createCompany, findCompany } from "../companies/companies.js";
import { openDatabase, openExisting, withDatabase } from "../db/open.js";
import { parseInput } from "../../rules/schemas/parse.js";

const resetSchema = companySchema.pick({ serverName: true, email: true, password: true });

async function readDetails(schema, options) {
	const password = (await text(process.stdin)).replace(/\r?\n$/, "");
	return parseInput(schema, { ...options, password });
}

export async function addCompany(options) {
	const details = await readDetails(companySchema, options);
	const { company } = await withDatabase(openDatabase(options), (db) => createCompany(db, details));
	console.log(`Created ${company.name}. Its server name is ${company.serverName}.`);
}

async function replacePassword(db, { serverName, email }, passwordHash) {
	const company = await findCompany(db, serverName);
	if (!company) throw generalRefusals.companyNotFound();
	const member = await db
		.updateTable("members")
		.set({ passwordHash, passwordSetAt: isoTime(), updatedAt: isoTime() })
		.where("companyId", "=", company.id)
		.where("email", "=", email)
		.returning(["id", "active"])
		.executeTakeFirstOrThrow(() => generalRefusals.notFound("Member"));
	await revokeTokensOf(db, member.id);

	return member;
}

export async function resetMemberPassword(options) {
	const details = await readDetails(resetSchema, options);
	const passwordHash = await hashPassword(details.password);
	const { active } = await withDatabase(openExisting(options), (db) =>
		db.transaction().execute((trx) => replacePassword(trx, details, passwordHash)),
	);
	console.log(`Changed the password of ${details.email}, who is now signed out everywhere.`);
	if (!active) console.log("This member is deactivated, and needs a supervisor to restore access.");
}
