// Where containers were, by their booked moves and by where counters saw them.
import { allEntries, isCounted, lastEntry, withoutEntries } from "../../rules/counts/tally.js";
import { familyOf } from "../../rules/stock/containers.js";
import { isAfter, oldestFirst } from "../../rules/stock/moments.js";
import { fold } from "../../rules/text.js";
import { byId, groupBy, rowsBy, selectIn } from "../db/batches.js";
import { requireRecords } from "../records/store.js";
import { containers } from "../stock/containers.js";
import { loadNesting } from "../stock/nesting.js";
import { toCountLine } from "./lines.js";

const byContainer = (rows) => groupBy(rows.sort(oldestFirst), ({ containerId }) => containerId);

/** Loads these containers with their moves. An unknown one is a 404. */
export async function loadWhereabouts(scope, ids) {
	const records = await requireRecords(scope, containers, ids);
	const moves = byContainer(
		await rowsBy(scope.db, "containerMoves", "containerId", records.keys()),
	);
	const movesOf = (id) => moves.get(id) ?? [];

	/** The locations that the books gave a container up to a moment, the last one first. */
	function trailOf(id, moment) {
		const past = movesOf(id).filter((move) => !isAfter(move, moment));
		const trail = [movesOf(id)[0]?.fromLocationId, ...past.map(({ locationId }) => locationId)];
		if (past.length === movesOf(id).length) trail.push(records.get(id).locationId);
		return trail.reverse();
	}
	return { records, movesOf, trailOf };
}

/** A 0 is no sighting, except that a stray container was there when it was first reported. */
function sightingsIn(lines) {
	const entries = lines
		.flatMap((line) => allEntries(line).map((entry) => ({ ...line, ...entry })))
		.filter(({ qtyBase, carrierId }) => qtyBase > 0 || (qtyBase === 0 && carrierId))
		.sort(oldestFirst);
	const reportOf = ({ countId, carrierId, locationId }) => [countId, carrierId, locationId].join();
	const reports = groupBy(entries, reportOf);
	return entries.flatMap((entry) => {
		const { countId, locationId, at, rev, seenRev } =
			entry.qtyBase > 0 ? entry : reports.get(reportOf(entry))[0];
		const ids = new Set([entry.containerId, entry.carrierId].filter(Boolean));
		return [...ids].map((containerId) => ({ containerId, countId, locationId, at, rev, seenRev }));
	});
}

/** What this count, and those that ran beside it, saw of these containers. */
async function loadSightings({ db }, count, ids) {
	const lines = db
		.selectFrom("countLines")
		.innerJoin("counts", "counts.id", "countLines.countId")
		.select("line")
		.where((eb) => eb("archived", "=", 0).or("countId", "=", count.id))
		.where((eb) => eb("status", "=", "open").or("postedAt", ">=", count.openedAt));
	return byContainer(sightingsIn((await selectIn(lines, "containerId", ids)).map(toCountLine)));
}

/** A package follows its parent unless it was seen apart from it, and then it moves first. */
async function movesTo({ db }, sightings, records) {
	const strays = [...sightings.values()].filter(
		({ id, locationId }) => records.get(id).locationId !== locationId,
	);
	const strayIds = strays.map(({ id }) => id);
	const childrenOf = await loadNesting(db, strayIds);
	const inside = byId(strays.flatMap((stray) => familyOf(stray, childrenOf).slice(1)));
	function movesOf({ id }, carriedTo) {
		const { locationId = carriedTo, at } = sightings.get(id) ?? {};
		const own = locationId === carriedTo ? [] : [{ containerId: id, locationId, at }];
		return [...childrenOf(id).flatMap((child) => movesOf(child, locationId)), ...own];
	}
	return strays.filter(({ id }) => !inside.has(id)).flatMap((stray) => movesOf(stray, null));
}

/**
 * A 0 for a container's line holds only if the container was there. Gives the `lines` without the
 * zeros that do not hold, those that have no other count and are `elsewhere`, and the `moves` of
 * the containers that were last seen where the books do not have them.
 */
export async function traceContainers(scope, count, given) {
	const ids = given
		.filter(({ containerId }) => containerId)
		.flatMap((line) => [line.containerId, ...allEntries(line).flatMap((e) => e.carrierId ?? [])]);
	const { records, movesOf, trailOf } = await loadWhereabouts(scope, ids);
	const sightings = await loadSightings(scope, count, ids);
	const eventsOf = (id) => [...movesOf(id), ...(sightings.get(id) ?? [])].sort(oldestFirst);

	function wasElsewhere(id, zero) {
		const events = eventsOf(id);
		const before = events.findLast((event) => !isAfter(event, zero));
		const next = events.find((event) => isAfter(event, zero));
		const isSighting = next?.countId && !(count.postedAt && next.at > count.postedAt);
		const turnedUp = isSighting && next.locationId !== zero.locationId;
		return turnedUp || (before ? before.locationId : trailOf(id, zero)[0]) !== zero.locationId;
	}
	const elsewhere = new Set();
	const lines = given.map((whole) => {
		let line = whole;
		while (line.containerId && line.countedQty === 0) {
			if (!wasElsewhere(line.containerId, lastEntry(line))) break;
			line = withoutEntries(line, new Set([fold(lastEntry(line).id)]));
		}
		if (isCounted(line) || line.sentBack || line === whole) return line;
		elsewhere.add(whole);
		return whole;
	});

	const lastSeen = [...records.keys()].flatMap((id) => {
		const events = eventsOf(id);
		const own = events.findLastIndex(({ countId }) => countId === count.id);
		const stayed = own >= 0 && new Set(events.slice(own).map((e) => e.locationId)).size === 1;
		if (!stayed) return [];
		// A move that is dated before the last one would only join the history.
		const at = [events[own], ...movesOf(id)].map((event) => event.at).sort();
		return { id, locationId: events[own].locationId, at: at.at(-1) };
	});
	return { lines, elsewhere, moves: await movesTo(scope, byId(lastSeen), records) };
}
