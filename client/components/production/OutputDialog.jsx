// Adds output to an order, or stores it at once: a pallet, what was recorded, or a by-product.
import { useState } from "react";
import { output } from "../../../rules/actions/output";
import { placeText } from "../../../rules/facts/stock";
import { inEffect, productIdOf, unstoredQty } from "../../../rules/production/order";
import { plus } from "../../../rules/quantities";
import { plural } from "../../../rules/text";
import { amountText, partText } from "../../../rules/wording";
import { performStoring, recordProduced } from "../../hooks/production/orderSteps";
import { placeScans, serialScans } from "../../hooks/production/storageScans";
import { useDrafts } from "../../hooks/production/useDrafts";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { storageBody } from "../../services/production/completionDraft";
import { clearError } from "../../src/stores/noticeStore";
import { currentView } from "../../src/stores/workStore";
import { Dialog } from "../layout";
import { Button } from "../ui";
import ProducedDialog from "./ProducedDialog";
import SerialList from "./SerialList";
import StorageFields from "./StorageFields";

/** Units that are recorded already get their serials first. */
function amountOfSerials(order, count) {
	const recorded = unstoredQty(order);
	if (count <= recorded) return { storeQty: count };
	if (recorded === 0) return { addQty: count };
	return { producedQty: plus(order.storedQty, count), seenQty: order.producedQty };
}

function SerialsDialog({ order, product, isOwn, store, on, children, ...dialog }) {
	const drafts = useDrafts();
	const once = useOnce();
	const name = isOwn ? "serials" : `serials of ${product.id}`;
	const serials = drafts.draftOf(order)[name] ?? [];
	const change = (next) => drafts.change([order], () => ({ [name]: next }));
	async function confirm() {
		const amount = isOwn ? amountOfSerials(order, serials.length) : { addQty: serials.length };
		if (!(await once(() => store({ ...amount, serials })))) return;
		change([]);
		dialog.onClose();
	}
	const title = serials.length > 0 ? `Store ${plural(serials.length, "unit")}` : "Store";
	return (
		<Dialog
			{...dialog}
			scan={{
				prompt: "Scan each serial, and the place",
				on: { ...on, ...serialScans(product, serials, change) },
			}}
			footer={
				<Button
					main
					title={title}
					why={serials.length === 0 && "Scan a serial"}
					onPress={confirm}
				/>
			}
		>
			{children}
			<SerialList serials={serials} onChange={change} />
		</Dialog>
	);
}

/** `task` is to "add" or to "store". It may name a by-product's `productId`, and a scanned `place`. */
export default function OutputDialog({ order, task, open, onClose }) {
	const product = useView((view) => view.products.get(productIdOf(order, task)));
	const isOwn = !task.productId;
	const last = inEffect(order.outputs).findLast(
		({ productId, storedQty }) => productId === task.productId && storedQty > 0,
	);
	const [entered, setEntered] = useState({
		outputLocationId: last?.locationId,
		lot: last?.lot,
		...task.place,
	});
	const [recordedQty] = useState(isOwn && task.kind === "store" ? unstoredQty(order) : 0);

	function change(fields) {
		clearError();
		setEntered((before) => ({ ...before, ...fields }));
	}

	async function store(amount) {
		const view = currentView();
		const storage = storageBody(view, order, product, entered);
		const body = { ...amount, ...storage, productId: task.productId, store: true };
		const { decision } = await performStoring(output, order, body, open);
		const entry = decision.records.orders[0].outputs.at(-1);
		return `Stored ${amountText(product, entry.storedQty)} in ${placeText(view, entry)}`;
	}

	const shared = {
		order,
		product,
		title: isOwn ? (task.kind === "add" ? "Output" : "Store output") : product.name,
		subtitle: isOwn
			? `${partText(product, order.producedQty, order.plannedQty)} so far`
			: "By-product",
		onClose,
	};
	const fields = <StorageFields {...{ order, product, entered }} onChange={change} />;
	const on = placeScans(change);
	if (product.tracking === "serial") {
		return <SerialsDialog {...{ ...shared, isOwn, store, on }}>{fields}</SerialsDialog>;
	}

	const adding = { title: "Add", run: (addQty) => recordProduced(order, { addQty }) };
	const storing = {
		title: "Store",
		run: (qty) => store(recordedQty > 0 ? { storeQty: qty } : { addQty: qty }),
	};
	const both = last ? [adding, storing] : [storing, adding];
	return (
		<ProducedDialog
			{...shared}
			{...(recordedQty > 0 && {
				subtitle: `${amountText(product, recordedQty)} recorded, not yet in stock`,
			})}
			offered={recordedQty || last?.storedQty}
			means={isOwn && recordedQty === 0 ? "addition" : "part"}
			actions={task.kind === "add" ? both : [storing]}
			scan={{ prompt: "Scan its pallet or location", on }}
		>
			{fields}
		</ProducedDialog>
	);
}
