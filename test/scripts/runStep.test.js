// A first `npm start` shows progress, and a compiler's output only when that explains a failure.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";

const SCRIPT = new URL("../../scripts/runStep.js", import.meta.url).href;

function step(commandLine) {
	const code = `const { runStep } = await import("${SCRIPT}"); await runStep("Compiling", "${commandLine}");`;
	const { status, stdout, stderr } = spawnSync(process.execPath, [
		"--input-type=module",
		"-e",
		code,
	]);
	return [status, `${stdout}${stderr}`];
}

test("a step shows its name, and keeps its output to itself", () => {
	assert.deepEqual(step("echo warning"), [0, "Compiling…\n"]);
});

test("a step that fails shows its output", () => {
	assert.deepEqual(step("echo no compiler&& exit 2"), [
		1,
		"Compiling…\nno compiler\nCompiling failed.\n",
	]);
});
