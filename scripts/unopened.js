// Fails on each screen and dialog that the last run of scenarios did not open on the Android bundle.
// Words narrow it to the files whose path holds one: node scripts/unopened.js counting Count
import { allGeneratedPositionsFor, LEAST_UPPER_BOUND } from "@jridgewell/trace-mapping";
import { exportBundle } from "../test/phone/bundle.js";
import { lastCoverage } from "../test/phone/coverage.js";
import { openingsInSource } from "../test/phone/openings.js";
import { sourceMapOf } from "../test/phone/sourceMap.js";

// Only the link that the server prints leads here, and a link opens in a browser.
const BROWSER_ONLY = ["client/components/screens/SetUpScreen.jsx"];

const words = process.argv.slice(2);
const isAskedFor = (file) => words.length === 0 || words.some((word) => file.includes(word));

const bundle = exportBundle("android");
const hasRun = lastCoverage(bundle);
const map = sourceMapOf(bundle);

function wasOpened({ file, line, column }) {
	const place = { source: `/${file}`, line, column, bias: LEAST_UPPER_BOUND };
	return allGeneratedPositionsFor(map, place).some(hasRun);
}

const openings = openingsInSource().filter(
	({ file }) => isAskedFor(file) && !BROWSER_ONLY.includes(file),
);
const unopened = openings.filter((opening) => !wasOpened(opening));
for (const { file, line, name } of unopened)
	console.error(`Never opened: <${name}> ${file}:${line}`);
console.log(
	`${openings.length - unopened.length} of ${openings.length} screens and dialogs opened`,
);
if (unopened.length > 0) {
	console.error("Open each in a scenario, such as the screens.spec.js of its feature.");
}
if (unopened.length > 0 || openings.length === 0) process.exitCode = 1;
