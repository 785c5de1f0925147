// What a scanned label means on a receipt.
import { plus } from "../quantities.js";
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

/** The barcode of a case says nothing of the other cases, so each is scanned. */
export const isOneCase = ({ packs, weightKg }) => packs === 1 && !weightKg;

/** The goods as the label states them, and for the rest as they were. */
export function labelledGoods(goods, label) {
	const { lot, serial, expiry } = label;
	return confirmedGoods(goods, { qtyBase: labelledQty(label), lot, serial, expiry });
}

/** The goods that were counted case by case, and one more. A line takes one lot. */
export function withAnotherCase(goods, label) {
	if (!fits(goods, label))
		throw warehouseRefusals.caseOfOtherLot({ given: label.lot, wanted: goods.lot });
	const more = labelledGoods(goods, label);
	return { ...more, qtyBase: plus(goods.qtyBase, more.qtyBase) };
}
