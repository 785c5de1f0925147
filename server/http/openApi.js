// The OpenAPI document, generated from the routes' own schemas.
import swagger from "@fastify/swagger";
import * as z from "zod";
import { openRoute } from "./routes.js";

const toJsonSchema = (schema) =>
	z.toJSONSchema(schema, { io: "input", target: "openapi-3.0", unrepresentable: "any" });

function transform({ schema = { hide: true }, url, route }) {
	const { params, body, query, querystring = query, ...rest } = schema;
	const parts = Object.entries({ params, body, querystring }).filter(([, part]) => part);
	const role = route.config?.role;
	return {
		url,
		schema: {
			...rest,
			...Object.fromEntries(parts.map(([name, part]) => [name, toJsonSchema(part)])),
			...(role && { security: [{ token: [] }], "x-role": role }),
		},
	};
}

export async function serveOpenApi(app, version) {
	await app.register(swagger, {
		openapi: {
			info: { title: "Warehouse Scanning", version },
			components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
		},
		transform,
	});
	openRoute(app, {
		path: "/openapi.json",
		summary: "This document",
		run: async () => app.swagger(),
	});
}
