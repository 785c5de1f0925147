// Containers and packages.
import { containerSchema } from "../../rules/schemas/records.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { containers } from "./containers.js";

export function containerRoutes(app) {
	recordRoutes(app, containers, { path: "/containers", schema: containerSchema });
}
