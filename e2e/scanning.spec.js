// The camera, the wedge and typed codes.
import { openRunningOrder } from "../test/scenarios/production/steps.js";
import { launchOptions, PHONE } from "./support/chromium.js";
import { expect, test } from "./support/fixtures.js";
import { filmQr } from "./support/qr.js";
import { workerAt } from "./support/worker.js";

test("the camera reads only the Kanban card that it shows, once, with no request to another origin", async ({
	playwright,
	server,
	plant,
}) => {
	const operator = await plant.operator();
	const above = await plant.order();
	const order = await plant.order();
	const below = await plant.order();
	const video = test.info().outputPath("card.y4m");
	filmQr(video, [
		{ text: above.kanbanCode, top: 30 },
		{ text: order.kanbanCode, top: 294 },
		{ text: below.kanbanCode, top: 550 },
	]);
	const camera = [
		"--use-fake-device-for-media-stream",
		`--use-file-for-fake-video-capture=${video}`,
	];
	const browser = await playwright.chromium.launch({
		...launchOptions,
		args: [...launchOptions.args, ...camera],
	});
	const context = await browser.newContext({ viewport: PHONE, permissions: ["camera"] });
	const origins = new Set();
	context.on("request", (request) => origins.add(new URL(request.url()).origin));
	const worker = workerAt(await context.newPage(), server);
	const blocked = [];
	worker.page.on(
		"console",
		(line) => /Content Security Policy/.test(line.text()) && blocked.push(line.text()),
	);

	await worker.signIn(operator);
	await worker.tap("Open camera");
	await worker.sees(order.number);
	await expect(worker.button("Torch on")).toBeVisible();
	// The card stays in view for longer than a second scan needs, and must not count as one.
	await worker.page.waitForTimeout(3000);
	await worker.sees("Released");
	await worker.sees(order.number);
	await expect(worker.button("Scan again")).toBeVisible();
	expect([[...origins], blocked]).toEqual([[server.url], []]);
	await browser.close();
});

test("without a camera, the app falls back to the external scanner", async ({ worker, plant }) => {
	await worker.signIn(await plant.operator());
	await worker.tap("Open camera");
	await worker.seesError("Use the external scanner");
	await expect(worker.page.getByRole("radio", { name: "External scanner" })).toBeChecked();
});

test("a code is one scan however it ends, inserted whole or typed by hand", async ({
	worker,
	plant,
}) => {
	await openRunningOrder({ worker, plant });
	await expect(worker.page.locator("[data-wedge]")).toBeFocused();
	for (const kg of [8, 9]) await worker.page.keyboard.insertText(`SC:S1;W:${kg};U:kg\n`);
	await worker.sees("9 kg");
	await worker.scan("SC:S1;W:1;U:kg", "Tab");
	await worker.sees("1 kg");
	await worker.page.keyboard.type("]Q1sc:s1;w:+002.500;u:KG\r\n");
	await worker.sees("2.5 kg");
	await expect(worker.page.locator("[data-wedge]")).toBeFocused();
	await worker.page.keyboard.insertText("SC:S1;W:3;U:kg\n");
	await worker.sees("3 kg");
	await worker.tap("Type a code");
	await worker.fill("Code", "SC:S1;W:4;U:kg");
	await worker.tap("Use code");
	await worker.sees("4 kg");
});

test("200 back-to-back wedge scans lose none", async ({ worker, plant }) => {
	const { id: productId } = await plant.product();
	const numbers = Array.from({ length: 200 }, (_, index) => `N${index}`);
	for (const number of numbers) await plant.order({ number, productId });
	await worker.signIn(await plant.operator());
	await worker.sees("Line A");
	await worker.tap("Production");
	await worker.tap("Select orders");
	await worker.page.keyboard.type(numbers.map((number) => `${number}\n`).join(""));
	await worker.sees("200 selected");
});
