// Shows a weight that was scanned with nothing selected, and asks what it belongs to.
import { componentProgress } from "../../../rules/production/targets";
import { dotted, kgText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { attempt } from "../../hooks/queue/attempt";
import { Dialog } from "../layout";
import { Card, Row, Txt } from "../ui";

export default function AssignDialog({ order, weighing }) {
	const products = useView((view) => view.products);
	return (
		<Dialog
			title="What did you weigh?"
			onClose={weighing.close}
			scan={{
				prompt: "Scan its container, or tap it",
				on: weighing.on,
				onRefused: weighing.onRefused,
			}}
		>
			<Txt bold center size="giant" tone="amber">
				{kgText(weighing.scale.reading.weightKg)}
			</Txt>
			<Card flush>
				{componentProgress(order, (id) => products.get(id)).map(({ id, line, productId }) => (
					<Row
						key={id}
						icon="enter-outline"
						title={products.get(productId).name}
						detail={dotted("Component", line?.stage)}
						onPress={() => attempt((view) => weighing.chooseComponent(view, { line, productId }))}
					/>
				))}
				<Row
					icon="exit-outline"
					title={products.get(order.productId).name}
					detail="Output"
					onPress={() => attempt(weighing.weighOutput)}
				/>
			</Card>
		</Dialog>
	);
}
