// How features declare routes. Each is signed-in and scoped to a company unless it says `open`.
import * as z from "zod";
import { generalRefusals } from "../../rules/refusals/general.js";
import { hasRole } from "../../rules/roles.js";
import * as field from "../../rules/schemas/fields.js";
import { actorOfToken, bearerToken } from "../auth/tokens.js";

import { runOnce } from "./runOnce.js";

export const envelope = {
	clientOpId: field.opId,
	at: field.moment.nullish(),
	originalUserId: field.id.nullish(),
};

export const permits = (actor, role) => !role || hasRole(actor.roles, role);

function paramsSchema(path) {
	const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
	return names.length > 0 ? z.object(Object.fromEntries(names.map((n) => [n, field.id]))) : null;
}

function schemaOf({ path, summary, body, query }) {
	const params = paramsSchema(path);
	return { summary, ...(params && { params }), ...(body && { body }), ...(query && { query }) };
}

function signedInRoute(app, route, handle) {
	const { path, method, role, bodyLimit } = route;
	app.route({
		method,
		url: path,
		bodyLimit,
		schema: schemaOf(route),
		config: { role: role ?? "member" },
		attachValidation: true,
		// Before the body is read, so that a stranger cannot make the server parse one.
		async onRequest(request) {
			request.actor = await actorOfToken(app.db, bearerToken(request));
		},
		handler: handle,
	});
}

/** Someone without the role learns nothing of a route's fields. */
function refusalAtTheDoor({ actor, validationError }, role) {
	return permits(actor, role) ? validationError : generalRefusals.roleMissing(role);
}

/** A route for anyone: `run(request, reply)`. */
export function openRoute(app, { method = "GET", ...route }) {
	app.route({ method, url: route.path, schema: schemaOf(route), handler: route.run });
}

/** A route that books nothing: `run(scope, request, reply)`, where `scope` is the actor and `db`. */
export function readRoute(app, { method = "GET", ...route }) {
	signedInRoute(app, { method, ...route }, (request, reply) => {
		const refusal = refusalAtTheDoor(request, route.role);
		if (refusal) throw refusal;
		return route.run({ db: app.db, ...request.actor }, request, reply);
	});
}

/** Gives the `status` and the `body` of a write's answer. */
async function takeWrite(app, route, request) {
	const { status = 200 } = route;
	const refusal = refusalAtTheDoor(request, route.role);
	if (request.validationError) {
		await route.onMalformed?.(request, refusal);
		throw refusal;
	}
	if (!refusal) request.prepared = await route.prepare?.(request);
	if (!refusal && route.preview && (request.query.dryRun || request.body.dryRun))
		return { status: 200, body: await route.preview(request) };
	const minimal = request.headers.prefer === "return=minimal";
	async function work(write, found) {
		if (refusal) throw refusal;
		const result = await route.run(write, request, found);
		if (!route.answer) return { status, body: result };
		if (minimal) return { status, body: {} };
		const body = await route.answer(write, result);
		return { status, body, kept: route.keep?.(body) };
	}
	const outcome = await runOnce(app, request, work, route);
	const wasKeptShort = route.reread && outcome.isReplay && outcome.status < 300;
	if (!wasKeptShort || Object.keys(outcome.body).length === 0)
		return { status: outcome.status, body: outcome.body };
	const scope = { db: app.db, ...request.actor };
	return { status: outcome.status, body: await route.reread(scope, outcome.body, request) };
}

/**
 * A write that happens once per `clientOpId`, in one transaction. See `runOnce` for `write`.
 *
 * - `body`: the zod fields of the body. A route whose body is a file gives `query` instead.
 * - `prepare(request)`: slow work before the transaction; its result is `request.prepared`.
 * - `preview(request)`: the answer to `dryRun`, which leaves its `clientOpId` unused.
 * - `run(write, request, found)`: judges and books, and gives the answer. `found` is from
 *   `lookUp(write, request)`, a first read that costs no round trip of its own.
 * - `onRefusal(write, request, refusal)`: keeps what is needed of a write that was rolled back, and
 *   `onMalformed(request, refusal)` of one whose fields were refused. With `strict`, an unknown one is.
 * - `answer(write, result)`: turns the result into a record. A client that sends
 *   `Prefer: return=minimal` gets `{}` instead.
 * - `keep(answer)`: the part of a long answer that is stored. From that, `reread(scope, kept, request)`
 *   answers a resend, with the record as it is by then.
 */
export function writeRoute(app, { method = "POST", ...route }) {
	const input = route.query
		? { query: z.object({ ...envelope, ...route.query }) }
		: { body: (route.strict ? z.strictObject : z.object)({ ...envelope, ...route.body }) };
	const declared = { ...route, method, ...input };
	const take = (request) => takeWrite(app, route, request);
	signedInRoute(app, declared, async (request, reply) => {
		const { status, body } = await take(request);
		return reply.code(status).send(body);
	});
	if (method === "POST" && input.body && !route.prepare)
		app.batchable.push({ url: route.path, schema: schemaOf(declared), take });
}
