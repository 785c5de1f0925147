// Moving loose stock: the location that it leaves, the line in hand, and then where it goes.
import { useState } from "react";
import { moveStock } from "../../../rules/actions/containers";
import { lineAt, linesAt } from "../../../rules/facts/stock";
import { toBaseQty } from "../../../rules/quantities";
import { stockRefusals } from "../../../rules/refusals/stock";
import { warehouseRefusals } from "../../../rules/refusals/warehouse";
import { chooseLine } from "../../../rules/stock/lines";
import { labelledQty } from "../../../rules/units/labelled";
import { amountText, itemText } from "../../../rules/wording";
import { perform } from "../../src/stores/workStore";

/** `locationId` is where the stock lies now, once that is known. */
export function useStockMove(locationId) {
	const [inHand, setInHand] = useState(null);
	return {
		inHand,
		setInHand,

		scanItem(label, view) {
			const { product, lot, serial } = label;
			if (!locationId) throw warehouseRefusals.locationFirst();
			const wanted = { productId: product.id, locationId, lot, serial };
			const line = chooseLine(product, linesAt(view, wanted), wanted);
			if (line.qtyBase > 0) return setInHand({ ...line, packQty: labelledQty(label) });
			const where = view.locations.get(locationId).code;
			throw warehouseRefusals.notLoose({ what: itemText(product, wanted), where });
		},

		async moveTo(location, view, { qty, unitCode }) {
			if (qty === null) throw stockRefusals.quantityZero();
			const { productId, lot, serial } = inHand;
			const from = { productId, lot, serial, locationId: inHand.locationId };
			const seenQty = lineAt(view, from).qtyBase;
			const body = { ...from, toLocationId: location.id, qty, unitCode, seenQty };
			await perform(moveStock, {}, body, () => setInHand(null));
			const product = view.products.get(productId);
			const amount = amountText(product, toBaseQty(product, qty, unitCode));
			return `Moved ${amount} ${itemText(product, from)} to ${location.code}`;
		},
	};
}
