// The containers of a working set. A plant empties thousands of packages a day, so a package is on
// a device only while something there names it, such as its stock or an order that drew from it.
import { containerIdsIn } from "../../rules/facts/containerIds.js";
import { LIMITS } from "../../rules/limits.js";
import { containerNamesIn } from "../../rules/resolveScan.js";
import { DAY_MS, isoTime } from "../../rules/time.js";
import { recordCollection } from "../records/collection.js";
import { findByKeys, findRecords } from "../records/store.js";
import { containers } from "../stock/containers.js";

const ofKind = (query, kind) => query.where("kind", "=", kind).where("archived", "=", 0);

/** Bins and pallets are filled again and again. */
const reusable = (query) => ofKind(query, "container");

/** Labels are printed ahead of the packing. */
const yetToBeFilled = (query) =>
	ofKind(query, "package")
		.where("updatedAt", ">", isoTime(Date.now() - LIMITS.unfilledPackageDays * DAY_MS))
		.where(({ not, exists, selectFrom }) =>
			not(
				exists(selectFrom("stockLines").select("id").whereRef("containerId", "=", "containers.id")),
			),
		);

export const containerCollection = recordCollection(containers, {
	inUse: [reusable, yetToBeFilled],
});

/** The containers that these changes name and lack, with those that they stand in. */
export async function containersNamedIn(scope, changes) {
	const seen = new Set(changes.containers?.map(({ id }) => id));
	const named = [];
	let naming = changes;
	for (;;) {
		const ids = containerIdsIn(naming).filter((id) => !seen.has(id));
		if (ids.length === 0) return named;
		for (const id of ids) seen.add(id);
		naming = [...(await findRecords(scope, containers, ids)).values()];
		named.push(...naming);
	}
}

/** The containers that these scans mean, with those that they stand in. */
export async function containersScanned(scope, scans) {
	const names = scans.flatMap(containerNamesIn);
	const withId = await findRecords(scope, containers, names);
	const withCode = await findByKeys(scope, containers, names);
	const found = [...withId.values(), ...withCode.values()];
	return [...found, ...(await containersNamedIn(scope, { containers: found }))];
}
