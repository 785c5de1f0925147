// The dialog that is open on an order, other than those of weighing.
import { useState } from "react";
import { isFinished } from "../../../rules/production/order";
import { useLatest } from "../ui/useLatest";

const ALSO_WHEN_FINISHED = ["note", "label", "correct", "notTaken"];

/** `task` is `{kind}` with the details that `open(kind, details)` gave it. */
export function useOrderTask(order) {
	const [task, setTask] = useState(null);
	const isOver = ({ kind, orderId }) =>
		orderId !== order?.id || (isFinished(order) && !ALSO_WHEN_FINISHED.includes(kind));
	// Dropped and not just hidden, or it would come back when a queued Complete is refused.
	if (task && isOver(task)) setTask(null);
	const open = useLatest((kind, details) => setTask({ kind, orderId: order.id, ...details }));
	return {
		task: task && !isOver(task) ? task : null,
		open,
		close: () => setTask((latest) => (latest === task ? null : latest)),
	};
}
