// What scans and taps do to a container, and the question that is open about it.
import { useCallback, useState } from "react";
import {
	addToContainer,
	moveContainer,
	removeFromContainer,
} from "../../../rules/actions/containers";
import { transferEnds } from "../../../rules/stock/containers";
import { labelledQty } from "../../../rules/units/labelled";
import { toBaseQty } from "../../../rules/quantities";
import { stockRefusals } from "../../../rules/refusals/stock";
import { warehouseRefusals } from "../../../rules/refusals/warehouse";
import { matchingLines } from "../../../rules/stock/lines";
import { amountText, itemText } from "../../../rules/wording";
import { lineAt, linesAt, placeText } from "../../../rules/facts/stock";
import { need } from "../../../rules/facts/view";
import { attempt } from "../queue/attempt";
import { perform } from "../../src/stores/workStore";

const TRANSFERS = {
	add: { action: addToContainer, done: "Added", absent: warehouseRefusals.notLoose },
	remove: { action: removeFromContainer, done: "Removed", absent: warehouseRefusals.notInside },
};

/** Where a transfer takes its stock `from`, and the `lines` there. */
function sourceOf(view, containerId, type) {
	const container = view.containers.get(containerId);
	const { from } = transferEnds(type, container);
	return { type, from, locationId: container.locationId, lines: linesAt(view, from) };
}

/** `line` is the stock line that was tapped. One that alone matches needs no choosing either. */
function quantityQuestion(source, view, label) {
	const { product, lot, serial, unclear, line } = label;
	const lines = matchingLines(source.lines, { productId: product.id });
	const wanted = { productId: product.id, lot, serial };
	const [first, second] = matchingLines(lines, wanted);
	if (!first) {
		const where = placeText(view, source.from);
		throw TRANSFERS[source.type].absent({ what: itemText(product, wanted), where });
	}
	const meant = line ?? (second || unclear ? null : first);
	return { ...source, ask: "quantity", product, lines, line: meant, packQty: labelledQty(label) };
}

/**
 * A question asks for the "product" among `lines` or the "quantity" of a transfer of the `type`
 * "add" or "remove", or else for the "destination" of a move.
 */
export function useContainerActions(container) {
	const [question, setQuestion] = useState(null);
	const { id } = container;
	const askQuantity = useCallback(
		(type, view, label) => setQuestion(quantityQuestion(sourceOf(view, id, type), view, label)),
		[id],
	);
	const removeRow = useCallback(
		(key) =>
			attempt((view) => {
				const line = view.stockLines.get(key);
				const product = need(view.products, line?.productId ?? key, "Stock line");
				askQuantity("remove", view, { product, line });
			}),
		[askQuantity],
	);

	return {
		question,
		dismiss: () => setQuestion(null),
		askQuantity,
		removeRow,
		askDestination: () => setQuestion({ ask: "destination" }),

		askProduct(type, view) {
			const source = sourceOf(view, id, type);
			const [productId, another] = new Set(source.lines.map((line) => line.productId));
			if (type === "add" || another || !productId) setQuestion({ ...source, ask: "product" });
			else askQuantity(type, view, { product: view.products.get(productId) });
		},

		/** The stock line that a label names, while a quantity is asked for. */
		lineOfLabel(view, label) {
			const { type, product } = question;
			if (label.product.id !== product.id) {
				throw warehouseRefusals.otherProduct({ given: label.product.name, wanted: product.name });
			}
			if (!label.lot && !label.serial) throw stockRefusals.labelWithoutLot();
			const { lines } = quantityQuestion(sourceOf(view, id, type), view, label);
			return matchingLines(lines, { ...label, productId: product.id })[0];
		},

		/** `source` is the place to take from, which for a removal may be a nested package. */
		async transfer(view, source, { qty, unitCode }) {
			const { type, product, locationId } = question;
			const { containerId, lot, serial, qtyBase: seenQty } = lineAt(view, source);
			await perform(
				TRANSFERS[type].action,
				{ id: containerId ?? container.id },
				{
					productId: product.id,
					lot,
					serial,
					qty,
					unitCode,
					seenQty,
					locationId,
				},
			);
			const amount = amountText(product, toBaseQty(product, qty, unitCode));
			return `${TRANSFERS[type].done} ${amount} ${itemText(product, { lot, serial })}`;
		},

		/** Moves it to a scanned or chosen `location`, or into another `container`. */
		async move({ location, container: parent }) {
			const target = parent ? { parentId: parent.id } : { locationId: location.id };
			await perform(moveContainer, { id: container.id }, target);
			setQuestion(null);
			return `Moved ${container.code} to ${(parent ?? location).code}`;
		},
	};
}
