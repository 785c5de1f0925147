// Scale codes, and the quantities that weights stand for.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parseCode } from "./codes.js";
import { roundQty, toBaseQty } from "./quantities.js";
import { outcomeOf, refusalOf } from "./refusal.js";
import { measure, weighingOf } from "./weights.js";
import { amountText, kgText, partText } from "./wording.js";

const product = (baseUnit, more) => ({
	name: "Part",
	baseUnit,
	units: [],
	unitWeightKg: null,
	...more,
});

test("a scale code reads the same with Caps Lock, a symbology prefix or padding", () => {
	for (const code of [
		"SC:S1;W:1500;U:g",
		"sc:s1;w:1500;u:G",
		"]Q1SC:S1;W:+001.500;U:kg",
		" SC:S1;W:  1.5 ;U:kg ",
	]) {
		assert.equal(parseCode(code).weightKg, 1.5, code);
	}
});

test("each malformed scale code is refused with its cause", () => {
	const causes = {
		"W:0;U:kg": /above 0/,
		"W:-1;U:kg": /above 0/,
		"W:0.0004;U:g": /above 0/,
		"W:1,500;U:kg": /comma/,
		"W:1e3;U:kg": /exponent/,
		"W:;U:kg": /no weight/,
		"W:1.2.3;U:kg": /not a number/,
		"W:1;U:lb": /unit is "lb"/,
		"W:1": /no unit/,
		"W:1;U:kg;T:2": /more parts/,
	};
	for (const [rest, cause] of Object.entries(causes))
		assert.throws(() => parseCode(`SC:S1;${rest}`), cause);
});

test("the tare comes off the reading, and must leave something", () => {
	const scaleCode = "SC:S1;W:1500;U:g";
	assert.equal(weighingOf({ scaleCode, tareKg: 0.5 }).weightKg, 1);
	assert.throws(() => weighingOf({ scaleCode, tareKg: 1.5 }), /leaves nothing/);
});

test("a weight becomes a quantity by the product's unit", () => {
	const qtyOf = (...args) => measure(...args).qtyBase;
	assert.equal(qtyOf(product("kg"), { weightKg: 1.2345 }), 1.235);
	assert.equal(qtyOf(product("g"), { weightKg: 0.001234 }), 1.234);
	assert.equal(qtyOf(product("pcs", { unitWeightKg: 0.012 }), { weightKg: 5.765 }), 480);
	assert.equal(qtyOf(product("l", { unitWeightKg: 0.92 }), { weightKg: 1 }), 1.087);
	assert.equal(qtyOf(product("pcs"), { weightKg: 1, qty: 7 }), 7);
	assert.throws(() => qtyOf(product("pcs"), { weightKg: 1 }), /no unit weight/);
	assert.throws(() => qtyOf(product("kg"), { weightKg: 0.0004 }), /above 0/);
});

test("a product in any unit of mass is weighed, however an ERP spells the unit", () => {
	const perTenKg = { kgs: 10, KGM: 10, Gram: 10_000, t: 0.01, TO: 0.01, "lb(s)": 22.046 };
	for (const [unit, qty] of Object.entries({ ...perTenKg, LBR: 22.046, " Oz. ": 352.74 })) {
		assert.equal(measure(product(unit), { weightKg: 10 }).qtyBase, qty, unit);
	}
	assert.throws(() => measure(product("ton"), { weightKg: 10 }), /no unit weight/);
});

test("a unit of mass among a product's others tells what it weighs", () => {
	const oil = product("Litre", { units: [{ code: "kg", factor: 1.5 }] });
	assert.equal(measure(oil, { weightKg: 15 }).qtyBase, 22.5);
	assert.equal(measure(oil, { weightKg: 0.001 }).qtyBase, 0.002);
});

test("pieces are whole, unless the product is divisible", () => {
	for (const unit of ["pcs", "ea", "Piece", "Unit(s)", "Nos", "ST", "Stück", "C62", "H87"]) {
		const bolt = product(unit, { unitWeightKg: 0.012, units: [{ code: "box", factor: 12 }] });
		assert.equal(measure(bolt, { weightKg: 1 }).qtyBase, 83, unit);
		assert.equal(toBaseQty(bolt, 2.5, "box"), 30);
		assert.throws(() => toBaseQty(bolt, 2.5), /whole pieces/);
		assert.throws(() => toBaseQty(bolt, 0.3, "box"), /whole pieces/);
		assert.equal(measure({ ...bolt, divisible: true }, { weightKg: 1 }).qtyBase, 83.333);
	}
});

test("amounts read as a person would say them", () => {
	const weights = [0.0004, 0.01913, 0.5, 1.2345, 1.5, 84.150402].map((kg) => kgText(kg));
	assert.deepEqual(weights, ["0.4 g", "19.13 g", "0.5 kg", "1234.5 g", "1.5 kg", "84.15 kg"]);
	assert.equal(kgText(1.5, product("g")), "1500 g");
	assert.equal(amountText(product("KGM"), 0.002), "2 g");
	assert.equal(amountText(product("l"), 0.005), "5 ml");
	assert.equal(amountText(product("t"), 0.05), "50 kg");
	assert.equal(amountText(product("kg"), 0), "0 kg");
	assert.equal(amountText(product("sack"), 0.05), "0.05 sack");
	assert.equal(partText(product("kg"), 0.01, 0.04), "10 of 40 g");
});

test("a quantity is converted first and rounded once, half up", () => {
	const pounds = product("kg", { units: [{ code: "lb", factor: 0.453592292 }] });
	assert.equal(toBaseQty(pounds, 2138.484, "lb"), 970);
	assert.equal(roundQty(0.5005), 0.501);
});

test("the parser accepts a weight exactly when it is plain digits above 0", () => {
	const number = fc.string({ unit: fc.constantFrom(..."0011259..,+-e x"), maxLength: 7 });
	const property = fc.property(number, (text) => {
		const digits = /^ *(?:\+ *)?(\d+\.?\d*|\.\d+) *$/.exec(text)?.[1];
		const { value } = outcomeOf(() => parseCode(`SC:S1;W:${text};U:kg`));
		assert.equal(value?.weightKg, Number(digits) || undefined);
	});
	fc.assert(property, { seed: 4, numRuns: 3000 });
});

test("the parser gives a code or a refusal for any text", () => {
	const piece = fc.oneof(
		fc.constantFrom("SC:", "PR:", "KB:", ";W:", ";U:", ";L:", "kg", "]Q1", "1.5"),
		fc.string({ unit: "binary", maxLength: 3 }),
	);
	const property = fc.property(fc.array(piece), (pieces) => {
		const refusal = refusalOf(() => assert.ok(parseCode(pieces.join("")).kind));
		assert.ok(refusal === null || refusal.status === 422);
	});
	fc.assert(property, { seed: 4, numRuns: 3000 });
});
