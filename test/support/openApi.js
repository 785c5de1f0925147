// Builds requests from the OpenAPI document's schemas, so that a test can try every route.
import { randomUUID } from "node:crypto";

const NAMES_A_RECORD = /^id$|Ids?$/;
// These are made up by the sender, and name nothing that exists.
const NEW_IDS = ["body.id", "body.clientOpId", "query.clientOpId"];

function parameterSchema(parameters, place) {
	const own = parameters.filter((parameter) => parameter.in === place);
	return {
		properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
		required: own.filter(({ required }) => required).map(({ name }) => name),
	};
}

/** Each route as `{name, method, path, parts}`, where `parts` are the schemas of its input. */
export const routesOf = ({ paths }) =>
	Object.entries(paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
			name: `${method.toUpperCase()} ${path}`,
			method: method.toUpperCase(),
			path,
			parts: {
				path: parameterSchema(parameters, "path"),
				query: parameterSchema(parameters, "query"),
				body: requestBody?.content["application/json"]?.schema,
			},
		})),
	);

function fieldsIn(schema, trail) {
	const inner = schema?.items ?? schema?.additionalProperties;
	if (inner) return fieldsIn(inner, trail);
	if (!schema?.properties) return [trail];
	return Object.entries(schema.properties).flatMap(([name, part]) =>
		fieldsIn(part, `${trail}.${name}`),
	);
}

/** Every field of a route, optional ones included, as trails such as `body.lines.productId`. */
export const fieldsOf = ({ parts }) =>
	Object.entries(parts).flatMap(([place, schema]) => (schema ? fieldsIn(schema, place) : []));

const lastOf = (trail) => trail.split(".").at(-1);
export const isIdField = (trail) => NAMES_A_RECORD.test(lastOf(trail)) && !NEW_IDS.includes(trail);

function sampleOf(schema, trail, { given, valueOf }) {
	const deeper = (part, name) =>
		sampleOf(part, name ? `${trail}.${name}` : trail, { given, valueOf });
	if (schema.items) return [deeper(schema.items)];
	if (schema.additionalProperties)
		return { [valueOf(lastOf(trail))]: deeper(schema.additionalProperties) };
	if (schema.properties) {
		const isGiven = (name) =>
			Object.keys(given).some((key) => `${key}.`.startsWith(`${trail}.${name}.`));
		const wanted = Object.entries(schema.properties).filter(
			([name]) => schema.required?.includes(name) || isGiven(name),
		);
		return Object.fromEntries(wanted.map(([name, part]) => [name, deeper(part, name)]));
	}
	if (trail in given) return given[trail];
	const known = schema.enum?.[0] ?? valueOf(lastOf(trail));
	if (known === undefined && isIdField(trail)) throw new Error(`No record is known for ${trail}`);
	if (schema.format === "date") return "2026-01-05";
	return known ?? { number: 1, integer: 1, boolean: true }[schema.type] ?? randomUUID();
}

/**
 * The smallest request that holds the fields of `given`, by their trails, as `{url, body}`.
 * `valueOf(name)` fills other fields that it knows, and has to know every id.
 */
export function sampleRequest({ path, parts }, choices) {
	const [params, query, body] = Object.entries(parts).map(
		([place, schema]) => schema && sampleOf(schema, place, choices),
	);
	const filled = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]));
	return { url: `${filled}?${new URLSearchParams(query)}`, body };
}
