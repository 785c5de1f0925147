// The records that lines yet to be stored depend on. records/uses.js says what a use is.
import { isPending } from "../../rules/putaway/receipt.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { usesBy } from "../records/uses.js";
import { receipts } from "./receipts.js";

const ofPendingLines = (field) => (receipt) =>
	receipt.lines.filter(isPending).map((line) => line[field]);

export const receiptUses = usesBy(receipts, {
	open: ["pending"],
	names: [
		[products, ofPendingLines("productId")],
		[locations, ofPendingLines("targetLocationId")],
	],
});
