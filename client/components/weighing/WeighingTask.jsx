// The dialog for what the worker is in the middle of. `weighing` comes from `useWeighing`.
import { findUse } from "../../../rules/production/corrections";
import AllowProductDialog from "./AllowProductDialog";
import AssignDialog from "./AssignDialog";
import ChangeUseDialog from "./ChangeUseDialog";
import DeductDialog from "./DeductDialog";
import OutputPlaceDialog from "./OutputPlaceDialog";
import ReturnDialog from "./ReturnDialog";
import SourceChooser from "./SourceChooser";
import UndoUseDialog from "./UndoUseDialog";
import WeighOutputDialog from "./WeighOutputDialog";

const DIALOGS = {
	allow: AllowProductDialog,
	assign: AssignDialog,
	change: ChangeUseDialog,
	choose: SourceChooser,
	deduct: DeductDialog,
	output: WeighOutputDialog,
	place: OutputPlaceDialog,
	return: ReturnDialog,
	undo: UndoUseDialog,
};

export default function WeighingTask({ order, weighing }) {
	const { task } = weighing;
	// An entry that the server refuses leaves the order, also while its dialog is open.
	if (!task || (task.useId && !findUse(order, task.useId))) return null;
	const TaskDialog = DIALOGS[task.kind];
	const subject = [task.productId, task.lineId, task.useId ?? task.replaces].join();
	return <TaskDialog key={subject} order={order} weighing={weighing} />;
}
