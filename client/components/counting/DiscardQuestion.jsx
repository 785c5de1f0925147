// Asks before a dialog is closed on what was typed into it.
import { Confirm } from "../layout";

export default function DiscardQuestion({ onDiscard, onKeep }) {
	return (
		<Confirm
			danger
			title="Discard what you entered?"
			text="It is not saved yet."
			action="Discard"
			decline="Keep it"
			onConfirm={onDiscard}
			onClose={onKeep}
		/>
	);
}
