// From a fresh install to the hub and the demo, and back to the hub after a crash.
import { expect, test } from "../../drivers/fixtures.js";
import { PASSWORD } from "../../support/plant.js";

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
	await worker.seesField("E-mail", member.email);
	for (const [password, message] of [
		["wrong", "Wrong e-mail or password"],
		[PASSWORD, "No access to this company"],
	]) {
		await worker.fill("Password", password);
		await worker.tap("Sign in");
		await worker.seesError(message);
	}
});

test("someone with no labels and no scanner finishes an order in the demo", async ({ worker }) => {
	await worker.open();
	await worker.enterAddress();
	await worker.tap("Try the demo");
	await worker.sees("Blending line");
	await worker.tapEach(
		"Production",
		/^MO-1003/,
		"Accept and start",
		/^Cane sugar/,
		/^Lot SU-0417/,
		/^Gross/,
	);
	await worker.keyIn(25);
	await worker.tapEach("Use weight", "Confirm");
	await worker.sees("25 of 25 kg");
	await worker.tapEach("Complete", "As planned: 100 kg", "Complete");
	await worker.sees("Completed");
	await worker.seesUnsynced(0);
	await worker.tap("Back to orders");
	await worker.sees("MO-1004");
	await worker.seesNo("MO-1003");
});

test(
	"a screen that fails gives way to the crash screen, which leads back to the hub",
	{ tag: "@phone" },
	async ({ newWorker, plant }) => {
		const order = await plant.order();
		const worker = await newWorker({ expectedError: /Cannot (read|destructure)/ });
		await worker.signIn(await plant.operator());
		await worker.sees("Line A");
		const { storage } = worker.device;
		await expect.poll(() => [...storage.values()].join()).toContain(order.id);
		await worker.goOffline();
		for (const [key, value] of storage)
			storage.set(key, value.replaceAll("released", "unheard-of"));
		await worker.restart();
		await worker.scan(order.kanbanCode);
		await worker.sees("This screen stopped working");
		await worker.tap("Back to the start");
		await worker.sees("Production");
	},
);
