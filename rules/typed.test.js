import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readTypedDay, readTypedNumber, typedNumberText } from "./typed.js";

test("a number reads the same with a point, a comma or grouped thousands", () => {
	const cases = {
		12.5: 12.5,
		" 12,5 ": 12.5,
		",5": 0.5,
		"7.": 7,
		"007": 7,
		"0,125": 0.125,
		"0.500": 0.5,
		"1234,500": 1234.5,
		"1 500": 1500,
		"1\u202f500,25": 1500.25,
		"1'500.25": 1500.25,
		"1,234.5": 1234.5,
		"1.234,5": 1234.5,
		"1,234,567": 1234567,
		"-3": -3,
		"  ": null,
	};
	for (const mark of [".", ","]) {
		for (const [text, number] of Object.entries(cases)) {
			assert.equal(readTypedNumber(text, mark), number, `${text} with ${mark}`);
		}
	}
});

test("a mark that may group thousands is refused with both meanings", () => {
	const refused = (text, mark, meanings) =>
		assert.throws(() => readTypedNumber(text, mark), {
			message: `could mean ${meanings}. Type one of those`,
		});
	refused("1,500", ".", "1500 or 1.5");
	refused("1.500", ".", "1500 or 1.5");
	refused("1,125", ".", "1125 or 1.125");
	refused("1.125", ",", "1125 or 1,125");
});

test("text that is not one number is refused", () => {
	for (const text of ["12 5", "1e3", "0x10", "12kg", "1,2,3", "1.2.3", ".", "-", "1,23.4", "--1"]) {
		assert.throws(() => readTypedNumber(text, "."), { code: "number_expected" }, text);
	}
});

test("a saved number comes back from its form unchanged", () => {
	const numbers = fc.oneof(
		fc.nat(1e9).map((thousandths) => thousandths / 1000),
		fc.double({ min: 1e-9, max: 1e9, noNaN: true }),
	);
	const survives = (number, mark) =>
		readTypedNumber(typedNumberText(number, mark), mark) === number;
	fc.assert(fc.property(numbers, fc.constantFrom(".", ","), survives), { seed: 7, numRuns: 2000 });
});

test("a date reads the same in each spelling that has one meaning", () => {
	const spellings = [
		"2027-04-25",
		" 2027/4/25",
		"25.04.2027",
		"25. 4. 2027",
		"25/4/2027",
		"4/25/2027",
	];
	for (const text of spellings) assert.equal(readTypedDay(text), "2027-04-25", text);
	assert.equal(readTypedDay("3.4.2027"), "2027-04-03");
	assert.equal(readTypedDay("04/04/2027"), "2027-04-04");
	assert.equal(readTypedDay(""), null);
});

test("a date with two meanings, or with none, is refused with the cause", () => {
	assert.throws(() => readTypedDay("03/04/2027"), {
		message: "could mean 2027-04-03 or 2027-03-04. Type one of those",
	});
	assert.throws(() => readTypedDay("27-04-03"), { code: "two_meanings" });
	for (const text of ["2027-02-29", "tomorrow", "2027-04", "2027-04-2027"]) {
		assert.throws(() => readTypedDay(text), { code: "not_a_day" }, text);
	}
});
