// The foot of a Complete: what material is still unused, and the choice to use it as planned.
import { amountText } from "../../../rules/wording";
import { Banner, Button, Stack } from "../ui";

const MOST_NAMED = 6;

export function UnusedBanner({ items }) {
	if (items.length === 0) return null;
	const texts = items.map(({ product, qty }) => `${amountText(product, qty)} ${product.name}`);
	const more = texts.length > MOST_NAMED ? `, and ${texts.length - MOST_NAMED} more` : "";
	return (
		<Banner tone="warn" text="Still unused" detail={texts.slice(0, MOST_NAMED).join(", ") + more} />
	);
}

/** `onComplete(useAsPlanned)`. */
export default function CompleteButtons({ title, why, hasUnused, onComplete }) {
	return (
		<Stack>
			{hasUnused && !why && (
				<Button title="Use as planned and complete" fill="sky" onPress={() => onComplete(true)} />
			)}
			<Button
				main
				title={title}
				icon="checkmark-done"
				why={why}
				onPress={() => onComplete(false)}
			/>
		</Stack>
	);
}
