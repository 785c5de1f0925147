// The supervisor's list of refused actions.
import * as z from "zod";
import * as field from "../../rules/schemas/fields.js";
import { pageQuery } from "../http/pages.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { withWrite } from "../http/runOnce.js";
import { listRefused } from "./items.js";
import { settle } from "./settle.js";

/** A dry run is the real one, rolled back. */
async function dryRun(app, { actor, body }) {
	const rollBack = new Error("A dry run books nothing");
	let outcome;
	await withWrite(app, actor, body, async (write) => {
		outcome = await settle(write, body);
		throw rollBack;
	}).catch((error) => {
		if (error !== rollBack) throw error;
	});
	return outcome;
}

export function refusedRoutes(app) {
	readRoute(app, {
		path: "/refused-actions",
		role: "supervisor",
		summary: "List work on the floor that was refused, newest first. `q` searches the reasons",
		query: pageQuery({ status: z.enum(["open", "booked", "dismissed"]).optional() }),
		run: listRefused,
	});

	writeRoute(app, {
		path: "/refused-actions/settle",
		role: "supervisor",
		summary: "Book or dismiss refused actions, and say what that does to stock",
		strict: true,
		body: {
			ids: field.listOf(field.id),
			decision: z.enum(["book", "dismiss"], "must be book or dismiss"),
			note: field.note.nullish(),
			readings: z
				.record(field.id, field.name)
				.nullish()
				.describe("By id, for those that ask how they were meant"),
			dryRun: z.boolean().nullish(),
		},
		preview: (request) => dryRun(app, request),
		run: (write, { body }) => settle(write, body),
	});
}
