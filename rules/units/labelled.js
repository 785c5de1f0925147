// The quantity that a scanned label states.
import { isKeptByWeight, qtyFromWeight } from "../weights.js";

/** In base units, from a GS1 label or a case's barcode. Null if it states none. */
export function labelledQty({ product, count, unit, weightKg }) {
	if (product.tracking === "serial") return null;
	if (!isKeptByWeight(product)) return count || null;
	return (weightKg ? qtyFromWeight(product, weightKg) : unit && count) || null;
}
