// Import and export.
import { Readable } from "node:stream";
import * as z from "zod";
import { csvHeader } from "../../rules/csv.js";
import { LIMITS } from "../../rules/limits.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { columnNames, IMPORT_COLUMNS } from "../../rules/files/columns.js";
import { DATE_ORDERS } from "../../rules/files/dates.js";
import { DECIMAL_MARKS } from "../../rules/files/numbers.js";
import { daysSchema, spanOf } from "../../rules/files/days.js";
import { flag } from "../http/pages.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { EXPORTS, exportText } from "./exports.js";
import { planImport, previewImport, saveImport } from "./plan.js";
import { isWorkbook } from "./workbookTable.js";

const LARGE_BYTES = 100_000;

/** Such files are judged one after another, so that their memory does not add up. */
const mayBeLarge = (bytes) => bytes.length >= LARGE_BYTES || isWorkbook(bytes);

const listed = (kinds) => Object.keys(kinds).join(", ");

function kindAmong(kinds, { params: { kind } }) {
	if (!Object.hasOwn(kinds, kind)) throw generalRefusals.notFound("Kind of file");
	return kind;
}

const sendCsv = (reply, name, content) =>
	reply
		.type("text/csv; charset=utf-8")
		.header("content-disposition", `attachment; filename="${name}.csv"`)
		.send(content);

function planOf({ prepared: [{ status, value, reason }] }) {
	if (status === "rejected") throw reason;
	return value;
}

async function importRoute(app) {
	// Systems name CSV in many ways, so a body of any type is taken as the file.
	app.removeAllContentTypeParsers();
	app.addContentTypeParser("*", { parseAs: "buffer" }, async (_request, bytes) => bytes);
	app.addHook("preValidation", async (request) => {
		request.body ??= Buffer.alloc(0);
	});
	const scopeOf = ({ actor }) => ({ ...actor, db: app.db });
	let lastLarge = Promise.resolve();

	writeRoute(app, {
		path: "/imports/:kind",
		role: "supervisor",
		summary: `Import a CSV or .xlsx file, all or nothing: ${listed(IMPORT_COLUMNS)}`,
		bodyLimit: LIMITS.csvBytes,
		query: {
			dryRun: flag.default(false),
			decimalMark: z.enum(DECIMAL_MARKS).optional(),
			dateOrder: z.enum(DATE_ORDERS).optional(),
		},
		// A refusal is held back for the write, where a repeated clientOpId gets its first answer.
		prepare(request) {
			const kind = kindAmong(IMPORT_COLUMNS, request);
			const plan = () => planImport(scopeOf(request), kind, request.body, request.query);
			if (!mayBeLarge(request.body)) return Promise.allSettled([plan()]);
			const planned = Promise.allSettled([lastLarge.then(plan)]);
			lastLarge = planned.then(() => {});
			return planned;
		},
		preview: (request) => previewImport(scopeOf(request), planOf(request)),
		run: (write, request) => saveImport(write, planOf(request)),
	});
}

export async function fileRoutes(app) {
	await app.register(importRoute);

	readRoute(app, {
		path: "/imports/:kind/template",
		role: "supervisor",
		summary: "An empty CSV file with the columns of an import",
		run(_scope, request, reply) {
			const kind = kindAmong(IMPORT_COLUMNS, request);
			return sendCsv(reply, `${kind}-template`, csvHeader(columnNames(kind)));
		},
	});

	readRoute(app, {
		path: "/exports/:kind",
		role: "supervisor",
		summary: `Export as CSV: ${listed(EXPORTS)}`,
		query: daysSchema,
		run(scope, request, reply) {
			const kind = kindAmong(EXPORTS, request);
			const span = spanOf(request.query, scope.timeZone);
			if (span && !EXPORTS[kind].takesDates) {
				throw generalRefusals.malformed(`The ${kind} export shows what is now, and takes no dates`);
			}
			const text = exportText(scope, kind, span);
			return sendCsv(reply, kind, Readable.from(text, { objectMode: false }));
		},
	});
}
