// Chooses among the stock lines that fit a scan. A further scan narrows them.
import { isExpiredOn } from "../../../rules/stock/lines";
import { amountText, holdText, trackingText } from "../../../rules/wording";
import { useToday, useView } from "../../hooks/queue/useWork";
import { sourcesFor, withAllowed } from "../../services/weighing/componentSources";
import { placeText } from "../../../rules/facts/stock";
import { attempt } from "../../hooks/queue/attempt";
import { Chooser } from "../layout";
import { Button } from "../ui";

export default function SourceChooser({ order, weighing }) {
	const { task, on, onRefused, select, offerAnother, close } = weighing;
	const view = useView();
	const today = useToday();

	function describe(line) {
		const product = view.products.get(line.productId);
		const expired = isExpiredOn(line, today);
		const expiry = line.expiry && `${expired ? "Expired" : "Expires"} ${line.expiry}`;
		return {
			icon: expired || line.hold ? "alert-circle" : "cube-outline",
			tone: expired || line.hold ? "rose" : "accent",
			title: trackingText(line) ?? product.name,
			detail: [trackingText(line) && product.name, placeText(view, line), expiry, holdText(line)]
				.filter(Boolean)
				.join("\n"),
			value: amountText(product, line.qtyBase),
		};
	}

	return (
		<Chooser
			title="Which one?"
			items={sourcesFor(view, withAllowed(order, task), task.clues)}
			empty="None in stock"
			footer={
				task.lineId && <Button title="Another product" onPress={() => attempt(offerAnother)} />
			}
			describe={describe}
			onChoose={(source) => attempt((fresh) => select(fresh, source))}
			onClose={close}
			scan={{ prompt: "Scan its label, or tap it", on, onRefused }}
		/>
	);
}
