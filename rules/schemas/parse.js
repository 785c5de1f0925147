// Checks input against a schema, on a device and on the server alike.
import { generalRefusals } from "../refusals/general.js";

/** Gives the parsed value, or refuses with the first faulty field by name. */
export function parseInput(schema, input) {
	const { data, error } = schema.safeParse(input);
	if (!error) return data;
	// A misspelt field explains why the right one is missing, so it is named first.
	const unknown = error.issues.find(({ code }) => code === "unrecognized_keys");
	const { path, message } = unknown
		? { path: [...unknown.path, unknown.keys[0]], message: "is not a known field" }
		: error.issues[0];
	const field = path.join(".");
	const joint = /^[a-z]/.test(message) ? " " : ": ";
	throw generalRefusals.malformed(field ? `${field}${joint}${message}` : message, { field });
}
