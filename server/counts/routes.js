// Inventory counts.
import * as z from "zod";
import { countSchema } from "../../rules/schemas/counts.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { statusFilter } from "../records/documents.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { counts } from "./counts.js";
import { dueLocations } from "./due.js";
import { postCount, withPostedLines } from "./posting.js";
import { storedResult } from "./results.js";

export function countRoutes(app) {
	recordRoutes(app, counts, {
		path: "/counts",
		schema: countSchema,
		readRole: "counter",
		...statusFilter(["open", "posted"], "posted"),
		detailQuery: { lines: z.enum(["all", "review"]).optional() },
	});

	readRoute(app, {
		path: "/due-locations",
		role: "supervisor",
		summary: "The locations that are most due for a count",
		query: z.object({ limit: z.coerce.number().int().min(1).max(200).default(10) }),
		run: (scope, { query }) => dueLocations(scope, query),
	});

	writeRoute(app, {
		path: "/counts/:id/post",
		role: "counter",
		answer: (_write, count) => count,
		summary: "Book the differences, or answer 409 with the `lines` to recount",
		run: postCount,
		keep: ({ lines, containerMoves, ...count }) => count,
		reread: async ({ db }, count) => withPostedLines(count, await storedResult(db, count)),
	});
}
