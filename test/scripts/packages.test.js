// `npm start` and `npm test` install only when they must, since that can take minutes.
import assert from "node:assert/strict";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { hasPackages } from "../../scripts/packages.js";
import { scratchFolder } from "../support/storage.js";

const SERVER = { "node_modules/server": { version: "2.0.0" } };
const TOOL = { "node_modules/tool": { version: "1.0.0", dev: true } };
const FOR_MACS = { "node_modules/for-macs": { version: "1.0.0", optional: true } };

function checkoutWith(installed) {
	const root = scratchFolder();
	const list = (file, packages) =>
		writeFileSync(path.join(root, file), JSON.stringify({ packages }));
	mkdirSync(path.join(root, "node_modules"));
	list("package-lock.json", { "": { version: "0.1.0" }, ...SERVER, ...TOOL, ...FOR_MACS });
	if (installed) list("node_modules/.package-lock.json", installed);
	return root;
}

test("what a user's own npm ci installed is not installed again", () => {
	assert.equal(hasPackages({ dev: true }, checkoutWith({ ...SERVER, ...TOOL })), true);
});

test("a fresh clone and an outdated package need an install", () => {
	for (const installed of [null, { "node_modules/server": { version: "1.0.0" }, ...TOOL }]) {
		assert.equal(hasPackages({ dev: true }, checkoutWith(installed)), false);
	}
});

test("an install without the tools is enough to build, and not to test", () => {
	const root = checkoutWith(SERVER);
	assert.deepEqual(
		[false, true].map((dev) => hasPackages({ dev }, root)),
		[true, false],
	);
});
