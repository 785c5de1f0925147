// The one-time set-up link. Its token's hash is in the database, so any process can honour it.
import { generalRefusals } from "../../rules/refusals/general.js";
import { hashToken, randomToken } from "../auth/tokens.js";
import { createCompany, hasRealCompany } from "./companies.js";

/** A token that creates the first company, or null when there is one already. */
export async function issueSetUpToken(db) {
	if (await hasRealCompany(db)) return null;
	const token = randomToken();
	await db
		.insertInto("setUpTokens")
		.values({ hash: hashToken(token) })
		.execute();
	return token;
}

export async function setUpFirstCompany(db, { token, ...details }) {
	async function check(handle) {
		const issued = handle
			.selectFrom("setUpTokens")
			.selectAll()
			.where("hash", "=", hashToken(token));
		if (!(await issued.executeTakeFirst()) || (await hasRealCompany(handle))) {
			throw generalRefusals.setUpClosed();
		}
	}
	return (await createCompany(db, details, { check })).company;
}
