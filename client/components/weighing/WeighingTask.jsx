// The dialog for what the worker is in the middle of. `weighing` comes from `useWeighing`.
import AssignDialog from "./AssignDialog";
import DeductDialog from "./DeductDialog";
import OutputPlaceDialog from "./OutputPlaceDialog";
import SourceChooser from "./SourceChooser";
import WeighOutputDialog from "./WeighOutputDialog";

const DIALOGS = {
	assign: AssignDialog,
	choose: SourceChooser,
	deduct: DeductDialog,
	output: WeighOutputDialog,
	place: OutputPlaceDialog,
};

export default function WeighingTask({ order, weighing }) {
	const { task } = weighing;
	const TaskDialog = DIALOGS[task?.kind];
	return task && <TaskDialog order={order} weighing={weighing} />;
}
