// An order's output: its produced quantity, what of it is stored, its by-products and its scrap.
import { undoOutputEntry, undoScrapEntry } from "../../../rules/actions/output";
import {
	inEffect,
	isFinished,
	isUnderWay,
	scrapQty,
	unstoredQty,
} from "../../../rules/production/order";
import { roundQty, total } from "../../../rules/quantities";
import { amountText } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { recordProduced } from "../../hooks/production/orderSteps";
import { useHasRole, useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { outputTaskFor } from "../../services/production/nextWork";
import { Button, Card, Row, Section, Stack } from "../ui";
import EntryList from "./EntryList";

const BUTTONS = { padding: SPACE.md, paddingTop: 0 };

function ByProduct({ order, productId, recipe, open }) {
	const product = useView((view) => view.products.get(productId));
	const entries = order.outputs.filter((entry) => entry.productId === productId);
	const line = recipe?.byProducts?.find((one) => one.productId === productId);
	const expected = line && roundQty((line.qtyBase * order.plannedQty) / recipe.perQty);
	return (
		<>
			<Row
				icon="git-branch-outline"
				title={product.name}
				detail={line ? `By-product, about ${amountText(product, expected)}` : "By-product"}
				value={amountText(product, total(inEffect(entries)))}
				onPress={line && isUnderWay(order) ? () => open("store", { productId }) : undefined}
			/>
			<EntryList {...{ order, product, entries, open }} undo={undoOutputEntry} />
		</>
	);
}

function OutputButtons({ order, product, open }) {
	const once = useOnce();
	const { producedQty, plannedQty } = order;
	function asPlanned() {
		if (producedQty > 0) open("asPlanned");
		else once(() => recordProduced(order, { producedQty: plannedQty, seenQty: 0 }));
	}
	return (
		<Stack style={BUTTONS}>
			<Stack row align="stretch">
				<Button grow title="Add" icon="add" onPress={() => open(outputTaskFor(order, product))} />
				{producedQty !== plannedQty && <Button grow title="As planned" onPress={asPlanned} />}
			</Stack>
			{unstoredQty(order) > 0 && (
				<Button
					title={`Store ${amountText(product, unstoredQty(order))}`}
					icon="cube-outline"
					onPress={() => open("store")}
				/>
			)}
		</Stack>
	);
}

/** `open` comes from `useOrderTask`. */
export default function QuantitySection({ order, product, open }) {
	const mayCorrect = useHasRole("supervisor") && isFinished(order);
	const ask = (kind) => (isUnderWay(order) ? () => open(kind) : undefined);
	const { recipe } = product;
	const byProductIds = new Set(
		[...(recipe?.byProducts ?? []), ...order.outputs]
			.map(({ productId }) => productId)
			.filter(Boolean),
	);
	return (
		<Section title="Quantity">
			<Card flush>
				<Row
					icon="layers-outline"
					title="Produced"
					value={amountText(product, order.producedQty)}
					valueTone="amber"
					onPress={ask("set")}
				/>
				{isUnderWay(order) && <OutputButtons {...{ order, product, open }} />}
				{mayCorrect && (
					<Stack style={BUTTONS}>
						<Button
							title="Correct the quantity"
							icon="create-outline"
							onPress={() => open("correct")}
						/>
					</Stack>
				)}
				<EntryList
					{...{ order, product, open }}
					entries={order.outputs.filter(({ productId }) => !productId)}
					undo={undoOutputEntry}
				/>
				{[...byProductIds].map((productId) => (
					<ByProduct key={productId} {...{ order, productId, recipe, open }} />
				))}
				<Row
					icon="trash-outline"
					title="Scrap"
					value={amountText(product, scrapQty(order))}
					onPress={ask("scrap")}
				/>
				<EntryList order={order} product={product} entries={order.scraps} undo={undoScrapEntry} />
			</Card>
		</Section>
	);
}
