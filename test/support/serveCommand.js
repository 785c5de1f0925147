// The real command line, in a process of its own.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const CLI = fileURLToPath(new URL("../../server/cli.js", import.meta.url));

/**
 * Runs Node with `args`, and gives `{url, child, output(), log(), stop(signal)}` once it prints a
 * URL. `output()` is all that it wrote, and `log()` what went to standard error.
 */
export async function startListener(args, env) {
	const child = spawn(process.execPath, args, { env: { ...process.env, ...env } });
	const exit = once(child, "close");
	let output = "";
	let log = "";
	const url = await new Promise((resolve, reject) => {
		child.stderr.on("data", (text) => {
			output += text;
			log += text;
		});
		child.stdout.on("data", (text) => {
			output += text;
			const [address] = /https?:\/\/127\.0\.0\.1:\d+(?=\s)/.exec(text) ?? [];
			if (address) resolve(address);
		});
		exit.then(() => reject(new Error(`The server ended: ${output}`)));
	});
	function stop(signal = "SIGTERM") {
		child.kill(signal);
		return exit;
	}
	return { url, child, output: () => output, log: () => log, stop };
}

export const startServe = (args, env) => startListener([CLI, "serve", "--port", "0", ...args], env);

/** Runs a command to its end, with `input` on standard input. Gives `{code, output}`. */
export const runCommand = (args, { input, env } = {}) =>
	new Promise((resolve) => {
		const options = { env: { ...process.env, ...env }, timeout: 60_000 };
		const child = execFile(process.execPath, [CLI, ...args], options, (_error, stdout, stderr) =>
			resolve({ code: child.exitCode, output: stdout + stderr }),
		);
		child.stdin.end(input);
	});
