// Work that the server refused, from the worker's card to the supervisor's Book or Dismiss.
import { expect, test } from "../../drivers/fixtures.js";
import { openRunningOrder } from "../production/steps.js";

/** The worker deducts 4 bolts offline from a bin of 10, of which a colleague then takes 8. */
async function loseARace({ worker, plant }, deductions = 1) {
	const bolt = await plant.product({ name: "Bolt" });
	const bin = await plant.container({ code: "BIN-7" });
	await plant.stock(bolt, 10, { containerId: bin.id });
	const components = [{ productId: bolt.id, qtyBase: 40 }];
	const order = await openRunningOrder({ worker, plant }, { number: "MO-7", components });
	await worker.goOffline();
	for (let i = 0; i < deductions; i++) {
		await worker.scan(`CT:${bin.id}`);
		await worker.keyIn(4);
		await worker.tap("Confirm");
		await worker.seesUnsynced(i + 1);
	}
	const rival = await plant.runningOrder(await plant.operator());
	await plant.post(`${rival.path}/component-uses`, {
		productId: bolt.id,
		containerId: bin.id,
		qty: 8,
	});
	await worker.goOnline();
	await worker.seesError("Stock changed");
	return { bolt, bin, order };
}

test("a supervisor sees what Book will do, books it, and the worker's card goes", async ({
	worker,
	newWorker,
	plant,
}) => {
	const supervisor = await newWorker();
	await supervisor.signIn(plant);
	const { bolt, order } = await loseARace({ worker, plant });

	await supervisor.sees("1 refused action");
	await supervisor.tap("Settle");
	await supervisor.sees("Deduct 4 pcs Bolt from BIN-7 for MO-7");
	await supervisor.tapEach("Select those of MO-7", "Book 1");
	await supervisor.sees("2 pcs → 0 pcs");
	await supervisor.sees(/2 pcs is first booked as found$/);
	expect(await plant.balance(bolt)).toBe(2);
	await supervisor.tap("Book 1 action");
	await supervisor.sees("Nothing here");

	await worker.seesUnsynced(0);
	expect(await plant.balance(bolt)).toBe(0);
	expect((await plant.get(order.path)).uses).toMatchObject([
		{ qtyBase: 4, userId: order.operatorId, sentBy: plant.userId },
	]);
});

test("Retry all books what was refused, once the stock is back", async ({ worker, plant }) => {
	const { bolt, bin, order } = await loseARace({ worker, plant }, 2);
	await expect.poll(() => plant.list("/refused-actions?status=open")).toHaveLength(2);
	await plant.stock(bolt, 10, { containerId: bin.id });
	await worker.tapEach(/^Unsynced actions: 2/, "Retry all 2");
	await worker.sees("All your work is sent");
	expect((await plant.get(order.path)).uses).toMatchObject([{ qtyBase: 4 }, { qtyBase: 4 }]);
	expect(await plant.list("/refused-actions?status=open")).toEqual([]);
});

test("what a worker discards stays on the list, until a supervisor dismisses it", async ({
	worker,
	plant,
}) => {
	const { bolt } = await loseARace({ worker, plant }, 2);
	await worker.tapEach(/^Unsynced actions: 2/, "Discard all 2", "Discard");
	await worker.sees("All your work is sent");
	const discarded = async () =>
		(await plant.list("/refused-actions?status=open")).filter((item) => item.discardedAt);
	await expect.poll(discarded).toHaveLength(2);

	await worker.tapEach("Back", "Back", "Settings", "Sign out");
	await worker.signIn(plant);
	await worker.tap("Settle");
	await worker.sees(/discarded on the device$/);
	await worker.tapEach("Select all 2", "Dismiss 2");
	await worker.fill("Note", "Put back");
	await worker.tap("Dismiss");
	await worker.sees("Nothing here");
	await worker.tap("Dismissed");
	await worker.sees(/Dismissed by .* · Put back$/);
	expect(await plant.balance(bolt)).toBe(2);
});
