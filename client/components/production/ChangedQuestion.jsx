// Asks what a keyed total means, now that someone has changed the quantity that it was keyed over.
import { entryForTotal } from "../../../rules/production/output";
import { refusalOf } from "../../../rules/refusal";
import { amountText } from "../../../rules/wording";
import { Dialog } from "../layout";
import { Button, Txt } from "../ui";

/** `keyed` is `{producedQty, seenQty}`. `onChoose(totalQty)` gets the total that is meant. */
export default function ChangedQuestion({ order, product, keyed, onChoose, onClose }) {
	const amount = (qty) => amountText(product, qty);
	const refusal = refusalOf(() => entryForTotal(order, product, keyed, {}));
	const readings = refusal?.details.readings ?? { replace: `Use ${amount(keyed.producedQty)}` };
	const totalFor = (reading) => entryForTotal(order, product, keyed, { reading }).totalQty;
	const choices = new Map([[order.producedQty, `Keep ${amount(order.producedQty)}`]]);
	for (const [reading, title] of Object.entries(readings)) {
		const totalQty = Math.max(0, totalFor(reading) ?? order.producedQty);
		if (!choices.has(totalQty)) choices.set(totalQty, title);
	}
	return (
		<Dialog title="The quantity has changed" onClose={onClose}>
			<Txt>
				{`You entered ${amount(keyed.producedQty)} when ${order.number} had ${amount(keyed.seenQty)}. ` +
					`It now has ${amount(order.producedQty)}.`}
			</Txt>
			{[...choices].reverse().map(([totalQty, title]) => (
				<Button key={totalQty} title={title} onPress={() => onChoose(totalQty)} />
			))}
		</Dialog>
	);
}
