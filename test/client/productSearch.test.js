// Finding a product by what a counter types.
import assert from "node:assert/strict";
import { test } from "node:test";
import {
	MOST_RESULTS,
	ProductIndex,
	productText,
} from "../../client/services/search/productIndex.js";
import { MISFIT, misfitOf, typedWords } from "../../client/services/search/words.js";
import { seeded } from "../support/seeded.js";

const CATALOGUE = Object.entries({
	"B-830": "Hex bolt M8 × 30",
	"B-8300": "Hex bolt M8x300",
	"B-1030": "Hex bolt M10 × 30",
	"W-00123": "Washer M8",
	"E-1": "Écrou à oreilles",
	"S-1": "Sechskantschraube",
	"K-1": "六角ボルト",
	"G-1": "Handschuh Größe L",
}).map(([sku, name]) => ({ sku, name }));

async function skusFor(query, options, products = CATALOGUE) {
	const index = new ProductIndex(products);
	await index.ready;
	return index.search(query, options).map(({ sku }) => sku);
}

for (const [behaviour, queries, skus] of [
	["words match in any order, whole ones first", ["m8 30", "30 M8", "m8x30"], ["B-830", "B-8300"]],
	["case and accents do not matter", ["ECROU", "oreilles écrou"], ["E-1"]],
	["nor does ß", ["grosse", "GRÖSSE", "größe"], ["G-1"]],
	["a SKU matches with or without its punctuation", ["w-00123", "w00123", "123"], ["W-00123"]],
	["a word is found inside a longer one", ["schraube"], ["S-1"]],
	["a script without spaces is searched too", ["ボルト"], ["K-1"]],
	["one typo is forgiven", ["wesher", "waser", "wassher", "wahser", "qasher m8"], ["W-00123"]],
	["a typo is forgiven before the word is finished", ["wesh", "wsah"], ["W-00123"]],
	["two typos and a wrong digit find nothing", ["wesjer", "bolt m9"], []],
]) {
	test(behaviour, async () => {
		for (const query of queries) assert.deepEqual(await skusFor(query), skus, query);
	});
}

test("preferred products lead, but only when they match", async () => {
	const first = [CATALOGUE[3], CATALOGUE[1]];
	assert.deepEqual(await skusFor("bolt", { first }), ["B-8300", "B-1030", "B-830"]);
});

test("typing key by key finds what the whole text finds", async () => {
	const index = new ProductIndex(CATALOGUE);
	await index.ready;
	for (const text of ["m8x300", "wahser m8", "hex 10"]) {
		for (let end = 1; end <= text.length; end++) {
			const typed = text.slice(0, end);
			assert.deepEqual(
				index.search(typed).map(({ sku }) => sku),
				await skusFor(typed),
				typed,
			);
		}
	}
});

test("archived products are not offered", async () => {
	assert.deepEqual(await skusFor("washer", {}, [{ ...CATALOGUE[3], archived: true }]), []);
});

test("a large catalogue is taken in bit by bit, and its best matches are kept", async () => {
	const products = Array.from({ length: 50_000 }, (_, n) => ({
		sku: `P${50_000 - n}`,
		name: "Pin",
	}));
	const index = new ProductIndex(products);
	assert.equal(index.isReady, false);
	await index.ready;
	const found = index.search("pin 1");
	assert.deepEqual([found.length, found[0].sku], [MOST_RESULTS, "P1"]);
});

test("the best fits are those that reading every name finds", async () => {
	const { pick, between } = seeded(11);
	const word = () => Array.from({ length: between(1, 5) }, () => pick("abé12")).join("");
	const words = (most) => Array.from({ length: between(1, most) }, word).join(" ");
	const products = Array.from({ length: 1000 }, () => ({ sku: word(), name: words(4) }));
	const index = new ProductIndex(products);
	await index.ready;
	for (let round = 0; round < 300; round++) {
		const query = words(2);
		const typed = typedWords(query);
		const misfits = (list) =>
			list
				.map((product) => typed.reduce((sum, w) => sum + misfitOf(productText(product), w), 0))
				.filter((misfit) => misfit < MISFIT.none);
		const among = round % 3 === 0 ? products.slice(500) : undefined;
		const best = misfits(among ?? products).sort((a, b) => a - b);
		assert.deepEqual(misfits(index.search(query, { among })), best.slice(0, MOST_RESULTS), query);
	}
});
