// Production orders as records, and the saving of what work does to them.
import { codeFor } from "../../rules/codes.js";
import { inEffect, isFinished, NO_PROGRESS } from "../../rules/production/order.js";
import {
	checkAboveZero,
	fromThousandths,
	toBaseQty,
	toThousandths,
} from "../../rules/quantities.js";
import { orderRefusals } from "../../rules/refusals/orders.js";
import { byId, groupBy, updateRows } from "../db/batches.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { draftRow, findRecords, requireInUse, saveRows } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { saveEntries, withAllEntries } from "./entries.js";
import { linesOfPlan } from "./orderLines.js";

const topicsOf = (order) => ["orders", `workCenter:${order.workCenterId}`];

/** The columns that work on the floor changes. */
const progressColumns = (order) => ({
	producedQty: toThousandths(order.producedQty),
	storedQty: toThousandths(order.storedQty),
	outputLocationId: order.outputLocationId,
	status: order.status,
	statusAt: order.statusAt,
	statusMoment: order.statusMoment && JSON.stringify(order.statusMoment),
	runMs: order.runMs,
	pausedMs: order.pausedMs,
	operatorId: order.operatorId,
	pauseReason: order.pauseReason,
	lot: order.lot,
	expiry: order.expiry,
	serials: JSON.stringify(order.serials),
});

const columnsOf = (order) => ({
	number: order.number,
	workCenterId: order.workCenterId,
	productId: order.productId,
	plannedQty: toThousandths(order.plannedQty),
	dueDate: order.dueDate ?? null,
	components: JSON.stringify(order.components),
	batchQty: order.batchQty && toThousandths(order.batchQty),
	movedRev: order.movedRev,
	...progressColumns(order),
});

/** A supervisor can book refused work on an order that is still released. */
async function hasBookedWork(write, order) {
	const [{ uses, outputs, scraps }] = await withAllEntries(write, [order]);
	return [uses, outputs, scraps].some((entries) => inEffect(entries).length > 0);
}

async function checkPlanChange(write, order, before) {
	const changed = (name) => JSON.stringify(order[name]) !== JSON.stringify(before[name]);
	if (order.archived && !isFinished(before)) throw orderRefusals.archiveUnfinished();
	// A finished order that has no location needs one before late output can be booked.
	const fixed = [
		"plannedQty",
		"components",
		"number",
		before.outputLocationId && "outputLocationId",
	];
	const field = fixed.find((name) => name && changed(name));
	if (field && isFinished(before)) throw orderRefusals.alreadyThere(before.status, { field });
	const hasBegun = before.status !== "released";
	if (changed("productId") && (hasBegun || (await hasBookedWork(write, before))))
		throw orderRefusals.planFixed("product", { field: "productId" });
	if (hasBegun && changed("workCenterId"))
		throw orderRefusals.planFixed("work center", { field: "workCenterId" });
}

async function toRow(write, order, before) {
	const { workCenterId, productId, outputLocationId = null } = order;
	if (before) await checkPlanChange(write, order, before);
	await requireInUse(write, workCenters, [workCenterId], [before?.workCenterId]);
	await requireInUse(write, locations, [outputLocationId], [before?.outputLocationId]);
	const found = await requireInUse(write, products, [productId], [before?.productId]);
	const product = found.get(productId);
	const plannedQty = checkAboveZero(toBaseQty(product, order.plannedQty));
	const lines = await linesOfPlan(write, product, { ...order, plannedQty }, before);
	// A device at the old work center has to hear that the order has left.
	const hasMoved = before && before.workCenterId !== workCenterId;
	return columnsOf({
		...NO_PROGRESS,
		statusAt: write.now,
		...order,
		...lines,
		plannedQty,
		outputLocationId,
		movedRev: hasMoved ? write.rev : (before?.movedRev ?? null),
	});
}

const LISTED_COLUMNS = [
	...["number", "workCenterId", "productId", "plannedQty", "producedQty", "dueDate"],
	...["outputLocationId", "status", "statusAt", "components", "batchQty", "storedQty"],
];

const listedFields = (row) => ({
	number: row.number,
	workCenterId: row.workCenterId,
	productId: row.productId,
	plannedQty: fromThousandths(row.plannedQty),
	producedQty: fromThousandths(row.producedQty),
	storedQty: fromThousandths(row.storedQty ?? 0),
	dueDate: row.dueDate,
	outputLocationId: row.outputLocationId,
	kanbanCode: codeFor("order", row.id),
	status: row.status,
	statusAt: row.statusAt,
	components: JSON.parse(row.components),
	batchQty: row.batchQty && fromThousandths(row.batchQty),
});

export const orders = {
	table: "orders",
	noun: "production order",
	keyField: "number",
	topics: topicsOf,
	listed: { columns: LISTED_COLUMNS, fromRow: listedFields },
	fromRow: (row) =>
		Object.assign(listedFields(row), {
			statusMoment: JSON.parse(row.statusMoment),
			movedRev: row.movedRev,
			runMs: row.runMs,
			pausedMs: row.pausedMs,
			operatorId: row.operatorId,
			pauseReason: row.pauseReason,
			lot: row.lot,
			expiry: row.expiry,
			serials: JSON.parse(row.serials),
			updatedAt: row.updatedAt,
		}),
	toRow,
	withDetails: withAllEntries,
};

/** The company's orders among `ids`, with their entries, by id. */
export async function findOrders(scope, ids) {
	const records = await findRecords(scope, orders, ids);
	return byId(await withAllEntries(scope, [...records.values()]));
}

function changedColumns([before, after]) {
	const was = progressColumns(before);
	return Object.entries(progressColumns(after)).filter(([name, value]) => value !== was[name]);
}

/** A decision has made these orders whole, so no supervisor's checks apply. */
async function addOrders(write, added) {
	const asDecided = { ...orders, toRow: (_write, order) => columnsOf(order) };
	const rows = [];
	for (const order of added) rows.push(await draftRow(write, asDecided, { ...order, version: 0 }));
	await saveRows(write, orders, rows);
}

/** Saves `[before, after]` pairs. Orders that change alike, as in a bulk start, share one update. */
export async function saveOrders(write, given) {
	const { db, rev, now } = write;
	const pairs = given.filter(([before]) => before);
	await addOrders(
		write,
		given.filter(([before]) => !before).map(([, order]) => order),
	);
	const changed = pairs.map((pair) => ({ id: pair[0].id, columns: changedColumns(pair) }));
	for (const alike of groupBy(changed, ({ columns }) => JSON.stringify(columns)).values()) {
		const changes = { rev, updatedAt: now, ...Object.fromEntries(alike[0].columns) };
		await updateRows(
			db,
			"orders",
			changes,
			alike.map(({ id }) => id),
		);
	}
	await saveEntries(write, pairs);
	for (const [, after] of pairs) for (const topic of topicsOf(after)) write.topics.add(topic);
}
