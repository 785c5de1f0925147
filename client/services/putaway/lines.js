// A receipt's lines on screen: their order, their words, and what to warn of before storing them.
import { holdTextOn } from "../../../rules/facts/stock.js";
import { inWalkingOrder } from "../../../rules/picking/route.js";
import { differences, goodsOf, isPending } from "../../../rules/putaway/receipt.js";
import { isExpired, matchingLines } from "../../../rules/stock/lines.js";
import { plural } from "../../../rules/text.js";
import { amountText, dotted, itemText, trackingText } from "../../../rules/wording.js";

export function inListedOrder({ locations }, lines) {
	const targetOf = (line) => locations.get(line.targetLocationId);
	return [...lines].sort((a, b) => inWalkingOrder(targetOf(a), targetOf(b)));
}

/** "10 kg · Lot L1 · expiry 2027-04-03". */
export const goodsText = (product, goods) =>
	dotted(
		amountText(product, goods.qtyBase),
		trackingText(goods),
		goods.expiry && `expiry ${goods.expiry}`,
	);

/** What the line expected, where other goods came. Null if they agree. */
export function differenceText(product, line, goods = goodsOf(line)) {
	if (line.unplanned) return "Not expected on this receipt";
	const changed = differences(line, goods).filter((name) => line[name]);
	if (changed.length === 0) return null;
	const words = {
		qtyBase: amountText(product, line.qtyBase),
		lot: `lot ${line.lot}`,
		serial: `serial ${line.serial}`,
		expiry: `expiry ${line.expiry}`,
	};
	return `Expected ${changed.map((name) => words[name]).join(", ")}`;
}

/** How a line reads, as a Row's props. `goods` are what came for it. */
export function receiptRow(view, line, goods) {
	const product = view.products.get(line.productId);
	const { code } = view.locations.get(line.storedLocationId ?? line.targetLocationId);
	const pending = isPending(line);
	return {
		title: product.name,
		detail: [goodsText(product, goods), differenceText(product, line, goods)]
			.filter(Boolean)
			.join("\n"),
		warning: holdTextOn(view, goods),
		value: pending ? `To ${code}` : `Stored at ${code}`,
		valueTone: pending ? "amber" : "soft",
	};
}

function offTargetText(view, [line, ...others]) {
	if (others.length > 0) return `${plural(others.length + 1, "line")} have another target`;
	const item = itemText(view.products.get(line.productId), line);
	return `The target of ${item} is ${view.locations.get(line.targetLocationId).code}`;
}

function expiredText([{ lot, expiry }, ...others]) {
	return others.length > 0
		? `${plural(others.length + 1, "line")} have expired lots`
		: `Lot ${lot} expired on ${expiry}`;
}

/** The words for `offTarget` and for `expired`, where they apply to these lines. */
export function storeWarnings(view, lines, location, { at, timeZone }) {
	const astray = lines.filter((line) => line.targetLocationId !== location.id);
	// A lot has one expiry, so what is in stock of it counts too.
	const ofItsLot = (line) =>
		line.lot ? matchingLines(view.stockLines.by("product", line.productId), line) : [];
	const expired = lines.flatMap(
		(line) => [line, ...ofItsLot(line)].find((one) => isExpired(one, at, timeZone)) ?? [],
	);
	return {
		offTarget: astray.length > 0 && offTargetText(view, astray),
		expired: expired.length > 0 && expiredText(expired),
	};
}
