// Builds the HTTP server around an open database.
import { createRequire } from "node:module";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import Fastify from "fastify";
import { LIMITS } from "../rules/limits.js";
import { generalRefusals } from "../rules/refusals/general.js";
import { FEATURES } from "./features.js";
import { answerError } from "./http/errors.js";
import { serveOpenApi } from "./http/openApi.js";
import { validatorCompiler } from "./http/validation.js";
import { serveWebClient } from "./http/webClient.js";
import { startHints } from "./sync/hints.js";

export const { version } = createRequire(import.meta.url)("../package.json");

const SECURITY_HEADERS = {
	contentSecurityPolicy: {
		directives: {
			scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
			imgSrc: ["'self'", "data:", "blob:"],
			// A plant's LAN often runs plain HTTP, where upgraded requests would all fail.
			upgradeInsecureRequests: null,
		},
	},
};

export async function buildApp({ db, demo = false, logger = false, https }) {
	const app = Fastify({
		logger,
		https,
		bodyLimit: LIMITS.jsonBytes,
		forceCloseConnections: "idle",
	});
	app.decorate("db", db);
	app.decorate("settings", { demo });
	app.decorate("hints", startHints(app));
	app.decorateRequest("actor", null);
	app.decorateRequest("prepared", null);
	app.setValidatorCompiler(validatorCompiler);
	app.setErrorHandler(answerError);
	app.setNotFoundHandler(() => {
		throw generalRefusals.notFound("Route");
	});

	await app.register(helmet, SECURITY_HEADERS);
	await app.register(compress, {
		threshold: 16_384,
		encodings: ["gzip"],
		zlibOptions: { level: 1 },
	});
	await serveOpenApi(app, version);
	await serveWebClient(app);
	for (const addRoutes of FEATURES) await addRoutes(app);
	return app;
}
