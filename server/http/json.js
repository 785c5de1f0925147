// JSON that the database holds goes into an answer as it is, without being parsed and written again.

/** The JSON of a non-empty object, with more fields from `[name, json]` pairs. */
export const jsonWith = (object, fields) =>
	`${JSON.stringify(object).slice(0, -1)},${fields.map(([name, json]) => `"${name}":${json}`)}}`;
