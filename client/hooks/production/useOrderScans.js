// What the scans on the order list and on an open order do.
import { isUnderWay } from "../../../rules/production/order";
import { sourcesFor } from "../../services/weighing/componentSources";
import { checkIsHere, useProductionScans } from "./useProductionScans";

/** Gives the screen's `{prompt, on}`. */
export function useOrderScans({ order, selection, weighing }) {
	const always = useProductionScans(order?.id);

	function select(match, view) {
		checkIsHere(view, match.order);
		selection.mark([match.order.id], true);
		return `Selected ${match.order.number}`;
	}

	/** A shelf with none of the components is the wrong one, or is meant for the output. */
	function location(match, view) {
		const holdsComponents = sourcesFor(view, order, { locationId: match.location.id }).length > 0;
		return holdsComponents
			? weighing.on.location(match, view)
			: weighing.offerForOutput(match.location);
	}

	if (selection.isOn) return { prompt: "Scan cards, or tap them", on: { order: select } };
	if (!order) return { prompt: "Scan a Kanban card", on: always };
	return {
		prompt: isUnderWay(order) ? "Scan a component or the scale" : "Scan a Kanban card",
		on: { ...weighing.on, location, ...always },
		onRefused: weighing.onRefused,
	};
}
