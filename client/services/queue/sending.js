// Sends the next actions of a queue in one request, and notes what became of each.
import { Refusal } from "../../../rules/refusal.js";
import { isoTime } from "../../../rules/time.js";
import { isRefusedForGood, isUndoneIn, nextBatch } from "./decisions.js";

const MINIMAL = { headers: { prefer: "return=minimal" } };
const BOOKED = { status: "booked", lastError: null };

function writeOf(action, now) {
	const { path, body, clientOpId, at, originalUserId, seenRev, reading, discarded } = action;
	const sentAt = action.clockOffset === undefined ? undefined : isoTime(now + action.clockOffset);
	return {
		path,
		body: { ...body, clientOpId, at, originalUserId, seenRev, sentAt, reading, discarded },
	};
}

const errorOf = ({ message, status }) => ({ lastError: message, lastStatus: status });

/** Gives an answer or a Refusal for each write. Throws if none came. */
async function post(http, writes) {
	if (writes.length > 1) {
		const { answers } = await http.post("/batch", { writes, keepGoing: true }, MINIMAL);
		return answers.map(({ status, body }) =>
			status < 400 ? body : new Refusal({ ...body, status }),
		);
	}
	try {
		return [await http.post(writes[0].path, writes[0].body, MINIMAL)];
	} catch (error) {
		if (!isRefusedForGood(error)) throw error;
		return [error];
	}
}

/** What leaves nothing to do, such as a step that a colleague took first, is no failure. */
function outcomeOf(answer, action, queued) {
	if (answer instanceof Refusal) {
		const { moot, refusedId, readings } = answer.details;
		if (moot || action.discarded || isUndoneIn(queued, action)) return BOOKED;
		return { status: "failed", ...errorOf(answer), refusedId, readings };
	}
	const skipped = answer.skipped?.filter(({ moot }) => !moot);
	return { ...BOOKED, skipped: skipped?.length > 0 ? skipped : undefined };
}

/** Each try is saved before it is made, so that a killed app knows what may have been booked. */
async function countTries(queue) {
	const countTry = ({ status, attempts }) =>
		status === "pending" ? { attempts: attempts + 1 } : null;
	const counted = [];
	for (const { key } of nextBatch(queue.state().actions)) {
		const action = await queue.updateUnseen(key, countTry);
		if (!action) break;
		counted.push(action);
	}
	return counted;
}

/** `onNews(action)` hears of an action that the server refused or did only in part. */
export async function sendNext({ queue, http, device }, onNews) {
	const actions = await countTries(queue);
	if (actions.length === 0) return;
	const writes = actions.map((action) => writeOf(action, device.now()));
	const answers = await post(http, writes).catch(async (error) => {
		await queue.update(actions[0].key, () => errorOf(error));
		throw error;
	});
	const news = [];
	for (const [index, answer] of answers.entries()) {
		const outcome = outcomeOf(answer, actions[index], queue.state().actions);
		const settled = await queue.updateUnseen(actions[index].key, () => outcome);
		if (settled && (outcome.status === "failed" || outcome.skipped)) news.push(settled);
	}
	if (news.length === 0) return;
	queue.show();
	onNews(news.at(-1));
}
