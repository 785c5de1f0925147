// What the server does by the clock: when it starts, and then at intervals.
import { purgeIdleTokens } from "./auth/tokens.js";
import { purgeExpiredDemos } from "./companies/purge.js";

const CHORES = [
	{ everyMs: 3_600_000, run: (app) => purgeExpiredDemos(app.db) },
	{ everyMs: 3_600_000, run: (app) => purgeIdleTokens(app.db) },
	{ everyMs: 30_000, run: (app) => app.hints.dropRevoked() },
];

export function keepHouse(app) {
	for (const { everyMs, run } of CHORES) {
		const attempt = () => run(app).catch((err) => app.log.error({ err }, "housekeeping failed"));
		let timer;
		app.addHook("onReady", async () => {
			timer = setInterval(attempt, everyMs).unref();
			await attempt();
		});
		app.addHook("preClose", async () => clearInterval(timer));
	}
}
