// Finds products as a name is typed, without a connection.
//
// MiniSearch holds the catalogue's words and corrects a mistyped one. The products are then ranked
// in one pass that keeps only the best, since a first key can match most of a large catalogue.
import MiniSearch from "minisearch";
import { ascending } from "../../../rules/text.js";
import { MISFIT, misfitOf, searchText, typedWords } from "./words.js";

export const MOST_RESULTS = 50;
const FEW_RESULTS = 5;
const REMEMBERED_WORDS = 64;
const SLICE_MS = 6;
const CORRECTED_LENGTH = { least: 3, most: 24 };
const SPELT_WORDS = /[^ \d]+/g;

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

/** Each judge gives how badly an entry fits one typed word. All words have to fit. */
function totalMisfit(entry, judges) {
	let total = 0;
	for (let i = 0; i < judges.length; i++) {
		const misfit = judges[i](entry);
		if (misfit === MISFIT.none) return Infinity;
		total += misfit;
	}
	return total;
}

function firstOf(entries, judges) {
	const found = [];
	for (let i = 0; i < entries.length && found.length < MOST_RESULTS; i++) {
		if (totalMisfit(entries[i], judges) < Infinity) found.push(entries[i]);
	}
	return found;
}

/** The pass ends early once enough entries fit as well as any can, which is `least`. */
function bestOf(entries, judges, least) {
	const byMisfit = [];
	for (let i = 0; i < entries.length && byMisfit[least]?.length !== MOST_RESULTS; i++) {
		const misfit = totalMisfit(entries[i], judges);
		const equals = misfit < Infinity && (byMisfit[misfit] ??= []);
		if (equals && equals.length < MOST_RESULTS) equals.push(entries[i]);
	}
	return byMisfit.flatMap((equals) => equals.sort((a, b) => ascending(a.text, b.text)));
}

export class ProductIndex {
	#size;
	#entries = [];
	#entriesByProduct = new Map();
	#entriesByList = new WeakMap();
	#misfitsByWord = new Map();
	#spellings = new Set();
	#vocabulary = new MiniSearch({ fields: ["id"], tokenize: beginningsOf });

	/** `ready` resolves once all are taken in, which happens in slices too short to hold up a tap. */
	constructor(products) {
		this.#size = products.length;
		this.isReady = false;
		this.ready = this.#takeIn(products);
	}

	#entryOf(product) {
		let entry = this.#entriesByProduct.get(product);
		if (!entry) {
			entry = { product, text: productText(product), position: this.#entries.length };
			this.#entries.push(entry);
			this.#entriesByProduct.set(product, entry);
		}
		return entry;
	}

	#entriesOf(products) {
		if (!this.#entriesByList.has(products)) {
			this.#entriesByList.set(
				products,
				products.map((product) => this.#entryOf(product)),
			);
		}
		return this.#entriesByList.get(products);
	}

	async #takeIn(products) {
		let sliceEnd = Date.now() + SLICE_MS;
		for (const product of products) {
			if (product.archived) continue;
			for (const id of this.#entryOf(product).text.match(SPELT_WORDS) ?? []) {
				if (this.#spellings.has(id)) continue;
				this.#spellings.add(id);
				if (id.length >= CORRECTED_LENGTH.least) this.#vocabulary.add({ id });
			}
			if (Date.now() < sliceEnd) continue;
			await new Promise((resolve) => setTimeout(resolve));
			sliceEnd = Date.now() + SLICE_MS;
		}
		this.isReady = true;
	}

	/** A key changes one word, so verdicts are kept. What a word's beginning missed, it misses too. */
	#judgeOf(word) {
		const kept = this.#misfitsByWord;
		if (!kept.has(word.inside)) {
			const before = kept.get(word.inside.slice(0, -1).trim());
			if (kept.size === REMEMBERED_WORDS) kept.clear();
			kept.set(
				word.inside,
				before?.map((misfit) => (misfit === MISFIT.none ? misfit : 0)) ??
					new Uint8Array(this.#size),
			);
		}
		const misfits = kept.get(word.inside);
		return ({ position, text }) => (misfits[position] ||= misfitOf(text, word));
	}

	#bestFitOf({ inside }) {
		return /\d/.test(inside) || this.#spellings.has(inside) ? MISFIT.whole : MISFIT.start;
	}

	/** A wrong digit means another product, so only words of letters are corrected. */
	#correctionsOf(word) {
		const { least, most } = CORRECTED_LENGTH;
		if (word.length < least || word.length > most || /\d/.test(word)) return [];
		const queries = [{ queries: [word], fuzzy: 1 }, ...swapsOf(word)];
		const found = this.#vocabulary.search({ queries }, { tokenize: (term) => [term] });
		return [...new Set(found.flatMap(({ terms }) => terms))].filter((term) => !term.includes(word));
	}

	#forgivingJudgeOf(word) {
		const judge = this.#judgeOf(word);
		const corrections = this.#correctionsOf(word.inside);
		if (corrections.length === 0) return judge;
		// Searched text has no punctuation left, so its words are safe in a pattern.
		const corrected = new RegExp(` (?:${corrections.join("|")})`);
		return (entry) => {
			const misfit = judge(entry);
			return misfit === MISFIT.none && corrected.test(entry.text) ? MISFIT.typo : misfit;
		};
	}

	/** The best matches, of all products or of those `among`. Those in `first` lead, in their order. */
	search(query, { first = [], among } = {}) {
		const leading = this.#entriesOf(this.isReady ? first : first.slice(0, MOST_RESULTS));
		const entries = among ? this.#entriesOf(among) : this.#entries;
		const words = typedWords(query);
		const least = words.reduce((sum, word) => sum + this.#bestFitOf(word), 0);
		const matching = (judges) => {
			const leaders = firstOf(leading, judges);
			const rest = leaders.length < MOST_RESULTS ? bestOf(entries, judges, least) : [];
			return [...leaders, ...rest].map(({ product }) => product);
		};
		const found = new Set(matching(words.map((word) => this.#judgeOf(word))));
		const forgiven =
			found.size < FEW_RESULTS ? matching(words.map((word) => this.#forgivingJudgeOf(word))) : [];
		return [...new Set([...found, ...forgiven])].slice(0, MOST_RESULTS);
	}
}

const indexes = new WeakMap();

/** The index of the working set's `products` table, which starts to build when first asked for. */
export function indexOfProducts(table) {
	if (!indexes.has(table)) indexes.set(table, new ProductIndex(table.all()));
	return indexes.get(table);
}
