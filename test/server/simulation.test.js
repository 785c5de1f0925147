// The fault simulation, in a short run.
import { test } from "node:test";
import { ACTIONS } from "../../rules/actions/index.js";
import { simulate } from "../simulation/simulate.js";
import { VARIANTS } from "../simulation/variants.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

test("through every fault, each action is booked once, and the books equal the shelves", async () => {
	const mustHappen = [
		...ACTIONS.map(({ kind }) => kind),
		...Object.keys(VARIANTS),
		...["lost", "replyLost", "timedOut", "serverError", "flap", "restart", "expiry"],
		...["deviceClock", "serverClock", "leftUnsynced", "retry", "discard", "setAside", "takeOver"],
		...["completedBehind", "cancelledBehind", "editedBehind", "archivedBehind", "imported"],
		...["countPosted", "booked"],
	];
	await simulate(server, { seed: 8, actions: 1000, shifts: 2, devices: 4, mustHappen });
});
