import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { inReviewOrder, isLarge } from "./review.js";
import { sampleDoubt, unitWeightOf } from "./sample.js";
import { blankLine, withCountEntry, withoutEntries } from "./tally.js";

const BLANK = blankLine(
	{ id: "count" },
	{ baseUnit: "kg" },
	{ productId: "oats", containerId: "bin" },
	"A",
);
const entry = (second, mode, qtyBase, more) => ({
	id: `entry ${second}`,
	at: `2027-01-01T08:00:0${second}.000Z`,
	mode,
	qtyBase,
	locationId: "A",
	...more,
});
const tallyOf = (entries) => entries.reduce((line, next) => withCountEntry(line, next), BLANK);

test("entries give the same tally in whatever order they arrive", () => {
	const entries = [
		entry(1, "set", 9),
		entry(2, "add", 9),
		entry(3, "set", 0.1),
		entry(4, "add", 0.2),
	];
	const inAnyOrder = fc.property(fc.shuffledSubarray(entries, { minLength: 4 }), (arrivals) => {
		const line = tallyOf(arrivals);
		assert.deepEqual([line.countedQty, line.entries], [0.3, entries.slice(2)]);
	});
	fc.assert(inAnyOrder, { seed: 1 });
});

test("a line is the same in whatever order its entries arrive and are removed", () => {
	const anyEntry = fc.record({
		mode: fc.constantFrom("set", "add", "missing", "remark", "recount"),
		locationId: fc.constantFrom("A", "B"),
		isRemoved: fc.boolean(),
		turns: fc.tuple(fc.nat(20), fc.nat(20)),
	});
	const oneResult = fc.property(fc.array(anyEntry, { minLength: 1, maxLength: 9 }), (given) => {
		const all = given.map(({ mode, ...more }, second) =>
			mode === "missing"
				? entry(second, "set", 0, { ...more, missing: true })
				: entry(second, mode, second + 1, { ...more, note: `${second}` }),
		);
		const steps = all.flatMap((one) => {
			const [first, wait] = one.turns;
			const arrival = [first, (line) => withCountEntry(line, one)];
			const removal = [first + wait + 0.5, (line) => withoutEntries(line, new Set([one.id]))];
			return one.isRemoved ? [arrival, removal] : [arrival];
		});
		const line = steps.sort(([a], [b]) => a - b).reduce((last, [, step]) => step(last), BLANK);
		const plain = tallyOf(all.filter(({ isRemoved }) => !isRemoved));
		for (const name of ["countedQty", "entries", "replaced", "missing", "note", "sentBack"]) {
			assert.deepEqual(line[name], plain[name]);
		}
	});
	fc.assert(oneResult, { seed: 2, numRuns: 300 });
});

test("a line from 0.1.0 keeps its tally, and the sums that it had replaced", () => {
	const sum = { userId: "first", qtyBase: 7, at: "2027-01-01T08:00:01.000Z" };
	const stored = { ...BLANK, countedQty: 8, entries: [entry(2, "set", 8)], replaced: [sum] };
	const line = withCountEntry(stored, entry(3, "add", 1));
	assert.deepEqual([line.countedQty, line.replaced], [9, [sum]]);
});

test("a container that was found at one location is not lost by being missed at another", () => {
	const both = [entry(1, "set", 8, { locationId: "B" }), entry(2, "set", 0, { missing: true })];
	for (const { countedQty, locationId, missing } of [tallyOf(both), tallyOf(both.toReversed())]) {
		assert.deepEqual([countedQty, locationId, missing], [8, "B", false]);
	}
});

test("a difference is large above 5%, and whenever nothing was expected", () => {
	const large = ([differenceQty, expectedQty]) => isLarge({ differenceQty, expectedQty });
	assert.deepEqual(
		[
			[-5, 100],
			[0.035, 0.7],
			[0, 0],
		].filter(large),
		[],
	);
	assert.equal(
		[
			[-5.001, 100],
			[0.001, 0],
		].every(large),
		true,
	);
});

test("lines to recount lead a review, and then the largest differences either way", () => {
	const lines = [
		{ differenceQty: 3 },
		{ differenceQty: 0, recount: "moved" },
		{ differenceQty: -7 },
	];
	assert.deepEqual(
		lines.sort(inReviewOrder).map(({ differenceQty }) => differenceQty),
		[0, -7, 3],
	);
});

test("a sample is doubted below 100 g or 10 pieces, and says how many would do", () => {
	const bolts = { qty: 20, weightKg: 0.24 };
	assert.deepEqual([unitWeightOf(bolts), sampleDoubt(bolts)], [0.012, null]);
	assert.equal(
		sampleDoubt({ qty: 20, weightKg: 0.03 }),
		"The sample is too light to trust. Weigh 67 or more",
	);
	assert.equal(
		sampleDoubt({ qty: 3, weightKg: 1.5 }),
		"The sample is too small to trust. Weigh 10 or more",
	);
});
