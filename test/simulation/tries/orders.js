// Tries at an order's steps, its output and its scrap.
import { isFinished, isUnderWay } from "../../../rules/production/order.js";

export function orderTries({ any, given, pick, between, chance }) {
	const openOrder = () => any("orders", (order) => !isFinished(order));
	const onRunning = (bodyOf) => () =>
		given(any("orders", isUnderWay), (order) => [{ id: order.id }, bodyOf(order)]);
	const step = () => given(openOrder(), ({ id }) => [{ id }, {}]);
	const undoing = (list) => () =>
		given(any("orders", isUnderWay), (order) =>
			given(pick(order[list]), (entry) => [{ id: order.id, entryId: entry.id }, {}]),
		);
	const completion = ({ producedQty: seenQty }) =>
		chance(0.5) ? { seenQty } : { seenQty, producedQty: seenQty + between(1, 9) };

	return {
		register: () => [{}, { workCenterId: any("workCenters").id }],
		accept: step,
		start: step,
		pause: step,
		cancel: () => chance(0.2) && step(),
		complete: () => chance(0.3) && onRunning(completion)(),
		bulkStep: () =>
			given(openOrder(), (order) => {
				const action = pick(["accept", "accept", "start", "start", "start", "pause", "complete"]);
				const orderIds = [...new Set([order.id, openOrder().id])];
				const outputs = action === "complete" ? { [order.id]: completion(order) } : null;
				return [{}, { action, orderIds, outputs }];
			}),
		output: onRunning(({ producedQty: seenQty }) =>
			chance(0.5) ? { addQty: between(1, 6) } : { producedQty: seenQty + between(1, 6), seenQty },
		),
		undoOutput: undoing("outputs"),
		scrap: onRunning(() => ({ qty: between(1, 6), reason: "Spilled" })),
		undoScrap: undoing("scraps"),
	};
}
