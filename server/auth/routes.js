// Signing in and out.
import { signInSchema } from "../../rules/schemas/access.js";
import { openRoute, readRoute } from "../http/routes.js";
import { signIn } from "./signIn.js";
import { bearerToken, revokeToken } from "./tokens.js";

export function authRoutes(app) {
	openRoute(app, {
		method: "POST",
		path: "/auth/sign-in",
		summary: "Sign in to a company",
		body: signInSchema,
		run: ({ body }) => signIn(app.db, body),
	});

	readRoute(app, {
		method: "POST",
		path: "/auth/sign-out",
		summary: "Revoke this token",
		async run({ db }, request) {
			await revokeToken(db, bearerToken(request));
			return {};
		},
	});
}
