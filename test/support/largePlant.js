// A plant with more records than one answer holds.
import { csvApi } from "./csvApi.js";

const rowsOf = (count, rowOf) => Array.from({ length: count }, (_, index) => rowOf(index));

/** Imports the products `BULK-0` and so on. */
export const importProducts = (server, plant, count) =>
	csvApi(server, plant).imports("products", [
		"sku,name,baseUnit",
		...rowsOf(count, (n) => `BULK-${n},Part ${n},pcs`),
	]);

/** Puts `qty` of each of those products on the plant's shelf. */
export const importStock = (server, plant, count, qty) =>
	csvApi(server, plant).imports("stock", [
		"sku,location,qty",
		...rowsOf(count, (n) => `BULK-${n},${plant.shelf.code},${qty}`),
	]);

/** Imports the orders `MO-0` and so on, for a product whose recipe has this many `lines`. */
export async function importOrders(server, plant, count, lines) {
	const csv = csvApi(server, plant);
	const made = `BULK-${lines}`;
	await importProducts(server, plant, lines + 1);
	const recipe = rowsOf(lines, (n) => `${made},1,BULK-${n},1`);
	await csv.imports("recipes", ["sku,perQty,component,qty", ...recipe]);
	const orders = rowsOf(count, (n) => `MO-${n},${plant.workCenter.code},${made},1`);
	await csv.imports("production-orders", ["number,workCenter,sku,plannedQty", ...orders]);
}
