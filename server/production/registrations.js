// Who is at which work center, and since when.
import * as field from "../../rules/schemas/fields.js";
import { newId } from "../db/ids.js";
import { prepared } from "../db/prepared.js";
import { writeRoute } from "../http/routes.js";
import { requireInUse } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";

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

async function register(write, { body: { workCenterId } }) {
	const { db, companyId, at, rev } = write;
	// Sent by a supervisor for someone else, it still is that person who stood there.
	const userId = floorUserId(write);
	await requireInUse(write, workCenters, [workCenterId]);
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

/** The person who took the action, who is not its sender when a supervisor hands in their queue. */
export const floorUserId = ({ originalUserId, userId }) => originalUserId ?? userId;

export function registrationRoutes(app) {
	writeRoute(app, {
		path: "/registrations",
		role: "operator",
		status: 201,
		summary: "Register at a work center, which ends the previous registration",
		body: { workCenterId: field.id },
		run: register,
	});
}
