// Containers and packages as records.
import { containerSchema } from "../../rules/schemas/records.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { containers } from "../stock/containers.js";

export const containerRoutes = (app) =>
	recordRoutes(app, containers, { path: "/containers", schema: containerSchema });
