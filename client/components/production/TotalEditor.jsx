// Keys the total for a Complete into its draft.
import { amountText } from "../../../rules/wording";
import { useDrafts } from "../../hooks/production/useDrafts";
import ChangedQuestion from "./ChangedQuestion";
import ProducedDialog from "./ProducedDialog";

/** `completion` comes from `completionOf`. A stale one is first asked what it meant. */
export default function TotalEditor({ completion: { order, product, body, isStale }, onClose }) {
	const drafts = useDrafts();
	const keep = (producedQty, seenQty) => drafts.change([order], () => ({ producedQty, seenQty }));
	function choose(totalQty) {
		onClose();
		keep(totalQty, order.producedQty);
	}
	if (isStale)
		return <ChangedQuestion {...{ order, product, onClose }} keyed={body} onChoose={choose} />;
	return (
		<ProducedDialog
			isFinal
			title={`Produced for ${order.number}`}
			subtitle={`Planned ${amountText(product, order.plannedQty)}`}
			{...{ order, product, onClose }}
			offered={body.producedQty || null}
			actions={[{ title: "Confirm", run: keep }]}
		/>
	);
}
