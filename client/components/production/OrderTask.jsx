// The dialog that is open on an order. `tasks` comes from `useOrderTask`.
import { productIdOf } from "../../../rules/production/order";
import { stillStored } from "../../../rules/production/storing";
import { amountText } from "../../../rules/wording";
import { recordProduced, stepOrder } from "../../hooks/production/orderSteps";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { outputLabels } from "../../services/printing/labels";
import { Confirm, LabelDialog, SkippedDialog } from "../layout";
import CancelDialog from "./CancelDialog";
import CompleteDialog from "./CompleteDialog";
import CorrectDialog from "./CorrectDialog";
import NoteDialog from "./NoteDialog";
import OutputDialog from "./OutputDialog";
import ProducedDialog from "./ProducedDialog";
import ReasonDialog from "./ReasonDialog";
import ScrapDialog from "./ScrapDialog";

function PauseDialog({ order, onClose }) {
	return (
		<ReasonDialog
			step="pause"
			title={`Pause ${order.number}`}
			onTake={(reason) => stepOrder(order, "pause", { reason })}
			onClose={onClose}
		/>
	);
}

function SetDialog({ order, product, onClose }) {
	const run = (producedQty, seenQty) => recordProduced(order, { producedQty, seenQty });
	return (
		<ProducedDialog
			title="Produced quantity"
			subtitle={`${amountText(product, order.producedQty)} so far, ${amountText(product, order.plannedQty)} planned`}
			{...{ order, product, onClose }}
			actions={[{ title: "Set", run }]}
		/>
	);
}

function AsPlannedQuestion({ order, product, onClose }) {
	const once = useOnce();
	const planned = amountText(product, order.plannedQty);
	async function confirm() {
		const body = { producedQty: order.plannedQty, seenQty: order.producedQty };
		if (await once(() => recordProduced(order, body))) onClose();
	}
	return (
		<Confirm
			title={`Change ${amountText(product, order.producedQty)} to ${planned}?`}
			text="What was recorded stays, and the difference is an entry that you can undo."
			action={`Set ${planned}`}
			decline="Keep"
			onConfirm={confirm}
			onClose={onClose}
		/>
	);
}

function OutputLabelDialog({ order, task: { entry }, onClose }) {
	const product = useView((view) => view.products.get(productIdOf(order, entry)));
	const stored = stillStored(order, entry);
	const labels = stored.storedQty > 0 ? outputLabels(product, stored) : [];
	return <LabelDialog labels={labels} onClose={onClose} />;
}

function NotTakenDialog({ task: { skipped }, onClose }) {
	return <SkippedDialog title="Material not booked" skipped={skipped} onClose={onClose} />;
}

const DIALOGS = {
	add: OutputDialog,
	store: OutputDialog,
	set: SetDialog,
	asPlanned: AsPlannedQuestion,
	scrap: ScrapDialog,
	label: OutputLabelDialog,
	note: NoteDialog,
	pause: PauseDialog,
	complete: CompleteDialog,
	cancel: CancelDialog,
	correct: CorrectDialog,
	notTaken: NotTakenDialog,
};

export default function OrderTask({ order, product, tasks: { task, open, close } }) {
	const TaskDialog = DIALOGS[task?.kind];
	return task && <TaskDialog {...{ order, product, task, open }} onClose={close} />;
}
