// Cancels an order, and says what becomes of its output.
import { useState } from "react";
import { cancelOrder } from "../../../rules/actions/orders";
import { unstoredQty } from "../../../rules/production/order";
import { amountText } from "../../../rules/wording";
import { performStoring } from "../../hooks/production/orderSteps";
import { placeScans } from "../../hooks/production/storageScans";
import { storageBody } from "../../services/production/completionDraft";
import { Banner } from "../ui";
import ReasonDialog from "./ReasonDialog";
import StorageFields from "./StorageFields";

export default function CancelDialog({ order, product, open, onClose }) {
	const [entered, setEntered] = useState({});
	const change = (fields) => setEntered((before) => ({ ...before, ...fields }));
	const restQty = unstoredQty(order);
	const storesRest = restQty > 0 && product.tracking !== "serial";

	async function cancel(reason, view) {
		const storage = storesRest && storageBody(view, order, product, entered);
		await performStoring(cancelOrder, order, { reason, ...storage }, open);
		return `Cancelled ${order.number}`;
	}

	return (
		<ReasonDialog
			step="cancel"
			title={`Cancel ${order.number}?`}
			subtitle="This is final. What it consumed stays consumed."
			scan={storesRest ? { prompt: "Scan the output location", on: placeScans(change) } : undefined}
			onTake={cancel}
			onClose={onClose}
		>
			{restQty > 0 && (
				<Banner
					tone="warn"
					text={`${amountText(product, restQty)} of output is not in stock yet`}
					detail={storesRest ? "Cancel stores it." : "Store it with its serials first, or undo it."}
				/>
			)}
			{storesRest && <StorageFields {...{ order, product, entered }} onChange={change} />}
		</ReasonDialog>
	);
}
