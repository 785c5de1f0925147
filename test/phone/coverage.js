// Which parts of a bundle have run, from V8's own counters, so that the app needs no test hook.
import fs from "node:fs";
import { Session } from "node:inspector/promises";
import path from "node:path";
import { ROOT } from "../../scripts/stamps.js";

/** Playwright empties test-results at the start of each run. */
const RECORDS = path.join(ROOT, "test-results", "coverage");

/** Call it before the bundle's first boot. Gives a function that saves what has run since. */
export async function recordCoverage(bundle) {
	const session = new Session();
	session.connect();
	await session.post("Profiler.enable");
	await session.post("Profiler.startPreciseCoverage", { callCount: true, detailed: true });
	return async function save() {
		const { result } = await session.post("Profiler.takePreciseCoverage");
		session.disconnect();
		const functions =
			result.find(({ url }) => url.endsWith(path.basename(bundle)))?.functions ?? [];
		const ranges = functions.flatMap((each) => each.ranges);
		fs.mkdirSync(RECORDS, { recursive: true });
		fs.writeFileSync(path.join(RECORDS, `${process.pid}.json`), JSON.stringify({ bundle, ranges }));
	};
}

const lengthOf = ({ startOffset, endOffset }) => endOffset - startOffset;

/** Ranges nest, and the innermost one says how often a place has run. */
function hasRunIn(ranges, offset) {
	const around = ranges.filter((range) => range.startOffset <= offset && offset < range.endOffset);
	return around.sort((a, b) => lengthOf(a) - lengthOf(b))[0]?.count > 0;
}

/** Gives `hasRun({line, column})` for places in the bundle, over the last run of scenarios. */
export function lastCoverage(bundle) {
	const records = (fs.existsSync(RECORDS) ? fs.readdirSync(RECORDS) : [])
		.map((name) => JSON.parse(fs.readFileSync(path.join(RECORDS, name))))
		.filter((record) => record.bundle === bundle);
	if (records.length === 0) throw new Error("No scenario has run on the current Android bundle");
	const lineStarts = [0];
	for (const { index } of fs.readFileSync(bundle, "utf8").matchAll(/\n/g))
		lineStarts.push(index + 1);
	return ({ line, column }) =>
		records.some(({ ranges }) => hasRunIn(ranges, lineStarts[line - 1] + column));
}
