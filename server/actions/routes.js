// Turns each action's definition into a route.
import * as z from "zod";
import { CLOCK_JUMP_MS } from "../../rules/stock/moments.js";
import { DAY_MS } from "../../rules/time.js";
import { ACTIONS } from "../../rules/actions/index.js";
import { LIMITS } from "../../rules/limits.js";
import { withFields } from "../../rules/objects.js";
import { queueRefusals } from "../../rules/refusals/queue.js";
import * as field from "../../rules/schemas/fields.js";
import { envelope, writeRoute } from "../http/routes.js";
import { isOfTheCompany, withWrite } from "../http/runOnce.js";
import { findRefused, keepRefused, refusedIdOf, settleRefused } from "./refused.js";
import { TABLES } from "./tables.js";
import { takeAction } from "./take.js";

/** What a device says about an action, beside what the worker entered. */
const ABOUT_THE_ACTION = {
	seenRev: field.whole.min(0).nullish().describe("The `rev` of the last working set before it"),
	sentAt: field.moment.nullish().describe("`at` plus the time since, on the device's clock"),
	reading: field.name.nullish().describe("One of the `readings` that a refusal offered"),
	discarded: z
		.enum(["list", "dismiss"])
		.nullish()
		.describe("Books nothing. It is listed for a supervisor, or as one you dismiss it"),
};
const envelopeSchema = z.object({ ...envelope, ...ABOUT_THE_ACTION });

/** The `action` of a request, and the `id` that it has on the list if it is refused. */
function actionOf(write, definition, { params, body: sent }) {
	const { clientOpId, at, originalUserId, seenRev, sentAt, reading, discarded, ...body } = sent;
	const action = { definition, params, body };
	return { action, id: refusedIdOf(write.userId, action, at ?? clientOpId) };
}

/** Where a clock has jumped since the action was taken, only its arrival is certain. */
function momentOfAction({ moment, now, rev, clockSetBackRev }, { at, seenRev, sentAt }) {
	if (seenRev == null || !at) return moment;
	const aheadMs = (time) => Date.parse(time) - Date.parse(now);
	const clockJumped =
		seenRev < clockSetBackRev ||
		aheadMs(at) > CLOCK_JUMP_MS ||
		Math.abs(aheadMs(sentAt ?? now)) > CLOCK_JUMP_MS;
	return {
		at: clockJumped ? now : moment.at,
		rev,
		seenRev: Math.min(seenRev, rev - 1),
		clockJumped,
	};
}

/** The request's `action`, and the `item` that an earlier try of it left on the list. */
async function withEarlierTry(write, definition, request) {
	const { action, id } = actionOf(write, definition, request);
	const [item] = await findRefused(write, [id]);
	return { action, item };
}

async function takeSent(write, request, { action, item }) {
	const { reading, discarded } = request.body;
	if (item && item.status !== "open")
		throw queueRefusals.alreadySettled(item.status, { moot: true });
	if (discarded)
		throw queueRefusals.discarded(null, { moot: true, dismissed: discarded === "dismiss" });
	const moment = item?.moment ?? momentOfAction(write, request.body);
	if (Date.parse(write.now) - Date.parse(moment.at) > LIMITS.lateDays * DAY_MS)
		throw queueRefusals.tooOld();

	const { decision, record } = await takeAction(
		withFields(write, { moment, at: moment.at, reading }),
		action,
	);
	const stillWaits = decision.referred?.some((part) => part.action.body.id === action.body.id);
	if (item && !stillWaits) await settleRefused(write, [item], "booked");
	if (!action.definition.partOf) return record;
	const skipped = decision.skipped.map((part) => ({ id: part.id, ...part.refusal.toJSON() }));
	return { done: decision.done, skipped };
}

function actionRoute(app, definition) {
	const { path, role, summary, status } = definition;
	const {
		answer = (_write, record) => record,
		keep,
		reread,
	} = TABLES[definition.answersWith ?? definition.document] ?? {};

	async function onRefusal(write, request, refusal, isMalformed) {
		if (!(await isOfTheCompany(write))) return;
		const { action, id } = actionOf(write, definition, request);
		const moment = momentOfAction(write, request.body);
		await keepRefused({ ...write, moment, at: moment.at }, id, { ...action, isMalformed }, refusal);
	}

	writeRoute(app, {
		path,
		role,
		summary,
		status,
		strict: true,
		body: { ...definition.body.shape, ...ABOUT_THE_ACTION },
		lookUp: (write, request) => withEarlierTry(write, definition, request),
		run: takeSent,
		...(!definition.partOf && {
			answer: (write, record) => (record ? answer(write, record) : {}),
			keep,
			reread,
		}),
		onRefusal,
		async onMalformed({ actor, params, body }, refusal) {
			const { data: sent } = envelopeSchema.safeParse(body);
			if (!sent || !Object.values(params).every((id) => field.opId.safeParse(id).success)) return;
			const request = { params, body: { ...body, ...sent } };
			await withWrite(app, actor, sent, (write) => onRefusal(write, request, refusal, true));
		},
	});
}

export function actionRoutes(app) {
	for (const definition of ACTIONS) actionRoute(app, definition);
}
