// What scans and taps do on a receipt, and the question that is open about it.
import { useState } from "react";
import { storeLine, storeManyLines } from "../../../rules/actions/putaway";
import { areAlike, labelledGoods, linesForLabel } from "../../../rules/putaway/labels";
import { differences } from "../../../rules/putaway/receipt";
import { warehouseRefusals } from "../../../rules/refusals/warehouse";
import { plural } from "../../../rules/text";
import { amountText, itemText } from "../../../rules/wording";
import { inListedOrder, storeWarnings } from "../../services/putaway/lines";
import { actorNow, perform } from "../../src/stores/workStore";
import { useLinesInHand } from "./useLinesInHand";

/**
 * `lines` are the receipt's, as the screen lists them. A question asks for the "line" that a label
 * means, for what really "came", for a "location", or whether to "override" its `warnings`;
 * "skipped" reports what a bulk store left.
 */
export function usePutAway(receipt, lines) {
	const hand = useLinesInHand(lines);
	const { inHand, chosen, goodsOn } = hand;
	const [question, setQuestion] = useState(null);
	const nameIn = (view, line) => itemText(view.products.get(line.productId), goodsOn(line));

	function takeUp(line, goods) {
		hand.takeUp(line, goods);
		setQuestion(null);
	}

	/** A label that says something else than its line is put to the handler. A date that the line lacks is not. */
	function takeUpLabelled(line, label) {
		const before = goodsOn(line);
		const goods = labelledGoods(before, label);
		const changed = differences(before, goods);
		if (changed.some((name) => before[name])) setQuestion({ ask: "came", line, goods, label });
		else takeUp(line, changed.length > 0 && goods);
	}

	function scanItem(label, view) {
		const fresh = view.receipts.get(receipt.id) ?? receipt;
		const open = linesForLabel(
			{ ...fresh, lines: inListedOrder(view, fresh.lines) },
			label,
			goodsOn,
		);
		if (label.unclear || !open.every((line) => areAlike(goodsOn(line), goodsOn(open[0])))) {
			return setQuestion({ ask: "line", lines: open, label });
		}
		// Of lines that are alike, each scan takes up the next.
		const next = open[open.findLastIndex(({ id }) => chosen.has(id)) + 1];
		takeUpLabelled(next ?? open.find(({ id }) => !chosen.has(id)) ?? open[0], label);
	}

	async function storeAt(location, view, { overriding = false, some = inHand } = {}) {
		if (some.length === 0) throw warehouseRefusals.itemFirst();
		const params = { id: receipt.id };
		const locationId = location.id;
		const bodyFor = (own) => ({
			lineIds: own.map(({ id }) => id),
			locationId,
			confirmed: Object.fromEntries(own.map((line) => [line.id, goodsOn(line)])),
		});
		const trial = storeManyLines.decide(view, { params, body: bodyFor(some) }, actorNow());
		const stored = some.filter(({ id }) => trial.done.includes(id));
		if (stored.length === 0) throw trial.skipped[0].refusal;
		const loads = stored.map((one) => ({ ...one, ...goodsOn(one) }));
		const warnings = storeWarnings(view, loads, location, actorNow());
		if ((warnings.offTarget || warnings.expired) && !overriding) {
			return setQuestion({ ask: "override", location, some, warnings });
		}
		const reasons = new Map(trial.skipped.map(({ id, refusal }) => [id, refusal.message]));
		const skipped = some
			.filter(({ id }) => reasons.has(id))
			.map((one) => ({ id: one.id, name: nameIn(view, one), message: reasons.get(one.id) }));
		function onSaved() {
			hand.keepOnly(skipped);
			setQuestion(skipped.length > 0 ? { ask: "skipped", skipped, stored } : null);
		}
		const [line] = stored;
		await (stored.length === 1
			? perform(
					storeLine,
					{ ...params, lineId: line.id },
					{ locationId, ...goodsOn(line) },
					onSaved,
				)
			: perform(storeManyLines, params, bodyFor(stored), onSaved));
		const goods = stored.length === 1 ? nameIn(view, line) : plural(stored.length, "line");
		return `Stored ${goods} at ${location.code}`;
	}

	/** An item's label does not say which of its lines is meant, but their targets do. */
	function scanLocation({ location }, view) {
		const [line] = inHand;
		const isFor = (other) =>
			other.targetLocationId === location.id && areAlike(goodsOn(other), goodsOn(line));
		const other = line && !hand.bulk && !isFor(line) && hand.pending.find(isFor);
		if (!other) return storeAt(location, view);
		const { qtyBase } = goodsOn(other);
		if (qtyBase === goodsOn(line).qtyBase) return storeAt(location, view, { some: [other] });
		takeUp(other);
		const amount = amountText(view.products.get(other.productId), qtyBase);
		throw warehouseRefusals.otherLineThere({ code: location.code, amount });
	}

	return {
		...hand,
		question,
		takeUp,
		takeUpLabelled,
		storeAt,
		on:
			inHand.length > 0
				? { location: scanLocation, product: scanItem }
				: { product: scanItem, location: scanLocation },
		askLocation: () => setQuestion({ ask: "location" }),
		askWhatCame: (line) => setQuestion({ ask: "came", line, goods: goodsOn(line) }),
		/** Closes that question, unless its answer has already opened the next one. */
		dismiss: (ask) => setQuestion((open) => (open?.ask === ask ? null : open)),
	};
}
