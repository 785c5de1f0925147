// The release JavaScript of the phone app, exported again only when its sources have changed.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { ROOT, stampOf } from "../../scripts/stamps.js";

export const PLATFORMS = ["android", "ios"];

const CLIENT = path.join(ROOT, "client");
const EXPORTS = path.join(CLIENT, "dist-native");

function runExport(platform, folder) {
	const options = ["--platform", platform, "--no-bytecode", "--source-maps"];
	execFileSync("npx", ["--no", "--", "expo", "export", ...options, "--output-dir", folder], {
		cwd: CLIENT,
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		stdio: "pipe",
		encoding: "utf8",
	});
}

function removeOlderExports(platform, current) {
	for (const name of fs.readdirSync(EXPORTS)) {
		const folder = path.join(EXPORTS, name);
		if (name.startsWith(`${platform}-`) && folder !== current) {
			fs.rmSync(folder, { recursive: true, force: true });
		}
	}
}

/** The folder appears whole or not at all, since two test files may ask for it at once. */
function exportInto(platform, folder) {
	fs.mkdirSync(EXPORTS, { recursive: true });
	const unfinished = fs.mkdtempSync(path.join(EXPORTS, "unfinished-"));
	try {
		runExport(platform, unfinished);
		if (!fs.existsSync(folder)) fs.renameSync(unfinished, folder);
		removeOlderExports(platform, folder);
	} finally {
		fs.rmSync(unfinished, { recursive: true, force: true });
	}
}

/** Gives the path of the platform's bundle. Its source map lies beside it, with `.map` added. */
export function exportBundle(platform) {
	if (!PLATFORMS.includes(platform)) throw new Error(`${platform} is neither android nor ios`);
	const stamp = stampOf(["client", "rules", "package-lock.json"]).slice(0, 16);
	const folder = path.join(EXPORTS, `${platform}-${stamp}`);
	if (!fs.existsSync(folder)) exportInto(platform, folder);
	const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, "metadata.json")));
	return path.join(folder, fileMetadata[platform].bundle);
}
