// One order, a worker at the screen, and a colleague who changes it meanwhile.
import { expect, test } from "../../drivers/fixtures.js";
import { openRunningOrder } from "./steps.js";

async function openShared({ worker, plant }) {
	const blend = await plant.product({ baseUnit: "kg" });
	const plan = { productId: blend.id, plannedQty: 100, outputLocationId: plant.shelf.id };
	const { path } = await openRunningOrder({ worker, plant }, plan);
	return {
		colleague: (step, body) => plant.post(`${path}/${step}`, body),
		async totals() {
			const { status, producedQty } = await plant.get(path);
			return [status, producedQty, await plant.balance(blend)];
		},
	};
}

async function keyTotal(worker, qty) {
	await worker.tap(/^Produced/);
	await worker.keyIn(qty);
}

test("30 kg from before a colleague's Complete reach the stock", async ({ worker, plant }) => {
	const { colleague, totals } = await openShared({ worker, plant });
	await worker.goOffline();
	await worker.tap("Record output");
	await worker.keyIn(30);
	await worker.tap("Add");
	await worker.seesUnsynced(1);
	await colleague("complete", { producedQty: 50 });
	await worker.goOnline();
	await worker.seesUnsynced(0);
	await expect.poll(totals).toEqual(["completed", 80, 80]);
});

test("a Set asks about output that came while its keypad was open, or while offline", async ({
	worker,
	plant,
}) => {
	const { colleague, totals } = await openShared({ worker, plant });
	await keyTotal(worker, 30);
	await colleague("output", { addQty: 50 });
	await worker.sees(/^50 kg so far/);
	await worker.tapEach("Set", "Add 30 kg: 80 kg in all");
	await expect.poll(totals).toEqual(["running", 80, 0]);

	await worker.goOffline();
	await keyTotal(worker, 90);
	await worker.tap("Set");
	await colleague("output", { addQty: 5 });
	await worker.goOnline();
	await worker.seesError("The produced quantity has changed to 85 kg");
	await worker.tapEach(/^Unsynced actions/, "Add 10 kg: 95 kg in all");
	await expect.poll(totals).toEqual(["running", 95, 0]);
});

test("a refused Complete does not reopen, and can be done again", async ({ worker, plant }) => {
	const { colleague, totals } = await openShared({ worker, plant });
	await worker.goOffline();
	await worker.tap("Complete");
	await keyTotal(worker, 42);
	await worker.tapEach("Confirm", "Complete");
	await worker.sees("Completed");
	await colleague("output", { addQty: 5 });
	await worker.goOnline();
	await worker.sees("Running");
	await worker.seesControl("Record output");
	await worker.tapEach("Complete", "Complete", "Add 42 kg: 47 kg in all", "Complete");
	await expect.poll(totals).toEqual(["completed", 47, 47]);
	await worker.seesUnsynced(0);
	expect(await plant.list("/refused-actions?status=open")).toEqual([]);
});
