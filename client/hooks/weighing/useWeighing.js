// What scans and taps on an order mean for its components and weights. A scan only selects.
import { useMemo, useState } from "react";
import { earliest } from "../../../rules/time";
import { batchCount, latestBatch } from "../../../rules/production/batches";
import { lineFor } from "../../../rules/production/components";
import { checkTakesComponents } from "../../../rules/production/corrections";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { lineIdOf, productIdsIn, takesProduct } from "../../../rules/production/recipe";
import { componentRefusals } from "../../../rules/refusals/components";
import { checkUsable, matchingLines, placeKey, placeOf } from "../../../rules/stock/lines";
import { takesWholeNumbers } from "../../../rules/units/table";
import { isScaleCode } from "../../../rules/weights";
import {
	noSourceRefusal,
	olderLotAtHand,
	sourcesFor,
	withAllowed,
} from "../../services/weighing/componentSources";
import { actorNow } from "../../src/stores/workStore";
import { useHasRole } from "../queue/useWork";
import { useLatest } from "../ui/useLatest";
import { useOrderScale } from "./useOrderScale";

const holderOf = ({ containerId, locationId } = {}) => ({ containerId, locationId });
const itemOf = ({ productId, lot, serial } = {}) => ({ productId, lot, serial });
const isSameSource = (a, b) => Boolean(a && b) && placeKey(a) === placeKey(b);

/** What a label says beyond its `item`. A case's barcode counts in any unit, and a GS1 count in pieces. */
function labelOf({ product, unit, expiry, count, weightKg }, item) {
	const counts = takesWholeNumbers(product) || (unit && !weightKg);
	return expiry || count || weightKg ? { ...item, expiry, count: counts ? count : null } : null;
}

/** An output's vessel is not the one that the same product is weighed in as a component. */
const tareKeyOf = (task) =>
	task?.kind === "output" ? `output:${task.productId}` : task?.productId;

function useBatch(order) {
	const [chosen, setChosen] = useState(null);
	const isChosen = chosen && chosen.orderId === order?.id && chosen.batch <= batchCount(order);
	const batch = isChosen ? chosen.batch : order ? latestBatch(order) : null;
	return [batch, (next) => setChosen(next && { orderId: order.id, batch: next })];
}

/** What the order's sections call, as one object that a scan does not change, so they are not redrawn. */
function useControls(batch, mayCorrect, functions) {
	const call = useLatest((name, ...args) => functions[name](...args));
	const [stable] = useState(() =>
		Object.fromEntries(Object.keys(functions).map((name) => [name, call.bind(null, name)])),
	);
	return useMemo(() => ({ ...stable, batch, mayCorrect }), [stable, batch, mayCorrect]);
}

/**
 * `task` is what the worker is in the middle of, by its `kind`:
 * - "assign": a weight waits to be told what it belongs to;
 * - "choose": several sources fit the `clues`;
 * - "deduct": a `source` waits for its amount, or after a refused scan is null;
 * - "allow": a product that the recipe does not list is being chosen;
 * - "change", "undo", "return": the use `useId` is being changed;
 * - "output": produced items are being weighed;
 * - "place": a scanned `location` may be meant for the output.
 *
 * A task carries its `productId` and `lineId` once they are known, the `label` that led to it, an
 * `olderLot` to ask about, the use that it `replaces`, and a product that it is `allowing`.
 */
export function useWeighing(order) {
	const [begun, setBegun] = useState(null);
	const [batch, chooseBatch] = useBatch(order);
	const [keptLots, setKeptLots] = useState([]);
	const mayCorrect = useHasRole("supervisor") && Boolean(order) && isFinished(order);
	const isOpen = begun && begun.orderId === order?.id && (isUnderWay(order) || mayCorrect);
	const task = isOpen ? begun : null;
	const isDeduction = task?.kind === "deduct" && !task.replaces;
	const scale = useOrderScale(order, { tareKey: tareKeyOf(task), batch, isDeduction });
	const lotKey = ({ productId, lot }) => `${order.id};${productId};${lot}`;

	/** A reading follows the worker to its source, but never from one source or product to another. */
	function begin(next) {
		checkTakesComponents(order, actorNow());
		const isSameProduct = !task?.productId || tareKeyOf(task) === tareKeyOf(next);
		const isSameLot = scale.reading?.from !== "label" || next.label;
		const isSamePlace = !task?.source || isSameSource(task.source, next.source);
		if (!(task && isSameProduct && isSameLot && isSamePlace)) scale.clear();
		setBegun({ ...next, orderId: order.id });
	}

	/** What the task was about, as far as that still holds for this product. */
	function carried(productId, from = task) {
		const line = order.components.find((other) => lineIdOf(other) === from?.lineId);
		const allowing = from?.allowing === productId ? productId : undefined;
		const fits = !productId || allowing || (line && takesProduct(line, productId));
		const replaces = fits || from?.productId === productId ? from?.replaces : undefined;
		return { lineId: fits ? from?.lineId : undefined, allowing, replaces };
	}

	function select(view, source, from = task) {
		const { productId } = source;
		const isLabelled = from?.label && (!from.source || isSameSource(from.source, source));
		const label = isLabelled && matchingLines([source], from.label).length > 0 ? from.label : null;
		checkUsable({ ...source, expiry: earliest(source.expiry, label?.expiry) }, actorNow());
		const about = carried(productId, from);
		const line = lineFor(order, productId, (id) => view.products.get(id), batch);
		const isAsked = about.replaces || keptLots.includes(lotKey(source));
		const olderLot = isAsked ? null : olderLotAtHand(view, order, source, actorNow());
		const lineId = about.lineId ?? (line && lineIdOf(line));
		begin({ kind: "deduct", ...about, productId, lineId, source, label, olderLot });
	}

	/** `from` is the task that it continues, with what this scan or tap adds to it. */
	function narrow(view, clues, { ask, from = task } = {}) {
		checkTakesComponents(order, actorNow());
		const wanting = withAllowed(order, from);
		const sources = sourcesFor(view, wanting, clues);
		if (sources.length === 0) throw noSourceRefusal(view, wanting, clues);
		if (sources.length === 1 && !ask) return select(view, sources[0], from);
		const { productId } = clues;
		const label = from?.source ? null : from?.label;
		return begin({ kind: "choose", ...carried(productId, from), productId, clues, label });
	}

	/** What is already known narrows a scan, as long as something fits both. */
	function together(view, known, scanned) {
		const both = { ...known, ...scanned };
		return sourcesFor(view, withAllowed(order, task), both).length > 0 ? both : scanned;
	}

	function scanPlace(view, holder) {
		const clues = together(view, itemOf(task?.clues), holder);
		// A shelf alone does not say which of its goods the worker holds.
		narrow(view, clues, { ask: Boolean(holder.locationId) && !clues.productId });
	}

	const on = {
		scale(match) {
			if (!task) begin({ kind: "assign" });
			return scale.take(match);
		},
		container({ container }, view) {
			if (task?.kind === "output") throw componentRefusals.tareNotAsked(container);
			scanPlace(view, { containerId: container.id });
		},
		product(match, view) {
			const item = itemOf({ ...match, productId: match.product.id });
			const isOutput = task?.kind === "output" && item.productId === order.productId;
			const clues = task?.clues
				? { ...holderOf(task.clues), ...item }
				: together(view, holderOf(task?.source ?? undefined), item);
			const label = labelOf(match, item);
			const from = { ...task, source: null, label };
			if (!isOutput) narrow(view, clues, { ask: match.unclear, from });
			if (match.weightKg) scale.take(match);
			else if (scale.reading?.from === "label") scale.clear();
		},
		location: ({ location }, view) => scanPlace(view, { locationId: location.id }),
	};

	/** A refused scan was meant to replace something on screen, which Confirm must not book instead. */
	function onRefused(text) {
		if (!task) return;
		if (task.kind === "assign") setBegun(null);
		else if (isScaleCode(text)) scale.weighAgain();
		else {
			scale.clear();
			setBegun({ ...task, source: null, label: null, olderLot: null });
		}
	}

	/** The sources of a line, its substitutes included. With none, the chooser offers another product. */
	function chooseLine(view, line, lineBatch = batch) {
		const from = { lineId: lineIdOf(line), replaces: task?.replaces };
		const { productId, substitutes } = line;
		const clues = substitutes ? { productIds: productIdsIn([line]) } : { productId };
		const sources = sourcesFor(view, order, clues);
		if (sources.length === 1) select(view, sources[0], from);
		else begin({ kind: "choose", ...from, productId: clues.productId, clues });
		chooseBatch(lineBatch);
	}

	/** One of the order's lines, or else a product that it does not list. */
	const chooseComponent = (view, { line, productId }, lineBatch) =>
		line ? chooseLine(view, line, lineBatch) : narrow(view, { productId });

	function changeUse(kind, use) {
		const about = { productId: use.productId, useId: use.id };
		const source = { ...placeOf(use), expiry: use.expiry };
		const correction = { source, lineId: use.lineId ?? use.productId, replaces: use.id };
		begin(kind === "correct" ? { kind: "deduct", ...about, ...correction } : { kind, ...about });
		scale.clear();
	}

	const controls = useControls(batch, mayCorrect, {
		chooseBatch,
		chooseComponent,
		changeUse,
		weighOutput: () => begin({ kind: "output", productId: order.productId }),
	});

	return {
		...controls,
		controls,
		task,
		scale,
		on,
		onRefused,
		select,
		dropSource: () => onRefused(""),
		keepLot() {
			setKeptLots([...keptLots, lotKey(task.source)]);
			setBegun({ ...task, olderLot: null });
		},
		startBatch(next) {
			chooseBatch(next);
			setBegun({ ...task, lineId: undefined });
		},
		offerAnother: () => begin({ kind: "allow", lineId: task.lineId }),
		allow: (view, clues) =>
			narrow(view, clues, { from: { lineId: task.lineId, allowing: clues.productId } }),
		offerForOutput: (location) => begin({ kind: "place", location }),
		close: () => setBegun(null),
	};
}
