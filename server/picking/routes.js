// Picking orders as records.
import * as z from "zod";
import * as field from "../../rules/schemas/fields.js";
import { pickOrderSchema } from "../../rules/schemas/warehouse.js";
import { LOT_ORDERS } from "../../rules/stock/lotChoice.js";
import { statusFilter } from "../records/documents.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { pickOrders } from "./pickOrders.js";

export function pickingRoutes(app) {
	recordRoutes(app, pickOrders, {
		path: "/pick-orders",
		schema: pickOrderSchema,
		readRole: "picker",
		...statusFilter(["open", "in_progress", "done"], "done"),
		detailQuery: {
			rule: z.enum(Object.keys(LOT_ORDERS)).optional(),
			zone: field.text(200).optional(),
		},
	});
}
