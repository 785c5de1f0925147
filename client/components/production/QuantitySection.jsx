// An order's produced quantity, which is set, added to or taken as planned, and its scrap.
import { useState } from "react";
import { output, undoOutputEntry, undoScrapEntry } from "../../../rules/actions/output";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { scrapQty } from "../../../rules/production/scrap";
import { amountText } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { useOnce } from "../../hooks/ui/useOnce";
import { currentView, perform } from "../../src/stores/workStore";
import { QuantityDialog } from "../layout";
import { Button, Card, Row, Section, Stack } from "../ui";
import { EntryList } from "../weighing";
import ScrapDialog from "./ScrapDialog";

const BUTTONS = { padding: SPACE.md, paddingTop: 0 };

export default function QuantitySection({ order, product }) {
	const [asking, setAsking] = useState(null);
	const once = useOnce();
	const close = () => setAsking(null);
	const ask = (what) => (isUnderWay(order) ? () => setAsking(what) : undefined);
	const why = !isUnderWay(order) && "Start first";
	const soFar = `${amountText(product, order.producedQty)} so far, ${amountText(product, order.plannedQty)} planned`;

	async function record(body) {
		await perform(output, { id: order.id }, body);
		return `Produced ${amountText(product, currentView().orders.get(order.id).producedQty)}`;
	}
	const set = ({ qty, unitCode }) =>
		record({ producedQty: qty, unitCode, seenQty: order.producedQty });
	const add = ({ qty, unitCode }) => record({ addQty: qty, unitCode });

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
				{!isFinished(order) && (
					<Stack row align="stretch" style={BUTTONS}>
						<Button grow title="Add" icon="add" why={why} onPress={ask("add")} />
						<Button
							grow
							title="As planned"
							why={why}
							onPress={() => once(() => set({ qty: order.plannedQty }))}
						/>
					</Stack>
				)}
				<EntryList
					order={order}
					product={product}
					entries={order.outputs.filter(({ weightKg }) => weightKg === null)}
					undo={undoOutputEntry}
				/>
				<Row
					icon="trash-outline"
					title="Scrap"
					value={amountText(product, scrapQty(order))}
					onPress={ask("scrap")}
				/>
				<EntryList order={order} product={product} entries={order.scraps} undo={undoScrapEntry} />
			</Card>
			{asking === "set" && (
				<QuantityDialog
					title="Produced quantity"
					subtitle={soFar}
					action="Set"
					product={product}
					onConfirm={set}
					onClose={close}
				/>
			)}
			{asking === "add" && (
				<QuantityDialog
					title="Add to produced"
					subtitle={soFar}
					action="Add"
					product={product}
					onConfirm={add}
					onClose={close}
				/>
			)}
			{asking === "scrap" && <ScrapDialog order={order} product={product} onClose={close} />}
		</Section>
	);
}
