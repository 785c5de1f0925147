// Counts as records.
import {
	checkCountOpen,
	coversLocation,
	coversProduct,
	isCountOpen,
	overlapOf,
} from "../../rules/counts/scope.js";
import { isCounted } from "../../rules/counts/tally.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { rowsBy } from "../db/batches.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import {
	draftRow,
	findByKeys,
	requireInUse,
	requireRecord,
	rowsOf,
	saveRows,
	toRecord,
} from "../records/store.js";
import { withLines } from "./details.js";
import { savedLines } from "./lines.js";

const coverOf = (count) => JSON.stringify([count?.locationIds, count?.productIds, count?.archived]);

/** With `seenRev`, only those that have not changed since that revision. */
export async function openCounts(scope, seenRev) {
	const open = rowsOf(scope, counts).where("status", "=", "open").where("archived", "=", 0);
	const rows = await (seenRev == null ? open : open.where("rev", "<=", seenRev)).execute();
	return rows.map((row) => toRecord(counts, row));
}

async function checkNoOverlap(write, count) {
	for (const other of await openCounts(write)) {
		const overlap = other.id !== count.id && overlapOf(count, other);
		if (!overlap) continue;
		const location = await requireRecord(write, locations, overlap[0]);
		throw countRefusals.countsOverlap({ code: other.code, location: location?.code });
	}
}

async function checkChange(write, count, before) {
	const plan = ({ code, locationIds, productIds, blind, approveOverPct }) =>
		JSON.stringify([code, locationIds, productIds, blind, approveOverPct]);
	if (plan(count) === plan(before)) return;
	if (before.status === "posted") throw countRefusals.countPosted(before);
	const stays = (line) =>
		coversLocation(count, line.locationId) && coversProduct(count, line.productId);
	if (!(await savedLines(write, count)).filter(isCounted).every(stays))
		throw countRefusals.countedOutsideScope();
}

async function toRow(write, given, before) {
	const locationIds = [...new Set(given.locationIds)];
	const productIds = [...new Set(given.productIds)];
	const count = { ...given, locationIds, productIds };
	if (locationIds.length + productIds.length === 0) {
		throw countRefusals.countCoversNothing(null, { field: "locationIds" });
	}
	await requireInUse(write, locations, locationIds, before?.locationIds);
	await requireInUse(write, products, productIds, before?.productIds);
	if (before) await checkChange(write, count, before);

	return {
		code: count.code,
		locationIds: JSON.stringify(locationIds),
		productIds: JSON.stringify(productIds),
		blind: count.blind ? 1 : 0,
		approveOverPct: count.approveOverPct ?? null,
		...(!before && { status: "open", finishedLocationIds: "[]", openedAt: write.at }),
	};
}

/** Devices do not keep the work of an archived count, nor what a blind one expects. */
async function resendWork({ db, rev }, count, before) {
	const isRestored = before.archived && !count.archived;
	if (!isRestored && count.blind === before.blind) return;
	for (const table of ["countLines", "countNotes"]) {
		await db.updateTable(table).set({ rev }).where("countId", "=", count.id).execute();
	}
}

export const counts = {
	table: "counts",
	noun: "count",
	keyField: "code",
	topics: () => ["counts"],
	fromRow: (row) => ({
		code: row.code,
		status: row.status,
		locationIds: JSON.parse(row.locationIds),
		productIds: JSON.parse(row.productIds),
		finishedLocationIds: JSON.parse(row.finishedLocationIds),
		blind: row.blind === 1,
		approveOverPct: row.approveOverPct,
		openedAt: row.openedAt,
		postedAt: row.postedAt,
		postedBy: row.postedBy,
	}),
	toRow,
	async afterSave(write, count, before) {
		if (isCountOpen(count) && coverOf(count) !== coverOf(before))
			await checkNoOverlap(write, count);
		if (before) await resendWork(write, count, before);
	},
	withDetails: async (scope, [count], query) => [await withLines(scope, count, query)],
};

/** Saves a count that a device has made up, with its id. */
export async function startCount(write, count) {
	const sameId = await rowsBy(write.db, "counts", "id", [count.id]);
	const sameCode = await findByKeys(write, counts, [count.code]);
	if (sameId.length + sameCode.size > 0) throw generalRefusals.idTaken();
	await saveRows(write, counts, [await draftRow(write, counts, { ...count, version: 0 }, null)]);
}

/** The count that a floor action names, whose watchers will hear of the action. */
export async function openCount(write, id) {
	write.topics.add("counts");
	return checkCountOpen(await requireRecord(write, counts, id));
}

export const updateCount = ({ db, rev, now }, { id }, columns) =>
	db
		.updateTable("counts")
		.set({ ...columns, rev, updatedAt: now })
		.where("id", "=", id)
		.execute();
