// The simulation's time. It passes in steps, and the server's clock and each device's can be wrong.
import { setImmediate as nextTurn } from "node:timers/promises";

/** Far more than a device can be wrong about the server's clock, and less than a jump. */
const STEP_MS = 20_000;

/** Takes over `Date.now`, which the server reads, until `stop()`. */
export function startClock(handhelds) {
	const realNow = Date.now;
	let aheadMs = 0;
	let serverErrorMs = 0;
	Date.now = () => realNow() + aheadMs;

	/** Time that passed during a request would look like a slow network. */
	async function betweenRequests(change) {
		while (handhelds.some(({ requestsOut }) => requestsOut > 0)) await nextTurn();
		change();
	}

	return {
		stop: () => (Date.now = realNow),
		pass: (ms) => betweenRequests(() => (aheadMs += ms)),
		step: () => betweenRequests(() => (aheadMs += STEP_MS)),
		setDeviceError: (handheld, ms) =>
			betweenRequests(() => (handheld.clockErrorMs = ms - serverErrorMs)),
		setServerError: (ms) =>
			betweenRequests(() => {
				aheadMs += ms - serverErrorMs;
				for (const handheld of handhelds) handheld.clockErrorMs -= ms - serverErrorMs;
				serverErrorMs = ms;
			}),
	};
}
