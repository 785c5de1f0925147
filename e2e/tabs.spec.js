// Two tabs of one browser share their storage.
import { expect, test } from "./support/fixtures.js";
import { workerAt } from "./support/worker.js";

test("a tab whose token has ended follows the next user, and does not sign them out", async ({
	worker,
	server,
	plant,
}) => {
	const first = await plant.member("picker");
	const next = await plant.member("counter");
	await worker.signIn(first);
	const otherTab = workerAt(await worker.page.context().newPage(), server);
	await otherTab.open();
	await otherTab.tapEach("Settings", "Sign out");
	await otherTab.signIn(next);

	await worker.seesControl("Inventory");
	await worker.restart();
	await worker.seesControl("Inventory");
	const saved = await worker.page.evaluate(() => JSON.parse(localStorage.getItem("account")));
	expect(saved.state.session.user.id).toBe(next.userId);
});
