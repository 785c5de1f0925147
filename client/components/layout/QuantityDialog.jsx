// Asks for one quantity of a product on the keypad.
import { useTypedQty } from "../../hooks/ui/useTypedQty";
import { useOnce } from "../../hooks/ui/useOnce";
import { Button, QuantityPad } from "../ui";
import Dialog from "./Dialog";

/**
 * `onConfirm({qty, unitCode}, view)` runs inside `attempt`, and the dialog closes once it is
 * accepted. `offered` is a base quantity to start from. Children go above the figures.
 */
export default function QuantityDialog({
	product,
	offered,
	decimals,
	action = "Confirm",
	onConfirm,
	children,
	...dialog
}) {
	const entry = useTypedQty(product.baseUnit, offered);
	const once = useOnce();
	async function confirm() {
		const { qty, unitCode } = entry;
		if (await once((view) => onConfirm({ qty, unitCode }, view))) dialog.onClose();
	}
	const footer = (
		<Button main title={action} why={entry.qty === null && "Type a quantity"} onPress={confirm} />
	);
	const keypad = <QuantityPad product={product} entry={entry} decimals={decimals} />;
	return (
		<Dialog {...dialog} keypad={keypad} footer={footer}>
			{children}
		</Dialog>
	);
}
