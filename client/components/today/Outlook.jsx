// What needs attention now: late orders, shortages, lots that expire, and refused actions.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EXPIRY_WARNING_DAYS } from "../../../rules/reports/outlook";
import { plural } from "../../../rules/text";
import { amountText, holdText, itemText, partText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { expiryText } from "../../services/today/words";
import { dueText } from "../../services/ui/times";
import { Chooser } from "../layout";
import { Section } from "../ui";
import OrderChooser from "./OrderChooser";
import { Tile, Tiles } from "./Tile";

const stockText = ({ product, stockQty, neededQty }) =>
	`${partText(product, stockQty, neededQty)} in stock`;

const describeShortage = (need) => ({
	title: need.product.name,
	detail: `${stockText(need)} · ${plural(need.lacking.length, "order")} not covered`,
	value: `${amountText(need.product, need.neededQty - need.stockQty)} short`,
	valueTone: "rose",
});

const describeLot = (lot) => ({
	title: itemText(lot.product, lot),
	detail: amountText(lot.product, lot.qtyBase),
	warning: holdText(lot),
	value: expiryText(lot.daysLeft),
	valueTone: lot.daysLeft < 0 ? "rose" : "amber",
});

/** A tile that counts, and names the first of what it counts. */
const CountTile = ({ count, first, tone = "rose", ...tile }) => (
	<Tile
		{...tile}
		values={[count > 0 ? String(count) : "None"]}
		note={first && (count > 1 ? `${first} and ${count - 1} more` : first)}
		tone={count > 0 ? tone : undefined}
	/>
);

export default function Outlook({ outlook: { today, late, short, expiring } }) {
	const navigation = useNavigation();
	const refused = useView((view) => view.refusedActions.by("status", "open").length);
	const [opened, setOpened] = useState(null);
	const [productId, setProductId] = useState(null);
	const shortage = short.find(({ product }) => product.id === productId);
	const close = () => setOpened(null);
	const due = ({ dueDate }) => dueDate && dueText(dueDate, today);
	const recall = ({ product, lot, serial }) =>
		navigation.navigate("Recall", { productId: product.id, ...(serial ? { serial } : { lot }) });
	return (
		<Section title="Right now">
			<Tiles>
				<CountTile
					icon="time-outline"
					name="Late orders"
					count={late.length}
					first={late[0]?.number}
					onPress={() => setOpened("late")}
				/>
				<CountTile
					icon="cube-outline"
					name="Shortages"
					count={short.length}
					first={short[0]?.product.name}
					onPress={() => setOpened("short")}
				/>
				<CountTile
					icon="hourglass-outline"
					name="Expiring lots"
					count={expiring.length}
					first={expiring[0]?.product.name}
					tone="amber"
					onPress={() => setOpened("expiring")}
				/>
				<CountTile
					icon="alert-circle-outline"
					name="Refused"
					count={refused}
					tone="amber"
					onPress={() => navigation.navigate("Refused")}
				/>
			</Tiles>
			{opened === "late" && (
				<OrderChooser
					title="Late orders"
					orders={late}
					value={due}
					empty="No open order is late"
					onClose={close}
				/>
			)}
			{opened === "short" && (
				<Chooser
					title="Shortages"
					subtitle="For all open orders together. Held and expired stock does not count."
					items={short}
					describe={describeShortage}
					empty="Stock covers the open orders"
					onChoose={({ product }) => setProductId(product.id)}
					onClose={close}
				/>
			)}
			{opened === "short" && shortage && (
				<OrderChooser
					title={`Short of ${shortage.product.name}`}
					subtitle={`${stockText(shortage)}. It goes to started orders first, then by due date.`}
					orders={shortage.lacking}
					value={due}
					onClose={() => setProductId(null)}
				/>
			)}
			{opened === "expiring" && (
				<Chooser
					title="Expiring lots"
					subtitle={`In stock, with ${EXPIRY_WARNING_DAYS} days or fewer left`}
					items={expiring}
					describe={describeLot}
					empty="No lot is about to expire"
					onChoose={recall}
					onClose={close}
				/>
			)}
		</Section>
	);
}
