// A plant with more records than one answer holds.
import { csvApi } from "./csvApi.js";

export const rowsOf = (count, rowOf) => Array.from({ length: count }, (_, index) => rowOf(index));

/** Imports the products `BULK-0` and so on, whose names begin with `name`. */
export const importProducts = (server, plant, count, name = "Part") =>
	csvApi(server, plant).imports("products", [
		"sku,name,baseUnit",
		...rowsOf(count, (n) => `BULK-${n},${name} ${n},pcs`),
	]);

/** Puts `qty` of each of those products on the plant's shelf. */
export const importStock = (server, plant, count, qty) =>
	csvApi(server, plant).imports("stock", [
		"sku,location,qty",
		...rowsOf(count, (n) => `BULK-${n},${plant.shelf.code},${qty}`),
	]);
