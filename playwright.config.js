// Each file in test/scenarios runs in Chromium and on the Android bundle, against the real server.
// The tag @ios adds the iOS bundle, and @phone leaves out the browser. e2e is for the browser alone.
import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/chromium.js";

const SCENARIOS = "test/scenarios/**/*.spec.js";
const BUILD_MS = 20 * 60_000;

const withBuild = (platform, tests) => [
	{
		name: `${platform} build`,
		testMatch: "test/drivers/build.setup.js",
		timeout: BUILD_MS,
		use: { platform },
	},
	{ name: platform, dependencies: [`${platform} build`], use: { platform }, ...tests },
];

export default defineConfig({
	timeout: 120_000,
	expect: { timeout: 15_000 },
	forbidOnly: Boolean(process.env.CI),
	workers: Math.max(2, availableParallelism() - 1),
	// A stalled machine can outlast a test's patience. The report names a test that needed its second try.
	retries: 1,
	fullyParallel: true,
	reporter: "list",
	use: {
		launchOptions,
		viewport: PHONE,
		locale: "en-GB",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
	projects: [
		...withBuild("android", { testMatch: SCENARIOS }),
		...withBuild("ios", { testMatch: SCENARIOS, grep: /@ios/ }),
		...withBuild("browser", { testMatch: [SCENARIOS, "e2e/*.spec.js"], grepInvert: /@phone/ }),
	],
});
