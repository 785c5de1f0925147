// The one summary before an order is completed. It asks for whatever is missing.
import { useState } from "react";
import { remainingOf, shortComponents } from "../../../rules/production/targets";
import { toBaseQty } from "../../../rules/quantities";
import { generalRefusals } from "../../../rules/refusals/general";
import { stockRefusals } from "../../../rules/refusals/stock";
import { checkTracking } from "../../../rules/stock/lines";
import { sameText } from "../../../rules/text";
import { amountText } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { useView } from "../../hooks/queue/useWork";
import { checkSerialsAreNew } from "../../../rules/production/lifecycle";
import { draftBody } from "../../services/production/completionDraft";
import { clearError } from "../../src/stores/noticeStore";
import { draftCompletion, stepOrder } from "../../hooks/production/orderSteps";
import { useWorkStore } from "../../src/stores/workStore";
import { Dialog, QuantityDialog } from "../layout";
import { Banner, Button, Card, Input, Labelled, Row } from "../ui";
import { MassFigures } from "../weighing";
import { progressText } from "./OrderFacts";
import OutputLocationRow from "./OutputLocationRow";
import SerialList from "./SerialList";

function Shortages({ order }) {
	const products = useView((view) => view.products);
	const texts = shortComponents(order, (id) => products.get(id)).map(
		({ productId, target, used }) => {
			const product = products.get(productId);
			return `${amountText(product, remainingOf(target, used))} ${product.name}`;
		},
	);
	return (
		texts.length > 0 && (
			<Banner tone="warn" text="Components still short" detail={texts.join(", ")} />
		)
	);
}

/** What is entered here, such as a pallet's serials, outlasts a look at another order. */
export default function CompleteDialog({ order, onClose }) {
	const drafts = useWorkStore((work) => work.completionDrafts);
	const draft = draftBody(order, drafts[order.id]);
	const product = useView((view) => view.products.get(order.productId));
	const [counting, setCounting] = useState(false);
	const once = useOnce();
	const serials = draft.serials ?? [];
	const bySerial = product.tracking === "serial";
	const producedQty = draft.producedQty ?? (order.producedQty || serials.length);
	const shown = { ...order, ...draft, producedQty };

	function change(fields) {
		clearError();
		draftCompletion(order, fields);
	}

	function addSerial(serial, view) {
		checkTracking(product, { serial }, 1);
		checkSerialsAreNew(view, product.id, [serial]);
		if (serials.some((other) => sameText(other, serial)))
			throw generalRefusals.listedTwice(`Serial ${serial}`);
		change({ serials: [...serials, serial] });
	}

	function addLabel(match, view) {
		if (match.product.id !== product.id) throw stockRefusals.serialNeeded(product);
		addSerial(match.serial, view);
	}

	const place = ({ id }) => change({ outputLocationId: id });
	const scan = {
		prompt: bySerial ? "Scan each serial, or the location" : "Scan the output location",
		on: {
			location: ({ location }) => place(location),
			...(bySerial && { product: addLabel, text: addSerial }),
		},
	};
	const complete = () => once(() => stepOrder(order, "complete", { ...draft, producedQty }));
	return (
		<Dialog
			title={`Complete ${order.number}`}
			subtitle={product.name}
			scan={scan}
			footer={<Button main title="Complete" icon="checkmark-done" onPress={complete} />}
			onClose={onClose}
		>
			<Card flush>
				<Row
					icon="layers-outline"
					title="Produced"
					value={progressText(shown, product)}
					valueTone={producedQty > 0 ? "amber" : "rose"}
					onPress={() => setCounting(true)}
				/>
				<OutputLocationRow order={shown} onChoose={place} />
			</Card>
			{producedQty === 0 && !bySerial && (
				<Button
					title={`As planned: ${amountText(product, order.plannedQty)}`}
					onPress={() => change({ producedQty: order.plannedQty })}
				/>
			)}
			{product.tracking === "batch" && (
				<Labelled icon="pricetags-outline" label="Output lot">
					<Input
						scans="own"
						label="Output lot"
						value={draft.lot ?? order.number}
						placeholder={order.number}
						onChangeText={(lot) => change({ lot })}
					/>
				</Labelled>
			)}
			{bySerial && (
				<SerialList
					serials={serials}
					needed={producedQty || order.plannedQty}
					onChange={(rest) => change({ serials: rest })}
				/>
			)}
			<Shortages order={order} />
			<MassFigures order={shown} />
			{counting && (
				<QuantityDialog
					title="Produced quantity"
					product={product}
					offered={producedQty || null}
					onConfirm={({ qty, unitCode }) =>
						change({ producedQty: toBaseQty(product, qty, unitCode) })
					}
					onClose={() => setCounting(false)}
				/>
			)}
		</Dialog>
	);
}
