// The rows of a shelf: loose stock first and then each container, by name within each.
import { holdTextOn } from "../../../rules/facts/stock.js";
import { minus } from "../../../rules/quantities.js";
import { isWithinDoubt } from "../../../rules/counts/review.js";
import { isCounted } from "../../../rules/counts/tally.js";
import { ascending, sortable } from "../../../rules/text.js";
import { amountText, dotted, itemText } from "../../../rules/wording.js";
import { productText } from "../search/productIndex.js";
import { hasWords, searchText, typedWords } from "../search/words.js";
import { isBlind } from "./lines.js";
import { countedText, sentBackText, signed } from "./words.js";

const STATES = {
	blank: { icon: "ellipsis-horizontal-circle-outline", tone: "soft" },
	missing: { icon: "close-circle", tone: "rose" },
	agrees: { icon: "checkmark-circle", tone: "emerald" },
	differs: { icon: "alert-circle", tone: "amber" },
	sentBack: { icon: "refresh-circle", tone: "rose" },
};

const ranks = new WeakMap();
const containerCode = (view, { containerId }) => view.containers.get(containerId)?.code ?? "";

function rankOf(view, line) {
	if (!ranks.has(line)) {
		const { name, sku } = view.products.get(line.productId);
		ranks.set(
			line,
			sortable(["_", containerCode(view, line), name, sku, line.lot, line.serial].join("\x01")),
		);
	}
	return ranks.get(line);
}

/** An order that counting a line never changes. */
export const inShelfOrder = (view, lines) =>
	lines
		.map((line) => ({ line, rank: rankOf(view, line) }))
		.sort((a, b) => ascending(a.rank, b.rank))
		.map(({ line }) => line);

export function linesMatching(view, lines, query) {
	const words = typedWords(query);
	if (words.length === 0) return lines;
	return lines.filter((line) => {
		const place = dotted(line.lot, line.serial, containerCode(view, line));
		const text = productText(view.products.get(line.productId)) + (place && searchText(place));
		return hasWords(text, words);
	});
}

function stateOf(line, differenceQty) {
	if (!isCounted(line)) return line.sentBack ? "sentBack" : "blank";
	if (line.missing) return "missing";
	return differenceQty && !isWithinDoubt({ ...line, differenceQty }) ? "differs" : "agrees";
}

const expectedText = (product, { expectedQty }) =>
	expectedQty > 0 ? `Expected ${amountText(product, expectedQty)}` : "Not expected";

/** A line as a Row's plain props, for a counter who stands at `locationId`. */
export function lineRow(view, line, locationId) {
	const product = view.products.get(line.productId);
	const showsBooks = line.expectedQty !== null && !isBlind(view, view.counts.get(line.countId));
	const difference = showsBooks && isCounted(line) && minus(line.countedQty, line.expectedQty);
	const state = STATES[stateOf(line, difference)];
	const books = dotted(
		showsBooks && expectedText(product, line),
		difference && signed(difference),
		sentBackText(view, line),
	);
	const facts = dotted(
		product.sku,
		line.containerId && `in ${containerCode(view, line)}`,
		line.unmarked && "unmarked",

		line.locationId !== locationId && `counted at ${view.locations.get(line.locationId).code}`,
	);
	return {
		id: line.id,
		...state,
		title: itemText(product, line),
		detail: books ? `${facts}\n${books}` : facts,
		warning: holdTextOn(view, line),
		value: countedText(product, line),
		valueTone: state.tone,
	};
}
