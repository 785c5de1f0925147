// Asks once before a weight above its target is booked.
import { minus } from "../../../rules/quantities";
import { amountText, kgText } from "../../../rules/wording";
import { Confirm } from "../layout";

export const WRONG_UNIT_QUESTION = "Is the scale set to g or kg?";

export default function ExcessDialog({ product, target, sum, netKg, implausible, ...choices }) {
	const planned = amountText(product, target.qtyBase);
	const words = implausible
		? {
				title: WRONG_UNIT_QUESTION,
				text: `${amountText(product, sum)} is over ten times the target of ${planned}.`,
			}
		: {
				title: `${amountText(product, minus(sum, target.qtyBase))} over target`,
				text: `The target is ${planned}. Take some off, or book the true weight.`,
			};
	return (
		<Confirm
			{...words}
			{...choices}
			danger={implausible}
			action={`Book ${kgText(netKg)}`}
			decline="Weigh again"
		/>
	);
}
