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

	for (let i = 0; i < 40; i++) {
		await page.keyboard.press("Tab");
		await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
	}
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
