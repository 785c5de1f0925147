// Sends the next actions of a queue in one request, and notes what became of each.
import { Refusal } from "../../../rules/refusal.js";
import { isRefusedForGood, nextBatch } from "./decisions.js";

const MINIMAL = { headers: { prefer: "return=minimal" } };

const writeOf = ({ path, body, clientOpId, at, originalUserId }) => ({
	path,
	body: { ...body, clientOpId, at, originalUserId },
});

const errorOf = ({ message, status, code }) => ({
	lastError: message,
	lastStatus: status,
	lastCode: code,
});

/** Gives an answer or a Refusal for each write up to the first refused one. Throws if none came. */
async function post(http, writes) {
	if (writes.length > 1) {
		const { answers } = await http.post("/batch", { writes }, MINIMAL);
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

function outcomeOf(answer) {
	if (answer instanceof Refusal) return { status: "failed", ...errorOf(answer) };
	const skipped = answer.skipped?.length > 0 ? answer.skipped : undefined;
	return { status: "booked", lastError: null, skipped };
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
export async function sendNext({ queue, http }, onNews) {
	const actions = await countTries(queue);
	if (actions.length === 0) return;
	const answers = await post(http, actions.map(writeOf)).catch(async (error) => {
		await queue.update(actions[0].key, () => errorOf(error));
		throw error;
	});
	for (const [index, outcome] of answers.map(outcomeOf).entries()) {
		const isNews = outcome.status === "failed" || outcome.skipped;
		const update = isNews ? queue.update : queue.updateUnseen;
		const settled = await update(actions[index].key, () => outcome);
		if (settled && isNews) onNews(settled);
	}
	for (const { key, attempts } of actions.slice(answers.length))
		await queue.updateUnseen(key, () => ({ attempts: attempts - 1 }));
}
