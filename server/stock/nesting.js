// Where containers are: inside which, at which location, and since when.
import { checkNesting, familyOf } from "../../rules/stock/containers.js";
import { groupBy, insertAll, rowsBy, updateIn } from "../db/batches.js";
import { newId } from "../db/ids.js";

const places = (db) =>
	db.selectFrom("containers").select(["id", "parentId", "locationId", "movedAt"]);

const movesOf = (db, id) => db.selectFrom("containerMoves").where("containerId", "=", id);

/** Loads all that these containers hold, and gives `childrenOf(id)` over it. */
export async function loadNesting(db, ids) {
	const nested = new Map();
	for (let level = ids; level.length > 0;) {
		const rows = (await rowsBy(db, "containers", "parentId", level)).filter(
			({ id }) => !nested.has(id),
		);
		for (const row of rows) nested.set(row.id, row);
		level = rows.map(({ id }) => id);
	}
	const children = groupBy(nested.values(), ({ parentId }) => parentId);
	return (id) => children.get(id) ?? [];
}

/** The ids of a container and of all that it holds. */
export const familyIds = async (db, id) =>
	familyOf({ id }, await loadNesting(db, [id])).map((member) => member.id);

/** The container with the `locationId` that it had at the moment `at`, for work that syncs late. */
export async function asItStood({ db, at, moment }, container) {
	const moves = movesOf(db, container.id).select("locationId").limit(1);
	const cameFirst = (eb) => eb("at", "<=", at).or("rev", "<=", moment?.seenRev ?? 0);
	if (!(await moves.where((eb) => eb.not(cameFirst(eb))).executeTakeFirst())) return container;
	const until = moves.where(cameFirst).orderBy("at", "desc").orderBy("rev", "desc");
	return { ...container, ...(await until.executeTakeFirst()) };
}

/** A move comes after one that its worker had seen, or that a wrong clock dated ahead. */
async function timeOfMove({ db, at, now, moment }, { id, movedAt }) {
	if (!(at < movedAt)) return at;
	const seen = movesOf(db, id)
		.select("id")
		.where("at", "=", movedAt)
		.where("rev", "<=", moment?.seenRev ?? 0);
	return movedAt > now || (await seen.executeTakeFirst()) ? movedAt : at;
}

async function parentsFrom(db, parentId) {
	const parents = [];
	for (let id = parentId; id; id = parents.at(-1).parentId) {
		parents.push(await places(db).where("id", "=", id).executeTakeFirstOrThrow());
	}
	return parents;
}

/**
 * Moves a container, with all that it holds, into `parentId` or else to `locationId`. Both must
 * already be known to be the company's. A move dated before the last one only joins the history.
 */
export async function moveContainer(write, id, { locationId = null, parentId = null }, givenAt) {
	const { db, companyId, userId, rev } = write;
	const container = await places(db).where("id", "=", id).executeTakeFirstOrThrow();
	const at = givenAt ?? (await timeOfMove(write, container));
	const childrenOf = await loadNesting(db, [id]);
	const parents = await parentsFrom(db, parentId);
	checkNesting(id, parents, childrenOf);

	const family = familyOf(container, childrenOf);
	const arrivesAt = parentId ? parents[0].locationId : locationId;
	const moves = family.map((member) => ({
		id: newId(),
		companyId,
		containerId: member.id,
		fromLocationId: member.locationId,
		locationId: arrivesAt,
		parentId: member.id === id ? parentId : member.parentId,
		userId,
		at,
		rev,
	}));
	await insertAll(db, "containerMoves", moves);
	if (at < container.movedAt) return;

	const containers = db.updateTable("containers");
	const familyIdList = family.map((member) => member.id);
	await updateIn(containers.set({ locationId: arrivesAt, rev }), "id", familyIdList);
	await containers.set({ parentId, movedAt: at }).where("id", "=", id).execute();
	write.topics.add("stock");
}
