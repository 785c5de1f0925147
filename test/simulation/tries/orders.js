// Tries at an order's steps, its output and its scrap.
import { isFinished, isUnderWay } from "../../../rules/production/order.js";
import { lineIdOf } from "../../../rules/production/recipe.js";

export function orderTries({ view, any, given, pick, between, chance, mayUseAsPlanned }) {
	const openOrder = () => any("orders", (order) => !isFinished(order));
	const onRunning = (bodyOf) => () =>
		given(any("orders", isUnderWay), (order) => [{ id: order.id }, bodyOf(order)]);
	const step = () => given(openOrder(), ({ id }) => [{ id }, {}]);
	const undoing = (list) => () =>
		given(any("orders", isUnderWay), (order) =>
			given(pick(order[list]), (entry) => [{ id: order.id, entryId: entry.id }, {}]),
		);
	const place = () =>
		chance(0.5) ? { containerId: any("containers").id } : { outputLocationId: any("locations").id };
	const completion = (order) => ({
		seenQty: order.producedQty,
		...(chance(0.5) && { producedQty: order.producedQty + between(1, 9) }),
		remainder: chance(0.2),
		useAsPlanned: mayUseAsPlanned(order) && chance(0.7),
	});
	const stored = () => ({ store: true, ...(chance(0.5) && place()) });
	const outputs = [
		() => ({ addQty: between(1, 6) }),
		({ producedQty: seenQty }) => ({ producedQty: seenQty + between(1, 6), seenQty }),
		() => ({ addQty: between(1, 6), ...stored() }),
		() => ({ storeQty: chance(0.5) ? 1 : null, ...stored() }),
		({ productId }) =>
			given(pick(view.products.get(productId).recipe?.byProducts ?? []), (line) => ({
				productId: line.productId,
				addQty: between(1, 6),
				...stored(),
			})) ?? { addQty: 1 },
	];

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
		noteOrder: () => given(any("orders"), ({ id }) => [{ id }, { text: "Valve 2 drips" }]),
		output: onRunning((order) => pick(outputs)(order)),
		plannedUse: () =>
			given(
				any(
					"orders",
					(order) => isUnderWay(order) && order.producedQty > 0 && mayUseAsPlanned(order),
				),
				(order) =>
					given(pick(order.components), (line) => [{ id: order.id }, { lineId: lineIdOf(line) }]),
			),
		correctProduced: () =>
			given(any("orders", isFinished), ({ id, producedQty: seenQty }) => [
				{ id },
				{ producedQty: Math.max(0, seenQty + between(-4, 4)), seenQty, reason: "Counted again" },
			]),
		undoOutput: undoing("outputs"),
		scrap: onRunning(() => ({ qty: between(1, 6), reason: "Spilled" })),
		undoScrap: undoing("scraps"),
	};
}
