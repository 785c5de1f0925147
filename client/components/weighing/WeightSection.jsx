// An order's masses, and the weighing of what it produces.
import { undoOutputEntry } from "../../../rules/actions/output";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { Button, Card, Section } from "../ui";
import EntryList from "./EntryList";
import MassFigures from "./MassFigures";

export default function WeightSection({ order, product, onWeigh }) {
	const weighed = order.outputs.filter(({ weightKg, reversed }) => weightKg !== null && !reversed);
	return (
		<Section title="Weight">
			<Card>
				<MassFigures order={order} />
				{!isFinished(order) && (
					<Button
						title="Weigh output"
						icon="scale-outline"
						why={!isUnderWay(order) && "Start first"}
						onPress={onWeigh}
					/>
				)}
			</Card>
			{weighed.length > 0 && (
				<Card flush>
					<EntryList order={order} product={product} entries={weighed} undo={undoOutputEntry} />
				</Card>
			)}
		</Section>
	);
}
