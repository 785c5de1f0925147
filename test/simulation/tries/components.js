// Tries at an order's components.
import { isUnderWay } from "../../../rules/production/order.js";

export function componentTries({ any, given, stock, qtyOf, pick, chance, isAlone }) {
	const onRunning = (tryOn) => () => given(any("orders", isUnderWay), tryOn);
	const amountOf = (qty) =>
		pick([
			{ qty },
			{ qty, scaleCode: `SC:S1;W:${qty};U:kg` },
			{ weightKg: isAlone ? qty - 0.0004 : qty },
		]);
	const substituteIn = (components) => {
		const ids = components.flatMap((line) => line.substitutes ?? []);
		return stock((line) => ids.includes(line.productId));
	};
	return {
		returnComponent: onRunning(({ id, uses }) =>
			given(pick(uses), (use) => [{ id, useId: use.id }, amountOf(1)]),
		),
		deduct: onRunning(({ id, productId, components, uses }) =>
			given(
				(chance(0.2) && substituteIn(components)) || stock((line) => line.productId !== productId),
				(line) => {
					const qty = qtyOf(line);
					const fromTheBooks = [
						{ refer: true, qty: qty * 10 },
						{ replaces: pick(uses)?.id },
						{ emptied: chance(0.3) },
					];
					const more = isAlone && chance(0.6) ? pick(fromTheBooks) : {};
					return [{ id }, { ...line, ...amountOf(qty), ...more }];
				},
			),
		),
		undoDeduction: onRunning(({ id, uses }) =>
			given(pick(uses), (use) => [{ id, useId: use.id }, {}]),
		),
	};
}
