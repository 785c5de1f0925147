// Which locations are most due for a count.

import { lastEntry } from "../../rules/counts/tally.js";
import { ascending } from "../../rules/text.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { byId, groupBy, rowsBy, upsertAll } from "../db/batches.js";
import { openCounts } from "./counts.js";

const NEVER_COUNTED_DAYS = 365;
/** A difference at the last count, or work refused since, is as bad as a month without a count. */
const DAYS_A_SIGN = 30;
const MOST_REFUSALS = 2000;

/** `lines` are all of a posted count's. An empty location counts once someone has finished it. */
export function noteLocationsCounted({ db, companyId, at }, count, lines) {
	const byLocation = groupBy(lines, ({ locationId }) => locationId);
	const emptyIds = count.finishedLocationIds.filter((id) => !byLocation.has(id));
	const countedIds = lines.filter((line) => lastEntry(line)).map(({ locationId }) => locationId);
	const rows = [...new Set([...countedIds, ...emptyIds])].map((id) => {
		const differences = (byLocation.get(id) ?? []).filter((line) => line.differenceQty).length;
		return { id, companyId, countedAt: at, differences };
	});
	return upsertAll(db, "locationCounts", rows, ["countedAt", "differences"]);
}

/** The latest refusals that were not about a count, as `{locationId, position}`. */
async function refusedAtLocations({ db, companyId }) {
	const rows = await db
		.selectFrom("refusedActions")
		.select(["body", "position"])
		.where("companyId", "=", companyId)
		.where("position", ">", isoTime(Date.now() - NEVER_COUNTED_DAYS * DAY_MS))
		.where("path", "not like", "/counts/%")
		.orderBy("position", "desc")
		.limit(MOST_REFUSALS)
		.execute();
	const places = rows.map(({ body, position }) => ({ ...JSON.parse(body), position }));
	// A body that was refused as malformed can hold anything.
	const ids = places
		.map(({ containerId }) => containerId)
		.filter((id) => /^[\w-]+$/.test(id ?? ""));
	const containers = byId(await rowsBy(db, "containers", "id", ids.map(String)));
	return places.map(({ locationId, containerId, position }) => ({
		locationId: locationId ?? containers.get(containerId)?.locationId,
		position,
	}));
}

/** The locations that no open count names, the most due first. */
export async function dueLocations(scope, { limit }) {
	const taken = new Set((await openCounts(scope)).flatMap(({ locationIds }) => locationIds));
	const refused = groupBy(await refusedAtLocations(scope), ({ locationId }) => locationId);
	const rows = await scope.db
		.selectFrom("locations")
		.leftJoin("locationCounts", "locationCounts.id", "locations.id")
		.select(["locations.id", "code", "sortKey", "countedAt", "differences"])
		.where("locations.companyId", "=", scope.companyId)
		.where("archived", "=", 0)
		.execute();

	function ranked({ id, code, sortKey, countedAt, differences }) {
		const since = (refused.get(id) ?? []).filter(({ position }) => position > (countedAt ?? ""));
		const days = countedAt ? (Date.now() - Date.parse(countedAt)) / DAY_MS : NEVER_COUNTED_DAYS;
		const item = { id, code, countedAt, differences: differences ?? 0, refused: since.length };
		return { item, sortKey, score: days + DAYS_A_SIGN * (item.differences + item.refused) };
	}
	const items = rows
		.filter(({ id }) => !taken.has(id))
		.map(ranked)
		.sort((a, b) => b.score - a.score || ascending(a.sortKey, b.sortKey))
		.slice(0, limit)
		.map(({ item }) => item);
	return { items };
}
