// The screens carry on from the device storage of every release.
import { allReleases, keptStorage, serveRelease } from "../test/support/releases.js";
import { expect, test } from "./support/fixtures.js";

for (const release of allReleases()) {
	const onRelease = test.extend({
		async server({}, use) {
			const server = await serveRelease(release);
			await use(server);
			await server.close();
		},
	});

	onRelease(
		`a device of ${release} keeps its user, settings and failed work`,
		async ({ newWorker, server }) => {
			const localStorage = [...keptStorage(release, server.url)].map(([name, value]) => ({
				name,
				value,
			}));
			const worker = await newWorker({
				storageState: { origins: [{ origin: server.url, localStorage }] },
			});
			await worker.open("picking");
			await worker.sees("As listed · Dry goods · FIFO");
			await worker.tap(/^Unsynced actions: 3\b/);
			await worker.sees("Stock changed. Cane sugar, lot SU-0460: 5 kg here, 10 kg needed");

			await worker.open();
			await worker.tap("Production");
			const cards = worker.page.getByText(/^MO-100\d$/).filter({ visible: true });
			await expect(cards).toHaveText(["MO-1004", "MO-1002"]);
		},
	);
}
