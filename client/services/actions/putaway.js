// Storing the lines of a receipt.
import { lineOf } from "../../../rules/documents.js";
import { arrivalOf, storeLines } from "../../../rules/putaway/receipt.js";
import { placeKey } from "../../../rules/stock/lines.js";
import { plural, sameText } from "../../../rules/text.js";
import { itemText } from "../../../rules/wording.js";
import { moveStock } from "../../../rules/facts/stock.js";
import { meIn, need } from "../../../rules/facts/view.js";

const receiptIn = (view, id) => need(view.receipts, id, "Receipt");

/** What storing these lines would do, as `storeLines` gives it. */
export const judgeStoring = (view, { receiptId, lineIds, locationId }, context = meIn(view)) =>
	storeLines(receiptIn(view, receiptId), lineIds, locationId, {
		...context,
		productOf: ({ productId }) => need(view.products, productId, "Product"),
		locationOf: (id) => need(view.locations, id, "Location"),
		serialInStock: ({ productId, serial }) =>
			view.stockLines.by("product", productId).some((line) => sameText(line.serial, serial)),
	});

export const putawayActions = {
	store: {
		role: "handler",
		create(view, params) {
			const { receiptId, lineIds, locationId } = params;
			const receipt = receiptIn(view, receiptId);
			const lines = lineIds.map((id) => lineOf(receipt, id));
			const nameOf = (line) => itemText(view.products.get(line.productId), line);
			const single = lines.length === 1;
			const goods = single ? nameOf(lines[0]) : plural(lines.length, "line");
			return {
				path: `/receipts/${receiptId}${single ? `/lines/${lineIds[0]}` : ""}/store`,
				body: single ? { locationId } : { lineIds, locationId },
				params,
				label: `Store ${goods} of ${receipt.number} at ${view.locations.get(locationId).code}`,
				names: Object.fromEntries(lines.map((line) => [line.id, nameOf(line)])),
				touches: [receiptId, ...lines.map((line) => placeKey({ ...line, locationId }))],
			};
		},
		apply(draft, { params }, context) {
			const { receipt, stored, refused } = judgeStoring(draft, params, context);
			if (stored.length === 0) throw refused[0].refusal;
			for (const line of stored) {
				const product = draft.products.get(line.productId);
				moveStock(draft, { ...arrivalOf(line), product, at: context.at });
			}
			draft.put("receipts", receipt);
		},
	},
};
