// Takes an amount of one product, from the scale or on the keypad, against a target.
import { useState } from "react";
import { standing } from "../../../rules/production/targets";
import { plus } from "../../../rules/quantities";
import { outcomeOf } from "../../../rules/refusal";
import { kgPerUnit, measure } from "../../../rules/weights";
import { amountText } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { useTypedQty } from "../../hooks/ui/useTypedQty";
import { Dialog } from "../layout";
import { Banner, Button, QuantityPad, Stack, Txt } from "../ui";
import ExcessDialog, { WRONG_UNIT_QUESTION } from "./ExcessDialog";
import ScalePanel from "./ScalePanel";
import TargetGauge from "./TargetGauge";

/**
 * `by` is how it starts: on the "keypad", waiting for the "scale", or "scaleOnly". A weight whose
 * standing is in `asksWhen` needs an acknowledgement. `onBook(body, sum, view)` runs in `attempt`,
 * and clears the scale.
 */
export default function AmountDialog(props) {
	const { product, target, booked, offered, by, asksWhen, scale, on, onBook, children, ...dialog } =
		props;
	const entry = useTypedQty(product.baseUnit, offered);
	const [waitsForScale, setWaitsForScale] = useState(by !== "keypad");
	const [asking, setAsking] = useState(false);
	const once = useOnce();

	// The dialog stays from one product to the next, since a new one takes twice as long to show.
	const [productId, setProductId] = useState(product.id);
	if (productId !== product.id) {
		setProductId(product.id);
		entry.setTyped(null);
		entry.setUnitCode(product.baseUnit);
		setWaitsForScale(by !== "keypad");
		setAsking(false);
	}

	const weighs = waitsForScale || (Boolean(scale.reading) && kgPerUnit(product) !== null);
	const body = weighs ? scale.body : { qty: entry.qty, unitCode: entry.unitCode, ...scale.body };
	const pending = outcomeOf(() => measure(product, body)).value?.qtyBase ?? 0;
	const sum = plus(booked, pending);
	const stands = weighs && target && pending > 0 ? standing(target, sum) : null;

	function book() {
		setAsking(false);
		once((view) => onBook(body, sum, view));
	}

	function weighAgain() {
		setAsking(false);
		scale.clear();
	}

	function switchToKeypad() {
		scale.clear();
		setWaitsForScale(false);
	}

	const missing = weighs
		? !scale.reading && "Waiting for the scale"
		: entry.qty === null && "Type a quantity";
	const footer = (
		<Stack row align="stretch">
			{weighs && by !== "scaleOnly" && <Button title="By quantity" onPress={switchToKeypad} />}
			<Button
				main
				grow
				title="Confirm"
				why={missing}
				onPress={asksWhen.includes(stands) ? () => setAsking(true) : book}
			/>
		</Stack>
	);
	const prompt = weighs && !scale.reading ? "Scan the scale" : "Confirm, or scan the scale";
	return (
		<Dialog
			{...dialog}
			scan={{ prompt, on }}
			keypad={!weighs && <QuantityPad product={product} entry={entry} />}
			footer={footer}
		>
			{(weighs || scale.reading) && <ScalePanel scale={scale} />}
			{children}
			{stands === "implausible" && <Banner tone="warn" text={WRONG_UNIT_QUESTION} />}
			{target && weighs && (
				<TargetGauge target={target} unit={product.baseUnit} booked={booked} pending={pending} />
			)}
			{target && !weighs && (
				<Txt bold>{`${booked} of ${amountText(product, target.qtyBase)} deducted`}</Txt>
			)}

			{asking && scale.weighing && (
				<ExcessDialog
					product={product}
					target={target}
					sum={sum}
					netKg={scale.weighing.weightKg}
					implausible={stands === "implausible"}
					onConfirm={book}
					onClose={weighAgain}
				/>
			)}
		</Dialog>
	);
}
