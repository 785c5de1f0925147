// Keeps quality holds, and the stock lines that carry them.
import { holdRefusals } from "../../rules/refusals/holds.js";
import { stockRefusals } from "../../rules/refusals/stock.js";
import { holdCovering, holdKey, holdKeysOf } from "../../rules/stock/holds.js";
import { fold, searchable } from "../../rules/text.js";
import { groupBy, insertAll, rowsBy, selectIn, updateRows } from "../db/batches.js";
import { newId } from "../db/ids.js";
import { rowCollection } from "../records/collection.js";
import { serialKeysOf } from "./lines.js";

const table = "lotHolds";

export const toHold = ({ companyId, key, search, rev, ...hold }) => hold;

/** Gives `holdOn(place)` for these places, whose products are known to be the company's. */
export async function loadHolds(db, places) {
	const rows = await rowsBy(db, table, "key", places.flatMap(holdKeysOf));
	const open = new Map(rows.filter((row) => !row.releasedAt).map((row) => [row.key, row]));
	return (place) => holdCovering(place, (key) => open.get(key));
}

/** The rows of the stock lines, empty ones too, of these lots and serials. */
export async function linesOfGoods(db, goods) {
	const found = [await rowsBy(db, "stockLines", "serialKey", serialKeysOf(goods))];
	const lots = goods.filter(({ serial }) => !serial);
	for (const [productId, own] of groupBy(lots, (one) => one.productId)) {
		const ofProduct = db.selectFrom("stockLines").selectAll().where("productId", "=", productId);
		const lotKeys = own.map(({ lot }) => fold(lot));
		found.push(await selectIn(ofProduct, "lotKey", lotKeys));
	}
	return [...new Map(found.flat().map((row) => [row.id, row])).values()];
}

/** The same rows, by the key of each hold that would cover them. */
export async function linesByHoldKey(db, goods) {
	const rows = await linesOfGoods(db, goods);
	const keyed = rows.flatMap((row) => holdKeysOf(row).map((key) => ({ ...row, key })));
	return groupBy(keyed, ({ key }) => key);
}

/** Every device listens for the catalogue, so a hold reaches it on whatever screen. */
async function markLines({ db, rev, topics }, holds) {
	const rows = await linesOfGoods(db, holds);
	const holdOn = await loadHolds(db, rows);
	for (const [hold, alike] of groupBy(rows, (row) => JSON.stringify(holdOn(row)) ?? null)) {
		const ids = alike.map(({ id }) => id);
		await updateRows(db, "stockLines", { hold, rev }, ids);
	}
	topics.add("catalogue");
}

/** The lot or the serial of a product that a request names. With both, it means the serial. */
export function goodsToHold(product, { lot, serial }) {
	if (product.tracking === "none") throw holdRefusals.nothingToHold(product);
	if (!lot && !serial) throw holdRefusals.lotOrSerial();
	if (serial && product.tracking !== "serial") throw stockRefusals.serialNotTracked(product);
	return { product, productId: product.id, lot: serial ? null : lot, serial: serial || null };
}

/** Holds those of `goods` that are not on hold yet. Gives the new holds, and the `earlier` ones. */
export async function placeHolds(write, goods, reason) {
	const { db, companyId, userId, at, rev } = write;
	const earlier = (await rowsBy(db, table, "key", goods.map(holdKey))).filter(
		(row) => !row.releasedAt,
	);
	const taken = new Set(earlier.map(({ key }) => key));
	const rows = goods
		.filter((one) => !taken.has(holdKey(one)))
		.map(({ product, productId, lot, serial }) => ({
			id: newId(),
			companyId,
			key: holdKey({ productId, lot, serial }),
			search: searchable([product.sku, product.name, serial ?? lot, reason].join(" ")),
			productId,
			lot,
			serial,
			reason,
			userId,
			at,
			heldRev: rev,
			releaseReason: null,
			releasedBy: null,
			releasedAt: null,
			rev,
		}));
	await insertAll(db, table, rows);
	await markLines(write, rows);
	return { holds: rows.map(toHold), earlier };
}

export async function releaseHold(write, row, reason) {
	if (row.releasedAt) throw holdRefusals.alreadyReleased(row);
	const release = { releaseReason: reason, releasedBy: write.userId, releasedAt: write.at };
	await updateRows(write.db, table, { ...release, rev: write.rev }, [row.id]);
	await markLines(write, [row]);
}

export const holdCollection = rowCollection(table, toHold, {
	inUse: [(query) => query.where("releasedAt", "is", null)],
});
