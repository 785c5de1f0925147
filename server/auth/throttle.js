// Limits wrong passwords by e-mail, never by address: a whole plant often shares one.
import { createHash } from "node:crypto";
import { generalRefusals } from "../../rules/refusals/general.js";
import { isoTime } from "../../rules/time.js";

export const MOST_FAILURES = 10;
const WINDOW_MS = 5 * 60_000;

// Hashed, since people type their password into the e-mail field.
const keyOf = (email) => createHash("sha256").update(email).digest("base64url");

async function checkTriesLeft(db, key) {
	const spent = await db
		.selectFrom("failedTries")
		.select("key")
		.where("key", "=", key)
		.where("failures", ">=", MOST_FAILURES)
		.where("expiresAt", ">", isoTime())
		.executeTakeFirst();
	if (spent) throw generalRefusals.tooManyTries();
}

async function countFailure(db, key) {
	await db.deleteFrom("failedTries").where("expiresAt", "<=", isoTime()).execute();
	await db
		.insertInto("failedTries")
		.values({ key, failures: 1, expiresAt: isoTime(Date.now() + WINDOW_MS) })
		.onConflict((conflict) =>
			conflict
				.column("key")
				.doUpdateSet((eb) => ({ failures: eb("failedTries.failures", "+", 1) })),
		)
		.execute();
}

/**
 * Gives what `tryPassword()` gives, and counts a falsy result as a failure. A success clears
 * nothing, or an account with the same e-mail in another company could reset the count.
 */
export async function throttled(db, email, tryPassword) {
	const key = keyOf(email);
	await checkTriesLeft(db, key);
	const result = await tryPassword();
	// Again, since tries that were sent together have all passed the first check.
	await checkTriesLeft(db, key);
	if (!result) await countFailure(db, key);
	return result;
}

export const forgetFailures = (db, email) =>
	db.deleteFrom("failedTries").where("key", "=", keyOf(email)).execute();
