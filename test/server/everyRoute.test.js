// Tries every route of the OpenAPI document with no token, each role, and another company's ids.
// A new route fails here until ROLE_RULES says who may use it and `furnishedPlant` has its records.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { ACTIONS } from "../../rules/actions/index.js";
import { ROLES } from "../../rules/roles.js";
import { idAt, sendSample } from "../support/anyRoute.js";
import { companyRows, putBack } from "../support/companyRows.js";
import { furnishedPlant } from "../support/furnished.js";
import { fieldsOf, isIdField, routesOf } from "../support/openApi.js";
import { serverForSuite } from "../support/suite.js";

const OPEN_ROUTES = [
	"GET /openapi.json",
	"GET /health",
	"GET /companies/by-server-name/{name}",
	"POST /auth/sign-in",
	"POST /set-up",
	"POST /demo-requests",
];

/** An action's role is in its definition. For other routes, the first rule that matches names it. */
const ROLE_RULES = [
	...ACTIONS.map(({ path, role }) => [
		new RegExp(`^POST ${path.replace(/:(\w+)/g, "{$1}")}$`),
		role,
	]),
	[/^POST \/(auth\/sign-out|auth\/password|batch)$/, "any"],
	[
		/^GET \/(products|locations|containers|work-centers|scales|stock-lines|working-set)(\/{id})?$/,
		"any",
	],
	[/^GET \/working-set\/orders$/, "operator"],
	[/ \/working-set\/(pages|containers)$/, "any"],
	[/^(PATCH |POST \/[\w-]+$)/, "supervisor"],
	[
		/ \/(memberships|upkeep|movements|lot-trace|lot-holds|recall|refused-actions|reports|movement-feed|due-locations|imports|exports)\b/,
		"supervisor",
	],
	[/ \/production-orders\b/, "operator"],
	[/ \/pick-orders\b/, "picker"],
	[/ \/(containers|receipts)\b/, "handler"],
	[/ \/counts\b/, "counter"],
];

/** These are only compared with the entries or lines of the document in the path. */
const NEVER_LOOKED_UP = [
	"body.seenProductId",
	"body.outputs.seenProductId",
	"body.tallyId",
	"body.alsoIds",
	"body.lines.id",
	"body.components.id",
	"body.recipe.components.id",
	"body.lineId",
];
/** This one only narrows what the caller's own working set holds. */
const ONLY_NARROWS = "GET /working-set query.workCenterId";
const FILE_KINDS = ["products", "locations", "stock", "production-orders", "movements"];
const FOREIGN_MARK = "foreign";

const server = await serverForSuite();
const home = await furnishedPlant(server, "home");
const foreign = await furnishedPlant(server, FOREIGN_MARK);
const workers = new Map();
for (const role of ROLES.filter((name) => name !== "supervisor")) {
	workers.set(role, await home.member(role));
}
const homeRows = await companyRows(server.db, home.company.id);
const foreignRows = await companyRows(server.db, foreign.company.id);
const routes = routesOf(await home.get("/openapi.json"));

/** Sends one request, and then undoes it, so that each one meets the same plant. */
async function attempt(route, token, given = {}) {
	const answer = await sendSample(server, home, route, { token, given });
	if (route.method !== "GET" && answer.status < 300) await putBack(server.db, homeRows);
	return answer;
}

function assertNothingForeign(text, sentId) {
	const traces = [FOREIGN_MARK, foreign.serverName, foreign.company.id, ...foreign.ids];
	const rest = text.replaceAll(sentId, "");
	assert.deepEqual(
		traces.filter((trace) => rest.includes(trace)),
		[],
	);
}

/** Success, or a rule's refusal, shows that the request was well formed and its ids were found. */
function assertReached({ status, text }, what) {
	assert.ok([200, 201, 409, 422].includes(status), `${what} was not reached: ${status} ${text}`);
	assertNothingForeign(text);
}

/** A bulk action skips an id that it does not know, and a filter matches nothing by it. */
function isNotFound({ status, text }, trail) {
	if (status !== 200) return status === 404;
	const { items, skipped, done } = JSON.parse(text);
	if (trail.startsWith("query.")) return items?.length === 0;
	return done?.length === 0 && skipped[0].code === "not_found";
}

test("the open routes are in the document", () => {
	assert.deepEqual(
		OPEN_ROUTES.filter((open) => !routes.some(({ name }) => name === open)),
		[],
	);
});

for (const route of routes.filter(({ name }) => !OPEN_ROUTES.includes(name))) {
	describe(route.name, () => {
		test("needs a token", async () => {
			for (const token of [null, randomUUID()]) {
				assert.equal((await attempt(route, token)).status, 401);
			}
		});

		test("needs its role", async () => {
			const [, needed] = ROLE_RULES.find(([pattern]) => pattern.test(route.name)) ?? [];
			assert.ok(needed, "No rule says who may use this route");
			assertReached(await attempt(route, home.token), "The route");
			for (const [role, { token }] of workers) {
				const answer = await attempt(route, token);
				if ([role, "any"].includes(needed)) assertReached(answer, `As ${role}, the route`);
				else assert.equal(answer.status, 403, `As ${role}: ${answer.text}`);
			}
		});

		for (const trail of fieldsOf(route).filter(isIdField)) {
			test(`does not find another company's ${trail}`, async () => {
				const holding = (id) => attempt(route, home.token, { [trail]: id });
				const [ownId, foreignId] = [home, foreign].map((plant) => idAt(plant, route, trail));
				assert.ok(ownId, `No record is known for ${trail}`);
				assertReached(await holding(ownId), trail);

				const answer = await holding(foreignId);
				assert.equal(answer.status, (await holding(randomUUID())).status);
				const exempt = NEVER_LOOKED_UP.includes(trail) || `${route.name} ${trail}` === ONLY_NARROWS;
				assert.ok(exempt || isNotFound(answer, trail), answer.text);
				assertNothingForeign(answer.text, foreignId);
			});
		}
	});
}

test("no export holds anything of another company", async () => {
	const route = routes.find(({ name }) => name === "GET /exports/{kind}");
	for (const kind of FILE_KINDS) {
		const { text } = await attempt(route, home.token, { "path.kind": kind });
		assert.match(text, /home-/);
		assertNothingForeign(text);
	}
});

test("after all that, the other company is as it was", async () => {
	assert.deepEqual(await companyRows(server.db, foreign.company.id), foreignRows);
});
