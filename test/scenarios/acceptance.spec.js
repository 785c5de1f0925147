// The twelve checks by which the product is accepted, on all three platforms.
import { expect, test } from "../drivers/fixtures.js";
import { openCount } from "../support/counting.js";
import { pickOrderOf } from "../support/warehouse.js";
import { atShelf, finishAndPost, post, stocked } from "./counting/steps.js";
import { openList, openRunningOrder, statuses } from "./production/steps.js";
import {
	contentOf,
	delivery,
	flourIn,
	openReceipt,
	startPicking,
	storedAt,
	twoStops,
	withFlour,
} from "./warehouse/steps.js";

test.describe("acceptance", { tag: "@ios" }, () => {
	test("1. an unknown server name is refused, and Sign-in is not shown", async ({ worker }) => {
		await worker.open();
		await worker.enterServer("nobody-here");
		await worker.seesError("Company not found");
		await worker.seesNo("Sign in");
	});

	test("2. an operator registers, sees only that work center's orders, and accepts one", async ({
		worker,
		plant,
	}) => {
		const other = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
		const here = await plant.order({ number: "MO-HERE" });
		const there = await plant.order({ number: "MO-THERE", workCenterId: other.id });
		await worker.signIn(await plant.member("operator"));
		await worker.seesNo("Admin");
		await worker.tap("Production");
		await worker.sees("Line B");
		await worker.scan("WC:WC-A");
		await worker.sees("MO-HERE");
		await worker.seesNo("MO-THERE");
		await worker.scan(there.kanbanCode);
		await worker.seesError("Order not at this work center");
		await worker.tapEach(/^MO-HERE/, "Accept");
		await worker.sees("Accepted");
		await worker.seesUnsynced(0);
		expect((await plant.get(here.path)).status).toBe("accepted");
	});

	test("3. bulk Start starts two accepted orders, and reports the running one as skipped", async ({
		worker,
		plant,
	}) => {
		await openList({ worker, plant }, ["accepted", "accepted", "running"]);
		await worker.hold(/^MO-1,/);
		await worker.tapEach(/^MO-2,/, /^MO-3,/, "Start 2, skip 1");
		await worker.seesIn(/skipped 1$/, "MO-3 The order is already running");
		await worker.tap("OK");
		await worker.sees("3 selected");
		await expect.poll(statuses(plant)).toEqual(["running", "running", "running"]);
	});

	test("4. a scale code in grams shows its weight in kg", async ({ worker, plant }) => {
		await openRunningOrder({ worker, plant });
		await worker.scan("SC:S1;W:1,500;U:kg");
		await worker.seesError("The weight has a comma");
		await worker.scan("SC:S1;W:1500;U:g");
		await worker.sees("1.5 kg");
	});

	test("5. deducting 5 from a container of 4 is blocked, and stock is unchanged", async ({
		worker,
		plant,
	}) => {
		const bolt = await plant.product({ name: "Bolt" });
		const bin = await plant.container();
		await plant.stock(bolt, 4, { containerId: bin.id });
		await openRunningOrder({ worker, plant }, { components: [{ productId: bolt.id, qtyBase: 6 }] });
		await worker.scan(`CT:${bin.id}`);
		await worker.keyIn(5);
		await worker.tap("Confirm");
		await worker.seesError("Not enough stock. Bolt: 4 pcs here, 5 pcs needed");
		await worker.tap("Close");
		await worker.seesUnsynced(0);
		expect(await plant.balance(bolt)).toBe(4);

		await worker.scan(`CT:${bin.id}`);
		await worker.tap("Confirm");
		await worker.sees("4 of 6 pcs");
		await worker.seesUnsynced(0);
		expect(await plant.balance(bolt)).toBe(0);
	});

	test("6. Complete needs a quantity and a location, and then books a produce movement", async ({
		worker,
		plant,
	}) => {
		const order = await openRunningOrder({ worker, plant });
		await worker.tap("Complete");
		await worker.sees(`Complete ${order.number}`);
		await worker.tap("Complete");
		await worker.seesError("Enter the produced quantity first");
		await worker.tapEach("Close", /^Produced/);
		await worker.keyIn(10);
		await worker.tap("Set");
		await worker.sees("10 of 10 pcs");
		await worker.tap(/^Output location/);
		await worker.scan("LC:A-01");
		await worker.sees("The output goes to A-01");
		await worker.tap("Complete");
		await worker.sees(`Complete ${order.number}`);
		await worker.tap("Complete");
		await worker.sees("Completed");
		await worker.seesUnsynced(0);
		expect(await plant.list(`/movements?orderId=${order.id}`)).toMatchObject([
			{ type: "produce", qtyBase: 10 },
		]);
	});

	test("7. another lot at the location is picked once Replace lot? is confirmed", async ({
		worker,
		plant,
	}) => {
		const flour = await flourIn(plant, { L1: [10, 5], L2: [10, 50], L3: [3, 90] });
		const order = await pickOrderOf(plant, [[flour, 5]]);
		await startPicking(worker, plant, order);
		await worker.seesIn("Next line", "Lot L1");
		await worker.scanEach("LC:A-01", "PR:FLOUR;L:L3");
		await worker.keyIn(5);
		await worker.tap("Replace and pick");
		await worker.seesError("Not enough stock. Flour, lot L3: 3 kg here, 5 kg needed");
		await worker.tap("Close");

		await worker.scan("PR:FLOUR;L:L2");
		await worker.sees("Replace lot?");
		await worker.tap("Replace and pick");
		await worker.sees("Picking finished");
		await worker.seesUnsynced(0);
		expect((await plant.get(order.path)).lines).toMatchObject([
			{ suggestedLot: "L1", pickedLot: "L2", picks: [{ qtyBase: 5, substituted: true }] },
		]);
		expect([await plant.balance(flour, "L1"), await plant.balance(flour, "L2")]).toEqual([10, 5]);
		await worker.tap("Back to picking orders");
		await worker.sees("No picking orders");
	});

	test("8. Remove asks which lot, and only that lot drops", async ({ worker, plant }) => {
		const bin = await plant.container();
		const flour = await withFlour(worker, plant, bin, { containerId: bin.id });
		await worker.tap("Remove");
		await worker.keyIn(2);
		await worker.tap("Remove");
		await worker.seesError("Choose the lot first");
		await worker.choose("Lot", "L2 · 5 kg");
		await worker.tap("Remove");
		await worker.sees("3 kg");
		await worker.seesUnsynced(0);
		expect(await contentOf(plant, bin)).toEqual({ L1: 5, L2: 3 });
		expect(await plant.balance(flour)).toBe(10);

		await worker.tap("Group by product");
		await worker.sees("FLOUR · 2 lots");
		await worker.tap(/8 kg/);
		await worker.seesField("Lot", /^Choose/);
	});

	test("9. another destination is blocked for a handler, and recorded for a supervisor", async ({
		worker,
		newWorker,
		plant,
	}) => {
		const { receipt, near } = await delivery(plant);
		await openReceipt(worker, await plant.member("handler"), receipt);
		await worker.scanEach("BOLT", "A-01");
		await worker.seesError("The target is B-01. Only a supervisor can store at A-01");
		expect(await storedAt(plant, receipt)).toEqual([null, null, null]);

		const supervisor = await newWorker();
		await openReceipt(supervisor, plant, receipt);
		await supervisor.scan("BOLT");
		await supervisor.tapEach("Elsewhere", /^A-01/);
		await supervisor.sees("The target of Bolt is B-01");
		await supervisor.tap("Override and store");
		await worker.sees("Stored at A-01");
		expect(await storedAt(plant, receipt)).toEqual([null, null, near]);
	});

	test("10. one box of 12 on a line that expects 10 pcs posts +2", async ({ worker, plant }) => {
		await stocked(plant, "Bolt", 10, { units: [{ code: "box", factor: 12 }] });
		const count = await openCount(plant);
		await worker.signIn(await plant.member("counter"));
		await worker.scanEach(`IC:${count.id}`, "LC:A-01");
		await worker.tap(/^Bolt/);
		await worker.keyIn(1);
		await worker.choose("Unit", "box × 12");
		await worker.tap("Save");
		await finishAndPost(worker);
		await worker.sees("+2 pcs");
		expect(await count.adjustments()).toEqual([2]);

		await worker.tapEach("Back", /^A-01/, /^Bolt/);
		await worker.sees("1 box");
		await worker.seesNoControl(/^(Remove|Save|Add item)/);
	});

	test("11. three selected lines are marked missing, and post as three losses", async ({
		worker,
		plant,
	}) => {
		for (const [name, qty] of Object.entries({ Bolt: 1, Nut: 2, Washer: 3, Pin: 4 })) {
			await stocked(plant, name, qty);
		}
		const count = await atShelf(worker, plant);
		await worker.tapEach("Select lines", /^Bolt/, /^Nut/, /^Washer/, "Mark missing");
		await worker.sees("3 lines marked missing");
		await worker.tap("Finish location");
		await worker.sees("1 line not counted");
		await worker.tap("Leave uncounted and finish");
		await worker.sees("Finished");
		await worker.tap("Review and post");
		await post(worker);
		expect((await count.lines()).map(({ countedQty }) => countedQty)).toEqual([0, 0, 0, null]);
		expect(await count.adjustments()).toEqual([-3, -2, -1]);
	});

	test("12. two offline picks make exactly two movements, even when a reply is lost", async ({
		worker,
		plant,
		server,
	}) => {
		const order = await twoStops(plant);
		await startPicking(worker, plant, order);
		await worker.goOffline();
		for (const [location, sku] of Object.entries({ "A-01": "BOLT", "B-01": "NUT" })) {
			await worker.sees(`Scan location ${location}`);
			await worker.scanEach(location, sku);
			await worker.tap("Confirm pick");
		}
		await worker.seesUnsynced(2);
		await worker.restart();
		await worker.seesUnsynced(2);

		const sent = [];
		server.setNetwork(({ method }) =>
			method === "POST" && sent.push(method) === 1 ? "dropReply" : null,
		);
		await worker.goOnline();
		await worker.seesUnsynced(0);
		expect(sent.length).toBeGreaterThan(1);
		expect(await plant.list("/movements?type=pick")).toMatchObject([
			{ qtyBase: 2 },
			{ qtyBase: 3 },
		]);
	});
});
