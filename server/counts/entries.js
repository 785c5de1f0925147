// Counting a line, marking lines missing, and taking entries back.
import { checkInScope, coversLocation } from "../../rules/counts/scope.js";
import {
	blankLine,
	countedPlace,
	entryOf,
	isCounted,
	missingBodies,
	momentIn,
	withCountEntry,
	withoutEntries,
} from "../../rules/counts/tally.js";
import { countRefusals } from "../../rules/refusals/counts.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { holderKey, placeOf } from "../../rules/stock/lines.js";
import { fold } from "../../rules/text.js";
import { byId, groupBy, insertAll, selectIn } from "../db/batches.js";
import { floorUserId } from "../production/registrations.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { requireRecords } from "../records/store.js";
import { serialKey } from "../stock/lines.js";
import { openCount } from "./counts.js";
import { withLateNews } from "./lateNews.js";
import { savedLines, saveTallies } from "./lines.js";
import { rowsOfSerials } from "./serials.js";
import { loadWhereabouts } from "./whereabouts.js";

/** A serial is looked for everywhere, and a lot in the place that was counted. */
const kinOf = (place) =>
	place.serial
		? serialKey(place.productId, place.serial)
		: `${place.productId} ${holderKey(place)}`;

const productIdsOf = (places) => [...new Set(places.map(({ productId }) => productId))];

/** The stock of these places' products in those of their holders that `column` names. */
function stockHeldBy({ db }, column, places) {
	const inStock = db.selectFrom("stockLines").selectAll().where("qty", ">", 0);
	const holderIds = places.flatMap((place) => placeOf(place)[column] ?? []);
	return selectIn(inStock.where("productId", "in", productIdsOf(places)), column, holderIds);
}

/** Gives `knownOf(body)`: the stock and count lines that can settle a body's lot or serial. */
async function loadKnown(write, count, bodies) {
	const unnumbered = bodies.filter(({ serial }) => !serial);
	const unnamed = unnumbered.filter(({ lot }) => !lot);
	const here = [
		...(await savedLines(write, count, "productId", productIdsOf(unnamed))).filter(isCounted),
		...(await stockHeldBy(write, "locationId", unnumbered)),
		...(await stockHeldBy(write, "containerId", unnumbered)),
	];
	const numbered = bodies.filter(({ serial }) => serial);
	const anywhere = (await rowsOfSerials(write, numbered)).sort(
		(a, b) => b.qty - a.qty || b.rev - a.rev,
	);
	const known = new Map([
		...groupBy(here, (line) => kinOf({ ...line, serial: null })),
		...[...groupBy(anywhere, kinOf)].map(([kin, [latest]]) => [kin, [latest]]),
	]);
	return (body) => known.get(kinOf(body)) ?? [];
}

/** Where the counter stood, when a body names a container alone. */
function standpoint(write, count, whereabouts, { containerId, missing }) {
	const trail = whereabouts.trailOf(containerId, momentIn(count, write));
	const known = trail.slice(0, missing ? undefined : 1).find((id) => coversLocation(count, id));
	if (known || count.locationIds.length === 1) return known ?? count.locationIds[0];
	throw countRefusals.containerNotInCount(whereabouts.records.get(containerId));
}

async function claimIds({ db, companyId }, count, lineIds) {
	const ofCount = db.selectFrom("countEntries").select("id").where("countId", "=", count.id);
	if ((await selectIn(ofCount, "id", lineIds.keys())).length > 0) throw generalRefusals.idTaken();
	const rows = [...lineIds].map(([id, lineId]) => ({ countId: count.id, id, companyId, lineId }));
	await insertAll(db, "countEntries", rows);
}

/** Puts bodies, each with its entry's `id`, onto their lines. Gives the lines that changed. */
async function recordEntries(write, count, bodies) {
	const idsOf = (name) => bodies.map((body) => body[name]);
	bodies.forEach(placeOf);
	const productsById = await requireRecords(write, products, idsOf("productId"));
	const locationsById = await requireRecords(write, locations, idsOf("locationId"));
	const whereabouts = await loadWhereabouts(write, [
		...idsOf("containerId"),
		...idsOf("carrierId"),
	]);
	const tracked = bodies.filter((body) => productsById.get(body.productId).tracking !== "none");
	const knownOf = await loadKnown(write, count, tracked);
	const userId = floorUserId(write);

	const counted = bodies.map((body) => {
		const product = productsById.get(body.productId);
		checkInScope(count, { product, location: locationsById.get(body.locationId) });
		const locationId = body.locationId ?? standpoint(write, count, whereabouts, body);
		return {
			blank: blankLine(count, product, countedPlace(product, knownOf(body), body), locationId),
			entry: entryOf(count, product, body, { ...write, entryId: body.id, userId, locationId }),
		};
	});
	const lineIds = new Map(counted.map(({ blank, entry }) => [fold(entry.id), blank.id]));
	await claimIds(write, count, lineIds);
	const lines = byId(await savedLines(write, count, "id", lineIds.values()));
	for (const { blank, entry } of counted) {
		lines.set(blank.id, withCountEntry(lines.get(blank.id) ?? blank, entry));
	}
	return saveTallies(write, [...lines.values()]);
}

export async function addEntry(write, { params, body }) {
	const count = await openCount(write, params.id);
	const record = () => recordEntries(write, count, [{ ...body, id: write.entryId }]);
	return (await withLateNews(write, body.containerId, record))[0];
}

export async function markMissing(write, { params, body }) {
	const count = await openCount(write, params.id);
	await recordEntries(write, count, missingBodies(body.lines, write.entryId));
	return count;
}

/** Removes entries of one line. */
export async function removeEntries(write, countId, entryIds) {
	const count = await openCount(write, countId);
	const ofCount = write.db
		.selectFrom("countEntries")
		.select("lineId")
		.where("countId", "=", count.id);
	const entry = await ofCount.where("id", "=", entryIds[0]).executeTakeFirst();
	if (!entry) throw generalRefusals.notFound("Entry");
	const [line] = await savedLines(write, count, "id", [entry.lineId]);
	return (await saveTallies(write, [withoutEntries(line, entryIds)]))[0];
}
