// Runs the node tests in the folders given. With --postgres they run on a throwaway cluster.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { startCluster } from "../test/support/postgres.js";

const RUNNER = [
	"--test",
	"--test-reporter=spec",
	"--test-timeout=600000",
	`--test-concurrency=${availableParallelism()}`,
];
// These need more than Node, so they run only when they are named.
const ON_REQUEST = ["postgres", "install"];

const { values, positionals } = parseArgs({
	options: { postgres: { type: "boolean" } },
	allowPositionals: true,
});

// Node 20's runner takes no globs, so the files are listed here.
const testsIn = (entry) =>
	entry.endsWith(".test.js")
		? [entry]
		: readdirSync(entry, { recursive: true })
				.filter((file) => file.endsWith(".test.js") && !ON_REQUEST.includes(path.dirname(file)))
				.map((file) => path.join(entry, file));
const files = (positionals.length > 0 ? positionals : ["rules", "test"]).flatMap(testsIn);

// Ctrl-C ends the tests, and leaves this process to stop the cluster.
process.on("SIGINT", () => {});
const cluster = values.postgres ? await startCluster() : null;
const run = spawnSync(process.execPath, [...RUNNER, ...files], {
	stdio: "inherit",
	env: { ...process.env, TEST_DATABASE_URL: cluster?.url },
});
cluster?.stop();
process.exit(run.status ?? 1);
