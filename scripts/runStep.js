// Runs one long step of an install or a build. It shows how long it has run, and its output on failure.
import { exec } from "node:child_process";
import { ROOT } from "./stamps.js";

const TELL_EVERY_S = 15;

/** Takes a fixed command line, and exits when that fails. Standard output is left to `npm pack`. */
export function runStep(label, commandLine, options) {
	let seconds = 0;
	console.error(`${label}…`);
	const timer = setInterval(
		() => console.error(`${label}… ${(seconds += TELL_EVERY_S)} s`),
		TELL_EVERY_S * 1000,
	);
	return new Promise((resolve) => {
		exec(commandLine, { cwd: ROOT, maxBuffer: Infinity, ...options }, (error, stdout, stderr) => {
			clearInterval(timer);
			if (!error) return resolve();
			console.error(`${stdout}${stderr}${label} failed.`);
			process.exit(1);
		});
	});
}
