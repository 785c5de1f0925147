// The phone rig notices what it promises to notice.
import { execFile } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { promisify } from "node:util";
import { expect, test } from "../drivers/fixtures.js";
import { bootPhone } from "../phone/boot.js";
import { exportBundle } from "../phone/bundle.js";

/** A copy of the bundle that also runs `fault` as it starts. */
function bundleWith(platform, fault) {
	const bundle = exportBundle(platform);
	const copy = test.info().outputPath("faulty.js");
	writeFileSync(copy, `${readFileSync(bundle)}\nsetTimeout(() => { ${fault} });`);
	writeFileSync(`${copy}.map`, readFileSync(`${bundle}.map`));
	return copy;
}

test.describe("the rig fails", { tag: "@phone" }, () => {
	test("on an uncaught error", async ({ platform }) => {
		await expect(bootPhone(bundleWith(platform, 'throw Error("planted")'))).rejects.toThrow(
			"planted",
		);
	});

	test("on console.error", async ({ platform }) => {
		await expect(bootPhone(bundleWith(platform, 'console.error("planted")'))).rejects.toThrow(
			"planted",
		);
	});

	test("on an unhandled rejection", async ({ platform }) => {
		const bundle = bundleWith(platform, 'Promise.reject(Error("planted"))');
		const script = `import { bootPhone } from "${new URL("../phone/boot.js", import.meta.url)}";
			(await bootPhone(process.argv[1])).stop();`;
		const run = promisify(execFile)(process.execPath, [
			"--input-type=module",
			"-e",
			script,
			bundle,
		]);
		await expect(run).rejects.toThrow("Error: planted");
	});
});
