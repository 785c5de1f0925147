// One product's lot both ways. A tap goes on to the next lot, or to an order that has none.
import { useNavigation } from "@react-navigation/native";
import { amountText, itemText } from "../../../rules/wording";
import { ORDER_STATES } from "../../constants/orderStates";
import { useView } from "../../hooks/queue/useWork";
import { Button, Card, Row, Section, Stack, Txt } from "../ui";

/** `trace` is an item of `GET /lot-trace`. */
export default function LotLinks({ trace: { productId, lot, madeBy, usedBy } }) {
	const navigation = useNavigation();
	const products = useView((view) => view.products);
	const product = products.get(productId);
	const toLot = (next) => () =>
		navigation.push("LotTrace", { lot: next.lot, productId: next.productId });
	const toOrder =
		({ orderId }) =>
		() =>
			navigation.push("Order", { id: orderId });

	function inputRow(input) {
		const part = products.get(input.productId);
		return (
			<Row
				key={part.id + input.lot}
				icon="enter-outline"
				title={itemText(part, input)}
				value={amountText(part, input.qtyBase)}
				onPress={input.lot ? toLot(input) : undefined}
			/>
		);
	}

	function userRow(link) {
		const made = products.get(link.outputProductId);
		const next = { productId: made.id, lot: made.tracking === "none" ? null : link.outputLot };
		return (
			<Row
				key={link.orderId}
				icon="exit-outline"
				title={itemText(made, next)}
				detail={`${link.number} · ${ORDER_STATES[link.status].label}`}
				value={amountText(product, link.qtyBase)}
				onPress={next.lot ? toLot(next) : toOrder(link)}
			/>
		);
	}

	return (
		<Stack gap="lg">
			<Txt role="heading" bold size="title">
				{itemText(product, { lot })}
			</Txt>
			<Section title="What went into it">
				{madeBy.length === 0 && <Txt tone="soft">No order here made this lot.</Txt>}
				{madeBy.map((link) => (
					<Card flush key={link.orderId}>
						<Row
							icon="construct-outline"
							title={`Made by ${link.number}`}
							value={amountText(product, link.qtyBase)}
							valueTone="amber"
							onPress={toOrder(link)}
						/>
						{link.inputs.map(inputRow)}
					</Card>
				))}
			</Section>
			<Section title="Orders that used it">
				{usedBy.length === 0 ? (
					<Txt tone="soft">No order has used this lot.</Txt>
				) : (
					<Card flush>{usedBy.map(userRow)}</Card>
				)}
			</Section>
			<Button
				title="All its movements"
				icon="swap-horizontal"
				onPress={() => navigation.push("Movements", { lot, productId })}
			/>
		</Stack>
	);
}
