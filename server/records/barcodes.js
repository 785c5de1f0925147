// The index that gives each barcode to one product.
import { barcodesOf } from "../../rules/barcodes.js";
import { barcodeKey } from "../../rules/gtin.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { insertAll, selectIn, updateIn } from "../db/batches.js";

const keysOf = (product) => [...new Set(barcodesOf(product).map(barcodeKey))];

/**
 * Gives `{product, refusal}` for each barcode of these products that another one has.
 * When many are judged in parts, `claimed` carries the owners from part to part, and `replaced`
 * holds the ids of all of them: each gives up the barcodes that it had.
 */
export async function barcodeClashes(
	{ db, companyId },
	products,
	{ claimed = new Map(), replaced = new Set(products.map(({ id }) => id)) } = {},
) {
	const owners = db
		.selectFrom("barcodes")
		.innerJoin("products", "products.id", "barcodes.productId")
		.select(["barcodes.key", "products.id", "sku", "archived"])
		.where("barcodes.companyId", "=", companyId);
	for (const owner of await selectIn(owners, "barcodes.key", products.flatMap(keysOf))) {
		if (!replaced.has(owner.id)) claimed.set(owner.key, owner);
	}
	return products.flatMap((product) =>
		barcodesOf(product).flatMap((barcode) => {
			const key = barcodeKey(barcode);
			if (!claimed.has(key)) claimed.set(key, product);
			const { id, sku, archived } = claimed.get(key);
			if (id === product.id) return [];
			return {
				product,
				refusal: generalRefusals.barcodeTaken(
					{ barcode, sku, archived },
					{ field: product.barcodes.includes(barcode) ? "barcodes" : "units" },
				),
			};
		}),
	);
}

export const dropBarcodes = ({ db }, products) =>
	updateIn(
		db.deleteFrom("barcodes"),
		"productId",
		products.map(({ id }) => id),
	);

export const indexBarcodes = ({ db, companyId }, products) =>
	insertAll(
		db,
		"barcodes",
		products.flatMap((product) =>
			keysOf(product).map((key) => ({ companyId, key, productId: product.id })),
		),
	);
