// The wrapper around every write: lock the company, replay or run, store the result, commit.
import { createHash } from "node:crypto";
import { Refusal } from "../../rules/refusal.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { withFields } from "../../rules/objects.js";
import { hasRole } from "../../rules/roles.js";
import { isoTime } from "../../rules/time.js";
import { insertAll, rowsBy } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

const REPLAYED_REFUSALS = [409, 422];
const FINGERPRINT_LENGTH = 16;

/** These may differ when the same request is sent again. */
const OF_THE_SENDING = ["originalUserId", "sentAt", "discarded"];

/** Nothing that is stored may derive from a password. */
const lastingFields = (key, value) =>
	/password/i.test(key) || OF_THE_SENDING.includes(key) ? undefined : value;

function envelopeOf({ method, routeOptions, params, query, body }) {
	const isFile = Buffer.isBuffer(body);
	const fields = isFile ? query : body;
	const text = JSON.stringify(
		{ method, route: routeOptions.url, params, body: fields },
		lastingFields,
	);
	const hash = createHash("sha256").update(text);
	if (isFile) hash.update(body);
	return withFields(fields, { fingerprint: hash.digest("base64url").slice(0, FINGERPRINT_LENGTH) });
}

/** Who acted. A supervisor may send what a colleague left in a device's queue. */
function workerOf({ userId, roles }, { originalUserId }) {
	const isHandedIn = originalUserId && originalUserId !== userId && hasRole(roles, "supervisor");
	return isHandedIn ? { userId: originalUserId, sentBy: userId } : { userId, sentBy: null };
}

/** A write with no time, or with one to come, is taken now, and so after all that is booked. */
function momentOfWrite(sentAt, now, rev) {
	const at = sentAt && isoTime(Date.parse(sentAt));
	return at && at <= now ? { at, rev } : { at: now, rev, seenRev: rev - 1 };
}

/**
 * Runs `work(write)` under the company's lock, and tells devices once it is on disk.
 *
 * `write` is what a write works with:
 * - `db`, its transaction, and `companyId`;
 * - `userId`, the worker, and `sentBy`, whoever else sent it; the sender's `roles`; the `timeZone`;
 * - `at`, when it was taken, also as a `moment` (rules/stock/moments.js), and the server's `now`;
 * - `rev`, to stamp changed rows with, and `nextRev()` for a write that books several actions;
 * - `clockSetBackRev`, the first revision since the server's clock last went back, or 0;
 * - `clientOpId`, and the `entryId` of what it creates;
 * - `topics`, a set to which it adds what devices should hear of.
 */
export async function withWrite(app, actor, sent, work) {
	const topics = new Set();
	const result = await app.commit(actor.companyId, (db, nextRev, clockSetBackRev) => {
		const now = isoTime();
		const rev = nextRev();
		const moment = momentOfWrite(sent.at, now, rev);
		const { clientOpId, id: entryId = clientOpId } = sent;
		const own = {
			db,
			now,
			at: moment.at,
			moment,
			rev,
			nextRev,
			clientOpId,
			entryId,
			topics,
			clockSetBackRev,
		};
		return work(Object.assign(own, actor, workerOf(actor, sent)));
	});
	app.hints.send(actor.companyId, topics);
	return result;
}

const operationOf = prepared((db, [companyId, clientOpId]) =>
	db
		.selectFrom("operations")
		.select(["userId", "originalUserId", "fingerprint", "status", "result"])
		.where("companyId", "=", companyId)
		.where("clientOpId", "=", clientOpId),
);

const refusedWith = (refusal) => ({ status: refusal.status, body: refusal.toJSON() });

async function firstOutcome({ db, companyId, clientOpId, userId }, fingerprint) {
	const [first] = await operationOf(db, [companyId, clientOpId]);
	if (!first) return null;
	// 0.1.0 stored the whole hash.
	const isSame =
		(first.originalUserId ?? first.userId) === userId && first.fingerprint.startsWith(fingerprint);
	if (isSame) return { status: first.status, body: JSON.parse(first.result), isReplay: true };
	return refusedWith(generalRefusals.opIdReused());
}

async function storeOutcome(write, fingerprint, outcome) {
	const { db, companyId, clientOpId, userId, sentBy, at } = write;
	const { status, body, kept = body } = outcome;
	const people = { userId: sentBy ?? userId, originalUserId: sentBy && userId };
	await insertAll(db, "operations", [
		{ companyId, clientOpId, ...people, fingerprint, at, status, result: JSON.stringify(kept) },
	]);
	return outcome;
}

export async function isOfTheCompany({ db, companyId, userId, sentBy }) {
	return !sentBy || (await rowsBy(db, "members", "id", [userId]))[0]?.companyId === companyId;
}

/**
 * Runs `work(write)` unless this `clientOpId` has run before, and gives `{status, body}`. If the work
 * also gives `kept`, only that is stored, and is the `body` of an outcome that `isReplay`.
 * Refused work is rolled back, and then `onRefusal(write, request, refusal)` runs.
 * `lookUp(write, request)` reads beside the search for an earlier run, and `work` gets what it gives.
 */
export async function runOnce(app, request, work, { onRefusal, lookUp }) {
	const sent = envelopeOf(request);
	const once = (job, read) =>
		withWrite(app, request.actor, sent, async (write) => {
			const [first, found] = await Promise.all([
				firstOutcome(write, sent.fingerprint),
				read?.(write, request),
			]);
			return first ?? job(write, found);
		});
	try {
		return await once(async (write, found) => {
			if (!(await isOfTheCompany(write))) throw generalRefusals.notFound("Member");
			return storeOutcome(write, sent.fingerprint, await work(write, found));
		}, lookUp);
	} catch (refusal) {
		if (!(refusal instanceof Refusal)) throw refusal;
		const isReplayed = REPLAYED_REFUSALS.includes(refusal.status);
		if (!isReplayed && !onRefusal) throw refusal;
		return once(async (write) => {
			await onRefusal?.(write, request, refusal);
			const outcome = refusedWith(refusal);
			return isReplayed ? storeOutcome(write, sent.fingerprint, outcome) : outcome;
		});
	}
}
