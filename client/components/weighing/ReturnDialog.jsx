// Puts what was left over of a deduction back where it came from.
import { returnComponent } from "../../../rules/actions/components";
import { placeText } from "../../../rules/facts/stock";
import { findUse, returnableOf } from "../../../rules/production/corrections";
import { isFinished } from "../../../rules/production/order";
import { isKeptByWeight } from "../../../rules/units/table";
import { amountText, dotted, trackingText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { useAmount } from "../../hooks/weighing/useAmount";
import { useOrderAction } from "../../hooks/weighing/useOrderAction";
import { useQuestion } from "../../hooks/weighing/useQuestion";
import { finishedDoubt } from "../../services/weighing/doubts";
import AmountDialog from "./AmountDialog";
import DoubtDialog from "./DoubtDialog";

export default function ReturnDialog({ order, weighing: { task, scale, onRefused, close } }) {
	const view = useView();
	const once = useOnce();
	const take = useOrderAction();
	const use = findUse(order, task.useId);
	const product = view.products.get(use.productId);
	const amount = useAmount({
		product,
		scale,
		by: isKeptByWeight(product) ? "scale" : "keypad",
		offered: use.serial ? 1 : null,
	});
	const question = useQuestion(amount.body);
	const where = placeText(view, use);

	function book(reason) {
		question.close();
		once(async () => {
			const params = { id: order.id, useId: use.id };
			await take(returnComponent, params, { ...amount.body, reason }, close);
			return `Returned ${product.name} to ${where}`;
		});
	}

	const most = amountText(product, returnableOf(order, use, product));
	return (
		<AmountDialog
			title={`Return ${product.name}`}
			subtitle={dotted(trackingText(use), `up to ${most} back to ${where}`)}
			{...{ product, amount, scale }}
			scan={{ on: { scale: scale.take }, onRefused }}
			onConfirm={() => (isFinished(order) ? question.ask() : book())}
			onClose={close}
		>
			{question.open && (
				<DoubtDialog
					asksReason
					doubts={[finishedDoubt(order)]}
					choices={[{ title: "Return", onPress: book }]}
					decline="Go back"
					onClose={question.close}
				/>
			)}
		</AmountDialog>
	);
}
