// Lists as `{items, nextCursor}`, paged by a unique column.
import * as z from "zod";
import { LIMITS } from "../../rules/limits.js";
import * as field from "../../rules/schemas/fields.js";
import { searchWords } from "../../rules/text.js";
import { sql } from "kysely";

export const flag = z.enum(["true", "false"]).transform((text) => text === "true");

export const pageQuery = (filters = {}) =>
	z.object({
		limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(100),
		cursor: z.base64url().max(2000).optional(),
		q: field.text(LIMITS.name).optional(),
		...filters,
	});

/** Keeps the rows whose `column` holds every word of `q`, each taken as plain text. */
export function whereWords(query, column, q) {
	return searchWords(q).reduce((narrowed, word) => {
		const pattern = `%${word.replace(/[!%_]/g, "!$&")}%`;
		return narrowed.where(sql`${sql.ref(column)} like ${pattern} escape '!'`);
	}, query);
}

/** Keeps the rows that equal each filter that is set. */
export const whereEqual = (query, filters) =>
	Object.entries(filters).reduce(
		(narrowed, [column, value]) => (value == null ? narrowed : narrowed.where(column, "=", value)),
		query,
	);

/** What a column takes in an answer beside its text: its name, or a number. */
const COLUMN_BYTES = 30;

/** The first `limit` rows, or fewer if they are long, such as orders with many lines. */
export function rowsOfAPage(rows, limit) {
	let bytes = 0;
	const tooMany = rows.findIndex((row, index) => {
		for (const name in row) {
			bytes += COLUMN_BYTES + (typeof row[name] === "string" ? Buffer.byteLength(row[name]) : 0);
		}
		return index === limit || (index > 0 && bytes > LIMITS.listBytes);
	});
	return tooMany === -1 ? rows : rows.slice(0, tooMany);
}

export async function readPage(query, { limit, cursor }, { by, descending = false, toItem }) {
	const after = cursor && Buffer.from(cursor, "base64url").toString().replaceAll("\0", "");
	const rest = after ? query.where(by, descending ? "<" : ">", after) : query;
	const rows = await rest
		.orderBy(by, descending ? "desc" : "asc")
		.limit(limit + 1)
		.execute();
	const page = rowsOfAPage(rows, limit);
	const last = rows.length > page.length ? page.at(-1)[by.split(".").at(-1)] : null;
	return { items: page.map(toItem), nextCursor: last && Buffer.from(last).toString("base64url") };
}
