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
