// Signing in and out, and changing one's password.
import { passwordChangeSchema, signInSchema } from "../../rules/schemas/access.js";
import { openRoute, readRoute, writeRoute } from "../http/routes.js";
import { changePassword, prepareChange } from "./changePassword.js";
import { signIn } from "./signIn.js";
import { bearerToken, revokeToken } from "../auth/tokens.js";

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

	writeRoute(app, {
		path: "/auth/password",
		summary: "Change one's own password, and revoke one's other tokens",
		body: passwordChangeSchema.shape,
		prepare: (request) => prepareChange(app.db, request),
		run: changePassword,
	});
}
