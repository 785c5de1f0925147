// Serves the built web client. Its screens live under /app, clear of the API's paths.
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";

const ROOT = fileURLToPath(new URL("../../client/dist", import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

export async function serveWebClient(app) {
	await app.register(fastifyStatic, {
		root: ROOT,
		preCompressed: true,
		cacheControl: false,
		suppressWarning: true,
		setHeaders(response, file) {
			const policy = HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache";
			response.setHeader("cache-control", policy);
		},
	});
	for (const path of ["/app", "/app/*"]) app.get(path, (_, reply) => reply.sendFile("index.html"));
}
