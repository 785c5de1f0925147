// Acting on one order, and the Kanban board that it is scanned from.
import { openRunningOrder } from "../test/support/acceptance.js";
import { expect, TABLET, test } from "./support/fixtures.js";
import { readQr } from "./support/qr.js";
import { supervising } from "./support/supervisor.js";

const stepsOf =
	(plant, { path }) =>
	async () =>
		(await plant.get(path)).events.map(({ step }) => step);

test("a card read off the board starts its order in 1 scan and 1 tap, and moves", async ({
	newWorker,
	worker,
	plant,
	server,
}) => {
	const order = await plant.order();
	const desk = await newWorker({ viewport: TABLET });
	await desk.signIn(plant);
	await desk.open("board");
	const column = (name) => desk.page.getByRole("region", { name });
	await expect(column("Released")).toContainText(order.number);

	await worker.signIn(await plant.operator());
	await worker.scan(await readQr(column("Released")));
	await worker.tap("Accept and start");
	await expect(column("Running")).toContainText(order.number);
	expect(worker.steps).toEqual({ scans: 1, taps: 1 });
	expect(await stepsOf(plant, order)()).toEqual(["accept", "start"]);

	await desk.tap("Print cards");
	expect((await supervising(desk).print()).labels).toMatchObject([{ code: order.kanbanCode }]);
	server.setNetwork("cut");
	await desk.seesError("Connection lost");
});

test("the board polls where sockets do not get through", async ({ newWorker, plant, server }) => {
	server.setNetwork(({ url }) => (url.startsWith("/socket.io") ? "cut" : null));
	const desk = await newWorker({ viewport: TABLET });
	await desk.signIn(plant);
	await desk.open("board");
	await desk.sees("Delayed");
	await desk.sees("Line A");
	await desk.sees((await plant.order()).number);
});

test("a card that is scanned at the board opens its order", async ({ worker, plant }) => {
	const order = await plant.order();
	await worker.signIn(await plant.operator());
	await worker.open("board");
	await worker.sees(order.number);
	await worker.scan(order.kanbanCode);
	await worker.sees("Accept and start");
});

test("a second scan starts the order, but a scanner's bounce does not", async ({
	worker,
	plant,
}) => {
	const order = await plant.order();
	await worker.signIn(await plant.operator());
	await expect(worker.page.locator("[data-wedge]")).toBeFocused();
	await worker.page.keyboard.insertText(`${order.kanbanCode}\n${order.kanbanCode}\n`);
	await worker.sees("Released");
	await worker.page.waitForTimeout(1100);
	await worker.sees("Released");
	await worker.tap("Back");

	worker.resetSteps();
	await worker.scan(order.kanbanCode);
	await worker.sees("Released");
	await worker.page.waitForTimeout(1100);
	await worker.scan(order.kanbanCode);
	await expect.poll(stepsOf(plant, order)).toEqual(["accept", "start"]);
	expect(worker.steps).toEqual({ scans: 2, taps: 0 });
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
		await worker.tap("Start again");
		await worker.tap(/^Produced/);
		await worker.keyIn(quantity);
		await worker.tap("Set");
	}
	await worker.tap(/^Scrap/);
	await worker.keyIn(2);
	await worker.tap("Record scrap");
	await worker.seesError("Choose a reason");
	await worker.tap(worker.page.getByRole("radio", { name: "Damaged" }));
	await worker.tap("Record scrap");
	for (const button of ["Complete", "Complete", /^Show all/]) await worker.tap(button);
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
	for (const code of ["SN-1", "PR:MOTOR;S:SN-2", "sn-1"]) await worker.scan(code);
	await worker.seesError("Serial sn-1 is listed twice");
	for (const button of ["Close", "Back"]) await worker.tap(button);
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
	await expect(worker.button("Cancel order")).toBeDisabled();
	const supervisor = await newWorker();
	await supervisor.signIn(plant);
	await supervisor.open(`orders/${order.id}`);
	await supervisor.tap("Cancel order");
	await supervisor.tap("Batch spoiled");
	await worker.sees("Reason: Batch spoiled");
});
