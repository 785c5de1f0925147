// Pieces are whole from now on. A product that already has a fraction anywhere stays divisible.
import { sql } from "kysely";
import { chunks } from "../batches.js";

const THOUSANDTHS = [
	["stockLines", "qty"],
	["movements", "qty"],
	["orders", "plannedQty"],
	["orders", "producedQty"],
];
const JSON_COLUMNS = [
	["products", "recipe", "id"],
	["orders", "components", "productId"],
	["countLines", "line", "productId"],
	["pickOrders", "lines", "id"],
	["receipts", "lines", "id"],
];
const QUANTITIES = ["qtyBase", "perQty", "producedQty", "countedQty", "pickedQty"];

/** The products with a fraction in `value`. A part that names no product is about `productId`. */
function* fractionsIn(value, productId) {
	if (value === null || typeof value !== "object") return;
	const own = value.productId ?? productId;
	if (QUANTITIES.some((name) => value[name] % 1 > 0)) yield own;
	for (const part of Object.values(value)) yield* fractionsIn(part, own);
}

async function productsWithFractions(db) {
	const ids = new Set();
	for (const [table, column] of THOUSANDTHS) {
		const rows = await db
			.selectFrom(table)
			.select("productId")
			.distinct()
			.where(sql`${sql.ref(column)} % 1000`, "<>", 0)
			.execute();
		for (const { productId } of rows) ids.add(productId);
	}
	const texts = [
		...JSON_COLUMNS.map(([table, column, owner]) =>
			db.selectFrom(table).select([`${column} as json`, `${owner} as productId`]),
		),
		// What an order used is among the movements. Its output and scrap are not.
		db
			.selectFrom("orderEntries")
			.innerJoin("orders", "orders.id", "orderEntries.orderId")
			.select(["entry as json", "orders.productId"])
			.where("list", "<>", "uses"),
	];
	for (const query of texts) {
		for (const { json, productId } of await query.execute()) {
			for (const id of fractionsIn(JSON.parse(json), productId)) ids.add(id);
		}
	}
	return [...ids];
}

export async function up(db) {
	await db.schema
		.alterTable("products")
		.addColumn("divisible", "integer", (column) => column.notNull().defaultTo(0))
		.execute();

	// A new revision, so that devices fetch the marked products again.
	await db
		.updateTable("companies")
		.set({ rev: sql`rev + 1` })
		.execute();
	const rev = db
		.selectFrom("companies")
		.select("companies.rev")
		.whereRef("companies.id", "=", "products.companyId");
	for (const ids of chunks(await productsWithFractions(db))) {
		await db.updateTable("products").set({ divisible: 1, rev }).where("id", "in", ids).execute();
	}
}
