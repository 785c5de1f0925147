// Checks input with zod, which unlike Fastify's default never turns null into 0.
import { generalRefusals } from "../../rules/refusals/general.js";

/** Gives the parsed value, or refuses with the first faulty field by name. */
export function parseInput(schema, input) {
	const { data, error } = schema.safeParse(input);
	if (!error) return data;
	const [{ path, message }] = error.issues;
	const field = path.join(".");
	const joint = /^[a-z]/.test(message) ? " " : ": ";
	throw generalRefusals.malformed(field ? `${field}${joint}${message}` : message, { field });
}

export const validatorCompiler =
	({ schema }) =>
	(input) => {
		try {
			return { value: parseInput(schema, input ?? {}) };
		} catch (error) {
			return { error };
		}
	};
