// What scans and taps on an order mean for its components and weights. A scan only selects.
import { useState } from "react";
import { checkTakesComponents } from "../../../rules/production/components";
import { isUnderWay } from "../../../rules/production/order";
import { checkUsable } from "../../../rules/stock/lines";
import { noSourceRefusal, sourcesFor } from "../../services/weighing/componentSources";
import { actorNow } from "../../src/stores/workStore";
import { useLatest } from "../ui/useLatest";
import { isEmptyVessel, useScaleReading } from "./useScaleReading";

const holderOf = ({ containerId, locationId } = {}) => ({ containerId, locationId });
const itemOf = ({ productId, lot, serial } = {}) => ({ productId, lot, serial });

/**
 * `task` is what the worker is in the middle of, by its `kind`:
 * - "assign": a weight waits to be told what it belongs to;
 * - "choose": several sources fit the `clues`;
 * - "deduct": a `source` waits for its amount;
 * - "output": produced items are being weighed;
 * - "place": a scanned `location` may be meant for the output.
 */
export function useWeighing(order) {
	const [begun, setBegun] = useState(null);
	const task = begun && begun.orderId === order?.id && isUnderWay(order) ? begun : null;
	const productId =
		task?.kind === "output" ? order.productId : (task?.source ?? task?.clues)?.productId;
	const scale = useScaleReading(productId);

	/** A reading follows the worker to its product, but never from one product to another. */
	function begin(next, nextProductId) {
		if (!task || (productId && productId !== nextProductId)) scale.clear();
		setBegun({ ...next, orderId: order.id });
	}

	function select(source) {
		checkUsable(source, actorNow());
		begin({ kind: "deduct", source }, source.productId);
	}

	function narrow(view, clues, ask = false) {
		checkTakesComponents(order, actorNow().at);
		const sources = sourcesFor(view, order, clues);
		if (sources.length === 0) throw noSourceRefusal(view, order, clues);
		if (sources.length === 1 && !ask) select(sources[0]);
		else begin({ kind: "choose", clues }, clues.productId);
	}

	/** What is already known narrows a scan, as long as something fits both. */
	const together = (view, known, scanned) =>
		sourcesFor(view, order, { ...known, ...scanned }).length > 0
			? { ...known, ...scanned }
			: scanned;

	function scanPlace(view, holder) {
		const clues = together(view, itemOf(task?.clues), holder);
		// A shelf alone does not say which of its goods the worker holds.
		narrow(view, clues, Boolean(holder.locationId) && !clues.productId);
	}

	const on = {
		scale(match) {
			checkTakesComponents(order, actorNow().at);
			if (!task) begin({ kind: "assign" });
			scale.take(match);
		},
		container(match, view) {
			// A bin that this order has used up is scanned out of habit, and is not on the scale.
			const wasSource = order.uses.some(({ containerId }) => containerId === match.container.id);
			const isTare = task?.kind === "deduct" && !wasSource && isEmptyVessel(view, match.container);
			if (isTare || task?.kind === "output") return scale.takeVessel(match, view);
			return scanPlace(view, { containerId: match.container.id });
		},
		product(match, view) {
			const item = itemOf({ ...match, productId: match.product.id });
			const isOutput = task?.kind === "output" && item.productId === productId;
			const clues = task?.clues
				? { ...holderOf(task.clues), ...item }
				: together(view, holderOf(task?.source), item);
			if (!isOutput) narrow(view, clues, match.unclear);
			if (match.weightKg) scale.take(match);
		},
		location: ({ location }, view) => scanPlace(view, { locationId: location.id }),
	};

	return {
		task,
		scale,
		on,
		select,
		chooseProduct: useLatest((view, id) => narrow(view, { productId: id })),
		weighOutput: useLatest(() => begin({ kind: "output" }, order.productId)),
		offerForOutput(location) {
			checkTakesComponents(order, actorNow().at);
			begin({ kind: "place", location });
		},
		close: () => setBegun(null),
	};
}
