// The wrapper around every write: lock the company, replay or run, store the result, commit.
import { createHash } from "node:crypto";
import { Refusal } from "../../rules/refusal.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { hasRole } from "../../rules/roles.js";
import { isoTime } from "../../rules/time.js";
import { insertAll, rowsBy } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

const REPLAYED_REFUSALS = [409, 422];

/** Nothing that is stored may derive from a password. */
const withoutSecrets = (key, value) =>
	/password/i.test(key) || key === "originalUserId" ? undefined : value;

function describeRequest({ method, routeOptions, params, query, body, actor }) {
	const isFile = Buffer.isBuffer(body);
	const { clientOpId, at, originalUserId } = isFile ? query : body;
	const text = JSON.stringify(
		{ method, route: routeOptions.url, params, body: isFile ? query : body },
		withoutSecrets,
	);
	const hash = createHash("sha256").update(text);
	if (isFile) hash.update(body);
	return {
		clientOpId,
		at,
		text,
		fingerprint: hash.digest("base64url"),
		// A supervisor may send what someone else left in a device's queue.
		originalUserId: hasRole(actor.roles, "supervisor") ? (originalUserId ?? null) : null,
	};
}

const operationOf = prepared((db, [companyId, clientOpId]) =>
	db
		.selectFrom("operations")
		.select(["userId", "originalUserId", "fingerprint", "status", "result"])
		.where("companyId", "=", companyId)
		.where("clientOpId", "=", clientOpId),
);

async function checkIsMember({ db, companyId }, userId) {
	const [member] = await rowsBy(db, "members", "id", [userId]);
	if (member?.companyId !== companyId) throw generalRefusals.notFound("Member");
}

async function firstOutcome(db, actor, sent) {
	const [first] = await operationOf(db, [actor.companyId, sent.clientOpId]);
	if (!first) return null;
	const sameOwner =
		(first.originalUserId ?? first.userId) === (sent.originalUserId ?? actor.userId);
	if (sameOwner && first.fingerprint === sent.fingerprint) return first;
	const refusal = generalRefusals.opIdReused();
	return { status: refusal.status, result: JSON.stringify(refusal) };
}

function commit(app, request, sent, work) {
	const { actor } = request;
	return app.commit(actor.companyId, async (db, rev) => {
		const first = await firstOutcome(db, actor, sent);
		if (first) return first;

		const now = isoTime();
		const at = sent.at ? isoTime(Math.min(Date.parse(sent.at), Date.parse(now))) : now;
		const { clientOpId, originalUserId, fingerprint } = sent;
		const entryId = request.body.id ?? clientOpId;
		const topics = new Set();
		const write = { db, rev, now, at, clientOpId, originalUserId, entryId, topics, ...actor };

		const { status, result } = await work(write);
		const outcome = { status, result: JSON.stringify(result) };
		await insertAll(db, "operations", [
			{
				companyId: actor.companyId,
				userId: actor.userId,
				clientOpId,
				originalUserId,
				fingerprint,
				at,
				...outcome,
				refusedRequest: status >= 400 ? sent.text : null,
			},
		]);
		return { topics, ...outcome };
	});
}

/**
 * Runs `work(write)` unless this `clientOpId` has run before, and gives `{status, result}` as JSON.
 *
 * `write` is the actor (`companyId`, `userId`, `roles`, `timeZone`) with the transaction `db`, the
 * action's `at`, the server's `now`, the `rev` to stamp changed rows with, the `entryId` of what
 * the action creates, and `topics`: a set to which it adds what devices should hear of.
 */
export async function runOnce(app, request, work) {
	const sent = describeRequest(request);
	try {
		const outcome = await commit(app, request, sent, async (write) => {
			if (sent.originalUserId) await checkIsMember(write, sent.originalUserId);
			return work(write);
		});
		if (outcome.topics) app.hints.send(request.actor.companyId, outcome.topics);
		return outcome;
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		// The refused work is rolled back, and only its refusal is kept.
		const keepAs = (clientOpId) =>
			commit(app, request, { ...sent, clientOpId }, () => ({
				status: error.status,
				result: error,
			}));
		if (REPLAYED_REFUSALS.includes(error.status)) return keepAs(sent.clientOpId);
		// Work that lacked a role is kept for the supervisor to see, and its own id stays unused.
		if (error.status === 403) await keepAs(`${sent.clientOpId}/403`);
		throw error;
	}
}
