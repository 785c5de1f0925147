// How a receipt's line reads, as a Row's props.
import { isPending } from "../../../rules/putaway/receipt";
import { amountText, dotted, trackingText } from "../../../rules/wording";

export function receiptRow({ products, locations }, line) {
	const product = products.get(line.productId);
	const { code } = locations.get(line.storedLocationId ?? line.targetLocationId);
	const pending = isPending(line);
	return {
		title: product.name,
		detail: dotted(amountText(product, line.qtyBase), trackingText(line)),
		value: pending ? `To ${code}` : `Stored at ${code}`,
		valueTone: pending ? "amber" : "soft",
	};
}
