// What scans and taps do to a container, and the question that is open about it.
import { useState } from "react";
import { transferEnds } from "../../rules/containers";
import { toBaseQty } from "../../rules/quantities";
import { warehouseRefusals } from "../../rules/refusals/warehouse";
import { matchingLines } from "../../rules/stock";
import { amountText, itemText } from "../../rules/wording";
import { lineAt, linesAt, placeText } from "../services/workingSet/stock";
import { perform } from "../src/stores/workStore";

const TRANSFERS = {
	add: { kind: "addToContainer", done: "Added", absent: warehouseRefusals.notLoose },
	remove: { kind: "removeFromContainer", done: "Removed", absent: warehouseRefusals.notInside },
};

/**
 * A question asks for the "product" among `lines` or the "quantity" of a transfer of the `type`
 * "add" or "remove", or else for the "destination" of a move.
 */
export function useContainerActions(container) {
	const [question, setQuestion] = useState(null);
	const { locationId } = container;

	/** `line` is the stock line that was tapped. One that alone matches needs no choosing either. */
	function askQuantity(type, view, { product, lot, serial, unclear, line }) {
		const { from } = transferEnds(type, container);
		const lines = matchingLines(linesAt(view, from), { productId: product.id });
		const wanted = { productId: product.id, lot, serial };
		const [first, second] = matchingLines(lines, wanted);
		if (!first) {
			throw TRANSFERS[type].absent({
				what: itemText(product, wanted),
				where: placeText(view, from),
			});
		}
		const meant = line ?? (second || unclear ? null : first);
		setQuestion({ ask: "quantity", type, locationId, product, lines, line: meant });
	}

	return {
		question,
		dismiss: () => setQuestion(null),
		askQuantity,
		askDestination: () => setQuestion({ ask: "destination" }),

		askProduct(type, view) {
			const lines = linesAt(view, transferEnds(type, container).from);
			const [productId, another] = new Set(lines.map((line) => line.productId));
			if (type === "add" || another || !productId)
				setQuestion({ ask: "product", type, locationId, lines });
			else askQuantity(type, view, { product: view.products.get(productId) });
		},

		/** `source` is the place to take from, which for a removal may be a nested package. */
		async transfer(view, source, { qty, unitCode }) {
			const { type, product } = question;
			const { containerId, lot, serial, qtyBase: seenQty } = lineAt(view, source);
			await perform(TRANSFERS[type].kind, {
				containerId: containerId ?? container.id,
				productId: product.id,
				lot,
				serial,
				qty,
				unitCode,
				seenQty,
			});
			const amount = amountText(product, toBaseQty(product, qty, unitCode));
			return `${TRANSFERS[type].done} ${amount} ${itemText(product, { lot, serial })}`;
		},

		/** Moves it to a scanned or chosen `location`, or into another `container`. */
		async move({ location, container: parent }) {
			const target = parent ? { parentId: parent.id } : { locationId: location.id };
			await perform("moveContainer", { containerId: container.id, ...target });
			setQuestion(null);
			return `Moved ${container.code} to ${(parent ?? location).code}`;
		},
	};
}
