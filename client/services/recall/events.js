// What happened to one lot of a recall, as the screen, the printed page and the file all tell it.
import { placeText } from "../../../rules/facts/stock.js";
import { isUnderWay } from "../../../rules/production/order.js";
import { minus, plus, total } from "../../../rules/quantities.js";
import { amountText, itemText } from "../../../rules/wording.js";

const LOST = "A lost record";

/** Stands in until this device's next fetch brings a product that is seconds old. */
const NEW_PRODUCT = { sku: "", name: "A new product", baseUnit: "" };

export const productOf = (view, { productId }) => view.products.get(productId) ?? NEW_PRODUCT;

export const nameOf = (view, goods) => itemText(productOf(view, goods), goods);

export const isTraceable = ({ lot, serial }) => Boolean(lot || serial);

function goodsListText(view, verb, list = []) {
	const one = (goods) =>
		`${amountText(productOf(view, goods), goods.qtyBase)} ${nameOf(view, goods)}${isTraceable(goods) ? "" : " (no lot)"}`;
	return list.length > 0 ? `${verb} ${list.map(one).join("; ")}` : null;
}

/** `{event, qty, document?, partner?, place?, detail?, to?}`. Each `qty` but those on hand adds up to what is left. */
export function eventsOf(view, lot) {
	const about = (event, sign, to, detailOf) => (document) => ({
		event,
		qty: sign * document.qtyBase,
		document: document.number ?? LOST,
		partner: document.partner,
		detail: detailOf?.(document),
		to: document.number && to(document.id),
	});
	const record = (kind) => (id) => ["Record", { kind, id }];
	const order = (id) => ["Order", { id }];
	const madeText = (one) =>
		[goodsListText(view, "Made", one.outputs), isUnderWay(one) && "Still under way"]
			.filter(Boolean)
			.join(". ");
	const usedBy = lot.usedBy ?? [];
	const unnamedUse = minus(lot.used, total(usedBy));
	return [
		...lot.receipts.map(about("Received on", 1, record("receipts"))),
		...lot.madeBy.map(about("Made by", 1, order, (one) => goodsListText(view, "From", one.inputs))),
		...usedBy.map(about("Used by", -1, order, madeText)),
		unnamedUse !== 0 && { event: "Used in production", qty: -unnamedUse },
		...lot.picks.map(
			about("Picked for", -1, record("pick-orders"), ({ serials }) => serials?.join(", ")),
		),
		lot.adjusted !== 0 && {
			event: "Adjusted",
			qty: lot.adjusted,
			detail: "Opening stock, counts and corrections",
		},
		...lot.stock.map((line) => ({
			event: line.containerId ? "On hand in" : "On hand at",
			qty: line.qtyBase,
			place: placeText(view, line),
			detail: line.serial,
		})),
	].filter(Boolean);
}

/** in − used − shipped + adjusted = left. Output without a lot has only the first. */
export function totalsOf(product, lot) {
	const figure = (name, qty) => ({ name, text: amountText(product, qty) });
	const came = figure("In", plus(lot.received, lot.made));
	if (lot.onHand === null) return [came];
	const adjusted = figure("Adjusted", lot.adjusted);
	if (lot.adjusted > 0) adjusted.text = `+${adjusted.text}`;
	return [
		came,
		figure("Used", lot.used),
		figure("Shipped", lot.shipped),
		adjusted,
		figure("Left", lot.onHand),
	];
}

/** Every lot of the tree, each with the `way` that leads to it and the `heading` that it stands under. */
export function lotsOf({ lots, sources }) {
	const placed = (way, words) => (lot) => ({
		...lot,
		way: lot.level === 0 ? "start" : way,
		heading: lot.level === 0 ? "Where it starts" : `${words} · step ${lot.level}`,
	});
	return [
		...lots.map(placed("downstream", "Made from it")),
		...sources.map(placed("upstream", "Went into it")),
	];
}

/** Orders that have used a lot of the tree, and may yet store more from it. */
export const ordersUnderWay = ({ lots }) => [
	...new Set(lots.flatMap(({ usedBy }) => usedBy.filter(isUnderWay).map(({ number }) => number))),
];
