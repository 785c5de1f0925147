// JSON that the database holds goes into an answer as it is, without being parsed and written again.

/** The JSON of an object, with more fields from `[name, json]` pairs. */
export function jsonWith(object, fields) {
	let text = JSON.stringify(object).slice(0, -1);
	for (const [name, json] of fields) text += `${text.length > 1 ? "," : ""}"${name}":${json}`;
	return `${text}}`;
}

/** The JSON of an object, with the fields of the object in `json`. Neither is empty. */
export const jsonJoined = (object, json) =>
	`${JSON.stringify(object).slice(0, -1)},${json.slice(1)}`;

export const sendJson = (reply, json) => reply.type("application/json").send(json);
