// A member changes their own password.
import { generalRefusals } from "../../rules/refusals/general.js";
import { hashPassword, passwordMatches } from "../auth/passwords.js";
import { throttled } from "../auth/throttle.js";
import { bearerToken, revokeTokensOf } from "../auth/tokens.js";

/** The old and the new hash, or null for a wrong current password, which a replay also carries. */
export async function prepareChange(db, { actor, body }) {
	const { passwordHash, ...account } = await db
		.selectFrom("members")
		.select(["email", "passwordHash", "passwordSetAt"])
		.where("id", "=", actor.userId)
		.executeTakeFirstOrThrow();
	const known = await throttled(db, account, () =>
		passwordMatches(body.currentPassword, passwordHash),
	);
	return known ? { from: passwordHash, to: await hashPassword(body.newPassword) } : null;
}

export async function changePassword({ db, now }, request) {
	const { userId } = request.actor;
	const { prepared } = request;
	const changed =
		prepared &&
		(await db
			.updateTable("members")
			.set({ passwordHash: prepared.to, updatedAt: now })
			.where("id", "=", userId)
			// A supervisor's reset in the meantime wins.
			.where("passwordHash", "=", prepared.from)
			.returning("id")
			.executeTakeFirst());
	if (!changed) throw generalRefusals.wrongPassword(null, { field: "currentPassword" });
	await revokeTokensOf(db, userId, { except: bearerToken(request) });
	return {};
}
