// Turns away an app that is too old, before anything that it sends is booked or refused for good.
import { APP_LEVEL, APP_LEVEL_HEADER } from "../../rules/appLevel.js";
import { generalRefusals } from "../../rules/refusals/general.js";

/** A program that uses the API names no level. */
export function turnAwayOldApps(app) {
	app.addHook("onRequest", ({ headers }, _reply, done) =>
		done(Number(headers[APP_LEVEL_HEADER]) < APP_LEVEL ? generalRefusals.appTooOld() : undefined),
	);
}
