// One line of a review: what was expected, what was counted, and what posting makes of it.
import { isLarge, isWithinDoubt, LARGE_PCT, needsApproval } from "../../../rules/counts/review";
import { isCounted } from "../../../rules/counts/tally";
import { holdTextOn } from "../../../rules/facts/stock";
import { dotted, itemText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import {
	countersText,
	differenceText,
	overruledIn,
	pctText,
	remarkText,
	replacedText,
	stampText,
	whereText,
} from "../../services/counting/words";
import { Card, Pill, Stack, Txt } from "../ui";

function figuresText(line) {
	const { expectedQty, countedQty, plusMinus } = line;
	const counted = `${countedQty}${plusMinus ? ` ± ${plusMinus}` : ""}`;
	if (expectedQty === null) return isCounted(line) ? `Counted ${counted}` : "Not counted";
	const found = isCounted(line) && !line.foundAt ? `counted ${counted}` : "not counted";
	return dotted(`Expected ${expectedQty}, ${found}`, pctText(line));
}

export default function DifferenceCard({ count, line, onPress }) {
	const view = useView();
	const product = view.products.get(line.productId);
	const isOverLimit = needsApproval(count, line);
	const tone = line.recount ? "rose" : isLarge(line) || isOverLimit ? "amber" : "slate";
	const remark = remarkText(view, line);
	const held = holdTextOn(view, line);
	return (
		<Card tone={tone} onPress={onPress}>
			<Stack gap="none">
				<Txt bold>{itemText(product, line)}</Txt>
				<Txt size="small" tone="soft">
					{dotted(product.sku, whereText(view, line), countersText(view, line.entries))}
				</Txt>
				{Boolean(held) && (
					<Txt bold size="small" tone="rose">
						{held}
					</Txt>
				)}
				<Txt>{figuresText(line)}</Txt>
			</Stack>
			{Boolean(line.differenceQty) && (
				<Stack row wrap>
					<Txt bold size="title" tone={tone === "slate" ? "text" : tone}>
						{differenceText(product, line.differenceQty)}
					</Txt>
					{isLarge(line) && <Pill text={`Over ${LARGE_PCT}%`} />}
					{isOverLimit && <Pill text="Needs a supervisor" />}
					{line.estimated && (
						<Pill tone="sky" text={isWithinDoubt(line) ? "Within the estimate" : "Estimated"} />
					)}
				</Stack>
			)}
			{overruledIn(line).map((sum, index) => (
				<Txt key={index} size="small" tone="soft">
					{dotted(replacedText(product, sum), stampText(view, sum))}
				</Txt>
			))}
			{Boolean(line.note) && <Txt size="small" tone="soft">{`Note: ${line.note}`}</Txt>}
			{Boolean(remark) && (
				<Txt bold size="small" tone={tone}>
					{remark}
				</Txt>
			)}
		</Card>
	);
}
