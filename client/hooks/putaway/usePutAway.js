// What scans and taps do on a receipt: which lines are in hand, and storing them.
import { useCallback, useMemo, useState } from "react";
import { storeLine, storeManyLines } from "../../../rules/actions/putaway";
import { isPending } from "../../../rules/putaway/receipt";
import { warehouseRefusals } from "../../../rules/refusals/warehouse";
import { matchingLines } from "../../../rules/stock/lines";
import { plural } from "../../../rules/text";
import { itemText } from "../../../rules/wording";

import { clearError } from "../../src/stores/noticeStore";
import { actorNow, perform } from "../../src/stores/workStore";

const NOTHING = new Set();

const nameIn = (view, line) => itemText(view.products.get(line.productId), line);

/**
 * `lines` are the receipt's, as the screen lists them. One is in hand, or in `bulk` several.
 * A question asks for the "line" that a label means, for a "location", or whether to "override"
 * the target; "skipped" reports what a bulk store left.
 */
export function usePutAway(receipt, lines) {
	const [selecting, setSelecting] = useState(false);
	const [chosen, setChosen] = useState(NOTHING);
	const [question, setQuestion] = useState(null);
	const pending = useMemo(() => lines.filter(isPending), [lines]);
	const inHand = pending.filter(({ id }) => chosen.has(id));
	const bulk = selecting || inHand.length > 1;

	const toggle = useCallback((id) => {
		clearError();
		setChosen((before) => {
			const next = new Set(before);
			return next.delete(id) ? next : next.add(id);
		});
	}, []);

	function takeUp({ id }) {
		setChosen(new Set(bulk ? chosen : []).add(id));
		setQuestion(null);
	}

	function scanItem({ product, lot, serial, unclear }, view) {
		const wanted = { productId: product.id, lot, serial };
		const matching = matchingLines((view.receipts.get(receipt.id) ?? receipt).lines, wanted);
		if (matching.length === 0) {
			throw warehouseRefusals.notOnReceipt({
				what: itemText(product, wanted),
				number: receipt.number,
			});
		}
		const open = matching.filter(isPending);
		if (open.length === 0) throw warehouseRefusals.alreadyStored({ product, line: wanted });
		const alike = matchingLines(open, open[0]).length === open.length;
		if (unclear || !alike) return setQuestion({ ask: "line", lines: open });
		// Of lines that are alike, each scan takes up the next.
		const next = open[open.findLastIndex(({ id }) => chosen.has(id)) + 1];
		takeUp(next ?? open.find(({ id }) => !chosen.has(id)) ?? open[0]);
	}

	async function storeAt(location, view, { overriding = false } = {}) {
		if (inHand.length === 0) throw warehouseRefusals.itemFirst();
		const params = { id: receipt.id };
		const body = { lineIds: inHand.map(({ id }) => id), locationId: location.id };
		const { done, skipped: refused } = storeManyLines.decide(view, { params, body }, actorNow());
		const stored = inHand.filter(({ id }) => done.includes(id));
		if (stored.length === 0) throw refused[0].refusal;
		const astray = stored.filter((line) => line.targetLocationId !== location.id);
		if (astray.length > 0 && !overriding) {
			return setQuestion({ ask: "override", location, lines: astray });
		}
		await (done.length === 1
			? perform(storeLine, { ...params, lineId: done[0] }, { locationId: location.id })
			: perform(storeManyLines, params, { ...body, lineIds: done }));

		const reasons = new Map(refused.map(({ id, refusal }) => [id, refusal.message]));
		const skipped = inHand
			.filter(({ id }) => reasons.has(id))
			.map((line) => ({ id: line.id, name: nameIn(view, line), message: reasons.get(line.id) }));
		// What was skipped is still on the cart, so it stays selected.
		setChosen(new Set(reasons.keys()));
		setSelecting(skipped.length > 0);
		setQuestion(skipped.length > 0 ? { ask: "skipped", skipped, stored } : null);
		const goods = stored.length === 1 ? nameIn(view, stored[0]) : plural(stored.length, "line");
		return `Stored ${goods} at ${location.code}`;
	}

	const scanLocation = ({ location }, view) => storeAt(location, view);
	return {
		bulk,
		chosen,
		pending,
		inHand,
		question,
		toggle,
		takeUp,
		storeAt,
		on:
			inHand.length > 0
				? { location: scanLocation, product: scanItem }
				: { product: scanItem, location: scanLocation },
		toggleBulk() {
			if (bulk) setChosen(NOTHING);
			setSelecting(!bulk);
		},
		chooseAll: () => setChosen(new Set(pending.map(({ id }) => id))),
		askLocation: () => setQuestion({ ask: "location" }),
		/** Closes that question, unless its answer has already opened the next one. */
		dismiss: (ask) => setQuestion((open) => (open?.ask === ask ? null : open)),
	};
}
