// Which devices may hold entries that the server lacks: those that have a count open or have sent
// work on it, until they report that they have left it and have nothing more to send.
import { isoTime } from "../../rules/time.js";
import { rowsBy, upsertAll } from "../db/batches.js";

// Noting each poll would cost a write to disk.
const NOTE_EVERY_MS = 60_000;

export function noteWorkOn({ db, companyId, tokenHash }, countIds) {
	const heardAt = isoTime();
	const rows = countIds.map((countId) => ({ tokenHash, countId, companyId, heardAt }));
	return upsertAll(db, "countDevices", rows, ["heardAt"], ["tokenHash", "countId"]);
}

/** A device polls, and is at work on `countIds` only. Gives whether it has joined or left a count. */
export async function notePoll(scope, countIds) {
	const { db, tokenHash } = scope;
	const rows = await rowsBy(db, "countDevices", "tokenHash", [tokenHash]);
	if (rows.length + countIds.length === 0) return false;
	const left = rows.map(({ countId }) => countId).filter((id) => !countIds.includes(id));
	if (left.length > 0) {
		const own = db.deleteFrom("countDevices").where("tokenHash", "=", tokenHash);
		await own.where("countId", "in", left).execute();
	}
	const lately = isoTime(Date.now() - NOTE_EVERY_MS);
	const noted = rows.filter(({ heardAt }) => heardAt > lately).map(({ countId }) => countId);
	const unnoted = countIds.filter((id) => !noted.includes(id));
	const open = (await rowsBy(db, "counts", "id", unnoted)).filter(
		({ companyId, status }) => companyId === scope.companyId && status === "open",
	);
	await noteWorkOn(
		scope,
		open.map(({ id }) => id),
	);
	return left.length + open.length > 0;
}

/** As `{userId, heardAt}`, without the reader's own. A device signs out only after it has synced. */
export const unsyncedDevices = ({ db, tokenHash }, count) =>
	db
		.selectFrom("countDevices")
		.innerJoin("tokens", "tokens.hash", "countDevices.tokenHash")
		.select(["memberId as userId", "heardAt"])
		.where("countId", "=", count.id)
		.where("tokenHash", "!=", tokenHash)
		.orderBy("heardAt")
		.execute();

export const forgetDevices = ({ db }, count) =>
	db.deleteFrom("countDevices").where("countId", "=", count.id).execute();
