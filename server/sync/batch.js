// Takes several writes in one request, so that a long queue does not cost a round trip for each.
import * as z from "zod";
import { LIMITS } from "../../rules/limits.js";
import { outcomeOf, Refusal } from "../../rules/refusal.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import * as field from "../../rules/schemas/fields.js";
import { parseInput } from "../../rules/schemas/parse.js";
import { actorOfToken, bearerToken } from "../auth/tokens.js";

import { readRoute } from "../http/routes.js";

const write = z.object({ path: field.name, body: z.looseObject({}) });

const patternOf = (url) => new RegExp(`^${url.replace(/:(\w+)/g, "(?<$1>[\\w-]+)")}$`);

/** Gives the `status` and the `body` that the write would have got alone. */
async function take(routes, { path, body }, sender) {
	try {
		const route = routes.find(({ pattern }) => pattern.test(path));
		if (!route) throw generalRefusals.notFound("Route");
		const { url, schema, pattern } = route;
		const params = schema.params ? parseInput(schema.params, pattern.exec(path).groups) : {};
		const { value, refusal } = outcomeOf(() => parseInput(schema.body, body));
		return await route.take({
			...sender,
			method: "POST",
			routeOptions: { url },
			params,
			query: {},
			body: value ?? body,
			validationError: refusal,
		});
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		return { status: error.status, body: error };
	}
}

export function batchRoute(app) {
	const routes = app.batchable.map((route) => ({ ...route, pattern: patternOf(route.url) }));
	readRoute(app, {
		method: "POST",
		path: "/batch",
		summary: "Take POST writes in order, each as if sent alone",
		body: z.object({
			writes: field.listOf(write, LIMITS.batchWrites),
			keepGoing: z
				.boolean()
				.optional()
				.describe("Without it, the first refusal is the last answer"),
		}),
		async run(_scope, request) {
			const answers = [];
			for (const sent of request.body.writes) {
				// A role or a token may be withdrawn between two writes.
				const actor = await actorOfToken(app.db, bearerToken(request));
				answers.push(await take(routes, sent, { actor, headers: request.headers }));
				if (answers.at(-1).status >= 400 && !request.body.keepGoing) break;
			}
			return { answers };
		},
	});
}
