// Builds the web client into client/dist, with compressed copies, unless it is up to date.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { hasPackages, install } from "./packages.js";
import { runStep } from "./runStep.js";
import { filesIn, hasStamp, ROOT, stampOf } from "./stamps.js";

const DIST = path.join(ROOT, "client", "dist");
const stampFile = path.join(DIST, ".built");
const stamp = stampOf(["client", "rules", "package-lock.json"]);

if (!hasStamp(stampFile, stamp)) {
	// `npm pack` comes here in a fresh clone too.
	if (!hasPackages({ dev: false })) await install();
	const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
	const cwd = path.join(ROOT, "client");
	await runStep("Building the web client", "npx expo export --platform web", { cwd, env });
	for (const file of filesIn(DIST, /^\./).filter((name) => /\.(js|wasm|ttf)$/.test(name))) {
		const bytes = readFileSync(file);
		writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
		writeFileSync(
			`${file}.br`,
			brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
		);
	}
	writeFileSync(stampFile, stamp);
}
