// What scales send, and which of it becomes a code.
import assert from "node:assert/strict";
import { test } from "node:test";
import { codeOfReading, readScaleLine } from "./scaleLines.js";
import { readScaleCode } from "./weights.js";

/** For each line: the weight in kg that its code gives, or else the state that shows no code. */
const LINES = {
	aAndD: {
		"ST,+001234.5  g": 1.2345,
		"ST,+001234,5  g": 1.2345,
		"ST,NT,+0012.500kg": 12.5,
		"ST,+00050.00 lb": 22.679619,
		"US,+001234.5  g": "unstable",
		"OL,+999999.9  g": "overload",
		"OL,+9999999E+19": "overload",
		"OL,-9999999E+19": "underload",
		"ST,+000000.0  g": "empty",
		"ST,-000012.0  g": "empty",
		"QT,+00000025 PC": "otherUnit",
		"EC,E11": "error",
		"ST,TR,+0001.200kg": "unreadable",
		"234.5  g": "unreadable",
	},
	sics: {
		"S S     100.00 g": 0.1,
		"S S      12.48 kg": 12.48,
		"S S      400.0 mg": 0.0004,
		"S D     129.07 g": "unstable",
		"S I": "unstable",
		"S +": "overload",
		"S -": "underload",
		"S S     -10.00 g": "empty",
		"S S       2.50 ct": "otherUnit",
		"S S  Error 10b": "error",
		ES: "error",
		'I4 A "0123456789"': "unreadable",
	},
	sbi: {
		"+   1255.7 g  ": 1.2557,
		"N     +   123.56 g  ": 0.12356,
		"+  123.5[6]g  ": 0.12356,
		"+   1255.7    ": "unstable",
		"N     +   123.56    ": "unstable",
		"      H       ": "overload",
		"Stat        High    ": "overload",
		"      L       ": "underload",
		"-     12.0 g  ": "empty",
		"+       25 pcs": "otherUnit",
		"   Err 054    ": "error",
		"Stat     ERR 101    ": "error",
		"T1    +   100.00 g  ": "unreadable",
	},
	grams: { "+001234.5": 1.2345, "12,5": 0.0125, "12.5 kg": "unreadable" },
	kilograms: { 12.5: 12.5, "-1": "empty" },
};

for (const [format, lines] of Object.entries(LINES)) {
	test(`of the ${format} format, only a stable weight becomes a code`, () => {
		for (const [line, expected] of Object.entries(lines)) {
			const reading = readScaleLine(format, line);
			const code = codeOfReading("S1", reading);
			assert.equal(code ? readScaleCode(code).weightKg : reading.state, expected, line);
		}
	});
}
