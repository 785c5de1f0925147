// Exports the release bundles of the platforms given, or of both, and compiles them for Hermes.
import { exportBundle, PLATFORMS } from "../test/phone/bundle.js";
import { compileForHermes, hasHermesCompiler } from "./hermesCompile.js";

const asked = process.argv.slice(2);
for (const platform of asked.length > 0 ? asked : PLATFORMS) {
	const bundle = exportBundle(platform);
	console.log(bundle);
	if (hasHermesCompiler) console.log(compileForHermes(bundle));
	else console.warn(`Not compiled for Hermes: there is no compiler for Linux on ${process.arch}`);
}
