// What the scans on the order list and on an open order do.
import { isUnderWay } from "../../../rules/production/order";
import { linesAt } from "../../../rules/facts/stock";
import { nextWork } from "../../services/production/nextWork";
import { sourcesFor } from "../../services/weighing/componentSources";
import { checkIsHere, useProductionScans } from "./useProductionScans";

/** Gives the screen's `{prompt, on}`. */
export function useOrderScans({ order, selection, weighing, tasks }) {
	const always = useProductionScans(order?.id);

	function select(match, view) {
		checkIsHere(view, match.order);
		selection.mark([match.order.id], true);
		return `Selected ${match.order.number}`;
	}

	const holdsComponents = (view, holder) =>
		sourcesFor(view, order, holder).some(({ productId }) => productId !== order.productId);
	const isOutput = ({ productId }) => productId === order.productId;
	const store = (place) => tasks.open("store", { place });

	/** A shelf with none of the components is meant for the output, or for its next pallet. */
	function location(match, view) {
		const locationId = match.location.id;
		const hasComponents = holdsComponents(view, { locationId });
		const needsNone = () =>
			order.components.length > 0 && nextWork(view.products, order).kind !== "component";
		if (isUnderWay(order) && order.storedQty > 0 && (!hasComponents || needsNone())) {
			return store({ outputLocationId: locationId });
		}
		return hasComponents
			? weighing.on.location(match, view)
			: weighing.offerForOutput(match.location);
	}

	/** Until there is output, an empty bin is a mistake and not a pallet. */
	function container(match, view) {
		const containerId = match.container.id;
		const hasOutput = isUnderWay(order) && order.producedQty > 0;
		const isForOutput = hasOutput && linesAt(view, { containerId }).every(isOutput);
		return isForOutput ? store({ containerId }) : weighing.on.container(match, view);
	}

	if (selection.isOn) return { prompt: "Scan cards, or tap them", on: { order: select } };
	if (!order) return { prompt: "Scan a Kanban card", on: always };
	const atWork =
		order.storedQty > 0 ? "Scan a component or the next pallet" : "Scan a component or the scale";
	return {
		prompt: isUnderWay(order) ? atWork : "Scan a Kanban card",
		on: { ...weighing.on, container, location, ...always },
		onRefused: weighing.onRefused,
	};
}
