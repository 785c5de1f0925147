// Exports the release bundles of the platforms given, or of both, and prints their paths.
import { exportBundle, PLATFORMS } from "../test/phone/bundle.js";

const asked = process.argv.slice(2);
for (const platform of asked.length > 0 ? asked : PLATFORMS) console.log(exportBundle(platform));
