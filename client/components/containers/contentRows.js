// How containers and their contents read, as Rows' props.
import { LOT_ORDERS } from "../../../rules/stock/lotChoice";
import { total } from "../../../rules/quantities";
import { holderKey, placeKey } from "../../../rules/stock/lines";
import { plural, sortedBy } from "../../../rules/text";
import { amountText, dotted, trackingText } from "../../../rules/wording";
import { childrenIn, placeText } from "../../../rules/facts/stock";
import { insideText, stockFacts } from "../warehouse";

const KINDS = {
	container: { icon: "cube-outline", noun: "Container" },
	package: { icon: "archive-outline", noun: "Package" },
};

/** "Container at A-01", or "Package in PAL-1 at A-01". */
export function whereabouts(view, { kind, parentId, locationId }) {
	const place = placeText(view, { containerId: parentId, locationId }) || "no location";
	return `${KINDS[kind].noun} ${parentId ? "in" : "at"} ${place}`;
}

export const containerRow = (view, container) => ({
	icon: KINDS[container.kind].icon,
	title: container.code,
	detail: whereabouts(view, container),
});

/** One `{key, product, row}` for each product among the lines, with its total. */
export function productEntries(view, lines) {
	const groups = new Map(lines.map(({ productId }) => [productId, []]));
	for (const line of lines) groups.get(line.productId).push(line);
	const entries = [...groups].map(([key, own]) => {
		const product = view.products.get(key);
		const { size } = new Set(own.map(trackingText).filter(Boolean));
		const tracked = size > 0 && plural(size, product.tracking === "serial" ? "serial" : "lot");
		const value = amountText(product, total(own));
		const held = own.filter(({ hold }) => hold);
		const heldText = held.length > 0 && `${amountText(product, total(held))} on hold`;
		return {
			key,
			product,
			row: { title: product.name, detail: dotted(product.sku, tracked, heldText), value },
		};
	});
	return sortedBy(entries, ({ product }) => product.name);
}

/** The container's own lines as `{key, product, row}`, then each package and what it holds. */
export function nestedEntries(view, container, nested = false) {
	const lines = view.stockLines.by("holder", holderKey({ containerId: container.id }));
	const own = lines.sort(LOT_ORDERS.fefo).map((line) => {
		const product = view.products.get(line.productId);
		const facts = stockFacts(
			line,
			trackingText(line) ?? product.sku,
			nested && insideText(view, line),
		);
		const row = { title: product.name, ...facts, value: amountText(product, line.qtyBase) };
		return { key: placeKey(line), product, row };
	});
	return [
		...sortedBy(own, ({ product }) => product.name),
		...sortedBy(childrenIn(view)(container.id), ({ code }) => code).flatMap((child) => [
			{ key: child.id, row: containerRow(view, child) },
			...nestedEntries(view, child, true),
		]),
	];
}
