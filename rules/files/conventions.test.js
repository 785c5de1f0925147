// How a file's numbers and dates are read.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { conventionsOf } from "./conventions.js";

/** Each cell's value, or the code of its refusal. */
function readAll(type, cells, options) {
	const { learn, read } = conventionsOf({ delimiter: ";", ...options })[type];
	cells.forEach(learn);
	return cells.map((cell) => {
		try {
			return read(cell);
		} catch (error) {
			return error.code;
		}
	});
}

function assertAlone(type, expected) {
	for (const [cell, value] of Object.entries(expected)) {
		assert.deepEqual(readAll(type, [cell]), [value], cell);
	}
}

test("a number with one meaning needs nothing to settle it", () => {
	assertAlone("number", {
		"12,5": 12.5,
		12.5: 12.5,
		"0,125": 0.125,
		"1234,567": 1234.567,
		"1.234,5": 1234.5,
		"1,234.5": 1234.5,
		"1\u00a0234,5": 1234.5,
		"1'234.5": 1234.5,
		"1.234.567": 1234567,
		"12,34,567": 1234567,
		"+007": 7,
		".5": 0.5,
		"5E-05": 0.00005,
	});
});

test("text that only starts as a number is no number", () => {
	for (const cell of ["12 kg", "1,2,3", "1 2", "1/2", "5%", "-", ".", "0x10", "Infinity", "e5"]) {
		assertAlone("number", { [cell]: "not_a_number" });
	}
});

test("1.234 and 1,234 follow the rest of the file, and are refused when it does not tell", () => {
	assert.deepEqual(readAll("number", ["1.234", "1,234", "12,5"]), [1234, 1.234, 12.5]);
	assert.deepEqual(readAll("number", ["1.234", "1,234", "12.5"]), [1.234, 1234, 12.5]);
	assert.deepEqual(readAll("number", ["1.234", "7"]), ["number_ambiguous", 7]);
	assert.deepEqual(readAll("number", ["1,234", "1,5", "1.5"]), ["number_ambiguous", 1.5, 1.5]);
	assert.deepEqual(readAll("number", ["1.234"], { decimalMark: "comma" }), [1234]);
});

test("a file parted by commas has decimal points, unless it shows otherwise", () => {
	const commas = { delimiter: "," };
	assert.deepEqual(readAll("number", ["1.234"], commas), [1.234]);
	assert.deepEqual(readAll("number", ["1,234"], commas), ["number_ambiguous"]);
	assert.deepEqual(readAll("number", ["1.234", "12,5"], commas), [1234, 12.5]);
});

test("a date with one meaning needs nothing to settle it", () => {
	const spellings = [
		"2027-04-03",
		"2027/4/3",
		"20270403",
		"2027-04-03 00:00:00",
		"2027-04-03T00:00:00.000Z",
		"03.04.2027",
		"3. 4. 2027",
		"3 Apr 2027",
		"03-APR-27",
		"April 3rd, 2027",
		"Saturday, April 3, 2027",
	];
	for (const cell of spellings) assertAlone("date", { [cell]: "2027-04-03" });
	assertAlone("date", {
		"25/04/2027": "2027-04-25",
		"4/25/27 12:00 AM": "2027-04-25",
		"4/4/2027": "2027-04-04",
	});
});

test("a day that does not exist, a month alone and a spreadsheet's day count are no dates", () => {
	const cells = ["2027-02-30", "31/02/2027", "Apr-27", "46480", "2027-04-03T22:00:00Z", "soon"];
	for (const cell of cells) assertAlone("date", { [cell]: "not_a_date" });
});

test("03/04/2027 follows the rest of the file, and is refused when it does not tell", () => {
	const first = (cells, options) => readAll("date", cells, options)[0];
	assert.equal(first(["03/04/2027", "25/04/2027"]), "2027-04-03");
	assert.equal(first(["03/04/2027", "04/25/2027"]), "2027-03-04");
	assert.equal(first(["03/04/2027", "2027-04-25", "25 Apr 2027"]), "date_ambiguous");
	assert.equal(first(["03/04/2027", "25/04/2027", "04/25/2027"]), "date_ambiguous");
	assert.equal(first(["25/04/27"]), "date_ambiguous");
	assert.equal(first(["03/04/2027"], { dateOrder: "mdy" }), "2027-03-04");
});

test("quantities as a locale writes them are read right or refused, never misread", () => {
	const locale = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "es-ES", "pl-PL");
	const thousandths = fc.oneof(
		fc.nat(2e9),
		fc.nat(2e6).map((whole) => whole * 1000),
	);
	const property = fc.property(locale, fc.array(thousandths, { maxLength: 4 }), (name, counts) => {
		const numbers = counts.map((count) => count / 1000);
		const cells = numbers.map((number) => number.toLocaleString(name));
		readAll("number", cells).forEach((value, index) => {
			if (value === "number_ambiguous") assert.match(cells[index], /^\d{1,3}[.,]\d{3}$/);
			else assert.equal(value, numbers[index]);
		});
	});
	fc.assert(property, { seed: 7, numRuns: 1000 });
});
