// The production acceptance checks in Chromium, with scans as real key events.
import { ACCEPTANCE } from "../test/support/acceptance.js";
import { test } from "./support/fixtures.js";

for (const [name, check] of Object.entries(ACCEPTANCE)) {
	test(name, ({ worker, plant }) => check({ worker, plant }));
}
