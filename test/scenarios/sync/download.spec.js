// A large plant's first download, and an app that the server no longer understands.
import { expect, test } from "../../drivers/fixtures.js";
import { importProducts } from "../../support/largePlant.js";
import { openRunningOrder } from "../production/steps.js";

test("a first download shows how far it is, and goes on after a cut and a restart", async ({
	worker,
	plant,
	server,
}) => {
	await importProducts(server, plant, 5000);
	const pages = [];
	const allowPages = (count, then) =>
		server.setNetwork(({ url }) => {
			if (!url.startsWith("/working-set/pages")) return null;
			return pages.length === count ? then : void pages.push(url);
		});
	allowPages(2, "cut");
	await worker.enterPassword(plant);
	await worker.sees("Download paused: 40%");

	await worker.restart();
	await worker.sees("Download paused: 40%");
	allowPages(3, "hang");
	await worker.sees("Downloading the plant's data: 80%");
	await worker.scan("BULK-4999");
	await worker.seesError("The plant's data is still downloading");

	allowPages(Infinity);
	await worker.restart();
	await worker.seesControl("Settings");
	await worker.seesNo(/^Download/);
	await worker.scan("BULK-4999");
	await worker.sees(/Part 4999/);
	expect(pages).toEqual([...new Set(pages)]);
});

test("an app that is too old asks for an update, and keeps its queue for it", async ({
	worker,
	plant,
	server,
}) => {
	const order = await openRunningOrder({ worker, plant });
	server.setNetwork("oldApp");
	await worker.tap("As planned");
	await worker.sees("Update the app");
	await worker.restart();
	await worker.sees("Update the app");
	await worker.tap(/^Unsynced actions: 1/);
	await worker.sees("Waiting");
	expect((await plant.get(order.path)).producedQty).toBe(0);

	server.setNetwork(null);
	await worker.tap("Sync now");
	await worker.sees("All your work is sent");
	await worker.seesNo("Update the app");
	expect((await plant.get(order.path)).producedQty).toBe(10);
});
