// Each scenario gets its own server, company and worker. Its books must balance at the end.
import { test as base, expect } from "@playwright/test";
import { workerAt } from "../../e2e/support/worker.js";
import { findImbalances } from "../../server/stock/verify.js";
import { newDevice } from "../phone/boot.js";
import { exportBundle } from "../phone/bundle.js";
import { recordCoverage } from "../phone/coverage.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { phoneDriver } from "./phone.js";
import { workerWith } from "./worker.js";

export { expect };
export { PHONE, TABLET } from "../../e2e/support/chromium.js";

async function browserWorker(chromium, server, { expectedError, ...options }) {
	const context = await chromium.newContext(options);
	const page = await context.newPage();
	const errors = [];
	page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
	// Chromium's own lines, such as one about a failed request, have no arguments.
	page.on("console", (line) => {
		if (line.type() === "error" && line.args().length > 0) errors.push(line.text());
	});
	async function close() {
		await context.close();
		expect(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
	}
	return { worker: workerAt(page, server), close };
}

function phoneWorker(bundle, server, { viewport, ...features }) {
	const device = newDevice({ screen: viewport, ...features });
	const driver = phoneDriver(bundle, device, server);
	const worker = Object.assign(workerWith(driver), { device });
	Object.defineProperty(worker, "phone", { get: driver.phone });
	return { worker, close: driver.close };
}

export const test = base.extend({
	/** "browser", "android" or "ios", as the project says. */
	platform: ["browser", { option: true, scope: "worker" }],

	/** Gives `(server, options) => {worker, close}`. A phone's tests need no Chromium. */
	openDevice: [
		async ({ platform, playwright }, use) => {
			if (platform !== "browser") {
				const bundle = exportBundle(platform);
				const saveCoverage = platform === "android" ? await recordCoverage(bundle) : null;
				await use((server, options) => phoneWorker(bundle, server, { platform, ...options }));
				return saveCoverage?.();
			}
			const chromium = await playwright.chromium.launch();
			await use((server, options) => browserWorker(chromium, server, options));
			await chromium.close();
		},
		{ scope: "worker" },
	],

	async server({}, use) {
		const server = await startServer({ demo: true });
		await use(server);
		const imbalances = await findImbalances(server.db);
		await server.close();
		expect(imbalances).toEqual([]);
	},

	plant: async ({ server }, use) => use(await createPlant(server)),

	/**
	 * Opens one more device, whose options may have a `viewport`. An uncaught error, an unhandled
	 * rejection or a console.error on it fails the test, unless it fits the RegExp `expectedError`.
	 */
	async newWorker({ openDevice, server, viewport }, use) {
		const devices = [];
		await use(async (options) => {
			const device = await openDevice(server, { viewport, ...options });
			devices.push(device);
			return device.worker;
		});
		await Promise.all(devices.map(({ close }) => close()));
	},

	worker: async ({ newWorker }, use) => use(await newWorker()),
});
