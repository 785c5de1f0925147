// What an order needs, how much of each is deducted, and where more of it lies.
import { useState } from "react";
import { undoDeduction } from "../../../rules/actions/components";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { componentProgress } from "../../../rules/production/targets";
import { isExpired } from "../../../rules/stock/lines";
import { amountText } from "../../../rules/wording";
import { STANDINGS } from "../../constants/standings";
import { useView } from "../../hooks/queue/useWork";
import { sourcesFor } from "../../services/weighing/componentSources";
import { placeText } from "../../../rules/facts/stock";
import { attempt } from "../../hooks/queue/attempt";
import { actorNow } from "../../src/stores/workStore";
import { ProductChooser } from "../layout";
import { Button, Card, Row, Section, Txt } from "../ui";
import EntryList from "./EntryList";

function whereToFind(view, order, productId) {
	const { at, timeZone } = actorNow();
	const first = sourcesFor(view, order, { productId }).find(
		(line) => !isExpired(line, at, timeZone),
	);
	return first ? placeText(view, first) : "None in stock";
}

function ComponentCard({ order, component: { productId, target, used, standing }, onChoose }) {
	const product = useView((view) => view.products.get(productId));
	const isWanted = standing === "under" && !isFinished(order);
	const place = useView((view) => isWanted && whereToFind(view, order, productId));
	const { icon, tone, label } = STANDINGS[standing ?? "within"];
	const value = target
		? `${used} of ${amountText(product, target.qtyBase)}`
		: amountText(product, used);
	return (
		<Card flush>
			<Row
				icon={icon}
				tone={tone}
				title={product.name}
				detail={place || (standing && label)}
				value={value}
				valueTone={tone}
				label={`${product.name}, ${value}`}
				onPress={isUnderWay(order) ? () => attempt((view) => onChoose(view, productId)) : undefined}
			/>
			<EntryList
				order={order}
				product={product}
				entries={order.uses.filter((use) => use.productId === productId)}
				undo={undoDeduction}
			/>
		</Card>
	);
}

/** `onChoose(view, productId)` starts a deduction. */
export default function ComponentsSection({ order, onChoose }) {
	const [searching, setSearching] = useState(false);
	const takesAny = order.components.length === 0;

	async function choose({ id }) {
		if (await attempt((view) => onChoose(view, id))) setSearching(false);
	}

	return (
		<Section title="Components">
			{componentProgress(order).map((component) => (
				<ComponentCard
					key={component.productId}
					order={order}
					component={component}
					onChoose={onChoose}
				/>
			))}
			{takesAny && <Txt tone="soft">This order lists no components, so it takes any.</Txt>}
			{takesAny && isUnderWay(order) && (
				<Button title="Choose a component" icon="search" onPress={() => setSearching(true)} />
			)}
			{searching && (
				<ProductChooser title="Component" onChoose={choose} onClose={() => setSearching(false)} />
			)}
		</Section>
	);
}
