// An order's masses, and the weighing of what it produces.
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { Button, Card, Section } from "../ui";
import MassFigures from "./MassFigures";

export default function WeightSection({ order, onWeigh }) {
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
		</Section>
	);
}
