// How the columns of a file stand for the fields of a record, in both directions.
import { barcodeKey } from "../../rules/gtin.js";
import { orders } from "../production/orders.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { workCenters } from "../records/workCenters.js";
import { withoutZeros } from "./checks.js";

/** A cell that names no new barcode takes none away, and a known one keeps its leading zeros. */
function barcodesAfter(listed, held = []) {
	const known = new Map(held.map((barcode) => [withoutZeros(barcodeKey(barcode)), barcode]));
	const spelt = listed.map((barcode) => known.get(withoutZeros(barcodeKey(barcode))) ?? barcode);
	return spelt.every((barcode) => held.includes(barcode)) ? held : spelt;
}

export const productLayout = {
	kind: products,
	toValues: (product) => ({ ...product, barcode: product.barcodes.join(";") || null }),
	toFields: ({ barcode = [], ...fields }, before) => ({
		...fields,
		barcodes: barcodesAfter(barcode, before?.barcodes),
	}),
};

export const locationLayout = { kind: locations };

export const orderLayout = {
	kind: orders,
	named: { workCenter: ["workCenterId", workCenters], sku: ["productId", products] },
	// What is archived here is a component in the product's recipe.
	columnOf: ({ code }) => (code === "archived" ? "sku" : "plannedQty"),
};
