// A supervisor at a desk, with a keyboard, a mouse and the browser's own Back and reload.
import { expect, TABLET, test } from "./support/fixtures.js";
import { openAdmin } from "./support/supervisor.js";

test.use({ viewport: TABLET });

test("a list keeps its tab and search through Back and a reload", async ({ worker, plant }) => {
	for (const code of ["OLD-1", "OLD-2"]) {
		const { id } = await plant.location({ code });
		await plant.patch(`/locations/${id}`, { archived: true });
	}
	const admin = await openAdmin(worker, plant, "Locations");
	const { page } = admin;
	async function seesSameList() {
		await admin.seesControl("Archived", { checked: true });
		await admin.seesField("Search", "old-2");
		await admin.seesList(/^OLD-/, ["OLD-2"]);
	}
	await admin.tap("Archived");
	await admin.fill("Search", "old-2");
	await expect(page).toHaveURL(/q=old-2/);
	await page.reload();
	await seesSameList();

	await admin.section("Movements");
	await admin.sees("No movements");
	await page.goBack();
	await seesSameList();

	await admin.tap(/^OLD-2/);
	await admin.seesControl("Restore");
	await page.reload();
	await admin.seesControl("Restore");
	await page.goBack();
	await seesSameList();
});

test("a record that was reloaded goes back to its list, and on to the hub", async ({
	worker,
	plant,
}) => {
	const admin = await openAdmin(worker, plant, "Locations");
	await admin.tap(/^A-01/);
	await admin.seesField("Code", "A-01");
	await admin.page.reload();
	await admin.tap("Back");
	await admin.seesControl("New location");
	for (const section of ["Products", "Members", "Overview"]) await admin.section(section);
	await admin.tap("Back");
	await admin.seesControl("Settings");
});

test("a long list is still scrolled to where it was after a record", async ({ worker, plant }) => {
	for (let i = 10; i < 45; i++) await plant.location({ code: `R-${i}` });
	const admin = await openAdmin(worker, plant, "Locations");
	const row = admin.page.getByRole("button", { name: /^R-40/ });
	await admin.page.getByRole("button", { name: /^R-10/ }).hover();
	await expect(async () => {
		await admin.page.mouse.wheel(0, 600);
		await expect(row).toBeInViewport({ timeout: 500 });
	}).toPass();
	// The list learns where a scroll ended 100 ms later, which is sooner than a person aims.
	await admin.page.evaluate(() => new Promise((done) => setTimeout(done, 400)));
	await row.click();
	await admin.seesField("Code", "R-40");
	await admin.page.goBack();
	await expect(row).toBeInViewport();
});

test("the focus returns to a field after its chooser", async ({ worker, plant }) => {
	const admin = await openAdmin(worker, plant, "Containers");
	const { page } = admin;
	await admin.tap("New container");
	const field = page.getByRole("button", { name: /^Location: / });
	await admin.choose("Location", "A-01");
	await expect(field).toBeFocused();

	await page.keyboard.press("Enter");
	await expect(page.getByRole("dialog")).toBeFocused();
	await page.keyboard.press("Escape");
	await expect(field).toBeFocused();

	await page.keyboard.press("Enter");
	await admin.scan("LC:A-01");
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await expect(field).toBeFocused();
});
