// One line of a review: what was expected, what was counted, and what posting makes of it.
import { isLarge, LARGE_PCT } from "../../../rules/counts/review";
import { dotted, itemText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import {
	countersText,
	pctText,
	remarkText,
	replacedText,
	differenceText,
	stampText,
	whereText,
} from "../../services/counting/words";
import { Card, Pill, Stack, Txt } from "../ui";

export default function DifferenceCard({ line, onPress }) {
	const view = useView();
	const product = view.products.get(line.productId);
	const tone = line.recount ? "rose" : isLarge(line) ? "amber" : "slate";
	const overruled = line.replaced.filter(({ userId }) => userId !== line.entries[0]?.userId);
	return (
		<Card tone={tone} onPress={onPress}>
			<Stack gap="none">
				<Txt bold>{itemText(product, line)}</Txt>
				<Txt size="small" tone="soft">
					{dotted(product.sku, whereText(view, line), countersText(view, line.entries))}
				</Txt>
				<Txt>
					{dotted(`Expected ${line.expectedQty}, counted ${line.countedQty}`, pctText(line))}
				</Txt>
			</Stack>
			<Stack row wrap>
				{!line.skipped && (
					<Txt bold size="title" tone={tone === "slate" ? "text" : tone}>
						{differenceText(product, line.differenceQty)}
					</Txt>
				)}
				{isLarge(line) && <Pill text={`Over ${LARGE_PCT}%`} />}
				{line.estimated && <Pill tone="sky" text="Estimated" />}
			</Stack>
			{overruled.map((sum, index) => (
				<Txt key={index} size="small" tone="soft">
					{dotted(replacedText(product, sum), stampText(view, sum))}
				</Txt>
			))}
			{Boolean(line.note) && <Txt size="small" tone="soft">{`Note: ${line.note}`}</Txt>}
			{Boolean(remarkText(line)) && (
				<Txt bold size="small" tone={tone}>
					{remarkText(line)}
				</Txt>
			)}
		</Card>
	);
}
