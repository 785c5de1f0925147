// The order list, and acting on many orders at once.
import { expect, TABLET, test } from "./support/fixtures.js";

const STEPS_TO = { released: [], accepted: ["accept"], running: ["accept", "start"] };

/** Opens the list of orders MO-1, MO-2 and so on, which are in these states. */
async function openList({ worker, plant }, states) {
	const operator = await plant.operator();
	const { id: productId } = await plant.product({ name: "Bracket" });
	const orders = [];
	for (const state of states) {
		orders.push(
			await plant.order({
				number: `MO-${orders.length + 1}`,
				productId,
				steps: STEPS_TO[state],
				by: operator,
			}),
		);
	}
	await worker.signIn(operator);
	await worker.sees("Line A");
	await worker.tap("Production");
	worker.resetSteps();
	return orders;
}

const statuses = (plant) => async () =>
	(await plant.list("/production-orders")).map(({ status }) => status);
const card = ({ page }, number) => page.getByRole("checkbox", { name: new RegExp(`^${number},`) });
const numbersOn = ({ page }) => page.getByText(/^MO-\d+$/);

test("bulk Start starts two accepted orders, and reports the running one as skipped", async ({
	worker,
	plant,
}) => {
	await openList({ worker, plant }, ["accepted", "accepted", "running"]);
	await worker.button(/^MO-1,/).click({ delay: 1000 });
	for (const number of ["MO-2", "MO-3"]) await worker.tap(card(worker, number));
	await worker.tap("Start 2, skip 1");
	await expect(worker.page.getByRole("dialog")).toContainText("MO-3The order is already running");
	await worker.tap("OK");
	await worker.sees("1 selected");
	await expect(card(worker, "MO-3")).toBeChecked();
	await expect.poll(statuses(plant)).toEqual(["running", "running", "running"]);
});

test("20 accepted orders start in 3 taps, offline, as one queued action", async ({
	worker,
	plant,
	server,
}) => {
	await openList({ worker, plant }, Array(20).fill("accepted"));
	server.setNetwork("cut");
	for (const button of ["Select orders", "All shown", "Start 20"]) await worker.tap(button);
	await worker.sees("Started 20 orders");
	await worker.seesUnsynced(1);
	expect(worker.steps).toEqual({ scans: 0, taps: 3 });
	server.setNetwork(null);
	await expect.poll(statuses(plant)).toEqual(Array(20).fill("running"));
});

test("a skip that only the server discovers reaches the operator", async ({
	worker,
	plant,
	server,
}) => {
	const [, second] = await openList({ worker, plant }, ["released", "released"]);
	server.setNetwork("cut");
	for (const button of ["Select orders", "All shown", "Accept 2"]) await worker.tap(button);
	await plant.post(`${second.path}/cancel`);
	server.setNetwork(null);
	await worker.seesError("Accept 2 orders: 1 item skipped");
	await worker.tap(/^Unsynced actions: 1/);
	await worker.sees("Skipped MO-2: The order is already cancelled");
	await worker.tap("Seen");
	await worker.seesUnsynced(0);
});

test("a drag down the check marks selects the orders that it crosses", async ({
	worker,
	plant,
}) => {
	await openList({ worker, plant }, Array(5).fill("released"));
	await worker.tap("Select orders");
	const [from, to] = [
		await card(worker, "MO-1").boundingBox(),
		await card(worker, "MO-3").boundingBox(),
	];
	const { mouse } = worker.page;
	await mouse.move(from.x + 24, from.y + 40);
	await mouse.down();
	await mouse.move(to.x + 24, to.y + 40, { steps: 8 });
	await mouse.up();
	await worker.sees("3 selected");
	await mouse.click(from.x + 24, from.y + 40);
	await worker.sees("2 selected");
});

test("bulk Complete takes one location scan and an explicit as planned", async ({
	worker,
	plant,
}) => {
	const [{ productId }] = await openList({ worker, plant }, ["running", "running", "running"]);
	for (const button of ["Select orders", "All shown", "Complete 3"]) await worker.tap(button);
	await expect(worker.button("Complete 0, skip 3")).toBeDisabled();
	await worker.tap(/^Quantity of MO-2/);
	await worker.keyIn(7);
	await worker.tap("Confirm");
	await worker.tap("As planned");
	await worker.scan("LC:A-01");
	await worker.sees("A-01 for 3 orders");
	await worker.tap("Complete 3");
	await worker.sees("No orders at this work center");
	await expect.poll(() => plant.balance({ id: productId })).toBe(27);
});

test("display settings are kept per user, and the search narrows the list", async ({
	worker,
	plant,
}) => {
	await openList({ worker, plant }, ["released", "accepted", "running"]);
	const { page } = worker;
	await worker.tap("Display settings");
	await worker.tap(page.getByRole("radio", { name: "Descending" }));
	for (const name of ["Product", "Accepted"])
		await worker.tap(page.getByRole("checkbox", { name }));
	await worker.tap("Done");
	await page.reload();
	await expect(numbersOn(worker)).toHaveText(["MO-3", "MO-1"]);
	await worker.seesNo("Bracket");
	await page.getByRole("searchbox").fill("brack mo-3");
	await expect(numbersOn(worker)).toHaveText(["MO-3"]);

	for (const button of ["Back", "Settings", "Sign out"]) await worker.tap(button);
	await openList({ worker, plant }, []);
	await expect(numbersOn(worker)).toHaveText(["MO-1", "MO-2", "MO-3"]);
});

test("other people's changes appear without moving the rows", async ({ worker, plant }) => {
	const [first] = await openList({ worker, plant }, ["released", "released"]);
	await worker.sees("MO-1");
	await plant.post(`${first.path}/cancel`);
	await plant.order({ number: "MO-0" });
	await worker.sees("Cancelled");
	await expect(numbersOn(worker)).toHaveText(["MO-1", "MO-2", "MO-0"]);
	await worker.tap("Sort again");
	await expect(numbersOn(worker)).toHaveText(["MO-0", "MO-2"]);
});

test("long order numbers keep the ends that tell them apart", async ({ worker, plant }) => {
	const number = "PLANT-NORTH/MO/2027/000123-001";
	await plant.order({ number });
	await openList({ worker, plant }, []);
	await expect(worker.text("3-001")).toBeInViewport({ ratio: 1 });
});

test("a tablet shows the list beside the order, and follows rotation", async ({
	newWorker,
	plant,
}) => {
	const worker = await newWorker({ viewport: TABLET });
	await openList({ worker, plant }, ["released", "released"]);
	await worker.tap(/^MO-1,/);
	await worker.sees("Components");
	await worker.sees("MO-2");
	await worker.page.setViewportSize({ width: TABLET.height, height: TABLET.width });
	await worker.seesNo("MO-2");
	await worker.tap("Back");
	await worker.sees("MO-2");
});
