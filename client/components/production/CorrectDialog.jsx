// A supervisor's correction of what a finished order produced.
import { useState } from "react";
import { correctProduced } from "../../../rules/actions/output";
import { locationsMovedTo } from "../../../rules/production/storing";
import { plus } from "../../../rules/quantities";
import { orderRefusals } from "../../../rules/refusals/orders";
import { amountText } from "../../../rules/wording";
import { REASONS } from "../../constants/orderStates";
import { serialScans } from "../../hooks/production/storageScans";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { useOrderAction } from "../../hooks/weighing/useOrderAction";
import { Dialog } from "../layout";
import { Button, Card, Chips, Row, Section } from "../ui";
import ProducedDialog from "./ProducedDialog";
import SerialList from "./SerialList";

const OPTIONS = REASONS.correct.map((reason) => ({ value: reason, label: reason }));

/** Units are added by scanning their serials, or else taken out by ticking theirs. */
function SerialCorrection({ order, product, correct, children, ...dialog }) {
	const [added, setAdded] = useState([]);
	const [gone, setGone] = useState([]);
	const once = useOnce();
	const serials = added.length > 0 ? added : gone;
	const producedQty = plus(order.storedQty, added.length || -gone.length);
	const toggle = (serial) =>
		setGone(gone.includes(serial) ? gone.filter((other) => other !== serial) : [...gone, serial]);
	async function confirm() {
		if (await once(() => correct(producedQty, order.producedQty, serials))) dialog.onClose();
	}
	const footer = (
		<Button
			main
			title={`Correct to ${amountText(product, producedQty)}`}
			why={producedQty === order.producedQty && serials.length === 0 && "Scan or tick a serial"}
			onPress={confirm}
		/>
	);
	const scan = { prompt: "Scan a serial to add it", on: serialScans(product, added, setAdded) };
	return (
		<Dialog {...dialog} scan={scan} footer={footer}>
			{children}
			{added.length > 0 ? (
				<SerialList serials={added} onChange={setAdded} />
			) : (
				<Section title="Tick those that were never made">
					<Card flush>
						{order.serials.map((serial) => (
							<Row
								key={serial}
								title={serial}
								checked={gone.includes(serial)}
								onPress={() => toggle(serial)}
							/>
						))}
					</Card>
				</Section>
			)}
		</Dialog>
	);
}

export default function CorrectDialog({ order, product, onClose }) {
	const [reason, setReason] = useState(null);
	const [outputLocationId, setLocationId] = useState(null);
	const places = locationsMovedTo(useView(), order).map(({ id, code }) => ({
		value: id,
		label: code,
	}));
	const take = useOrderAction();

	async function correct(producedQty, seenQty, serials) {
		if (!reason) throw orderRefusals.reasonMissing();
		await take(
			correctProduced,
			{ id: order.id },
			{ producedQty, reason, seenQty, serials, outputLocationId },
		);
		return `Corrected from ${amountText(product, seenQty)} to ${amountText(product, producedQty)}`;
	}

	const shared = {
		order,
		product,
		title: "Correct the quantity",
		subtitle: `It says ${amountText(product, order.producedQty)}. The stock follows.`,
		onClose,
		children: (
			<>
				<Chips label="Reason" options={OPTIONS} value={reason} onChange={setReason} />
				{places.length > 0 && (
					<Section title="Where it lies now">
						<Chips
							label="Where it lies now"
							options={places}
							value={outputLocationId}
							onChange={setLocationId}
						/>
					</Section>
				)}
			</>
		),
	};
	if (product.tracking === "serial") return <SerialCorrection {...shared} correct={correct} />;
	return <ProducedDialog isFinal {...shared} actions={[{ title: "Correct", run: correct }]} />;
}
