// Tries at an order's components.
import { meIn } from "../../../rules/facts/view.js";
import { inEffect, isFinished, isUnderWay } from "../../../rules/production/order.js";
import { needsProduct } from "../../../rules/production/components.js";
import { hasRole } from "../../../rules/roles.js";
import { ascending } from "../../../rules/text.js";

const LATELY = 4;
const CORRECTION = { reason: "Keyed wrongly" };

export function componentTries(tools) {
	const { view, any, given, stock, qtyOf, pick, chance, isAlone, isTallied } = tools;

	const corrects = () => hasRole(meIn(view).roles, "supervisor") && chance(0.6);
	const oneOfTheLatest = (items, timeOf) =>
		pick(items.sort((a, b) => ascending(timeOf(b), timeOf(a))).slice(0, LATELY));
	const usesOf = ({ id, uses }) => uses.filter(isTallied).map((use) => ({ ...use, orderId: id }));

	/** On a running order, or as a supervisor's correction of one that was finished lately. */
	const onOrder = (bodyOf) => () => {
		const correction = corrects() && CORRECTION;
		const order = correction
			? oneOfTheLatest(view.orders.all().filter(isFinished), ({ statusAt }) => statusAt)
			: any("orders", isUnderWay);
		return given(order && bodyOf(order), (body) => [{ id: order.id }, { ...body, ...correction }]);
	};
	const onUse = (bodyOf) => () => {
		const correction = corrects() && CORRECTION;
		const uses = view.orders
			.all()
			.filter(correction ? isFinished : isUnderWay)
			.flatMap(usesOf);
		const use = correction ? oneOfTheLatest(inEffect(uses), ({ at }) => at) : pick(uses);
		return (
			use && [
				{ id: use.orderId, useId: use.id },
				{ ...bodyOf(), ...correction },
			]
		);
	};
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
			const { productId, components, uses } = order;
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
			return { ...line, ...amountOf(qty), ...onTheSpot, ...more };
		}),
		undoDeduction: onUse(() => ({})),
	};
}
