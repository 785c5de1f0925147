// A supervisor's setting of one balance, from a form or from a row of a file.
import { toBaseQty } from "../quantities.js";
import { stockRefusals } from "../refusals/stock.js";
import { checkTracking, chooseLine, holderKey, placeOf, withLotOfSerial } from "./lines.js";

/** Gives the observation for the ledger. `lines` are the product's at that place, or all of its serial's. */
export function judgeAdjustment(product, lines, { qtyBase: given, expiry, note, ...named }) {
	const own = lines.filter((line) => line.qtyBase > 0 && holderKey(line) === holderKey(named));
	const place = withLotOfSerial(placeOf(chooseLine(product, own, named)), lines);
	const qtyBase = toBaseQty(product, given);
	checkTracking(product, place, qtyBase);
	if (expiry && !place.lot) throw stockRefusals.expiryNeedsLot(product);
	return { product, place, qtyBase, expiry, note };
}
