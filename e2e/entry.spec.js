// From a fresh install to the hub.
import { expect, test } from "./support/fixtures.js";

test("an unknown server name is refused, and Sign-in is not shown", async ({ worker }) => {
	await worker.open();
	await worker.fill("Server name", "nobody-here");
	await worker.tap("Continue");
	await worker.seesError("Company not found");
	await expect(worker.button("Sign in")).toHaveCount(0);
});
