// Who is at which work center, and since when.

import { newId } from "../db/ids.js";
import { prepared } from "../db/prepared.js";

const COLUMNS = ["id", "userId", "workCenterId", "startedAt", "endedAt"];

const registrationsOf = (db, userId) =>
	db.selectFrom("registrations").select(COLUMNS).where("userId", "=", userId).limit(1);

const latestRegistration = prepared((db, [userId, at]) =>
	registrationsOf(db, userId)
		.where("startedAt", "<=", at)
		.orderBy("startedAt", "desc")
		.orderBy("rev", "desc"),
);

/** The user's registration as it stood at the moment `at`. */
export const registrationAt = async (db, userId, at) =>
	(await latestRegistration(db, [userId, at]))[0];

/** Ends the registration that the worker had at that moment. */
export async function register({ db, companyId, userId, at, rev }, workCenterId) {
	const previous = await registrationAt(db, userId, at);
	const later = registrationsOf(db, userId).where("startedAt", ">", at).orderBy("startedAt");
	const endedAt = (await later.executeTakeFirst())?.startedAt ?? null;
	if (previous) {
		await db
			.updateTable("registrations")
			.set({ endedAt: at })
			.where("id", "=", previous.id)
			.execute();
	}
	const registration = { id: newId(), userId, workCenterId, startedAt: at, endedAt };
	await db
		.insertInto("registrations")
		.values({ ...registration, companyId, rev })
		.execute();
	return registration;
}
