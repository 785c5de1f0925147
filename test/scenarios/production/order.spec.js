// Acting on one order.
import { openRunningOrder } from "./steps.js";
import { expect, test } from "../../drivers/fixtures.js";

const BOUNCE_OVER_MS = 1100;

const stepsOf =
	(plant, { path }) =>
	async () =>
		(await plant.get(path)).events.map(({ step }) => step);

test("a card starts its order in 1 scan and 1 tap", { tag: "@ios" }, async ({ worker, plant }) => {
	const order = await plant.order();
	await worker.signIn(await plant.operator());
	await worker.scan(order.kanbanCode);
	await worker.tap("Accept and start");
	await expect.poll(stepsOf(plant, order)).toEqual(["accept", "start"]);
	expect(worker.steps).toEqual({ scans: 1, taps: 1 });
});

test("a second scan starts the order, but a scanner's bounce does not", async ({
	worker,
	plant,
}) => {
	const order = await plant.order();
	await worker.signIn(await plant.operator());
	await worker.scanWhole(`${order.kanbanCode}\n${order.kanbanCode}\n`);
	await worker.sees("Released");
	await worker.pause(BOUNCE_OVER_MS);
	await worker.sees("Released");
	await worker.tap("Back");

	worker.resetSteps();
	await worker.scan(order.kanbanCode);
	await worker.sees("Released");
	await worker.pause(BOUNCE_OVER_MS);
	await worker.scan(order.kanbanCode);
	await expect.poll(stepsOf(plant, order)).toEqual(["accept", "start"]);
	expect(worker.steps).toEqual({ scans: 2, taps: 0 });
});

test("a card that is scanned at the board opens its order", async ({ worker, plant }) => {
	const order = await plant.order();
	await worker.signIn(await plant.member("operator", "supervisor"));
	await worker.scan("WC:WC-A");
	await worker.tapEach("Back", "Admin", "Kanban board");
	await worker.sees(order.number);
	await worker.scan(order.kanbanCode);
	await worker.sees("Accept and start");
});

test("pause, set 8, pause, set 10 and complete put 10 in stock, and the timeline tells it", async ({
	worker,
	plant,
}) => {
	const order = await openRunningOrder(
		{ worker, plant },
		{ outputLocationId: plant.shelf.id, plannedQty: 9 },
	);
	for (const [reason, quantity] of [
		["Machine fault", 8],
		["Break", 10],
	]) {
		await worker.tap("Pause");
		await worker.tap(reason);
		await worker.sees(`Reason: ${reason}`);
		await worker.sees(/^Paused time 0:00:(?!00)/);
		await worker.tap("Resume");
		await worker.tap(/^Produced/);
		await worker.keyIn(quantity);
		await worker.tap("Set");
	}
	await worker.tap(/^Scrap/);
	await worker.keyIn(20);
	await worker.tap("Record scrap");
	await worker.sees("30 pcs in all?");
	await worker.tapEach("Change it", "Delete digit", "Record scrap");
	await worker.seesError("Choose a reason");
	await worker.tap("Damaged");
	await worker.tap("Record scrap");
	await worker.tapEach("Complete", "Complete", /^Show all/);
	await worker.sees("Paused: Machine fault");
	await expect.poll(() => plant.balance({ id: order.productId })).toBe(10);
});

test("Complete takes a serial product's serials by scan, and keeps them while the order is left", async ({
	worker,
	plant,
}) => {
	const motor = await plant.product({ sku: "MOTOR", tracking: "serial" });
	const order = await openRunningOrder({ worker, plant }, { productId: motor.id, plannedQty: 2 });
	await worker.tap("Complete");
	await worker.scanEach("SN-1", "PR:MOTOR;S:SN-2", "sn-1");
	await worker.seesError("Serial sn-1 is listed twice");
	await worker.tapEach("Close", "Back");
	await worker.scan(order.kanbanCode);
	await worker.tap("Complete");
	await worker.sees("Serials: 2 of 2");
	await worker.scan("LC:A-01");
	await worker.sees("A-01");
	await worker.tap("Complete");
	await expect
		.poll(() => plant.list(`/stock-lines?productId=${motor.id}`))
		.toMatchObject([{ serial: "SN-1" }, { serial: "SN-2" }]);
});

test("only a supervisor can cancel an order", async ({ worker, newWorker, plant }) => {
	const order = await openRunningOrder({ worker, plant });
	await worker.seesControl("Cancel order", { disabled: true });
	const supervisor = await newWorker();
	await supervisor.signIn(plant);
	await supervisor.tapEach("Admin", /^Production orders/, RegExp(order.number), "Open order");
	await supervisor.tap("Cancel order");
	await supervisor.tap("Batch spoiled");
	await worker.sees("Reason: Batch spoiled");
});
