// Opens the screens and dialogs of production that no other scenario passes through.
import { expect, test } from "../../drivers/fixtures.js";
import { openList, openRunningOrder, statuses } from "./steps.js";

test("a component is chosen by name where the order lists none", async ({ worker, plant }) => {
	const bolt = await plant.product({ name: "Bolt" });
	await plant.stock(bolt, 10);
	await openRunningOrder({ worker, plant });
	await worker.tapEach("Choose a component", /^Bolt/);
	await worker.keyIn(3);
	await worker.tap("Confirm");
	await expect.poll(() => plant.balance(bolt)).toBe(7);
});

test("a location without components is offered for the output, and Complete takes a quantity", async ({
	worker,
	plant,
}) => {
	const dock = await plant.location({ code: "DOCK" });
	const order = await openRunningOrder({ worker, plant });
	await worker.scan("LC:DOCK");
	await worker.sees("Put the output at DOCK?");
	await worker.tap("Set output location");
	await worker.sees("The output goes to DOCK");
	await worker.tapEach("Complete", /^Produced/);
	await worker.keyIn(4);
	await worker.tapEach("Confirm", "Complete");
	await expect
		.poll(() => plant.list(`/stock-lines?productId=${order.productId}`))
		.toMatchObject([{ qtyBase: 4, locationId: dock.id }]);
});

test("bulk Complete takes its location from a list", async ({ worker, plant }) => {
	const [{ productId }] = await openList({ worker, plant }, ["running", "running"]);
	await worker.tapEach("Select orders", "All shown", "Complete 2", "As planned");
	await worker.tapEach("One location", /^A-01/, "Complete 2");
	await expect.poll(() => plant.balance({ id: productId })).toBe(20);
});

test("a supervisor prints the board's cards", async ({ worker, plant }) => {
	const order = await plant.order();
	await worker.signIn(plant);
	await worker.tapEach("Admin", "Kanban board");
	await worker.sees(order.number);
	await worker.tap("Print cards");
	expect(await worker.tapToPrint("Print")).toContain(order.number);
});

test("several orders are paused with one reason", async ({ worker, plant }) => {
	await openList({ worker, plant }, ["running", "running"]);
	await worker.tapEach("Select orders", "All shown", "Pause 2", "Break");
	await expect.poll(statuses(plant)).toEqual(["paused", "paused"]);
});
