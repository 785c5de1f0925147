// Where the books have containers, and where counters found them.
import { familyOf } from "../../rules/stock/containers.js";
import { isAfter, oldestFirst } from "../../rules/stock/moments.js";
import { isCounted, lastEntry } from "../../rules/counts/tally.js";
import { containers } from "../stock/containers.js";
import { loadNesting } from "../stock/nesting.js";
import { byId, groupBy, selectIn } from "../db/batches.js";
import { requireRecords } from "../records/store.js";
import { toCountLine } from "./lines.js";

const byContainer = (rows) => groupBy(rows, ({ containerId }) => containerId);

/** Loads these containers with their moves. An unknown one is a 404. */
export async function loadWhereabouts(scope, ids) {
	const records = await requireRecords(scope, containers, ids);
	const columns = ["containerId", "fromLocationId", "locationId", "at", "rev"];
	const all = scope.db.selectFrom("containerMoves").select(columns);
	const moves = byContainer((await selectIn(all, "containerId", records.keys())).sort(oldestFirst));

	/** The locations that a container had up to a moment, the last one first. */
	function trailOf(id, moment) {
		const own = moves.get(id) ?? [];
		const past = own.filter((move) => !isAfter(move, moment));
		const trail = [own[0]?.fromLocationId, ...past.map(({ locationId }) => locationId)];
		if (past.length === own.length) trail.push(records.get(id).locationId);
		return trail.reverse();
	}
	return { records, trailOf };
}

/** Lines of all open counts that found stock in these containers. */
async function findsOf({ db }, containerIds) {
	const ofOpenCounts = db
		.selectFrom("countLines")
		.innerJoin("counts", "counts.id", "countLines.countId")
		.select("line")
		.where("status", "=", "open")
		.where("archived", "=", 0);
	const lines = (await selectIn(ofOpenCounts, "containerId", containerIds)).map(toCountLine);
	return byContainer(lines.filter((line) => isCounted(line) && line.countedQty > 0));
}

/** A package follows its parent unless it was found apart from it, and then it moves first. */
async function movesFor({ db }, sightings, trailOf) {
	const strays = [...sightings.values()].filter(
		(seen) => trailOf(seen.id, seen)[0] !== seen.locationId,
	);
	const strayIds = strays.map(({ id }) => id);
	const childrenOf = await loadNesting(db, strayIds);
	const inside = byId(strays.flatMap((stray) => familyOf(stray, childrenOf).slice(1)));
	function movesOf({ id }, carriedTo) {
		const locationId = sightings.get(id)?.locationId ?? carriedTo;
		const own =
			locationId === carriedTo ? [] : [{ containerId: id, locationId, at: sightings.get(id).at }];
		return [...childrenOf(id).flatMap((child) => movesOf(child, locationId)), ...own];
	}
	return strays.filter(({ id }) => !inside.has(id)).flatMap((stray) => movesOf(stray, null));
}

/**
 * Where each container was last seen. An `absent` line is no news of its container, beyond that it
 * came with a carrier when that was first found.
 */
function sightingsOf(packed, absent) {
	const findOf = ({ carrierId, locationId }) => `${carrierId} ${locationId}`;
	const carried = packed.map(lastEntry).filter(({ carrierId }) => carrierId);
	const finds = groupBy(carried.sort(oldestFirst), findOf);
	const sightings = packed.flatMap((line) => {
		const entry = absent.has(line) ? finds.get(findOf(lastEntry(line)))?.[0] : lastEntry(line);
		if (!entry) return [];
		const { carrierId, locationId, at, rev } = entry;
		return [line.containerId, carrierId].filter(Boolean).map((id) => ({ id, locationId, at, rev }));
	});
	return byId(sightings.sort(oldestFirst));
}

/**
 * For a count's counted lines, gives those whose container had `left` before it was marked
 * missing, and the `moves` of the containers that were found where the books do not have them.
 */
export async function traceContainers(scope, lines) {
	const packed = lines.filter(({ containerId }) => containerId);
	const ids = packed.flatMap((line) => [line.containerId, lastEntry(line).carrierId]);
	const { trailOf } = await loadWhereabouts(scope, ids);

	// A typed 0 for a container that has been here before says no more than "missing" does.
	const absent = packed.filter(
		(line) =>
			line.missing ||
			(line.countedQty === 0 &&
				trailOf(line.containerId, lastEntry(line)).includes(line.locationId)),
	);
	const absentIds = absent.map(({ containerId }) => containerId);
	const finds = await findsOf(scope, absentIds);
	const sightings = sightingsOf(packed, new Set(absent));
	function stoodAt({ containerId, locationId }, mark) {
		const [booked] = trailOf(containerId, mark);
		const seen = sightings.get(containerId);
		const isStray = seen?.locationId === locationId && trailOf(containerId, seen)[0] === booked;
		return booked === locationId || isStray;
	}
	const wasFoundElsewhere = ({ containerId, locationId }, mark) =>
		(finds.get(containerId) ?? []).some(
			(find) =>
				find.locationId !== locationId &&
				isAfter(mark, lastEntry(find)) &&
				trailOf(containerId, lastEntry(find))[0] === locationId,
		);
	const hadLeft = (line) =>
		!stoodAt(line, lastEntry(line)) || wasFoundElsewhere(line, lastEntry(line));
	return {
		left: new Set(absent.filter(hadLeft)),
		moves: await movesFor(scope, sightings, trailOf),
	};
}
