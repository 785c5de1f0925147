// Installs the last commit outside the checkout, in both ways, and uses it. This needs the registry.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { ROOT } from "../../scripts/stamps.js";
import { apiClient } from "../support/api.js";
import { startListener } from "../support/serveCommand.js";
import { scratchFolder } from "../support/storage.js";

const TOOLCHAIN = /^(@?expo|@?react|metro|@babel|eslint|@?playwright)/;

const run = promisify(execFile);
const npm = (cwd, ...args) => run("npm", args, { cwd, maxBuffer: Infinity });

async function checkWebClient(url) {
	async function download(file) {
		const response = await fetch(new URL(file, url));
		assert.equal(response.status, 200, file);
		return response.text();
	}
	const tags = [...(await download("/")).matchAll(/<script[^>]* src="([^"]+)"/g)];
	const scripts = await Promise.all(tags.map(([, file]) => download(file)));
	assert.ok(
		scripts.some((code) => code.includes("/auth/sign-in")),
		"The page does not load the app",
	);
}

async function installAndUse(t, source) {
	const folder = scratchFolder();
	writeFileSync(
		path.join(folder, "package.json"),
		JSON.stringify({ allowScripts: { "better-sqlite3": true } }),
	);
	await npm(folder, "install", "--no-audit", "--no-fund", source);
	const installed = readdirSync(path.join(folder, "node_modules"));
	assert.deepEqual(
		installed.filter((name) => TOOLCHAIN.test(name)),
		[],
	);

	const program = path.join(folder, "node_modules", ".bin", "warehouse-scanning");
	const data = ["--data", path.join(folder, "data")];
	const { url, stop } = await startListener([program, "serve", "--port", "0", ...data]);
	t.after(() => stop());
	await checkWebClient(url);
	const open = apiClient(url);
	const { token } = await open.post("/auth/sign-in", await open.post("/demo-requests"));
	assert.notDeepEqual(await apiClient(url, token).list("/production-orders"), []);
	const { stdout } = await npm(
		folder,
		"exec",
		"--no",
		"--",
		"warehouse-scanning",
		"verify",
		...data,
	);
	assert.match(stdout, /Every balance equals/);
}

describe("the installed package serves the API and the web client", { concurrency: true }, () => {
	test("from a tarball that a fresh clone packs", async (t) => {
		const clone = scratchFolder();
		await run("git", ["clone", ROOT, clone]);
		const [{ filename }] = Object.values(JSON.parse((await npm(clone, "pack", "--json")).stdout));
		await installAndUse(t, path.join(clone, filename));
	});

	test("from a git URL", (t) => installAndUse(t, `git+${pathToFileURL(path.resolve(ROOT))}`));
});
