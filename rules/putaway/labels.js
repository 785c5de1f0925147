// What a scanned label means on a receipt.
import { warehouseRefusals } from "../refusals/warehouse.js";
import { sameText } from "../text.js";
import { labelledQty } from "../units/labelled.js";
import { itemText } from "../wording.js";
import { confirmedGoods, isPending } from "./receipt.js";

const fits = (goods, { lot, serial }) =>
	(!lot || sameText(goods.lot, lot)) && (!serial || sameText(goods.serial, serial));

export const areAlike = (a, b) => a.productId === b.productId && fits(a, b) && fits(b, a);

/**
 * The pending `lines` that a label may be for, in their order. `goodsOn(line)` gives a line's goods.
 * A lot or serial that no line expects may have come in place of any of its product's.
 */
export function linesForLabel({ number, lines }, label, goodsOn) {
	const { product } = label;
	const ofProduct = lines.filter(({ productId }) => productId === product.id);
	const fitting = ofProduct.filter((line) => fits(goodsOn(line), label));
	const open = (fitting.length > 0 ? fitting : ofProduct).filter(isPending);
	if (open.length > 0) return open;
	if (fitting.length > 0)
		throw warehouseRefusals.alreadyStored({
			product,
			line: { lot: label.lot, serial: label.serial },
		});
	throw warehouseRefusals.notOnReceipt({ what: itemText(product, label), number });
}

/** The goods as the label states them, and for the rest as they were. */
export function labelledGoods(goods, label) {
	const { lot, serial, expiry, packs, weightKg } = label;
	// The barcode on one case says what came, and not how many cases.
	const qtyBase = packs === 1 && !weightKg ? null : labelledQty(label);
	return confirmedGoods(goods, { qtyBase, lot, serial, expiry });
}
