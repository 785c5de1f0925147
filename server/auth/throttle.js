// Limits wrong passwords by e-mail, never by address: a whole plant often shares one.
import { createHash } from "node:crypto";
import { generalRefusals } from "../../rules/refusals/general.js";
import { isoTime } from "../../rules/time.js";
import { groupBy, selectIn } from "../db/batches.js";
import { newId } from "../db/ids.js";

export const MOST_FAILURES = 10;
const WINDOW_MS = 5 * 60_000;

// Hashed, since people type their password into the e-mail field.
const keyOf = (email) => createHash("sha256").update(email).digest("base64url");

/**
 * Those of the accounts `{email, passwordSetAt?}` that have no tries left. A new password forgives
 * the tries before it for that account alone, so no other company can reset an account's count.
 */
export async function blockedAmong(db, accounts) {
	const recent = db.selectFrom("failedTries").selectAll().where("expiresAt", ">", isoTime());
	const keys = accounts.map(({ email }) => keyOf(email));
	const tries = groupBy(await selectIn(recent, "key", keys), ({ key }) => key);
	return accounts.filter(({ passwordSetAt }, index) => {
		const counts = ({ expiresAt }) =>
			!passwordSetAt || Date.parse(expiresAt) - WINDOW_MS > Date.parse(passwordSetAt);
		return tries.get(keys[index])?.filter(counts).length >= MOST_FAILURES;
	});
}

async function checkTriesLeft(db, account) {
	if ((await blockedAmong(db, [account])).length > 0) throw generalRefusals.tooManyTries();
}

async function countFailure(db, { email }) {
	await db.deleteFrom("failedTries").where("expiresAt", "<=", isoTime()).execute();
	const failure = { id: newId(), key: keyOf(email), expiresAt: isoTime(Date.now() + WINDOW_MS) };
	await db.insertInto("failedTries").values(failure).execute();
}

/**
 * Gives what `tryPassword()` gives, and counts a falsy result as a failure. A success clears
 * nothing, or an account with the same e-mail in another company could reset the count.
 */
export async function throttled(db, account, tryPassword) {
	await checkTriesLeft(db, account);
	const result = await tryPassword();
	// Again, since tries that were sent together have all passed the first check.
	await checkTriesLeft(db, account);
	if (!result) await countFailure(db, account);
	return result;
}
