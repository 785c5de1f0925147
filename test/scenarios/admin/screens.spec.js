// Opens the screens and dialogs of Admin. The tests in e2e go into their details.
import { qrShape } from "../../../client/services/printing/html.js";
import { expect, test } from "../../drivers/fixtures.js";
import { PASSWORD } from "../../support/plant.js";

async function openAdmin(worker, plant, section) {
	await worker.signIn(plant);
	await worker.tapEach("Admin", section);
}

test(
	"a location is created, printed, kept from a slip and archived",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		await openAdmin(worker, plant, "Locations");
		await worker.tap("New location");
		await worker.fill("Code", "B-07");
		await worker.tapEach("Back", "Keep editing", "Save");
		await worker.sees("Created B-07");

		await worker.tapEach(/B-07/, "Print label");
		expect(await worker.tapToPrint("Print")).toContain(qrShape("LC:B-07").path);
		await worker.tapEach("Close", "Archive");
		await worker.sees("Archive B-07?");
		await worker.tap("Archive");
		await worker.sees("Archived B-07");
		expect(await plant.list("/locations")).toMatchObject([{ code: "A-01" }]);
	},
);

test(
	"selected labels go to the print service with their page's size",
	{ tag: ["@phone", "@ios"] },
	async ({ worker, plant }) => {
		await openAdmin(worker, plant, "Locations");
		await worker.sees("A-01");
		await worker.tapEach("Select labels to print", "Select all", "Print 1 label");
		await worker.tapToPrint("Print");
		expect(worker.phone.callsTo("ExpoPrint", "print")).toMatchObject([
			[{ width: 595, height: 842 }],
		]);
	},
);

test("opening stock is set, corrected, and shows in the history", async ({ worker, plant }) => {
	const bolt = await plant.product({ name: "Bolt" });
	await openAdmin(worker, plant, "Balances");
	await worker.tapEach("Set stock", /^Product: /, /^Bolt/, /^Location: /, /^A-01/);
	await worker.fill("Quantity in stock (pcs)", "3");
	await worker.tap("Save");
	await worker.sees("Bolt set to 3 pcs");

	await worker.scan(bolt.sku);
	await worker.tap(/A-01.* 3 pcs$/);
	await worker.fill("Quantity in stock (pcs)", "2");
	await worker.fill("Note", "Counted again");
	await worker.tap("Save");
	await worker.sees("Bolt set to 2 pcs");
	await worker.tap("History");
	await worker.sees(/Counted again/);
	expect(await plant.balance(bolt)).toBe(2);
});

test("a member changes their own password", async ({ worker, plant }) => {
	const member = await plant.member("picker");
	await worker.signIn(member);
	await worker.tapEach("Settings", "Change password");
	await worker.fill("Current password", PASSWORD);
	for (const label of ["New password", "New password again"])
		await worker.fill(label, "mine alone");
	await worker.tap("Save");
	await worker.sees("Password changed");
	const signIn = await plant.send("POST", "/auth/sign-in", { ...member, password: "mine alone" });
	expect(signIn.status).toBe(200);
});

test("an order's work center is searched for in a long list", async ({ worker, plant }) => {
	for (let number = 1; number <= 9; number++) {
		await plant.post("/work-centers", { code: `OVEN-${number}`, name: "Oven" });
	}
	await openAdmin(worker, plant, /^Production orders/);
	await worker.tapEach(/^New /, /^Work center: /);
	await worker.fill("Search", "oven-7");
	await worker.seesList(/^OVEN-/, ["OVEN-7"]);
	await worker.tap(/^OVEN-7/);
	await worker.seesControl("Work center: Oven (OVEN-7)");
});
