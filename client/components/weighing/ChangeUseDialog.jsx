// The ways to change a deduction, each with when it is the right one.
import { findUse, isReturnable } from "../../../rules/production/corrections";
import { usedText } from "../../../rules/production/componentWording";
import { attempt } from "../../hooks/queue/attempt";
import { useView } from "../../hooks/queue/useWork";
import { Dialog } from "../layout";
import { Card, Row } from "../ui";

const CHANGES = [
	["correct", "create-outline", "Correct", "The amount or the lot was wrong"],
	["return", "return-up-back", "Return part", "Some was left over, and goes back"],
	["undo", "arrow-undo", "Undo", "None of it was used"],
];

export default function ChangeUseDialog({ order, weighing: { task, changeUse, close } }) {
	const use = findUse(order, task.useId);
	const product = useView((view) => view.products.get(use.productId));
	return (
		<Dialog title={product.name} subtitle={usedText(product, use)} onClose={close}>
			<Card flush>
				{CHANGES.filter(([kind]) => kind === "undo" || isReturnable(use)).map(
					([kind, icon, title, detail]) => (
						<Row
							key={kind}
							{...{ icon, title, detail }}
							onPress={() => attempt(() => changeUse(kind, use))}
						/>
					),
				)}
			</Card>
		</Dialog>
	);
}
