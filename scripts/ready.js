// Installs what is missing and, with --web, builds the web client. It needs only Node.
import { hasPackages, hasSqlite, install, installSqlite } from "./packages.js";

const isFresh = !hasPackages({ dev: true });
if (isFresh) await install();
// Compiling SQLite takes minutes on one core, so the web client is built meanwhile.
await Promise.all([
	hasSqlite() || installSqlite(),
	(isFresh || process.argv.includes("--web")) && import("./buildWeb.js"),
]);
