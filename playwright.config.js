// Browser tests run in the system's Chromium, against the built client and the real server.
import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/chromium.js";

export default defineConfig({
	testDir: "e2e",
	timeout: 120_000,
	expect: { timeout: 15_000 },
	forbidOnly: Boolean(process.env.CI),
	workers: 2,
	reporter: "list",
	use: {
		launchOptions,
		viewport: PHONE,
		locale: "en-GB",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
