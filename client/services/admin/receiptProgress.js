// What really came for a receipt's lines. kinds.js says what progress is.
import { goodsOf, isPending } from "../../../rules/putaway/receipt.js";
import { authorText, dotted } from "../../../rules/wording.js";
import { differenceText, receiptRow } from "../putaway/lines.js";
import { momentText } from "../ui/times.js";

function lookOf(product, line) {
	if (isPending(line)) return { icon: "time-outline", tone: "amber" };
	if (differenceText(product, line)) return { icon: "alert-circle-outline", tone: "rose" };
	return { icon: "checkmark-circle-outline", tone: "emerald" };
}

export function receiptProgress({ lines }, view) {
	if (lines.every(isPending)) return [];
	return lines.map((line) => {
		const row = receiptRow(view, line, goodsOf(line));
		const storer = authorText(view.people, { userId: line.storedBy, sentBy: line.sentBy });
		const signed = isPending(line) ? "" : `\n${dotted(storer, momentText(line.storedAt))}`;
		const look = lookOf(view.products.get(line.productId), line);
		return { id: line.id, ...row, detail: row.detail + signed, ...look };
	});
}
