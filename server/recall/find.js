// The goods that a typed or scanned name may mean.
import { sql } from "kysely";
import { fold } from "../../rules/text.js";
import { rowsBy } from "../db/batches.js";
import { whereEqual } from "../http/pages.js";
import { products } from "../records/products.js";
import { findRecords } from "../records/store.js";
import { serialKey } from "../stock/lines.js";

async function lotsNamed({ db, companyId }, name, productId) {
	const rows = await db
		.selectFrom("movements")
		.select(["companyId", "productId", (eb) => eb.fn.min("lot").as("lot")])
		.where("lotKey", "=", fold(name))
		.groupBy(["companyId", "productId"])
		.execute();
	return rows
		.filter((row) => row.companyId === companyId && (!productId || row.productId === productId))
		.map((row) => ({ productId: row.productId, lot: row.lot, serial: null }));
}

async function serialsNamed({ db, companyId }, name, productId) {
	const all = db.selectFrom("products").select("id");
	const numbered = await whereEqual(all, {
		companyId,
		tracking: "serial",
		id: productId,
	}).execute();
	const keys = numbered.map(({ id }) => serialKey(id, name));
	const lines = await rowsBy(db, "stockLines", "serialKey", keys);
	const distinct = new Map(lines.map((line) => [line.productId, line]));
	return [...distinct.values()].map(({ productId: id, lot, serial }) => ({
		productId: id,
		lot,
		serial,
	}));
}

/** The batch record of an untracked product names an output lot too, which no stock carries. */
async function untrackedOutputsNamed({ db, companyId }, name, productId) {
	const all = db.selectFrom("orders").select(["id", "companyId", "productId", "lot", "number"]);
	const named = await all
		.where("lot", "is not", null)
		.where(sql`lower(lot)`, "=", sql`lower(${name})`)
		.union(all.where("companyId", "=", companyId).where("key", "=", fold(name)))
		.execute();
	const made = await findRecords(
		{ db, companyId },
		products,
		named.map((row) => row.productId),
	);
	const rows = named.filter(
		(row) =>
			made.get(row.productId)?.tracking === "none" && (!productId || row.productId === productId),
	);
	return rows.map((row) => ({
		productId: row.productId,
		lot: row.lot ?? row.number,
		serial: null,
		orderId: row.id,
	}));
}

/** Each product's lot of this name, or else the untracked output that was given it. */
export async function findLots(scope, { lot, productId }) {
	const lots = await lotsNamed(scope, lot, productId);
	return lots.length > 0 ? lots : untrackedOutputsNamed(scope, lot, productId);
}

/** Whoever types a code may not know which it is, so a `lot` may name a serial too. */
export async function findGoods(scope, { lot, serial, productId }) {
	const serials = await serialsNamed(scope, serial || lot, productId);
	if (serial) return serials;
	const lots = await (serials.length > 0
		? lotsNamed(scope, lot, productId)
		: findLots(scope, { lot, productId }));
	return [...lots, ...serials];
}
