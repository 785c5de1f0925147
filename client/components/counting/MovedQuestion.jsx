// Asks whether a quantity still holds, since its stock moved while the line was open.
import { Dialog } from "../layout";
import { Button, Stack, Txt } from "../ui";

export default function MovedQuestion({ quantity, saveAnyway, startAgain, close }) {
	const footer = (
		<Stack row align="stretch">
			<Button grow title="Yes, save it" onPress={saveAnyway} />
			<Button grow main title="Count again" onPress={startAgain} />
		</Stack>
	);
	return (
		<Dialog title="Stock moved while you counted" footer={footer} onClose={close}>
			<Txt>{`Is ${quantity} still right?`}</Txt>
		</Dialog>
	);
}
