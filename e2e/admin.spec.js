// A supervisor's records, through the one list and the one form.
import { expect, TABLET, test } from "./support/fixtures.js";
import { openAdmin } from "./support/supervisor.js";

test("a product takes numbers as people type them, and refuses one with two meanings", async ({
	worker,
	plant,
}) => {
	const flour = await plant.product({ name: "Flour", baseUnit: "kg" });
	const admin = await openAdmin(worker, plant, "Products");
	await admin.tap("New product");
	await admin.enter({
		SKU: flour.sku,
		Name: "Bread",
		"Unit weight (kg)": "1,500",
		"Shelf life (days)": "3 days",
		Barcodes: "4006381333931\n\nOLD-7\n",
	});
	await admin.tap("Add unit");
	await admin.enter({ Unit: "pallet", Factor: "1 200" });
	await admin.tap("Add component");
	await admin.enter({
		Product: ["Flour"],
		"Quantity (kg)": " 12,5 ",
		"Quantity that they make": "20",
	});
	await admin.tap("Save");
	await admin.seesError("Base unit is required");
	await admin.seesError("Unit weight (kg) could mean 1500 or 1.5");
	await admin.seesError("Shelf life (days) must be a number");

	await admin.enter({ "Base unit": "pcs", "Unit weight (kg)": "1,5", "Shelf life (days)": "" });
	await admin.tap("Save");
	await admin.seesError("already exists");
	await admin.enter({ SKU: "BREAD" });
	await admin.save("Created BREAD");
	await admin.sees("BREAD · pcs · recipe");
	expect(await plant.list("/products?q=bread")).toMatchObject([
		{
			unitWeightKg: 1.5,
			shelfLifeDays: null,
			barcodes: ["4006381333931", "OLD-7"],
			units: [{ code: "pallet", factor: 1200 }],
			recipe: { perQty: 20, components: [{ productId: flour.id, qtyBase: 12.5 }] },
		},
	]);
});

test("a record is found beyond the first page, edited, archived and restored", async ({
	worker,
	plant,
}) => {
	for (let i = 100; i < 160; i++) await plant.location({ code: `B-${i}` });
	const admin = await openAdmin(worker, plant, "Locations");
	await admin.text("A-01").hover();
	await expect(async () => {
		await admin.page.mouse.wheel(0, 1500);
		await expect(admin.text("B-159")).toBeVisible({ timeout: 300 });
	}).toPass({ intervals: [100] });
	await admin.page.getByRole("searchbox").fill("b-158");
	await expect(admin.text("B-159")).toBeHidden();
	await admin.tap(admin.text("B-158"));
	await admin.enter({ Zone: "Cold" });
	const [{ id }] = await plant.list("/locations?q=b-158");
	await plant.patch(`/locations/${id}`, { sequence: 77 });
	await admin.tap("Save");
	await admin.seesError("Someone else has changed B-158");
	await admin.save("Saved B-158");
	await admin.tap(admin.text("Zone Cold · Sequence 77"));

	await admin.tap("Archive");
	await admin.tap(admin.page.getByRole("dialog").getByRole("button", { name: "Archive" }));
	await admin.sees("No match");
	await admin.page.getByRole("tab", { name: "Archived" }).click();
	await admin.tap(admin.text("B-158"));
	await admin.save("Restored B-158", "Restore");
	expect(await plant.get(`/locations/${id}`)).toMatchObject({ zone: "Cold", archived: false });
});

test("edits outlast a lost answer, and are not dropped without a question", async ({
	newWorker,
	plant,
	server,
}) => {
	const admin = await openAdmin(await newWorker({ viewport: TABLET }), plant, "Work centers");
	await admin.tap("New work center");
	await admin.enter({ Code: "OVEN", Name: "Oven" });
	for (const leave of [
		() => admin.tap("Back"),
		() => admin.section("Products"),
		() => admin.page.goBack(),
	]) {
		await leave();
		await admin.tap("Keep editing");
	}
	server.setNetwork(({ method }) => (method === "POST" ? "dropReply" : null));
	await admin.tap("Save");
	await admin.seesError("The server cannot be reached");
	server.setNetwork(null);
	await admin.save("Created OVEN", "Save and add another");

	await admin.enter({ Code: "MIXER" });
	await admin.section("Products");
	await admin.tap("Discard");
	await admin.sees("No products here");
	expect((await plant.list("/work-centers")).map(({ code }) => code)).toEqual(["OVEN", "WC-A"]);
});

test("a duplicated order gets the next free number, and its recipe follows the new quantity", async ({
	worker,
	plant,
}) => {
	const flour = await plant.product();
	const bread = await plant.product({
		recipe: { perQty: 10, components: [{ productId: flour.id, qtyBase: 4 }] },
	});
	for (const number of ["MO-009", "MO-010"]) await plant.order({ number, productId: bread.id });
	const admin = await openAdmin(worker, plant, /^Production orders/);
	await admin.tap(admin.text("MO-009"));
	await admin.tap("Duplicate");
	await expect(admin.field("Number")).toHaveValue("MO-011");
	await admin.enter({ "Planned quantity (pcs)": "25", "Due date": "03/04/2031" });
	await admin.tap("Save");
	await admin.seesError("Due date could mean 2031-04-03 or 2031-03-04");
	await admin.enter({ "Due date": "3.4.2031" });
	await admin.save("Created MO-011");
	await admin.sees("MO-011");
	expect(await plant.list("/production-orders?q=011")).toMatchObject([
		{ status: "released", plannedQty: 25, dueDate: "2031-04-03", components: [{ qtyBase: 10 }] },
	]);
});

test("an order takes a recipe that came after it, and is archived once cancelled", async ({
	worker,
	plant,
}) => {
	const order = await plant.order({ number: "MO-1" });
	const components = [{ productId: (await plant.product()).id, qtyBase: 0.5 }];
	await plant.patch(`/products/${order.productId}`, { recipe: { perQty: 1, components } });
	const admin = await openAdmin(worker, plant, /^Production orders/);
	await admin.tap(admin.text("MO-1"));
	await admin.sees(/^From the recipe/);
	await admin.save("Saved MO-1");
	expect((await plant.get(order.path)).components).toMatchObject([{ qtyBase: 5 }]);

	await admin.tap(admin.text("MO-1"));
	await expect(admin.button("Archive")).toBeDisabled();
	for (const button of ["Open order", "Cancel order", "Cancel without a reason"])
		await admin.tap(button);
	await expect.poll(async () => (await plant.get(order.path)).status).toBe("cancelled");
	await admin.tap("Back");
	await admin.sees("Duplicate");
	await admin.sees("Cancelled");
	await admin.tap("Archive");
	await admin.tap(admin.page.getByRole("dialog").getByRole("button", { name: "Archive" }));
	await admin.sees("Archived MO-1");
});

test("a double click on Save and add another creates one record", async ({ worker, plant }) => {
	const admin = await openAdmin(worker, plant, "Locations");
	await admin.tap("New location");
	await admin.page.clock.setFixedTime(Date.now());
	await admin.enter({ Code: "C-01" });
	await admin.save("Created C-01", "Save and add another");
	await admin.tap("Save and add another");
	await admin.enter({ Zone: "Cold" });
	await admin.save("Created C-02", "Save and add another");
	expect(await plant.list("/locations?q=c-0")).toMatchObject([{ zone: "" }, { zone: "Cold" }]);
});

test("editing a receipt keeps the lot and expiry that a serial came with", async ({
	worker,
	plant,
}) => {
	const motor = await plant.product({ tracking: "serial" });
	const line = { productId: motor.id, qtyBase: 1, lot: "M1", expiry: "2031-01-01" };
	const lines = [{ ...line, serial: "S1", targetLocationId: plant.shelf.id }];
	await plant.post("/receipts", { number: "RC-1", lines });
	const admin = await openAdmin(worker, plant, /^Receipts/);
	await admin.tap(admin.text("RC-1"));
	await admin.enter({ Serial: "S2" });
	await admin.save("Saved RC-1");
	expect(await plant.list("/receipts")).toMatchObject([{ lines: [{ ...line, serial: "S2" }] }]);
});

test("a pick order, a receipt and a count are created, and editing keeps the work done", async ({
	newWorker,
	plant,
}) => {
	const bolt = await plant.product({ name: "Bolt" });
	await plant.product({ name: "Yeast", baseUnit: "kg", tracking: "batch" });
	const other = await plant.location();
	await plant.stock(bolt, 9);
	const admin = await openAdmin(await newWorker({ viewport: TABLET }), plant, "Pick orders");
	await admin.tap("New pick order");
	await admin.enter({ Number: "PK-1", Product: ["Bolt"], "Quantity (pcs)": "5" });
	await admin.save("Created PK-1");
	const [{ id, lines }] = await plant.list("/pick-orders");
	await plant.post(`/pick-orders/${id}/lines/${lines[0].id}/pick`, {
		locationId: plant.shelf.id,
		qty: 2,
	});
	await admin.sees("In progress");
	await admin.scan(`PK:${id}`);
	await admin.enter({ "Quantity (pcs)": "7" });
	await admin.save("Saved PK-1");
	expect((await plant.get(`/pick-orders/${id}`)).lines).toMatchObject([
		{ id: lines[0].id, qtyBase: 7, pickedQty: 2, plannedLocationId: null },
	]);

	await admin.section("Receipts");
	await admin.tap("New receipt");
	await admin.enter({
		Number: "RC-1",
		Product: ["Yeast"],
		"Quantity (kg)": "2,5",
		"Target location": ["A-01"],
	});
	await admin.tap("Save");
	await admin.seesError("Lot is required");
	await admin.enter({ Lot: "Y1", Expiry: "31 Dec 2031" });
	await admin.save("Created RC-1");
	expect(await plant.list("/receipts")).toMatchObject([
		{ lines: [{ qtyBase: 2.5, lot: "Y1", expiry: "2031-12-31" }] },
	]);

	await admin.section("Counts");
	await admin.tap("New count");
	await admin.enter({ Code: "IC-1" });
	await admin.tap("Zone A");
	await admin.tap("Add product");
	await admin.chooseRow("Bolt");
	await admin.save("Created IC-1");
	const [count] = await plant.list("/counts");
	expect(new Set(count.locationIds)).toEqual(new Set([plant.shelf.id, other.id]));
	expect(count.productIds).toEqual([bolt.id]);
});

test("a member gets roles and a new password, changes it, and is deactivated", async ({
	worker,
	newWorker,
	plant,
}) => {
	const member = await plant.member("operator");
	const signInWith = async (password) =>
		(await plant.send("POST", "/auth/sign-in", { ...member, password })).status;
	const admin = await openAdmin(worker, plant, "Members");
	await admin.tap(new RegExp(member.email));
	await admin.page.getByRole("checkbox", { name: "Picker" }).click();
	await admin.enter({ "New password": "from the supervisor" });
	await admin.save(`Saved ${member.email}`);

	const own = await newWorker();
	await own.signIn(member, "from the supervisor");
	await own.sees("Picking");
	await own.tap("Settings");
	await own.tap(/Change password/);
	await own.fill("Current password", "not the right one");
	await own.fill("New password", "known to me alone");
	await own.tap("Save");
	await own.seesError("The two new passwords differ");
	await own.fill("New password again", "known to me alone");
	await own.tap("Save");
	await own.seesError(/current password/i);
	await own.fill("Current password", "from the supervisor");
	await own.tap("Save");
	await own.sees("Password changed");
	expect(await signInWith("known to me alone")).toBe(200);

	await admin.tap(new RegExp(member.email));
	await admin.tap("Deactivate");
	await admin.tap(admin.page.getByRole("dialog").getByRole("button", { name: "Deactivate" }));
	await admin.sees(`Deactivated ${member.email}`);
	expect(await signInWith("known to me alone")).toBe(403);
});
