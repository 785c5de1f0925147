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

test("the form scales the lines that an order took from its recipe, and adds to them", async ({
	worker,
	plant,
}) => {
	const bolt = await plant.product();
	const nut = await plant.product();
	const glue = await plant.product({ name: "Glue" });
	const components = [bolt, nut].map(({ id }) => ({ productId: id, qtyBase: 4 }));
	const { id: productId } = await plant.product({ recipe: { perQty: 1, components } });
	const order = await plant.order({ productId, plannedQty: 30 });
	await plant.patch(`/products/${productId}`, { recipe: { perQty: 2, components } });
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Production orders/, RegExp(order.number));
	await worker.fill(/^Planned quantity/, "300");
	await worker.tap("Add component");
	await worker.tapEach(/^Product/, /^Glue/);
	await worker.fill("Quantity (pcs)", "2");
	await worker.tap("Save");
	await expect
		.poll(async () => (await plant.get(order.path)).components)
		.toMatchObject([
			{ productId: bolt.id, qtyBase: 1200 },
			{ qtyBase: 1200 },
			{ productId: glue.id, qtyBase: 2 },
		]);
});

test("the demo has a pallet under way, and a way back in after signing out", async ({ worker }) => {
	await worker.open();
	await worker.enterAddress();
	await worker.tapEach("Try the demo", "Settings", "Sign out");
	await worker.sees(/Its supervisor's password is .{16}/);
	await worker.tap("Sign in");
	await worker.sees("Blending line");
	await worker.scanEach("WC:PACK", "MO-4002");
	await worker.sees(/^The capper sticks/);
	await worker.scan("PAL-202");
	await worker.tap("Store");
	await worker.sees("2400 pcs in stock");
});
