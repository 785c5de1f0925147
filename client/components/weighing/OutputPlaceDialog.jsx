// Asks whether a scanned shelf that holds none of the components is where the output goes.
import { useOnce } from "../../hooks/ui/useOnce";
import { placeOutput } from "../../hooks/production/orderSteps";
import { Confirm } from "../layout";

export default function OutputPlaceDialog({ order, weighing: { task, close } }) {
	const once = useOnce();
	async function confirm() {
		if (await once(() => placeOutput(order, task.location))) close();
	}
	return (
		<Confirm
			title={`Put the output at ${task.location.code}?`}
			text="None of this order's components are there."
			action="Set output location"
			onConfirm={confirm}
			onClose={close}
		/>
	);
}
