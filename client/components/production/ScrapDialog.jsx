// Records scrap with its reason.
import { useState } from "react";
import { scrap } from "../../../rules/actions/output";
import { orderRefusals } from "../../../rules/refusals/orders";
import { REASONS } from "../../constants/orderStates";
import { perform } from "../../src/stores/workStore";
import { Chips } from "../ui";
import ProducedDialog from "./ProducedDialog";

const OPTIONS = REASONS.scrap.map((reason) => ({ value: reason, label: reason }));

export default function ScrapDialog({ order, product, onClose }) {
	const [reason, setReason] = useState(null);
	async function record(qty) {
		if (!reason) throw orderRefusals.reasonMissing();
		await perform(scrap, { id: order.id }, { qty, reason });
		return "Scrap recorded";
	}
	return (
		<ProducedDialog
			title="Scrap"
			subtitle="It never enters stock."
			means="addition"
			actions={[{ title: "Record scrap", run: record }]}
			{...{ order, product, onClose }}
		>
			<Chips label="Reason" options={OPTIONS} value={reason} onChange={setReason} />
		</ProducedDialog>
	);
}
