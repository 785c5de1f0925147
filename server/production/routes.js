// Production orders and the work on them.
import { ORDER_STATUSES } from "../../rules/production/order.js";
import * as field from "../../rules/schemas/fields.js";
import { productionOrderSchema } from "../../rules/schemas/records.js";
import { whereEqual } from "../http/pages.js";
import { statusFilter } from "../records/documents.js";
import { recordRoutes } from "../records/recordRoutes.js";

import { orders } from "./orders.js";
import { ORDER_SORTS } from "./orderSorts.js";

const byStatus = statusFilter(ORDER_STATUSES, "completed");

export function productionRoutes(app) {
	recordRoutes(app, orders, {
		path: "/production-orders",
		schema: productionOrderSchema,
		readRole: "operator",
		filters: { workCenterId: field.id.optional(), ...byStatus.filters },
		source: byStatus.source,
		sorts: ORDER_SORTS,
		filter: (query, { workCenterId }) => whereEqual(query, { workCenterId }),
	});
}
