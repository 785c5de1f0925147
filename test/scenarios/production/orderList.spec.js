// The order list, and acting on many orders at once.
import { expect, TABLET, test } from "../../drivers/fixtures.js";
import { openList, statuses } from "./steps.js";

const NUMBERS = /^MO-\d+$/;

test("20 accepted orders start in 3 taps, offline, as one queued action", async ({
	worker,
	plant,
}) => {
	await openList({ worker, plant }, Array(20).fill("accepted"));
	await worker.goOffline();
	await worker.tapEach("Select orders", "All shown", "Start 20");
	await worker.sees("Started 20 orders");
	await worker.seesUnsynced(1);
	expect(worker.steps).toEqual({ scans: 0, taps: 3 });
	await worker.goOnline();
	await expect.poll(statuses(plant)).toEqual(Array(20).fill("running"));
});

test("a skip that only the server discovers reaches the operator", async ({ worker, plant }) => {
	const [, second] = await openList({ worker, plant }, ["released", "released"]);
	await worker.goOffline();
	await worker.tapEach("Select orders", "All shown", "Accept 2");
	const other = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
	await plant.patch(second.path, { workCenterId: other.id });
	await worker.goOnline();
	await worker.seesError("Accept 2 orders: 1 item skipped");
	await worker.tap(/^Unsynced actions: 1/);
	await worker.sees("Skipped Accept MO-2: Order not at this work center");
	await worker.tap("Seen");
	await worker.seesUnsynced(0);
});

test("bulk Complete takes one location scan and an explicit as planned", async ({
	worker,
	plant,
}) => {
	const [{ productId }] = await openList({ worker, plant }, ["running", "running", "running"]);
	await worker.tapEach("Select orders", "All shown", "Complete 3");
	await worker.seesControl("Complete 0, skip 3", { disabled: true });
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

	await worker.tap("Display settings");
	await worker.tap("Product", "checkbox");
	await worker.tapEach("Descending", "Accepted", "Done");
	await worker.restart();
	await worker.tap("Production");
	await worker.seesList(NUMBERS, ["MO-3", "MO-1"]);
	await worker.seesNo("Bracket");
	await worker.fill(/^Search/, "brack mo-3");
	await worker.seesList(NUMBERS, ["MO-3"]);

	await worker.tapEach("Back", "Settings", "Sign out");
	await openList({ worker, plant }, []);
	await worker.seesList(NUMBERS, ["MO-1", "MO-2", "MO-3"]);
});

test("other people's changes appear without moving the rows", async ({ worker, plant }) => {
	const [first] = await openList({ worker, plant }, ["released", "released"]);
	await worker.sees("MO-1");
	await plant.post(`${first.path}/cancel`);
	await plant.order({ number: "MO-0" });
	await worker.sees("Cancelled");
	await worker.seesList(NUMBERS, ["MO-1", "MO-2", "MO-0"]);
	await worker.tap("Sort again");
	await worker.seesList(NUMBERS, ["MO-0", "MO-2"]);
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
	await worker.resize({ width: TABLET.height, height: TABLET.width });
	await worker.seesNo("MO-2");
	await worker.tap("Back");
	await worker.sees("MO-2");
});
