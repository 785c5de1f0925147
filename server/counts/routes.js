// Inventory counts.
import { countSchema } from "../../rules/schemas/counts.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { counts } from "./counts.js";

export function countRoutes(app) {
	recordRoutes(app, counts, { path: "/counts", schema: countSchema, readRole: "counter" });
}
