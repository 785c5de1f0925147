// The screens that every worker passes, on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";

layoutTest("sign-in, the hub, the queue and the settings", async ({ worker, plant, fits }) => {
	await worker.open();
	await fits("Type a code");
	await worker.signIn(plant);
	await fits("Settings");
	await worker.tap(/^Unsynced actions/);
	await fits("Sync now");
	await worker.tapEach("Back", "Settings");
	await fits("Sign out");
});
