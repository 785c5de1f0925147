// A question with one way forward and one way back.
import { Button, Stack, Txt } from "../ui";
import Dialog from "./Dialog";

export default function Confirm({
	title,
	text,
	action,
	decline = "Not now",
	danger,
	onConfirm,
	onClose,
	children,
}) {
	const footer = (
		<Stack row align="stretch">
			<Button grow title={decline} onPress={onClose} />
			<Button grow main fill={danger ? "rose" : "amber"} title={action} onPress={onConfirm} />
		</Stack>
	);
	return (
		<Dialog title={title} onClose={onClose} footer={footer}>
			{Boolean(text) && <Txt>{text}</Txt>}
			{children}
		</Dialog>
	);
}
