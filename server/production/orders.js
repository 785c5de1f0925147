// Production orders as records, and the saving of what work does to them.
import { codeFor } from "../../rules/codes.js";
import { componentsFor, ENTRY_LISTS, isFinished } from "../../rules/production/order.js";
import {
	checkAboveZero,
	fromThousandths,
	roundQty,
	toThousandths,
} from "../../rules/quantities.js";
import { orderRefusals } from "../../rules/refusals/orders.js";
import { byId, groupBy, selectIn, updateIn, upsertAll } from "../db/batches.js";
import { locations } from "../records/locations.js";
import { checkComponents, products } from "../records/products.js";
import { findRecords, readRecord, requireInUse } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";

const topicsOf = (order) => ["orders", `workCenter:${order.workCenterId}`];

/** The columns that work on the floor changes. */
const progressColumns = (order) => ({
	producedQty: toThousandths(order.producedQty),
	outputLocationId: order.outputLocationId,
	status: order.status,
	statusAt: order.statusAt,
	runMs: order.runMs,
	pausedMs: order.pausedMs,
	operatorId: order.operatorId,
	pauseReason: order.pauseReason,
	lot: order.lot,
	expiry: order.expiry,
	serials: JSON.stringify(order.serials),
});

const NO_PROGRESS = {
	producedQty: 0,
	status: "released",
	runMs: 0,
	pausedMs: 0,
	operatorId: null,
	pauseReason: null,
	lot: null,
	expiry: null,
	serials: [],
};

function checkPlanChange(order, before) {
	const changed = (name) => JSON.stringify(order[name]) !== JSON.stringify(before[name]);
	if (order.archived && !isFinished(before)) throw orderRefusals.archiveUnfinished();
	const field = ["plannedQty", "components", "outputLocationId", "number"].find(changed);
	if (field && isFinished(before)) throw orderRefusals.alreadyThere(before.status, { field });
	if (before.status === "released") return;
	if (changed("productId")) throw orderRefusals.planFixed("product", { field: "productId" });
	if (changed("workCenterId"))
		throw orderRefusals.planFixed("work center", { field: "workCenterId" });
}

/** Components that came from the recipe follow a new plan. Those typed by hand stay. */
function listedComponents(order, before, product) {
	if (!before || order.components !== before.components) return order.components;
	if (order.productId !== before.productId) return null;
	const fromRecipe = JSON.stringify(componentsFor(product, before.plannedQty));
	return fromRecipe === JSON.stringify(before.components) ? null : before.components;
}

async function toRow(write, order, before) {
	const { number, workCenterId, productId, dueDate = null, outputLocationId = null } = order;
	if (before) checkPlanChange(order, before);
	await requireInUse(write, workCenters, [workCenterId], [before?.workCenterId]);
	await requireInUse(write, locations, [outputLocationId], [before?.outputLocationId]);
	const found = await requireInUse(write, products, [productId], [before?.productId]);
	const product = found.get(productId);
	const plannedQty = checkAboveZero(roundQty(order.plannedQty));
	const components = componentsFor(product, plannedQty, listedComponents(order, before, product));
	await checkComponents(write, components, before?.components);
	return {
		number,
		workCenterId,
		productId,
		plannedQty: toThousandths(plannedQty),
		dueDate,
		components: JSON.stringify(components),
		...progressColumns({ ...NO_PROGRESS, statusAt: write.now, ...before, outputLocationId }),
	};
}

async function withEntries({ db }, records) {
	const full = byId(
		records.map((order) => ({ ...order, events: [], uses: [], outputs: [], scraps: [] })),
	);
	const entries = db.selectFrom("orderEntries").select(["orderId", "list", "position", "entry"]);
	for (const { orderId, list, position, entry } of await selectIn(
		entries,
		"orderId",
		full.keys(),
	)) {
		full.get(orderId)[list][position] = JSON.parse(entry);
	}
	return [...full.values()];
}

export const orders = {
	table: "orders",
	noun: "production order",
	keyField: "number",
	topics: topicsOf,
	fromRow: (row) => ({
		number: row.number,
		workCenterId: row.workCenterId,
		productId: row.productId,
		plannedQty: fromThousandths(row.plannedQty),
		producedQty: fromThousandths(row.producedQty),
		dueDate: row.dueDate,
		outputLocationId: row.outputLocationId,
		components: JSON.parse(row.components),
		kanbanCode: codeFor("order", row.id),
		status: row.status,
		statusAt: row.statusAt,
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
	withDetails: withEntries,
};

export const readOrder = (scope, id) => readRecord(scope, orders, id);

/** The company's orders among `ids`, with their entries, by id. */
export async function findOrders(scope, ids) {
	const records = await findRecords(scope, orders, ids);
	return byId(await withEntries(scope, [...records.values()]));
}

function changedEntries({ companyId }, before, after) {
	return ENTRY_LISTS.flatMap((list) =>
		after[list].flatMap((entry, position) =>
			entry === before[list][position]
				? []
				: { orderId: after.id, list, position, companyId, entry: JSON.stringify(entry) },
		),
	);
}

/** Saves `[before, after]` pairs. Orders that end up alike, as in a bulk start, share one update. */
export async function saveOrders(write, pairs) {
	const { db, rev, now } = write;
	const changed = pairs.map(([, after]) => after);
	for (const alike of groupBy(changed, (order) =>
		JSON.stringify(progressColumns(order)),
	).values()) {
		const update = db
			.updateTable("orders")
			.set({ ...progressColumns(alike[0]), rev, updatedAt: now });
		await updateIn(
			update,
			"id",
			alike.map(({ id }) => id),
		);
	}
	const entries = pairs.flatMap(([before, after]) => changedEntries(write, before, after));
	await upsertAll(db, "orderEntries", entries, ["entry"], ["orderId", "list", "position"]);
	for (const topic of changed.flatMap(topicsOf)) write.topics.add(topic);
}

export async function saveOrder(write, before, after) {
	await saveOrders(write, [[before, after]]);
	return { ...after, updatedAt: write.now };
}
