// Records scrap with its reason.
import { useState } from "react";
import { scrap } from "../../../rules/actions/output";
import { orderRefusals } from "../../../rules/refusals/orders";
import { REASONS } from "../../constants/orderStates";
import { perform } from "../../src/stores/workStore";
import { QuantityDialog } from "../layout";
import { Chips } from "../ui";

const OPTIONS = REASONS.scrap.map((reason) => ({ value: reason, label: reason }));

export default function ScrapDialog({ order, product, onClose }) {
	const [reason, setReason] = useState(null);
	async function record(amount) {
		if (!reason) throw orderRefusals.reasonMissing();
		await perform(scrap, { id: order.id }, { ...amount, reason });
		return "Scrap recorded";
	}
	return (
		<QuantityDialog
			title="Scrap"
			subtitle="It never enters stock."
			action="Record scrap"
			product={product}
			onConfirm={record}
			onClose={onClose}
		>
			<Chips label="Reason" options={OPTIONS} value={reason} onChange={setReason} />
		</QuantityDialog>
	);
}
