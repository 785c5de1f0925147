// The linter and the compiler keep out of the app what would crash only on a phone.
import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { test } from "node:test";
import { ESLint } from "eslint";
import { compileForHermes, hasHermesCompiler } from "../../scripts/hermesCompile.js";
import { HERMES_VERSION } from "../../scripts/hermesLint.js";
import { ROOT } from "../../scripts/stamps.js";
import { scratchFolder } from "../support/storage.js";

const eslint = new ESLint({ cwd: ROOT });

async function isRefused(filePath, expression) {
	const [{ messages }] = await eslint.lintText(`export default (rows) => ${expression};`, {
		filePath,
	});
	return messages.some(({ message }) => message.includes("Hermes"));
}

test("what Hermes lacks is refused in the app and the rules, and allowed on the server", async () => {
	for (const expression of [
		"rows.toSorted()",
		"Object.groupBy(rows, String)",
		"Array.fromAsync(rows)",
		"rows.values().map(String)",
		"rows.matchAll(/a/g).toArray()",
		"Iterator.from(rows)",
		"new Intl.PluralRules().select(rows)",
	]) {
		assert.ok(await isRefused("client/services/example.js", expression), expression);
		assert.ok(await isRefused("rules/example.js", expression), expression);
		assert.ok(!(await isRefused("server/example.js", expression)), expression);
	}
});

test("what Hermes has is allowed", async () => {
	for (const expression of ["Object.values(rows).map(String)", "[...rows.keys()].toReversed()"]) {
		assert.ok(!(await isRefused("rules/example.js", expression)), expression);
	}
});

test("the lists are for the Hermes that React Native ships", () => {
	const { dependencies } = createRequire(import.meta.url)("react-native/package.json");
	assert.equal(dependencies["hermes-compiler"], HERMES_VERSION, "Review scripts/hermesLint.js");
});

const skip = !hasHermesCompiler && "React Native has no compiler for this processor";

test("the compiler refuses syntax that Node runs and Hermes does not", { skip }, () => {
	const bundle = path.join(scratchFolder(), "bundle.js");
	writeFileSync(bundle, "with (Math) print(PI);");
	assert.throws(() => compileForHermes(bundle), /error: .*with/);
});
