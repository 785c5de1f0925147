// Builds what a project's tests run, once and before any of them, unless it is up to date.
import { execFileSync } from "node:child_process";
import { launchOptions } from "../../e2e/support/chromium.js";
import { ROOT } from "../../scripts/stamps.js";
import { exportBundle } from "../phone/bundle.js";
import { test } from "./fixtures.js";

test("the app builds", ({ platform }) => {
	if (platform !== "browser") return void exportBundle(platform);
	if (!launchOptions.executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH");
	execFileSync(process.execPath, ["scripts/buildWeb.js"], { cwd: ROOT, stdio: "pipe" });
});
