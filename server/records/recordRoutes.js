// The four routes that every kind of record has: list, read, create and change.
import * as z from "zod";
import { generalRefusals } from "../../rules/refusals/general.js";
import * as field from "../../rules/schemas/fields.js";
import { flag, pageQuery, readPage, whereWords } from "../http/pages.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { readSortedPage } from "./sortedPage.js";
import { readRecord, requireRecord, rowsOf, saveRecord, toRecord } from "./store.js";
import { checkUses } from "./uses.js";

const ALWAYS_LISTED = ["id", "sortKey", "archived", "version"];

const seenVersion = field.whole
	.nullish()
	.describe("The record's version as its editor saw it. After another edit, the answer is 409");

/**
 * `schema` is the record's zod object, and `readRole` who may read (every member by default).
 * `filters` are the list's extra query fields, which `filter(query, values)` applies.
 * `sorts` is `{name: (scope) => sort}` for the orders that the list offers (see sortedPage.js).
 * `source(scope, kind, values)` gives the rows that the list starts from.
 * `detailQuery` are those of GET by id. `prepare(request)` gives fields that are slow to work out.
 */
export function recordRoutes(app, kind, options) {
	const { path, schema, readRole, filters, filter = (query) => query, detailQuery } = options;
	const { source = rowsOf, sorts = {} } = options;
	const sorting = {
		sort: z.enum([kind.keyField, ...Object.keys(sorts)]).optional(),
		descending: flag.optional(),
	};
	const fieldsOf = ({ body: { clientOpId, at, originalUserId, ...fields }, prepared }) => ({
		...fields,
		...prepared,
	});
	const saving = {
		role: "supervisor",
		prepare: options.prepare,
		answer: (write, { id }) => readRecord(write, kind, id),
	};

	readRoute(app, {
		path,
		role: readRole,
		summary: `List each ${kind.noun}, by ${kind.keyField}`,
		query: pageQuery({ archived: flag.default(false), ...sorting, ...filters }),
		run(scope, { query }) {
			const rows = source(scope, kind, query).where("archived", "=", query.archived ? 1 : 0);
			const matching = filter(whereWords(rows, "search", query.q), query);
			const { listed } = kind;
			const read = listed
				? matching.clearSelect().select([...ALWAYS_LISTED, ...listed.columns])
				: matching;
			const toItem = (row) => toRecord(listed ?? kind, row);
			const sort = sorts[query.sort]?.(scope);
			if (sort) return readSortedPage(read, query, sort, toItem);
			return readPage(read, query, { by: "sortKey", descending: query.descending, toItem });
		},
	});

	readRoute(app, {
		path: `${path}/:id`,
		role: readRole,
		summary: `Read a ${kind.noun}`,
		query: detailQuery && z.object(detailQuery),
		run: (scope, { params, query }) => readRecord(scope, kind, params.id, query),
	});

	writeRoute(app, {
		...saving,
		path,
		status: 201,
		summary: `Create a ${kind.noun}`,
		body: schema.shape,
		run: (write, request) => saveRecord(write, kind, fieldsOf(request)),
	});

	writeRoute(app, {
		...saving,
		method: "PATCH",
		path: `${path}/:id`,
		summary: `Change a ${kind.noun}`,
		body: { ...schema.partial().shape, seenVersion },
		async run(write, request) {
			const { seenVersion: seen, ...fields } = fieldsOf(request);
			const before = await requireRecord(write, kind, request.params.id);
			if (seen != null && seen !== before.version) {
				throw generalRefusals.editedMeanwhile(before[kind.keyField], { version: before.version });
			}
			const saved = await saveRecord(write, kind, fields, before);
			await checkUses(write, app.uses, kind, saved, before);
			return saved;
		},
	});
}
