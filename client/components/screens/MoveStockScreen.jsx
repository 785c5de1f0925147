// Moves loose stock: scan its location, the item, and then the destination.
import { useState } from "react";
import { linesAt } from "../../../rules/facts/stock";
import { placeKey } from "../../../rules/stock/lines";
import { LOT_ORDERS } from "../../../rules/stock/lotChoice";
import { sortedBy } from "../../../rules/text";
import { amountText, dotted, holdText, itemText, trackingText } from "../../../rules/wording";
import { useStockMove } from "../../hooks/containers/useStockMove";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { useTypedQty } from "../../hooks/ui/useTypedQty";
import { Dialog, LocationChooser, Screen } from "../layout";
import { Button, Empty, List, QuantityPad, Row } from "../ui";
import { stockFacts } from "../warehouse";

const NO_LOCATION = {
	icon: "location-outline",
	title: "Where does it lie?",
	hint: "Scan the location, the item, and then where it goes.",
};
const NOTHING_LOOSE = {
	icon: "cube-outline",
	title: "Nothing lies loose here",
	hint: "What is in a container moves with it, in Containers.",
};

/** What the label states is offered, or else all of the line, so a whole pile needs no tap. */
function HowMuchAndWhere({ product, line, move }) {
	const entry = useTypedQty(product.baseUnit, line.packQty ?? line.qtyBase);
	const [choosing, setChoosing] = useState(false);
	const moveTo = (location, view) => move.moveTo(location, view, entry);
	const why = entry.qty === null && "Type a quantity";
	return (
		<Dialog
			title={itemText(product, line)}
			subtitle={dotted(`${amountText(product, line.qtyBase)} here`, holdText(line))}
			scan={{
				prompt: "Scan the destination",
				on: { location: ({ location }, view) => moveTo(location, view) },
			}}
			keypad={!line.serial && <QuantityPad product={product} entry={entry} />}
			footer={
				<Button main title="Choose destination" why={why} onPress={() => setChoosing(true)} />
			}
			onClose={() => move.setInHand(null)}
		>
			{choosing && (
				<LocationChooser title="Move to" onChoose={moveTo} onClose={() => setChoosing(false)} />
			)}
		</Dialog>
	);
}

export default function MoveStockScreen({ navigation, route }) {
	const view = useView();
	const from = view.locations.get(route.params?.locationId);
	const move = useStockMove(from?.id);
	const [choosing, setChoosing] = useState(false);
	useLiveTopics("stock");

	const productOf = ({ productId }) => view.products.get(productId);
	const lines = from ? linesAt(view, { locationId: from.id }).sort(LOT_ORDERS.fefo) : [];
	const goTo = ({ id }) => navigation.setParams({ locationId: id });
	const place = { location: ({ location }) => goTo(location) };
	const item = { product: move.scanItem };
	const row = ({ item: line }) => (
		<Row
			title={productOf(line).name}
			{...stockFacts(line, trackingText(line) ?? productOf(line).sku)}
			value={amountText(productOf(line), line.qtyBase)}
			onPress={() => move.setInHand(line)}
		/>
	);
	return (
		<Screen
			list
			icon="swap-horizontal-outline"
			title="Move stock"
			subtitle={from && `From ${from.code}`}
			scan={
				from
					? { prompt: "Scan the item, or tap it", on: { ...item, ...place } }
					: { prompt: "Scan the location", on: { ...place, ...item } }
			}
			footer={
				<Button
					main={!from}
					title={from ? "Another location" : "Choose location"}
					onPress={() => setChoosing(true)}
				/>
			}
		>
			<List
				rows
				data={sortedBy(lines, (line) => productOf(line).name)}
				keyExtractor={placeKey}
				renderItem={row}
				ListEmptyComponent={<Empty {...(from ? NOTHING_LOOSE : NO_LOCATION)} />}
			/>
			{choosing && (
				<LocationChooser title="Move from" onChoose={goTo} onClose={() => setChoosing(false)} />
			)}
			{move.inHand && (
				<HowMuchAndWhere product={productOf(move.inHand)} line={move.inHand} move={move} />
			)}
		</Screen>
	);
}
