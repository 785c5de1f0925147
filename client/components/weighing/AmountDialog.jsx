// Takes an amount of one product, from the scale or on the keypad, against a target.
import { standing } from "../../../rules/production/targets";
import { knownUnit } from "../../../rules/units/table";
import { partText } from "../../../rules/wording";
import { WRONG_UNIT_QUESTION } from "../../services/weighing/doubts";
import { Dialog } from "../layout";
import { Banner, Button, QuantityPad, Stack, Txt } from "../ui";
import ScalePanel from "./ScalePanel";
import TargetGauge from "./TargetGauge";

function promptFor({ vessel, reading, tareKg, weighing }, { weighs }) {
	if (!weighs || weighing) return "Confirm, or scan the scale";
	if (vessel === "from") return reading ? "Take some, and scan the scale" : "Scan the scale first";
	return tareKg === null ? "Scan the scale before you add" : "Scan the scale";
}

function quantityQuestion({ name, baseUnit }) {
	const lacks = knownUnit(baseUnit)?.kind === "volume" ? "density" : "unit weight";
	return { text: `How many ${baseUnit} is that?`, detail: `${name} has no ${lacks} on record.` };
}

/**
 * `amount` comes from `useAmount`, and `gauge` is `TargetGauge`'s props. `notes` go above the
 * figures, and the children below. `why` disables Confirm, and is then what to scan next.
 */
export default function AmountDialog(props) {
	const { product, amount, scale, scan, gauge, why, notes, onConfirm, children, ...dialog } = props;
	const { weighs } = amount;
	const isImplausible = weighs && gauge && standing(gauge.target, gauge.sum) === "implausible";
	const footer = (
		<Stack row align="stretch">
			{amount.canKey && <Button title="By quantity" onPress={amount.toKeypad} />}
			<Button main grow title="Confirm" why={why || amount.missing} onPress={onConfirm} />
		</Stack>
	);
	return (
		<Dialog
			{...dialog}
			scan={{ ...scan, prompt: why || promptFor(scale, amount) }}
			keypad={!weighs && <QuantityPad product={product} entry={amount.entry} />}
			footer={footer}
		>
			{notes}
			{amount.needsQuantity && <Banner tone="warn" {...quantityQuestion(product)} />}

			{(weighs || scale.reading) && (
				<ScalePanel scale={scale} product={product} onRefused={scan.onRefused} />
			)}
			{isImplausible && <Banner tone="warn" text={WRONG_UNIT_QUESTION} />}
			{gauge && weighs && <TargetGauge {...gauge} />}
			{gauge && !weighs && (
				<Txt bold>{`${partText(gauge.product, gauge.booked, gauge.target.qtyBase)} deducted`}</Txt>
			)}
			{children}
		</Dialog>
	);
}
