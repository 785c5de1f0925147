// What a supervisor looks up about past work.
import { pageQuery } from "../http/pages.js";
import { readRoute } from "../http/routes.js";
import { movementRoutes } from "./movements.js";
import { listRefusedActions } from "./refusedActions.js";

export function reportRoutes(app) {
	movementRoutes(app);
	readRoute(app, {
		path: "/refused-actions",
		role: "supervisor",
		summary: "List work on the floor that was refused, newest first. `q` searches the reasons",
		query: pageQuery(),
		run: listRefusedActions,
	});
}
