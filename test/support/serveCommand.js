// The real `serve` command in a process of its own.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const CLI = fileURLToPath(new URL("../../server/cli.js", import.meta.url));

/** Runs Node with `args`, and gives `{url, child, output(), stop(signal)}` once it prints a URL. */
export async function startListener(args, env) {
	const child = spawn(process.execPath, args, { env: { ...process.env, ...env } });
	const exit = once(child, "exit");
	let output = "";
	const url = await new Promise((resolve, reject) => {
		child.stderr.on("data", (text) => (output += text));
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
	return { url, child, output: () => output, stop };
}

export const startServe = (args, env) => startListener([CLI, "serve", "--port", "0", ...args], env);
