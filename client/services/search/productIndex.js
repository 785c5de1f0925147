// Finds products as a name is typed, without a connection.
//
// MiniSearch holds the catalogue's words and corrects a mistyped one. The products are then ranked
// in one pass that keeps only the best, since a first key can match most of a large catalogue.
import MiniSearch from "minisearch";
import { misfitOf, searchText, typedWords } from "./words.js";

export const MOST_RESULTS = 50;
const FEW_RESULTS = 5;
const SLICE_MS = 6;
const CORRECTED_LENGTH = { least: 3, most: 24 };
const SPELT_WORDS = new RegExp(`[^ \\d]{${CORRECTED_LENGTH.least},}`, "g");

const texts = new WeakMap();

export function productText(product) {
	if (!texts.has(product)) texts.set(product, searchText(`${product.name} ${product.sku}`));
	return texts.get(product);
}

/** A word and its beginnings, so that a typo is forgiven before the word is finished. */
function beginningsOf(word) {
	const beginnings = [word.slice(0, CORRECTED_LENGTH.most)];
	for (let end = beginnings[0].length - 1; end > CORRECTED_LENGTH.least; end--) {
		beginnings.push(word.slice(0, end));
	}
	return beginnings;
}

/** Two letters that changed places are one typo to a person, and two edits to MiniSearch. */
const swapsOf = (word) =>
	Array.from(
		{ length: word.length - 1 },
		(_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
	);

const isBetter = (a, b) => a.misfit < b.misfit || (a.misfit === b.misfit && a.text < b.text);

function bestOf(entries, words) {
	const best = [];
	for (const { product, text } of entries) {
		const match = { product, text, misfit: misfitOf(text, words) };
		const isFull = best.length === MOST_RESULTS;
		if (match.misfit === Infinity || (isFull && !isBetter(match, best.at(-1)))) continue;
		const place = best.findIndex((other) => isBetter(match, other));
		best.splice(place < 0 ? best.length : place, 0, match);
		if (isFull) best.pop();
	}
	return best.map(({ product }) => product);
}

const entryOf = (product) => ({ product, text: productText(product) });

export class ProductIndex {
	#entries = [];
	#vocabulary = new MiniSearch({ fields: ["id"], tokenize: beginningsOf });

	/** `ready` resolves once all are taken in, which happens in slices too short to hold up a tap. */
	constructor(products) {
		this.isReady = false;
		this.ready = this.#takeIn(products);
	}

	async #takeIn(products) {
		let sliceEnd = performance.now() + SLICE_MS;
		for (const product of products) {
			if (product.archived) continue;
			this.#entries.push(entryOf(product));
			for (const id of productText(product).match(SPELT_WORDS) ?? []) {
				if (!this.#vocabulary.has(id)) this.#vocabulary.add({ id });
			}
			if (performance.now() < sliceEnd) continue;
			await new Promise((resolve) => setTimeout(resolve));
			sliceEnd = performance.now() + SLICE_MS;
		}
		this.isReady = true;
	}

	/** A wrong digit means another product, so only words of letters are corrected. */
	#correctionsOf(word) {
		const { least, most } = CORRECTED_LENGTH;
		if (word.length < least || word.length > most || /\d/.test(word)) return [];
		const queries = [{ queries: [word], fuzzy: 1 }, ...swapsOf(word)];
		const found = this.#vocabulary.search({ queries }, { tokenize: (term) => [term] });
		return [...new Set(found.flatMap(({ terms }) => terms))].map((term) => ` ${term}`);
	}

	/** The best matches, of all products or of those `among`. Those in `first` lead, in their order. */
	search(query, { first = [], among } = {}) {
		const entries = among ? among.map(entryOf) : this.#entries;
		const matching = (words) => [
			...first
				.filter((product) => misfitOf(productText(product), words) < Infinity)
				.slice(0, MOST_RESULTS),
			...bestOf(entries, words),
		];
		const words = typedWords(query);
		const found = new Set(matching(words));
		const corrected =
			found.size < FEW_RESULTS
				? words.map((word) => ({ ...word, corrections: this.#correctionsOf(word.inside) }))
				: [];
		const forgiven = corrected.some(({ corrections }) => corrections.length > 0)
			? matching(corrected)
			: [];
		return [...new Set([...found, ...forgiven])].slice(0, MOST_RESULTS);
	}
}

const indexes = new WeakMap();

/** The index of the working set's `products` table, which starts to build when first asked for. */
export function indexOfProducts(table) {
	if (!indexes.has(table)) indexes.set(table, new ProductIndex(table.all()));
	return indexes.get(table);
}
