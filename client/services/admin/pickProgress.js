// What became of a pick order's lines. kinds.js says what progress is.
import { placeText } from "../../../rules/facts/stock.js";
import { isOpenLine, shortQty } from "../../../rules/picking/order.js";
import { amountText, dotted, partText, trackingText } from "../../../rules/wording.js";
import { heldPicksText } from "../picking/words.js";
import { momentText } from "../ui/times.js";

const byWhom = (view, userId, at) => `${view.people.get(userId)?.name}, ${momentText(at)}`;

function pickText(view, product, pick) {
	const { qtyBase, locationId, containerId, substituted, userId, at } = pick;
	// The container may stand somewhere else by now.
	const from = [view.containers.get(containerId)?.code, placeText(view, { locationId })];
	return dotted(
		`${amountText(product, qtyBase)} from ${from.filter(Boolean).join(" at ")}`,
		trackingText(pick),
		substituted && `in place of ${pick.suggestedSerial ?? pick.suggestedLot}`,
		byWhom(view, userId, at),
	);
}

function lookOf(line) {
	if (shortQty(line) > 0) return { icon: "alert-circle-outline", tone: "rose", valueTone: "rose" };
	if (isOpenLine(line)) return { icon: "time-outline", tone: "amber" };
	return { icon: "checkmark-circle-outline", tone: "emerald" };
}

export function pickProgress(order, view) {
	if (order.status === "open") return [];
	const lines = [...order.lines].sort((a, b) => (a.position ?? 0) - (b.position ?? 0));
	return lines.map((line) => {
		const product = view.products.get(line.productId);
		const short = shortQty(line);
		const closing =
			short > 0 &&
			dotted(
				`${amountText(product, short)} closed short`,
				byWhom(view, line.closedBy, line.closedAt),
			);
		const details = [...line.picks.map((pick) => pickText(view, product, pick)), closing];
		return {
			id: line.id,
			title: product.name,
			detail: details.filter(Boolean).join("\n"),
			warning: heldPicksText(view, line),
			value: partText(product, line.pickedQty, line.qtyBase),
			...lookOf(line),
		};
	});
}
