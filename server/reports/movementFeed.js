// Every movement once, in the order of its booking, for an ERP that keeps its place.
//
// A company's writes take their revisions under one lock and commit in that order, in whichever
// process. Within one write, ids rise. So nothing can turn up behind a reader's place.
import * as z from "zod";
import { LIMITS } from "../../rules/limits.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import * as field from "../../rules/schemas/fields.js";
import { rowsBy } from "../db/batches.js";
import { whereAfter } from "../db/ranges.js";
import { pageQuery } from "../http/pages.js";
import { readRoute } from "../http/routes.js";
import { movementsWithNames, toNamedMovements } from "./namedMovements.js";

const START = "start";

/** A place is its last movement's id. A revision would not do: after a restore it is used again. */
async function movementsAfter(scope, after, limit) {
	const all = movementsWithNames(scope).orderBy("bookedRev").orderBy("movements.id").limit(limit);
	if (after === START) return all.execute();
	const [last] = await rowsBy(scope.db, "movements", "id", [after]);
	if (last?.companyId !== scope.companyId) throw generalRefusals.feedPlaceUnknown();
	return whereAfter(all, ["bookedRev", "movements.id"], [last.bookedRev, last.id]).execute();
}

async function readFeed(scope, { query }) {
	const after = query.after || START;
	const rows = await movementsAfter(scope, after, query.limit);
	return { items: await toNamedMovements(scope, rows), after: rows.at(-1)?.id ?? after };
}

export function movementFeedRoute(app) {
	readRoute(app, {
		path: "/movement-feed",
		role: "supervisor",
		summary: "The movements that were booked since the last answer, in that order",
		query: z.object({
			after: field.text(LIMITS.name).optional().describe("The `after` of the last answer"),
			limit: pageQuery().shape.limit,
		}),
		run: readFeed,
	});
}
