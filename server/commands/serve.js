// The `serve` command.
import { buildApp } from "../app.js";
import { hasRealCompany } from "../companies/companies.js";
import { openDatabase } from "../db/open.js";

export async function serve({ port, host, demo, ...database }) {
	const db = await openDatabase(database);
	const app = await buildApp({ db, demo, logger: { level: "warn" } });
	app.addHook("onClose", () => db.destroy());
	const address = await app.listen({ port, host });
	console.log(`Warehouse Scanning is at ${address}`);
	if (!(await hasRealCompany(db))) {
		console.log(`Set up your company, once: ${address}/app/set-up?token=${app.setUpToken}`);
	}
	for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
}
