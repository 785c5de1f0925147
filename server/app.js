// Builds the HTTP server around an open database.
import { createRequire } from "node:module";
import compress from "@fastify/compress";
import Fastify from "fastify";
import helmet from "helmet";
import { LIMITS } from "../rules/limits.js";
import { generalRefusals } from "../rules/refusals/general.js";
import { sharedCommits } from "./db/sharedCommits.js";
import { FEATURES } from "./features.js";
import { keepHouse } from "./housekeeping.js";
import { answerError } from "./http/errors.js";
import { loggingOptions } from "./http/logging.js";
import { turnAwayOldApps } from "./http/oldApps.js";
import { serveOpenApi } from "./http/openApi.js";
import { drainOnClose } from "./http/shutdown.js";
import { validatorCompiler } from "./http/validation.js";
import { serveWebClient } from "./http/webClient.js";
import { startHints } from "./sync/hints.js";
import { USES } from "./uses.js";

export const { version } = createRequire(import.meta.url)("../package.json");

const RECEIVE_WITHIN_MS = 5 * 60_000;

const setSecurityHeaders = helmet({
	contentSecurityPolicy: {
		directives: {
			scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
			imgSrc: ["'self'", "data:", "blob:"],
			// A plant's LAN often runs plain HTTP, where upgraded requests would all fail.
			upgradeInsecureRequests: null,
		},
	},
});

/** Clients that name JSON on every request also do so when they sign out, with no body. */
function acceptEmptyJson(app) {
	const parse = app.getDefaultJsonParser("error", "error");
	app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) =>
		text === "" ? done(null, {}) : parse(request, text, done),
	);
}

/** With `databaseUrl`, devices also hear of what other processes on that database book. */
export async function buildApp({
	db,
	databaseUrl,
	demo = false,
	backups = null,
	logger = false,
	https,
	trustProxy,
}) {
	const app = Fastify({
		...loggingOptions(logger),
		https,
		trustProxy,
		bodyLimit: LIMITS.jsonBytes,
		requestTimeout: RECEIVE_WITHIN_MS,
		// Housekeeping at the start may take a while on a large database.
		pluginTimeout: 0,
		frameworkErrors: answerError,
	});
	app.decorate("db", db);
	app.decorate("commit", sharedCommits(db));
	app.decorate("settings", { demo, backups });
	app.decorate("batchable", []);
	app.decorate("uses", USES);
	app.decorate("hints", startHints(app, databaseUrl));
	app.decorateRequest("actor", null);
	app.decorateRequest("prepared", null);
	app.setValidatorCompiler(validatorCompiler);
	app.setErrorHandler(answerError);
	app.setNotFoundHandler(() => {
		throw generalRefusals.notFound("Route");
	});
	acceptEmptyJson(app);
	drainOnClose(app);
	keepHouse(app);

	app.addHook("onRequest", (request, reply, done) =>
		setSecurityHeaders(request.raw, reply.raw, done),
	);
	turnAwayOldApps(app);
	await app.register(compress, {
		globalDecompression: false,
		threshold: 16_384,
		encodings: ["gzip"],
		zlibOptions: { level: 1 },
	});
	await serveOpenApi(app, version);
	await serveWebClient(app);
	for (const addRoutes of FEATURES) await addRoutes(app);
	return app;
}
