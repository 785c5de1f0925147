// Opens the screens and dialogs of the queue that no other scenario passes through.
import { expect, test } from "../../drivers/fixtures.js";
import { openRunningOrder } from "../production/steps.js";

test("a supervisor discards what a deactivated user left, after a question", async ({
	worker,
	plant,
}) => {
	const order = await openRunningOrder({ worker, plant });
	await worker.goOffline();
	await worker.tap("As planned");
	await worker.seesUnsynced(1);
	await plant.patch(`/memberships/${order.operatorId}`, { active: false });
	await worker.goOnline();
	await worker.seesError("You were signed out");

	await worker.signIn(plant);
	await worker.tapEach("Review", "Discard");
	await worker.sees(/^Discard the work of operator/);
	await worker.tap("Discard");
	await worker.seesNo(/left 1 action unsent$/);
	expect((await plant.get(order.path)).producedQty).toBe(0);
});
