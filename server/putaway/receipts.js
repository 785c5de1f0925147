// Receipts as records.
import { receiptStatus, reviseReceiptLines } from "../../rules/putaway/receipt.js";
import { documentKind } from "../records/documents.js";
import { checkListedOnce } from "../records/products.js";

export const receipts = documentKind({
	table: "receipts",
	noun: "receipt",
	locationField: "targetLocationId",
	statusOf: receiptStatus,
	revise(before, edited, facts) {
		const serials = edited.filter(({ serial }) => serial);
		checkListedOnce(
			serials.map((line) => `${line.serial} of ${facts.productOf(line).sku}`),
			(serial) => `Serial ${serial}`,
		);
		return reviseReceiptLines(before, edited, facts);
	},
});
