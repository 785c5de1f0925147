// Tries at an order's components.
import { isUnderWay } from "../../../rules/production/order.js";

export function componentTries({ any, given, stock, qtyOf, pick, chance }) {
	const onRunning = (tryOn) => () => given(any("orders", isUnderWay), tryOn);
	return {
		deduct: onRunning(({ id, productId }) =>
			given(
				stock((line) => line.productId !== productId),
				(line) => {
					const qty = qtyOf(line);
					return [
						{ id },
						{ ...line, qty, ...(chance(0.5) && { scaleCode: `SC:S1;W:${qty};U:kg` }) },
					];
				},
			),
		),
		undoDeduction: onRunning(({ id, uses }) =>
			given(pick(uses), (use) => [{ id, useId: use.id }, {}]),
		),
	};
}
