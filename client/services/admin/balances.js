// Stock by product, location or container, from the working set.
import { total } from "../../../rules/quantities.js";
import { fold, plural, searchable, searchWords, sortedBy } from "../../../rules/text.js";
import { isExpired, placeKey } from "../../../rules/stock/lines.js";
import { amountText, dotted, holdText } from "../../../rules/wording.js";
import { linesAt, linesAtLocation, locationIdOf, placeText } from "../../../rules/facts/stock.js";
import { meIn } from "../../../rules/facts/view.js";

/** The table behind each filter that the stock screens take. */
export const STOCK_FILTERS = {
	productId: "products",
	locationId: "locations",
	containerId: "containers",
};

export const historyLink = (filter) => ({
	title: "History",
	icon: "swap-horizontal-outline",
	to: ["Movements", filter],
});

export const stockLinks = (filter) => [
	{ title: "Stock", icon: "layers-outline", to: ["Balances", filter] },
	historyLink(filter),
];

export function linesMatching(view, { productId, locationId, containerId }) {
	if (productId) return view.stockLines.by("product", productId);
	return containerId ? linesAt(view, { containerId }) : linesAtLocation(view, locationId);
}

/** A container's stock includes its packages', so a line counts for each container around it. */
function containersAround(view, { containerId }) {
	const ids = [];
	for (let id = containerId; id; id = view.containers.get(id)?.parentId) ids.push(id);
	return ids;
}

const OWNERS = {
	productId: (_view, { productId }) => [productId],
	locationId: (view, line) => [locationIdOf(view, line)].filter(Boolean),
	containerId: containersAround,
};

const inOrder = (entries) => sortedBy(entries, ({ text }) => text);

/** Each product, location or container that has stock, as `{key, text, record, lines}`. */
export function stockGroups(view, by) {
	const groups = new Map();
	for (const line of view.stockLines.all()) {
		for (const key of OWNERS[by](view, line)) {
			if (!groups.has(key)) {
				const record = view[STOCK_FILTERS[by]].get(key);
				const text = fold(record.code ?? `${record.name} ${record.sku}`);
				groups.set(key, { key, text, record, lines: [] });
			}
			groups.get(key).lines.push(line);
		}
	}
	return inOrder([...groups.values()]);
}

export function describeGroup({ record, lines }) {
	if (record.sku) {
		const value = amountText(record, total(lines));
		const held = lines.filter(({ hold }) => hold);
		const heldText = held.length > 0 && `${amountText(record, total(held))} on hold`;
		return {
			title: record.name,
			detail: dotted(record.sku, plural(lines.length, "line"), heldText),
			value,
		};
	}
	const products = new Set(lines.map(({ productId }) => productId));
	return { title: record.code, value: plural(products.size, "product") };
}

/** A row names what its screen's title does not: the place in a product's list, and else the product. */
function describeLine(view, line, byPlace, now) {
	const product = view.products.get(line.productId);
	const place = placeText(view, line);
	const expired = isExpired(line, now, meIn(view).timeZone);
	const tracked = dotted(
		line.lot && `lot ${line.lot}`,
		line.serial && `serial ${line.serial}`,
		line.expiry && `${expired ? "expired" : "expiry"} ${line.expiry}`,
		holdText(line),
	);
	return {
		title: byPlace ? place : product.name,
		detail: byPlace ? tracked : dotted(product.sku, place, tracked),
		value: amountText(product, line.qtyBase),
		...((expired || line.hold) && { icon: "warning", tone: "rose", valueTone: "rose" }),
	};
}

/** The lines of one product, location or container, as `{key, text, line, words}`. */
export function stockEntries(view, filter, now) {
	const entries = linesMatching(view, filter).map((line) => {
		const words = describeLine(view, line, Boolean(filter.productId), now);
		return { key: placeKey(line), text: fold(`${words.title} ${words.detail}`), line, words };
	});
	return inOrder(entries);
}

/** The entries or groups whose text holds every word. Each keeps its searchable form for the next key. */
export function withWords(entries, query) {
	const words = searchWords(query);
	const holds = (entry) => (word) => (entry.searched ??= searchable(entry.text)).includes(word);
	return words.length === 0 ? entries : entries.filter((entry) => words.every(holds(entry)));
}
