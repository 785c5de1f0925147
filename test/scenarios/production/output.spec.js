// Output: pallet by pallet, with its material, and put right afterwards.
import { expect, test } from "../../drivers/fixtures.js";
import { inDays } from "../../support/warehouse.js";
import { openList, openRunningOrder, statuses } from "./steps.js";

async function openJars({ worker, plant }, productFields, fields) {
	const jar = await plant.product({
		sku: "JAR",
		tracking: "batch",
		shelfLifeDays: 365,
		...productFields,
	});
	const plan = { productId: jar.id, plannedQty: 3600, outputLocationId: plant.shelf.id };
	return { jar, order: await openRunningOrder({ worker, plant }, { ...plan, ...fields }) };
}

test("the next pallet takes 1 scan and 1 tap, offline, and has its label", async ({
	worker,
	plant,
}) => {
	for (const code of ["PAL-1", "PAL-2"]) await plant.container({ code });
	const { jar, order } = await openJars({ worker, plant });
	await worker.goOffline();
	await worker.tap("Record output");
	await worker.keyIn(1200);
	await worker.scan("PAL-1");
	await worker.sees("PAL-1 at A-01");
	await worker.tap("Store");
	await worker.sees("Stored 1200 pcs in PAL-1 at A-01");

	worker.resetSteps();
	await worker.scan("PAL-2");
	await worker.tap("Store");
	await worker.sees("2400 pcs in stock");
	expect(worker.steps).toEqual({ scans: 1, taps: 1 });
	await worker.tap("Label for what was stored last");
	expect(await worker.tapToPrint("Print")).toContain(
		`JAR\nLot ${order.number}\n1200 pcs · Exp. ${inDays(365)}`,
	);
	await worker.tapEach("Close", /^Undo Stored 1200/, "Undo");
	await worker.sees("1200 pcs in stock");
	await worker.seesUnsynced(3);
	await worker.goOnline();
	await worker.seesUnsynced(0);
	expect(await plant.balance(jar)).toBe(1200);
});

test("a repack takes its component's expiry, and its material is used as planned", async ({
	worker,
	plant,
}) => {
	const jam = await plant.product({ sku: "JAM", name: "Jam", tracking: "batch" });
	await plant.stock(jam, 150, { lot: "J1", expiry: inDays(10) });
	const plan = { plannedQty: 100, components: [{ productId: jam.id, qtyBase: 100 }] };
	const { jar } = await openJars({ worker, plant }, { expiryFromComponents: true }, plan);
	await worker.goOffline();
	await worker.tapEach("Complete", "As planned: 100 pcs");
	await worker.sees("Still unused");
	await worker.sees("100 pcs Jam");
	await worker.sees(`Jam, lot J1 expires on ${inDays(10)}`);
	await worker.sees("If it is used as planned, so does this output.");
	await worker.tap("Use as planned and complete");
	await worker.sees(`Expires ${inDays(10)}`);
	await worker.sees(/^Booked as planned/);
	await worker.goOnline();
	await expect
		.poll(() => plant.list(`/stock-lines?productId=${jar.id}`))
		.toMatchObject([{ qtyBase: 100, expiry: inDays(10) }]);
	expect(await plant.balance(jam)).toBe(50);
});

test("a first pallet and the bulk table show the expiry that an automatic line will give", async ({
	worker,
	plant,
}) => {
	const jam = await plant.product({ tracking: "batch" });
	await plant.stock(jam, 150, { lot: "J1", expiry: inDays(10) });
	const components = [{ productId: jam.id, qtyBase: 100, automatic: true }];
	await openJars({ worker, plant }, { expiryFromComponents: true }, { components });
	await worker.tap("Record output");
	await worker.seesField("Expiry", inDays(10));
	await worker.tapEach("Close", "Back", "Production", "Select orders", "All shown");
	await worker.tapEach("Complete 1", "As planned");
	await worker.sees(`Expires ${inDays(10)}`);
});

test("undoing a pallet says that the next one loses its mistyped expiry", async ({
	worker,
	plant,
}) => {
	const { order } = await openJars({ worker, plant });
	await plant.post(`${order.path}/output`, { addQty: 5, store: true, expiry: inDays(3) });
	await plant.post(`${order.path}/output`, { addQty: 7, store: true });
	await worker.sees("12 pcs in stock");
	await worker.tap(/^Undo Stored 5/);
	await worker.sees(RegExp(`will expire on ${inDays(365)}, so print their labels again`));
	await worker.tap("Undo");
	await worker.sees(`Expires ${inDays(365)}`);
});

test("the main button leads from the note and the instructions to Complete", async ({
	worker,
	plant,
}) => {
	const bolt = await plant.product({ name: "Bolt" });
	const offcut = await plant.product({ name: "Offcut" });
	await plant.stock(bolt, 50);
	const recipe = {
		perQty: 1,
		components: [{ productId: bolt.id, qtyBase: 2 }],
		byProducts: [{ productId: offcut.id, qtyBase: 1 }],
		instructions: "Torque to 24 Nm",
	};
	const { id: productId } = await plant.product({ recipe });
	const order = await plant.order({ productId, outputLocationId: plant.shelf.id });
	await worker.signIn(await plant.operator());
	await worker.scan(order.kanbanCode);
	await worker.sees("Torque to 24 Nm");
	await worker.seesControl("Complete", { disabled: true });
	await worker.goOffline();
	await worker.tap("Leave a note");
	await worker.fill("Note", "The jig is loose");
	await worker.tap("Save note");
	await worker.sees("The jig is loose");
	await worker.tapEach("Accept and start", "Next: Bolt", "Confirm");
	await worker.sees(/^Deducted/);
	await worker.tap(/^Offcut/);
	await worker.keyIn(9);
	await worker.tapEach("Store", "Record output");
	await worker.keyIn(10);
	await worker.tap("Add");
	await worker.seesNoControl("Record output");
	await worker.tapEach("Complete", "Complete");
	const balances = () =>
		Promise.all([{ id: productId }, bolt, offcut].map((one) => plant.balance(one)));
	await worker.goOnline();
	await expect.poll(balances).toEqual([10, 30, 9]);
	expect((await plant.get(order.path)).events[0].text).toBe("The jig is loose");
});

test("25 orders go from released to completed, with their material, in 7 taps", async ({
	worker,
	plant,
}) => {
	const screw = await plant.product({ name: "Screw" });
	await plant.stock(screw, 1200);
	await plant.patch(`/work-centers/${plant.workCenter.id}`, { outputLocationId: plant.shelf.id });
	const recipe = { perQty: 1, components: [{ productId: screw.id, qtyBase: 4 }] };
	await openList({ worker, plant }, Array(25).fill("released"), { recipe });
	await worker.sees("Material in stock");
	await worker.goOffline();
	await worker.tapEach(
		"Select orders",
		"All shown",
		"Accept 25",
		"Start 25",
		"Complete 25",
		"As planned",
	);
	await worker.sees("1000 pcs Screw");
	await worker.tap("Use as planned and complete");
	await worker.sees("Completed 25 orders");
	expect(worker.steps).toEqual({ scans: 0, taps: 7 });
	await worker.goOnline();
	await expect.poll(statuses(plant)).toEqual(Array(25).fill("completed"));
	expect(await plant.balance(screw)).toBe(200);
});

test("Complete under plan releases the rest, shows the expiry, and says what it could not take", async ({
	worker,
	plant,
}) => {
	const jam = await plant.product({ name: "Jam", tracking: "batch" });
	await plant.stock(jam, 50, { lot: "J1", expiry: inDays(10) });
	const components = [{ productId: jam.id, qtyBase: 100, automatic: true }];
	const { jar, order } = await openJars({ worker, plant }, {}, { plannedQty: 100, components });
	await worker.goOffline();
	await worker.tapEach("Complete", /^Produced/);
	await worker.keyIn(60);
	await worker.tap("Confirm");
	await worker.seesField("Expiry", inDays(365));
	await worker.sees(`Jam, lot J1 expires on ${inDays(10)}`);
	await worker.tapEach(`Expire on ${inDays(10)}`, "New order for the other 40 pcs", "Complete");
	await worker.sees(/Jam: 10 pcs is not in stock/);
	await worker.tapEach("OK", "Back to orders");
	await worker.sees("Short of Jam");
	await worker.tapEach(RegExp(`^${order.number}-R1`), "Accept and start");
	await worker.goOnline();
	await expect.poll(statuses(plant)).toEqual(["completed", "running"]);
	expect(await plant.list(`/stock-lines?productId=${jar.id}`)).toMatchObject([
		{ qtyBase: 60, expiry: inDays(10) },
	]);
});

test("3960 for 396 is questioned, and a supervisor corrects it afterwards", async ({
	worker,
	plant,
}) => {
	const blend = await plant.product({ baseUnit: "kg" });
	const plan = { productId: blend.id, plannedQty: 400, outputLocationId: plant.shelf.id };
	const order = await plant.runningOrder(await plant.operator(), plan);
	await worker.signIn(plant);
	await worker.sees("Admin");
	await worker.scan(order.kanbanCode);
	await worker.tapEach("Complete", /^Produced/);
	await worker.keyIn(3960);
	await worker.tap("Confirm");
	await worker.sees("That is 990% of the planned 400 kg.");
	await worker.tapEach("Yes, it is right", "Complete", "Correct the quantity", "Keyed wrongly");
	await worker.keyIn(396);
	await worker.tap("Correct");
	await worker.seesUnsynced(0);
	await expect.poll(() => plant.balance(blend)).toBe(396);
	expect(await worker.tapToPrint("Print batch record")).toContain(
		"Corrected from 3960 kg to 396 kg, Keyed wrongly",
	);
	await worker.tap("Label for what was stored last");
	await worker.sees(/\s396 kg$/);
});

test("a correction takes the excess from where it lies now", async ({ worker, plant }) => {
	const blend = await plant.product({ baseUnit: "kg" });
	const plan = { productId: blend.id, plannedQty: 400, outputLocationId: plant.shelf.id };
	const order = await plant.runningOrder(await plant.operator(), plan);
	await plant.post(`${order.path}/complete`, { producedQty: 3960 });
	const { id: toLocationId, code } = await plant.location();
	const from = { productId: blend.id, locationId: plant.shelf.id };
	await plant.post("/stock-moves", { ...from, toLocationId, qty: 3960 });
	await worker.signIn(plant);
	await worker.sees("Admin");
	await worker.scan(order.kanbanCode);
	await worker.tapEach("Correct the quantity", "Keyed wrongly", code);
	await worker.keyIn(396);
	await worker.tap("Correct");
	await expect.poll(() => plant.balance(blend)).toBe(396);
});

test("As planned asks before it changes 137 kg, and can be undone", async ({ worker, plant }) => {
	const { jar } = await openJars({ worker, plant }, { baseUnit: "kg" }, { plannedQty: 400 });
	await worker.tap("Record output");
	await worker.keyIn(137);
	await worker.tapEach("Add", "As planned");
	await worker.sees("Change 137 kg to 400 kg?");
	await worker.tapEach("Set 400 kg", "Undo Set from 137 kg to 400 kg", "Undo");
	await worker.tapEach("Store 137 kg", "Store");
	await expect.poll(() => plant.balance(jar)).toBe(137);
});

test("serials outlast a restart, labels are no serials, and a supervisor takes one out", async ({
	worker,
	newWorker,
	plant,
}) => {
	const { jar, order } = await openJars(
		{ worker, plant },
		{ tracking: "serial" },
		{ plannedQty: 3 },
	);
	await worker.tap("Complete");
	for (const code of [order.kanbanCode, "WC:WC-A", "LC:NOWHERE"]) {
		await worker.scan(code);
		await worker.seesError(`${code} is a label, not a serial`);
	}
	await worker.scanEach("SN-1", "SN-2");
	await worker.sees("SN-2");
	await worker.restart();
	await worker.sees("Line A");
	await worker.scan(order.kanbanCode);
	await worker.tapEach("Record output", "Store 2 units", "Complete");
	await worker.scan("SN-3");
	await worker.sees("SN-3");
	await worker.tap("Complete");
	await expect.poll(() => plant.balance(jar)).toBe(3);

	const supervisor = await newWorker();
	await supervisor.signIn(plant);
	await supervisor.scan(order.kanbanCode);
	await supervisor.tapEach("Correct the quantity", "Keyed wrongly", "SN-2", "Correct to 2 pcs");
	await expect.poll(async () => (await plant.get(order.path)).serials).toEqual(["SN-1", "SN-3"]);
});

test("Cancel says that it stores the recorded output, and does", async ({ worker, plant }) => {
	const order = await plant.runningOrder(await plant.operator());
	await plant.post(`${order.path}/output`, { addQty: 4 });
	await worker.signIn(plant);
	await worker.tapEach("Admin", "Kanban board", `Open ${order.number}`, "Cancel order");
	await worker.sees("4 pcs of output is not in stock yet");
	await worker.goOffline();
	await worker.scan("LC:A-01");
	await worker.sees("A-01");
	await worker.tapEach("Batch spoiled", "Back to the board");
	await worker.sees("Kanban board");
	await worker.goOnline();
	await expect.poll(() => plant.balance({ id: order.productId })).toBe(4);
});

test("a selection says what the search hides, and the bulk table keeps what was typed", async ({
	worker,
	plant,
}) => {
	await openList({ worker, plant }, ["running", "running", "running"]);
	await worker.tapEach("Select orders", "All shown", "Complete 3", /^Quantity of MO-2/);
	await worker.keyIn(7);
	await worker.tapEach("Confirm", "Close");
	await worker.fill(/^Search/, "MO-2");
	await worker.sees("2 of these 3 not shown");
	await worker.tapEach("Unselect the hidden", "Complete 1");
	await worker.seesControl("Quantity of MO-2: 7 pcs");
	await worker.restart();
	await worker.tapEach("Production", "Select orders", "All shown", "Complete 3");
	await worker.seesControl("Quantity of MO-2: 7 pcs");
});

test("orders that share too little material say which of them it goes to", async ({
	worker,
	plant,
}) => {
	const screw = await plant.product({ name: "Screw" });
	await plant.stock(screw, 100);
	const recipe = { perQty: 1, components: [{ productId: screw.id, qtyBase: 4 }] };
	await openList({ worker, plant }, ["released", "released", "running"], { recipe });
	const enough = "Material in stock";
	await worker.seesList(/^(Material|Others)/, [enough, "Others need Screw", enough]);
});
