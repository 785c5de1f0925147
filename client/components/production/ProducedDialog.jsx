// Asks for a quantity of output on the keypad, and asks again if it looks like a slip.
import { useState } from "react";
import { percentOf } from "../../../rules/production/targets";
import { plus, toBaseQty } from "../../../rules/quantities";
import { outcomeOf } from "../../../rules/refusal";
import { amountText } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { useTypedQty } from "../../hooks/ui/useTypedQty";
import { isFarFromPlan } from "../../services/production/nextWork";
import { reject } from "../../src/stores/noticeStore";
import { Confirm, Dialog } from "../layout";
import { Button, QuantityPad, Stack } from "../ui";
import ChangedQuestion from "./ChangedQuestion";

/**
 * The quantity is the order's total, or with `means` an "addition" to it or a "part" that leaves it
 * alone. A total that `isFinal` is also questioned when it is far too low. `actions` are
 * `{title, run(qty, seenQty)}`, the main one last. Each runs inside `attempt`, and then closes.
 */
export default function ProducedDialog({
	order,
	product,
	offered,
	means = "total",
	isFinal,
	actions,
	children,
	...dialog
}) {
	const entry = useTypedQty(product.baseUnit, offered);
	const [seenQty] = useState(order.producedQty);
	const [question, setQuestion] = useState(null);
	const once = useOnce();
	const dropQuestion = () => setQuestion(null);

	async function book({ action, qty, over }) {
		dropQuestion();
		if (await once(() => action.run(qty, over))) dialog.onClose();
	}

	function checkAgainstPlan(action, qty) {
		const totalQty = means === "addition" ? plus(order.producedQty, qty) : qty;
		const asked = { action, qty, totalQty, over: order.producedQty };
		if (means === "part" || !isFarFromPlan(order, totalQty, isFinal)) book(asked);
		else setQuestion({ kind: "far", ...asked });
	}

	function take(action) {
		const { value: qty, refusal } = outcomeOf(() => toBaseQty(product, entry.qty, entry.unitCode));
		if (refusal) reject(refusal.message);
		else if (means !== "total" || seenQty === order.producedQty) checkAgainstPlan(action, qty);
		else setQuestion({ kind: "changed", action, qty });
	}

	const footer = (
		<Stack row align="stretch">
			{actions.map((action, index) => (
				<Button
					key={action.title}
					grow
					main={index === actions.length - 1}
					title={action.title}
					why={entry.qty === null && "Type a quantity"}
					onPress={() => take(action)}
				/>
			))}
		</Stack>
	);
	return (
		<Dialog {...dialog} keypad={<QuantityPad product={product} entry={entry} />} footer={footer}>
			{children}
			{question?.kind === "changed" && (
				<ChangedQuestion
					order={order}
					product={product}
					keyed={{ producedQty: question.qty, seenQty }}
					onChoose={(totalQty) => checkAgainstPlan(question.action, totalQty)}
					onClose={dropQuestion}
				/>
			)}
			{question?.kind === "far" && (
				<Confirm
					title={`${amountText(product, question.totalQty)} in all?`}
					text={`That is ${percentOf(question.totalQty, order.plannedQty)}% of the planned ${amountText(product, order.plannedQty)}.`}
					action="Yes, it is right"
					decline="Change it"
					onConfirm={() => book(question)}
					onClose={dropQuestion}
				/>
			)}
		</Dialog>
	);
}
