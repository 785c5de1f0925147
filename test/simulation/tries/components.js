// Tries at an order's components.
import { meIn } from "../../../rules/facts/view.js";
import { isFinished, isUnderWay } from "../../../rules/production/order.js";
import { needsProduct } from "../../../rules/production/components.js";
import { hasRole } from "../../../rules/roles.js";
import { ascending } from "../../../rules/text.js";

const LATELY = 4;

export function componentTries(tools) {
	const { view, any, given, stock, qtyOf, pick, chance, isAlone, isTallied } = tools;

	/** On a running order, or as a supervisor's correction of one that was finished lately. */
	const onOrder = (tryOn) => () => {
		if (!hasRole(meIn(view).roles, "supervisor") || chance(0.5))
			return given(any("orders", isUnderWay), tryOn);
		const finished = view.orders
			.all()
			.filter(isFinished)
			.sort((a, b) => ascending(b.statusAt, a.statusAt));
		const tried = given(pick(finished.slice(0, LATELY)), tryOn);
		return given(tried, ([params, body]) => [params, { ...body, reason: "Keyed wrongly" }]);
	};
	const onUse = (bodyOf) =>
		onOrder(({ id, uses }) =>
			given(pick(uses.filter(isTallied)), (use) => [{ id, useId: use.id }, bodyOf()]),
		);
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
		returnComponent: onUse(() => amountOf(1)),
		deduct: onOrder((order) => {
			const { id, productId, components, uses } = order;
			const line =
				(chance(0.3) && substituteIn(components)) || stock((one) => one.productId !== productId);
			if (!line) return null;
			const qty = qtyOf(line);
			const fromTheBooks = [
				{ refer: true, qty: qty * 10 },
				{ replaces: pick(uses)?.id },
				{ emptied: chance(0.3) },
			];
			const more = isAlone && chance(0.6) ? pick(fromTheBooks) : {};
			const onTheSpot = !needsProduct(order, line.productId) && { reason: "Ran out", refer: true };
			return [{ id }, { ...line, ...amountOf(qty), ...onTheSpot, ...more }];
		}),
		undoDeduction: onUse(() => ({})),
	};
}
