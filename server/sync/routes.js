// The working set: everything at first, and then only what changed since a device's cursor.
import * as z from "zod";
import * as field from "../../rules/schemas/fields.js";
import { isoTime } from "../../rules/time.js";
import { notePoll } from "../counts/devices.js";
import { lastRevisionOf } from "../companies/epochs.js";
import { selectIn } from "../db/batches.js";
import { prepared } from "../db/prepared.js";
import { inSnapshot } from "../db/snapshot.js";

import { permits, readRoute } from "../http/routes.js";
import { registrationAt } from "../production/registrations.js";
import { COLLECTIONS } from "./collections.js";
import {
	changedAnywhere,
	changedAt,
	MOST_CHANGED_ORDERS,
	orderChanges,
	ordersOf,
} from "./orders.js";

/**
 * What a device holds by its cursor, or null when it has to start over: after a restore, or a change
 * of the user's roles.
 */
function heldBy(cursor = "", company, roles) {
	const [epoch, heldRoles, first, second, workCenterId] = cursor.split("_");
	const rev = Number(first);
	const allOrdersRev = Number(second);
	const isPast = (number) =>
		Number.isSafeInteger(number) && number <= lastRevisionOf(company, epoch);
	const holds = heldRoles === roles.join("-") && isPast(rev) && isPast(allOrdersRev);
	return holds ? { rev, allOrdersRev, workCenterId } : null;
}

async function bookedAmong({ db, companyId }, clientOpIds) {
	const booked = db
		.selectFrom("operations")
		.select("clientOpId")
		.where("companyId", "=", companyId);
	const rows = await selectIn(booked.where("status", "<", 300), "clientOpId", clientOpIds);
	return rows.map(({ clientOpId }) => clientOpId);
}

async function readCollections(scope, since) {
	const changes = {};
	for (const [name, collection] of Object.entries(COLLECTIONS)) {
		const rows = permits(scope, collection.role) ? await collection.read(scope, since) : [];
		if (rows.length > 0) changes[name] = rows;
	}
	return changes;
}

const companyRevision = prepared((db, [id]) =>
	db.selectFrom("companies").select(["rev", "epoch", "pastEpochs"]).where("id", "=", id),
);

async function readChanges(scope, { cursor, unsure = [], workCenterId = "" }) {
	const { db, companyId, userId, roles, timeZone } = scope;
	const [company] = await companyRevision(db, [companyId]);
	const { rev, epoch } = company;
	const now = isoTime();
	const held = heldBy(cursor, company, roles);
	const changes = held?.rev === rev ? {} : await readCollections(scope, held?.rev ?? null);
	const { rows, allOrdersRev } = permits(scope, "operator")
		? await orderChanges(scope, held, rev, workCenterId)
		: { rows: [], allOrdersRev: rev };
	const registeredAt = (await registrationAt(db, userId, now))?.workCenterId ?? null;
	if (rows.length > 0) changes.orders = await ordersOf(scope, rows);
	return {
		cursor: [epoch, roles.join("-"), rev, allOrdersRev, workCenterId].join("_"),
		rev,
		whole: !held,
		now,
		me: { id: "me", userId, roles, timeZone, workCenterId: registeredAt },
		booked: await bookedAmong(scope, unsure),
		changes,
	};
}

async function readOrderChanges(scope, { since, workCenterId }) {
	const rows = await (workCenterId ? changedAt : changedAnywhere)(scope, since, workCenterId);
	if (rows.length > MOST_CHANGED_ORDERS) return { items: null };
	const rev = rows.reduce((latest, row) => Math.max(latest, row.rev), since);
	return { rev, now: isoTime(), items: await ordersOf(scope, rows) };
}

export function syncRoutes(app) {
	readRoute(app, {
		path: "/working-set/orders",
		role: "operator",
		summary: "Just the orders that changed after the revision `since`, or null for over 1,000",
		query: z.object({ since: z.coerce.number().int().min(0), workCenterId: field.id.optional() }),
		run: (scope, { query }) => readOrderChanges(scope, query),
	});

	readRoute(app, {
		path: "/working-set",
		summary: "What changed since the cursor, and which of the `unsure` clientOpIds that includes",
		query: z.object({
			cursor: field.name.optional(),
			workCenterId: field.id
				.optional()
				.describe("In a busy plant, leaves out the work on orders elsewhere"),
			unsure: z
				.string()
				.transform((text) => text.split(","))
				.pipe(field.listOf(field.opId, 200))
				.optional(),
			counting: z
				.string()
				.transform((text) => text.split(","))
				.pipe(field.listOf(field.id, 200))
				.optional()
				.describe("The counts that the device has open, or has unsent work for"),
		}),
		async run(scope, { query }) {
			if (permits(scope, "counter") && (await notePoll(scope, query.counting ?? [])))
				app.hints.send(scope.companyId, ["counts"]);
			return inSnapshot(app.db, (db) => readChanges({ ...scope, db }, query));
		},
	});
}
