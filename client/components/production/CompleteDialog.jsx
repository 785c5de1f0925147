// The one summary before an order is completed. It asks for whatever is missing.
import { useState } from "react";
import { completeOrder } from "../../../rules/actions/orders";

import { shortOfPlan } from "../../../rules/production/remainder";
import { minus } from "../../../rules/quantities";

import { amountText, dotted } from "../../../rules/wording";
import { performStoring } from "../../hooks/production/orderSteps";
import { placeScans, serialScans } from "../../hooks/production/storageScans";
import { useDrafts } from "../../hooks/production/useDrafts";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { completionOf } from "../../services/production/completionDraft";
import { batchesShort, unusedMaterial, withPlannedUses } from "../../services/production/material";
import { clearError } from "../../src/stores/noticeStore";
import { actorNow } from "../../src/stores/workStore";
import { Dialog } from "../layout";
import { Banner, Button, Card, Row } from "../ui";
import { MassFigures } from "../weighing";
import CompleteButtons, { UnusedBanner } from "./CompleteButtons";
import EarlierComponent from "./EarlierComponent";
import { progressText } from "./OrderFacts";
import SerialList from "./SerialList";
import StorageFields from "./StorageFields";
import TotalEditor from "./TotalEditor";

function producedDetail({ order, product, isStale, hasRest }) {
	if (isStale) return `Changed to ${amountText(product, order.producedQty)} meanwhile`;
	if (order.storedQty === 0) return null;
	const expiry = !hasRest && order.expiry && `Expires ${order.expiry}`;
	return dotted(`${amountText(product, order.storedQty)} in stock`, expiry);
}

/** What is entered here, such as a pallet's serials, outlasts a look at another order and a restart. */
export default function CompleteDialog({ order, open, onClose }) {
	const view = useView();
	const drafts = useDrafts();
	const [isCounting, setCounting] = useState(false);
	const once = useOnce();
	const draft = drafts.draftOf(order);
	const completion = completionOf(view, order, draft);
	const { product, body, shown, hasRest, isStale } = completion;
	const serials = body.serials ?? [];
	const bySerial = product.tracking === "serial";
	const shortQty = shown.producedQty > 0 ? shortOfPlan(shown) : 0;
	const { items } = unusedMaterial(view, [shown]);
	const afterwards = withPlannedUses(view, shown, actorNow());
	const shortBatches = batchesShort(view, order);

	function change(fields) {
		clearError();
		return drafts.change([order], () => fields);
	}
	const changeSerials = (next) => change({ serials: next });

	function complete(useAsPlanned) {
		if (isStale) return setCounting(true);
		return once(async () => {
			const fields = { ...body, ...(useAsPlanned && { useAsPlanned }) };
			const action = await performStoring(completeOrder, order, fields, open);
			drafts.change([order], () => ({ sentAs: action.body.id }));
			const [, remainder] = action.decision.records.orders;
			return `Completed ${order.number}${remainder ? `, and released ${remainder.number}` : ""}`;
		});
	}

	const scan = {
		prompt: bySerial ? "Scan each serial, or the location" : "Scan the output location",
		on: { ...placeScans(change), ...(bySerial && serialScans(product, serials, changeSerials)) },
	};
	return (
		<Dialog
			title={`Complete ${order.number}`}
			subtitle={product.name}
			scan={hasRest || bySerial ? scan : undefined}
			footer={
				<CompleteButtons title="Complete" hasUnused={items.length > 0} onComplete={complete} />
			}
			onClose={onClose}
		>
			<Card flush>
				<Row
					icon="layers-outline"
					title="Produced"
					detail={producedDetail(completion)}
					value={progressText(shown, product)}
					valueTone={shown.producedQty > 0 && !isStale ? "amber" : "rose"}
					onPress={() => setCounting(true)}
				/>
				{shortQty > 0 && (
					<Row
						title={`New order for the other ${amountText(product, shortQty)}`}
						checked={Boolean(draft.remainder)}
						onPress={() => change({ remainder: !draft.remainder })}
					/>
				)}
			</Card>
			{shown.producedQty === 0 && !bySerial && (
				<Button
					title={`As planned: ${amountText(product, order.plannedQty)}`}
					onPress={() => change({ producedQty: order.plannedQty, seenQty: order.producedQty })}
				/>
			)}
			<UnusedBanner items={items} />
			{shortBatches.length > 0 && (
				<Banner tone="warn" text={`Short in batch ${shortBatches.join(", ")}`} />
			)}
			{hasRest && (
				<StorageFields order={shown} product={product} entered={draft} onChange={change} />
			)}
			{!hasRest && product.tracking !== "none" && (
				<EarlierComponent order={afterwards} product={product} expiry={order.expiry} />
			)}
			{bySerial && (hasRest || order.storedQty < order.plannedQty) && (
				<SerialList
					serials={serials}
					needed={minus(shown.producedQty || order.plannedQty, order.storedQty)}
					onChange={changeSerials}
				/>
			)}
			<MassFigures order={afterwards} />
			{isCounting && <TotalEditor completion={completion} onClose={() => setCounting(false)} />}
		</Dialog>
	);
}
