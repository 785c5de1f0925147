// The fault simulation, in a short run.
import { test } from "node:test";
import { ACTIONS } from "../../rules/actions/index.js";
import { simulate } from "../simulation/simulate.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

/** These take their quantity from the books, so the shelves cannot say what they should book. */
const ONLY_ALONE = ["plannedUse"];

test("through every fault, each action is booked once, and the books equal the shelves", async () => {
	const mustHappen = [
		...ACTIONS.filter(({ role, kind }) => role !== "supervisor" && !ONLY_ALONE.includes(kind)).map(
			({ kind }) => kind,
		),
		...["lost", "replyLost", "timedOut", "serverError", "flap", "restart", "expiry"],
		...["deviceClock", "serverClock", "leftUnsynced", "retry", "discard", "setAside", "takeOver"],
		...["completedBehind", "cancelledBehind", "editedBehind", "archivedBehind", "imported"],
		...["countPosted", "booked"],
	];
	await simulate(server, { seed: 8, actions: 1200, devices: 4, mustHappen });
});
