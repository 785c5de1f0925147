// A page of records in the order of any value, and among equals by their code.
import { sql } from "kysely";
import * as z from "zod";
import { generalRefusals } from "../../rules/refusals/general.js";
import { whereAfter } from "../db/ranges.js";
import { rowsOfAPage } from "../http/pages.js";

const encode = (place) => Buffer.from(JSON.stringify(place)).toString("base64url");
const text = z.string().regex(/^[^\0]*$/);

function decode(cursor, type) {
	try {
		const place = JSON.parse(Buffer.from(cursor, "base64url"));
		return z.tuple([type === "text" ? text : z.int(), text]).parse(place);
	} catch {
		throw generalRefusals.malformed("cursor is not from this list");
	}
}

/** `sort` is `{type, value}`: "text" or "number", and an expression that is never null. */
export async function readSortedPage(query, { limit, cursor, descending }, sort, toItem) {
	const direction = descending ? "desc" : "asc";
	const value = sort.type === "text" ? sort.value : sql`cast(${sort.value} as bigint)`;
	const rest = cursor
		? whereAfter(query, [value, "sortKey"], decode(cursor, sort.type), descending)
		: query;
	const rows = await rest
		.select(value.as("sortValue"))
		.orderBy("sortValue", direction)
		.orderBy("sortKey", direction)
		.limit(limit + 1)
		.execute();
	const page = rowsOfAPage(rows, limit);
	const last = rows.length > page.length ? page.at(-1) : null;
	return {
		items: page.map(toItem),
		nextCursor: last && encode([last.sortValue, last.sortKey]),
	};
}
