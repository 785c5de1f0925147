// Each browser test gets its own server, company and worker. Its books must balance at the end.
import { test as base, expect } from "@playwright/test";
import { findImbalances } from "../../server/stock/verify.js";
import { createPlant } from "../../test/support/plant.js";
import { startServer } from "../../test/support/server.js";
import { workerAt } from "./worker.js";

export { expect };
export { PHONE, TABLET } from "./chromium.js";

export const test = base.extend({
	async server({}, use) {
		const server = await startServer({ demo: true });
		await use(server);
		const imbalances = await findImbalances(server.db);
		await server.close();
		expect(imbalances).toEqual([]);
	},

	plant: async ({ server }, use) => use(await createPlant(server)),

	/** Opens one more device. An uncaught error on any of them fails the test. */
	async newWorker({ browser, server, viewport, locale }, use) {
		const [contexts, errors] = [[], []];
		await use(async (options) => {
			contexts.push(await browser.newContext({ viewport, locale, ...options }));
			const page = await contexts.at(-1).newPage();
			page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
			return workerAt(page, server);
		});
		for (const context of contexts) await context.close();
		expect(errors).toEqual([]);
	},

	worker: async ({ newWorker }, use) => use(await newWorker()),
});
