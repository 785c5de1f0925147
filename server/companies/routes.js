// The routes around companies: health, the company check, the one-time set-up, and upkeep.
import { generalRefusals } from "../../rules/refusals/general.js";
import { companySchema } from "../../rules/schemas/access.js";
import * as field from "../../rules/schemas/fields.js";
import { isoTime } from "../../rules/time.js";
import { blockedAmong } from "../auth/throttle.js";
import { openRoute, readRoute } from "../http/routes.js";
import { findCompany, hasRealCompany } from "./companies.js";
import { lastBackupAt } from "./dailyBackups.js";
import { purgeClosedDemos } from "./purge.js";
import { issueSetUpToken, setUpFirstCompany } from "./setUp.js";

export async function companyRoutes(app) {
	app.decorate("setUpToken", await issueSetUpToken(app.db));

	openRoute(app, {
		path: "/health",
		summary: "Answers when the database does, with the server's clock",
		async run() {
			const real = await hasRealCompany(app.db);
			return { status: "ok", now: isoTime(), demo: app.settings.demo || !real };
		},
	});

	openRoute(app, {
		path: "/companies/by-server-name/:name",
		summary: "Check that a company exists",
		async run({ params }) {
			const company = await findCompany(app.db, params.name);
			if (!company) throw generalRefusals.companyNotFound();
			return { id: company.id, name: company.name };
		},
	});

	openRoute(app, {
		method: "POST",
		path: "/set-up",
		summary: "Create the first company, with the token of the printed set-up link",
		body: companySchema.extend({ token: field.name }),
		async run({ body }, reply) {
			const company = await setUpFirstCompany(app.db, body);
			await purgeClosedDemos(app.db, app.settings);
			return reply.code(201).send(company);
		},
	});

	readRoute(app, {
		path: "/upkeep",
		role: "supervisor",
		summary: "The members who are blocked after wrong passwords, and the last daily backup",
		async run({ db, companyId }) {
			const members = db.selectFrom("members").select(["id", "name", "email", "passwordSetAt"]);
			const blocked = await blockedAmong(
				db,
				await members.where("companyId", "=", companyId).execute(),
			);
			const { backups } = app.settings;
			return {
				blocked: blocked.map(({ id, name }) => ({ id, name })),
				backups: backups && { lastAt: await lastBackupAt(backups) },
			};
		},
	});
}
