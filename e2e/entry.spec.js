// What of signing in and the settings depends on a browser's focus, sizes and styles.
import { PASSWORD } from "../test/support/plant.js";
import { expect, test } from "./support/fixtures.js";

test("a badge that is scanned into the password field changes the user", async ({
	worker,
	plant,
}) => {
	const member = await plant.member("operator");
	const password = worker.page.getByRole("textbox", { name: "Password" });
	await worker.open();
	await worker.enterServer(plant.serverName);
	await worker.sees("Or scan your badge");
	for (const { serverName, email } of [plant, member]) {
		await worker.scan(`US:${serverName};E:${email}`);
		await expect(worker.page.getByRole("textbox", { name: "E-mail" })).toHaveValue(email);
		await expect(password).toBeFocused();
	}
	await worker.page.keyboard.type(`${PASSWORD}\n`);
	await worker.sees("Production");
});

test("a refused set-up says so in view of its button", async ({ newWorker }) => {
	const worker = await newWorker({ viewport: { width: 360, height: 560 } });
	await worker.open("set-up?token=spent");
	for (const label of ["Company name", "Server name", "Your name"])
		await worker.fill(label, "mill");
	await worker.fill("E-mail", "supervisor@mill.example");
	await worker.fill("Password", PASSWORD);
	await worker.tap("Create company");
	await expect(worker.page.getByRole("alert")).toBeInViewport();
});

test("a long quantity shows whole in the largest text", async ({ worker }) => {
	await worker.open();
	for (const button of ["Try the demo", "Settings"]) await worker.tap(button);
	await worker.tap(worker.page.getByRole("radio", { name: "Largest" }));
	await worker.tap("Back");
	await worker.sees("Blending line");
	for (const button of ["Production", /^MO-1002/, "Add"]) await worker.tap(button);
	for (const key of "1250.125") {
		await worker.keyIn(key);
		const figure = worker.page.getByLabel(/^Quantity: 1/);
		expect(await figure.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
	}
});

test("the theme and the text size outlast a reload, and signing out keeps the company", async ({
	worker,
	plant,
}) => {
	await worker.signIn(plant);
	await worker.tap("Settings");
	for (const name of ["Light", "Largest"])
		await worker.tap(worker.page.getByRole("radio", { name }));
	await worker.page.reload();
	await expect(worker.text("Change password")).toHaveCSS("font-size", "20px");
	await expect(worker.text("Change password")).toHaveCSS("color", "rgb(15, 23, 42)");
	await worker.tap("Sign out");
	await worker.sees("Test plant");
	await worker.sees("Or scan your badge");
});

test("a screen that fails gives way to the crash screen, which leads back to the hub", async ({
	newWorker,
	plant,
}) => {
	const worker = await newWorker({ expectedError: /Cannot (read|destructure)/ });
	const order = await plant.order();
	await worker.page.route("**/working-set*", async (route) => {
		const json = await (await route.fetch()).json();
		for (const row of json.changes.orders ?? []) row.status = "unheard-of";
		await route.fulfill({ json });
	});
	await worker.signIn(await plant.operator());
	await worker.scan(order.kanbanCode);
	await worker.sees("This screen stopped working");
	await worker.tap("Back to the start");
	await worker.sees("Production");
	await worker.page.unrouteAll({ behavior: "wait" });
});
