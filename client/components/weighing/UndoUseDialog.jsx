// Asks before a deduction or a return is undone.
import { undoDeduction } from "../../../rules/actions/components";
import { usedText } from "../../../rules/production/componentWording";
import { findUse } from "../../../rules/production/corrections";
import { isFinished } from "../../../rules/production/order";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { useOrderAction } from "../../hooks/weighing/useOrderAction";
import { finishedDoubt } from "../../services/weighing/doubts";
import DoubtDialog from "./DoubtDialog";

export default function UndoUseDialog({ order, weighing: { task, close } }) {
	const once = useOnce();
	const take = useOrderAction();
	const use = findUse(order, task.useId);
	const product = useView((view) => view.products.get(use.productId));
	const text = usedText(product, use);

	const undo = (reason) =>
		once(async () => {
			await take(undoDeduction, { id: order.id, useId: use.id }, { reason }, close);
			return `Undone: ${text}`;
		});

	const question = { title: "Undo this entry?", text: `${product.name}: ${text}` };
	return (
		<DoubtDialog
			doubts={isFinished(order) ? [question, finishedDoubt(order)] : [question]}
			choices={[{ title: "Undo", onPress: undo }]}
			decline="Keep"
			asksReason={isFinished(order)}
			onClose={close}
		/>
	);
}
