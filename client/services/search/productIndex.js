// Finds products as a name is typed, without a connection.
//
// MiniSearch holds the catalogue's words and corrects a mistyped one. The products are then sieved
// and only the best are ranked, since a first key can match most of a large catalogue.
import MiniSearch from "minisearch";
import { ascending } from "../../../rules/text.js";
import { holds, narrow, nextIn, Sieve, widen } from "./sieve.js";
import { MISFIT, misfitOf, searchText, typedWords } from "./words.js";

export const MOST_RESULTS = 50;
const FEW_RESULTS = 5;
const SLICE_MS = 6;
const CORRECTED_LENGTH = { least: 3, most: 24 };
/** Runs a search ahead of the worker, since the first run of any code is its slowest. */
const REHEARSAL = ["e 1", "rehearsal"];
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

/**
 * A judge stands for one typed word, and all words have to fit. It has `misfitOf(text)`, the `least`
 * misfit that any product can have, and `within(misfit)`, the set that may fit that well.
 */
function totalMisfit({ text }, judges) {
	let total = 0;
	for (let i = 0; i < judges.length; i++) {
		const misfit = judges[i].misfitOf(text);
		if (misfit === MISFIT.none) return Infinity;
		total += misfit;
	}
	return total;
}

/** The set of those that may fit no worse than the best possible plus `slack`. */
const candidatesOf = (judges, slack = Infinity) =>
	judges
		.map(({ within, least }) => within(least + slack))
		.reduce((set, other) => narrow(set.slice(), other));

function firstOf(entries, judges) {
	const candidates = candidatesOf(judges);
	const found = [];
	for (let i = 0; i < entries.length && found.length < MOST_RESULTS; i++) {
		const entry = entries[i];
		if (holds(candidates, entry.position) && totalMisfit(entry, judges) < Infinity)
			found.push(entry);
	}
	return found;
}

const byText = (a, b) => ascending(a.text, b.text);

/** Once enough entries fit equally well, only those that may fit better are read. */
function bestOf(entries, judges, among) {
	const least = judges.reduce((sum, judge) => sum + judge.least, 0);
	const byMisfit = [];
	let candidates = candidatesOf(judges);
	for (let at = nextIn(candidates, 0); at >= 0; at = nextIn(candidates, at + 1)) {
		const misfit = !among || among.has(entries[at]) ? totalMisfit(entries[at], judges) : Infinity;
		const equals = misfit < Infinity && (byMisfit[misfit] ??= []);
		if (!equals || equals.length === MOST_RESULTS) continue;
		if (equals.push(entries[at]) < MOST_RESULTS) continue;
		if (misfit <= least) break;
		candidates = narrow(candidates.slice(), candidatesOf(judges, misfit - least - 1));
	}
	return byMisfit.flatMap((equals) => equals.sort(byText));
}

export class ProductIndex {
	#sieve;
	#entries = [];
	#entriesByProduct = new Map();
	#entriesByList = new WeakMap();
	#spellings = new Set();
	#vocabulary = new MiniSearch({ fields: ["id"], tokenize: beginningsOf });

	/** `ready` resolves once all are taken in, which happens in slices too short to hold up a tap. */
	constructor(products) {
		this.#sieve = new Sieve(products.length);
		this.isReady = false;
		this.ready = this.#takeIn(products);
	}

	#entryOf(product) {
		let entry = this.#entriesByProduct.get(product);
		if (!entry) {
			entry = { product, text: productText(product), position: this.#entries.length };
			this.#entries.push(entry);
			this.#sieve.add(entry.position, entry.text);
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
		for (const query of REHEARSAL) this.search(query);
	}

	#judgeOf(word) {
		const inside = this.#sieve.mayHold(word.inside);
		const start = narrow(this.#sieve.mayHold(word.start), inside);
		const whole = narrow(this.#sieve.mayHold(word.whole), start);
		const isSpelt = /[ \d]/.test(word.inside) || this.#spellings.has(word.inside);
		return {
			least: isSpelt ? MISFIT.whole : MISFIT.start,
			misfitOf: (text) => misfitOf(text, word),
			within: (misfit) =>
				misfit >= MISFIT.inside ? inside : misfit >= MISFIT.start ? start : whole,
		};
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
		const forgiven = corrections
			.map((correction) => this.#sieve.mayHold(` ${correction}`))
			.reduce(widen, judge.within(MISFIT.inside).slice());
		return {
			least: judge.least,
			misfitOf(text) {
				const misfit = judge.misfitOf(text);
				return misfit === MISFIT.none && corrected.test(text) ? MISFIT.typo : misfit;
			},
			within: (misfit) => (misfit >= MISFIT.typo ? forgiven : judge.within(misfit)),
		};
	}

	#matches(words, leading, among) {
		if (words.length === 0)
			return [
				...leading.slice(0, MOST_RESULTS),
				...(among ?? this.#entries).slice(0, MOST_RESULTS).sort(byText),
			];
		const allowed = among && new Set(among);
		const matching = (judges) => {
			const leaders = firstOf(leading, judges);
			const rest = leaders.length < MOST_RESULTS ? bestOf(this.#entries, judges, allowed) : [];
			return [...leaders, ...rest];
		};
		const found = matching(words.map((word) => this.#judgeOf(word)));
		if (new Set(found).size >= FEW_RESULTS) return found;
		return [...found, ...matching(words.map((word) => this.#forgivingJudgeOf(word)))];
	}

	/** The best matches, of all products or of those `among`. Those in `first` lead, in their order. */
	search(query, { first = [], among } = {}) {
		const leading = this.#entriesOf(this.isReady ? first : first.slice(0, MOST_RESULTS));
		const found = this.#matches(typedWords(query), leading, among && this.#entriesOf(among));
		return [...new Set(found)].slice(0, MOST_RESULTS).map(({ product }) => product);
	}
}

const indexes = new WeakMap();

/** The index of the working set's `products` table, which starts to build when first asked for. */
export function indexOfProducts(table) {
	if (!indexes.has(table)) indexes.set(table, new ProductIndex(table.all()));
	return indexes.get(table);
}
