// The figures of the morning meeting, and the orders behind each of them.
import * as z from "zod";
import { LIMITS } from "../../rules/limits.js";
import { daysLate } from "../../rules/production/lateness.js";
import { daysOf, periodSchema } from "../../rules/reports/period.js";
import { FIGURES, totalsOf, unitName } from "../../rules/reports/totals.js";
import * as field from "../../rules/schemas/fields.js";
import { fold, sameText, sortedBy } from "../../rules/text.js";
import { groupBy } from "../db/batches.js";
import { readRoute } from "../http/routes.js";
import { requireRecord } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { sharesOf } from "./shares.js";

const reportQuery = periodSchema.safeExtend({ workCenterId: field.id.optional() });

const ordersQuery = reportQuery.safeExtend({
	figure: z.enum(FIGURES),
	productId: field.id.optional(),
	unit: field.name.optional(),
	reason: z.string().max(LIMITS.note).optional().describe("Empty for pauses without a reason"),
});

const totalsBy = (shares, name, valueOf, keyOf = valueOf) =>
	[...groupBy(shares, keyOf).values()].map((own) => ({
		[name]: valueOf(own[0]),
		...totalsOf(own),
	}));

const byReason = (shares, figure) =>
	totalsBy(
		shares.filter((share) => share.figure === figure),
		"reason",
		({ reason }) => reason ?? "",
		({ reason }) => fold(reason),
	);

async function readReport(scope, { query }) {
	await requireRecord(scope, workCenters, query.workCenterId);
	const days = daysOf(query, scope.timeZone);
	const shares = await sharesOf(scope, days, query);
	const daily = groupBy(shares, ({ day }) => day);
	return {
		total: totalsOf(shares),
		days: days.map(({ day }) => ({ day, ...totalsOf(daily.get(day) ?? []) })),
		workCenters: totalsBy(shares, "workCenterId", ({ order }) => order.workCenterId),
		products: totalsBy(shares, "productId", ({ order }) => order.productId),
		scrapReasons: byReason(shares, "scrap"),
		pauseReasons: byReason(shares, "paused"),
	};
}

/** The higher, the sooner the meeting wants to hear of an order. */
const CONCERN = {
	output: ({ output: [{ plannedQty, madeQty }] }) =>
		plannedQty > 0 ? 1 - madeQty / plannedQty : 0,
	scrap: ({ scrap: [{ qty }], plannedQty }) => qty / plannedQty,
	paused: ({ pausedMs }) => pausedMs,
	yield: ({ yieldPct }) => -yieldPct,
	completed: (item) => item.daysLate ?? 0,
};

function orderItem(shares, timeZone) {
	const [{ order }] = shares;
	const { pauseReason, unit, ...fields } = order;
	return { ...fields, daysLate: daysLate(order, Date.now(), timeZone), ...totalsOf(shares) };
}

async function listOrders(scope, { query }) {
	const { figure, unit, reason } = query;
	const shares = (await sharesOf(scope, daysOf(query, scope.timeZone), query))
		.filter((share) => !unit || share.order.unit === unitName(unit))
		.filter((share) => reason === undefined || sameText(share.reason, reason));
	const byOrder = [...groupBy(shares, ({ order }) => order.id).values()];
	const items = sortedBy(byOrder, ([{ order }]) => order.number)
		.map((own) => orderItem(own, scope.timeZone))
		.sort((a, b) => CONCERN[figure](b) - CONCERN[figure](a));
	return { items: items.slice(0, LIMITS.pageSize), count: items.length };
}

export function productionReportRoutes(app) {
	readRoute(app, {
		path: "/reports/production",
		role: "supervisor",
		summary: "Total the plan, output, yield, scrap and paused time of some days",
		query: reportQuery,
		run: readReport,
	});
	readRoute(app, {
		path: "/reports/production/orders",
		role: "supervisor",
		summary: "List the orders behind one figure of that report, the worst first",
		query: ordersQuery,
		run: listOrders,
	});
}
