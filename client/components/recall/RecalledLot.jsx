// One lot of a recall: its totals, and where it came from and went.
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { amountText, dotted, holdText } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { eventsOf, nameOf, productOf, totalsOf } from "../../services/recall/events";
import { Banner, Card, Figures, Row, Stack, Txt } from "../ui";

const MOST_EVENTS = 50;
const PADDED = { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md };

function RecalledLot({ view, lot }) {
	const navigation = useNavigation();
	const { productId, serial } = lot;
	const product = productOf(view, lot);
	const events = eventsOf(view, lot);
	const name = nameOf(view, lot);
	const startHere = () =>
		navigation.push("Recall", { productId, ...(serial ? { serial } : { lot: lot.lot }) });
	return (
		<Card flush role="region" aria-label={name} tone={lot.hold ? "rose" : undefined}>
			<Row
				title={name}
				detail={dotted(product.sku, lot.expiry && `expiry ${lot.expiry}`)}
				onPress={lot.level > 0 ? startHere : undefined}
			/>
			<Stack style={PADDED}>
				{lot.hold && <Banner tone="warn" text={holdText(lot)} />}
				{lot.onHand === null && (
					<Banner tone="info" text="Its stock carries no lot, so it cannot be followed further" />
				)}
				<Figures figures={totalsOf(product, lot)} />
			</Stack>
			{events
				.slice(0, MOST_EVENTS)
				.map(({ event, document, place, partner, detail, qty, to }, index) => (
					<Row
						key={index}
						title={[event, document ?? place].filter(Boolean).join(" ")}
						detail={dotted(partner, detail)}
						value={amountText(product, event === "Adjusted" ? qty : Math.abs(qty))}
						valueTone={place ? "amber" : "text"}
						onPress={to ? () => navigation.push(...to) : undefined}
					/>
				))}
			{events.length > MOST_EVENTS && (
				<Txt tone="soft" style={PADDED}>
					{`${events.length - MOST_EVENTS} more are in the print and the export.`}
				</Txt>
			)}
		</Card>
	);
}

export default memo(RecalledLot);
