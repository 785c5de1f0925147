// Counts as records.
import { coversLocation, coversProduct, overlapOf } from "../../rules/counts/scope.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { requireInUse, requireRecord, rowsOf, toRecord } from "../records/store.js";

async function checkNoOverlap(write, count) {
	const open = rowsOf(write, counts).where("status", "=", "open").where("archived", "=", 0);
	for (const row of await open.where("id", "!=", count.id).execute()) {
		const overlap = overlapOf(count, toRecord(counts, row));
		if (!overlap) continue;
		const location = await requireRecord(write, locations, overlap[0]);
		throw countRefusals.countsOverlap({ code: row.code, location: location?.code });
	}
}

async function checkChange(write, count, before) {
	const plan = ({ code, locationIds, productIds }) =>
		JSON.stringify([code, locationIds, productIds]);
	if (plan(count) === plan(before)) return;
	if (before.status === "posted") throw countRefusals.countPosted(before);
	const stays = (line) =>
		coversLocation(count, line.locationId) && coversProduct(count, line.productId);
	if (![].every(stays)) throw countRefusals.countedOutsideScope();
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
	if (!count.archived && count.status !== "posted") await checkNoOverlap(write, count);
	return {
		code: count.code,
		locationIds: JSON.stringify(locationIds),
		productIds: JSON.stringify(productIds),
		...(!before && { status: "open", finishedLocationIds: "[]", openedAt: write.at }),
	};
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
		openedAt: row.openedAt,
		postedAt: row.postedAt,
		postedBy: row.postedBy,
	}),
	toRow,
};
