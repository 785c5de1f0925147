// Installs what is missing and, with --web, builds the web client. It needs only Node.
import { hasPackages, hasSqlite, install } from "./packages.js";

if (!hasPackages({ dev: true }) || !hasSqlite()) {
	console.error("Installing packages. Where SQLite has to be compiled, this takes a few minutes…");
	install("--foreground-scripts");
}
if (process.argv.includes("--web")) await import("./buildWeb.js");
