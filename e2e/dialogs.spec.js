// Dialogs and lists under a finger, a keyboard, and a scanner that inserts its code whole.
import { atShelf, stocked } from "../test/scenarios/counting/steps.js";
import { expect, test } from "./support/fixtures.js";

test("Escape closes only the dialog in front, and typing goes on where it was", async ({
	worker,
	plant,
}) => {
	const { page } = worker;
	await stocked(plant, "Bolt", 10);
	await atShelf(worker, plant);
	for (const control of [/^Bolt/, "5", "Note"]) await worker.tap(control);
	await page.keyboard.type("torn");
	for (const dialogs of [2, 1]) {
		await page.keyboard.press("Escape");
		await expect(page.getByRole("dialog")).toHaveCount(dialogs);
	}
	await page.keyboard.type(" bag");
	await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("torn bag");

	const reached = new Set();
	for (let i = 0; i < 60; i++) {
		await page.keyboard.press("Tab");
		reached.add(await page.evaluate(() => document.activeElement.ariaLabel));
	}
	expect([...reached]).toEqual(expect.arrayContaining(["Close", "Note", "5", "Save"]));
	expect([...reached]).not.toContain("Finish location");
});

test("Escape on an open picker closes only the picker", async ({ worker, plant }) => {
	const { page } = worker;
	await stocked(plant, "Bolt", 10, { units: [{ code: "box", factor: 12 }] });
	await atShelf(worker, plant);
	await worker.tap(/^Bolt/);
	const picker = page.getByRole("combobox", { name: "Unit" });
	const isOpen = () => picker.evaluate((select) => select.matches(":open"));
	await picker.click();
	await expect.poll(isOpen).toBe(true);
	await page.keyboard.press("Escape");
	await expect.poll(isOpen).toBe(false);
	await expect(page.getByRole("dialog")).toHaveCount(1);
	await page.keyboard.press("Escape");
	await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a code inserted whole arrives after a finger has touched plain text", async ({
	newWorker,
	plant,
}) => {
	const worker = await newWorker({ hasTouch: true, isMobile: true });
	await stocked(plant, "Bolt", 10);
	await atShelf(worker, plant);
	await worker.tap(/^Bolt/);
	await worker.page.getByRole("dialog").getByRole("heading", { name: "Bolt" }).tap();
	await expect(worker.page.locator("[data-wedge]")).toBeFocused();
	await worker.page.keyboard.insertText("SC:S1;W:2;U:kg\n");
	await worker.seesControl("Weigh", { checked: true });
});

test("search results scroll to their last, and a new query starts at its best", async ({
	worker,
	plant,
}) => {
	for (let size = 10; size < 40; size++) await plant.product({ name: `Screw M${size}` });
	await atShelf(worker, plant);
	await worker.tap("Unmarked item");
	await worker.page.keyboard.type("scre");
	await worker.button(/^Screw M10/).hover();
	await expect(async () => {
		await worker.page.mouse.wheel(0, 2000);
		await expect(worker.button(/^Screw M39/)).toBeInViewport({ timeout: 200 });
	}).toPass();
	await worker.page.keyboard.type("w");
	await expect(worker.button(/^Screw M10/)).toBeInViewport();
});
