// What an order needs, how much of each is deducted, and where more of it lies.
import { useState } from "react";
import { placeText } from "../../../rules/facts/stock";
import { batchCount } from "../../../rules/production/batches";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { componentProgress, isToWeigh } from "../../../rules/production/targets";
import { isSuggestable } from "../../../rules/stock/lines";
import { amountText, dotted, partText } from "../../../rules/wording";
import { STANDINGS } from "../../constants/standings";
import { attempt } from "../../hooks/queue/attempt";
import { useView } from "../../hooks/queue/useWork";
import { useLatest } from "../../hooks/ui/useLatest";
import { sourcesFor } from "../../services/weighing/componentSources";
import { actorNow } from "../../src/stores/workStore";
import { ProductChooser } from "../layout";
import { Button, Card, Row, Section, Txt } from "../ui";
import BatchStepper from "./BatchStepper";
import UseList from "./UseList";

function whereToFind(view, order, productId) {
	const actor = actorNow();
	const first = sourcesFor(view, order, { productId }).find((line) => isSuggestable(line, actor));
	return first ? placeText(view, first) : "None in stock";
}

function ComponentCard({ order, progress, controls }) {
	const { line, productId, target, used, uses, standing } = progress;
	const products = useView((view) => view.products);
	const product = products.get(productId);
	const isWanted = standing === "under" && !isFinished(order);
	const place = useView((view) => isWanted && whereToFind(view, order, productId));
	const { icon, tone, label } = STANDINGS[standing ?? "within"];
	const value = target ? partText(product, used, target.qtyBase) : amountText(product, used);
	const title = dotted(product.name, line?.stage);
	const others = isWanted && line.substitutes?.map((id) => products.get(id)?.name).join(" or ");
	const detail = dotted(
		place || (standing && label),
		line?.strict && "Strict",
		line?.automatic && "Automatic",
		others && `or ${others}`,
	);
	const isOpen = isUnderWay(order) || controls.mayCorrect;
	const choose = useLatest(() => attempt((view) => controls.chooseComponent(view, progress)));
	return (
		<Card flush>
			<Row
				{...{ icon, tone, title, detail, value }}
				valueTone={tone}
				label={`${title}, ${value}`}
				onPress={isOpen ? choose : undefined}
			/>
			{uses.length > 0 && (
				<UseList uses={uses} lineProductId={productId} onChange={isOpen && controls.changeUse} />
			)}
		</Card>
	);
}

/** `controls` are `useWeighing`'s. */
export default function ComponentsSection({ order, controls }) {
	const [searching, setSearching] = useState(false);
	const products = useView((view) => view.products);
	const takesAny = order.components.length === 0;
	const count = batchCount(order);
	const showsBatch = count > 1 && (!isFinished(order) || controls.mayCorrect);
	const items = componentProgress(order, (id) => products.get(id), showsBatch && controls.batch);

	async function choose({ id }) {
		if (await attempt((view) => controls.chooseComponent(view, { productId: id })))
			setSearching(false);
	}

	return (
		<Section title="Components">
			{showsBatch && (
				<BatchStepper
					batch={controls.batch}
					count={count}
					isDone={!items.some(isToWeigh)}
					onChoose={controls.chooseBatch}
				/>
			)}
			{items.map((progress) => (
				<ComponentCard key={progress.id} {...{ order, progress, controls }} />
			))}
			{takesAny && <Txt tone="soft">This order lists no components, so it takes any.</Txt>}
			{takesAny && (isUnderWay(order) || controls.mayCorrect) && (
				<Button title="Choose a component" icon="search" onPress={() => setSearching(true)} />
			)}
			{searching && (
				<ProductChooser title="Component" onChoose={choose} onClose={() => setSearching(false)} />
			)}
		</Section>
	);
}
