// Compiles a bundle to Hermes bytecode as a release build does, with React Native's own compiler.
import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

const PROGRAMS = {
	darwin: "osx-bin/hermesc",
	linux: "linux64-bin/hermesc",
	win32: "win64-bin/hermesc.exe",
};

/** For Linux, React Native ships the compiler for x86-64 alone. */
export const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";

/** Gives the bytecode's path, and throws on code that the engine cannot run. */
export function compileForHermes(bundle) {
	const reactNative = createRequire(import.meta.url).resolve("react-native/package.json");
	const folder = path.dirname(createRequire(reactNative).resolve("hermes-compiler"));
	const compiler = path.join(folder, "hermesc", PROGRAMS[process.platform]);
	const bytecode = bundle.replace(/\.js$/, ".hbc");
	execFileSync(compiler, ["-emit-binary", "-O", "-w", "-out", bytecode, bundle], { stdio: "pipe" });
	return bytecode;
}
