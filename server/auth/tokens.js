// Sign-in tokens: random, stored only as hashes, and looked up on every request.
import { createHash, randomBytes } from "node:crypto";
import { generalRefusals } from "../../rules/refusals/general.js";
import { isoTime } from "../../rules/time.js";
import { selectIn } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

const IDLE_LIMIT_MS = 30 * 86_400_000;
// Noting each use would cost every request a write to disk.
const TOUCH_EVERY_MS = 3_600_000;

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

export const revokeTokensOf = (db, memberId, { except } = {}) =>
	db
		.deleteFrom("tokens")
		.where("memberId", "=", memberId)
		.$if(Boolean(except), (others) => others.where("hash", "!=", hashToken(except)))
		.execute();

export const purgeIdleTokens = (db) =>
	db
		.deleteFrom("tokens")
		.where("lastUsedAt", "<", isoTime(Date.now() - IDLE_LIMIT_MS))
		.execute();

const withHolders = (db) =>
	db
		.selectFrom("tokens")
		.innerJoin("members", "members.id", "tokens.memberId")
		.innerJoin("companies", "companies.id", "members.companyId")
		.select([
			"hash",
			"lastUsedAt",
			"memberId",
			"members.companyId",
			"roles",
			"active",
			"timeZone",
			"expiresAt",
		]);

const idleMs = ({ lastUsedAt }) => Date.now() - Date.parse(lastUsedAt);

const isValid = (found) =>
	found?.active &&
	idleMs(found) < IDLE_LIMIT_MS &&
	!(found.expiresAt && found.expiresAt < isoTime());

/** Those of the hashes whose tokens would be accepted now. */
export async function validAmong(db, hashes) {
	const found = await selectIn(withHolders(db), "hash", hashes);
	return new Set(found.filter(isValid).map(({ hash }) => hash));
}

const holderOf = prepared((db, [hash]) => withHolders(db).where("hash", "=", hash));

/** Who a token speaks for, read afresh so that a change of roles holds from the next request. */
export async function actorOfToken(db, token) {
	if (typeof token !== "string") throw generalRefusals.notSignedIn();
	const hash = hashToken(token);
	const [found] = await holderOf(db, [hash]);
	if (!isValid(found)) throw generalRefusals.notSignedIn();
	if (idleMs(found) > TOUCH_EVERY_MS) {
		await db
			.updateTable("tokens")
			.set({ lastUsedAt: isoTime() })
			.where("hash", "=", hash)
			.execute();
	}
	const { memberId, companyId, roles, timeZone } = found;
	return { userId: memberId, companyId, roles: JSON.parse(roles), timeZone, tokenHash: hash };
}
