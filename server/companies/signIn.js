// Checks an e-mail and password against one company.
import { generalRefusals } from "../../rules/refusals/general.js";
import { isoTime } from "../../rules/time.js";
import { findCompany } from "./companies.js";
import { hashPassword, passwordMatches } from "../auth/passwords.js";
import { throttled } from "../auth/throttle.js";
import { issueToken } from "../auth/tokens.js";

const MOST_OTHER_ACCOUNTS = 5;

async function matchingAccount(accounts, password) {
	// An unknown e-mail takes as long as a known one.
	if (accounts.length === 0) await hashPassword(password);
	for (const account of accounts) {
		if (await passwordMatches(password, account.passwordHash)) return account;
	}
	return null;
}

export async function signIn(db, { serverName, email, password }) {
	const company = await findCompany(db, serverName);
	if (!company) throw generalRefusals.wrongCredentials();
	const accounts = await db.selectFrom("members").selectAll().where("email", "=", email).execute();
	const own = accounts.find(({ companyId }) => companyId === company.id);
	const candidates = own ? [own] : accounts.slice(0, MOST_OTHER_ACCOUNTS);
	const member = await throttled(db, own ?? { email }, () => matchingAccount(candidates, password));
	if (!member) throw generalRefusals.wrongCredentials();
	if (member !== own || !member.active) throw generalRefusals.noAccess();

	return {
		token: await issueToken(db, member),
		user: { id: member.id, email: member.email, name: member.name },
		memberships: [{ companyId: company.id, roles: JSON.parse(member.roles), active: true }],
		company: { id: company.id, name: company.name, serverName, timeZone: company.timeZone },
		now: isoTime(),
	};
}
