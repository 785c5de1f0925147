// A counter starts a count of one location, with none prepared.
import { isCountOpen, overlapOf } from "../counts/scope.js";
import { needInUse } from "../facts/view.js";
import { LIMITS } from "../limits.js";
import { countRefusals } from "../refusals/counts.js";
import * as field from "../schemas/fields.js";
import { fold } from "../text.js";
import { defineAction } from "./define.js";
import { nameIn } from "./words.js";

const MARK_LENGTH = 5;

/** Without Wi-Fi no number can be drawn, so the end of its id sets it apart. */
const codeOf = ({ code }, id) =>
	`${code.slice(0, LIMITS.name - MARK_LENGTH - 1)}-${id.slice(-MARK_LENGTH).toUpperCase()}`;

export const countNow = defineAction({
	kind: "countNow",
	path: "/counts/now",
	role: "counter",
	status: 201,
	summary: "Start a count of one location",
	body: { id: field.opId.optional(), locationId: field.id },
	answersWith: "counts",
	needs: ({ body }) => ({ locations: [body.locationId], openCountsSeen: ["all"] }),
	describe: (facts, { body }) => `Start counting ${nameIn(facts.locations, body.locationId)}`,
	decide(facts, { body }, { entryId, at, approved }) {
		const location = needInUse(facts.locations, body.locationId, "Location");
		const count = {
			id: fold(entryId),
			code: codeOf(location, entryId),
			status: "open",
			locationIds: [location.id],
			productIds: [],
			finishedLocationIds: [],
			blind: false,
			approveOverPct: null,
			openedAt: at,
			postedAt: null,
			postedBy: null,
			archived: false,
			version: 1,
		};
		const other = facts.counts.all().find((one) => isCountOpen(one) && overlapOf(one, count));
		if (other && !approved) {
			throw countRefusals.countsOverlap({ code: other.code, location: location.code });
		}
		return { records: { counts: [count] } };
	},
});
