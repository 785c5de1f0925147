// What the server does by the clock: when it starts, and then at intervals.
import { purgeIdleTokens } from "./auth/tokens.js";
import { backUpToday } from "./companies/dailyBackups.js";
import { purgeClosedDemos } from "./companies/purge.js";

const backUp = ({ settings: { backups } }, signal) => backups && backUpToday(backups, signal);

const CHORES = [
	{ everyMs: 60_000, run: (app) => purgeClosedDemos(app.db, app.settings) },
	{ everyMs: 3_600_000, run: (app) => purgeIdleTokens(app.db) },
	{ everyMs: 30_000, run: (app) => app.hints.dropRevoked() },
	// Not at the start, when every device wants to catch up.
	{ everyMs: 600_000, firstAfterMs: 20_000, run: backUp },
];

export function keepHouse(app) {
	const closing = new AbortController();
	const { signal } = closing;
	app.addHook("preClose", async () => closing.abort());

	async function doChore(chore) {
		if (signal.aborted) return;
		try {
			await chore.run(app, signal);
		} catch (err) {
			if (!signal.aborted) app.log.error({ err }, "housekeeping failed");
		}
		setTimeout(doChore, chore.everyMs, chore).unref();
	}

	app.addHook("onReady", async () => {
		for (const chore of CHORES) {
			if (chore.firstAfterMs) setTimeout(doChore, chore.firstAfterMs, chore).unref();
			else await doChore(chore);
		}
	});
}
