// Takes a step with one tap on its reason, or on going without one.
import { REASONS, STEP_LABELS } from "../../constants/orderStates";
import { TOUCH } from "../../constants/theme";
import { useOnce } from "../../hooks/ui/useOnce";
import { Dialog } from "../layout";
import { Button, Stack } from "../ui";

const HALF = { flexBasis: "45%", flexGrow: 1, minHeight: TOUCH.main };

/** `onTake(reason, view)` runs inside `attempt`, and the dialog closes once it is accepted. */
export default function ReasonDialog({ step, onTake, children, ...dialog }) {
	const once = useOnce();
	async function take(reason) {
		if (await once((view) => onTake(reason, view))) dialog.onClose();
	}
	const footer = (
		<Button
			main
			fill={step === "cancel" ? "rose" : "amber"}
			title={`${STEP_LABELS[step]} without a reason`}
			onPress={take}
		/>
	);
	return (
		<Dialog {...dialog} footer={footer}>
			{children}
			<Stack row wrap align="stretch">
				{REASONS[step].map((reason) => (
					<Button key={reason} title={reason} onPress={() => take(reason)} style={HALF} />
				))}
			</Stack>
		</Dialog>
	);
}
