// Checks input with zod, which unlike Fastify's default never turns null into 0.
import { parseInput } from "../../rules/schemas/parse.js";

export const validatorCompiler =
	({ schema }) =>
	(input) => {
		try {
			return { value: parseInput(schema, input ?? {}) };
		} catch (error) {
			return { error };
		}
	};
