// Chooses among the stock lines that fit a scan. A further scan narrows them.
import { isExpiredOn } from "../../../rules/stock/lines";
import { amountText, trackingText } from "../../../rules/wording";
import { useToday, useView } from "../../hooks/queue/useWork";
import { sourcesFor } from "../../services/weighing/componentSources";
import { placeText } from "../../../rules/facts/stock";
import { attempt } from "../../hooks/queue/attempt";
import { Chooser } from "../layout";

export default function SourceChooser({ order, weighing: { task, on, select, close } }) {
	const view = useView();
	const today = useToday();

	function describe(line) {
		const product = view.products.get(line.productId);
		const expired = isExpiredOn(line, today);
		const expiry = line.expiry && `${expired ? "Expired" : "Expires"} ${line.expiry}`;
		return {
			icon: expired ? "alert-circle" : "cube-outline",
			tone: expired ? "rose" : "accent",
			title: trackingText(line) ?? product.name,
			detail: [trackingText(line) && product.name, placeText(view, line), expiry]
				.filter(Boolean)
				.join("\n"),
			value: amountText(product, line.qtyBase),
		};
	}

	return (
		<Chooser
			title="Which one?"
			items={sourcesFor(view, order, task.clues)}
			describe={describe}
			onChoose={(source) => attempt(() => select(source))}
			onClose={close}
			scan={{ prompt: "Scan its label, or tap it", on }}
		/>
	);
}
