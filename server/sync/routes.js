// The working set: everything at first, and then only what changed since a device's cursor.
import * as z from "zod";
import * as field from "../../rules/schemas/fields.js";
import { isoTime } from "../../rules/time.js";
import { selectIn } from "../db/batches.js";
import { inSnapshot } from "../db/snapshot.js";
import { whereEqual } from "../http/pages.js";
import { permits, readRoute } from "../http/routes.js";
import { orders } from "../production/orders.js";
import { registrationAt } from "../production/registrations.js";
import { rowsOf, toRecord, withDetails } from "../records/store.js";
import { COLLECTIONS } from "./collections.js";

const MOST_ORDERS = 1000;

/** A cursor holds only while the database's history and the user's roles are what they were. */
const cursorBase = (company, roles) => `${company.epoch}_${roles.join("-")}_`;

function revisionOf(cursor, base, latest) {
	const rev = cursor?.startsWith(base) ? Number(cursor.slice(base.length)) : NaN;
	return Number.isSafeInteger(rev) && rev <= latest ? rev : null;
}

async function bookedAmong({ db, companyId }, clientOpIds) {
	const booked = db
		.selectFrom("operations")
		.select("clientOpId")
		.where("companyId", "=", companyId);
	const rows = await selectIn(booked.where("status", "<", 300), "clientOpId", clientOpIds);
	return rows.map(({ clientOpId }) => clientOpId);
}

async function readChanges(scope, { cursor, unsure = [] }) {
	const { db, companyId, userId, roles, timeZone } = scope;
	const company = await db
		.selectFrom("companies")
		.select(["rev", "epoch"])
		.where("id", "=", companyId)
		.executeTakeFirstOrThrow();
	const base = cursorBase(company, roles);
	const since = revisionOf(cursor, base, company.rev);

	const changes = {};
	for (const [name, collection] of Object.entries(COLLECTIONS)) {
		if (since === company.rev || !permits(scope, collection.role)) continue;
		const rows = await collection.read(scope, since);
		if (rows.length > 0) changes[name] = rows;
	}
	const now = isoTime();
	const workCenterId = (await registrationAt(db, userId, now))?.workCenterId ?? null;
	return {
		cursor: base + company.rev,
		rev: company.rev,
		whole: since === null,
		now,
		me: { id: "me", userId, roles, timeZone, workCenterId },
		booked: await bookedAmong(scope, unsure),
		changes,
	};
}

async function readOrderChanges(scope, { since, workCenterId }) {
	const rows = await whereEqual(rowsOf(scope, orders).where("rev", ">", since), { workCenterId })
		.limit(MOST_ORDERS + 1)
		.execute();
	if (rows.length > MOST_ORDERS) return { items: null };
	return {
		items: await withDetails(
			scope,
			orders,
			rows.map((row) => toRecord(orders, row)),
		),
		rev: rows.reduce((latest, { rev }) => Math.max(latest, rev), since),
		now: isoTime(),
	};
}

const atOneMoment =
	(read) =>
	(scope, { query }) =>
		inSnapshot(scope.db, (db) => read({ ...scope, db }, query));

export function syncRoutes(app) {
	readRoute(app, {
		path: "/working-set/orders",
		role: "operator",
		summary: "Just the orders that changed after the revision `since`, or null for over 1,000",
		query: z.object({ since: z.coerce.number().int().min(0), workCenterId: field.id.optional() }),
		run: atOneMoment(readOrderChanges),
	});

	readRoute(app, {
		path: "/working-set",
		summary: "What changed since the cursor, and which of the `unsure` clientOpIds that includes",
		query: z.object({
			cursor: field.name.optional(),
			unsure: z
				.string()
				.transform((text) => text.split(","))
				.pipe(field.listOf(field.opId, 200))
				.optional(),
		}),
		run: atOneMoment(readChanges),
	});
}
