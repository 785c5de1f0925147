// The open routes around companies: health, the company check, and the one-time set-up.
import { generalRefusals } from "../../rules/refusals/general.js";
import { companySchema } from "../../rules/schemas/access.js";
import * as field from "../../rules/schemas/fields.js";
import { isoTime } from "../../rules/time.js";
import { hashToken, randomToken } from "../auth/tokens.js";
import { openRoute } from "../http/routes.js";
import { createCompany, findCompany, hasRealCompany } from "./companies.js";

export function companyRoutes(app) {
	app.decorate("setUpToken", randomToken());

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
			if (hashToken(body.token) !== hashToken(app.setUpToken)) throw generalRefusals.setUpClosed();
			const { company } = await createCompany(app.db, body, {
				async check(db) {
					if (await hasRealCompany(db)) throw generalRefusals.setUpClosed();
				},
			});
			return reply.code(201).send(company);
		},
	});
}
