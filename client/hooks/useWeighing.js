// What the order screen's scans mean for components and weights.
import { useState } from "react";
import { needsProduct } from "../../rules/production/components";
import { stockRefusals } from "../../rules/refusals/stock";
import { linesAt } from "../services/workingSet/stock";

/** Gives the screen's scan `prompt` and handlers (`on`), and the state that the sections show. */
export function useWeighing(order) {
	const [line, setLine] = useState(null);
	function container(match, view) {
		const found = linesAt(view, { containerId: match.container.id }).find(({ productId }) =>
			needsProduct(order, productId),
		);
		if (!found) throw stockRefusals.placeMissing();
		setLine(found);
	}
	return { prompt: "Scan a container", on: { container }, line, close: () => setLine(null) };
}
