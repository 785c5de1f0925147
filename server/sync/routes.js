// The working set: everything at first, and then only what changed since a device's cursor.
import { setImmediate as otherRequests } from "node:timers/promises";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import pLimit from "p-limit";
import * as z from "zod";
import { LIMITS } from "../../rules/limits.js";
import { deviceRefusals } from "../../rules/refusals/device.js";
import * as field from "../../rules/schemas/fields.js";
import { isoTime } from "../../rules/time.js";
import { notePoll } from "../counts/devices.js";
import { inSnapshot } from "../db/snapshot.js";
import { flag } from "../http/pages.js";
import { permits, readRoute } from "../http/routes.js";
import { readChanges } from "./changes.js";
import { containersScanned } from "./containers.js";
import { readOrderChanges } from "./orders.js";
import { sharedPages } from "./pages.js";

const commaList = (item, most) =>
	z
		.string()
		.transform((text) => text.split(","))
		.pipe(field.listOf(item, most))
		.optional();

const inParts = flag
	.optional()
	.describe(
		"Takes pages, listed in `more`. An order that `hasOnlyChanges` lacks the entries that were fetched before",
	);

const READS_AT_ONCE = { quick: 4, long: 1 };

/** Reads take turns, so that work on the floor never waits for 200 devices that one hint has woken. */
function lineOfReads(atOnce) {
	const inTurn = pLimit(atOnce);
	return (request, job) =>
		inTurn(async () => {
			await otherRequests();
			if (request.socket.destroyed) throw deviceRefusals.unreachable();
			return job();
		});
}

export function syncRoutes(app) {
	const inQuickLine = lineOfReads(READS_AT_ONCE.quick);
	const inLongLine = lineOfReads(READS_AT_ONCE.long);
	const pages = sharedPages(inLongLine);

	readRoute(app, {
		path: "/working-set",
		summary: "What changed since the cursor, and which of the `unsure` clientOpIds that includes",
		query: z.object({
			cursor: field.name.optional(),
			workCenterId: field.id
				.optional()
				.describe("In a busy plant, leaves out the work on orders elsewhere"),
			unsure: commaList(field.opId, 200),
			counting: commaList(field.id, 200).describe(
				"The counts that the device has open, or has unsent work for",
			),
			inParts,
			seen: commaList(field.name, 200).describe(
				"After pages: their latest `readAt` in each epoch, as `epoch_rev`",
			),
		}),
		async run(scope, request) {
			const { query } = request;
			if (permits(scope, "counter") && (await notePoll(scope, query.counting ?? [])))
				app.hints.send(scope.companyId, ["counts"]);
			const read = (onlyIfQuick) =>
				inSnapshot(app.db, (db) => readChanges({ ...scope, db }, query, { pages, onlyIfQuick }));
			const quick = await inQuickLine(request, () => read(true));
			return quick ?? inLongLine(request, () => read(false));
		},
	});

	readRoute(app, {
		path: "/working-set/pages",
		summary: "One page of what the working set has `more` of, and the `next`",
		query: z.object({ page: z.base64url().max(2000) }),
		async run(scope, request, reply) {
			const packed = await pages.packed(scope, request);
			reply.type("application/json");
			if (!/\bgzip\b/.test(request.headers["accept-encoding"])) return promisify(gunzip)(packed);
			reply.header("content-encoding", "gzip");
			return packed;
		},
	});

	readRoute(app, {
		path: "/working-set/orders",
		role: "operator",
		summary: "Just the orders that changed after the revision `since`, or null for too many",
		query: z.object({
			since: z.coerce.number().int().min(0),
			workCenterId: field.id.optional(),
			inParts,
		}),
		async run(scope, { query }) {
			const changed = await readOrderChanges(scope, query, LIMITS.listBytes);
			return changed ? { ...changed, now: isoTime() } : { items: null };
		},
	});

	readRoute(app, {
		method: "POST",
		path: "/working-set/containers",
		summary: "The containers that these scans mean, also those that the working set leaves out",
		body: z.object({ scans: field.listOf(z.string().max(LIMITS.code), LIMITS.pageSize) }),
		run: async (scope, { body }) => ({ containers: await containersScanned(scope, body.scans) }),
	});
}
