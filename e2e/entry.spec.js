// From a fresh install to the hub, the demo and the settings.
import { PASSWORD } from "../test/support/plant.js";
import { expect, test } from "./support/fixtures.js";

test("an unreachable server, a wrong password and an inactive membership each say so", async ({
	worker,
	plant,
	server,
}) => {
	const member = await plant.member("operator");
	await plant.patch(`/memberships/${member.userId}`, { active: false });
	await worker.open();
	server.setNetwork("cut");
	await worker.enterServer(member.serverName);
	await worker.seesError("The server cannot be reached");
	server.setNetwork(null);
	await worker.enterServer(` ${member.serverName.toUpperCase()} `);
	await worker.sees("Or scan your badge");
	await worker.scan(`US:${member.serverName};E:${member.email}`);
	await expect(worker.page.getByRole("textbox", { name: "E-mail" })).toHaveValue(member.email);
	for (const [password, message] of [
		["wrong", "Wrong e-mail or password"],
		[PASSWORD, "No access to this company"],
	]) {
		await worker.fill("Password", password);
		await worker.tap("Sign in");
		await worker.seesError(message);
	}
});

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

test("someone with no labels and no scanner finishes an order in the demo", async ({ worker }) => {
	await worker.open();
	await worker.tap("Try the demo");
	await worker.sees("Blending line");
	for (const button of [
		"Production",
		/^MO-1003/,
		"Accept and start",
		/^Cane sugar/,
		/^Lot SU-0417/,
		/^Gross/,
	])
		await worker.tap(button);
	await worker.keyIn(25);
	for (const button of ["Use weight", "Confirm"]) await worker.tap(button);
	await worker.sees("25 of 25 kg");
	for (const button of ["Complete", "As planned: 100 kg", "Complete"]) await worker.tap(button);
	await worker.sees("Completed");
	await worker.seesUnsynced(0);
	await worker.tap("Back to orders");
	await worker.sees("MO-1004");
	await worker.seesNo("MO-1003");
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
	worker,
	plant,
}) => {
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
