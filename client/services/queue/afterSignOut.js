// Sends a signed-out user's queue with their own token, and then revokes that token.
import { createHttp } from "../server/http.js";
import { nextToSend } from "./decisions.js";
import { openQueue } from "./queue.js";
import { startSync } from "./sync.js";

const RETRY_MS = 3000;

/**
 * It begins once `after` has settled, and calls `onGone` when the token is of no more use. Gives
 * `cancel()`, for when that user signs in again and sends the rest themselves.
 */
export function sendAfterSignOut({ session, device, after, onGone }) {
	let sync = null;
	let timer = null;
	let ended = false;
	function end() {
		ended = true;
		clearTimeout(timer);
		sync?.stop();
		onGone();
	}
	const http = createHttp({ ...session, onUnauthorized: end });
	const revoke = () => http.post("/auth/sign-out", {});

	async function tryToFinish(queue) {
		await sync.wake();
		if (!ended && !nextToSend(queue.state().actions)) await revoke().then(end, () => {});
		if (!ended) timer = setTimeout(tryToFinish, RETRY_MS, queue);
	}

	Promise.resolve(after).then(async () => {
		const queue = await openQueue(session, device, () => {});
		if (ended) return;
		sync = startSync({ queue, http, device, onlySends: true });
		await tryToFinish(queue);
	});

	return function cancel() {
		end();
		revoke().catch(() => {});
	};
}
