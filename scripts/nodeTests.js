// Runs the node tests. Node 20's runner takes no globs, so the files are listed here.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

const folders = process.argv.length > 2 ? process.argv.slice(2) : ["rules", "test"];
const files = folders.flatMap((folder) =>
	readdirSync(folder, { recursive: true })
		.filter((file) => file.endsWith(".test.js"))
		.map((file) => path.join(folder, file)),
);
const run = spawnSync(process.execPath, ["--test", "--test-reporter=spec", ...files], {
	stdio: "inherit",
});
process.exit(run.status ?? 1);
