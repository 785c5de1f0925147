// The fault simulation, in short runs.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ACTIONS } from "../../client/services/actions/index.js";
import { ORDER_KINDS } from "../simulation/moves.js";
import { simulate } from "../simulation/simulate.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();

test("through every fault, each action of every module is booked once or fails visibly", async () => {
	const tally = await simulate(server, { seed: 8, actions: 2000, devices: 4 });
	const expected = [
		...Object.keys(ACTIONS),
		...["lost", "replyLost", "timedOut", "serverError", "flap"],
		...["restart", "expiry", "wrongClock", "leftUnsynced"],
		...["retry", "discarded", "setAside", "takeOver", "countPosted"],
	];
	const neverMet = expected.filter((name) => !tally[name]);
	assert.deepEqual(neverMet, []);
});

test("random steps from two devices give no illegal transition and no second produce movement", () => {
	const property = fc.asyncProperty(fc.nat(1e6), async (seed) => {
		const tally = await simulate(server, { seed, actions: 150, devices: 2, kinds: ORDER_KINDS });
		assert.ok(tally.step > 0 && tally.replyLost > 0);
	});
	return fc.assert(property, { seed: 3, numRuns: 3, endOnFailure: true });
});
