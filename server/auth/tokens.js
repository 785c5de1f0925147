// Sign-in tokens: random, stored only as hashes, and looked up on every request.
import { createHash, randomBytes } from "node:crypto";
import { generalRefusals } from "../../rules/refusals/general.js";
import { isoTime } from "../../rules/time.js";

export const randomToken = () => randomBytes(32).toString("base64url");
export const hashToken = (token) => createHash("sha256").update(token).digest("base64url");

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

export async function issueToken(db, { id, companyId }) {
	const token = randomToken();
	const now = isoTime();
	await db
		.insertInto("tokens")
		.values({ hash: hashToken(token), companyId, memberId: id, createdAt: now, lastUsedAt: now })
		.execute();
	return token;
}

export const revokeToken = (db, token) =>
	db.deleteFrom("tokens").where("hash", "=", hashToken(token)).execute();

export const revokeTokensOf = (db, memberId) =>
	db.deleteFrom("tokens").where("memberId", "=", memberId).execute();

/** Who a token speaks for, read afresh so that a change of roles holds from the next request. */
export async function actorOfToken(db, token) {
	if (typeof token !== "string") throw generalRefusals.notSignedIn();
	const found = await db
		.selectFrom("tokens")
		.innerJoin("members", "members.id", "tokens.memberId")
		.innerJoin("companies", "companies.id", "members.companyId")
		.select(["members.id", "members.companyId", "roles", "active", "timeZone", "expiresAt"])
		.where("hash", "=", hashToken(token))
		.executeTakeFirst();
	if (!found?.active || (found.expiresAt && found.expiresAt < isoTime()))
		throw generalRefusals.notSignedIn();
	const { id, companyId, roles, timeZone } = found;
	return { userId: id, companyId, roles: JSON.parse(roles), timeZone };
}
