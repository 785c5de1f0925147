// An order's entries get columns that SQL can total, and output is stored entry by entry.
import { chunks, groupBy, insertAll, rowsBy } from "../batches.js";
import { addColumns, createTable } from "../tables.js";

const ORDERS_A_REPORT = 20_000;

const thousandths = (qty) => Math.round(qty * 1000);

/** An undone entry was a later row with the same id. */
function lastVersions(rows) {
	const entries = new Map();
	for (const { list, entryId, rev, entry: text } of rows.sort((a, b) => a.rev - b.rev)) {
		const key = `${list} ${entryId || rev}`;
		const entry = JSON.parse(text);
		const first = entries.get(key)?.rev ?? rev;
		entries.set(key, { list, entry, rev: first, reversedRev: entry.reversed ? rev : null });
	}
	return [...entries.values()];
}

/** Set and Complete changed the total without an entry, and only Complete stored. */
function withOutputEntries(order, product, items) {
	let produced = 0;
	function entryFor(totalQty, { userId, at, sentBy }, rev, storage) {
		const qtyBase = (totalQty - produced) / 1000;
		produced = totalQty;
		const total = qtyBase !== 0 && { totalQty: totalQty / 1000 };
		const amounts = { qtyBase, storedQty: 0, weightKg: null, ...total, ...storage };
		const entry = { userId, at, id: `entry-${rev}`, ...amounts, reversed: false, sentBy };
		return { list: "outputs", entry, rev, reversedRev: null };
	}
	const serials = JSON.parse(order.serials);
	const storage = {
		storedQty: order.producedQty / 1000,
		locationId: order.outputLocationId,
		containerId: null,
		lot: product.tracking === "none" ? null : order.lot,
		expiry: order.expiry,
		...(serials.length > 0 && { serials }),
	};
	return items.flatMap((item) => {
		const { list, entry, rev } = item;
		if (entry.step === "set") return entryFor(thousandths(entry.producedQty), entry, rev);
		if (entry.step === "complete") return [entryFor(order.producedQty, entry, rev, storage), item];
		if (list !== "outputs") return item;
		if (!entry.reversed) produced += thousandths(entry.qtyBase);
		return { ...item, entry: { ...entry, storedQty: 0 } };
	});
}

/** The step that ends a pause says how long that was. */
function addPauses(items) {
	const steps = items.filter(({ list }) => list === "events").map(({ entry }) => entry);
	for (const [index, step] of steps.entries()) {
		const pause = steps[index - 1];
		if (pause?.step !== "pause") continue;
		step.pausedMs = Math.max(0, Date.parse(step.at) - Date.parse(pause.at));
		step.pauseReason = pause.reason ?? null;
	}
}

/** An open order's output may yet take its expiry from what it has used. */
async function addExpiries(db, items) {
	for (const { list, entry } of items) {
		if (list !== "uses" || !entry.lot) continue;
		const ofProduct = db.selectFrom("stockLines").where("productId", "=", entry.productId);
		const line = await ofProduct.select("expiry").where("lot", "=", entry.lot).executeTakeFirst();
		if (line?.expiry) entry.expiry = line.expiry;
	}
}

function rowOf(order, { list, entry, rev, reversedRev }, position) {
	const isStep = list === "events";
	return {
		orderId: order.id,
		rev,
		position,
		entryId: entry.id?.toLowerCase() ?? "",
		companyId: order.companyId,
		list,
		productId: isStep ? null : (entry.productId ?? order.productId),
		qty: isStep ? null : thousandths(entry.qtyBase),
		storedQty: list === "outputs" ? thousandths(entry.storedQty) : null,
		weightMg: entry.weightKg == null ? null : Math.round(entry.weightKg * 1_000_000),
		lot: entry.lot ?? null,
		step: entry.step ?? null,
		reason: (entry.pausedMs == null ? entry.reason : entry.pauseReason) ?? null,
		pausedMs: entry.pausedMs ?? null,
		userId: entry.userId,
		at: entry.at,
		reversedRev,
		entry: JSON.stringify(entry),
	};
}

async function copyEntries(db, ids) {
	const orders = await rowsBy(db, "orders", "id", ids);
	const productIds = orders.map(({ productId }) => productId);
	const products = groupBy(await rowsBy(db, "products", "id", productIds), ({ id }) => id);
	const old = groupBy(await rowsBy(db, "orderEntries", "orderId", ids), (row) => row.orderId);
	const rows = [];
	for (const order of orders) {
		const [product] = products.get(order.productId);
		const items = withOutputEntries(order, product, lastVersions(old.get(order.id) ?? []));
		addPauses(items);
		if (order.status === "running" || order.status === "paused") await addExpiries(db, items);
		for (const [position, item] of items.entries()) rows.push(rowOf(order, item, position));
	}
	await insertAll(db, "orderEntriesNext", rows);
}

export async function up(db, tell) {
	await addColumns(db, "products", { expiryFromComponents: "integer" });
	await addColumns(db, "workCenters", { supplyLocationId: "text" });
	await addColumns(db, "orders", { storedQty: "bigint", statusMoment: "text", movedRev: "bigint" });
	await db
		.updateTable("orders")
		.set((eb) => ({ storedQty: eb.ref("producedQty") }))
		.where("status", "=", "completed")
		.execute();

	const columns = {
		orderId: "text",
		rev: "bigint",
		position: "integer",
		entryId: "text",
		companyId: "text",
		list: "text",
		productId: "text?",
		qty: "bigint?",
		storedQty: "bigint?",
		weightMg: "bigint?",
		lot: "text?",
		step: "text?",
		reason: "text?",
		pausedMs: "bigint?",
		userId: "text",
		at: "text",
		reversedRev: "bigint?",
		totalKey: "text?",
		entry: "text",
	};
	await createTable(db, "orderEntriesNext", columns, ["orderId", "rev", "position"]);
	const orders = await db.selectFrom("orders").select("id").execute();
	let done = 0;
	for (const ids of chunks(orders.map(({ id }) => id))) {
		await copyEntries(db, ids);
		done += ids.length;
		if (done % ORDERS_A_REPORT === 0) tell(`${done} of ${orders.length} orders`);
	}
	await db.schema.dropTable("orderEntries").execute();
	await db.schema.alterTable("orderEntriesNext").renameTo("orderEntries").execute();
}
