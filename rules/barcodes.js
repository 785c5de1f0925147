// A product's barcodes: its own, and those of its units, such as a case's.
import { barcodeKey, otherUpcForm } from "./gtin.js";
import { roundQty } from "./quantities.js";

export const barcodesOf = ({ barcodes = [], units = [] }) => [
	...barcodes,
	...units.flatMap(({ barcode }) => barcode || []),
];

/**
 * What a unit's barcode adds to a scan of its product: the `unit`, how many `packs` of it the label
 * stands for, and their `count` in base units. A serial is always one piece.
 */
export function packOf(product, barcode, packs = 1) {
	const keys = [barcode, otherUpcForm(barcode)].filter(Boolean).map(barcodeKey);
	const unit = product.units.find((one) => one.barcode && keys.includes(barcodeKey(one.barcode)));
	if (!unit || product.tracking === "serial") return {};
	return { unit, packs, count: roundQty(packs * unit.factor) };
}
