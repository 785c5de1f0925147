// A cursor says what a device holds: the history that it is from, the user's roles, and revisions.
import { lastRevisionOf } from "../companies/epochs.js";
import { prepared } from "../db/prepared.js";

const companyRevision = prepared((db, [id]) =>
	db.selectFrom("companies").select(["id", "rev", "epoch", "pastEpochs"]).where("id", "=", id),
);

export const companyOf = async ({ db, companyId }) => (await companyRevision(db, [companyId]))[0];

export const cursorOf = ({ epoch }, roles, { rev, allOrdersRev, workCenterId }) =>
	[epoch, roles.join("-"), rev, allOrdersRev, workCenterId].join("_");

/**
 * What a device holds by its cursor, or null when it has to start over: after a restore, or a change
 * of the user's roles. `seen` are the `epoch_rev` at which its latest pages were read.
 */
export function heldBy({ cursor = "", seen = [] }, company, roles) {
	const [epoch, heldRoles, rev, allOrdersRev, workCenterId] = cursor.split("_");
	const isPast = ([ofEpoch, number]) =>
		Number.isSafeInteger(Number(number)) && Number(number) <= lastRevisionOf(company, ofEpoch);
	const moments = [[epoch, rev], [epoch, allOrdersRev], ...seen.map((text) => text.split("_"))];
	if (heldRoles !== roles.join("-") || !moments.every(isPast)) return null;
	return { rev: Number(rev), allOrdersRev: Number(allOrdersRev), workCenterId };
}

/** When something was read. The device hands this back as `seen`, so that a restore comes to light. */
export const momentOf = ({ epoch, rev }) => ({ epoch, rev });
