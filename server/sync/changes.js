// One answer of the working set: all that a device lacks, or else the pages that it has to download.
import { sql } from "kysely";
import { LIMITS } from "../../rules/limits.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { isoTime } from "../../rules/time.js";
import { selectIn } from "../db/batches.js";
import { prepared } from "../db/prepared.js";
import { permits } from "../http/routes.js";
import { registrationAt } from "../production/registrations.js";
import { COLLECTIONS, rowsFor } from "./collections.js";
import { containersNamedIn } from "./containers.js";
import { companyOf, cursorOf, heldBy, momentOf } from "./cursors.js";
import { itemsWithin } from "./items.js";
import { planOrders } from "./orders.js";
import { firstPageOf, PAGE_BYTES } from "./pages.js";

/** Up to this many rows, an answer is too short to keep anyone waiting. */
const QUICK_ROWS = 1000;
/** A client that takes no pages may have as many as could fit. */
const MOST_ROWS = { inParts: 4000, atOnce: 20_000 };
/** Beside pages, a table this small still comes with the answer. */
const SMALL_TABLE_ROWS = 500;

const NAMES = Object.keys(COLLECTIONS);
const namesFor = (scope) => NAMES.filter((name) => permits(scope, COLLECTIONS[name].role));
const countOf = (query) => query.clearSelect().select(({ fn }) => fn.countAll().as("rows"));
const totalOf = (parts) => parts.reduce((sum, { rows }) => sum + rows, 0);

/** One query tells how many rows each table has changed, counted up to `most`. */
const countChanges = prepared((db, [companyId, since, ordersSince, most]) =>
	db.selectNoFrom(
		NAMES.map((name) => {
			const changed = db
				.selectFrom(COLLECTIONS[name].table)
				.select(sql.lit(1).as("one"))
				.where("companyId", "=", companyId)
				.where("rev", ">", name === "orders" ? ordersSince : since)
				.limit(most);
			return countOf(db.selectFrom(changed.as("changed"))).as(name);
		}),
	),
);

// A part is some rows of a collection, `{name, rows, query}`: those of one `filter` of what is in use,
// or those that changed `since` a revision.

async function partsInUse(scope) {
	const parts = [];
	for (const name of namesFor(scope)) {
		for (const filter of COLLECTIONS[name].inUse.keys()) {
			const query = rowsFor(scope, COLLECTIONS[name], filter);
			const { rows } = await countOf(query).executeTakeFirst();
			if (rows > 0) parts.push({ name, filter, rows, query, since: null });
		}
	}
	return parts;
}

async function changedParts(scope, held, orders, most) {
	const [counts] = await countChanges(scope.db, [scope.companyId, held.rev, orders.since, most]);
	return namesFor(scope)
		.filter((name) => counts[name] > 0)
		.map((name) => {
			const { since, narrow } = name === "orders" ? orders : { since: held.rev };
			const query = rowsFor(scope, COLLECTIONS[name]).where("rev", ">", since);
			return { name, filter: null, rows: counts[name], query: narrow?.(query) ?? query, since };
		});
}

/** Gives the `changes` that fit in an answer, and the parts that are `left`. */
async function readParts(scope, parts, inParts) {
	const mayFit = totalOf(parts) <= (inParts ? MOST_ROWS.inParts : MOST_ROWS.atOnce);
	let room = mayFit ? LIMITS.listBytes : PAGE_BYTES;
	const changes = {};
	const left = [];
	for (const part of parts) {
		const { name, since } = part;
		const rows = mayFit || part.rows <= SMALL_TABLE_ROWS ? await part.query.execute() : null;
		const toItems = (some) => COLLECTIONS[name].toItems(scope, some, inParts ? since : null);
		const read = rows && (await itemsWithin(room, rows, toItems));
		if (!read || read.items.length < rows.length) left.push(part);
		else if (rows.length > 0) {
			changes[name] = [...(changes[name] ?? []), ...read.items];
			room -= read.bytes;
		}
	}
	return { changes, left };
}

async function bookedAmong({ db, companyId }, clientOpIds) {
	const booked = db
		.selectFrom("operations")
		.select("clientOpId")
		.where("companyId", "=", companyId);
	const rows = await selectIn(booked.where("status", "<", 300), "clientOpId", clientOpIds);
	return rows.map(({ clientOpId }) => clientOpId);
}

/**
 * `scope.db` is one snapshot. With `onlyIfQuick`, a long answer is null instead.
 * `pages.baseOf(company)` is the revision that a download of everything starts from.
 */
export async function readChanges(scope, query, { pages, onlyIfQuick = false }) {
	const { db, userId, roles, timeZone } = scope;
	const { unsure = [], workCenterId = "", inParts } = query;
	const company = await companyOf(scope);
	const now = isoTime();
	const held = heldBy(query, company, roles);
	if (onlyIfQuick && !held) return null;

	const orders = held && (await planOrders(scope, held, company.rev, workCenterId));
	const most = onlyIfQuick ? QUICK_ROWS + 1 : Number.MAX_SAFE_INTEGER;
	const parts = await (held ? changedParts(scope, held, orders, most) : partsInUse(scope));
	if (onlyIfQuick && totalOf(parts) > QUICK_ROWS) return null;

	const { changes, left } = await readParts(scope, parts, inParts);
	if (left.length > 0 && !inParts) throw generalRefusals.workingSetInParts();
	const rev = !held && left.length > 0 ? pages.baseOf(company) : company.rev;
	const containers = await containersNamedIn(scope, changes);
	if (!inParts && containers.length > 0)
		changes.containers = [...(changes.containers ?? []), ...containers];
	const registeredAt = (await registrationAt(db, userId, now))?.workCenterId ?? null;
	const allOrdersRev = orders?.allOrdersRev ?? rev;
	const toDownload = (part) => ({ rows: part.rows, page: firstPageOf(part, rev) });
	return {
		cursor: cursorOf(company, roles, { rev, allOrdersRev, workCenterId }),
		rev,
		whole: !held,
		now,
		me: { id: "me", userId, roles, timeZone, workCenterId: registeredAt },
		booked: await bookedAmong(scope, unsure),
		changes,
		...(inParts && { containers, more: left.map(toDownload), readAt: momentOf(company) }),
	};
}
