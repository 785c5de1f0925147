// What is archived can be emptied, and takes no stock in.
import { plus } from "../../rules/quantities.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { sidesOf } from "../../rules/stock/movements.js";
import { byId, inChunks, rowsBy } from "../db/batches.js";
import { prepared } from "../db/prepared.js";

const archivedAmong = prepared((db, ids, table) =>
	db.selectFrom(table).selectAll().where("id", "in", ids).where("archived", "=", 1),
);

async function refuseArchived(db, table, ids) {
	const [row] = await inChunks(ids, (some) => archivedAmong(db, some, table));
	if (row) throw generalRefusals.archived(row.code ?? row.sku, { id: row.id });
}

/** The ids whose changes add up to a gain. Stock that only moves within one is no gain. */
function gaining(changes, idOf) {
	const sums = new Map();
	for (const { place, change } of changes) {
		const id = idOf(place);
		if (id) sums.set(id, plus(sums.get(id) ?? 0, change));
	}
	return [...sums.keys()].filter((id) => sums.get(id) > 0);
}

/** Refuses movements that would leave more in an archived product, container or location. */
export async function checkArchivedGainNothing({ db }, movements) {
	const changes = movements.flatMap((movement) =>
		sidesOf(movement)
			.filter(([side]) => !movement.counted?.includes(side))
			.map(([, place, change]) => ({ place, change })),
	);
	if (!changes.some(({ change }) => change > 0)) return;
	const containerIds = changes.flatMap(({ place }) => place.containerId ?? []);
	const containers = byId(await rowsBy(db, "containers", "id", containerIds));
	const locationOf = (place) => (containers.get(place.containerId) ?? place).locationId;

	await refuseArchived(
		db,
		"containers",
		gaining(changes, (place) => place.containerId),
	);
	await refuseArchived(db, "locations", gaining(changes, locationOf));
	await refuseArchived(
		db,
		"products",
		gaining(changes, (place) => place.productId),
	);
}
