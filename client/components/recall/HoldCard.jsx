// One hold: why, since when, what is on hand, and the use that was booked in spite of it.
import { useNavigation } from "@react-navigation/native";
import { amountText, dotted } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { nameOf, productOf } from "../../services/recall/events";
import { momentText } from "../../services/ui/times";
import { Banner, Button, Card, Pill, Stack, Txt } from "../ui";

const SPACED = { marginHorizontal: SPACE.md, marginBottom: SPACE.md };

export default function HoldCard({ view, hold, onRelease }) {
	const navigation = useNavigation();
	const { productId, lot, serial, releasedAt } = hold;
	const product = productOf(view, hold);
	const name = nameOf(view, hold);
	const state = releasedAt
		? { tone: "slate", text: "Released" }
		: { tone: "rose", text: "On hold" };
	const signed = (userId, at) => dotted(view.people.get(userId)?.name, momentText(at));
	const recall = () => navigation.push("Recall", { productId, ...(serial ? { serial } : { lot }) });
	return (
		<Card role="region" aria-label={name} tone={state.tone} style={SPACED}>
			<Stack row wrap>
				<Txt bold size="strong">
					{name}
				</Txt>
				<Pill {...state} />
			</Stack>
			<Txt>{hold.reason}</Txt>
			<Txt size="small" tone="soft">
				{dotted(`${amountText(product, hold.onHand)} on hand`, signed(hold.userId, hold.at))}
			</Txt>
			{hold.lateUses.map((use) => (
				<Banner
					key={use.orderId}
					tone="warn"
					text={`${amountText(product, use.qtyBase)} went to ${use.number ?? "a lost order"}, and was booked after the hold`}
					detail={signed(use.userId, use.at)}
				/>
			))}
			{releasedAt && (
				<Txt size="small">
					{dotted(`Released: ${hold.releaseReason}`, signed(hold.releasedBy, releasedAt))}
				</Txt>
			)}
			<Stack row wrap>
				<Button
					icon="git-network-outline"
					title="Recall"
					label={`Recall of ${name}`}
					onPress={recall}
				/>
				{!releasedAt && (
					<Button
						icon="lock-open-outline"
						title="Release"
						label={`Release ${name}`}
						onPress={onRelease}
					/>
				)}
			</Stack>
		</Card>
	);
}
