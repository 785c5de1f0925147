// Production orders and the work on them.
import { ORDER_STATUSES } from "../../rules/production/order.js";
import * as field from "../../rules/schemas/fields.js";
import { productionOrderSchema } from "../../rules/schemas/records.js";
import { whereEqual } from "../http/pages.js";
import { statusFilter } from "../records/documents.js";
import { recordRoutes } from "../records/recordRoutes.js";
import { rowsOf } from "../records/store.js";
import { componentRoutes } from "./components.js";
import { lotTraceRoutes } from "./lotTrace.js";
import { orders } from "./orders.js";
import { outputRoutes } from "./output.js";
import { registrationRoutes } from "./registrations.js";
import { stepRoutes } from "./steps.js";

const byStatus = statusFilter(ORDER_STATUSES);

/** Open orders are set apart first. SQLite would walk years of completed ones to avoid a sort. */
function rowsWithStatus(scope, kind, { status }) {
	const rows = byStatus.filter(rowsOf(scope, kind), { status });
	if (!status || status.includes("completed")) return rows;
	const apart = (name) => name("few").materialized();
	return scope.db
		.with(apart, () => rows)
		.selectFrom("few")
		.selectAll();
}

export function productionRoutes(app) {
	recordRoutes(app, orders, {
		path: "/production-orders",
		schema: productionOrderSchema,
		readRole: "operator",
		filters: { workCenterId: field.id.optional(), ...byStatus.filters },
		source: rowsWithStatus,
		filter: (query, { workCenterId }) => whereEqual(query, { workCenterId }),
	});
	registrationRoutes(app);
	stepRoutes(app);
	componentRoutes(app);
	outputRoutes(app);
	lotTraceRoutes(app);
}
