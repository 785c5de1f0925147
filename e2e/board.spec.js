// The Kanban board at a desk, with its codes read off the screen.
import { expect, TABLET, test } from "./support/fixtures.js";
import { readQr } from "./support/qr.js";
import { supervising } from "./support/supervisor.js";

test("a card read off the board starts its order, and moves", async ({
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

	await desk.tap("Print cards");
	expect((await supervising(desk).print()).labels).toMatchObject([{ code: order.kanbanCode }]);
	await desk.tap("Close");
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

test("a laptop shows five cards a column, and a finished order has no code", async ({
	newWorker,
	plant,
}) => {
	const part = await plant.product({ name: "Plate" });
	const components = [{ productId: part.id, qtyBase: 1 }];
	for (let i = 1; i <= 6; i++)
		await plant.order({ number: `MO-${i}`, dueDate: "2099-01-01", components });
	const done = await plant.runningOrder(await plant.operator(), { number: "DONE-1" });
	await plant.post(`${done.path}/complete`, { producedQty: 1, outputLocationId: plant.shelf.id });
	const desk = await newWorker({ viewport: { width: 1366, height: 768 } });
	await desk.signIn(plant);
	await desk.open("board");
	const column = (name) => desk.page.getByRole("region", { name });
	await expect(column("Released")).toContainText("Short of Plate");
	for (const name of ["Open MO-5", "Print MO-5", "Open DONE-1"]) {
		await expect(desk.page.getByRole("button", { name })).toBeInViewport({ ratio: 1 });
	}
	await expect(column("Completed").getByRole("img", { name: /^QR code/ })).toHaveCount(0);
});
