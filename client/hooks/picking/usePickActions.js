// What scans and taps do to the line in hand, and the question that is open about it.
import { useCallback, useState } from "react";
import { closeLineShort, pick, pickParts } from "../../../rules/actions/picking";
import { bestFirst, contentOffer, isSuggested, partsOf } from "../../../rules/picking/offers";
import {
	checkNotPicked,
	checkPickLocation,
	checkStandsAt,
	replacedBy,
} from "../../../rules/picking/picks";
import { warehouseRefusals } from "../../../rules/refusals/warehouse";
import { checkUsable, matchingLines } from "../../../rules/stock/lines";
import { labelledQty } from "../../../rules/units/labelled";
import { amountText, itemText } from "../../../rules/wording";
import { lineAt, linesAt, linesAtLocation } from "../../../rules/facts/stock";
import { currentView, perform } from "../../src/stores/workStore";
import { judgedNow } from "./usePickRoute";

/** A line without a location of its own may be picked wherever its product lies. */
function checkWorthVisiting(view, { line, product }, location) {
	checkPickLocation(location, view.locations.get(line.plannedLocationId));
	if (location.id === line.locationId) return;
	if (linesAtLocation(view, location.id).some(({ productId }) => productId === product.id)) return;
	const wanted = view.locations.get(line.locationId)?.code;
	throw wanted
		? warehouseRefusals.wrongLocation({ given: location.code, wanted }, { stale: true })
		: warehouseRefusals.notThere({ what: product.name, where: location.code });
}

/**
 * `walk` comes from `usePickWalk`. A question is `{ask, line, product, locationId, offer?}`, and
 * asks for the "item" among the offer, the "quantity" to take from it, or whether to "close".
 */
export function usePickActions(order, walk, product) {
	const { line, locationId, settings } = walk;
	const [question, setQuestion] = useState(null);
	const task = { line, product, locationId };
	const askToClose = useCallback(
		() => setQuestion({ ask: "close", line, product }),
		[line, product],
	);

	function locationIn(view) {
		if (!locationId) throw warehouseRefusals.locationFirst();
		return view.locations.get(locationId);
	}

	function stockFor(view, { lot, serial }) {
		const where = locationIn(view).code;
		const wanted = { productId: product.id, lot, serial };

		const stock = matchingLines(linesAtLocation(view, locationId), wanted);
		if (stock.length > 0) return bestFirst(line, stock, settings.rule);
		throw warehouseRefusals.notThere({ what: itemText(product, wanted), where });
	}

	function askQuantity(view, about) {
		checkUsable(about.offer[0], judgedNow(view));
		setQuestion({ ...about, ask: "quantity" });
	}

	async function take(view, about, qtyBase) {
		const offer = about.offer.map((stock) => lineAt(view, stock));
		const lyingThere = linesAtLocation(view, about.locationId);
		const parts = partsOf({ ...about, offer, lyingThere }, qtyBase);
		const params = { id: order.id, lineId: about.line.id };
		const productId = about.product.id;
		await (parts.length === 1
			? perform(pick, params, { ...parts[0], productId })
			: perform(pickParts, params, { parts, productId }));
		setQuestion(null);
		walk.afterPick(currentView());
		const item = itemText(about.product, parts.length === 1 ? parts[0] : {});
		return `Picked ${amountText(about.product, qtyBase)} ${item}`;
	}

	function scanLocation({ location }, view) {
		checkWorthVisiting(view, task, location);
		walk.arrive(location.id);
	}

	function scanItem(first, view, matches) {
		for (const {
			product: { id: productId },
			serial,
		} of matches) {
			checkNotPicked(view.pickOrders.get(order.id) ?? order, { productId, serial });
		}
		if (!line) throw warehouseRefusals.nothingToPick();
		const label = matches.find((match) => match.product.id === product.id);
		if (!label) {
			throw warehouseRefusals.wrongProduct({ given: first.product.name, wanted: product.name });
		}
		const stock = stockFor(view, label);
		const [best] = stock;
		const oneLot = matchingLines(stock, best).length === stock.length;
		const about = { ...task, offer: [best], packQty: labelledQty(label) };
		if (label.unclear || (stock.length > 1 && !(oneLot && isSuggested(line, best)))) {
			return setQuestion({ ...about, offer: stock, ask: "item" });
		}
		// The suggested serial leaves nothing to ask.
		return label.serial && !replacedBy(best, line)
			? take(view, about, 1)
			: askQuantity(view, about);
	}

	function scanContainer({ container }, view) {
		checkStandsAt(container, locationIn(view));
		const content = bestFirst(line, linesAt(view, { containerId: container.id }), settings.rule);
		if (content.length === 0) {
			throw warehouseRefusals.notInside({ what: product.name, where: container.code });
		}
		askQuantity(view, { ...task, offer: contentOffer(content, judgedNow(view)) });
	}

	const goods = { product: scanItem, container: line && scanContainer };
	const place = { location: line && scanLocation };
	return {
		question,
		goods,
		dismiss: () => setQuestion(null),
		on: locationId ? { ...goods, ...place } : { ...place, ...goods },
		askQuantity,
		take,
		chooseItem(view) {
			const about = { ...task, offer: stockFor(view, {}) };
			if (about.offer.length > 1) setQuestion({ ...about, ask: "item" });
			else askQuantity(view, about);
		},
		askToClose,
		async close(about) {
			const { id: lineId, locationId } = about.line;
			await perform(closeLineShort, { id: order.id, lineId }, { locationId });
			return `${about.product.name} closed short`;
		},
	};
}
